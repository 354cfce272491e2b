import type { Windows } from './storage';

/** For a device that runs one copy of the app. */
export function singleWindow(): Windows {
  const lastHolders = new Map<string, Promise<unknown>>();
  return {
    exclusively: (lock, work) => {
      const turn = (lastHolders.get(lock) ?? Promise.resolve()).then(work, work);
      lastHolders.set(lock, turn);
      return turn;
    },
    tellOthers: () => undefined,
    onTold: () => () => undefined,
  };
}
