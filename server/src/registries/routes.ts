import type { z } from 'zod';

import { dayIn, monthOf } from '@berlina/domain/core/time';
import { listBusyVehicles, listJobsOf, listMonthsOf } from '@berlina/domain/registries/activity';
import {
  countEntries,
  listCategories,
  mergeableRegistry,
  mergeInto,
  registries,
  type RegistryEndpoints,
} from '@berlina/domain/registries/endpoints';
import { type EntryValues, type RegistryName, registryName } from '@berlina/domain/registries/schemas';
import { settleEntry } from '@berlina/domain/registries/settle';

import type { Caller } from '../core/access';
import { wholeList } from '../core/paging';
import type { Parts, Server } from '../core/parts';
import { doWork } from '../core/work';
import { findBusyVehicles, findEntryJobs, findMonths } from './entry-jobs';
import { findLookalikes } from './lookalikes';
import { mergeEntries } from './merge-entries';
import { foreseeRemoval, removeEntry, setArchived } from './remove-entry';
import { addEntry, editEntry } from './save-entry';
import { searchEntries } from './search';
import { findCategories, findEntry, getEntryCounts, type Shelf } from './sql';
import { transferRoutes } from './transfer-routes';

function entryRoutes(server: Server, parts: Parts, registry: RegistryName): void {
  const { db } = parts;
  const calls: RegistryEndpoints<z.ZodType, z.ZodType<EntryValues>> = registries[registry];
  const shelfOf = ({ companyId }: Caller): Shelf => ({ registry, companyId });

  server.route({ ...calls.list, handler: ({ caller, query }) => searchEntries(db, shelfOf(caller), query) });
  server.route({ ...calls.get, handler: ({ caller, params }) => findEntry(db, shelfOf(caller), params.id) });
  server.route({
    ...calls.lookalikes,
    handler: async ({ caller, query }) =>
      wholeList(await findLookalikes(db, shelfOf(caller), settleEntry(query, caller.company.country))),
  });
  server.route({
    ...listJobsOf(registry),
    handler: ({ caller, params, query }) => findEntryJobs(db, caller, registry, params.id, query),
  });

  server.route({
    ...calls.create,
    handler: ({ caller, body }) => doWork(parts, caller, (work) => addEntry(work, registry, body)),
  });
  server.route({
    ...calls.update,
    handler: ({ caller, params, body }) => doWork(parts, caller, (work) => editEntry(work, registry, params.id, body)),
  });

  server.route({
    ...calls.foreseeRemoval,
    handler: ({ caller, params }) => foreseeRemoval(db, shelfOf(caller), params.id),
  });
  server.route({
    ...calls.remove,
    handler: ({ caller, params }) => db.transaction((tx) => removeEntry(tx, shelfOf(caller), params.id)),
  });
  server.route({
    ...calls.archive,
    handler: ({ caller, params }) => setArchived(db, shelfOf(caller), params.id, true),
  });
  server.route({
    ...calls.restore,
    handler: ({ caller, params }) => setArchived(db, shelfOf(caller), params.id, false),
  });
}

export function registryRoutes(server: Server, parts: Parts): void {
  const { db } = parts;

  for (const registry of registryName.options) entryRoutes(server, parts, registry);
  server.register(async (scope) => transferRoutes(scope, parts));

  for (const registry of mergeableRegistry.options) {
    server.route({
      ...mergeInto(registry),
      handler: ({ caller, params, body }) =>
        doWork(parts, caller, (work) => mergeEntries(work, registry, params.id, body.duplicateId)),
    });
  }

  for (const registry of ['suppliers', 'vehicles'] as const) {
    server.route({
      ...listMonthsOf(registry),
      handler: async ({ caller, params, query: { until = monthOf(dayIn(caller.company.timeZone)) } }) =>
        wholeList(await findMonths(db, caller, registry, params.id, until)),
    });
  }

  server.route({ ...listBusyVehicles, handler: async ({ caller }) => wholeList(await findBusyVehicles(db, caller)) });

  server.route({ ...countEntries, handler: ({ caller }) => getEntryCounts(db, caller.companyId) });

  server.route({
    ...listCategories,
    handler: async ({ caller: { companyId } }) => ({
      suppliers: await findCategories(db, { registry: 'suppliers', companyId }),
      vehicles: await findCategories(db, { registry: 'vehicles', companyId }),
    }),
  });
}
