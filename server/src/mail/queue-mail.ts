import { createTransport } from 'nodemailer';

import { Problem } from '@berlina/domain/core/problem';

import { nudge } from '../core/chores';
import { type Db, sql } from '../core/database';
import { encrypt } from '../core/secrets';
import type { Settings } from '../core/settings';
import { deliverMail } from './deliver-mail';
import { type Letter, renderLetter } from './letter';

/** On every mail that we send, so that one which lands in a watched mailbox is known as ours. */
export const OWN_MAIL_HEADER = 'x-berlina-mail';

export interface Mail extends Letter {
  /** Null for mail that belongs to no company yet, such as a registration code. */
  companyId: string | null;
  to: string;
  inReplyTo?: string;
  references?: string[];
  attachments?: { filename: string; contentType: string; content: Buffer }[];
}

const composer = createTransport({ streamTransport: true, buffer: true, newline: 'windows' });

/** Queues a mail in the caller's transaction. Gives its id in `outgoing_mail`, whose `status` says whether it went. */
export async function queueMail(tx: Db, settings: Settings, mail: Mail): Promise<string> {
  const { companyId, to, subject, sender, inReplyTo, references, attachments } = mail;
  const company = await tx.first<{ replyEmail: string | null; sentToday: number }>(sql`
    select reply_email,
      (select count(*) from outgoing_mail where company_id = c.id and created_at > now() - interval '1 day') as sent_today
    from companies c where id = ${companyId}`);
  if (company && company.sentToday >= settings.dailyMailLimit) throw new Problem('mail_limit_reached');

  const { message, messageId } = await composer.sendMail({
    ...renderLetter(mail),
    from: { name: sender, address: settings.mailFrom },
    replyTo: company?.replyEmail ?? undefined,
    headers: { [OWN_MAIL_HEADER]: 'yes', 'auto-submitted': 'auto-generated' },
    to,
    subject,
    inReplyTo,
    references,
    attachments,
  });
  const { id } = await tx.one<{ id: string }>(sql`
    insert into outgoing_mail (company_id, recipient, message_id, message)
    values (${companyId}, ${to}, ${messageId}, ${encrypt(settings.secret, message as Buffer)}) returning id`);
  await nudge(tx, deliverMail);
  return id;
}
