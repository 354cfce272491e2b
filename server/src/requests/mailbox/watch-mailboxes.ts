import { type Chore, nudge } from '../../core/chores';
import { type Db, sql } from '../../core/database';
import { checkMailbox, type StoredMailbox } from './check-mailbox';

const ROUND_MS = 30_000;
const PATIENCE_MS = 50_000;
const AT_ONCE = 20;

/** A refused password is tried less often, since providers lock an account that keeps failing. */
function claimDueMailbox(db: Db): Promise<StoredMailbox | undefined> {
  return db.first(sql`
    update mailboxes set checking_until = now() + make_interval(secs => ${PATIENCE_MS / 1000})
    where company_id = (
      select company_id from mailboxes
      where coalesce(checking_until < now(), true) and checked_at < now() -
        case problem when 'mailbox_login_refused' then interval '5 minutes' else interval '10 seconds' end
      order by checked_at limit 1 for no key update skip locked)
    returning *`);
}

export const watchMailboxes: Chore = {
  name: 'watch-mailboxes',
  schedule: '* * * * *',
  run: async (parts, log) => {
    const nextRound = Date.now() + ROUND_MS;
    const underWay = new Set<Promise<unknown>>();
    while (Date.now() < nextRound) {
      const mailbox = await claimDueMailbox(parts.db);
      if (!mailbox) break;
      const check: Promise<unknown> = checkMailbox(parts, mailbox, PATIENCE_MS)
        .catch((error: Error) => log.error({ stack: error.stack }, 'mailbox check failed'))
        .then(() => underWay.delete(check));
      if (underWay.add(check).size >= AT_ONCE) await Promise.race(underWay);
    }
    await Promise.all(underWay);
  },
};

/** A schedule goes no finer than the minute, and mail must show sooner than that. */
export const watchMailboxesBetweenMinutes: Chore = {
  name: 'watch-mailboxes-between-minutes',
  schedule: '* * * * *',
  run: ({ db }) => nudge(db, watchMailboxes, new Date(Date.now() + ROUND_MS).toISOString()),
};
