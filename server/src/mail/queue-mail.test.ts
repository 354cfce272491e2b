import { expect, onTestFinished, test } from 'vitest';

import { startMailCatcher, UNDELIVERABLE_DOMAIN } from '@berlina/dev/server/mail-catcher';

import { startTestServer } from '../../test/test-server';
import { sql } from '../core/database';
import { type Mail, queueMail } from './queue-mail';

const berlina = await startTestServer({ DAILY_MAIL_LIMIT: '2' });

function queue(mail: Partial<Mail>) {
  const letter = {
    companyId: null,
    language: 'en',
    sender: 'Berlina',
    subject: 'Hello',
    blocks: ['Good morning'],
    ...mail,
  };
  return berlina.db.transaction((tx) => queueMail(tx, berlina.parts.settings, letter));
}

const stored = (id: string) =>
  berlina.db.one(sql`select status, message, tries > 0 as retried from outgoing_mail where id = ${id}`);

test('keeps what users typed as text, in the page and in the headers', async () => {
  const typed = '<b>Rossi</b>\r\nBcc: thief@example.test';
  const id = await queue({ to: 'anna@example.test', sender: typed, subject: typed, blocks: [typed] });
  await expect.poll(() => stored(id)).toMatchObject({ status: 'sent', message: null });

  const [mail] = berlina.mail.sentTo('anna@example.test');
  expect(mail.html).toContain('&lt;b&gt;Rossi');
  expect(mail.headers.has('bcc')).toBe(false);
});

test('gives up on a recipient that the mail server refuses', async () => {
  const id = await queue({ to: `nobody@${UNDELIVERABLE_DOMAIN}` });
  await expect.poll(() => stored(id)).toMatchObject({ status: 'failed' });
});

test('stops a company at its daily limit', async () => {
  const mail = { companyId: (await berlina.newCompany()).id, to: 'limit@example.test' };
  await queue(mail);
  await queue(mail);
  await expect(queue(mail)).rejects.toMatchObject({ code: 'mail_limit_reached' });
});

test('delivers a mail that was queued during an outage', async () => {
  await berlina.mail.stop();
  const id = await queue({ to: 'late@example.test' });
  await expect.poll(() => stored(id)).toMatchObject({ status: 'queued', retried: true });

  const restarted = await startMailCatcher(berlina.mail.port);
  onTestFinished(restarted.stop);
  await expect.poll(() => restarted.sentTo('late@example.test')).toHaveLength(1);
});
