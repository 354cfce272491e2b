import { Problem } from '@berlina/domain/core/problem';
import type { MergeableRegistry } from '@berlina/domain/registries/endpoints';
import { mergedValues } from '@berlina/domain/registries/merge';
import type { EntryOf } from '@berlina/domain/registries/schemas';

import { sql } from '../core/database';
import type { Work } from '../core/work';
import { isJobOf, tellDriversOf } from './entry-jobs';
import { moveReferences } from './references';
import { deleteEntry, setArchived } from './remove-entry';
import { findEntry, selectEntries, updateEntries } from './sql';

type Mergeable = EntryOf[MergeableRegistry];

export async function mergeEntries(
  { tx, caller: { companyId } }: Work,
  registry: MergeableRegistry,
  keptId: string,
  duplicateId: string,
): Promise<Mergeable> {
  const shelf = { registry, companyId };
  const both = await tx.all<Mergeable>(
    selectEntries(shelf, sql`e.id in (${keptId}, ${duplicateId}) order by e.id for update`),
  );
  const [kept, duplicate] = [keptId, duplicateId].map((id) => both.find((entry) => entry.id === id.toLowerCase()));
  if (!kept || !duplicate) throw new Problem('not_found');
  if (kept === duplicate) throw new Problem('merge_with_itself');

  // A colleague who has one of these jobs open still holds the duplicate, so their save must count as stale.
  await tx.run(sql`
    update jobs j set version = version + 1, updated_at = now()
    where j.company_id = ${companyId} and ${isJobOf(shelf, duplicateId)}`);
  if (registry === 'passengers') {
    await tx.run(sql`
      delete from job_passengers twice using job_passengers once
      where twice.company_id = ${companyId} and twice.passenger_id = ${duplicateId}
        and once.job_id = twice.job_id and once.passenger_id = ${keptId}`);
  }
  await moveReferences(tx, shelf, duplicateId, keptId);
  await deleteEntry(tx, shelf, duplicateId);

  await updateEntries(tx, shelf, [{ ...kept, ...mergedValues(registry, kept, duplicate) }]);
  await setArchived(tx, shelf, keptId, kept.archived && duplicate.archived);
  await tellDriversOf(tx, shelf, keptId);
  return findEntry(tx, shelf, keptId);
}
