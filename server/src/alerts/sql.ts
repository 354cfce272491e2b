import { MAX_READ_ALERTS, MAX_UNREAD_ALERTS } from '@berlina/domain/alerts/endpoints';
import type { Alert } from '@berlina/domain/alerts/schemas';

import type { Caller } from '../core/access';
import { type Db, type Sql, sql } from '../core/database';

/** An `Alert`, from `notifications n`. */
export const alertColumns = sql`
  n.id, n.kind, n.job_id, (select reference from jobs where id = n.job_id) as job_reference,
  n.trip, n.previous, n.taken_away, n.sent_at, n.read_at`;

export function findAlerts(db: Db, { companyId, memberId }: Caller, readAfter?: string): Promise<Alert[]> {
  // `readAfter` is the `readAt` of an earlier reply, which has milliseconds where the column has microseconds.
  const isRead = readAfter
    ? sql`date_trunc('milliseconds', read_at) > ${new Date(readAfter)}`
    : sql`read_at is not null`;
  const latest = (count: number, condition: Sql): Sql => sql`
    select ${alertColumns} from notifications n
    where company_id = ${companyId} and member_id = ${memberId} and ${condition} order by sent_at desc limit ${count}`;
  return db.all(sql`
    (${latest(MAX_UNREAD_ALERTS, sql`read_at is null`)})
    union all (${latest(MAX_READ_ALERTS, isRead)})
    order by sent_at desc`);
}

export function markRead(db: Db, { companyId, memberId }: Caller, ids: string[]): Promise<number> {
  return db.run(sql`
    update notifications set read_at = now()
    where company_id = ${companyId} and member_id = ${memberId} and id = any(${ids}) and read_at is null`);
}
