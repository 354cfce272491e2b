import type { Readable } from 'node:stream';

import { usesFatturaPa } from '@berlina/domain/billing/italian-tax';
import { pdfFileName, xmlFileName } from '@berlina/domain/billing/titles';

import { findLogoDataUrl } from '../../accounts/logo';
import { streamZip, type ZipFiles } from '../../core/zip';
import { invoicePaper } from '../documents/invoice-paper';
import { printPaper } from '../documents/print';
import { fatturaPaOf } from '../fatturapa/file';
import { type Books, invoicesIn } from './rows';
import { spreadsheetsOf } from './sheets';

export async function* invoiceFilesOf(books: Books): ZipFiles {
  const logo = await findLogoDataUrl(books.db, books.caller);
  for await (const invoice of invoicesIn(books)) {
    yield [`PDF/${pdfFileName(String(invoice.number))}`, await printPaper(invoicePaper(invoice, books.caller), logo)];
    if (usesFatturaPa(invoice.seller) && invoice.missingDetails.length === 0) {
      yield [`XML/${xmlFileName(invoice)}`, fatturaPaOf(invoice)];
    }
  }
}

async function* filesOf(books: Books): ZipFiles {
  yield* spreadsheetsOf(books);
  yield* invoiceFilesOf(books);
}

export function accountantArchive(books: Books): Readable {
  return streamZip((add) => add(filesOf(books)));
}
