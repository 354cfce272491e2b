import { join } from 'sql-template-tag';

import type { Page } from '@berlina/domain/core/endpoint';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';
import { type Attention, type Concern, concern } from '@berlina/domain/planning/overview';

import type { Caller } from '../core/access';
import { type Db, empty, type Sql, sql } from '../core/database';
import { findOfficeJobs } from '../jobs/views';
import { leftStranded } from './absences';
import { lastJobShown, pageOfJobs, type PageWanted } from './job-pages';

/** The ids of the jobs behind each concern. What is overdue stays until someone deals with it. */
function jobIdsBy(caller: Caller): Record<Concern, Sql> {
  const { companyId } = caller;
  const dueSoon = sql`j.company_id = ${companyId} and j.pickup_at < now() + interval '24 hours'`;
  return {
    late: sql`
      select j.id from jobs j
      where j.company_id = ${companyId} and j.status = 'assigned' and j.driver_id is not null and j.pickup_at < now()`,
    unassigned: sql`select j.id from jobs j where ${dueSoon} and j.status = 'unassigned'`,
    away: sql`
      select distinct j.id from absences a join jobs j on ${leftStranded(caller)}
      where a.company_id = ${companyId} and a.last_day >= (now() at time zone ${caller.company.timeZone})::date
        and ${dueSoon}`,
    unseen: sql`
      select j.id from jobs j
      where ${dueSoon} and j.status <> 'closed' and (j.status <> 'cancelled' or j.pickup_at > now())
        and j.id = any(array(select job_id from notifications where company_id = ${companyId} and read_at is null))`,
    review: sql`select distinct job_id from driver_actions where company_id = ${companyId} and review = 'pending'`,
  };
}

export function countConcerns(db: Db, caller: Caller): Promise<Attention> {
  const counts = Object.entries(jobIdsBy(caller)).map(
    ([name, ids]) => sql`${name}::text, (select count(*) from (${ids}) ids)`,
  );
  return db.one(sql`
    select json_build_object(${join(counts)}) as jobs,
      (select count(*) from booking_requests where company_id = ${caller.companyId} and tray = 'pending') as requests`);
}

export async function findJobsOfConcern(
  db: Db,
  caller: Caller,
  wanted: PageWanted & { concern?: Concern },
): Promise<Page<OfficeJob>> {
  const idsBy = jobIdsBy(caller);
  const ids = (wanted.concern ? [wanted.concern] : concern.options).map((name) => idsBy[name]);
  const last = lastJobShown(caller.companyId, wanted.cursor);
  const jobs = await findOfficeJobs(
    db,
    caller,
    sql`j.id = any(array(${join(ids, ' union ')})) ${last ? sql`and (j.pickup_at, j.reference) > ${last}` : empty}`,
    sql`order by j.pickup_at, j.reference limit ${wanted.limit + 1}`,
  );
  return pageOfJobs(jobs, wanted.limit);
}
