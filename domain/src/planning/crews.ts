import { z } from 'zod';

import { dayOf } from '../core/time';
import type { OfficeJob } from '../jobs/schemas';
import { vehicle } from '../registries/schemas';
import { paperWarnings } from '../registries/vehicle-papers';

const availability = z.object({
  /** The pickups of its other jobs that clash with this one. */
  busyAt: z.array(z.string()),
  awayUntil: z.string().nullable(),
});
export type Availability = z.infer<typeof availability>;

const crewDriver = availability.extend({
  id: z.string(),
  name: z.string(),
  invited: z.boolean(),
  jobsThatDay: z.number(),
});

const crewVehicle = vehicle
  .pick({
    id: true,
    plate: true,
    model: true,
    seats: true,
    odometerKm: true,
    serviceDueKm: true,
    insuranceExpiresOn: true,
    inspectionExpiresOn: true,
    licenceExpiresOn: true,
  })
  .extend(availability.shape);
export type CrewVehicle = z.infer<typeof crewVehicle>;

/** A driver with the vehicle that suits them for one job. `id` is the driver's. */
export const suggestedCrew = z.object({ id: z.string(), driver: crewDriver, vehicle: crewVehicle });
export type SuggestedCrew = z.infer<typeof suggestedCrew>;

export interface Candidate extends z.infer<typeof crewDriver> {
  lastVehicleId: string | null;
  /** An owner or office member who has never been given a job. */
  staysInOffice: boolean;
}

type JobToStaff = Pick<OfficeJob, 'pickupAt' | 'passengerCount' | 'driverId' | 'vehicleId'>;

export function isFree({ busyAt, awayUntil }: Availability): boolean {
  return busyAt.length === 0 && awayUntil === null;
}

/** Sorts by the first drawback in which two items differ. */
function bestFirst<Item>(items: Item[], drawbacksOf: (item: Item) => (boolean | number)[]): Item[] {
  return items
    .map((item) => ({ item, drawbacks: drawbacksOf(item).map(Number) }))
    .sort((a, b) => a.drawbacks.map((drawback, index) => drawback - Number(b.drawbacks[index])).find(Boolean) ?? 0)
    .map(({ item }) => item);
}

/** Pairs each driver with a vehicle, best first. The crew that the job already has is left out. */
export function rankCrews(job: JobToStaff, drivers: Candidate[], vehicles: CrewVehicle[]): SuggestedCrew[] {
  const lastDriven = new Set(drivers.map(({ lastVehicleId }) => lastVehicleId));
  const lapsed = new Set(
    vehicles.filter((each) => paperWarnings(each, dayOf(job.pickupAt)).some(({ tone }) => tone === 'danger')),
  );
  const isTooSmall = ({ seats }: CrewVehicle): boolean => seats < job.passengerCount;
  const vehicleChosenAhead = job.driverId ? null : job.vehicleId;

  const crews = drivers.flatMap((driver) => {
    const [best] = bestFirst(vehicles, (each) => [
      // Seats come first here, since they are the one thing that the office can't override.
      isTooSmall(each),
      !isFree(each),
      lapsed.has(each),
      each.id !== vehicleChosenAhead,
      each.id !== driver.lastVehicleId,
      each.id !== job.vehicleId,
      lastDriven.has(each.id),
      Math.abs(each.seats - job.passengerCount),
    ]);
    const isCurrent = driver.id === job.driverId && best?.id === job.vehicleId;
    return best && !isCurrent ? { id: driver.id, driver, vehicle: best } : [];
  });

  return bestFirst(crews, (crew) => [
    crew.driver.staysInOffice,
    !isFree(crew.driver),
    !isFree(crew.vehicle),
    lapsed.has(crew.vehicle),
    crew.driver.awayUntil !== null,
    crew.driver.id !== job.driverId,
    crew.driver.jobsThatDay,
    crew.driver.invited,
  ]);
}
