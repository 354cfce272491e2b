import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Api } from '@/api/client';
import type { Device } from '@/device/device';

import { type DriverView, type StoredSnapshot, viewOf } from './driver-view';
import type { MemberStorage } from './member-storage';
import { idOf, type OutboxEntry, readOutbox, removeEntries, writeEntry } from './outbox';
import { writeRunningJobs } from './running-jobs';

const SNAPSHOT_KEY = 'snapshot';

export interface DriverParts {
  memberId: string;
  api: Api;
  storage: MemberStorage;
  device: Pick<Device, 'windows' | 'photos' | 'newId'>;
}

interface OnDevice {
  snapshot: StoredSnapshot | null;
  entries: OutboxEntry[];
}

export interface DriverState extends OnDevice, DriverView {
  isLoaded: boolean;
  /** Why the last snapshot request failed. Meaningful only while `snapshot` is null. */
  snapshotError: Error | null;
}

/** The driver's data in memory, kept in step with the disk and with the browser's other tabs. */
export interface DriverStore extends StoreApi<DriverState> {
  load: () => Promise<void>;
  show: (changes: Partial<OnDevice>) => void;
  /** Runs a change to what is stored, one at a time across tabs, on entries that include the other tabs' new ones. */
  change: <Result>(work: (state: DriverState) => Promise<Result>) => Promise<Result>;
  amendEntry: (entry: OutboxEntry, changes: Partial<OutboxEntry>) => Promise<void>;
  /** Within a `change`: shows the snapshot, then stores it and its running jobs. */
  saveSnapshot: (snapshot: StoredSnapshot) => Promise<void>;
  /** Within a `change`: removes entries, and their photos. */
  dropEntries: (entries: OutboxEntry[]) => Promise<void>;
  close: () => void;
}

export function createDriverStore({ memberId, storage, device: { windows, photos } }: DriverParts): DriverStore {
  const subject = `driver:${memberId}`;
  const store = createStore<DriverState>(() => ({
    isLoaded: false,
    snapshot: null,
    snapshotError: null,
    entries: [],
    ...viewOf(null, [], memberId),
  }));

  const show: DriverStore['show'] = (changes) => {
    const { snapshot, entries } = { ...store.getState(), ...changes };
    store.setState({ isLoaded: true, snapshot, entries, ...viewOf(snapshot, entries, memberId) });
  };

  const load: DriverStore['load'] = () =>
    windows.exclusively(subject, async () => {
      // A snapshot that can't be read is fetched again. It must not keep the outbox from opening.
      const reading = storage.cache.read<StoredSnapshot>(SNAPSHOT_KEY).catch(() => null);
      show({ entries: await readOutbox(storage.unsent), snapshot: await reading });
    });

  const change: DriverStore['change'] = (work) =>
    windows.exclusively(subject, async () => {
      const known = store.getState().entries;
      const entries = await readOutbox(storage.unsent, known);
      if (entries.some((entry) => !known.includes(entry))) show({ entries });
      return work(store.getState()).finally(() => windows.tellOthers(subject));
    });

  return {
    ...store,
    load,
    show,
    change,
    amendEntry: (entry, changes) =>
      change(async ({ entries }) => {
        const current = entries.find((other) => idOf(other) === idOf(entry));
        if (!current) return;
        const amended = { ...current, ...changes };
        show({ entries: entries.map((other) => (other === current ? amended : other)) });
        // On a full disk the entry stays as it was there, and at worst is sent again after a restart.
        await writeEntry(storage.unsent, amended).catch(() => undefined);
      }),
    saveSnapshot: async (snapshot) => {
      show({ snapshot });
      await storage.cache.write(SNAPSHOT_KEY, snapshot);
      await writeRunningJobs(storage.unsent, snapshot, store.getState().entries, memberId);
    },
    dropEntries: async (dropped) => {
      if (dropped.length === 0) return;
      await removeEntries(storage.unsent, dropped);
      const ids = new Set(dropped.map(idOf));
      show({ entries: store.getState().entries.filter((entry) => !ids.has(idOf(entry))) });
      await Promise.allSettled(dropped.map(({ photo }) => photo && photos.remove(photo.name)));
    },
    close: windows.onTold(subject, () => void load()),
  };
}
