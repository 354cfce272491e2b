import { createHash } from 'node:crypto';

import { dayIn, dayOf, monthOf, shiftDay, shiftMonth } from '@berlina/domain/core/time';
import type { DriverAction } from '@berlina/domain/driving/actions';
import {
  type DriverSnapshot,
  type PartContent,
  SNAPSHOT_DAYS_AHEAD,
  SNAPSHOT_DAYS_BACK,
} from '@berlina/domain/driving/snapshot';

import type { Caller } from '../core/access';
import { type Db, sql } from '../core/database';
import { findDriverJobs } from '../jobs/views';
import { findExpenses } from './expenses';

// Keeps the snapshot within what Android stores under one key. The furthest jobs come as their day nears.
const MAX_JOBS = 700;
// Each part adds a digest to the `have` query, whose length is limited.
const MAX_SINGLE_JOB_PARTS = 30;

export function digestOf(content: unknown): string {
  return createHash('sha1').update(JSON.stringify(content)).digest('base64url').slice(0, 10);
}

/** One part for each day, and one for each of today's jobs, which change most often. */
function splitIntoParts({ jobs, expenses }: PartContent, today: string): PartContent[] {
  const firstDay = shiftDay(today, -SNAPSHOT_DAYS_BACK);
  const lastDay = shiftDay(today, SNAPSHOT_DAYS_AHEAD);
  const jobParts: PartContent[] = [];
  const dayParts = new Map<string, PartContent>();
  const getDayPart = (day: string): PartContent => {
    const key = day < firstDay ? 'earlier' : day > lastDay ? 'later' : day;
    const part = dayParts.get(key) ?? { jobs: [], expenses: [] };
    dayParts.set(key, part);
    return part;
  };
  for (const job of jobs) {
    const day = dayOf(job.pickupAt);
    if (day === today && jobParts.length < MAX_SINGLE_JOB_PARTS) jobParts.push({ jobs: [job], expenses: [] });
    else getDayPart(day).jobs.push(job);
  }
  for (const expense of expenses) getDayPart(dayOf(expense.createdAt)).expenses.push(expense);
  return [...jobParts, ...dayParts.values()];
}

export async function takeSnapshot(db: Db, caller: Caller, knownDigests: string[]): Promise<DriverSnapshot> {
  const { companyId, memberId, company } = caller;
  const today = dayIn(company.timeZone);
  const firstDay = shiftDay(today, -SNAPSHOT_DAYS_BACK);
  const expensesFrom = shiftMonth(monthOf(today), -1);

  const jobs = await findDriverJobs(
    db,
    caller,
    sql`j.pickup_at >= day_start(${firstDay}, ${company.timeZone}) and j.status <> 'unassigned' or j.status in ('assigned', 'started')`,
    sql`order by j.status <> 'started', abs(j.pickup_at::date - ${today}::date), j.pickup_at, j.reference limit ${MAX_JOBS}`,
  );
  const isSent = sql`(e.created_at >= day_start(${`${expensesFrom}-01`}, ${company.timeZone}) or e.job_id = any(${jobs.map(({ id }) => id)}))`;

  const [expenses, rest] = await Promise.all([
    findExpenses(db, companyId, sql`e.driver_id = ${memberId} and ${isSent}`),
    db.one<{ odometers: Record<string, number>; held: DriverAction[]; owedEarlierCents: number }>(sql`
      select (
        select coalesce(jsonb_object_agg(id, odometer_km), '{}') from vehicles
        where company_id = ${companyId} and id = any(${jobs.map(({ vehicleId }) => vehicleId)}) and odometer_km is not null
      ) as odometers, (
        select coalesce(jsonb_agg(action order by position), '[]') from driver_actions
        where company_id = ${companyId} and member_id = ${memberId} and review = 'pending'
      ) as held, (
        select coalesce(sum(amount_cents), 0) from expenses e
        where company_id = ${companyId} and driver_id = ${memberId} and paid_by = 'driver' and settled_at is null and not ${isSent}
      ) as owed_earlier_cents`),
  ]);

  const parts = splitIntoParts({ jobs, expenses }, today).map((content) => {
    const digest = digestOf(content);
    return { digest, content: knownDigests.includes(digest) ? null : content };
  });
  return { parts, expensesFrom, ...rest };
}
