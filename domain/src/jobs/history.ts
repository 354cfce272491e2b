import { z } from 'zod';

import { pinOf, type RouteEnd, writePin } from './places';
import { jobFacts, type OfficeJob } from './schemas';

export const historyKind = z.enum([
  'created',
  'edited',
  'cancelled',
  'started',
  'arrived',
  'boarded',
  'closed',
  'corrected',
  'reopened',
  'expenseAdded',
  'expenseChanged',
  'expenseRemoved',
  'reportHeld',
  'reportAccepted',
  'reportDiscarded',
  'confirmationSent',
  'supplierNotMailed',
]);
export type HistoryKind = z.infer<typeof historyKind>;

const historyValue = z.union([z.string(), z.number(), z.boolean(), z.array(z.string()), z.null()]);
type HistoryValue = z.infer<typeof historyValue>;

/** `field` is a field of the office's job or of an expense, with names in place of ids. */
export const fieldChange = z.object({ field: z.string(), from: historyValue, to: historyValue });
export type FieldChange = z.infer<typeof fieldChange>;

export function changesBetween<Field extends string>(
  before: Record<NoInfer<Field>, HistoryValue>,
  after: Record<NoInfer<Field>, HistoryValue>,
  fields: readonly Field[],
): FieldChange[] {
  return fields
    .filter((field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]))
    .map((field) => ({ field, from: before[field], to: after[field] }));
}

const JOB_FIELDS = [
  'clientName',
  'pickupAt',
  'durationMinutes',
  'pickupAddress',
  'pickupPin',
  'stops',
  'dropoffAddress',
  'dropoffPin',
  'flightNumber',
  'passengerCount',
  'passengerNames',
  'driverName',
  'vehiclePlate',
  'supplierName',
  'supplierCostCents',
  'priceCents',
  'notes',
  'officeNotes',
  'cancelReason',
  'cancellationFeeCents',
  ...jobFacts.keyof().options,
  'receivedCents',
] as const;

/** Every field that the history can put into words: a job's, an expense's and a confirmation's. */
export const historyField = z.enum([...JOB_FIELDS, 'type', 'amountCents', 'paidBy', 'sentTo']);
export type HistoryField = z.infer<typeof historyField>;

function recordOf(job: OfficeJob): Record<(typeof JOB_FIELDS)[number], HistoryValue> {
  const pinAt = (end: RouteEnd): string | null => {
    const pin = pinOf(job[`${end}Lat`], job[`${end}Lng`]);
    return pin && writePin(pin);
  };
  const passengerNames = job.passengers.map(({ name }) => name);
  return { ...job, passengerNames, pickupPin: pinAt('pickup'), dropoffPin: pinAt('dropoff') };
}

export function jobChanges(before: OfficeJob, after: OfficeJob): FieldChange[] {
  return changesBetween(recordOf(before), recordOf(after), JOB_FIELDS);
}

export const historyEntry = z.object({
  id: z.string(),
  kind: historyKind,
  memberName: z.string(),
  at: z.string(),
  changes: z.array(fieldChange),
});
export type HistoryEntry = z.infer<typeof historyEntry>;
