import { dayIn } from '@berlina/domain/core/time';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';

import type { Caller } from '../core/access';
import { type Db, type Sql, sql } from '../core/database';
import type { Work } from '../core/work';
import { recordJobChange } from '../jobs/record-change';
import { findOfficeJobs, lockJob } from '../jobs/views';

function isUpcomingFor({ company: { timeZone } }: Caller, driverId: string): Sql {
  return sql`
    j.driver_id = ${driverId} and j.status in ('unassigned', 'assigned')
    and j.pickup_at >= day_start(${dayIn(timeZone)}, ${timeZone})`;
}

/** A driver's jobs from today on that they have not started. */
export function findUpcomingJobs(db: Db, caller: Caller, driverId: string): Promise<OfficeJob[]> {
  return findOfficeJobs(db, caller, isUpcomingFor(caller, driverId));
}

export async function unassignUpcomingJobs(work: Work, driverId: string): Promise<void> {
  const { tx, caller } = work;
  for (const { id } of await findUpcomingJobs(tx, caller, driverId)) {
    const before = await lockJob(tx, caller, id);
    const changed = await tx.run(sql`
      update jobs j set driver_id = null, status = 'unassigned', version = version + 1, updated_at = now()
      where company_id = ${caller.companyId} and id = ${id} and ${isUpcomingFor(caller, driverId)}`);
    if (changed) await recordJobChange(work, id, 'edited', before);
  }
}
