import type { KeyValueStore } from '@/device/storage';

/** A device's storage, in memory. */
export function memoryStorage(values = new Map<string, string>()): KeyValueStore {
  return {
    read: async (key) => values.get(key) ?? null,
    write: async (key, value) => void values.set(key, value),
    remove: async (keys) => keys.forEach((key) => values.delete(key)),
    keys: async (prefix) => [...values.keys()].filter((key) => key.startsWith(prefix)),
  };
}
