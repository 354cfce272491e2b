import type { DayCount, FirstSteps } from '@berlina/domain/planning/overview';

import type { Caller } from '../core/access';
import { type Db, sql } from '../core/database';
import { pickedUpIn } from '../jobs/views';

export function countByDay(db: Db, caller: Caller, month: string): Promise<DayCount[]> {
  return db.all(sql`
    select (j.pickup_at at time zone ${caller.company.timeZone})::date as day, count(*) as jobs,
      count(*) filter (where j.status = 'unassigned') as unassigned
    from jobs j
    where j.company_id = ${caller.companyId} and j.status <> 'cancelled'
      and ${pickedUpIn(caller, month)}
    group by 1 order by 1`);
}

export function findFirstSteps(db: Db, companyId: string): Promise<FirstSteps> {
  return db.one(sql`
    select c.first_steps_hidden as hidden, json_build_object(
      'vehicle', exists (select from vehicles where company_id = ${companyId}),
      'driver', exists (select from members where company_id = ${companyId} and role = 'driver' and status <> 'disabled'),
      'clients', exists (select from clients where company_id = ${companyId}),
      'job', exists (select from jobs where company_id = ${companyId}),
      'requests', exists (select from mailboxes where company_id = ${companyId})
        or exists (select from booking_requests where company_id = ${companyId} and source <> 'pasted')
    ) as done
    from companies c where c.id = ${companyId}`);
}

export async function putFirstStepsAway(db: Db, companyId: string): Promise<void> {
  await db.run(sql`update companies set first_steps_hidden = true where id = ${companyId}`);
}
