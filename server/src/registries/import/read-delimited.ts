import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import Papa from 'papaparse';

import { Problem } from '@berlina/domain/core/problem';
import type { RegistryName } from '@berlina/domain/registries/schemas';

import { findHeadings } from './headings';
import { addRow, HEADING_DEPTH, type Table, type TableRow } from './table';

const SEPARATORS = ['\t', ';', ',', '|'];
const PIECE_LENGTH = 128 * 1024;

/** The separator that brings out the most headings. Without headings, the first that splits every row. */
function separatorOf(text: string, registry: RegistryName): string {
  const tried = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, PIECE_LENGTH), {
      delimiter,
      preview: HEADING_DEPTH,
      skipEmptyLines: 'greedy',
    });
    const splitsAll = data.every((cells) => cells.length > 1);
    return { delimiter, score: findHeadings(data, registry).known + (splitsAll ? 0.5 : 0) };
  });
  return tried.reduce((best, next) => (next.score > best.score ? next : best)).delimiter;
}

/** The text as a stream that pauses between its pieces. */
function streamOf(text: string): Readable {
  const pieces = Array.from({ length: Math.ceil(text.length / PIECE_LENGTH) }, (_, index) =>
    text.slice(index * PIECE_LENGTH, (index + 1) * PIECE_LENGTH),
  );
  // No table has a line this long, and the parser would read it again with every piece.
  if (pieces.slice(0, -1).some((piece) => !piece.includes('\n'))) throw new Problem('import_unreadable');
  return Readable.from(pieces).map((piece: string) => setImmediate(piece));
}

export function readDelimited(text: string, registry: RegistryName): Promise<Table> {
  const rows: TableRow[] = [];
  let line = 1;

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(streamOf(text), {
      delimiter: separatorOf(text, registry),
      newline: '\n',
      step: ({ data: cells, errors }) => {
        const content = cells.join('');
        const lines = content.split('\n').length;
        if (errors.some(({ type }) => type === 'Quotes')) throw new Problem('import_open_quote', { details: { line } });
        if (/[\p{L}\p{N}]/u.test(content)) addRow(rows, { line, cells });
        line += lines;
      },
      complete: () => resolve({ name: '', rows }),
      error: reject,
    });
  });
}
