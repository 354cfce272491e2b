import { getSnapshot } from '@berlina/domain/driving/endpoints';

import { type DriverParts, type DriverStore, SNAPSHOT_KEY } from './driver-store';
import { mergeSnapshot } from './merge-snapshot';
import { hasUnsentPhoto, idOf, isUnsent } from './outbox';

/** Fetches what changed, and lets go of the delivered actions that the stored snapshot now includes. */
export async function refreshSnapshot(
  { api, storage, memberId }: DriverParts,
  store: DriverStore,
  isStopped: () => boolean,
): Promise<void> {
  const { snapshot: known, entries: entriesBefore } = store.getState();
  const included = entriesBefore.filter((entry) => !isUnsent(entry));
  const includedIds = new Set(included.map(idOf));

  const have = known?.parts.map(({ digest }) => digest).join('.');
  const fetched =
    (await api.callIfChanged(getSnapshot, { query: { have } }, known?.etag)) ??
    (known && { reply: known, etag: known.etag });
  if (!fetched || isStopped()) return;

  await store.change(async ({ snapshot: stored, entries }) => {
    const pending = entries.filter((entry) => !includedIds.has(idOf(entry)));
    const snapshot = mergeSnapshot({ stored, fetched, included, pending, driverId: memberId });
    store.show({ snapshot });
    await storage.cache.write(SNAPSHOT_KEY, snapshot);
  });

  // Oldest first and one at a time, so that no crash leaves an earlier action applied without a later one.
  for (const entry of included) {
    if (!hasUnsentPhoto(entry)) await store.change(() => store.dropEntries([entry]));
    else if (entry.state !== 'absorbed') await store.amendEntry(entry, { state: 'absorbed' });
  }
}
