import { describe, expect, onTestFinished, test } from 'vitest';

import { rawEmail } from '@berlina/dev/seed/raw-email';
import { DAY_MS, MINUTE_MS } from '@berlina/domain/core/time';
import {
  confirmRequest,
  connectMailbox,
  getRequestSummary,
  listRequests,
  testMailbox,
} from '@berlina/domain/requests/endpoints';
import { MAX_MESSAGE_BYTES } from '@berlina/domain/requests/schemas';

import { buildStatusNotification } from '../../../test/bounces';
import { startImapServer } from '../../../test/imap-server';
import { readMail } from '../../../test/mailbox';
import { aBooking, receiveBooking } from '../../../test/requests';
import { startTestServer } from '../../../test/test-server';
import { nudge } from '../../core/chores';
import { sql } from '../../core/database';
import { OWN_MAIL_HEADER } from '../../mail/queue-mail';
import { routeToHost } from './route-to-host';
import { watchMailboxes } from './watch-mailboxes';
import { withInbox } from './with-inbox';

const berlina = await startTestServer({ ALLOW_PRIVATE_MAILBOXES: 'true' });

/** A company connected to an IMAP server of its own, which already holds a message from last week. */
async function aMailbox() {
  const company = await berlina.newCompany();
  const { imap, account } = await startImapServer();
  onTestFinished(async () => {
    await berlina.db.run(sql`delete from mailboxes where company_id = ${company.id}`);
  });

  const deliver = (email = {}, at = new Date()) =>
    imap.appendMessage('INBOX', [], at, rawEmail(aBooking(company, email))).message;
  deliver({ subject: 'An old transfer' }, new Date(Date.now() - 7 * DAY_MS));
  const sources = await company.owner.call(connectMailbox, { body: account });

  const requests = async () => (await company.owner.call(listRequests)).items;
  const check = () => company.owner.call(testMailbox);
  const subjectsAfterCheck = () =>
    check()
      .then(requests)
      .then((all) => all.map(({ subject }) => subject).sort());
  return { ...company, imap, account, sources, deliver, requests, check, subjectsAfterCheck };
}

test('takes new mail to a confirmed job and a reply in its thread, leaving the mailbox as it was', async () => {
  const mailbox = await aMailbox();
  const message = mailbox.deliver({
    from: 'Claire Dumont <c.dumont@customer.test>',
    headers: { 'Message-ID': '<1@customer.test>' },
  });
  await berlina.db.run(sql`update mailboxes set checked_at = now() - interval '30 seconds'`);
  await nudge(berlina.db, watchMailboxes);
  await expect.poll(mailbox.requests).toMatchObject([{ source: 'email', subject: 'Transfer request' }]);

  const [{ id }] = await mailbox.requests();
  const { job } = await mailbox.owner.call(confirmRequest, { params: { id } });
  expect(job).toMatchObject({ status: 'unassigned', pickupAddress: 'Bergamo Airport' });
  await expect
    .poll(() => berlina.mail.sentTo('c.dumont@customer.test'))
    .toMatchObject([
      { subject: 'Re: Transfer request', inReplyTo: '<1@customer.test>', text: expect.stringContaining(job.reference) },
    ]);
  expect(message.flags).toEqual([]);
});

test('a bounce in the mailbox marks its reply as undelivered', async () => {
  const mailbox = await aMailbox();
  const request = await receiveBooking(mailbox, { from: 'gone@customer.test' });
  await mailbox.owner.call(confirmRequest, { params: request });
  const { messageId } = await readMail(berlina.mail, 'gone@customer.test');

  mailbox.deliver(buildStatusNotification(messageId));
  await mailbox.check();
  expect(await mailbox.owner.call(getRequestSummary)).toMatchObject({ undelivered: [{ id: request.id }] });
});

test('neither skips nor doubles a message when checks overlap or the ids start again', async () => {
  const mailbox = await aMailbox();
  mailbox.deliver({ subject: 'Transfer A' });
  await Promise.all([mailbox.check(), mailbox.check()]);

  mailbox.deliver({ subject: 'Transfer B' });
  const inbox = mailbox.imap.getMailbox('INBOX');
  inbox.uidvalidity++;
  inbox.messages.reverse().forEach((message, index) => (message.uid = index + 1));
  expect(await mailbox.subjectsAfterCheck()).toEqual(['Transfer A', 'Transfer B']);
});

test('lists what it can’t read, passes over our own mail, and goes on to the rest', async () => {
  const mailbox = await aMailbox();
  const { uid } = mailbox.deliver({ subject: 'Damaged' });
  const fetch = mailbox.imap.getCommandHandler('UID FETCH');
  mailbox.imap.setCommandHandler('UID FETCH', (connection, command, line, done) => {
    if (!line.includes(`FETCH ${uid} `) || !line.includes('PEEK[]')) return fetch(connection, command, line, done);
    connection.send({ tag: command.tag, command: 'NO', attributes: [{ type: 'TEXT', value: 'Corrupt' }] });
    done();
  });
  mailbox.deliver({ subject: 'Huge', text: 'x'.repeat(MAX_MESSAGE_BYTES) });
  mailbox.deliver({ subject: 'Our reminder', headers: { [OWN_MAIL_HEADER]: 'yes' } });
  mailbox.deliver({ subject: 'Ordinary' });

  await mailbox.check();
  const listed = (await mailbox.requests()).map(({ subject, unreadable }) => [subject, unreadable]);
  expect(Object.fromEntries(listed)).toEqual({ Damaged: 'broken', Huge: 'too_large', Ordinary: null });
});

describe('a connection that is lost during a download', () => {
  /** Makes `imap` close the connection on the first `count` fetches of the message with `uid`. */
  function disconnectOnFetch(imap, uid, count) {
    const handleFetch = imap.getCommandHandler('UID FETCH');
    let remainingCount = count;
    imap.setCommandHandler('UID FETCH', (connection, command, line, done) => {
      if (remainingCount === 0 || !line.includes(`FETCH ${uid} `)) return handleFetch(connection, command, line, done);
      remainingCount -= 1;
      connection.socket.destroy();
    });
  }

  test.each([
    ['once leaves the message to the next check', 1, { subject: 'First', unreadable: null }],
    ['three times lists the message by its headers', 3, { subject: 'First', unreadable: 'broken' }],
    ['every time lists the message without headers', Infinity, { subject: null, unreadable: 'broken' }],
  ])('%s', async (_case, disconnectCount, expected) => {
    const mailbox = await aMailbox();
    const { uid } = mailbox.deliver({ subject: 'First' }, new Date(Date.now() - MINUTE_MS));
    disconnectOnFetch(mailbox.imap, uid, disconnectCount);
    mailbox.deliver({ subject: 'Second' });

    await expect
      .poll(() => mailbox.check().then(mailbox.requests))
      .toMatchObject([{ subject: 'Second', unreadable: null }, expected]);
  });
});

test('shows a failing mailbox, and catches up once the new password is in', async () => {
  const { imap, account, owner, ...mailbox } = await aMailbox();
  imap.users[account.username].password = 'renewed';
  mailbox.deliver();
  expect((await mailbox.check()).mailbox.problem).toBe('mailbox_login_refused');
  expect(await owner.call(getRequestSummary)).toMatchObject({ mailboxProblem: 'mailbox_login_refused' });
  expect(await owner.refusal(connectMailbox, { body: account })).toMatchObject({
    status: 422,
    code: 'mailbox_login_refused',
  });

  await owner.call(connectMailbox, { body: { ...account, password: 'renewed' } });
  expect(await mailbox.subjectsAfterCheck()).toEqual(['Transfer request']);
});

test('stores the password encrypted and never sends it back', async () => {
  const { id, account, sources } = await aMailbox();
  const { password } = await berlina.db.one(sql`select password from mailboxes where company_id = ${id}`);
  expect(`${password} ${JSON.stringify(sources)}`).not.toContain(account.password);
});

test('refuses this machine unless the operator allows it, and hangs up on a server that stalls', async () => {
  const { account, imap } = await aMailbox();
  const open = (allowPrivateMailboxes: boolean) =>
    withInbox(account, { settings: { ...berlina.parts.settings, allowPrivateMailboxes }, patienceMs: 200 }, (inbox) =>
      inbox.listAfter(0),
    );
  await expect(open(false)).rejects.toMatchObject({ code: 'mailbox_host_private' });
  imap.setCommandHandler('UID FETCH', () => undefined);
  await expect(open(true)).rejects.toMatchObject({ code: 'mailbox_unreachable' });
});

describe('the route to a host', () => {
  const [outside, own] = ['93.184.216.34', '93.184.216.35'];
  const network = { ownAddresses: [own], allowsPrivate: false };
  const ipv4 = ['127.0.0.1', '0.0.0.0', '10.1.2.3', '172.16.0.1', '192.168.1.1', '169.254.1.1', '100.64.0.1'];
  const ipv6 = ['::1', '::', 'fd00::1', 'fe80::1', '::ffff:10.0.0.1', '::7f00:1', '64:ff9b::a00:1'];

  test.each([...ipv4, ...ipv6, own])('is refused when one of its addresses is %s', (address) => {
    expect(() => routeToHost([outside, address], network)).toThrow('private network');
  });

  test('needs TLS to the outside, whatever the operator allows', () => {
    const lenient = { ...network, allowsPrivate: true };
    expect(routeToHost(['2a00:1450::1', outside], lenient)).toEqual({ address: outside, requiresTls: true });
    expect(routeToHost(['10.1.2.3'], lenient)).toEqual({ address: '10.1.2.3', requiresTls: false });
  });
});
