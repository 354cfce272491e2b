import { z } from 'zod';

import { alertKind } from '../core/live';
import { driverJob } from '../jobs/schemas';

/** When and where a job goes. A change to any of it is a move. */
export const trip = driverJob.pick({ pickupAt: true, pickupAddress: true, stops: true, dropoffAddress: true });
export type Trip = z.infer<typeof trip>;

/** It carries its own copy of the trip, so that it still reads well once the job is someone else's. */
export const alert = z.object({
  id: z.string(),
  kind: alertKind,
  jobId: z.string(),
  jobReference: z.string(),
  trip,
  /** The trip before a move. */
  previous: trip.nullable(),
  /** Cancelled for this driver only: the job goes ahead without them. */
  takenAway: z.boolean(),
  sentAt: z.string(),
  readAt: z.string().nullable(),
});
export type Alert = z.infer<typeof alert>;
