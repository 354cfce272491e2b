import { dayIn } from '@berlina/domain/core/time';
import { cancelJob, createJob, getJob, listJobsOfDay, updateJob } from '@berlina/domain/jobs/endpoints';
import type { DriverJob, OfficeJob } from '@berlina/domain/jobs/schemas';

import { wholeList } from '../core/paging';
import type { Parts, Server } from '../core/parts';
import { doWork } from '../core/work';
import { callOffJob } from './cancel-job';
import { addJob, editJob } from './save-job';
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
}
