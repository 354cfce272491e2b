// Plain JavaScript, because Node starts a thread from the file as it is. It answers with tables or a problem's code.
import { parentPort, workerData } from 'node:worker_threads';
import { unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';

const { bytes, maxBytes, maxRows, maxColumns } = workerData;

const textOf = (cell) => (cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? ''));

/**
 * The archive without compression, or null if its entries total more than `maxBytes`.
 * Each entry is truncated at its declared size, so a false size can't take the reader past the limit.
 */
function decompressArchive() {
  let totalBytes = 0;
  const entries = unzipSync(bytes, {
    filter: ({ size, originalSize }) => (totalBytes += Math.max(size, originalSize)) <= maxBytes,
  });
  return totalBytes > maxBytes ? null : zipSync(entries, { level: 0 });
}

async function readTables() {
  const archive = decompressArchive();
  if (!archive) return 'import_too_large';

  const sheets = await readWorkbook(archive);
  if (sheets.some(({ data }) => data[0]?.length > maxColumns)) return 'import_too_many_columns';

  const tables = sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.flatMap((cells, index) => (cells.join('').trim() ? { line: index + 1, cells: cells.map(textOf) } : [])),
  }));
  return tables.some(({ rows }) => rows.length > maxRows) ? 'import_too_many_rows' : tables;
}

parentPort.postMessage(await readTables());
