import { z } from 'zod';

import { cents, failsWith, id, optional, requiredText, text, version, wallTime } from '../core/fields';
import { paymentMethod } from '../registries/schemas';
import { overrides } from './conflicts';

export const MAX_STOPS = 20;
export const MAX_DURATION_MINUTES = 14 * 24 * 60;

export const flightNumber = text(20)
  .overwrite((typed) => typed.replace(/[\s-]/g, '').toUpperCase())
  .regex(/^[A-Z0-9]{2,3}\d{1,4}$/, failsWith('flight_number_invalid'));

export const address = requiredText(300);
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const passengerCount = z.int().min(1).max(99);

/** What the office decides about a job. */
export const jobPlan = z.object({
  clientId: id,
  pickupAt: wallTime,
  durationMinutes: optional(z.int().min(5).max(MAX_DURATION_MINUTES)),
  pickupAddress: address,
  pickupLat: optional(latitude),
  pickupLng: optional(longitude),
  dropoffAddress: optional(address),
  dropoffLat: optional(latitude),
  dropoffLng: optional(longitude),
  // The pin was set or removed on purpose. Otherwise a changed address gets the pin that is remembered for it, if any.
  pickupPinChosen: z.boolean().optional(),
  dropoffPinChosen: z.boolean().optional(),
  stops: z.array(address).max(MAX_STOPS).default([]),
  flightNumber: optional(flightNumber),
  passengerIds: z.array(id).max(99).default([]),
  passengerCount: passengerCount.default(1),
  driverId: optional(id),
  vehicleId: optional(id),
  supplierId: optional(id),
  supplierCostCents: optional(cents),
  priceCents: optional(cents),
  notes: optional(text(2000)),
  officeNotes: optional(text(2000)),
  // Sent only when edited, so that a save can't undo the payment that a driver has just recorded.
  paymentMethod: paymentMethod.optional(),
  paid: z.boolean().optional(),
  version: version.optional(),
  ...overrides.shape,
});
export type JobPlan = z.infer<typeof jobPlan>;
export type JobPlanInput = z.input<typeof jobPlan>;
