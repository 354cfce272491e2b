import { describe, expect, test } from 'vitest';

import {
  cancelJob,
  getJob,
  getLastPrice,
  listAddresses,
  listJobsOfDay,
  repeatJob,
  sendConfirmation,
} from '@berlina/domain/jobs/endpoints';
import { suppliers } from '@berlina/domain/registries/endpoints';

import { startTestServer } from '../../test/test-server';
import { sql } from '../core/database';

const berlina = await startTestServer();

async function mailsTo(address: string) {
  const queued = await berlina.db.all(sql`select from outgoing_mail where recipient = ${address}`);
  await expect.poll(() => berlina.mail.sentTo(address)).toHaveLength(queued.length);
  return berlina.mail
    .sentTo(address)
    .map(({ subject, text }) => `${subject}\n${text}`)
    .sort();
}

describe('addresses', () => {
  const villa = { pickupAddress: 'Villa Pliniana, Torno', pickupLat: 45.8589, pickupLng: 9.1327 };

  test('complete from any words, this client’s first and then the most used', async () => {
    const { owner, addJob, addClient } = await berlina.newCompany();
    const { id: clientId } = await addClient({ name: 'Hotel Aurora' });
    for (const pickupAddress of ['Via Cantù 9, Como', 'Via Cantù 2, Milano', 'via cantu 2, milano'])
      await addJob({ pickupAddress });
    await addJob({ clientId, stops: ['Cantù, via Roma'] });

    const { items } = await owner.call(listAddresses, { query: { q: 'CANTU via%', clientId } });
    expect(items.map(({ address, usedByClient }) => [address, usedByClient])).toEqual([
      ['Cantù, via Roma', true],
      ['via cantu 2, milano', false],
      ['Via Cantù 9, Como', false],
    ]);
  });

  test('remember their pin until it is removed', async () => {
    const { addJob, editJob } = await berlina.newCompany();
    const job = await addJob(villa);
    await addJob({ stops: [villa.pickupAddress] });
    expect(await addJob({ dropoffAddress: villa.pickupAddress })).toMatchObject({
      dropoffLat: 45.8589,
      dropoffLng: 9.1327,
    });

    await editJob(job, { pickupLat: null, pickupLng: null });
    expect((await addJob({ dropoffAddress: villa.pickupAddress })).dropoffLat).toBeNull();
  });

  test.each([
    [{ pickupAddress: 'Via Roma 1, Como' }, null],
    [{ pickupAddress: 'VILLA PLINIANA - Torno' }, 45.8589],
    [{ pickupAddress: 'Villa Pliniana, side gate', pickupPinChosen: true }, 45.8589],
    [{ pickupAddress: 'The jetty, 45.8123, 9.0855' }, 45.8123],
  ])('changed with %o are pinned at %s', async (edits, pickupLat) => {
    const { addJob, editJob } = await berlina.newCompany();
    expect(await editJob(await addJob(villa), edits)).toMatchObject({ pickupLat });
  });
});

test('offers the last price of a route, to this client first', async () => {
  const { owner, addJob, addClient } = await berlina.newCompany();
  const { id: otherId } = await addClient({ name: 'Hotel Aurora' });
  await addJob({ priceCents: 11_000 });
  const { clientId, pickupAddress, dropoffAddress } = await addJob({ priceCents: 12_000 });
  await addJob({ priceCents: 15_000, clientId: otherId });
  await owner.call(cancelJob, { params: await addJob({ priceCents: 100 }), body: {} });

  const offer = async (route: object) =>
    (await owner.call(getLastPrice, { query: { pickupAddress, dropoffAddress, ...route } })).price?.priceCents;
  expect(await offer({ clientId })).toBe(12_000);
  expect(await offer({})).toBe(15_000);
  expect(await offer({ clientId, pickupAddress: dropoffAddress, dropoffAddress: pickupAddress })).toBe(12_000);
  expect(await offer({ dropoffAddress: 'Lugano' })).toBeUndefined();
});

test('gives the last price with its payment method and the company’s VAT rate', async () => {
  const { owner, addJob } = await berlina.newCompany();
  const { pickupAddress, dropoffAddress } = await addJob({ priceCents: 14_300, paymentMethod: 'cash' });
  const { price } = await owner.call(getLastPrice, { query: { pickupAddress, dropoffAddress } });
  expect(price).toMatchObject({ priceCents: 14_300, paymentMethod: 'cash', vatBasisPoints: 1000 });
});

describe('Repeat', () => {
  test('keeps the wall time across a change of clocks, and makes unpaid jobs', async () => {
    const { owner, addAssignedJob } = await berlina.newCompany();
    const params = await addAssignedJob({ pickupAt: '2089-03-21T08:00', paymentMethod: 'cash', paid: true });
    const { jobIds } = await owner.call(repeatJob, { params, body: { weekdays: [1, 5], until: '2089-03-28' } });

    expect(await Promise.all(jobIds.map((id) => owner.call(getJob, { params: { id } })))).toMatchObject([
      { pickupAt: '2089-03-25T08:00:00+01:00', status: 'assigned', paymentMethod: 'cash', paid: false },
      { pickupAt: '2089-03-28T08:00:00+02:00', reference: '89-0003' },
    ]);
  });

  test('leaves out, and names, a day on which the time does not exist', async () => {
    const { owner, addJob } = await berlina.newCompany();
    const params = await addJob({ pickupAt: '2089-03-20T02:30' });
    const repeated = await owner.call(repeatJob, { params, body: { weekdays: [7], until: '2089-04-03' } });
    expect(repeated).toEqual({ jobIds: [expect.any(String)], daysLeftOut: ['2089-03-27'] });
  });

  test('makes nothing when one day has a conflict, or when there are too many or no days', async () => {
    const { owner, addAssignedJob } = await berlina.newCompany();
    const params = await addAssignedJob({ pickupAt: '2089-03-21T08:00' });
    await addAssignedJob({ pickupAt: '2089-04-04T08:30' });

    const refuse = async (until: string) =>
      (await owner.refusal(repeatJob, { params, body: { weekdays: [1], until } })).code;
    expect(await refuse('2089-04-04')).toBe('schedule_conflict');
    expect(await refuse('2099-01-01')).toBe('too_many_repeats');
    expect(await refuse('2089-01-01')).toBe('no_days_to_repeat');
    expect((await owner.call(listJobsOfDay, { query: { date: '2089-03-28' } })).items).toEqual([]);
  });
});

test('mails a supplier the job, its changes and its end, never the client’s price', async () => {
  const { owner, addAssignedJob, editJob } = await berlina.newCompany();
  const supplier = await owner.call(suppliers.create, { body: { name: 'Lario Limousine', email: 'jobs@lario.test' } });
  const job = await addAssignedJob({ pickupAt: '2031-05-05T14:30', priceCents: 13_579, officeNotes: 'Slow payer' });

  const crew = { driverId: null, vehicleId: null, supplierId: supplier.id, supplierCostCents: 9000 };
  expect((await editJob(job, crew)).status).toBe('assigned');
  await editJob(job, { priceCents: 24_679 });
  await editJob(job, { pickupAt: '2031-05-05T15:15' });
  await owner.call(cancelJob, { params: job, body: {} });

  const mails = await mailsTo('jobs@lario.test');
  expect(mails).toEqual([
    expect.stringMatching(/^Job cancelled: 31-0001/),
    expect.stringMatching(/^Job changed.*15:15 \(Was: 5 May 2031, 14:30\)/s),
    expect.stringMatching(/^New job.*Malpensa.*Your fee: €90.00/s),
  ]);
  expect(mails.join()).not.toMatch(/\.79|Slow payer/);
});

test('confirms in the client’s language, with an amount only when it is due on board', async () => {
  const { owner, addAssignedJob, addClient, editJob } = await berlina.newCompany();
  const client = await addClient({ email: 'neri@example.test', language: 'it', paymentMethod: 'cash' });
  const params = await addAssignedJob({ clientId: client.id, priceCents: 8500 });
  await owner.call(sendConfirmation, { params, body: {} });
  await editJob(params, { paymentMethod: 'invoice' });
  await owner.call(sendConfirmation, { params, body: { to: 'assistant@example.test' } });

  expect(await mailsTo('neri@example.test')).toEqual([
    expect.stringMatching(/Marco Conti.*\+39 335 555 0142.*GH482KL.*Da pagare a bordo: 85,00/s),
  ]);
  expect(await mailsTo('assistant@example.test')).toEqual([expect.not.stringContaining('85,00')]);
});
