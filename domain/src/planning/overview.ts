import { z } from 'zod';

/** Cancelled jobs aren't counted. */
export const dayCount = z.object({ day: z.string(), jobs: z.number(), unassigned: z.number() });
export type DayCount = z.infer<typeof dayCount>;

/** Why a job needs a person, most pressing first. */
export const concern = z.enum(['late', 'unassigned', 'away', 'unseen', 'review']);
export type Concern = z.infer<typeof concern>;

export const attention = z.object({ requests: z.number(), jobs: z.record(concern, z.number()) });
export type Attention = z.infer<typeof attention>;

export const firstStep = z.enum(['vehicle', 'driver', 'clients', 'job', 'requests']);
export type FirstStep = z.infer<typeof firstStep>;

export const firstSteps = z.object({ hidden: z.boolean(), done: z.record(firstStep, z.boolean()) });
export type FirstSteps = z.infer<typeof firstSteps>;

export function hasStepsLeft({ hidden, done }: FirstSteps): boolean {
  return !hidden && Object.values(done).includes(false);
}
