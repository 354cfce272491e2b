import type { Chore } from '../core/chores';
import { sql } from '../core/database';
import { mailUnseenAlerts } from './mail-unseen';

const forgetOldAlerts: Chore = {
  name: 'forget-old-alerts',
  schedule: '43 2 * * *',
  run: async ({ db }) => {
    await db.run(sql`delete from notifications where sent_at < now() - interval '90 days'`);
  },
};

export const alertChores: Chore[] = [mailUnseenAlerts, forgetOldAlerts];
