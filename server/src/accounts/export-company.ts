import { once } from 'node:events';
import { Readable } from 'node:stream';
import archiver, { type Archiver } from 'archiver';
import pg from 'pg';
import { raw } from 'sql-template-tag';

import { type Db, openDatabase, type Sql, sql } from '../core/database';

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

type AddEntry = (name: string, content: Iterable<Buffer> | AsyncIterable<string>) => Promise<unknown>;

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

async function addTable(tx: Db, companyId: string, { name, columns, hasFiles }: Table, add: AddEntry): Promise<void> {
  const ownRows = sql`from ${named(name)} where ${named(name === 'companies' ? 'id' : 'company_id')} = ${companyId}`;
  await add(`${name}.json`, asJsonArray(tx, sql`select ${named(...columns)} ${ownRows}`));
  if (!hasFiles) return;

  // A file is named after the id of what it belongs to.
  const owner = columns.find((column) => column.endsWith('_id') && column !== 'company_id') ?? 'company_id';
  const files = sql`select ${named(owner)} || '.' || split_part(media_type, '/', 2) as name, bytes ${ownRows}`;
  for await (const batch of inBatches<{ name: string; bytes: Buffer }>(tx, files, FILES_PER_FETCH)) {
    for (const file of batch) await add(`${name}/${file.name}`, [file.bytes]);
  }
}

async function fill(archive: Archiver, tx: Db, companyId: string, signal: AbortSignal): Promise<void> {
  const add: AddEntry = (name, content) => {
    const source = Readable.from(content, { objectMode: false }).on('error', (error) => archive.destroy(error));
    return once(archive.append(source, { name }), 'entry', { signal });
  };
  await tx.run(sql`set transaction isolation level repeatable read, read only`);
  for (const table of await findTables(tx)) await addTable(tx, companyId, table, add);
}

/**
 * A ZIP of all that the company has stored, as of one moment. It is read no faster than it is downloaded, and so on a
 * connection of its own.
 */
export function companyArchive(databaseUrl: string, companyId: string): Readable {
  const db = openDatabase(databaseUrl);
  const abandoned = new AbortController();
  const archive = archiver('zip', { zlib: { level: 1 } }).once('close', () => abandoned.abort());
  void db
    .transaction((tx) => fill(archive, tx, companyId, abandoned.signal))
    .finally(db.close)
    .then(() => archive.finalize())
    .catch((error) => archive.destroy(error));
  return archive;
}
