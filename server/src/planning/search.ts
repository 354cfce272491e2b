import { join } from 'sql-template-tag';

import type { Page } from '@berlina/domain/core/endpoint';
import { dayIn } from '@berlina/domain/core/time';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';

import type { Caller } from '../core/access';
import { type Db, empty, type Sql, sql } from '../core/database';
import { findOfficeJobs } from '../jobs/views';
import { lastJobShown, pageOfJobs, type PageWanted } from './job-pages';

const MOST_WORDS = 8;
const FEW = 1000;

/**
 * A condition on `j`: the word is in its own text, its client's name or a passenger's.
 * Few matching names are spelt out as ids, so that the planner can tell a rare word, which it looks up in the
 * indexes, from a common one, for which it reads jobs in order until the page is full.
 */
async function mentioning(db: Db, companyId: string, word: string): Promise<Sql> {
  const pattern = sql`'%' || squash(${word}) || '%'`;
  // An entry's search text is indexed, and begins with its name.
  const named = sql`named.company_id = ${companyId} and named.search_text like ${pattern}
    and split_part(named.search_text, ' ', 1) like ${pattern}`;
  const aboard = sql`job_passengers jp join passengers named on named.id = jp.passenger_id
    where jp.company_id = ${companyId} and ${named}`;

  const { clientIds, jobIds } = await db.one<{ clientIds: string[]; jobIds: string[] }>(sql`
    select array(select id from clients named where ${named} limit ${FEW + 1}) as client_ids,
      array(select jp.job_id from ${aboard} limit ${FEW + 1}) as job_ids`);
  const ofClient =
    clientIds.length > FEW
      ? sql`exists (select from clients named where ${named} and named.id = j.client_id)`
      : sql`j.client_id = any(${clientIds})`;
  const ofPassenger =
    jobIds.length > FEW ? sql`exists (select from ${aboard} and jp.job_id = j.id)` : sql`j.id = any(${jobIds})`;
  return sql`(j.search_text like ${pattern} or ${ofClient} or ${ofPassenger})`;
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

  const conditions = await Promise.all(words.map((word) => mentioning(db, companyId, word)));
  const midnight = sql`day_start(${dayIn(company.timeZone)}, ${company.timeZone})`;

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
    findSide(sql`j.pickup_at < ${midnight}`, sql`<`, sql`desc`),
  ]);
  return pageOfJobs(sides.flat(), limit);
}
