import {
  connectMailbox,
  disconnectMailbox,
  getRequestSources,
  renewFormKey,
  testMailbox,
} from '@berlina/domain/requests/endpoints';
import type { MailboxAccount, RequestSources } from '@berlina/domain/requests/sources';

import { sql } from '../core/database';
import type { Parts, Server } from '../core/parts';
import { encrypt } from '../core/secrets';
import { checkMailbox, type StoredMailbox } from './mailbox/check-mailbox';
import { withInbox } from './mailbox/with-inbox';

// Less than the app waits for an answer.
const PATIENCE_MS = 12_000;

async function findSources({ db, settings: { publicUrl } }: Parts, companyId: string): Promise<RequestSources> {
  return db.one(sql`
    select ${publicUrl} || '/book/' || slug as booking_url, ${publicUrl} || '/api/forms/' || form_key as form_url,
      (select json_build_object('host', host, 'port', port, 'username', username, 'checkedAt', checked_at, 'problem', problem)
        from mailboxes where company_id = a.company_id) as mailbox
    from booking_addresses a where company_id = ${companyId}`);
}

/** Another account starts after its newest message. The same one keeps its place, so that a new password skips nothing. */
async function saveMailbox({ db, settings }: Parts, companyId: string, account: MailboxAccount): Promise<void> {
  const { host, port, username, password } = account;
  const [uidValidity, lastUid] = await withInbox(account, { settings, patienceMs: PATIENCE_MS }, async (inbox) => [
    inbox.uidValidity,
    await inbox.newestUid(),
  ]);
  await db.transaction(async (tx) => {
    await tx.run(sql`
      delete from mailboxes where company_id = ${companyId} and (host, lower(username)) <> (${host}, lower(${username}))`);
    await tx.run(sql`
      insert into mailboxes (company_id, host, port, username, password, uid_validity, last_uid)
      values (${companyId}, ${host}, ${port}, ${username}, ${encrypt(settings.secret, Buffer.from(password))},
        ${uidValidity}, ${lastUid})
      on conflict (company_id) do update
      set port = excluded.port, username = excluded.username, password = excluded.password, checked_at = now(), problem = null`);
  });
}

export function sourceRoutes(server: Server, parts: Parts): void {
  const { db } = parts;

  server.route({ ...getRequestSources, handler: ({ caller }) => findSources(parts, caller.companyId) });

  server.route({
    ...connectMailbox,
    // Or an owner could use this server to guess other people's passwords.
    config: { ...connectMailbox.config, rateLimit: { max: 30, timeWindow: '10 minutes' } },
    handler: async ({ caller: { companyId }, body }) => {
      await saveMailbox(parts, companyId, body);
      return findSources(parts, companyId);
    },
  });

  server.route({
    ...testMailbox,
    handler: async ({ caller: { companyId } }) => {
      const mailbox = await db.one<StoredMailbox>(sql`select * from mailboxes where company_id = ${companyId}`);
      await checkMailbox(parts, mailbox, PATIENCE_MS);
      return findSources(parts, companyId);
    },
  });

  server.route({
    ...disconnectMailbox,
    handler: async ({ caller: { companyId } }) => {
      await db.run(sql`delete from mailboxes where company_id = ${companyId}`);
      return findSources(parts, companyId);
    },
  });

  server.route({
    ...renewFormKey,
    handler: async ({ caller: { companyId } }) => {
      await db.run(sql`update booking_addresses set form_key = default where company_id = ${companyId}`);
      return findSources(parts, companyId);
    },
  });
}
