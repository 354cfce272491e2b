import type { DueAlert } from '@berlina/domain/alerts/rules';

import { nudge } from '../core/chores';
import { sql } from '../core/database';
import { announce } from '../core/live';
import type { Work } from '../core/work';
import { mailDelay, mailUnseenAlerts } from './mail-unseen';

export async function raiseAlert({ tx, caller: { companyId } }: Work, jobId: string, alert: DueAlert): Promise<void> {
  const { memberId, kind, trip, previous, takenAway } = alert;
  const raised = await tx.first<{ mailAt: string }>(sql`
    insert into notifications (company_id, member_id, job_id, kind, trip, previous, taken_away)
    select company_id, id, ${jobId}, ${kind}, ${trip}, ${previous}, ${takenAway} from members
    where company_id = ${companyId} and id = ${memberId} and status <> 'disabled'
    returning sent_at + ${mailDelay} + interval '1 millisecond' as mail_at`);

  if (raised) {
    await announce(tx, { companyId, memberId, topics: ['jobs'], alert: { kind, jobId } });
    await nudge(tx, mailUnseenAlerts, raised.mailAt);
  } else {
    // A disabled member can't open anything, so the job would stay "Not seen yet" for good.
    await tx.run(sql`
      delete from notifications
      where company_id = ${companyId} and job_id = ${jobId} and member_id = ${memberId} and read_at is null`);
  }
}
