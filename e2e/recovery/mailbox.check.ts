import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

import { rawEmail } from '@berlina/dev/seed/raw-email';
import { connectMailbox, listRequests } from '@berlina/domain/requests/endpoints';
import { createCertificate, stallNextDownload, startImapServer } from '@berlina/server/test/imap-server';
import { aBooking } from '@berlina/server/test/requests';
import { createTestCompany } from '@berlina/server/test/test-company';

import { runBuiltServer, startProductionServer } from '../support/production-server';

test('two processes take over a STARTTLS mailbox from one killed mid-check, and list each message once', async () => {
  const certificate = await createCertificate();
  const directory = await mkdtemp(join(tmpdir(), 'berlina-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const settings = { ALLOW_PRIVATE_MAILBOXES: 'true', NODE_EXTRA_CA_CERTS: join(directory, 'imap.pem') };
  await writeFile(settings.NODE_EXTRA_CA_CERTS, certificate.cert);

  const first = await startProductionServer(settings);
  onTestFinished(first.stop);
  const company = await createTestCompany(first.db, first.url);
  const { imap, account } = await startImapServer(certificate);
  await company.owner.call(connectMailbox, { body: account });
  const deliver = (subject) => imap.appendMessage('INBOX', [], new Date(), rawEmail(aBooking(company, { subject })));

  const secondDownload = stallNextDownload(imap, 2);
  deliver('Transfer A');
  deliver('Transfer B');
  await secondDownload;
  process.kill(first.pid, 'SIGKILL');
  deliver('Transfer C');

  const second = await startProductionServer({ ...settings, DATABASE_URL: first.env.DATABASE_URL });
  onTestFinished(second.stop);
  const restarted = await runBuiltServer(first.env);
  onTestFinished(async () => void (await restarted.stop()));

  const listSubjects = async () => (await company.owner.call(listRequests)).items.map(({ subject }) => subject).sort();
  await expect.poll(listSubjects).toEqual(['Transfer A', 'Transfer B', 'Transfer C']);
});
