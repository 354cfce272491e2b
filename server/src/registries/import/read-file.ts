import { isUtf8 } from 'node:buffer';
import { decodeBuffer } from 'encoding-sniffer';
import pLimit from 'p-limit';

import { Problem } from '@berlina/domain/core/problem';
import type { RegistryName } from '@berlina/domain/registries/schemas';

import { readCards } from './read-cards';
import { readDelimited } from './read-delimited';
import { readWorkbook } from './read-workbook';
import type { Table } from './table';

const ZIP_SIGNATURE = 'PK\x03\x04';

// Reading a workbook takes about 8 times its uncompressed size in memory, so only one is read at a time.
const enqueueWorkbookRead = pLimit(1);

/** A binary file has NUL in its first line or among other control characters. In text, NUL only pads fixed-width values. */
function isBinary(text: string): boolean {
  return text.includes('\0') && /^[^\n]*\0|[\x01-\x08]/.test(text);
}

/** The tables in a file, going by its content: names and media types are often wrong. */
export async function readFile(bytes: Buffer, registry: RegistryName): Promise<Table[]> {
  if (bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE) {
    return enqueueWorkbookRead(() => readWorkbook(bytes));
  }

  const text = decodeBuffer(bytes, { defaultEncoding: isUtf8(bytes) ? 'utf-8' : 'windows-1252' }).replace(
    /\r\r?\n|\r/g,
    '\n',
  );
  if (isBinary(text) || /^\s*(%PDF|<[?!a-z]|[[{]\s*["{])/i.test(text)) throw new Problem('import_unreadable');
  return [await (/^\s*BEGIN:VCARD/i.test(text) ? readCards(text) : readDelimited(text, registry))];
}
