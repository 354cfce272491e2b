import { z } from 'zod';

/** Another job in the way. It has the driver's name, the plate or both: whichever the two jobs share. */
const clashingJob = z.object({
  id: z.string(),
  reference: z.string(),
  pickupAt: z.string(),
  pickupAddress: z.string(),
  driverName: z.string().nullable(),
  vehiclePlate: z.string().nullable(),
});

/** The details of `schedule_conflict`. An absence's `name` is a driver's name or a plate. */
export const conflicts = z.object({
  jobs: z.array(clashingJob),
  absences: z.array(z.object({ id: z.string(), name: z.string(), firstDay: z.string(), lastDay: z.string() })),
});
export type Conflicts = z.infer<typeof conflicts>;

/** The office's answers to the warnings that a save can raise. */
export const overrides = z.object({
  overrideConflicts: z.boolean().default(false),
  /** Agrees to change the crew of a started job. Left out, it follows `overrideConflicts`. */
  reassignStarted: z.boolean().optional(),
});
export type Overrides = z.infer<typeof overrides>;
