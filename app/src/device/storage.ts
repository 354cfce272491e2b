import type { Unsubscribe } from './device';

/** A write resolves once it is on disk, and rejects when the disk refuses. On Android a value may hold 2 MB. */
export interface KeyValueStore {
  read: (key: string) => Promise<string | null>;
  write: (key: string, value: string) => Promise<void>;
  remove: (keys: string[]) => Promise<void>;
  keys: (prefix: string) => Promise<string[]>;
}

export interface SecretStore {
  /** Rejects when the store can't be read just now, which is not the same as holding nothing. */
  read: (key: string) => Promise<string | null>;
  write: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
}

/** Keeps a browser's tabs in step over the storage that they share. A phone has one window. */
export interface Windows {
  /** Runs `work` once no other holder of `lock` is running, in this window or another. */
  exclusively: <Result>(lock: string, work: () => Promise<Result>) => Promise<Result>;
  tellOthers: (subject: string) => void;
  onTold: (subject: string, handler: () => void) => Unsubscribe;
}
