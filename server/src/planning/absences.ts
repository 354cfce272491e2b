import { dayIn, MINUTE_MS } from '@berlina/domain/core/time';
import type { JobPlan } from '@berlina/domain/jobs/plan';
import type { Absence } from '@berlina/domain/planning/absences';

import type { Caller } from '../core/access';
import { type Db, type Sql, sql } from '../core/database';

/** `pickupAt` is an instant: it carries its offset. */
type Slot = Pick<JobPlan, 'pickupAt' | 'durationMinutes'>;

function selectAbsences({ companyId }: Caller, condition: Sql): Sql {
  return sql`
    select a.id, a.driver_id, a.vehicle_id, coalesce(m.name, v.plate) as name, a.first_day, a.last_day, a.reason
    from absences a left join members m on m.id = a.driver_id left join vehicles v on v.id = a.vehicle_id
    where a.company_id = ${companyId} and ${condition} order by a.first_day, name, a.id`;
}

/** Whoever and whatever is away on any day that a job at this time touches. */
export function findAbsencesDuring(db: Db, caller: Caller, { pickupAt, durationMinutes }: Slot): Promise<Absence[]> {
  const lastMinute = Date.parse(pickupAt) + ((durationMinutes ?? 1) - 1) * MINUTE_MS;
  const [firstDay, lastDay] = [pickupAt, lastMinute].map((instant) => dayIn(caller.company.timeZone, instant));
  return db.all(selectAbsences(caller, sql`a.last_day >= ${firstDay} and a.first_day <= ${lastDay}`));
}

export async function findAbsencesOfCrew(
  db: Db,
  caller: Caller,
  job: Slot & Pick<JobPlan, 'driverId' | 'vehicleId'>,
): Promise<Absence[]> {
  const absences = await findAbsencesDuring(db, caller, job);
  return absences.filter(({ driverId, vehicleId }) => [job.driverId, job.vehicleId].includes(driverId ?? vehicleId));
}
