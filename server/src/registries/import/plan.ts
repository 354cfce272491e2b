import type { ImportCounts, PreviewRow } from '@berlina/domain/registries/import';
import { nameKey } from '@berlina/domain/registries/names';
import { titleOf } from '@berlina/domain/registries/schemas';

import type { Db } from '../../core/database';
import { everyEntry, type Shelf } from '../sql';
import type { Layout } from './columns';
import { changesTo, EntryIndex, type Known, overlay } from './matching';
import { type Fault, type ImportRecord, readRecords } from './records';
import { mayMatchOneOf } from './shortlist';
import { inTurns } from './table';

export interface Step extends Pick<PreviewRow, 'outcome' | 'match'> {
  record: ImportRecord;
  /** As it will be once the import is done. */
  entry: Known;
}

export interface ImportPlan {
  steps: Step[];
  refused: Fault[];
  leftOut: Fault[];
  counts: ImportCounts;
}

/** Gives each passenger the client that their row names, where exactly one has that name. */
async function linkClients(db: Db, companyId: string, records: ImportRecord[]): Promise<void> {
  const mayMatch = mayMatchOneOf(records.flatMap(({ clientName }) => (clientName ? { name: clientName } : [])));
  const idByName = new Map<string, string | null>();
  for await (const client of everyEntry(db, { registry: 'clients', companyId }, false, mayMatch)) {
    const key = nameKey(titleOf(client));
    idByName.set(key, idByName.has(key) ? null : client.id);
  }
  await inTurns(records, ({ clientName, given }) => {
    const clientId = clientName && idByName.get(nameKey(clientName));
    if (clientId) given.clientId = clientId;
  });
}

function stepOnto(entry: Known, record: ImportRecord, changes: string[]): Step {
  const match = { title: titleOf(entry), archived: entry.archived ?? false, changes };
  if (changes.length === 0) return { record, match, entry, outcome: 'unchanged' };
  return { record, match, entry: overlay(entry, record), outcome: 'updated' };
}

/** What importing would do with each row. It only reads. */
export async function planImport(db: Db, shelf: Shelf, layout: Layout, companyCountry: string): Promise<ImportPlan> {
  const { registry, companyId } = shelf;
  const { records, refused } = await readRecords(layout, registry, companyCountry);
  if (registry === 'passengers') await linkClients(db, companyId, records);

  const index = new EntryIndex();
  const mayMatch = mayMatchOneOf(records.map(({ given }) => given));
  for (const archived of [false, true]) {
    for await (const entry of everyEntry(db, shelf, archived, mayMatch)) index.add(entry);
  }
  const holding = (record: ImportRecord, candidates: Known[]): Known | undefined =>
    candidates.find((entry) => changesTo(registry, entry, record).length === 0);

  // An entry answers to one row. Rows that it already holds claim first, so that a second import changes nothing.
  const claimed = new Set<Known | undefined>();
  await inTurns(records, (record) => claimed.add(holding(record, index.findCandidates(record.given))));

  const steps: Step[] = [];
  await inTurns(records, (record) => {
    const { line, given, isCompany } = record;
    const candidates = index.findCandidates(given);
    const identicalEntry = holding(record, candidates);
    const found = identicalEntry ?? candidates.find((entry) => !claimed.has(entry));
    if (found) {
      claimed.add(found);
      steps.push(stepOnto(found, record, identicalEntry ? [] : changesTo(registry, found, record)));
    } else if (registry === 'vehicles' && !given.seats) {
      refused.push({ line, title: titleOf(given), code: 'cell_missing', field: 'seats' });
    } else {
      const kind = isCompany || given.vatNumber ? 'business' : 'person';
      const entry: Known = registry === 'clients' ? { kind, ...given } : given;
      index.add(entry);
      claimed.add(entry);
      steps.push({ record, entry, outcome: 'added' });
    }
  });

  const leftOut = steps.flatMap(({ record }) => record.leftOut);
  const counts = { added: 0, updated: 0, unchanged: 0, refused: refused.length, leftOut: leftOut.length };
  for (const { outcome } of steps) counts[outcome] += 1;
  return { steps, refused: refused.sort((a, b) => a.line - b.line), leftOut, counts };
}
