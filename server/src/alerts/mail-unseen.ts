import type { Alert } from '@berlina/domain/alerts/schemas';
import type { Language } from '@berlina/domain/core/language';

import { callerColumns } from '../accounts/sql';
import type { Caller } from '../core/access';
import type { Chore } from '../core/chores';
import { sql } from '../core/database';
import { doWork, type Work } from '../core/work';
import { queueMail } from '../mail/queue-mail';
import { alertLetter } from './letter';
import { alertColumns } from './sql';

export const mailDelay = sql`interval '2 minutes'`;

const isUntold = sql`read_at is null and mailed_at is null`;

/** Younger alerts go along with the one that is due, so that a morning's planning makes one mail. */
async function mailAlerts({ tx, caller, settings }: Work, language: Language): Promise<void> {
  const { companyId, memberId, company, member } = caller;
  const alerts = await tx.all<Alert>(sql`
    with claimed as (
      update notifications n set mailed_at = now()
      where company_id = ${companyId} and member_id = ${memberId} and ${isUntold} returning ${alertColumns}
    ) select * from claimed order by sent_at`);
  if (alerts.length === 0 || member.status === 'disabled') return;

  const letter = alertLetter(alerts, company, language, settings.publicUrl);
  await queueMail(tx, settings, { ...letter, companyId, to: member.email });
}

export const mailUnseenAlerts: Chore = {
  name: 'mail-unseen-alerts',
  schedule: '* * * * *',
  run: async (parts, log) => {
    const drivers = await parts.db.all<Caller & { language: Language }>(sql`
      select ${callerColumns}, coalesce(m.language, c.language) as language
      from members m join companies c on c.id = m.company_id
      where m.id in (select member_id from notifications where ${isUntold} and sent_at <= now() - ${mailDelay})`);

    for (const driver of drivers) {
      // One company at its daily limit must not hold up the others. Its alerts stay due.
      await doWork(parts, driver, (work) => mailAlerts(work, driver.language)).catch((error: Error) =>
        log.warn({ memberId: driver.memberId, cause: error.message }, 'alerts not mailed'),
      );
    }
  },
};
