import { email } from '@berlina/domain/core/fields';
import type { Language } from '@berlina/domain/core/language';
import type { MailReading, Reading, ReadingContext } from '@berlina/domain/requests/reading';
import { isAboutJob } from '@berlina/domain/requests/rules';
import { type BookingRequest, validTrip } from '@berlina/domain/requests/schemas';

import { type Database, type Db, sql } from '../core/database';
import { announce } from '../core/live';
import { businessDomainOf } from './business-domain';
import { offerLikeliestJob } from './likely-jobs';
import { recordBounce } from './record-bounce';

const LONGEST_TEXT = 100_000;
const LONGEST_HEADER = 300;
const LONGEST_NAME = 200;
const LONGEST_THREAD = 30;

/** The company that a message is for. */
export interface Addressee extends ReadingContext {
  companyId: string;
  language: Language;
}

export async function findAddressee(db: Db, companyId: string): Promise<Addressee> {
  const company = await db.one<Omit<Addressee, 'receivedAt'>>(sql`
    select id as company_id, time_zone, country, language, array(
      select email from members where company_id = c.id and role <> 'driver' and status <> 'disabled'
      union select lower(username) from mailboxes where company_id = c.id
      union select c.reply_email where c.reply_email is not null
    ) as own_addresses
    from companies c where id = ${companyId}`);
  return { ...company, receivedAt: new Date() };
}

export interface Arrival extends Reading, Partial<Omit<MailReading, keyof Reading>> {
  source: BookingRequest['source'];
  notes?: string | null;
  unreadable?: BookingRequest['unreadable'];
  fingerprint?: Buffer;
  /** For a bounce, the Message-ID of the mail that was not delivered. */
  bouncedMessageId?: string | null;
  /** A member handed it in, so nobody needs telling. */
  isOpened?: boolean;
}

/** PostgreSQL takes neither NUL nor half a surrogate pair. Replacing them one for one keeps the highlights in place. */
function storable(text: string | null | undefined, longest: number): string | null {
  return text?.slice(0, longest).replace(/[\0\uD800-\uDFFF]/gu, '\uFFFD') || null;
}

/** Lists a message and tells the office. Gives its id, which for a known fingerprint is that of the first copy. */
export function storeRequest(db: Database, { companyId, receivedAt }: Addressee, arrival: Arrival): Promise<string> {
  const { source, kind, language, fingerprint, notes, unreadable } = arrival;
  const fromEmail = email.safeParse(arrival.fromEmail).data ?? null;
  const thread = (arrival.references ?? []).slice(-LONGEST_THREAD).flatMap((id) => storable(id, LONGEST_HEADER) ?? []);
  const parsed = validTrip(arrival.parsed);
  const highlights = arrival.highlights.filter(({ field }) => parsed[field] !== null);
  const bouncedMessageId = storable(arrival.bouncedMessageId, LONGEST_HEADER);

  return db.transaction(async (tx) => {
    const added = await tx.first<{ id: string }>(sql`
      insert into booking_requests (company_id, source, kind, received_at, filed_at, opened_at, fingerprint, from_email,
        business_domain, from_name, subject, raw_text, language, message_id, thread, unreadable, parsed, highlights, notes)
      values (${companyId}, ${source}, ${kind}, ${receivedAt}, ${receivedAt}, ${arrival.isOpened ? receivedAt : null},
        ${fingerprint}, ${fromEmail}, ${businessDomainOf(fromEmail)}, ${storable(arrival.fromName?.trim(), LONGEST_NAME)},
        ${storable(arrival.subject, LONGEST_HEADER)}, ${storable(arrival.text, LONGEST_TEXT) ?? ''}, ${language},
        ${storable(arrival.messageId, LONGEST_HEADER)}, ${thread}, ${unreadable}, ${JSON.stringify(parsed)},
        ${JSON.stringify(highlights)}, ${notes})
      on conflict (company_id, fingerprint) do nothing returning id`);
    if (!added) {
      const known = sql`select id from booking_requests where company_id = ${companyId} and fingerprint = ${fingerprint}`;
      return (await tx.one<{ id: string }>(known)).id;
    }

    if (isAboutJob(arrival)) await offerLikeliestJob(tx, companyId, added.id);
    if (bouncedMessageId) await recordBounce(tx, companyId, bouncedMessageId);
    await announce(tx, { companyId, topics: ['requests'] });
    return added.id;
  });
}
