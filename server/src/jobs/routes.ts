import { dayIn } from '@berlina/domain/core/time';
import {
  amendCancellation,
  cancelJob,
  createJob,
  getJob,
  getLastPrice,
  listAddresses,
  listJobHistory,
  listJobsOfDay,
  repeatJob,
  sendConfirmation,
  updateJob,
} from '@berlina/domain/jobs/endpoints';
import type { DriverJob, OfficeJob } from '@berlina/domain/jobs/schemas';

import { wholeList } from '../core/paging';
import type { Parts, Server } from '../core/parts';
import { doWork } from '../core/work';
import { callOffJob, correctCancellation } from './cancel-job';
import { confirmToClient } from './confirm-to-client';
import { repeatOnDays } from './repeat-job';
import { addJob, editJob } from './save-job';
import { findHistory } from './sql';
import { findLastPrice, suggestAddresses } from './suggestions';
import { findDriverJob, findDriverJobs, findOfficeJob, findOfficeJobs, pickedUpBetween } from './views';

export function jobRoutes(server: Server, parts: Parts): void {
  const { db } = parts;

  server.route({
    ...listJobsOfDay,
    handler: async ({ caller, query: { date = dayIn(caller.company.timeZone) } }) => {
      const findJobs = caller.member.role === 'driver' ? findDriverJobs : findOfficeJobs;
      return wholeList<DriverJob | OfficeJob>(await findJobs(db, caller, pickedUpBetween(caller, date, date)));
    },
  });

  server.route({
    ...getJob,
    handler: async ({ caller, params }) =>
      caller.member.role === 'driver' ? findDriverJob(db, caller, params.id) : findOfficeJob(db, caller, params.id),
  });

  server.route({ ...createJob, handler: ({ caller, body }) => doWork(parts, caller, (work) => addJob(work, body)) });

  server.route({
    ...updateJob,
    handler: ({ caller, params, body }) => doWork(parts, caller, (work) => editJob(work, params.id, body)),
  });

  server.route({
    ...cancelJob,
    handler: ({ caller, params, body }) => doWork(parts, caller, (work) => callOffJob(work, params.id, body)),
  });

  server.route({
    ...amendCancellation,
    handler: ({ caller, params, body }) => doWork(parts, caller, (work) => correctCancellation(work, params.id, body)),
  });

  server.route({
    ...repeatJob,
    handler: ({ caller, params, body }) => doWork(parts, caller, (work) => repeatOnDays(work, params.id, body)),
  });

  server.route({
    ...sendConfirmation,
    handler: ({ caller, params, body }) => doWork(parts, caller, (work) => confirmToClient(work, params.id, body.to)),
  });

  server.route({
    ...listJobHistory,
    handler: async ({ caller, params }) => {
      const { id } = await findOfficeJob(db, caller, params.id);
      return wholeList(await findHistory(db, caller.companyId, id));
    },
  });

  server.route({
    ...listAddresses,
    handler: async ({ caller, query }) => wholeList(await suggestAddresses(db, caller.companyId, query)),
  });

  server.route({
    ...getLastPrice,
    handler: async ({ caller, query }) => ({ price: (await findLastPrice(db, caller, query)) ?? null }),
  });
}
