import { dayIn, MINUTE_MS } from '@berlina/domain/core/time';
import { type JobPlan, MAX_DURATION_MINUTES } from '@berlina/domain/jobs/plan';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';
import { type Absence, type AbsenceForm, isOfCrew } from '@berlina/domain/planning/absences';

import type { Caller } from '../core/access';
import { type Db, empty, type Sql, sql } from '../core/database';
import { findOfficeJobs, isOpenJob } from '../jobs/views';

/** `pickupAt` is an instant: it carries its offset. */
type Slot = Pick<JobPlan, 'pickupAt' | 'durationMinutes'>;

function selectAbsences({ companyId }: Caller, condition: Sql, moreColumns: Sql = empty): Sql {
  return sql`
    select a.id, a.driver_id, a.vehicle_id, coalesce(m.name, v.plate) as name, a.first_day, a.last_day, a.reason
      ${moreColumns}
    from absences a left join members m on m.id = a.driver_id left join vehicles v on v.id = a.vehicle_id
    where a.company_id = ${companyId} and ${condition} order by a.first_day, name, a.id`;
}

/** A condition on `j` and `a`: an open job that counts on the absent driver or vehicle during the absence. */
export function leftStranded({ company: { timeZone } }: Caller): Sql {
  const start = sql`day_start(a.first_day, ${timeZone})`;
  return sql`
    j.company_id = a.company_id and (j.driver_id = a.driver_id or j.vehicle_id = a.vehicle_id)
    and ${isOpenJob}
    and j.pickup_at > ${start} - make_interval(mins => ${MAX_DURATION_MINUTES})
    and j.pickup_at < day_start(a.last_day + 1, ${timeZone})
    and j.pickup_at + make_interval(mins => coalesce(j.duration_minutes, 1)) > ${start}`;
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
  return absences.filter((absence) => isOfCrew(absence, job));
}

export function findComingAbsences(db: Db, caller: Caller): Promise<(Absence & { jobCount: number })[]> {
  const jobCount = sql`, (select count(*) from jobs j where ${leftStranded(caller)}) as job_count`;
  return db.all(selectAbsences(caller, sql`a.last_day >= ${dayIn(caller.company.timeZone)}`, jobCount));
}

export function findAbsence(db: Db, caller: Caller, id: string): Promise<Absence> {
  return db.one(selectAbsences(caller, sql`a.id = ${id}`));
}

export function findStrandedJobs(db: Db, caller: Caller, id: string): Promise<OfficeJob[]> {
  const ids = sql`select j.id from absences a join jobs j on ${leftStranded(caller)} where a.id = ${id}`;
  return findOfficeJobs(db, caller, sql`j.id = any(array(${ids}))`);
}

export async function insertAbsence(db: Db, caller: Caller, form: AbsenceForm): Promise<Absence> {
  const { id } = await db.one<{ id: string }>(sql`
    insert into absences (company_id, driver_id, vehicle_id, first_day, last_day, reason)
    values (${caller.companyId}, ${form.driverId}, ${form.vehicleId}, ${form.firstDay}, ${form.lastDay}, ${form.reason})
    returning id`);
  return findAbsence(db, caller, id);
}

export async function writeAbsence(db: Db, caller: Caller, id: string, form: AbsenceForm): Promise<Absence> {
  await db.run(sql`
    update absences set driver_id = ${form.driverId}, vehicle_id = ${form.vehicleId}, first_day = ${form.firstDay},
      last_day = ${form.lastDay}, reason = ${form.reason}
    where company_id = ${caller.companyId} and id = ${id}`);
  return findAbsence(db, caller, id);
}

export function removeAbsence(db: Db, { companyId }: Caller, id: string): Promise<Record<string, never>> {
  return db.one(sql`delete from absences where company_id = ${companyId} and id = ${id} returning id`);
}
