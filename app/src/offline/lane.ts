const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 60_000;

export interface Lane {
  /** Runs the work now, or once more after the run under way. Settles when that is over, and never rejects. */
  run: () => Promise<void>;
  stop: () => void;
}

/** Work that runs one at a time and, when it throws, is tried again for ever with longer and longer waits. */
export function createLane(work: (isStopped: () => boolean) => Promise<void>): Lane {
  let latest = Promise.resolve();
  let isQueued = false;
  let isStopped = false;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function attempt(): Promise<void> {
    isQueued = false;
    clearTimeout(retry);
    if (isStopped) return;
    try {
      await work(() => isStopped);
      failures = 0;
    } catch {
      if (!isStopped) retry = setTimeout(run, Math.min(FIRST_WAIT_MS * 2 ** failures++, LONGEST_WAIT_MS));
    }
  }

  function run(): Promise<void> {
    if (!isQueued) latest = latest.then(attempt);
    isQueued = true;
    return latest;
  }

  return {
    run,
    stop: () => {
      isStopped = true;
      clearTimeout(retry);
    },
  };
}
