import { raw } from 'sql-template-tag';

import { Problem } from '@berlina/domain/core/problem';
import type { EntryCounts } from '@berlina/domain/registries/endpoints';
import { fieldsOf } from '@berlina/domain/registries/fields';
import {
  type Entry,
  type EntryOf,
  type EntryValues,
  type RegistryName,
  registryName,
} from '@berlina/domain/registries/schemas';

import { type Db, empty, type Sql, sql } from '../core/database';

/** One company's part of one registry. */
export interface Shelf<Name extends RegistryName = RegistryName> {
  registry: Name;
  companyId: string;
}

export type StoredValues = EntryValues & { id?: string };

export type SortedEntry = Entry & { titleWords: string };

const BATCH_SIZE = 1000;

const snakeCase = (field: string): string => field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

function storedFields(registry: RegistryName): (keyof EntryValues)[] {
  return registry === 'clients' ? [...fieldsOf.clients, 'billingAddress'] : [...fieldsOf[registry]];
}

function columnsOf(registry: RegistryName, prefix = ''): Sql {
  return raw(
    storedFields(registry)
      .map((field) => prefix + snakeCase(field))
      .join(', '),
  );
}

/** The entries as rows of their table, named `given`. */
function asRows(registry: RegistryName, entries: StoredValues[]): Sql {
  const fields = (['id', 'version', ...storedFields(registry)] as const).map(
    (field) => [snakeCase(field), field] as const,
  );
  const rows = entries.map((entry) => Object.fromEntries(fields.map(([column, field]) => [column, entry[field]])));
  return sql`json_populate_recordset(null::${raw(registry)}, ${JSON.stringify(rows)}) given`;
}

const derivedColumns: Partial<Record<RegistryName, Sql>> = {
  passengers: sql`, (select name from clients where id = e.client_id) as client_name`,
  vehicles: sql`, not e.archived as active`,
};

/** Entries that meet a condition on `e`, which may go on to order and limit them. */
export function selectEntries({ registry, companyId }: Shelf, condition: Sql): Sql {
  return sql`
    select e.id, e.version, e.archived, e.title_words, ${columnsOf(registry, 'e.')} ${derivedColumns[registry] ?? empty}
    from ${raw(registry)} e where e.company_id = ${companyId} and ${condition}`;
}

export function findEntry<Name extends RegistryName>(db: Db, shelf: Shelf<Name>, id: string): Promise<EntryOf[Name]> {
  return db.one(selectEntries(shelf, sql`e.id = ${id}`));
}

/** The current or the archived entries that meet a condition on `e`, in alphabetical order and a batch at a time. */
export async function* everyEntry(
  db: Db,
  shelf: Shelf,
  archived: boolean,
  condition = sql`true`,
): AsyncGenerator<Entry> {
  let last: SortedEntry | undefined;
  do {
    const after = last ? sql`and (e.title_words, e.id) > (${last.titleWords}, ${last.id})` : empty;
    const batch: SortedEntry[] = await db.all(
      selectEntries(
        shelf,
        sql`e.archived = ${archived} and ${condition} ${after} order by e.title_words, e.id limit ${BATCH_SIZE}`,
      ),
    );
    yield* batch;
    last = batch[BATCH_SIZE - 1];
  } while (last);
}

/** An entry without an `id` gets a random one. */
export async function insertEntries(tx: Db, { registry, companyId }: Shelf, entries: StoredValues[]): Promise<void> {
  await tx.run(sql`
    insert into ${raw(registry)} (company_id, id, ${columnsOf(registry)})
    select ${companyId}, coalesce(id, gen_random_uuid()), ${columnsOf(registry)} from ${asRows(registry, entries)}`);
}

/** Writes each entry over the version that it names. */
export async function updateEntries(tx: Db, { registry, companyId }: Shelf, entries: StoredValues[]): Promise<void> {
  const odometerTime = sql`,
    odometer_at = case when given.odometer_km is distinct from e.odometer_km then now() else e.odometer_at end`;
  const written = await tx.run(sql`
    update ${raw(registry)} e
    set (${columnsOf(registry)}) = (${columnsOf(registry, 'given.')}), version = e.version + 1
      ${registry === 'vehicles' ? odometerTime : empty}
    from ${asRows(registry, entries)}
    where e.company_id = ${companyId} and e.id = given.id and e.version = given.version`);
  if (written < entries.length) throw new Problem('stale_version');
}

/** Sums the counter shards in `registry_counts`, which triggers keep exact. */
export async function getEntryCounts(db: Db, companyId: string): Promise<EntryCounts> {
  const rows = await db.all<{ registry: RegistryName; current: number; archived: number }>(sql`
    select r.registry,
      coalesce(sum(c.entry_count) filter (where not c.archived), 0) as current,
      coalesce(sum(c.entry_count) filter (where c.archived), 0) as archived
    from unnest(${registryName.options}::text[]) r (registry)
    left join registry_counts c on c.company_id = ${companyId} and c.registry = r.registry
    group by r.registry`);
  return Object.fromEntries(rows.map(({ registry, ...counts }) => [registry, counts])) as EntryCounts;
}

export async function findCategories(db: Db, { registry, companyId }: Shelf): Promise<string[]> {
  const rows = await db.all<{ category: string }>(sql`
    select mode() within group (order by category) as category from ${raw(registry)}
    where company_id = ${companyId} and category is not null and not archived
    group by lower(category) order by count(*) desc, 1 limit 50`);
  return rows.map(({ category }) => category);
}
