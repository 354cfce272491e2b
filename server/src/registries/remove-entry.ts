import { raw } from 'sql-template-tag';

import type { Removal } from '@berlina/domain/registries/endpoints';
import type { Entry } from '@berlina/domain/registries/schemas';

import { type Db, sql } from '../core/database';
import { isReferredTo } from './references';
import { findEntry, selectEntries, type Shelf } from './sql';

export async function setArchived(db: Db, shelf: Shelf, id: string, archived: boolean): Promise<Entry> {
  await db.run(sql`
    update ${raw(shelf.registry)} set archived = ${archived} where company_id = ${shelf.companyId} and id = ${id}`);
  return findEntry(db, shelf, id);
}

export async function deleteEntry(tx: Db, { registry, companyId }: Shelf, id: string): Promise<void> {
  await tx.run(sql`delete from ${raw(registry)} where company_id = ${companyId} and id = ${id}`);
}

export async function foreseeRemoval(db: Db, shelf: Shelf, id: string): Promise<Removal> {
  return { outcome: (await isReferredTo(db, shelf, id)) ? 'archived' : 'deleted' };
}

export async function removeEntry(tx: Db, shelf: Shelf, id: string): Promise<Removal> {
  // The lock keeps a new job from taking up the entry between the check and the deletion.
  await tx.one(selectEntries(shelf, sql`e.id = ${id} for update`));
  const removal = await foreseeRemoval(tx, shelf, id);
  await (removal.outcome === 'archived' ? setArchived(tx, shelf, id, true) : deleteEntry(tx, shelf, id));
  return removal;
}
