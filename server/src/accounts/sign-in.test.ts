import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import { DEMO_PASSWORD } from '@berlina/dev/logins';
import { apiCaller } from '@berlina/dev/server/api-caller';
import {
  changePassword,
  getMembership,
  requestResetCode,
  resetPassword,
  signIn,
} from '@berlina/domain/accounts/endpoints';

import { readMail } from '../../test/mailbox';
import { startTestServer } from '../../test/test-server';
import { sql } from '../core/database';
import { forgetExpiredSecrets } from './chores';

const berlina = await startTestServer();
const { visitor, db } = berlina;
const closed = await startTestServer({
  DATABASE_URL: berlina.parts.settings.databaseUrl,
  SMTP_URL: berlina.mail.smtpUrl,
  REGISTRATION_OPEN: 'false',
});
const company = await berlina.newCompany();
const otherCompany = await berlina.newCompany({ name: 'Noleggi Navigli' });

const from = (ip: string) => ({ 'x-forwarded-for': ip });
const newAddress = () => `${randomUUID()}@example.test`;
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');
const times = <Result>(count: number, call: () => Promise<Result>) => Promise.all(Array.from({ length: count }, call));
const signInStatus = async (email: string, password: string, ip = '192.0.2.1') =>
  (await visitor.send(signIn, { body: { email, password }, headers: from(ip) })).status;

describe('signing in', () => {
  test('gives one answer for a wrong password and an unknown address', async () => {
    const refusalFor = (email: string) => visitor.refusal(signIn, { body: { email, password: 'wrong' } });
    expect(await refusalFor(company.driver.email)).toEqual(await refusalFor(newAddress()));
  });

  test('asks which company only when the password opens more than one', async () => {
    const { email } = await company.addMember();
    const freelance = await otherCompany.addMember({ email });
    const body = { email, password: DEMO_PASSWORD };

    const { details } = await visitor.refusal(signIn, { body });
    expect(details.companies.map(({ id }) => id)).toEqual([company.id, otherCompany.id]);
    expect((await visitor.call(signIn, { body: { ...body, companyId: otherCompany.id } })).member.id).toBe(
      freelance.id,
    );

    await freelance.call(changePassword, { body: { password: DEMO_PASSWORD, newPassword: 'only for Navigli' } });
    expect((await visitor.call(signIn, { body })).company.id).toBe(company.id);
  });

  test('stops a guesser, but neither their neighbours nor the member elsewhere', async () => {
    const { email } = await company.addMember();
    const statuses = await times(14, () => signInStatus(email, 'a guess', '2001:db8::1'));
    expect(statuses.filter((status) => status === 401)).toHaveLength(10);

    expect(await signInStatus(email, DEMO_PASSWORD, '2001:db8::2')).toBe(429);
    expect(await signInStatus(company.owner.email, DEMO_PASSWORD, '2001:db8::1')).toBe(200);
    expect(await signInStatus(email, DEMO_PASSWORD, '198.51.100.7')).toBe(200);

    await db.run(sql`update attempts set expires_at = now()`);
    expect(await signInStatus(email, DEMO_PASSWORD, '2001:db8::1')).toBe(200);
  });

  test('never counts a right password', async () => {
    const { email } = await company.addMember();
    expect(new Set(await times(14, () => signInStatus(email, DEMO_PASSWORD)))).toEqual(new Set([200]));
  });

  test('renews a session in use and forgets one that has expired', async () => {
    const [busy, idle] = await times(2, () => company.addMember());
    await db.run(sql`update sessions set expires_at = now() + interval '1 hour' where member_id = ${busy.id}`);
    await db.run(sql`update sessions set expires_at = now() where member_id = ${idle.id}`);
    await busy.call(getMembership);
    expect(await idle.refusal(getMembership)).toMatchObject({ status: 401 });

    await forgetExpiredSecrets.run(berlina.parts);
    const kept = await db.all(sql`
      select member_id, expires_at > now() + interval '59 days' as renewed
      from sessions where member_id in (${busy.id}, ${idle.id})`);
    expect(kept).toEqual([{ memberId: busy.id, renewed: true }]);
  });

  test('changing the password needs the old one and ends the other sessions', async () => {
    const member = await company.addMember();
    const { token } = await visitor.call(signIn, { body: { email: member.email, password: DEMO_PASSWORD } });
    const body = { password: DEMO_PASSWORD, newPassword: 'a better one' };
    expect(await member.refusal(changePassword, { body: { ...body, password: 'wrong' } })).toMatchObject({
      status: 422,
    });

    await member.call(changePassword, { body });
    await member.call(getMembership);
    expect(await apiCaller(berlina.url, token).refusal(getMembership)).toMatchObject({ status: 401 });
    expect(await signInStatus(member.email, body.newPassword)).toBe(200);
  });
});

describe('a forgotten password', () => {
  async function askForCode(email: string) {
    await visitor.call(requestResetCode, { body: { email } });
    return { email, code: (await readMail(berlina.mail, email)).code, password: 'a fresh start' };
  }

  test('is replaced for the chosen membership alone, once', async () => {
    const first = await company.addMember();
    const second = await otherCompany.addMember({ email: first.email });
    const reset = await askForCode(first.email);
    expect(await visitor.refusal(resetPassword, { body: reset })).toMatchObject({ code: 'company_choice_needed' });

    const replies = await times(3, () =>
      visitor.send(resetPassword, { body: { ...reset, companyId: otherCompany.id } }),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
    expect(await second.refusal(getMembership)).toMatchObject({ status: 401 });
    await first.call(getMembership);
    expect((await visitor.call(signIn, { body: reset })).company.id).toBe(otherCompany.id);
  });

  test.each([
    [4, 200],
    [5, 422],
  ])('after %i wrong tries the right code gives %i', async (tries, status) => {
    const body = await askForCode((await company.addMember()).email);
    await times(tries, () => visitor.send(resetPassword, { body: { ...body, code: otherThan(body.code) } }));
    expect((await visitor.send(resetPassword, { body })).status).toBe(status);
  });

  test('has a code that lasts 10 minutes', async () => {
    const body = await askForCode((await company.addMember()).email);
    await db.run(sql`update mailed_codes set expires_at = expires_at - interval '10 minutes'`);
    expect(await visitor.refusal(resetPassword, { body })).toMatchObject({ code: 'code_invalid' });
  });

  test('gets the same replies and limit whether or not the address is known', async () => {
    const repliesFor = async (email: string) =>
      (await times(6, () => visitor.send(requestResetCode, { body: { email } }))).map(({ status }) => status).sort();
    const unknown = newAddress();
    expect(await repliesFor(unknown)).toEqual([200, 200, 200, 200, 200, 429]);
    expect(await repliesFor((await company.addMember()).email)).toEqual([200, 200, 200, 200, 200, 429]);
    expect(await db.all(sql`select from outgoing_mail where recipient = ${unknown}`)).toEqual([]);
  });
});

describe('registering', () => {
  const form = {
    name: 'Autonoleggio <Duomo>',
    vatNumber: 'IT 01234567897',
    address: 'Via Torino 1, Milano',
    phone: '02 5550 1200',
    country: 'IT',
    timeZone: 'Europe/Rome',
    currency: 'EUR',
    language: 'it',
    ownerName: 'Elena Riva',
    password: 'eight or more',
  };

  async function post(path: string, values: Record<string, string>, url = berlina.url) {
    const response = await fetch(url + path, { method: 'POST', body: new URLSearchParams(values) });
    const page = await response.text();
    return { status: response.status, page, token: /name="token" value="(.+?)"/.exec(page)?.[1] };
  }

  test('makes the company only once the latest mailed code is entered', async () => {
    const email = newAddress();
    const { token } = await post('/register', { ...form, email });
    expect((await readMail(berlina.mail, email)).subject).toBe('Conferma il tuo indirizzo');
    await post('/register/resend', { token });
    const { code } = await readMail(berlina.mail, email, 2);

    expect(await post('/register/confirm', { token, code: otherThan(code) })).toMatchObject({ status: 422, token });
    expect(await signInStatus(email, form.password)).toBe(401);
    expect((await post('/register/confirm', { token, code })).page).toContain('Your company is ready');
    expect(await post('/register/confirm', { token, code })).toMatchObject({ status: 410 });
    expect(await visitor.call(signIn, { body: { email, password: form.password } })).toMatchObject({
      member: { role: 'owner', name: 'Elena Riva' },
      company: { name: form.name, vatNumber: '01234567897', phone: '+390255501200', language: 'it' },
    });
  });

  test.each([
    ['vatNumber', '01234567890'],
    ['phone', 'call me'],
    ['timeZone', 'Mars/Olympus'],
    ['currency', 'XXX'],
    ['ownerName', 'Elena\0'],
    ['password', 'short'],
  ])('marks a bad %s and keeps what was typed, as text', async (field, value) => {
    const { status, page } = await post('/register', { ...form, email: newAddress(), [field]: value });
    expect(status).toBe(422);
    expect(page).toContain(`id="${field}-error"`);
    expect(page).toContain('Autonoleggio &lt;Duomo&gt;');
    expect(page).not.toContain(form.password);
  });

  test('starts from the visitor’s language and country', async () => {
    const page = await (await fetch(`${berlina.url}/register`, { headers: { 'accept-language': 'it-CH,it' } })).text();
    const selected = [...page.matchAll(/value="([^"]*)" selected/g)].map(([, value]) => value);
    expect(selected).toEqual(['CH', 'it', 'Europe/Zurich', 'CHF']);
    expect(page).toContain('Registra la tua azienda');
  });

  test('is refused where the operator has closed it', async () => {
    expect(await post('/register', { ...form, email: newAddress() }, closed.url)).toMatchObject({ status: 403 });
    expect(await (await fetch(`${closed.url}/register`)).text()).toContain('Registration is closed');
  });
});
