import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';

import { DEMO_PASSWORD, DEV_SECRET } from '@berlina/dev/logins';
import { apiCaller } from '@berlina/dev/server/api-caller';
import { requestResetCode, resetPassword, signIn } from '@berlina/domain/accounts/endpoints';
import { acceptInvite, inviteMember } from '@berlina/domain/accounts/invites';

import { readMail } from '../test/mailbox';
import { startTestServer } from '../test/test-server';
import { readSettings } from './core/settings';

const berlina = await startTestServer();
const env = {
  DATABASE_URL: berlina.parts.settings.databaseUrl,
  SMTP_URL: berlina.mail.smtpUrl,
  PUBLIC_URL: 'https://berlina.example.test',
  APP_SECRET: DEV_SECRET,
};

test.each([
  ...Object.keys(env).map((name) => [name, '']),
  ['DATABASE_URL', 'mysql://user:hunter2@host/berlina'],
  ['SMTP_URL', 'mail.example.test'],
  ['PUBLIC_URL', 'berlina.example.test'],
  ['APP_SECRET', 'hunter2'],
  ['APP_SECRET', 'a'.repeat(64)],
  ['PORT', 'eighty'],
  ['TRUST_PROXY', 'true'],
  ['REGISTRATION_OPEN', 'perhaps'],
])('does not start with %s=%s, and names the setting but not its value', (name, value) => {
  expect(() => readSettings({ ...env, [name]: value })).toThrow(new RegExp(`^(?!.*hunter2).*${name} must be`, 's'));
});

test('writes no password, token or code to its log, and stops cleanly', async () => {
  const main = fileURLToPath(new URL('main.ts', import.meta.url));
  const server = spawn(process.execPath, ['--import', 'tsx', main], { env: { ...env, HOST: '127.0.0.1', PORT: '0' } });
  onTestFinished(() => void server.kill('SIGKILL'));
  let log = '';
  for (const output of [server.stdout, server.stderr]) output.on('data', (text) => (log += text));
  await expect.poll(() => log, { timeout: 45_000 }).toContain('listening at');
  const [url] = /http:[^"]+/.exec(log);

  const { owner } = await berlina.newCompany();
  const visitor = apiCaller(url);
  const email = 'luca@example.test';
  const password = 'a password of my own';
  const session = await visitor.call(signIn, { body: { email: owner.email, password: DEMO_PASSWORD } });
  await apiCaller(url, session.token).call(inviteMember, { body: { name: 'Luca', email, role: 'driver' } });
  const { token } = await readMail(berlina.mail, email);
  await (await fetch(`${url}/invite/${token}`)).text();
  await visitor.call(acceptInvite, { body: { token, password } });
  await visitor.call(requestResetCode, { body: { email } });
  const { code } = await readMail(berlina.mail, email, 2);
  await visitor.call(resetPassword, { body: { email, code, password } });
  await visitor.refusal(signIn, { raw: new Blob([`{"password": ${password}`], { type: 'application/json' }) });

  server.kill('SIGTERM');
  expect(await once(server, 'close')).toEqual([0, null]);
  expect(log).toContain(resetPassword.url);
  for (const secret of [DEMO_PASSWORD, DEV_SECRET, password, email, session.token, token])
    expect(log).not.toContain(secret);
  expect(log).not.toMatch(new RegExp(`(?<![\\d.:])${code}\\b`));
});
