import type { FastifyBaseLogger } from 'fastify';
import { Logger, parseCronItems, run } from 'graphile-worker';

import { type Db, sql } from './database';
import type { Parts } from './parts';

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

export async function startChores(chores: Chore[], parts: Parts, log: FastifyBaseLogger): Promise<() => Promise<void>> {
  const runner = await run({
    connectionString: parts.settings.databaseUrl,
    concurrency: 3,
    maxPoolSize: 4,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      if (level === 'error') log.error(message);
    }),
    taskList: Object.fromEntries(chores.map((chore) => [chore.name, () => chore.run(parts, log)])),
    parsedCronItems: parseCronItems(
      chores.map(({ name, schedule }) => ({
        task: name,
        match: schedule,
        options: { backfillPeriod: 0, maxAttempts: 3 },
      })),
    ),
  });
  return () => runner.stop();
}
