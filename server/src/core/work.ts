import type { Caller } from './access';
import type { Db } from './database';
import type { Parts } from './parts';
import type { Settings } from './settings';

/** One member's change, in one transaction. Operations take this, so that one can call another. */
export interface Work {
  tx: Db;
  caller: Caller;
  settings: Settings;
}

export function doWork<Result>(
  { db, settings }: Parts,
  caller: Caller,
  operation: (work: Work) => Promise<Result>,
): Promise<Result> {
  return db.transaction((tx) => operation({ tx, caller, settings }));
}

/** `doWork` for a route that has nothing to answer. */
export async function acknowledge(
  parts: Parts,
  caller: Caller,
  operation: (work: Work) => Promise<void>,
): Promise<Record<string, never>> {
  await doWork(parts, caller, operation);
  return {};
}
