import { once } from 'node:events';
import { PassThrough, type Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import ExcelJS from 'exceljs';

const ROWS_BETWEEN_PAUSES = 20;
const NUMBER_FORMATS = { text: '@', number: '0', cents: '#,##0.00', day: 'dd/mm/yyyy' };

export interface SheetColumn<Row> {
  title: string;
  /** Text unless given. Text is never read as a formula. */
  kind?: keyof typeof NUMBER_FORMATS;
  width?: number;
  value: (row: Row) => string | number | null | undefined;
}

function cellOf<Row>({ kind, value }: SheetColumn<Row>, row: Row): ExcelJS.CellValue {
  const content = value(row) ?? null;
  if (content === null) return null;
  if (kind === 'day') return new Date(content);
  return kind === 'cents' ? Number(content) / 100 : content;
}

/** An Excel file of one sheet. Rows are fetched as fast as the file is read, so its size costs no memory. */
export function streamSpreadsheet<Row>(name: string, columns: SheetColumn<Row>[], rows: AsyncIterable<Row>): Readable {
  const stream = new PassThrough();
  const abandoned = new AbortController();
  stream.once('close', () => abandoned.abort());

  async function write(): Promise<void> {
    const book = new ExcelJS.stream.xlsx.WorkbookWriter({ stream, useStyles: true });
    const sheet = book.addWorksheet(name, { views: [{ state: 'frozen', ySplit: 1 }] });
    sheet.columns = columns.map(({ title, kind = 'text', width = 16 }) => ({
      header: title,
      width,
      style: { numFmt: NUMBER_FORMATS[kind] },
    }));
    sheet.getRow(1).font = { name: 'Calibri', size: 11, bold: true };

    for await (const row of rows) {
      const added = sheet.addRow(columns.map((column) => cellOf(column, row)));
      added.commit();
      // The library queues whatever it is given, so the compressor and the reader each need a turn.
      if (added.number % ROWS_BETWEEN_PAUSES === 0) await setImmediate(undefined, abandoned);
      if (stream.writableNeedDrain) await once(stream, 'drain', abandoned);
    }
    await book.commit();
  }
  write().catch((error: Error) => stream.destroy(error));
  return stream;
}
