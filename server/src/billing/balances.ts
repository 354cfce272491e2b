import { type Money, sum, sumByCurrency } from '@berlina/domain/billing/money';
import type { Balances } from '@berlina/domain/billing/to-invoice';
import { dayIn } from '@berlina/domain/core/time';

import type { Caller } from '../core/access';
import { type Db, empty, type Sql, sql } from '../core/database';
import { pickedUpBetween } from '../jobs/views';
import { invoiceFilters } from './invoices/sql';
import { isToInvoice, jobAmount } from './job-places';
import { findDailyTakings } from './takings/sql';

export async function findBalances(db: Db, caller: Caller, clientId?: string): Promise<Balances> {
  const scope = sql`company_id = ${caller.companyId} ${clientId ? sql`and client_id = ${clientId}` : empty}`;

  async function sumInvoices(condition: Sql): Promise<Balances['unpaid']> {
    const rows = await db.all<Money & { count: number }>(sql`
      select seller ->> 'currency' as currency, count(*), sum(total_cents) as cents from invoices i
      where ${scope} and ${condition} group by 1 order by 1`);
    return { count: sum(rows.map(({ count }) => count)), amounts: sumByCurrency(rows, caller.company.currency) };
  }

  const filters = invoiceFilters(caller);
  const [toInvoice, unpaid, overdue] = await Promise.all([
    db.one<Balances['toInvoice']>(sql`
      select count(*), coalesce(sum(${jobAmount}), 0) as cents from jobs j where ${scope} and ${isToInvoice}`),
    sumInvoices(filters.unpaid),
    sumInvoices(filters.overdue),
  ]);
  return { toInvoice, unpaid, overdue };
}

/** Before VAT: this year's invoices less its credit notes, and its takings. */
export async function findYearRevenue(db: Db, caller: Caller, clientId: string): Promise<Money[]> {
  const year = dayIn(caller.company.timeZone).slice(0, 4);
  const inYear = pickedUpBetween(caller, `${year}-01-01`, `${year}-12-31`);
  const [days, invoiced] = await Promise.all([
    findDailyTakings(db, caller, sql`j.client_id = ${clientId} and ${inYear}`),
    db.all<Money>(sql`
      select seller ->> 'currency' as currency, sum(case kind when 'creditNote' then -net_cents else net_cents end) as cents
      from invoices
      where company_id = ${caller.companyId} and client_id = ${clientId} and issue_date >= ${`${year}-01-01`}
      group by 1 order by 1`),
  ]);
  const takings = days.map(({ currency, netCents }) => ({ currency, cents: netCents }));
  return sumByCurrency([...takings, ...invoiced], caller.company.currency);
}
