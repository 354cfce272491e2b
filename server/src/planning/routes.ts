import {
  countJobsOfMonth,
  createAbsence,
  deleteAbsence,
  getAbsence,
  getAttention,
  getFirstSteps,
  hideFirstSteps,
  listAbsences,
  listJobsOfConcern,
  searchJobs,
  suggestCrews,
  updateAbsence,
} from '@berlina/domain/planning/endpoints';

import { wholeList } from '../core/paging';
import type { Parts, Server } from '../core/parts';
import { findOfficeJob } from '../jobs/views';
import {
  findAbsence,
  findComingAbsences,
  findStrandedJobs,
  insertAbsence,
  removeAbsence,
  writeAbsence,
} from './absences';
import { countConcerns, findJobsOfConcern } from './attention';
import { findCrewsFor } from './crews';
import { findJobsMatching } from './search';
import { countByDay, findFirstSteps, putFirstStepsAway } from './sql';

export function planningRoutes(server: Server, { db }: Parts): void {
  server.route({
    ...countJobsOfMonth,
    handler: async ({ caller, query }) => wholeList(await countByDay(db, caller, query.month)),
  });
  server.route({ ...getAttention, handler: ({ caller }) => countConcerns(db, caller) });
  server.route({ ...listJobsOfConcern, handler: ({ caller, query }) => findJobsOfConcern(db, caller, query) });
  server.route({ ...searchJobs, handler: ({ caller, query }) => findJobsMatching(db, caller, query) });

  server.route({
    ...suggestCrews,
    handler: async ({ caller, params }) => {
      const job = await findOfficeJob(db, caller, params.id);
      return { job, crews: await findCrewsFor(db, caller, job) };
    },
  });

  server.route({ ...listAbsences, handler: async ({ caller }) => wholeList(await findComingAbsences(db, caller)) });
  server.route({
    ...getAbsence,
    handler: async ({ caller, params }) => ({
      ...(await findAbsence(db, caller, params.id)),
      jobs: await findStrandedJobs(db, caller, params.id),
    }),
  });
  server.route({ ...createAbsence, handler: ({ caller, body }) => insertAbsence(db, caller, body) });
  server.route({ ...updateAbsence, handler: ({ caller, params, body }) => writeAbsence(db, caller, params.id, body) });
  server.route({ ...deleteAbsence, handler: ({ caller, params }) => removeAbsence(db, caller, params.id) });

  server.route({ ...getFirstSteps, handler: ({ caller }) => findFirstSteps(db, caller.companyId) });
  server.route({
    ...hideFirstSteps,
    handler: async ({ caller }) => {
      await putFirstStepsAway(db, caller.companyId);
      return {};
    },
  });
}
