import { z } from 'zod';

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
