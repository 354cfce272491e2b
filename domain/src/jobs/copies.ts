import { dayOf } from '../core/time';
import type { JobPlanInput } from './plan';
import type { OfficeJob } from './schemas';

/** The same trip again, unpaid and with nobody on it. */
export function copyOf(job: OfficeJob): JobPlanInput {
  const nobody = { driverId: null, vehicleId: null, supplierId: null, supplierCostCents: null };
  return { ...job, ...nobody, paid: false, version: undefined };
}

/** The way back on the same day. Its time and flight are its own. */
export function returnTripOf(job: OfficeJob): Partial<JobPlanInput> & { date: string } {
  return {
    ...copyOf(job),
    date: dayOf(job.pickupAt),
    pickupAt: undefined,
    flightNumber: null,
    pickupAddress: job.dropoffAddress ?? '',
    pickupLat: job.dropoffLat,
    pickupLng: job.dropoffLng,
    stops: [...job.stops].reverse(),
    dropoffAddress: job.pickupAddress,
    dropoffLat: job.pickupLat,
    dropoffLng: job.pickupLng,
  };
}
