import { z } from 'zod';

import { MAX_INVOICE_JOBS } from '@berlina/domain/billing/invoices';
import type { BillableJob, BillableSearch, ClientToInvoice } from '@berlina/domain/billing/to-invoice';
import type { Page } from '@berlina/domain/core/endpoint';
import { id, type search, text } from '@berlina/domain/core/fields';
import { monthOf } from '@berlina/domain/core/time';

import type { Caller } from '../core/access';
import { type Db, empty, type Sql, sql } from '../core/database';
import { pageFrom, readCursor } from '../core/paging';
import { findOfficeJob, pickedUpIn } from '../jobs/views';
import { isInTakings, isToInvoice, jobAmount, jobVatRate, wasPaidOnTheSpot } from './job-places';

/** The oldest jobs that meet a condition on `j`: as many as one invoice holds. */
export function findBillableJobs(db: Db, { company }: Caller, condition: Sql): Promise<BillableJob[]> {
  return db.all(sql`
    select j.id, j.reference, j.status, j.client_id, wall_time(j.pickup_at, ${company.timeZone}) as pickup_at,
      j.pickup_address, j.stops, j.dropoff_address, j.no_show, j.invoice_id,
      ${jobAmount} as amount_cents, ${jobVatRate} as vat_basis_points,
      case when ${wasPaidOnTheSpot} then j.payment_method end as paid_with,
      (
        select string_agg(p.name, ', ' order by jp.position)
        from job_passengers jp join passengers p on p.id = jp.passenger_id where jp.job_id = j.id
      ) as passenger_names,
      (
        select coalesce(sum(amount_cents), 0) from expenses where job_id = j.id and type in ('toll', 'parking')
      ) as tolls_and_parking_cents
    from jobs j where j.company_id = ${company.id} and ${condition}
    order by j.pickup_at, j.reference limit ${MAX_INVOICE_JOBS}`);
}

export async function searchBillableJobs(db: Db, caller: Caller, wanted: BillableSearch): Promise<BillableJob[]> {
  const find = (condition: Sql): Promise<BillableJob[]> =>
    findBillableJobs(db, caller, sql`j.client_id = ${wanted.clientId} and ${condition}`);

  if (wanted.paidJobId) {
    const { pickupAt } = await findOfficeJob(db, caller, wanted.paidJobId);
    return find(sql`${isInTakings} and ${pickedUpIn(caller, monthOf(pickupAt))}`);
  }
  const drafted = wanted.draftId ? await find(sql`j.invoice_id = ${wanted.draftId}`) : [];
  return [...drafted, ...(await find(isToInvoice))];
}

/** By name, the clients whose jobs to invoice meet a condition on `j` and `c`. */
export function findClientsToInvoice(
  db: Db,
  caller: Caller,
  condition: Sql,
  limit?: number,
): Promise<ClientToInvoice[]> {
  return db.all(sql`
    select c.id, c.name, count(*) as job_count, count(*) - count(${jobAmount}) as unpriced_count,
      coalesce(sum(${jobAmount}), 0) as net_cents
    from jobs j cross join lateral (select id, name from clients where id = j.client_id offset 0) c
    where j.company_id = ${caller.companyId} and ${isToInvoice} and ${condition}
    group by c.id, c.name order by fold(c.name), c.id limit ${limit}`);
}

export async function searchClientsToInvoice(
  db: Db,
  caller: Caller,
  { q, cursor, limit }: z.infer<typeof search>,
): Promise<Page<ClientToInvoice>> {
  const after = readCursor(cursor, z.tuple([text(200), id]));
  const condition = sql`
    strpos(fold(c.name), fold(${q})) > 0
    ${after ? sql`and (fold(c.name), c.id) > (fold(${after[0]}), ${after[1]})` : empty}`;
  return pageFrom(await findClientsToInvoice(db, caller, condition, limit + 1), limit, (last) => [last.name, last.id]);
}
