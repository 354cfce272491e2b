import type { InjectOptions, LightMyRequestResponse } from 'fastify';
import pLimit from 'p-limit';

import { type Database, sql } from '../../src/core/database';
import type { Parts } from '../../src/core/parts';
import { buildServer } from '../../src/server';

type Attempt = (request: InjectOptions) => Promise<LightMyRequestResponse>;

/**
 * The real server, with each call's writes undone. Otherwise the first call to cancel a job would leave nothing but
 * "already cancelled" for the rest.
 */
export function undoingServer(parts: Parts): (work: (attempt: Attempt) => Promise<void>) => Promise<void> {
  const inTurn = pLimit(1);
  const db = { transaction: (work) => work(db) } as Database;
  const server = buildServer({ ...parts, db });
  let visitors = 0;

  return (work) =>
    parts.db.transaction(async (tx) => {
      for (const [name, run] of Object.entries(tx)) db[name] = (...given) => inTurn(run, ...given);
      await db.run(sql`savepoint untouched`);
      await work(async (request) => {
        // Each call comes from a network of its own, so that no rate limit answers in the route's place.
        const response = await server.inject({ ...request, remoteAddress: `2001:db8:${(++visitors).toString(16)}::1` });
        await db.run(sql`rollback to untouched`);
        return response;
      });
    });
}
