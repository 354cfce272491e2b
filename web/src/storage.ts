import { createStore, delMany, get, promisifyRequest, set } from 'idb-keyval';

import type { KeyValueStore, SecretStore, Windows } from '@/device/storage';

// IndexedDB, because a tab can read a stale localStorage even while it holds a lock.
const values = createStore('berlina', 'values');

export const storage: KeyValueStore = {
  read: async (key) => (await get(key, values)) ?? null,
  write: (key, value) => set(key, value, values),
  remove: (keys) => delMany(keys, values),
  keys: async (prefix) => {
    const range = IDBKeyRange.bound(prefix, `${prefix}\uFFFF`);
    return (await values('readonly', (store) => promisifyRequest(store.getAllKeys(range)))) as string[];
  },
};

/** A browser has no keychain. The content security policy is what keeps other scripts from the token. */
export const secrets: SecretStore = { ...storage, remove: (key) => storage.remove([key]) };

const channel = new BroadcastChannel('berlina');

export const windows: Windows = {
  exclusively: async (lock, work) => navigator.locks.request(lock, work),
  tellOthers: (subject) => channel.postMessage(subject),
  onTold: (subject, handler) => {
    const listener = ({ data }: MessageEvent): unknown => data === subject && handler();
    channel.addEventListener('message', listener);
    return () => channel.removeEventListener('message', listener);
  },
};
