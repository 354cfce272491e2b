import { describe, expect, test } from 'vitest';

import { UNDELIVERABLE_DOMAIN } from '@berlina/dev/server/mail-catcher';
import { clockOf, dayOf, HOUR_MS, shiftDay, toWallTime } from '@berlina/domain/core/time';
import { getJob } from '@berlina/domain/jobs/endpoints';
import { clients } from '@berlina/domain/registries/endpoints';
import * as requests from '@berlina/domain/requests/endpoints';

import { receiveBooking } from '../../test/requests';
import { startTestServer } from '../../test/test-server';
import { sql } from '../core/database';
import { remindOffice } from './remind-office';

const berlina = await startTestServer({ DAILY_MAIL_LIMIT: '3' });

async function anOffice() {
  const company = await berlina.newCompany();
  const on = (endpoint) => (row, body?) => company.owner.call(endpoint, { params: { id: row.id }, body });
  return {
    ...company,
    receive: (email?, lines?) => receiveBooking(company, email, lines),
    fetch: on(requests.getRequest),
    open: on(requests.markRequestOpened),
    correct: on(requests.correctRequest),
    confirm: on(requests.confirmRequest),
    reject: on(requests.rejectRequest),
    reopen: on(requests.reopenRequest),
    fetchJob: on(getJob),
    failToConfirm: ({ id }, body?) => company.owner.refusal(requests.confirmRequest, { params: { id }, body }),
    list: (query) => company.owner.call(requests.listRequests, { query }),
    summary: () => company.owner.call(requests.getRequestSummary),
    countJobs: async () => (await berlina.db.all(sql`select from jobs where company_id = ${company.id}`)).length,
  };
}

async function mailTo(address: string) {
  await expect.poll(() => berlina.mail.sentTo(address)).not.toHaveLength(0);
  return berlina.mail.sentTo(address)[0];
}

describe('confirming', () => {
  test('makes the unassigned job and its return, however many people tap', async () => {
    const office = await anOffice();
    const request = await office.receive({}, { Flight: 'FR4845' });
    const wayBack = { returnDate: shiftDay(office.today, 5), returnTime: '18:00' };
    const replies = await Promise.all([1, 2, 3].map(() => office.confirm(request, wayBack)));

    expect(new Set(replies.map(({ jobId }) => jobId)).size).toBe(1);
    expect(await office.countJobs()).toBe(2);
    expect(replies[0]).toMatchObject({
      status: 'confirmed',
      job: { status: 'unassigned', pickupAddress: 'Bergamo Airport', passengerCount: 3, flightNumber: 'FR4845' },
      returnJob: { pickupAddress: 'Via Senato 5, Milano', dropoffAddress: 'Bergamo Airport', flightNumber: null },
    });
    expect(replies[0].job.pickupAt).toContain(`${shiftDay(office.today, 3)}T09:30`);
  });

  test('waits for the time, and notes a return that has none', async () => {
    const office = await anOffice();
    const request = await office.receive({}, { Time: null });
    expect(await office.failToConfirm(request)).toMatchObject({ status: 422, code: 'request_incomplete' });
    expect(await office.failToConfirm(request, { time: '25:00' })).toMatchObject({
      status: 422,
      fields: { time: 'invalid' },
    });
    expect(await office.failToConfirm(request, { time: '08:00', returnDate: office.today })).toMatchObject({
      code: 'return_before_outward',
    });

    const { job, returnJob } = await office.confirm(request, { time: '08:00', returnDate: shiftDay(office.today, 5) });
    expect(returnJob).toBeNull();
    expect((await office.fetchJob(job)).officeNotes).toMatch(/Return still|Ritorno ancora/);
  });

  test('bills the sender, else their business, else a new client, and never their guest', async () => {
    const office = await anOffice();
    await office.addClient({ name: 'Hotel Aurora', email: 'desk@aurora.test' });
    await office.addClient({ name: 'Anna Riva', kind: 'person', email: 'anna@aurora.test' });
    await office.addClient({ name: 'Bar Sport', email: 'barsport@gmail.com' });
    await office.addClient({ name: 'Claire Dumont', kind: 'person', phone: '+39 335 555 0190' });

    expect(await office.receive({ from: 'ANNA@aurora.test' })).toMatchObject({ clientName: 'Anna Riva' });
    expect(await office.receive({ from: 'night@aurora.test' })).toMatchObject({ clientName: 'Hotel Aurora' });
    const stranger = await office.receive({ from: 'Luca Neri <luca@gmail.com>' });
    expect(stranger.clientId).toBeNull();

    const job = await office.fetchJob((await office.confirm(stranger)).job);
    const client = await office.owner.call(clients.get, { params: { id: job.clientId } });
    expect(client).toMatchObject({ name: 'Luca Neri', email: 'luca@gmail.com', phone: null });
    expect(job.passengers).toMatchObject([{ name: 'Claire Dumont', phone: '+393355550190' }]);
  });

  test('lets the office bill someone else, but nobody of another company', async () => {
    const office = await anOffice();
    await office.addClient({ name: 'Dumont SA', email: 'claire@customer.test' });
    const request = await office.receive();
    const outsider = await (await berlina.newCompany()).addClient();
    expect(await office.failToConfirm(request, { clientId: outsider.id })).toMatchObject({ status: 404 });

    expect(await office.correct(request, { clientId: null })).toMatchObject({
      clientName: null,
      parsed: request.parsed,
    });
    await office.correct(request, { clientId: (await office.addClient()).id });
    expect((await office.confirm(request)).job.clientName).toBe('Studio Ferretti');
  });

  test('makes one client and passenger for a new sender’s two bookings', async () => {
    const office = await anOffice();
    const both = [await office.receive(), await office.receive({}, { Pickup: 'Linate Airport' })];
    const [first, second] = await Promise.all(
      both.map(async (request) => office.fetchJob((await office.confirm(request)).job)),
    );
    expect(second).toMatchObject({ clientId: first.clientId, passengerIds: first.passengerIds });
  });
});

describe('replies', () => {
  test('a rejection gives its reason in the customer’s language and thread', async () => {
    const office = await anOffice();
    const request = await office.receive({
      from: 'paolo@customer.test',
      subject: 'Auto per domani',
      headers: { 'Message-ID': '<auto@customer.test>' },
      text: 'Buongiorno, vorrei prenotare una macchina per domani alle 9 da Via Dante 4 a Linate. Grazie',
    });
    await office.reject(request, { reason: 'Siamo al completo.' });

    const mail = await mailTo('paolo@customer.test');
    expect(mail).toMatchObject({ subject: 'Re: Auto per domani', inReplyTo: '<auto@customer.test>' });
    expect(mail.text).toMatch(/Purtroppo[^]*Siamo al completo\./);
    expect(await office.failToConfirm(request)).toMatchObject({ status: 409, code: 'request_answered' });
    expect(await office.reopen(request)).toMatchObject({ status: 'pending', reply: null });
  });

  test('one that can’t be delivered shows until somebody opens the request', async () => {
    const office = await anOffice();
    const request = await office.confirm(await office.receive({ from: `gone@${UNDELIVERABLE_DOMAIN}` }));
    await expect.poll(office.summary).toMatchObject({ undelivered: [{ id: request.id }] });
    await office.open(request);
    expect(await office.summary()).toMatchObject({ undelivered: [] });
    expect(await office.fetch(request)).toMatchObject({ reply: 'failed' });
  });

  test('the daily mail limit costs the reply, not the job', async () => {
    const office = await anOffice();
    for (let sent = 0; sent < 3; sent++) await office.confirm(await office.receive());
    expect(await office.confirm(await office.receive())).toMatchObject({
      reply: 'failed',
      job: { status: 'unassigned' },
    });
  });
});

describe('changes and cancellations', () => {
  const cancellation = { subject: 'Cancellation', text: 'Please cancel my booking.' };

  test('a change moves the job of its thread instead of making another', async () => {
    const office = await anOffice();
    await office.confirm(await office.receive({}, { Date: shiftDay(office.today, 2) }));
    const { job } = await office.confirm(await office.receive({ headers: { 'Message-ID': '<trip@customer.test>' } }));
    const change = await office.receive({
      subject: 'Re: Transfer request',
      headers: { References: '<trip@customer.test>' },
      text: 'Could you please change the pickup time to 11:15?',
    });
    expect(change).toMatchObject({ kind: 'change', jobId: job.id });

    const applied = await office.confirm(change, { time: '11:15', pickup: 'Bergamo' });
    expect(applied.job).toEqual({ ...job, pickupAt: job.pickupAt.replace('09:30', '11:15') });
    expect(await office.countJobs()).toBe(2);
  });

  test('a cancellation that could mean either of two jobs offers neither', async () => {
    const office = await anOffice();
    await office.confirm(await office.receive());
    const { jobId } = await office.confirm(await office.receive({}, { Date: shiftDay(office.today, 4) }));
    const request = await office.receive(cancellation);
    expect(await office.failToConfirm(request)).toMatchObject({ code: 'request_job_missing' });
    expect((await office.confirm(request, { jobId })).job).toMatchObject({ id: jobId, status: 'cancelled' });
  });

  test('a booking warns of a cancellation that came after it', async () => {
    const office = await anOffice();
    const [booking, later] = [await office.receive(), await office.receive(cancellation)];
    expect(await office.fetch(booking)).toMatchObject({ followUpId: later.id });
    const { jobId } = await office.confirm(booking);
    expect(await office.fetch(later)).toMatchObject({ jobId });
  });
});

describe('the list', () => {
  const age = ({ id }, minutes: number) =>
    berlina.db.run(
      sql`update booking_requests set received_at = now() - make_interval(mins => ${minutes}) where id = ${id}`,
    );

  test('flags the same sender, date and pickup within ten minutes', async () => {
    const office = await anOffice();
    const [first, second] = [await office.receive(), await office.receive({}, { Pickup: 'BERGAMO Airport' })];
    expect([(await office.fetch(first)).duplicate, second.duplicate]).toEqual([false, true]);
    expect((await office.receive({ from: 'other@customer.test' })).duplicate).toBe(false);
    expect((await office.receive({}, { Date: shiftDay(office.today, 4) })).duplicate).toBe(false);
    await age(first, 11);
    expect((await office.fetch(second)).duplicate).toBe(false);
  });

  test('sets an automatic reply aside, from where it can be brought back', async () => {
    const office = await anOffice();
    const away = await office.receive({
      text: 'I am out of the office.',
      headers: { 'Auto-Submitted': 'auto-replied' },
    });
    expect(await office.summary()).toMatchObject({ waiting: 0, unopenedOthers: 1, unopened: [] });
    await office.correct(away, { kind: 'booking' });
    expect(await office.list({ status: 'pending' })).toMatchObject({ items: [{ id: away.id }] });
  });

  test('is paged newest first, and searched', async () => {
    const office = await anOffice();
    const [older, newer] = [await office.receive({ subject: 'Città 100% transfer' }), await office.receive()];
    const page = await office.list({ limit: 1 });
    expect(page.items).toMatchObject([{ id: newer.id }]);
    expect(await office.list({ cursor: page.nextCursor })).toMatchObject({
      items: [{ id: older.id }],
      nextCursor: null,
    });
    for (const q of ['CITTA', '%']) expect(await office.list({ q })).toMatchObject({ items: [{ id: older.id }] });
  });

  test('mails the office once about a request for the next 24 hours that nobody has opened', async () => {
    const office = await anOffice();
    const soon = toWallTime(Date.now() + 5 * HOUR_MS, office.owner.caller.company.timeZone);
    const urgent = (Pickup: string) => office.receive({}, { Date: dayOf(soon), Time: clockOf(soon), Pickup });
    const seen = await urgent('Via Dante 4');
    await office.open(seen);
    for (const request of [seen, await urgent('Linate Airport'), await office.receive()]) await age(request, 6);
    await urgent('Corso Como 8');

    await Promise.all([remindOffice.run(berlina.parts), remindOffice.run(berlina.parts)]);
    const { text } = await mailTo(office.owner.email);
    expect(text).toContain('Linate Airport');
    expect(text).not.toMatch(/Dante|Bergamo|Como/);
    const queued = await berlina.db.all(sql`select recipient from outgoing_mail where company_id = ${office.id}`);
    expect(queued).toEqual([{ recipient: office.owner.email }]);
  });
});
