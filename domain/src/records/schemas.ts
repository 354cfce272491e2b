import { z } from 'zod';

import { cents, kilometres, wallTime } from '../core/fields';
import { MINUTE_MS } from '../core/time';
import type { DriverAction } from '../driving/actions';
import { expenseType, jobFacts, type SharedJob } from '../jobs/schemas';

export const moment = z.enum(['startedAt', 'arrivedAt', 'boardedAt', 'closedAt']);

/** The office's correction of what happened. Only the edited fields are sent, and null clears one. */
export const factEdits = z
  .object({
    startKm: kilometres.nullable(),
    endKm: kilometres.nullable(),
    startedAt: wallTime.nullable(),
    arrivedAt: wallTime.nullable(),
    boardedAt: wallTime.nullable(),
    closedAt: wallTime.nullable(),
    noShow: z.boolean(),
    receivedCents: cents.nullable(),
  })
  .partial();
export type FactEdits = z.infer<typeof factEdits>;

/** One driver's actions that crossed an office change. */
export const heldReport = z.object({
  driverId: z.string(),
  driverName: z.string(),
  vehicleId: z.string().nullable(),
  vehiclePlate: z.string().nullable(),
  actions: z.array(z.custom<DriverAction>()),
  /** The job's facts if the report is accepted. Null if it holds only expenses. */
  facts: jobFacts.extend({ receivedCents: z.number().nullable() }).nullable(),
});
export type HeldReport = z.infer<typeof heldReport>;

export const reportSubject = z.enum(['driver', 'vehicle']);
export type ReportSubject = z.infer<typeof reportSubject>;

/** A driver's or a vehicle's month: closed jobs by their pickup day, and expenses by the day they were recorded. */
export const reportRow = z.object({
  id: z.string(),
  name: z.string().nullable(),
  jobs: z.number(),
  minutes: z.number(),
  km: z.number(),
  expenseCents: z.record(expenseType, z.number()),
  totalCents: z.number(),
  /** Paid with the driver's money and not yet settled. */
  owedCents: z.number(),
});
export type ReportRow = z.infer<typeof reportRow>;

/** How long the driver waited past the booked time, once the passenger has boarded or failed to show. */
export function waitingMinutes({ pickupAt, arrivedAt, boardedAt, closedAt, noShow }: SharedJob): number | null {
  const until = boardedAt ?? (noShow ? closedAt : null);
  if (!arrivedAt || !until) return null;
  return Math.max(
    0,
    Math.round((Date.parse(until) - Math.max(Date.parse(arrivedAt), Date.parse(pickupAt))) / MINUTE_MS),
  );
}
