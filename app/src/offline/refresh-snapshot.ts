import { getSnapshot } from '@berlina/domain/driving/endpoints';

import type { DriverParts, DriverStore } from './driver-store';
import { mergeSnapshot } from './merge-snapshot';
import { hasUnsentPhoto, idOf, isUnsent, type OutboxEntry, writeEntry } from './outbox';
import { readRunningJobs } from './running-jobs';

/** After a full disk, an action can still read as unsent although its job's later ones went. Those wait for it. */
function deliveredInOrder(entries: OutboxEntry[]): OutboxEntry[] {
  const waitingJobs = new Set<string>();
  return entries.filter((entry) => {
    if (isUnsent(entry)) waitingJobs.add(entry.action.jobId);
    return !waitingJobs.has(entry.action.jobId);
  });
}

/** Fetches what changed, and lets go of the delivered actions that the stored snapshot now includes. */
export async function refreshSnapshot(
  { api, storage, memberId }: DriverParts,
  store: DriverStore,
  isStopped: () => boolean,
): Promise<void> {
  const { snapshot: known, entries: entriesBefore } = store.getState();
  const included = deliveredInOrder(entriesBefore);
  const includedIds = new Set(included.map(idOf));

  const have = known?.parts.map(({ digest }) => digest).join('.');
  const changed = await api.callIfChanged(getSnapshot, { query: { have } }, known?.etag).catch((error: Error) => {
    if (!known) store.setState({ snapshotError: error });
    throw error;
  });
  const fetched = changed ?? (known && { reply: known, etag: known.etag });
  if (!fetched || isStopped()) return;

  await store.change(async ({ snapshot, entries }) => {
    const stored = snapshot ?? (await readRunningJobs(storage.unsent));
    const pending = entries.filter((entry) => !includedIds.has(idOf(entry)));
    await store.saveSnapshot(mergeSnapshot({ stored, fetched, included, pending, driverId: memberId }));
  });

  // Unlike other changes of state, this one must reach the disk before any later entry may go.
  async function absorb(entry: OutboxEntry): Promise<void> {
    const { entries } = store.getState();
    const current = entries.find((other) => idOf(other) === idOf(entry));
    if (!current) return;
    const absorbed: OutboxEntry = { ...current, state: 'absorbed' };
    await writeEntry(storage.unsent, absorbed);
    store.show({ entries: entries.map((other) => (other === current ? absorbed : other)) });
  }

  // Oldest first and one at a time, so that no crash leaves an earlier action applied without a later one.
  for (const entry of included) {
    if (!hasUnsentPhoto(entry)) await store.change(() => store.dropEntries([entry]));
    else if (entry.state !== 'absorbed') await store.change(() => absorb(entry));
  }
}
