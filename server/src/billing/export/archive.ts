import { once } from 'node:events';
import { PassThrough, Readable } from 'node:stream';
import archiver from 'archiver';

import { usesFatturaPa } from '@berlina/domain/billing/italian-tax';
import { pdfFileName, xmlFileName } from '@berlina/domain/billing/titles';

import { invoicePaper } from '../documents/invoice-paper';
import { findLetterheadLogo, printPaper } from '../documents/print';
import { fatturaPaOf } from '../fatturapa/file';
import { type Books, invoicesIn } from './rows';
import { spreadsheetsOf } from './sheets';

async function* filesOf(books: Books): AsyncGenerator<[name: string, content: Readable | Buffer | string]> {
  yield* spreadsheetsOf(books);
  const logo = await findLetterheadLogo(books.db, books.caller);
  for await (const invoice of invoicesIn(books)) {
    yield [`PDF/${pdfFileName(String(invoice.number))}`, await printPaper(invoicePaper(invoice, books.caller), logo)];
    if (usesFatturaPa(invoice.seller) && invoice.missingDetails.length === 0) {
      yield [`XML/${xmlFileName(invoice)}`, fatturaPaOf(invoice)];
    }
  }
}

/** A ZIP that is made one file at a time, as fast as it is read. It stops when its reader goes away. */
export function accountantArchive(books: Books): Readable {
  const archive = archiver('zip');
  const download = archive.pipe(new PassThrough());
  const abandoned = new AbortController();
  const fail = (error: Error): unknown => download.destroy(error);
  download.once('close', () => abandoned.abort());
  archive.on('error', fail);

  async function fill(): Promise<void> {
    for await (const [name, content] of filesOf(books)) {
      const source = content instanceof Readable ? content.on('error', fail) : undefined;
      await once(archive.append(content, { name }), 'entry', abandoned).finally(() => source?.destroy());
    }
    await archive.finalize();
  }
  fill().catch(fail);
  return download;
}
