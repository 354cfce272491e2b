import {
  closeForDriver,
  correctExpense,
  correctJob,
  deleteExpense,
  enterExpense,
  exportMonthlyReport,
  getJobRecord,
  getMonthlyReport,
  listExpenses,
  reopenJob,
  reviewHeldReport,
  settleExpenses,
} from '@berlina/domain/records/endpoints';

import { sql } from '../core/database';
import { sendDownload } from '../core/downloads';
import { wholeList } from '../core/paging';
import type { Parts, Server } from '../core/parts';
import { acknowledge, doWork } from '../core/work';
import { findExpenses, findMonthExpenses } from '../driving/expenses';
import { findOfficeJob } from '../jobs/views';
import { closeFromOffice, correctFacts, reopen } from './correct-facts';
import { decideHeldReport, findHeldReports } from './held-reports';
import { findMonthlyReport } from './monthly-report';
import { editExpense, markSettled } from './office-expenses';
import { reportAsCsv } from './report-csv';

/** The office's side of what drivers record. */
export function recordRoutes(server: Server, parts: Parts): void {
  const { db } = parts;

  server.route({
    ...getJobRecord,
    handler: async ({ caller, params }) => ({
      held: await findHeldReports(db, caller.companyId, await findOfficeJob(db, caller, params.id)),
      expenses: await findExpenses(db, caller.companyId, sql`e.job_id = ${params.id}`),
    }),
  });

  server.route({
    ...correctJob,
    handler: ({ caller, params, body }) => doWork(parts, caller, (work) => correctFacts(work, params.id, body)),
  });

  server.route({
    ...closeForDriver,
    handler: ({ caller, params, body }) => doWork(parts, caller, (work) => closeFromOffice(work, params.id, body)),
  });

  server.route({
    ...reopenJob,
    handler: ({ caller, params }) => doWork(parts, caller, (work) => reopen(work, params.id)),
  });

  server.route({
    ...reviewHeldReport,
    handler: ({ caller, params, body }) => doWork(parts, caller, (work) => decideHeldReport(work, params.id, body)),
  });

  server.route({
    ...enterExpense,
    handler: ({ caller, body }) =>
      acknowledge(parts, caller, (work) => editExpense(work, { kind: 'addExpense', ...body }, body.jobId)),
  });

  server.route({
    ...correctExpense,
    handler: ({ caller, params, body }) =>
      acknowledge(parts, caller, (work) => editExpense(work, { kind: 'changeExpense', expenseId: params.id, ...body })),
  });

  server.route({
    ...deleteExpense,
    handler: ({ caller, params }) =>
      acknowledge(parts, caller, (work) => editExpense(work, { kind: 'removeExpense', expenseId: params.id })),
  });

  server.route({
    ...listExpenses,
    handler: async ({ caller, query }) => wholeList(await findMonthExpenses(db, caller, query.driverId, query.month)),
  });

  server.route({
    ...settleExpenses,
    handler: ({ caller, body }) => acknowledge(parts, caller, (work) => markSettled(work, body)),
  });

  server.route({
    ...getMonthlyReport,
    handler: async ({ caller, query }) => wholeList(await findMonthlyReport(db, caller, query)),
  });

  server.route({
    ...exportMonthlyReport,
    handler: async ({ caller, query }, reply) => {
      const csv = reportAsCsv(await findMonthlyReport(db, caller, query), query.by, caller.company.language);
      return sendDownload(reply, `report-${query.month}.csv`, 'text/csv; charset=utf-8', csv);
    },
  });
}
