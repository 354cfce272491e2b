import { z } from 'zod';

import { id, text } from '../core/fields';
import { paymentMethod } from '../registries/schemas';
import { address } from './plan';

export const addressSearch = z.object({ q: text(300).default(''), clientId: id.optional() });
export type AddressSearch = z.infer<typeof addressSearch>;

export const knownAddress = z.object({
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  usedByClient: z.boolean(),
});
export type KnownAddress = z.infer<typeof knownAddress>;

export const pricedRoute = z.object({ pickupAddress: address, dropoffAddress: address, clientId: id.optional() });
export type PricedRoute = z.infer<typeof pricedRoute>;

export const lastPrice = z.object({
  priceCents: z.number(),
  paymentMethod,
  /** The company's present rate, at which a new job is taxed. */
  vatBasisPoints: z.number(),
  clientName: z.string(),
  pickupAt: z.string(),
});
export type LastPrice = z.infer<typeof lastPrice>;
