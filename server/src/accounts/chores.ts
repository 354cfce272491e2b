import type { Chore } from '../core/chores';
import { sql } from '../core/database';

export const forgetExpiredSecrets: Chore = {
  name: 'forget-expired-secrets',
  schedule: '41 * * * *',
  run: async ({ db }) => {
    for (const table of [sql`sessions`, sql`mailed_codes`, sql`registrations`, sql`attempts`]) {
      await db.run(sql`delete from ${table} where expires_at < now()`);
    }
    // Kept a while, so that an old link can still say that it has expired or was used.
    await db.run(sql`delete from invites where expires_at < now() - interval '90 days'`);
    // Mail without a company carries a code, which is long dead by now.
    await db.run(sql`delete from outgoing_mail where company_id is null and created_at < now() - interval '1 day'`);
  },
};

export const accountChores: Chore[] = [forgetExpiredSecrets];
