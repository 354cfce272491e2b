import type { DriverAction } from '@berlina/domain/driving/actions';
import { actionEndpoints, getSnapshot, listMyExpenses } from '@berlina/domain/driving/endpoints';

import { wholeList } from '../core/paging';
import type { Parts, Server } from '../core/parts';
import { doWork } from '../core/work';
import { findMonthExpenses } from './expenses';
import { positionRoutes } from './positions';
import { receiptRoutes } from './receipt-routes';
import { receiveAction } from './receive-action';
import { digestOf, takeSnapshot } from './snapshot';

export function drivingRoutes(server: Server, parts: Parts): void {
  const { db } = parts;

  for (const [kind, endpoint] of Object.entries(actionEndpoints)) {
    server.route({
      ...endpoint,
      handler: ({ caller, params, body }) =>
        doWork(parts, caller, (work) => receiveAction(work, { ...body, kind, jobId: params.id } as DriverAction)),
    });
  }

  server.route({
    ...getSnapshot,
    handler: async ({ caller, query }, reply) => {
      const snapshot = await takeSnapshot(db, caller, query.have.split('.'));
      // The tag names the whole snapshot, whichever parts this reply leaves out.
      reply.header('etag', `W/"${digestOf({ ...snapshot, parts: snapshot.parts.map(({ digest }) => digest) })}"`);
      return snapshot;
    },
  });

  server.route({
    ...listMyExpenses,
    handler: async ({ caller, query }) => wholeList(await findMonthExpenses(db, caller, caller.memberId, query.month)),
  });

  positionRoutes(server, parts);
  receiptRoutes(server, parts);
}
