import { expect, test } from 'vitest';

import { emailFile } from '@berlina/dev/seed/raw-email';
import { confirmRequest, getRequest, getRequestSummary, uploadEmail } from '@berlina/domain/requests/endpoints';

import { buildQmailBounce, buildStatusNotification } from '../../test/bounces';
import { readMail } from '../../test/mailbox';
import { receiveBooking } from '../../test/requests';
import { startTestServer } from '../../test/test-server';
import { sql } from '../core/database';

const berlina = await startTestServer();

const upload = (member, email) => member.call(uploadEmail, { raw: emailFile(email) });

/** Confirms a booking in a new company, and waits until the SMTP server has accepted its reply. */
async function sendReply() {
  const company = await berlina.newCompany();
  const { owner } = company;
  const from = `${company.id}@customer.test`;
  const request = await owner.call(confirmRequest, { params: await receiveBooking(company, { from }) });
  const getReplyStatus = async () => (await owner.call(getRequest, { params: request })).reply;
  await expect.poll(getReplyStatus).toBe('sent');
  const { messageId } = await readMail(berlina.mail, from);
  return { owner, request, messageId, getReplyStatus };
}

test.each([
  ['a delivery status notification', buildStatusNotification],
  ['a qmail bounce', buildQmailBounce],
])('%s marks the reply as failed', async (_format, buildBounce) => {
  const { owner, messageId, getReplyStatus } = await sendReply();
  await upload(owner, buildBounce(messageId));
  expect(await getReplyStatus()).toBe('failed');
});

test('a bounce is listed under Other', async () => {
  const { owner, messageId } = await sendReply();
  expect(await upload(owner, buildStatusNotification(messageId))).toMatchObject({ kind: 'other', status: 'pending' });
});

test('a bounce shows above the list even if its request was answered weeks ago', async () => {
  const { owner, request, messageId } = await sendReply();
  await berlina.db.run(sql`
    update booking_requests set filed_at = now() - interval '20 days', opened_at = now() - interval '19 days'
    where id = ${request.id}`);

  await upload(owner, buildStatusNotification(messageId));
  expect(await owner.call(getRequestSummary)).toMatchObject({ undelivered: [{ id: request.id }] });
});

test('a notification of a delay is not a failure', async () => {
  const { owner, messageId, getReplyStatus } = await sendReply();
  await upload(owner, buildStatusNotification(messageId, { action: 'delayed' }));
  expect(await getReplyStatus()).toBe('sent');
});

test('a bounce of a later mail in the thread leaves the reply as sent', async () => {
  const { owner, messageId, getReplyStatus } = await sendReply();
  await upload(owner, buildStatusNotification('<later@office.test>', { references: messageId }));
  expect(await getReplyStatus()).toBe('sent');
});

test('a bounce that another company receives leaves the reply as sent', async () => {
  const { messageId, getReplyStatus } = await sendReply();
  const otherCompany = await berlina.newCompany();
  await upload(otherCompany.owner, buildStatusNotification(messageId));
  expect(await getReplyStatus()).toBe('sent');
});
