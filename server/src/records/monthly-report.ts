import type { ReportQuery } from '@berlina/domain/records/endpoints';
import type { ReportRow } from '@berlina/domain/records/schemas';

import type { Caller } from '../core/access';
import { type Db, sql } from '../core/database';
import { spentIn } from '../driving/expenses';
import { pickedUpIn } from '../jobs/views';

/** An expense on a job that has since lost its vehicle comes in a row with no name. */
export function findMonthlyReport(db: Db, caller: Caller, { month, by }: ReportQuery): Promise<ReportRow[]> {
  const [ofJob, ofExpense, name] =
    by === 'driver'
      ? [sql`j.driver_id`, sql`e.driver_id`, sql`select name from members where id = subject_id`]
      : [
          sql`j.vehicle_id`,
          sql`(select vehicle_id from jobs where id = e.job_id)`,
          sql`select plate from vehicles where id = subject_id`,
        ];

  return db.all(sql`
    select coalesce(subject_id::text, '') as id, (${name}) as name, count(*) filter (where type is null) as jobs,
      coalesce(round(sum(minutes)), 0) as minutes, coalesce(sum(km), 0) as km, sum(cents) as total_cents,
      coalesce(sum(cents) filter (where owed), 0) as owed_cents,
      json_build_object(
        'fuel', coalesce(sum(cents) filter (where type = 'fuel'), 0),
        'toll', coalesce(sum(cents) filter (where type = 'toll'), 0),
        'parking', coalesce(sum(cents) filter (where type = 'parking'), 0),
        'other', coalesce(sum(cents) filter (where type = 'other'), 0)
      ) as expense_cents
    from (
      select ${ofJob} as subject_id, extract(epoch from j.closed_at - j.started_at) / 60 as minutes,
        j.end_km - j.start_km as km, null as type, 0 as cents, false as owed
      from jobs j
      where j.company_id = ${caller.companyId} and j.status = 'closed' and ${ofJob} is not null
        and ${pickedUpIn(caller, month)}
      union all
      select ${ofExpense}, 0, 0, e.type, e.amount_cents, e.paid_by = 'driver' and e.settled_at is null
      from expenses e where e.company_id = ${caller.companyId} and ${spentIn(caller, month)}
    ) work
    group by subject_id order by km desc, name`);
}
