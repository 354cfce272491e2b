import { z } from 'zod';

import { day, failsWith, id, optional } from '../core/fields';

const absenceReason = z.enum(['sick', 'leave', 'workshop', 'other']);

export const absence = z.object({
  id: z.string(),
  driverId: z.string().nullable(),
  vehicleId: z.string().nullable(),
  /** The driver's name or the vehicle's plate. */
  name: z.string(),
  firstDay: z.string(),
  lastDay: z.string(),
  reason: absenceReason,
});
export type Absence = z.infer<typeof absence>;

export function absencesOn(date: string, absences: Absence[] = []): Absence[] {
  return absences.filter(({ firstDay, lastDay }) => firstDay <= date && date <= lastDay);
}

export function isOfCrew(away: Absence, crew: Pick<Absence, 'driverId' | 'vehicleId'>): boolean {
  return [crew.driverId, crew.vehicleId].includes(away.driverId ?? away.vehicleId);
}

/** One driver or one vehicle, away on both days and all between. */
export const absenceForm = z
  .object({ driverId: optional(id), vehicleId: optional(id), firstDay: day, lastDay: day, reason: absenceReason })
  .refine(({ driverId, vehicleId }) => !driverId !== !vehicleId, {
    path: ['driverId'],
    ...failsWith('driver_or_vehicle_needed'),
  })
  .refine(({ firstDay, lastDay }) => lastDay >= firstDay, { path: ['lastDay'], ...failsWith('last_day_before_first') });
export type AbsenceForm = z.infer<typeof absenceForm>;
