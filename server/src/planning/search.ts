import { join } from 'sql-template-tag';

import type { Page } from '@berlina/domain/core/endpoint';
import { dayIn } from '@berlina/domain/core/time';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';

import type { Caller } from '../core/access';
import { type Db, empty, type Sql, sql } from '../core/database';
import { findOfficeJobs } from '../jobs/views';
import { isAmong, isClientNamed, isIndexed, nameHolds, textHolds } from '../registries/named';
import { lastJobShown, pageOfJobs, type PageWanted } from './job-pages';

const MOST_WORDS = 8;

/** A condition on `j`: the word is in its own text, its client's name or a passenger's. */
async function mentioning(db: Db, companyId: string, word: string): Promise<Sql> {
  const jobsOfPassengers = sql`
    select jp.job_id from job_passengers jp join passengers named on named.id = jp.passenger_id
    where jp.company_id = ${companyId} and ${nameHolds(companyId, word)}`;
  const [ofClient, ofPassenger] = await Promise.all([
    isClientNamed(db, companyId, sql`j.client_id`, word),
    isAmong(db, sql`j.id`, jobsOfPassengers),
  ]);
  return sql`(${textHolds(sql`j.search_text`, word)} or ${ofClient} or ${ofPassenger})`;
}

/** Jobs that mention every word: today's and the coming ones in order, then past ones from the latest. */
export async function findJobsMatching(
  db: Db,
  caller: Caller,
  { q, cursor, limit }: PageWanted & { q: string },
): Promise<Page<OfficeJob>> {
  const { companyId, company } = caller;
  const last = lastJobShown(companyId, cursor);
  const words = [...new Set(q.split(/[\s,]+/))].filter((word) => /[\p{L}\d]/u.test(word)).slice(0, MOST_WORDS);
  if (words.length === 0) return pageOfJobs([], limit);

  const midnight = sql`day_start(${dayIn(company.timeZone)}, ${company.timeZone})`;
  const withinReach = words.some(isIndexed) ? sql`true` : sql`j.pickup_at > ${midnight} - interval '1 year'`;
  const conditions = await Promise.all(words.map((word) => mentioning(db, companyId, word)));

  function findSide(side: Sql, beyond: Sql, direction: Sql): Promise<OfficeJob[]> {
    const order = sql`order by j.pickup_at ${direction}, j.reference ${direction}`;
    const ids = sql`
      select j.id from jobs j where j.company_id = ${companyId} and ${join([side, ...conditions], ' and ')}
        ${last ? sql`and (j.pickup_at, j.reference) ${beyond} ${last}` : empty}
      ${order} limit ${limit + 1}`;
    return findOfficeJobs(db, caller, sql`j.id = any(array(${ids}))`, order);
  }

  const hasComingLeft = last ? sql`(${midnight}, '') <= ${last}` : sql`true`;
  const sides = await Promise.all([
    findSide(sql`j.pickup_at >= ${midnight} and ${hasComingLeft}`, sql`>`, sql`asc`),
    findSide(sql`j.pickup_at < ${midnight} and ${withinReach}`, sql`<`, sql`desc`),
  ]);
  return pageOfJobs(sides.flat(), limit);
}
