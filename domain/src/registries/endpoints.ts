import type { z } from 'zod';

import { byId, type Endpoint, pageOf } from '../core/endpoint';
import {
  client,
  clientForm,
  passenger,
  passengerForm,
  type RegistryName,
  registrySearch,
  supplier,
  supplierForm,
  vehicle,
  vehicleForm,
} from './schemas';

type Call<Schema extends Endpoint['schema']> = Omit<Endpoint, 'schema'> & { schema: Schema };

export interface RegistryEndpoints<Entry extends z.ZodType, Form extends z.ZodType> {
  list: Call<{ querystring: typeof registrySearch; response: { 200: ReturnType<typeof pageOf<Entry>> } }>;
  get: Call<{ params: typeof byId; response: { 200: Entry } }>;
  create: Call<{ body: Form; response: { 200: Entry } }>;
}

function endpointsOf<Entry extends z.ZodType, Form extends z.ZodType>(
  registry: RegistryName,
  entry: Entry,
  body: Form,
): RegistryEndpoints<Entry, Form> {
  const url = `/${registry}`;
  const config = { access: 'office', topics: ['registries'] } as const;
  const response = { 200: entry };
  return {
    list: { method: 'GET', url, config, schema: { querystring: registrySearch, response: { 200: pageOf(entry) } } },
    get: { method: 'GET', url: `${url}/:id`, config, schema: { params: byId, response } },
    create: { method: 'POST', url, config, schema: { body, response } },
  };
}

export const clients = endpointsOf('clients', client, clientForm);
export const passengers = endpointsOf('passengers', passenger, passengerForm);
export const suppliers = endpointsOf('suppliers', supplier, supplierForm);
export const vehicles = endpointsOf('vehicles', vehicle, vehicleForm);
