import { setImmediate } from 'node:timers/promises';

import { Problem } from '@berlina/domain/core/problem';
import { type ColumnField, MAX_IMPORT_ROWS } from '@berlina/domain/registries/import';

/** Titles and notes may stand above the headings, within this many rows. */
export const HEADING_DEPTH = 30;
/** A reader gives up here, before it knows which rows are titles and totals. */
export const MAX_TABLE_ROWS = MAX_IMPORT_ROWS + 2 * HEADING_DEPTH;
export const MAX_COLUMNS = 300;

const ITEMS_PER_TURN = 100;

export interface TableRow {
  /** Where the row starts in its file, from 1. */
  line: number;
  cells: string[];
}

/** What every kind of file is read into. It has no empty rows. */
export interface Table {
  name: string;
  rows: TableRow[];
  /** Where the format itself says what each column is. */
  fields?: ColumnField[];
}

export function addRow(rows: TableRow[], row: TableRow): void {
  if (row.cells.length > MAX_COLUMNS) throw new Problem('import_too_many_columns');
  if (rows.push(row) > MAX_TABLE_ROWS) throw new Problem('import_too_many_rows');
}

/** Goes through a long list while letting other requests be answered. */
export async function inTurns<Item>(items: Iterable<Item>, visit: (item: Item) => void): Promise<void> {
  let count = 0;
  for (const item of items) {
    visit(item);
    if (++count % ITEMS_PER_TURN === 0) await setImmediate();
  }
}
