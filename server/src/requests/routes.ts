import {
  confirmRequest,
  correctRequest,
  getRequest,
  getRequestSummary,
  listLikelyJobs,
  listRequests,
  markRequestOpened,
  rejectRequest,
  reopenRequest,
} from '@berlina/domain/requests/endpoints';
import { rejection } from '@berlina/domain/requests/schemas';

import { sql } from '../core/database';
import { wholeList } from '../core/paging';
import type { Parts, Server } from '../core/parts';
import { doWork } from '../core/work';
import { findOfficeJobs } from '../jobs/views';
import { confirm, reject, reopen } from './answer-request';
import { applyCorrections } from './correct-request';
import { intakeRoutes } from './intake-routes';
import { rankJobs } from './likely-jobs';
import { sourceRoutes } from './source-routes';
import { findRequest, lockRequest, searchRequests, summariseRequests } from './views';

export function requestRoutes(server: Server, parts: Parts): void {
  const { db } = parts;
  intakeRoutes(server, parts);
  sourceRoutes(server, parts);

  server.route({ ...listRequests, handler: ({ caller, query }) => searchRequests(db, caller, query) });
  server.route({ ...getRequestSummary, handler: ({ caller }) => summariseRequests(db, caller.companyId) });
  server.route({ ...getRequest, handler: ({ caller, params }) => findRequest(db, caller, params.id) });

  server.route({
    ...listLikelyJobs,
    handler: async ({ caller, params, query }) => {
      const { id } = await findRequest(db, caller, params.id);
      const ids = (await rankJobs(db, caller.companyId, id, query.q)).map((job) => job.id);
      const asRanked = sql`order by array_position(${ids}::uuid[], j.id)`;
      return wholeList(await findOfficeJobs(db, caller, sql`j.id = any(${ids})`, asRanked));
    },
  });

  server.route({
    ...markRequestOpened,
    handler: ({ caller, params }) =>
      db.one<Record<string, never>>(sql`
        update booking_requests set opened_at = now()
        where company_id = ${caller.companyId} and id = ${params.id} returning id`),
  });

  server.route({
    ...correctRequest,
    handler: ({ caller, params, body }) =>
      doWork(parts, caller, async (work) =>
        applyCorrections(work, await lockRequest(work.tx, caller, params.id), body),
      ),
  });

  server.route({
    ...confirmRequest,
    handler: ({ caller, params, body }) => doWork(parts, caller, (work) => confirm(work, params.id, body ?? {})),
  });

  server.route({
    ...rejectRequest,
    handler: ({ caller, params, body }) =>
      doWork(parts, caller, (work) => reject(work, params.id, body ?? rejection.parse({}))),
  });

  server.route({
    ...reopenRequest,
    handler: ({ caller, params }) => doWork(parts, caller, (work) => reopen(work, params.id)),
  });
}
