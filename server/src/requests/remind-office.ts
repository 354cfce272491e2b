import type { Company } from '@berlina/domain/accounts/schemas';
import { createFormats } from '@berlina/domain/core/format';
import { inBothLanguages } from '@berlina/domain/core/language';
import { isProblem } from '@berlina/domain/core/problem';
import { tripLine } from '@berlina/domain/requests/labels';
import { senderOf } from '@berlina/domain/requests/rules';
import type { RequestGlance } from '@berlina/domain/requests/schemas';

import type { Chore } from '../core/chores';
import { type Db, sql } from '../core/database';
import type { Settings } from '../core/settings';
import { queueMail } from '../mail/queue-mail';

const MAX_LISTED = 20;

const words = inBothLanguages({
  en: {
    subject: (count: number) => (count === 1 ? 'An urgent request is waiting' : `${count} urgent requests are waiting`),
    news: 'The pickup is within 24 hours, and nobody has opened the request yet.',
    kinds: { booking: 'Booking', change: 'Change', cancellation: 'Cancellation', other: 'Message' },
    open: 'Open Requests',
  },
  it: {
    subject: (count: number) =>
      count === 1 ? 'Una richiesta urgente è in attesa' : `${count} richieste urgenti in attesa`,
    news: 'La partenza è entro 24 ore e nessuno ha ancora aperto la richiesta.',
    kinds: { booking: 'Prenotazione', change: 'Modifica', cancellation: 'Disdetta', other: 'Messaggio' },
    open: 'Apri le richieste',
  },
});

// A pickup without a time may be at any hour of its day.
const isOverdue = sql`
  c.id = r.company_id and r.tray = 'pending' and r.opened_at is null and r.reminded_at is null
  and r.received_at <= now() - interval '5 minutes'
  and (
    tstzrange(now(), now() + interval '24 hours') && tstzrange(
      ((r.parsed ->> 'date')::date + coalesce(r.parsed ->> 'time', '00:00')::time) at time zone c.time_zone,
      ((r.parsed ->> 'date')::date + coalesce(r.parsed ->> 'time', '23:00')::time) at time zone c.time_zone + interval '1 hour')
    or (select pickup_at from jobs where id = r.job_id) between now() - interval '1 hour' and now() + interval '24 hours')`;

/** One mail for each member, however many requests are overdue. */
async function remindCompany(tx: Db, settings: Settings, companyId: string): Promise<void> {
  const requests = await tx.all<RequestGlance>(sql`
    update booking_requests r set reminded_at = now() from companies c where r.company_id = ${companyId} and ${isOverdue}
    returning r.id, r.kind, r.from_email, r.from_name, r.parsed`);
  if (requests.length === 0) return;

  const readers = await tx.all<Pick<Company, 'name' | 'timeZone' | 'currency' | 'language'> & { email: string }>(sql`
    select m.email, coalesce(m.language, c.language) as language, c.name, c.time_zone, c.currency
    from members m join companies c on c.id = m.company_id
    where c.id = ${companyId} and m.role <> 'driver' and m.status = 'active'`);

  for (const { email, language, ...company } of readers) {
    const say = words[language];
    const formats = createFormats(language, company);
    const facts = requests
      .slice(0, MAX_LISTED)
      .map((request): [string, string] => [
        say.kinds[request.kind],
        [senderOf(request), tripLine(request.parsed, formats)].filter(Boolean).join('\n'),
      ]);
    await queueMail(tx, settings, {
      companyId,
      language,
      to: email,
      sender: company.name,
      subject: say.subject(requests.length),
      blocks: [say.news, { facts }, { button: say.open, url: `${settings.publicUrl}/requests` }],
    });
  }
}

export const remindOffice: Chore = {
  name: 'remind-of-requests',
  schedule: '* * * * *',
  run: async ({ db, settings }) => {
    const companies = await db.all<{ id: string }>(
      sql`select distinct c.id from booking_requests r, companies c where ${isOverdue}`,
    );
    for (const { id } of companies) {
      await db
        .transaction((tx) => remindCompany(tx, settings, id))
        .catch((error) => {
          if (!isProblem(error, 'mail_limit_reached')) throw error;
        });
    }
  },
};
