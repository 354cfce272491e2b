import { z } from 'zod';

import { driverJob, expense } from '../jobs/schemas';
import type { DriverAction } from './actions';

export const SNAPSHOT_DAYS_BACK = 15;
export const SNAPSHOT_DAYS_AHEAD = 7;

export const driverExpense = expense.extend({ jobReference: z.string() });
export type DriverExpense = z.infer<typeof driverExpense>;

const partContent = z.object({ jobs: z.array(driverJob), expenses: z.array(driverExpense) });
export type PartContent = z.infer<typeof partContent>;

/** All that a driver needs away from base. */
export const driverSnapshot = z.object({
  /** A day, or one of today's jobs. A part whose digest the phone already has comes without its content. */
  parts: z.array(z.object({ digest: z.string(), content: partContent.nullable() })),
  /** The last reading of each vehicle in these jobs, by its id. */
  odometers: z.record(z.string(), z.number()),
  /** Actions that wait for the office's review. */
  held: z.array(z.custom<DriverAction>()),
  /** The first month whose expenses are all here. */
  expensesFrom: z.string(),
  /** What the driver is still owed for expenses that aren't here. */
  owedEarlierCents: z.number(),
});
export type DriverSnapshot = z.infer<typeof driverSnapshot>;
