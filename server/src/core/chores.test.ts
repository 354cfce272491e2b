import { setTimeout as wait } from 'node:timers/promises';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { createScratchDatabase, dropDatabase } from '@berlina/dev/server/databases';

import { type Chore, nudge, startChores } from './chores';
import { openDatabase, sql } from './database';
import { migrate } from './migrate';

const NEVER = '0 0 30 2 *';

const databaseUrl = await createScratchDatabase();
await migrate(databaseUrl);
const db = openDatabase(databaseUrl);
afterAll(() => db.close().then(() => dropDatabase(databaseUrl)));

/** Starts a chore that counts its runs beside the given ones. */
async function startCounting(...others: Chore[]) {
  const counter = { name: 'count', schedule: NEVER, runs: 0, run: async () => void counter.runs++ };
  onTestFinished(await startChores([counter, ...others], { settings: { databaseUrl } }, { error: () => undefined }));
  return counter;
}

test('a chore that hangs, as mail does on a silent server, holds up no other', async () => {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  const stuck = { name: 'stuck', schedule: NEVER, run: () => released };
  const counter = await startCounting(stuck);
  onTestFinished(release);

  for (const chore of [...Array(20).fill(stuck), counter]) await nudge(db, chore);
  await expect.poll(() => counter.runs).toBe(1);
});

test('chores go on after the database has failed to note that they are done', async () => {
  const slow = { name: 'slow', schedule: NEVER, run: () => wait(200) };
  const counter = await startCounting(slow);
  await db.run(sql`
    create function refuse() returns trigger language plpgsql as 'begin raise admin_shutdown; end';
    create trigger refuse before delete on graphile_worker._private_jobs execute function refuse()`);

  for (let round = 0; round < 3; round++) {
    const { runs } = counter;
    for (const chore of [slow, counter]) await nudge(db, chore);
    await expect.poll(() => counter.runs).toBeGreaterThan(runs);
  }
});
