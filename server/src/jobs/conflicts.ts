import { Problem } from '@berlina/domain/core/problem';
import type { Conflicts } from '@berlina/domain/jobs/conflicts';
import { MAX_DURATION_MINUTES } from '@berlina/domain/jobs/plan';

import { type Sql, sql } from '../core/database';
import type { Work } from '../core/work';
import { findAbsencesOfCrew } from '../planning/absences';
import { isOpenJob } from './views';

/** When a job takes place. `pickupAt` has an offset, and `id` is there once the job is stored. */
interface Slot {
  id?: string;
  pickupAt: string;
  durationMinutes: number | null;
}

type Booking = Slot & { driverId: string | null; vehicleId: string | null };

/** A condition on `j`: another open job that starts within 60 minutes of the slot, or overlaps it by a duration. */
export function clashesWith({ id, pickupAt, durationMinutes }: Slot): Sql {
  const start = sql`${pickupAt}::timestamptz`;
  const end = sql`${start} + make_interval(mins => ${durationMinutes ?? 0})`;
  // The first range decides nothing, but lets an index leave the rest of the history alone.
  return sql`(
    ${isOpenJob} and j.id is distinct from ${id ?? null}::uuid
    and j.pickup_at between ${start} - make_interval(mins => ${MAX_DURATION_MINUTES}) and ${end} + interval '1 hour'
    and (
      j.pickup_at between ${start} - interval '1 hour' and ${start} + interval '1 hour'
      or (j.pickup_at < ${end} and j.pickup_at + make_interval(mins => coalesce(j.duration_minutes, 0)) > ${start})
    ))`;
}

async function findConflicts({ tx, caller }: Work, booking: Booking): Promise<Conflicts> {
  const { driverId, vehicleId } = booking;
  return {
    jobs: await tx.all(sql`
      select j.id, j.reference, wall_time(j.pickup_at, ${caller.company.timeZone}) as pickup_at, j.pickup_address,
        (select name from members where id = j.driver_id and id = ${driverId}) as driver_name,
        (select plate from vehicles where id = j.vehicle_id and id = ${vehicleId}) as vehicle_plate
      from jobs j
      where j.company_id = ${caller.companyId} and (j.driver_id = ${driverId} or j.vehicle_id = ${vehicleId})
        and ${clashesWith(booking)}
      order by j.pickup_at limit 20`),
    absences: await findAbsencesOfCrew(tx, caller, booking),
  };
}

const withoutRepeats = <Row extends { id: string }>(rows: Row[]): Row[] => [
  ...new Map(rows.map((row) => [row.id, row])).values(),
];

/** Refuses bookings whose driver or vehicle is busy or away, unless the office overrides that. */
export async function checkConflicts(work: Work, bookings: Booking[], isOverridden: boolean): Promise<void> {
  const crewed = bookings.filter(({ driverId, vehicleId }) => driverId ?? vehicleId);
  if (crewed.length === 0) return;

  // A company's bookings take turns until they commit, so that two made at once see each other.
  await work.tx.run(sql`select pg_advisory_xact_lock(hashtext('bookings'), hashtext(${work.caller.companyId}))`);
  if (isOverridden) return;

  const found: Conflicts[] = [];
  for (const booking of crewed) found.push(await findConflicts(work, booking));
  const jobs = withoutRepeats(found.flatMap((each) => each.jobs));
  const absences = withoutRepeats(found.flatMap((each) => each.absences));
  if (jobs.length + absences.length > 0) throw new Problem('schedule_conflict', { details: { jobs, absences } });
}
