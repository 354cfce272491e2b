import type { StoreApi } from 'zustand/vanilla';

import type { DriverAction } from '@berlina/domain/driving/actions';

import { createDriverStore, type DriverParts, type DriverState } from './driver-store';
import type { StoredSnapshot } from './driver-view';
import { createLane, type Lane } from './lane';
import { isUnsent, type OutboxEntry } from './outbox';
import { recordAction, type Recording } from './record-action';
import { refreshSnapshot } from './refresh-snapshot';
import { sendActions, sendPhotos } from './send-outbox';

/** The driver's one way of working, online or not: read the device, write the device, and sync behind. */
export interface DriverSync {
  store: StoreApi<DriverState>;
  loaded: Promise<void>;
  record: (recording: Recording) => Promise<DriverAction>;
  /** Sends what waits and fetches what changed. Never rejects: what fails is tried again by itself. */
  syncNow: () => Promise<void>;
  sendNow: () => Promise<void>;
  refresh: () => Promise<void>;
  retry: (refused: OutboxEntry) => Promise<void>;
  discard: (refused: OutboxEntry) => Promise<void>;
  /** Lets go of a job that stayed on this device after the office changed it. */
  takeOfficeVersion: (jobId: string) => Promise<void>;
  markVehicleSeen: (jobId: string) => Promise<void>;
  stop: () => void;
}

/**
 * An action that the server applied to a running job is already shown as the server stored it, so it waits for the
 * next refresh. The job's Close causes one at the latest.
 */
function needsRefresh({ entries, jobs }: DriverState): boolean {
  const runningJobIds = new Set(jobs.filter(({ status }) => status === 'started').map(({ id }) => id));
  return entries
    .filter(({ state }) => state !== 'waiting')
    .some(({ outcome, refusal, action }) => refusal || outcome !== 'applied' || !runningJobIds.has(action.jobId));
}

export function createDriverSync(parts: DriverParts): DriverSync {
  const store = createDriverStore(parts);
  const loading = createLane(store.load);
  const loaded = loading.run();

  /** A lane that one tab runs at a time, and that calls `onEntriesChanged` whenever it has changed an entry. */
  function createExclusiveLane(name: string, work: typeof sendActions, onEntriesChanged?: () => void): Lane {
    return createLane(async (isStopped) => {
      await loaded;
      if (!store.getState().isLoaded) await store.load();
      const { entries } = store.getState();
      try {
        await parts.device.windows.exclusively(
          `${name}:${parts.memberId}`,
          async () => isStopped() || work(parts, store, isStopped),
        );
      } finally {
        if (store.getState().entries !== entries) onEntriesChanged?.();
      }
    });
  }
  const snapshots = createExclusiveLane('snapshot', refreshSnapshot);
  const refreshIfNeeded = (): void => {
    if (needsRefresh(store.getState())) void snapshots.run();
  };
  const photos = createExclusiveLane('photos', sendPhotos, refreshIfNeeded);
  const actions = createExclusiveLane('actions', sendActions, () => {
    void photos.run();
    refreshIfNeeded();
  });
  const sendNow = (): Promise<void> => actions.run().then(photos.run);

  const amendSnapshot = (amend: (snapshot: StoredSnapshot) => Partial<StoredSnapshot>): Promise<void> =>
    store.change(async ({ snapshot }) => {
      if (snapshot) await store.saveSnapshot({ ...snapshot, ...amend(snapshot) }).catch(() => undefined);
    });

  return {
    store,
    loaded,
    record: async (recording) => {
      const action = await recordAction(parts, store, recording);
      void actions.run();
      return action;
    },
    syncNow: async () => {
      // A long queue must not keep new jobs from showing, so the fetch doesn't wait for it.
      await Promise.all([snapshots.run(), sendNow()]);
      if (!store.getState().entries.every(isUnsent)) await snapshots.run();
    },
    sendNow,
    refresh: snapshots.run,
    retry: async (entry) => {
      await store.amendEntry(entry, { state: isUnsent(entry) ? 'waiting' : entry.state, refusal: undefined });
      await (isUnsent(entry) ? actions : photos).run();
    },
    discard: async (entry) => {
      await store.change(() => store.dropEntries([entry]));
      void actions.run();
    },
    takeOfficeVersion: (jobId) =>
      amendSnapshot(({ crossed, startedHere }) => ({
        crossed: crossed.filter(({ job }) => job.id !== jobId),
        startedHere: startedHere.filter((id) => id !== jobId),
      })),
    markVehicleSeen: (jobId) =>
      amendSnapshot(({ newVehicle }) => ({ newVehicle: newVehicle.filter((id) => id !== jobId) })),
    stop: () => {
      for (const lane of [loading, actions, photos, snapshots]) lane.stop();
      store.close();
    },
  };
}
