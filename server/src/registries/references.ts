import { join, raw } from 'sql-template-tag';

import type { RegistryName } from '@berlina/domain/registries/schemas';

import { type Db, type Sql, sql } from '../core/database';
import type { Shelf } from './sql';

/** Every column with a foreign key to the registry. The catalogue says, so that a new table can't be forgotten. */
async function referringColumns(db: Db, registry: RegistryName): Promise<{ table: Sql; column: Sql }[]> {
  const keys = await db.all<{ table: string; column: string }>(sql`
    select k.conrelid::regclass::text as table, quote_ident(referring.attname) as column
    from pg_constraint k
    join pg_attribute referred on referred.attrelid = k.confrelid and referred.attname = 'id'
    join pg_attribute referring
      on referring.attrelid = k.conrelid and referring.attnum = k.conkey[array_position(k.confkey, referred.attnum)]
    where k.contype = 'f' and k.confrelid = ${registry}::regclass order by k.oid`);
  return keys.map(({ table, column }) => ({ table: raw(table), column: raw(column) }));
}

export async function isReferredTo(db: Db, { registry, companyId }: Shelf, id: string): Promise<boolean> {
  const uses = (await referringColumns(db, registry)).map(
    ({ table, column }) => sql`exists (select from ${table} where company_id = ${companyId} and ${column} = ${id})`,
  );
  const { isUsed } = await db.one<{ isUsed: boolean }>(sql`
    select ${join(uses, ' or ')} as is_used from ${raw(registry)} where company_id = ${companyId} and id = ${id}`);
  return isUsed;
}

export async function moveReferences(
  tx: Db,
  { registry, companyId }: Shelf,
  fromId: string,
  toId: string,
): Promise<void> {
  for (const { table, column } of await referringColumns(tx, registry)) {
    await tx.run(
      sql`update ${table} set ${column} = ${toId} where company_id = ${companyId} and ${column} = ${fromId}`,
    );
  }
}
