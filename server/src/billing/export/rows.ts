import type { Period } from '@berlina/domain/billing/to-invoice';
import type { Language } from '@berlina/domain/core/language';
import type { Expense } from '@berlina/domain/jobs/schemas';

import type { Caller } from '../../core/access';
import { type Db, empty, sql } from '../../core/database';
import { hasReceipt } from '../../driving/expenses';
import { pickedUpBetween } from '../../jobs/views';
import { selectCurrencyOn } from '../currencies';
import { findInvoices, type StoredInvoice } from '../invoices/sql';
import { type DailyTakings, findDailyTakings } from '../takings/sql';

/** What the accountant asked for. */
export type Books = Period & { db: Db; caller: Caller; language: Language };

export type ExpenseRow = Pick<Expense, 'id' | 'type' | 'amountCents' | 'paidBy' | 'hasReceipt'> &
  Record<'date' | 'currency' | 'exactTime' | 'reference' | 'driverName', string> & { plate: string | null };

async function* inBatches<Row>(batchAfter: (last?: Row) => Promise<Row[]>): AsyncGenerator<Row> {
  for (let batch = await batchAfter(); batch.length > 0; batch = await batchAfter(batch.at(-1))) yield* batch;
}

export function invoicesIn({ db, caller, from, to }: Books): AsyncIterable<StoredInvoice> {
  return inBatches((last) => {
    const following = sql`
      (i.issue_date, i.sequence) > (${last?.issueDate ?? from}, ${last?.sequence ?? 0}) and i.issue_date <= ${to}
      order by i.issue_date, i.sequence limit 100`;
    return findInvoices(db, caller, following);
  });
}

export async function* takingsIn({ db, caller, from, to }: Books): AsyncIterable<DailyTakings> {
  yield* await findDailyTakings(db, caller, pickedUpBetween(caller, from, to));
}

export function expensesIn({ db, caller: { company }, from, to }: Books): AsyncIterable<ExpenseRow> {
  const date = sql`(e.created_at at time zone ${company.timeZone})::date`;
  return inBatches((last) =>
    db.all(sql`
      select e.id, e.type, e.amount_cents, e.paid_by, e.created_at::text as exact_time,
        ${date} as date, ${selectCurrencyOn(company, date)} as currency,
        j.reference, d.name as driver_name, v.plate, ${hasReceipt} as has_receipt
      from expenses e join jobs j on j.id = e.job_id join members d on d.id = e.driver_id
      left join vehicles v on v.id = j.vehicle_id
      where e.company_id = ${company.id} and e.created_at < day_start(${to}::date + 1, ${company.timeZone})
        and e.created_at >= coalesce(${last?.exactTime}, day_start(${from}, ${company.timeZone}))
        ${last ? sql`and (e.created_at, e.id) > (${last.exactTime}, ${last.id})` : empty}
      order by e.created_at, e.id limit 1000`),
  );
}
