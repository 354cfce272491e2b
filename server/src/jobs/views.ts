import { periodOfMonth } from '@berlina/domain/billing/to-invoice';
import { Problem } from '@berlina/domain/core/problem';
import type { DriverJob, OfficeJob } from '@berlina/domain/jobs/schemas';

import type { Caller } from '../core/access';
import { type Db, type Sql, sql } from '../core/database';

// `offset 0` keeps each name a look-up by key. Left to itself, the planner reads every company's to show one day.
function selectJobs({ companyId, company }: Caller, ownColumns: Sql, condition: Sql, order: Sql): Sql {
  return sql`
    select j.id, j.reference, j.status, j.client_id, c.name as client_name,
      wall_time(j.pickup_at, ${company.timeZone}) as pickup_at, j.duration_minutes,
      j.pickup_address, j.pickup_lat, j.pickup_lng, j.dropoff_address, j.dropoff_lat, j.dropoff_lng, j.stops,
      j.flight_number, j.passenger_count, j.notes, j.created_at, j.driver_id, d.name as driver_name,
      j.vehicle_id, v.plate as vehicle_plate, v.model as vehicle_model, v.licence_number as vehicle_licence,
      j.start_km, j.end_km, j.started_at, j.arrived_at, j.boarded_at, j.closed_at,
      j.payment_method, j.paid, j.no_show, j.driver_note, aboard.passengers, ${ownColumns}
    from jobs j
    cross join lateral (select name, phone from clients where id = j.client_id offset 0) c
    left join lateral (select name, phone from members where id = j.driver_id offset 0) d on true
    left join lateral (select plate, model, licence_number from vehicles where id = j.vehicle_id offset 0) v on true
    cross join lateral (
      select coalesce(array_agg(p.id order by jp.position), '{}') as ids,
        coalesce(json_agg(
          json_build_object('id', p.id, 'name', p.name, 'phone', p.phone, 'notes', p.notes) order by jp.position
        ), '[]') as passengers
      from job_passengers jp join passengers p on p.id = jp.passenger_id where jp.job_id = j.id
    ) aboard
    where j.company_id = ${companyId} and (${condition}) ${order}`;
}

const byPickup = sql`order by j.pickup_at, j.reference`;

const officeColumns = sql`
  'office' as view, j.version, aboard.ids as passenger_ids, j.price_cents, j.received_cents, j.office_notes,
  j.supplier_id, (select name from suppliers where id = j.supplier_id) as supplier_name, j.supplier_cost_cents,
  j.cancel_reason, j.cancellation_fee_cents, j.invoice_id, d.phone as driver_phone, j.updated_at,
  exists (
    select from notifications where company_id = j.company_id and job_id = j.id and read_at is null
  ) as alert_unseen,
  array(
    select json_build_object('name', name, 'phone', phone) from members where id = any(array(
      select member_id from notifications where company_id = j.company_id and job_id = j.id and read_at is null
    )) order by name
  ) as unseen_by,
  exists (
    select from driver_actions where company_id = j.company_id and job_id = j.id and review = 'pending'
  ) as needs_review`;

const driverColumns = sql`'driver' as view, c.phone as client_phone`;

/** The company's jobs that meet a condition on `j`, as the office sees them. */
export function findOfficeJobs(db: Db, caller: Caller, condition: Sql, order: Sql = byPickup): Promise<OfficeJob[]> {
  return db.all(selectJobs(caller, officeColumns, condition, order));
}

/** The caller's own jobs that meet a condition on `j`, as a driver sees them. */
export function findDriverJobs(db: Db, caller: Caller, condition: Sql, order: Sql = byPickup): Promise<DriverJob[]> {
  return db.all(selectJobs(caller, driverColumns, sql`j.driver_id = ${caller.memberId} and (${condition})`, order));
}

export function findOfficeJob(db: Db, caller: Caller, id: string): Promise<OfficeJob> {
  return db.one(selectJobs(caller, officeColumns, sql`j.id = ${id}`, byPickup));
}

export async function findDriverJob(db: Db, caller: Caller, id: string): Promise<DriverJob> {
  const job = await db.one<DriverJob>(selectJobs(caller, driverColumns, sql`j.id = ${id}`, byPickup));
  if (job.driverId !== caller.memberId) throw new Problem('access_denied');
  return job;
}

/** The job as it stands, kept from other writers until the transaction ends. */
export async function lockJob(tx: Db, caller: Caller, id: string): Promise<OfficeJob> {
  await tx.one(sql`select id from jobs where company_id = ${caller.companyId} and id = ${id} for no key update`);
  return findOfficeJob(tx, caller, id);
}

/** A condition on `j`: picked up on these days, both included, in the company's zone. */
export function pickedUpBetween({ company: { timeZone } }: Caller, firstDay: string, lastDay: string): Sql {
  return sql`j.pickup_at >= day_start(${firstDay}, ${timeZone}) and j.pickup_at < day_start(${lastDay}::date + 1, ${timeZone})`;
}

/** A condition on `j`: neither closed nor cancelled. */
export const isOpenJob = sql`j.status in ('unassigned', 'assigned', 'started')`;

export function pickedUpIn(caller: Caller, month: string): Sql {
  const { from, to } = periodOfMonth(month);
  return pickedUpBetween(caller, from, to);
}
