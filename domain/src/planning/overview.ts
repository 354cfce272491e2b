import { z } from 'zod';

import type { OfficeJob } from '../jobs/schemas';

/** Cancelled jobs aren't counted. */
export const dayCount = z.object({ day: z.string(), jobs: z.number(), unassigned: z.number() });
export type DayCount = z.infer<typeof dayCount>;

/** Why a job needs a person, most pressing first. */
export const concern = z.enum(['late', 'unassigned', 'away', 'unseen', 'review']);
export type Concern = z.infer<typeof concern>;

export const attention = z.object({ requests: z.number(), jobs: z.record(concern, z.number()) });
export type Attention = z.infer<typeof attention>;

/** A supplier's job is never started, so it can't be late. */
export function isLate({ status, driverId, pickupAt }: OfficeJob, now: number): boolean {
  return status === 'assigned' && driverId !== null && Date.parse(pickupAt) < now;
}

/** Once a job is closed, an unread alert about it no longer matters. */
export function awaitsReading({ status, alertUnseen }: OfficeJob): boolean {
  return alertUnseen && status !== 'closed';
}

export const firstStep = z.enum(['vehicle', 'driver', 'clients', 'job', 'requests']);
export type FirstStep = z.infer<typeof firstStep>;

export const firstSteps = z.object({ hidden: z.boolean(), done: z.record(firstStep, z.boolean()) });
export type FirstSteps = z.infer<typeof firstSteps>;

export function hasStepsLeft({ hidden, done }: FirstSteps): boolean {
  return !hidden && Object.values(done).includes(false);
}
