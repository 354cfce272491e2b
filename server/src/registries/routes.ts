import type { z } from 'zod';

import { clients, passengers, type RegistryEndpoints, suppliers, vehicles } from '@berlina/domain/registries/endpoints';
import { registryName } from '@berlina/domain/registries/schemas';

import { wholeList } from '../core/paging';
import type { Parts, Server } from '../core/parts';
import { doWork } from '../core/work';
import { addClient, addPassenger } from './save-entry';
import { findEntry, insertSupplier, insertVehicle, searchEntries } from './sql';

export function registryRoutes(server: Server, parts: Parts): void {
  const { db } = parts;
  for (const registry of registryName.options) {
    const { list, get }: RegistryEndpoints<z.ZodType, z.ZodType> = { clients, passengers, suppliers, vehicles }[
      registry
    ];
    server.route({
      ...list,
      handler: async ({ caller, query }) => wholeList(await searchEntries(db, registry, caller.companyId, query)),
    });
    server.route({ ...get, handler: ({ caller, params }) => findEntry(db, registry, caller.companyId, params.id) });
  }

  server.route({
    ...clients.create,
    handler: ({ caller, body }) => doWork(parts, caller, (work) => addClient(work, body)),
  });
  server.route({
    ...passengers.create,
    handler: ({ caller, body }) => doWork(parts, caller, (work) => addPassenger(work, body)),
  });
  server.route({ ...suppliers.create, handler: ({ caller, body }) => insertSupplier(db, caller, body) });
  server.route({ ...vehicles.create, handler: ({ caller, body }) => insertVehicle(db, caller, body) });
}
