import { z } from 'zod';

import { cents, failsWith, id, kilometres, optional, text } from '../core/fields';
import { expensePayer, expenseType } from '../jobs/schemas';
import { paymentMethod } from '../registries/schemas';

const MAX_EXPENSE_CENTS = 1_000_000;

const instant = z.iso.datetime({ offset: true });

export const actionStamp = z.object({
  actionId: id,
  /** The time of the tap, by the phone's clock. */
  at: instant,
  /** Stamped on each try by the same clock, which shows the server how wrong that clock is. */
  sentAt: instant.optional(),
  /** The vehicle that the driver was shown. */
  vehicleId: id.optional(),
});
type ActionStamp = z.infer<typeof actionStamp>;

export const startReport = z.object({ startKm: kilometres });

export const closeReport = z.object({
  endKm: kilometres,
  paid: z.boolean().optional(),
  paymentMethod: paymentMethod.exclude(['invoice']).optional(),
  receivedCents: optional(cents),
  noShow: z.boolean().default(false),
  note: optional(text(1000)),
});

export const expenseReport = z.object({
  type: expenseType,
  amountCents: z
    .int()
    .min(1, failsWith('expense_amount_invalid'))
    .max(MAX_EXPENSE_CENTS, failsWith('expense_amount_invalid')),
  paidBy: expensePayer.default('driver'),
});

/** A step of the job itself. */
export type ProgressReport =
  | ({ kind: 'start' } & z.infer<typeof startReport>)
  | { kind: 'arrive' }
  | { kind: 'board' }
  | ({ kind: 'close' } & z.infer<typeof closeReport>);

/** An expense takes the id of the action that added it. */
export type ExpenseReport =
  | ({ kind: 'addExpense' } & z.infer<typeof expenseReport>)
  | ({ kind: 'changeExpense'; expenseId: string } & z.infer<typeof expenseReport>)
  | { kind: 'removeExpense'; expenseId: string };

export type DriverReport = ProgressReport | ExpenseReport;

type Stamped<Report> = Report & ActionStamp & { jobId: string };
export type ProgressAction = Stamped<ProgressReport>;
export type ExpenseAction = Stamped<ExpenseReport>;
export type DriverAction = ProgressAction | ExpenseAction;

export function isProgress(action: DriverAction): action is ProgressAction {
  return ['start', 'arrive', 'board', 'close'].includes(action.kind);
}

export const actionReceipt = z.object({ actionId: z.string(), outcome: z.enum(['applied', 'held']) });
export type ActionReceipt = z.infer<typeof actionReceipt>;
