import type { SharedJob } from '../jobs/schemas';

/** An office change that a driver's report can't simply be applied over. */
export type Crossing = 'reassigned' | 'cancelled' | 'vehicleChanged' | 'closed' | 'startUndone';

export function planCrossing(job: SharedJob, driverId: string | null, shownVehicleId?: string | null): Crossing | null {
  if (job.driverId !== driverId) return 'reassigned';
  if (job.status === 'cancelled') return 'cancelled';
  return !job.vehicleId || (shownVehicleId && shownVehicleId !== job.vehicleId) ? 'vehicleChanged' : null;
}
