import { expect, onTestFinished, test, vi } from 'vitest';

import { rawEmail } from '@berlina/dev/seed/raw-email';
import { connectMailbox, disconnectMailbox, listRequests } from '@berlina/domain/requests/endpoints';

import { startImapServer } from '../../../test/imap-server';
import { aBooking } from '../../../test/requests';
import { startTestServer } from '../../../test/test-server';
import { openDatabase, sql } from '../../core/database';
import { watchMailboxes } from './watch-mailboxes';

const berlina = await startTestServer({ ALLOW_PRIVATE_MAILBOXES: 'true' });

async function connectNewMailbox() {
  const company = await berlina.newCompany();
  const { imap, account } = await startImapServer();
  await company.owner.call(connectMailbox, { body: account });
  onTestFinished(async () => void (await company.owner.call(disconnectMailbox)));
  return {
    imap,
    deliver: (subject) => imap.appendMessage('INBOX', [], new Date(), rawEmail(aBooking(company, { subject }))),
    listSubjects: async () => (await company.owner.call(listRequests)).items.map(({ subject }) => subject).sort(),
  };
}

/** Runs one due round with a connection pool of its own, as a second or restarted server does. */
async function pollFromNewServer() {
  const db = openDatabase(berlina.parts.settings.databaseUrl);
  await db.run(sql`update mailboxes set checked_at = now() - interval '30 seconds'`);
  await watchMailboxes.run({ ...berlina.parts, db }, console);
  await db.close();
}

test('two servers that poll one mailbox list each message once', async () => {
  const { deliver, listSubjects } = await connectNewMailbox();
  deliver('Transfer A');
  deliver('Transfer B');
  await Promise.all([pollFromNewServer(), pollFromNewServer()]);
  await expect.poll(listSubjects).toEqual(['Transfer A', 'Transfer B']);
});

test('a server skips a mailbox that another is checking', async () => {
  const { imap } = await connectNewMailbox();
  await berlina.db.run(sql`update mailboxes set checking_until = now() + interval '1 hour'`);
  const onConnection = vi.fn();
  imap.server.on('connection', onConnection);
  await pollFromNewServer();
  expect(onConnection).not.toHaveBeenCalled();
});

test('a restart after storing a message, but before saving its UID, neither doubles it nor skips the next', async () => {
  const { deliver, listSubjects } = await connectNewMailbox();
  deliver('Transfer A');
  await pollFromNewServer();
  await berlina.db.run(sql`update mailboxes set last_uid = 0, checking_until = now() - interval '1 second'`);

  deliver('Transfer B');
  await pollFromNewServer();
  await expect.poll(listSubjects).toEqual(['Transfer A', 'Transfer B']);
});
