import { once } from 'node:events';
import { setTimeout as wait } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';
import type pg from 'pg';

import { type Db, openPool, sql } from './database';
import type { Parts } from './parts';

const RUNS_OF_ONE_CHORE = 2;
// Sending mail and reading mailboxes can both be kept waiting by a silent server, and still leave a worker free.
const WORKERS = 2 * RUNS_OF_ONE_CHORE + 1;
const RESTART_MS = 1000;

/**
 * Background work that finds what is due in the tables, and so takes no arguments. If a process dies halfway, the next
 * run picks up the rest. Runs can overlap: claim rows with `for update skip locked`.
 */
export interface Chore {
  name: string;
  /** A cron pattern, in UTC. Each tick runs on one process only. */
  schedule: string;
  run: (parts: Parts, log: FastifyBaseLogger) => Promise<void>;
}

/** Runs a chore ahead of its schedule: when the transaction commits, or at `at`. */
export async function nudge(db: Db, chore: Pick<Chore, 'name'>, at: string | null = null): Promise<void> {
  await db.run(sql`select graphile_worker.add_job(${chore.name}, run_at => ${at}, max_attempts => 3)`);
}

/** A call that finds enough runs under way takes no worker: one of those runs goes round again for it. */
function withFewRuns(runOnce: () => Promise<void>): () => Promise<void> {
  let underWay = 0;
  let isWanted = false;
  return async () => {
    isWanted = true;
    while (isWanted && underWay < RUNS_OF_ONE_CHORE) {
      isWanted = false;
      underWay += 1;
      await runOnce().finally(() => (underWay -= 1));
    }
  };
}

function startRunner(pgPool: pg.Pool, chores: Chore[], parts: Parts, log: FastifyBaseLogger): Promise<Runner> {
  return run({
    pgPool,
    // Unbatched, a result that can't be stored is an unhandled rejection, which ends the process. This ends the runner.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    concurrency: WORKERS,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      if (level === 'error') log.error(message);
    }),
    taskList: Object.fromEntries(chores.map((chore) => [chore.name, withFewRuns(() => chore.run(parts, log))])),
    parsedCronItems: parseCronItems(
      chores.map(({ name, schedule }) => ({
        task: name,
        match: schedule,
        options: { backfillPeriod: 0, maxAttempts: 3 },
      })),
    ),
  });
}

/** Keeps the chores running, through any outage of the database, until the function that it gives is called. */
export async function startChores(chores: Chore[], parts: Parts, log: FastifyBaseLogger): Promise<() => Promise<void>> {
  // A pool of the runner's own stops hearing errors while its connections are still closing.
  const pool = openPool({ connectionString: parts.settings.databaseUrl, max: 4 });
  const stopping = new AbortController();
  const stopped = once(stopping.signal, 'abort');
  const report = (error: Error): undefined => void log.error({ cause: error.message }, 'chores interrupted');

  async function supervise(runner: Runner | undefined): Promise<void> {
    for (;;) {
      // Not `runner.promise`, which never settles once a second result has failed to be stored.
      await Promise.race([runner ? once(runner.events, 'pool:gracefulShutdown') : wait(RESTART_MS), stopped]);
      await runner?.stop().catch(report);
      if (stopping.signal.aborted) return;
      runner = await startRunner(pool, chores, parts, log).catch(report);
    }
  }

  const supervising = supervise(await startRunner(pool, chores, parts, log));
  return () => {
    stopping.abort();
    return supervising.then(() => void pool.end());
  };
}
