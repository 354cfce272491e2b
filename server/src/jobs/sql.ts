import type { FieldChange, HistoryEntry, HistoryKind } from '@berlina/domain/jobs/history';
import type { JobPlan } from '@berlina/domain/jobs/plan';
import type { JobFacts } from '@berlina/domain/jobs/schemas';
import type { JobStatus } from '@berlina/domain/jobs/status';

import type { Caller } from '../core/access';
import { type Db, type Sql, sql } from '../core/database';

const planColumns = sql`
  client_id, pickup_at, duration_minutes, pickup_address, pickup_lat, pickup_lng, dropoff_address, dropoff_lat,
  dropoff_lng, stops, flight_number, passenger_count, driver_id, vehicle_id, supplier_id, supplier_cost_cents,
  price_cents, notes, office_notes`;

function planValues(plan: JobPlan): Sql {
  return sql`
    ${plan.clientId}, ${plan.pickupAt}, ${plan.durationMinutes}, ${plan.pickupAddress}, ${plan.pickupLat},
    ${plan.pickupLng}, ${plan.dropoffAddress}, ${plan.dropoffLat}, ${plan.dropoffLng}, ${plan.stops},
    ${plan.flightNumber}, ${plan.passengerCount}, ${plan.driverId}, ${plan.vehicleId}, ${plan.supplierId},
    ${plan.supplierCostCents}, ${plan.priceCents}, ${plan.notes}, ${plan.officeNotes}`;
}

export async function nextReference(tx: Db, companyId: string, year: string): Promise<string> {
  const { lastNumber } = await tx.one<{ lastNumber: number }>(sql`
    insert into job_counters (company_id, year, last_number) values (${companyId}, ${year}, 1)
    on conflict (company_id, year) do update set last_number = job_counters.last_number + 1
    returning last_number`);
  return `${year.slice(2)}-${String(lastNumber).padStart(4, '0')}`;
}

export function insertJob(
  tx: Db,
  companyId: string,
  reference: string,
  status: JobStatus,
  plan: JobPlan,
): Promise<{ id: string }> {
  return tx.one(sql`
    insert into jobs (company_id, reference, status, paid, payment_method, ${planColumns})
    values (${companyId}, ${reference}, ${status}, ${plan.paid ?? false},
      coalesce(${plan.paymentMethod}, (select payment_method from clients where id = ${plan.clientId}), 'invoice'),
      ${planValues(plan)})
    returning id`);
}

export async function writePlan(tx: Db, companyId: string, id: string, plan: JobPlan): Promise<void> {
  await tx.run(sql`
    update jobs set (${planColumns}) = (${planValues(plan)}), version = version + 1, updated_at = now(),
      payment_method = coalesce(${plan.paymentMethod}, payment_method), paid = coalesce(${plan.paid}, paid)
    where company_id = ${companyId} and id = ${id}`);
}

export async function writeFacts(
  tx: Db,
  companyId: string,
  job: JobFacts & { id: string; receivedCents: number | null },
): Promise<void> {
  await tx.run(sql`
    update jobs set status = ${job.status}, start_km = ${job.startKm}, end_km = ${job.endKm},
      started_at = ${job.startedAt}, arrived_at = ${job.arrivedAt}, boarded_at = ${job.boardedAt},
      closed_at = ${job.closedAt}, payment_method = ${job.paymentMethod}, paid = ${job.paid},
      no_show = ${job.noShow}, driver_note = ${job.driverNote}, received_cents = ${job.receivedCents}, updated_at = now()
    where company_id = ${companyId} and id = ${job.id}`);
}

/** A new crew starts afresh. The old start stays in the job's history. */
export async function resetProgress(tx: Db, companyId: string, id: string, status: JobStatus): Promise<void> {
  await tx.run(sql`
    update jobs set status = ${status}, start_km = null, started_at = null, arrived_at = null, boarded_at = null
    where company_id = ${companyId} and id = ${id}`);
}

export async function writePeople(
  tx: Db,
  companyId: string,
  id: string,
  { passengerIds, driverId }: JobPlan,
): Promise<void> {
  await tx.run(sql`delete from job_passengers where company_id = ${companyId} and job_id = ${id}`);
  await tx.run(sql`
    insert into job_passengers (company_id, job_id, passenger_id, position)
    select ${companyId}, ${id}, * from unnest(${passengerIds}::uuid[]) with ordinality on conflict do nothing`);
  if (!driverId) return;
  await tx.run(sql`
    insert into job_drivers (company_id, job_id, member_id) values (${companyId}, ${id}, ${driverId})
    on conflict do nothing`);
}

export async function insertHistory(
  tx: Db,
  caller: Caller,
  jobId: string,
  kind: HistoryKind,
  changes: FieldChange[],
): Promise<void> {
  await tx.run(sql`
    insert into job_history (company_id, job_id, member_id, kind, changes)
    values (${caller.companyId}, ${jobId}, ${caller.memberId}, ${kind}, ${JSON.stringify(changes)})`);
}

/** Newest first, without the saves that changed nothing. */
export function findHistory(db: Db, companyId: string, jobId: string): Promise<HistoryEntry[]> {
  return db.all(sql`
    select h.id::text, h.kind, m.name as member_name, h.at, h.changes
    from job_history h join members m on m.id = h.member_id
    where h.company_id = ${companyId} and h.job_id = ${jobId} and (h.kind, h.changes) <> ('edited', '[]')
    order by h.id desc`);
}

export function findLastPlanner(db: Db, companyId: string, jobId: string): Promise<{ name: string } | undefined> {
  return db.first(sql`
    select m.name from job_history h join members m on m.id = h.member_id
    where h.company_id = ${companyId} and h.job_id = ${jobId} and h.kind in ('created', 'edited', 'cancelled')
    order by h.at desc limit 1`);
}
