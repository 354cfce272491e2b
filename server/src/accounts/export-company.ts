import { Readable } from 'node:stream';
import pg from 'pg';
import { raw } from 'sql-template-tag';

import { invoiceFilesOf } from '../billing/export/archive';
import type { Caller } from '../core/access';
import { type Db, openDatabase, type Sql, sql } from '../core/database';
import { streamZip, type ZipFiles } from '../core/zip';

const SIGN_IN_TABLES = ['sessions', 'invites'];
const SECRET_COLUMNS = 'password|token|secret|_key$';
const ROWS_PER_FETCH = 2000;
const FILES_PER_FETCH = 5;

interface Table {
  name: string;
  columns: string[];
  /** Each row holds a file, in `media_type` and `bytes`. Any other binary column is a hash or encrypted. */
  hasFiles: boolean;
}

const named = (...names: string[]): Sql => raw(names.map(pg.escapeIdentifier).join(', '));

/** Read from the catalogue, so that a new table can't be forgotten. */
function findTables(tx: Db): Promise<Table[]> {
  return tx.all(sql`
    select table_name as name,
      array_agg(column_name::text order by ordinal_position)
        filter (where data_type <> 'bytea' and is_generated = 'NEVER' and column_name !~ ${SECRET_COLUMNS}) as columns,
      bool_or(column_name = 'bytes') as has_files
    from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_schema = current_schema and table_type = 'BASE TABLE' and table_name <> all(${SIGN_IN_TABLES})
    group by table_name having table_name = 'companies' or bool_or(column_name = 'company_id') order by 1`);
}

async function* inBatches<Row>(tx: Db, query: Sql, size: number): AsyncGenerator<Row[]> {
  const fetchNext = (): Promise<Row[]> => tx.all(raw(`fetch ${size} from exported`));
  await tx.run(sql`declare exported no scroll cursor for ${query}`);
  for (let rows = await fetchNext(); rows.length > 0; rows = await fetchNext()) yield rows;
  await tx.run(sql`close exported`);
}

async function* asJsonArray(tx: Db, query: Sql): AsyncGenerator<string> {
  const lines = sql`select to_json(entry)::text as line from (${query}) entry`;
  let separator = '\n';
  yield '[';
  for await (const rows of inBatches<{ line: string }>(tx, lines, ROWS_PER_FETCH)) {
    yield separator + rows.map(({ line }) => line).join(',\n');
    separator = ',\n';
  }
  yield '\n]\n';
}

async function* tableFiles(tx: Db, companyId: string, { name, columns, hasFiles }: Table): ZipFiles {
  const ownRows = sql`from ${named(name)} where ${named(name === 'companies' ? 'id' : 'company_id')} = ${companyId}`;
  yield [
    `data/${name}.json`,
    Readable.from(asJsonArray(tx, sql`select ${named(...columns)} ${ownRows}`), { objectMode: false }),
  ];
  if (!hasFiles) return;

  // A file is named after the id of what it belongs to.
  const owner = columns.find((column) => column.endsWith('_id') && column !== 'company_id') ?? 'company_id';
  const files = sql`select ${named(owner)} || '.' || split_part(media_type, '/', 2) as name, bytes ${ownRows}`;
  for await (const batch of inBatches<{ name: string; bytes: Buffer }>(tx, files, FILES_PER_FETCH)) {
    for (const file of batch) yield [`${name}/${file.name}`, file.bytes];
  }
}

/**
 * Invoices from before last year go in a nested ZIP for each year. archiver buffers about 5 KB for each entry while it
 * writes an archive's central directory, so one archive of every invoice would take gigabytes.
 */
async function* listInvoiceFiles(tx: Db, caller: Caller): ZipFiles {
  const { id, language, timeZone } = caller.company;
  const years = await tx.all<{ year: number; isRecent: boolean }>(sql`
    select distinct extract(year from issue_date)::int as year,
      issue_date >= date_trunc('year', now() at time zone ${timeZone}) - interval '1 year' as is_recent
    from invoices where company_id = ${id} and issue_date is not null order by year`);
  for (const { year, isRecent } of years) {
    const files = invoiceFilesOf({ db: tx, caller, language, from: `${year}-01-01`, to: `${year}-12-31` });
    if (isRecent) yield* files;
    else yield [`invoices-${year}.zip`, streamZip((add) => add(files))];
  }
}

async function* filesOf(tx: Db, caller: Caller): ZipFiles {
  await tx.run(sql`set transaction isolation level repeatable read, read only`);
  for (const table of await findTables(tx)) yield* tableFiles(tx, caller.companyId, table);
  yield* listInvoiceFiles(tx, caller);
}

/** All that the company has stored, as of one moment. A download may be slow, so it has a connection of its own. */
export function companyArchive(databaseUrl: string, caller: Caller): Readable {
  const db = openDatabase(databaseUrl);
  return streamZip((add) => db.transaction((tx) => add(filesOf(tx, caller))).finally(db.close));
}
