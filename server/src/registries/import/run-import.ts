import { raw } from 'sql-template-tag';

import { Problem } from '@berlina/domain/core/problem';
import type { ImportCounts } from '@berlina/domain/registries/import';

import { type Database, type Db, sql } from '../../core/database';
import { tellDriversOf } from '../entry-jobs';
import { insertEntries, type Shelf, updateEntries } from '../sql';
import type { Layout } from './columns';
import { type ImportPlan, planImport } from './plan';

const BATCH_SIZE = 1000;

export async function findProgress(db: Db, { registry, companyId }: Shelf): Promise<{ done: number; total: number }> {
  const progress = await db.first<{ done: number; total: number }>(sql`
    select done, total from import_progress where company_id = ${companyId} and registry = ${registry}`);
  return progress ?? { done: 0, total: 0 };
}

async function noteProgress(db: Db, { registry, companyId }: Shelf, done: number, total: number): Promise<void> {
  await db.run(sql`
    insert into import_progress (company_id, registry, done, total) values (${companyId}, ${registry}, ${done}, ${total})
    on conflict (company_id, registry) do update set done = excluded.done, total = excluded.total`);
}

/** Progress goes through `db`, outside the transaction, where any server process can see it. */
async function writePlan(db: Db, tx: Db, shelf: Shelf, { steps }: ImportPlan): Promise<void> {
  const writes = steps.filter(({ outcome }) => outcome !== 'unchanged');
  try {
    for (let done = 0; done < writes.length; done += BATCH_SIZE) {
      await noteProgress(db, shelf, done, writes.length);
      const batch = writes.slice(done, done + BATCH_SIZE);
      await insertEntries(
        tx,
        shelf,
        batch.flatMap(({ outcome, entry }) => (outcome === 'added' ? entry : [])),
      );
      await updateEntries(
        tx,
        shelf,
        batch.flatMap(({ outcome, entry }) => (outcome === 'updated' ? entry : [])),
      );
    }
  } finally {
    await noteProgress(db, shelf, 0, 0);
  }
}

/** Until autovacuum came by, searches would be planned for the old table and read the new rows' unsorted keys. */
async function prepareForSearches(tx: Db, { registry }: Shelf): Promise<void> {
  await tx.run(sql`select gin_clean_pending_list(${`${registry}_search`})`);
  await tx.run(sql`analyze (skip_locked) ${raw(registry)} (company_id, archived, title_words, search_text)`);
}

/** Writes the whole file or none of it. */
export function runImport(db: Database, shelf: Shelf, layout: Layout, companyCountry: string): Promise<ImportCounts> {
  return db.transaction(async (tx) => {
    // Two imports of one file at once would each find its rows new.
    const { isAlone } = await tx.one<{ isAlone: boolean }>(sql`
      select pg_try_advisory_xact_lock(hashtext(${shelf.companyId}), hashtext(${shelf.registry})) as is_alone`);
    if (!isAlone) throw new Problem('import_running');

    const plan = await planImport(tx, shelf, layout, companyCountry);
    await writePlan(db, tx, shelf, plan);
    if (plan.counts.updated > 0) await tellDriversOf(tx, shelf);
    if (plan.counts.added >= BATCH_SIZE) await prepareForSearches(tx, shelf);
    return plan.counts;
  });
}
