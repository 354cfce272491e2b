import { Problem } from '@berlina/domain/core/problem';
import type { MailboxAccount } from '@berlina/domain/requests/sources';

import { type Database, type Sql, sql } from '../../core/database';
import { announce } from '../../core/live';
import type { Parts } from '../../core/parts';
import { decrypt } from '../../core/secrets';
import { mailArrival } from '../mail-arrival';
import { findAddressee, storeRequest } from '../store-request';
import { type Inbox, withInbox } from './with-inbox';

export interface StoredMailbox extends Omit<MailboxAccount, 'password'> {
  id: string;
  companyId: string;
  password: Buffer;
  problem: string | null;
}

interface ReadPosition {
  lastUid: number;
  notBefore: string | null;
  interruptedUid: number | null;
  interruptedDownloads: number;
}

const rowOf = ({ companyId, id }: StoredMailbox): Sql => sql`company_id = ${companyId} and id = ${id}`;

/** The place moves only once a message is stored, and fingerprints make it harmless to fetch one twice. */
async function takeNewMail(db: Database, mailbox: StoredMailbox, inbox: Inbox): Promise<void> {
  // After a reset of the ids, only the time of arrival tells old mail from new. A day covers any clock's error.
  await db.run(sql`
    update mailboxes set uid_validity = ${inbox.uidValidity}, last_uid = 0, interrupted_uid = null,
      not_before = greatest(date_trunc('second', connected_at), read_at - interval '1 day')
    where ${rowOf(mailbox)} and uid_validity <> ${inbox.uidValidity}`);

  const sameIds = sql`${rowOf(mailbox)} and uid_validity = ${inbox.uidValidity}`;
  const place = await db.first<ReadPosition>(
    sql`select last_uid, not_before, interrupted_uid, interrupted_downloads from mailboxes where ${sameIds}`,
  );
  if (!place) return;
  const moveTo = (uid: number): Sql => sql`last_uid = greatest(last_uid, ${uid})`;

  const listed = await inbox.listAfter(place.lastUid);
  for (const message of listed.filter(({ arrivedAt }) => arrivedAt >= new Date(place.notBefore ?? 0))) {
    const earlierAttempts = message.uid === place.interruptedUid ? place.interruptedDownloads : 0;
    const mail = await inbox.download(message, earlierAttempts).catch(async (error) => {
      await db.run(sql`
        update mailboxes set interrupted_uid = ${message.uid}, interrupted_downloads = ${earlierAttempts + 1}
        where ${sameIds}`);
      throw error;
    });
    if (!mail) continue;
    const addressee = { ...(await findAddressee(db, mailbox.companyId)), receivedAt: message.arrivedAt };
    const arrival = await mailArrival(mail.raw, addressee, mail.unreadable);
    if (!arrival.isOwnMail) await storeRequest(db, addressee, arrival);
    await db.run(sql`update mailboxes set ${moveTo(message.uid)} where ${sameIds}`);
  }
  await db.run(sql`update mailboxes set ${moveTo(listed.at(-1)?.uid ?? 0)}, read_at = now() where ${sameIds}`);
}

function accountOf(mailbox: StoredMailbox, secret: string): MailboxAccount {
  try {
    return { ...mailbox, password: decrypt(secret, mailbox.password).toString() };
  } catch {
    // APP_SECRET has changed, and the owner has to enter the password again.
    throw new Problem('mailbox_login_refused');
  }
}

/** Takes in what has arrived, and notes the time and result of the check. */
export async function checkMailbox({ db, settings }: Parts, mailbox: StoredMailbox, patienceMs: number): Promise<void> {
  let problem: string | null = null;
  try {
    const account = accountOf(mailbox, settings.secret);
    await withInbox(account, { settings, patienceMs }, (inbox) => takeNewMail(db, mailbox, inbox));
  } catch (error) {
    problem = error instanceof Problem ? error.code : 'server_error';
    if (problem === 'server_error') throw error;
  } finally {
    await db.run(sql`
      update mailboxes set checked_at = now(), checking_until = null, problem = ${problem} where ${rowOf(mailbox)}`);
    if (problem !== mailbox.problem) await announce(db, { companyId: mailbox.companyId, topics: ['requests'] });
  }
}
