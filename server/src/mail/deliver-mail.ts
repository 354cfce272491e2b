import type { FastifyBaseLogger } from 'fastify';

import { type Chore, nudge } from '../core/chores';
import { type Db, sql } from '../core/database';
import { announce } from '../core/live';
import type { Parts } from '../core/parts';
import { decrypt } from '../core/secrets';

const LONGEST_WAIT_SECONDS = 300;

interface DueMail {
  id: string;
  companyId: string | null;
  recipient: string;
  message: Buffer;
  tries: number;
}

type SmtpError = Error & { responseCode?: number; command?: string };

/** A refusal of this recipient or message. Anything else, a wrong SMTP password included, may yet be mended. */
function isFinal({ responseCode = 0, command }: SmtpError): boolean {
  return responseCode >= 500 && (command === 'RCPT TO' || command === 'DATA');
}

async function finish(tx: Db, { id, companyId }: DueMail, refusal: string | null): Promise<void> {
  await tx.run(sql`
    update outgoing_mail set status = ${refusal ? 'failed' : 'sent'}, last_error = ${refusal}, message = null
    where id = ${id}`);
  if (companyId) await announce(tx, { companyId, topics: ['requests', 'billing'] });
}

async function tryAgainLater(tx: Db, { id, tries }: DueMail, cause: string): Promise<void> {
  const { nextTryAt } = await tx.one<{ nextTryAt: string }>(sql`
    update outgoing_mail set tries = tries + 1, last_error = ${cause},
      next_try_at = clock_timestamp() + make_interval(secs => ${Math.min(2 ** tries, LONGEST_WAIT_SECONDS)})
    where id = ${id} returning next_try_at + interval '1 millisecond' as next_try_at`);
  await nudge(tx, deliverMail, nextTryAt);
}

async function deliverNext(tx: Db, { mailer, settings }: Parts, log: FastifyBaseLogger): Promise<boolean> {
  const mail = await tx.first<DueMail>(sql`
    select id, company_id, recipient, message, tries from outgoing_mail
    where status = 'queued' and next_try_at <= now()
    order by next_try_at limit 1 for no key update skip locked`);
  if (!mail) return false;

  const send = async (): Promise<void> => mailer.send(mail.recipient, decrypt(settings.secret, mail.message));
  const failure = await send().catch((error: SmtpError) => error);
  if (failure) log.warn({ mailId: mail.id, cause: failure.message }, 'mail not delivered');

  if (failure && !isFinal(failure)) await tryAgainLater(tx, mail, failure.message);
  else await finish(tx, mail, failure?.message ?? null);
  return true;
}

export const deliverMail: Chore = {
  name: 'deliver-mail',
  schedule: '* * * * *',
  run: async (parts, log) => {
    while (await parts.db.transaction((tx) => deliverNext(tx, parts, log)));
  },
};
