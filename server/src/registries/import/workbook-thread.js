// Plain JavaScript, because Node starts a thread from the file as it is. It answers with tables or a problem's code.
import { parentPort, workerData } from 'node:worker_threads';
import { unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';

const { bytes, maxBytes, maxRows, maxColumns } = workerData;

const textOf = (cell) => (cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? ''));

async function readTables() {
  let unpacked = 0;
  const parts = unzipSync(bytes, { filter: ({ originalSize }) => (unpacked += originalSize) <= maxBytes });
  if (unpacked > maxBytes) return 'import_too_large';

  // Each part was cut off at the size that it declared, so packing those again holds the reader to the limit.
  const sheets = await readWorkbook(Buffer.from(zipSync(parts, { level: 0 })));
  if (sheets.some(({ data }) => data[0]?.length > maxColumns)) return 'import_too_many_columns';

  const tables = sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.flatMap((cells, index) => (cells.join('').trim() ? { line: index + 1, cells: cells.map(textOf) } : [])),
  }));
  return tables.some(({ rows }) => rows.length > maxRows) ? 'import_too_many_rows' : tables;
}

parentPort.postMessage(await readTables());
