import { sum } from '@berlina/domain/billing/money';
import type { Balances } from '@berlina/domain/billing/to-invoice';
import { dayIn } from '@berlina/domain/core/time';

import type { Caller } from '../core/access';
import { type Db, empty, type Sql, sql } from '../core/database';
import { pickedUpBetween } from '../jobs/views';
import { invoiceFilters } from './invoices/sql';
import { isToInvoice, jobAmount } from './job-places';
import { findDailyTakings } from './takings/sql';

export function findBalances(db: Db, caller: Caller, clientId?: string): Promise<Balances> {
  const tally = (amount: Sql, table: Sql, condition: Sql): Sql => sql`(
    select json_build_object('count', count(*), 'cents', coalesce(sum(${amount}), 0)) from ${table}
    where company_id = ${caller.companyId} and ${condition} ${clientId ? sql`and client_id = ${clientId}` : empty}
  )`;
  const { unpaid, overdue } = invoiceFilters(caller);
  return db.one(sql`
    select ${tally(jobAmount, sql`jobs j`, isToInvoice)} as to_invoice,
      ${tally(sql`total_cents`, sql`invoices i`, unpaid)} as unpaid,
      ${tally(sql`total_cents`, sql`invoices i`, overdue)} as overdue`);
}

/** Before VAT: this year's invoices less its credit notes, and its takings. */
export async function findYearRevenue(db: Db, caller: Caller, clientId: string): Promise<number> {
  const year = dayIn(caller.company.timeZone).slice(0, 4);
  const inYear = pickedUpBetween(caller, `${year}-01-01`, `${year}-12-31`);
  const [takings, invoiced] = await Promise.all([
    findDailyTakings(db, caller, sql`j.client_id = ${clientId} and ${inYear}`),
    db.one<{ netCents: number | null }>(sql`
      select sum(case kind when 'creditNote' then -net_cents else net_cents end) as net_cents from invoices
      where company_id = ${caller.companyId} and client_id = ${clientId} and issue_date >= ${`${year}-01-01`}`),
  ]);
  return sum([...takings, invoiced].map(({ netCents }) => netCents));
}
