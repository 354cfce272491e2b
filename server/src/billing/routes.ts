import { getBillingSettings, updateBillingSettings } from '@berlina/domain/billing/settings';
import { getTakings, listJobsToSettle, settleJob } from '@berlina/domain/billing/takings';
import { exportFileName } from '@berlina/domain/billing/titles';
import {
  draftPeriod,
  exportForAccountant,
  getBalances,
  getClientBalances,
  getMonthEnd,
  listBillableJobs,
  listClientsToInvoice,
} from '@berlina/domain/billing/to-invoice';
import { languageFrom } from '@berlina/domain/core/language';

import { sendDownload } from '../core/downloads';
import { wholeList } from '../core/paging';
import type { Parts, Server } from '../core/parts';
import { acknowledge, doWork } from '../core/work';
import { findBalances, findYearRevenue } from './balances';
import { accountantArchive } from './export/archive';
import { draftClientPeriod, findMonthEnd } from './invoices/month-end';
import { invoiceRoutes } from './invoices/routes';
import { findBuyer } from './parties';
import { quoteRoutes } from './quotes/routes';
import { findSettings, saveSettings } from './settings';
import { settle } from './takings/settle';
import { findJobsToSettle, findTakingsDay } from './takings/sql';
import { searchBillableJobs, searchClientsToInvoice } from './to-invoice';

export function billingRoutes(server: Server, parts: Parts): void {
  const { db } = parts;
  quoteRoutes(server, parts);
  invoiceRoutes(server, parts);

  server.route({ ...getBillingSettings, handler: ({ caller }) => findSettings(db, caller) });
  server.route({ ...getBalances, handler: ({ caller }) => findBalances(db, caller) });
  server.route({ ...getMonthEnd, handler: ({ caller, query }) => findMonthEnd(db, caller, query) });
  server.route({ ...getTakings, handler: ({ caller, query }) => findTakingsDay(db, caller, query.date) });
  server.route({ ...listJobsToSettle, handler: ({ caller, query }) => findJobsToSettle(db, caller, query) });
  server.route({ ...listClientsToInvoice, handler: ({ caller, query }) => searchClientsToInvoice(db, caller, query) });

  server.route({
    ...listBillableJobs,
    handler: async ({ caller, query }) => wholeList(await searchBillableJobs(db, caller, query)),
  });

  server.route({
    ...getClientBalances,
    handler: async ({ caller, params: { id } }) => {
      const [balances, yearRevenue] = await Promise.all([
        findBalances(db, caller, id),
        findYearRevenue(db, caller, id),
        // Makes an unknown client a 404 rather than a row of noughts.
        findBuyer(db, caller, id),
      ]);
      return { ...balances, yearRevenue };
    },
  });

  server.route({
    ...updateBillingSettings,
    handler: ({ caller, body }) => doWork(parts, caller, (work) => saveSettings(work, body)),
  });

  server.route({
    ...settleJob,
    handler: ({ caller, params, body }) => doWork(parts, caller, (work) => settle(work, params.id, body)),
  });

  server.route({
    ...draftPeriod,
    handler: ({ caller, body }) => acknowledge(parts, caller, (work) => draftClientPeriod(work, body)),
  });

  server.route({
    ...exportForAccountant,
    handler: ({ caller, query, headers }, reply) => {
      const language = languageFrom(headers['accept-language']);
      const archive = accountantArchive({ db, caller, language, ...query });
      return sendDownload(reply, exportFileName(query, language), 'application/zip', archive);
    },
  });
}
