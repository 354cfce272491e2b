import { getKeptEntries, KEPT_ENTRIES } from '@berlina/domain/registries/kept-entries';
import type { EntryOf, RegistryName } from '@berlina/domain/registries/schemas';

import { type Db, type Sql, sql } from '../core/database';
import type { Parts, Server } from '../core/parts';
import { selectEntries } from './sql';

const JOBS_LOOKED_AT = 2000;

const usedByJob: Record<RegistryName, Sql> = {
  clients: sql`select j.client_id`,
  passengers: sql`select passenger_id from job_passengers where job_id = j.id offset 0`,
  suppliers: sql`select j.supplier_id`,
  vehicles: sql`select j.vehicle_id`,
};

/** The entries of the latest jobs, and as many others as there is room for. */
function findKept<Name extends RegistryName>(db: Db, companyId: string, registry: Name): Promise<EntryOf[Name][]> {
  const shelf = { registry, companyId };
  const keptIds = sql`
    select id from (
      select used.id, j.pickup_at
      from (select * from jobs where company_id = ${companyId} order by pickup_at desc limit ${JOBS_LOOKED_AT}) j
      cross join lateral (${usedByJob[registry]}) used (id) where used.id is not null
      union all
      select id, null from (${selectEntries(shelf, sql`e.archived = false order by e.title_words, e.id limit ${KEPT_ENTRIES}`)}) first
    ) candidates group by id order by max(pickup_at) desc nulls last, id limit ${KEPT_ENTRIES}`;
  return db.all(
    selectEntries(shelf, sql`not e.archived and e.id = any(array(${keptIds})) order by e.title_words, e.id`),
  );
}

export function keptEntryRoutes(server: Server, { db }: Parts): void {
  server.route({
    ...getKeptEntries,
    handler: async ({ caller: { companyId } }) => ({
      clients: await findKept(db, companyId, 'clients'),
      passengers: await findKept(db, companyId, 'passengers'),
      suppliers: await findKept(db, companyId, 'suppliers'),
      vehicles: await findKept(db, companyId, 'vehicles'),
    }),
  });
}
