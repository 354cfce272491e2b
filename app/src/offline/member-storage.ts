import type { Membership } from '@berlina/domain/accounts/schemas';

import type { KeyValueStore } from '@/device/storage';

/** Part of every key. A release that changes a stored shape raises it, and moves the old keys' contents over. */
export const STORAGE_FORMAT = 'berlina:1';

/** JSON values under one prefix. */
export interface Shelf {
  read: <Value>(name: string) => Promise<Value | null>;
  write: (name: string, value: unknown) => Promise<void>;
  remove: (...names: string[]) => Promise<void>;
  names: (startingWith?: string) => Promise<string[]>;
}

export function shelfAt(storage: KeyValueStore, ...path: string[]): Shelf {
  const prefix = [STORAGE_FORMAT, ...path, ''].join('|');
  return {
    read: async (name) => JSON.parse((await storage.read(prefix + name)) ?? 'null'),
    write: (name, value) => storage.write(prefix + name, JSON.stringify(value)),
    remove: (...names) => storage.remove(names.map((name) => prefix + name)),
    names: async (startingWith = '') =>
      (await storage.keys(prefix + startingWith)).map((key) => key.slice(prefix.length)),
  };
}

export interface MemberStorage {
  /** Copies of what the server has. Erased when the session ends. */
  cache: Shelf;
  /** What only this device has. It outlives the session. */
  unsent: Shelf;
  eraseCache: () => Promise<void>;
}

/** Erases every cache on the device except this member's. */
export async function eraseOtherCaches(storage: KeyValueStore, memberId?: string): Promise<void> {
  const isLeftOver = (key: string): boolean => {
    const [owner, shelf] = key.split('|').slice(3);
    return shelf === 'cache' && owner !== memberId;
  };
  const keys = (await storage.keys(STORAGE_FORMAT)).filter(isLeftOver);
  if (keys.length > 0) await storage.remove(keys);
}

export function memberStorage(
  storage: KeyValueStore,
  serverUrl: string,
  { company, member }: Membership,
): MemberStorage {
  const cache = shelfAt(storage, serverUrl, company.id, member.id, 'cache');
  let erased = false;
  return {
    // A fetch that was under way when the session ended must not bring the cache back.
    cache: { ...cache, write: async (name, value) => (erased ? undefined : cache.write(name, value)) },
    unsent: shelfAt(storage, serverUrl, company.id, member.id, 'unsent'),
    eraseCache: async () => {
      erased = true;
      await cache.remove(...(await cache.names()));
    },
  };
}
