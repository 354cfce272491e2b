import type { z } from 'zod';

import { sum, type Totals, withVatIncluded } from '@berlina/domain/billing/money';
import type { TakingsDay, TakingsJob, TakingsSplit } from '@berlina/domain/billing/takings';
import type { Page } from '@berlina/domain/core/endpoint';
import { id, type paging } from '@berlina/domain/core/fields';
import { dayIn, daysBetween, shiftDay } from '@berlina/domain/core/time';

import type { Caller } from '../../core/access';
import { type Db, empty, type Sql, sql } from '../../core/database';
import { pageFrom, readCursor } from '../../core/paging';
import { findOfficeJobs, pickedUpBetween } from '../../jobs/views';
import { selectCurrencyOn } from '../currencies';
import { isInTakings, isToSettle, jobVatRate, wasPaidOnTheSpot } from '../job-places';

export type DailyTakings = TakingsSplit &
  Totals & { date: string; currency: string; vatBasisPoints: number; jobCount: number };

/** A row for each day and VAT rate, of the takings that meet a condition on `j`. */
export async function findDailyTakings(db: Db, { company }: Caller, condition: Sql): Promise<DailyTakings[]> {
  const days = await db.all<DailyTakings>(sql`
    select *, ${selectCurrencyOn(company, sql`days.date`)} as currency from (
      select (j.pickup_at at time zone ${company.timeZone})::date as date, ${jobVatRate} as vat_basis_points,
        count(*) as job_count, sum(j.price_cents) as total_cents,
        coalesce(sum(j.price_cents) filter (where j.payment_method = 'cash'), 0) as cash_cents,
        coalesce(sum(j.price_cents) filter (where j.payment_method = 'card'), 0) as card_cents
      from jobs j where j.company_id = ${company.id} and ${isInTakings} and ${condition}
      group by 1, 2
    ) days order by date, vat_basis_points`);
  return days.map((day) => ({ ...day, ...withVatIncluded(day.totalCents, day.vatBasisPoints) }));
}

function splitOf(jobs: TakingsJob[]): TakingsSplit {
  const paidBy = (method: string): number =>
    sum(jobs.map((job) => (job.paymentMethod === method ? job.priceCents : 0)));
  const [cashCents, cardCents] = [paidBy('cash'), paidBy('card')];
  return { cashCents, cardCents, totalCents: cashCents + cardCents };
}

/** Weeks are counted back from today, so the chart is always full and stays put while its bars are tapped. */
function weekAround(date: string, today: string): string[] {
  const lastDay = shiftDay(today, 7 * Math.ceil(daysBetween(today, date) / 7));
  return Array.from({ length: 7 }, (_, index) => shiftDay(lastDay, index - 6));
}

export async function findTakingsDay(db: Db, caller: Caller, wantedDate?: string): Promise<TakingsDay> {
  const today = dayIn(caller.company.timeZone);
  const date = wantedDate ?? today;
  const paidThatDay = sql`${wasPaidOnTheSpot} and j.price_cents is not null and ${pickedUpBetween(caller, date, date)}`;
  const [jobs, nearbyDays, { toSettleCount, currency }, week] = await Promise.all([
    findOfficeJobs(db, caller, paidThatDay),
    findDailyTakings(db, caller, pickedUpBetween(caller, shiftDay(date, -6), shiftDay(date, 6))),
    db.one<TakingsDay>(sql`
      select count(*) as to_settle_count, ${selectCurrencyOn(caller.company, sql`${date}`)} as currency
      from jobs j where j.company_id = ${caller.companyId} and ${isToSettle}`),
    db.all<Pick<TakingsDay, 'date' | 'currency'>>(sql`
      select date, ${selectCurrencyOn(caller.company, sql`week.date`)} as currency
      from unnest(${weekAround(date, today)}::date[]) week (date) order by date`),
  ]);

  const counted = jobs.filter(({ invoiceId }) => !invoiceId);
  const drivers = [...new Map(counted.map(({ driverId, driverName }) => [driverId, driverName]))]
    .map(([id, name]) => ({ id, name, ...splitOf(counted.filter(({ driverId }) => driverId === id)) }))
    .sort((a, b) => b.totalCents - a.totalCents);
  const figureOn = (day: string, figure: keyof Totals): number =>
    sum(nearbyDays.map((takings) => (takings.date === day ? takings[figure] : 0)));

  return {
    date,
    currency,
    ...splitOf(counted),
    vatCents: figureOn(date, 'vatCents'),
    jobIds: counted.map(({ id }) => id),
    jobs,
    drivers,
    week: week.map((day) => ({ ...day, totalCents: figureOn(day.date, 'totalCents') })),
    toSettleCount,
  };
}

export async function findJobsToSettle(
  db: Db,
  caller: Caller,
  { cursor, limit }: z.infer<typeof paging>,
): Promise<Page<TakingsJob>> {
  const lastId = readCursor(cursor, id);
  const after = sql`
    and (j.pickup_at, j.id) < (select pickup_at, id from jobs where company_id = ${caller.companyId} and id = ${lastId})`;
  const latestFirst = sql`order by j.pickup_at desc, j.id desc limit ${limit + 1}`;
  const jobs = await findOfficeJobs(db, caller, sql`${isToSettle} ${lastId ? after : empty}`, latestFirst);
  return pageFrom(jobs, limit, (last) => last.id);
}
