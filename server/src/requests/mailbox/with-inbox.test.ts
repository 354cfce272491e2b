import tls from 'node:tls';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createCertificate, startImapServer } from '../../../test/imap-server';
import * as routing from './route-to-host';
import { withInbox } from './with-inbox';

const certificate = await createCertificate();

// Applies the rule for a public host to the test's local server.
beforeEach(() => void vi.spyOn(routing, 'routeToHost').mockReturnValue({ address: '127.0.0.1', requiresTls: true }));
afterEach(() => void vi.restoreAllMocks());

/** Stands in for NODE_EXTRA_CA_CERTS, which Node reads only at startup. */
function trustCertificate() {
  const { connect } = tls;
  vi.spyOn(tls, 'connect').mockImplementation((options, onConnect) =>
    connect({ ...options, ca: certificate.cert }, onConnect),
  );
}

const listMessages = (account) =>
  withInbox(account, { settings: {}, patienceMs: 60_000 }, (inbox) => inbox.listAfter(0));

test('reads a mailbox over STARTTLS', async () => {
  const { imap, account } = await startImapServer(certificate);
  imap.appendMessage('INBOX', [], new Date(), 'Subject: Transfer\r\n\r\nHello');
  trustCertificate();
  expect(await listMessages(account)).toMatchObject([{ uid: 1 }]);
});

test('refuses an untrusted certificate', async () => {
  const { account } = await startImapServer(certificate);
  await expect(listMessages(account)).rejects.toMatchObject({ code: 'mailbox_insecure' });
});

test('does not log in to a server without STARTTLS', async () => {
  const { imap, account } = await startImapServer();
  const handleLogin = vi.fn(imap.getCommandHandler('LOGIN'));
  imap.setCommandHandler('LOGIN', handleLogin);
  await expect(listMessages(account)).rejects.toMatchObject({ code: 'mailbox_insecure' });
  expect(handleLogin).not.toHaveBeenCalled();
});
