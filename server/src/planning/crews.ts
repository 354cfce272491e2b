import { dayOf } from '@berlina/domain/core/time';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';
import {
  type Availability,
  type Candidate,
  type CrewVehicle,
  rankCrews,
  type SuggestedCrew,
} from '@berlina/domain/planning/crews';

import type { Caller } from '../core/access';
import { type Db, sql } from '../core/database';
import { clashesWith } from '../jobs/conflicts';
import { pickedUpBetween } from '../jobs/views';
import { findAbsencesDuring } from './absences';

type Stored<Row> = Omit<Row, keyof Availability>;
type Holder = Pick<OfficeJob, 'driverId' | 'vehicleId'>;

function findDrivers(db: Db, caller: Caller, job: OfficeJob): Promise<Stored<Candidate>[]> {
  const day = dayOf(job.pickupAt);
  const theirOtherJobs = sql`jobs j where j.driver_id = m.id and j.id <> ${job.id} and j.status <> 'cancelled'`;
  return db.all(sql`
    select m.id, m.name, m.status = 'invited' as invited, latest.vehicle_id as last_vehicle_id,
      m.role <> 'driver' and latest.vehicle_id is null and m.id is distinct from ${job.driverId} as stays_in_office,
      (select count(*) from ${theirOtherJobs} and ${pickedUpBetween(caller, day, day)}) as jobs_that_day
    from members m
    left join lateral (
      select j.vehicle_id from ${theirOtherJobs} and j.vehicle_id is not null and j.pickup_at <= ${job.pickupAt}
      order by j.pickup_at desc limit 1
    ) latest on true
    where m.company_id = ${caller.companyId} and m.status <> 'disabled' order by fold(m.name)`);
}

function findVehicles(db: Db, { companyId }: Caller): Promise<Stored<CrewVehicle>[]> {
  return db.all(sql`select * from vehicles where company_id = ${companyId} and not archived order by plate`);
}

function findClashes(db: Db, { company }: Caller, job: OfficeJob): Promise<(Holder & { pickupAt: string })[]> {
  return db.all(sql`
    select j.driver_id, j.vehicle_id, wall_time(j.pickup_at, ${company.timeZone}) as pickup_at
    from jobs j where j.company_id = ${company.id} and ${clashesWith(job)} order by j.pickup_at`);
}

export async function findCrewsFor(db: Db, caller: Caller, job: OfficeJob): Promise<SuggestedCrew[]> {
  const [drivers, vehicles, clashes, absences] = await Promise.all([
    findDrivers(db, caller, job),
    findVehicles(db, caller),
    findClashes(db, caller, job),
    findAbsencesDuring(db, caller, job),
  ]);

  function withAvailability<Row extends { id: string }>(row: Row): Row & Availability {
    const holdsIt = ({ driverId, vehicleId }: Holder): boolean => row.id === driverId || row.id === vehicleId;
    const lastDays = absences.filter(holdsIt).map(({ lastDay }) => lastDay);
    return {
      ...row,
      busyAt: clashes.filter(holdsIt).map(({ pickupAt }) => pickupAt),
      awayUntil: lastDays.sort().at(-1) ?? null,
    };
  }
  return rankCrews(job, drivers.map(withAvailability), vehicles.map(withAvailability));
}
