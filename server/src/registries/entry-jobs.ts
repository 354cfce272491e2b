import type { Page } from '@berlina/domain/core/endpoint';
import { id as jobId } from '@berlina/domain/core/fields';
import { dayIn } from '@berlina/domain/core/time';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';
import {
  type EntryJobsQuery,
  type MonthOfWork,
  MONTHS_SHOWN,
  type VehicleToday,
} from '@berlina/domain/registries/activity';
import type { RegistryName } from '@berlina/domain/registries/schemas';

import type { Caller } from '../core/access';
import { type Db, empty, type Sql, sql } from '../core/database';
import { announce } from '../core/live';
import { pageFrom, readCursor } from '../core/paging';
import { findOfficeJobs, isOpenJob, pickedUpBetween } from '../jobs/views';
import type { Shelf } from './sql';

/** A condition on `j`: the job has this entry in it. */
export function isJobOf({ registry, companyId }: Shelf, id: string): Sql {
  return {
    clients: sql`j.client_id = ${id}`,
    passengers: sql`j.id in (select job_id from job_passengers where company_id = ${companyId} and passenger_id = ${id})`,
    suppliers: sql`j.supplier_id = ${id}`,
    vehicles: sql`j.vehicle_id = ${id}`,
  }[registry];
}

/** The same for an open job. It starts from the company's open jobs, which are few however long the entry's history. */
function isOpenJobOf(shelf: Shelf, id: string): Sql {
  const isTheirs =
    shelf.registry === 'passengers'
      ? sql`exists (select from job_passengers where job_id = j.id and passenger_id = ${id} offset 0)`
      : isJobOf(shelf, id);
  return sql`j.id = any(array(
    select j.id from (select * from jobs j where j.company_id = ${shelf.companyId} and ${isOpenJob} offset 0) j
    where ${isTheirs}
  ))`;
}

export async function findEntryJobs(
  db: Db,
  caller: Caller,
  registry: RegistryName,
  id: string,
  { when, passengersOver, cursor, limit }: EntryJobsQuery,
): Promise<Page<OfficeJob>> {
  const {
    companyId,
    company: { timeZone },
  } = caller;
  const isStillDue = sql`(j.status = 'started' or j.pickup_at >= day_start(${dayIn(timeZone)}, ${timeZone}))`;
  const shelf = { registry, companyId };
  const [isWanted, beyond, direction] =
    when === 'upcoming'
      ? [sql`${isOpenJobOf(shelf, id)} and ${isStillDue}`, sql`>`, sql`asc`]
      : [sql`${isJobOf(shelf, id)} and not (${isOpenJob} and ${isStillDue})`, sql`<`, sql`desc`];
  const lastId = readCursor(cursor, jobId);
  const lastPickup = sql`(select pickup_at from jobs where company_id = ${companyId} and id = ${lastId})`;

  const jobs = await findOfficeJobs(
    db,
    caller,
    sql`${isWanted} and j.passenger_count > ${passengersOver}
      ${lastId ? sql`and (j.pickup_at, j.id) ${beyond} (${lastPickup}, ${lastId})` : empty}`,
    sql`order by j.pickup_at ${direction}, j.id ${direction} limit ${limit + 1}`,
  );
  return pageFrom(jobs, limit, (last) => last.id);
}

/** The entry's work in each of the months up to `until`, by pickup day. */
export function findMonths(
  db: Db,
  { companyId, company }: Caller,
  registry: RegistryName,
  id: string,
  until: string,
): Promise<MonthOfWork[]> {
  const cost =
    registry === 'suppliers'
      ? sql`case when j.status <> 'cancelled' then j.supplier_cost_cents end`
      : sql`(select sum(amount_cents) from expenses where job_id = j.id)`;
  return db.all(sql`
    select to_char(first_day, 'YYYY-MM') as month, work.*
    from generate_series(${MONTHS_SHOWN - 1}::integer, 0, -1) months_back
    cross join lateral (select (${`${until}-01`}::date - make_interval(months => months_back))::date as first_day) month
    cross join lateral (
      select count(*) filter (where j.status <> 'cancelled') as job_count,
        coalesce(sum(j.end_km - j.start_km), 0) as km, coalesce(sum(${cost}), 0) as cost_cents
      from jobs j
      where j.company_id = ${companyId} and ${isJobOf({ registry, companyId }, id)}
        and j.pickup_at >= day_start(first_day, ${company.timeZone})
        and j.pickup_at < day_start((first_day + interval '1 month')::date, ${company.timeZone})
    ) work
    order by first_day`);
}

export function findBusyVehicles(db: Db, caller: Caller): Promise<VehicleToday[]> {
  const { timeZone } = caller.company;
  const today = dayIn(timeZone);
  return db.all(sql`
    select j.vehicle_id, bool_or(j.status = 'started') as on_job,
      wall_time(min(j.pickup_at) filter (where j.status <> 'started'), ${timeZone}) as next_pickup_at
    from jobs j
    where j.company_id = ${caller.companyId} and j.vehicle_id is not null and ${isOpenJob}
      and (j.status = 'started' or ${pickedUpBetween(caller, today, today)})
    group by j.vehicle_id`);
}

/** Drivers see an entry through their jobs, so a change to it makes their apps fetch those again. Without an id, any entry may have changed. */
export async function tellDriversOf(tx: Db, shelf: Shelf, id?: string): Promise<void> {
  const drivers = await tx.all<{ memberId: string }>(sql`
    select distinct j.driver_id as member_id from jobs j
    where j.company_id = ${shelf.companyId} and j.driver_id is not null and ${id ? isOpenJobOf(shelf, id) : isOpenJob}`);
  for (const { memberId } of drivers) await announce(tx, { companyId: shelf.companyId, memberId, topics: ['jobs'] });
}
