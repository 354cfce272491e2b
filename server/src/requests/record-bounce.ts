import { type Db, sql } from '../core/database';
import { announce } from '../core/live';

/** Marks the company's outgoing mail with `messageId` as failed, if there is one. */
export async function recordBounce(tx: Db, companyId: string, messageId: string): Promise<void> {
  const mail = await tx.first<{ id: string }>(sql`
    update outgoing_mail set status = 'failed', last_error = 'Bounced', message = null
    where company_id = ${companyId} and message_id = ${messageId} and status <> 'failed' returning id`);
  if (!mail) return;

  // A bounce can take days. A new filed_at moves the request to the top of its tray, where it counts as unopened.
  await tx.run(sql`
    update booking_requests set filed_at = now() where company_id = ${companyId} and reply_mail_id = ${mail.id}`);
  await announce(tx, { companyId, topics: ['requests', 'billing'] });
}
