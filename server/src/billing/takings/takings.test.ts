import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  createDraft,
  creditInvoice,
  deleteDraft,
  getInvoice,
  issueInvoice,
  listInvoices,
} from '@berlina/domain/billing/invoice-endpoints';
import { updateBillingSettings } from '@berlina/domain/billing/settings';
import { getTakings, listJobsToSettle, settleJob } from '@berlina/domain/billing/takings';
import { listBillableJobs } from '@berlina/domain/billing/to-invoice';

import { startTestServer } from '../../../test/test-server';
import { sql } from '../../core/database';

const berlina = await startTestServer();
const query = { date: '2026-03-02' };
const inCash = { pickupAt: '2026-03-02T09:00', paymentMethod: 'cash', paid: true, priceCents: 6000 } as const;

test('a day’s takings go by pickup in the company’s zone, split by method and driver', async () => {
  const { owner, addClosedJob } = await berlina.newCompany();
  await addClosedJob({ ...inCash, pickupAt: '2026-03-02T00:10' }, { paid: true, receivedCents: 6500 });
  await addClosedJob({ ...inCash, pickupAt: '2026-03-02T23:50', paymentMethod: 'card', priceCents: 5000 });
  await addClosedJob({ ...inCash, pickupAt: '2026-03-03T00:10' });
  await addClosedJob({ ...inCash, paid: false });

  const takings = await owner.call(getTakings, { query });
  const split = { totalCents: 11_000, cashCents: 6000, cardCents: 5000 };
  expect(takings).toMatchObject({ ...split, vatCents: 1000, toSettleCount: 1, drivers: [split] });
  expect(takings.jobs).toMatchObject([{ receivedCents: 6500 }, { paymentMethod: 'card' }]);
  expect(takings.week).toContainEqual({ ...query, currency: 'EUR', totalCents: 11_000 });
});

test('a new default rate leaves the VAT of earlier days alone', async () => {
  const { owner, today, addClosedJob } = await berlina.newCompany();
  await addClosedJob(inCash);
  await addClosedJob({ ...inCash, pickupAt: `${today}T09:00` });
  await owner.call(updateBillingSettings, { body: { defaultVatBasisPoints: 2000, invoicePrefix: 'FT' } });

  expect(await owner.call(getTakings, { query })).toMatchObject({ vatCents: 545 });
  expect(await owner.call(getTakings, { query: { date: today } })).toMatchObject({ vatCents: 1000 });
});

test('an invoice asked for later comes to what was paid, and its job leaves the total but not the list', async () => {
  const { owner, addClosedJob } = await berlina.newCompany();
  const { id, clientId } = await addClosedJob(inCash);

  const invoice = await owner.call(issueInvoice, { body: { clientId, jobIds: [id] } });
  expect(invoice).toMatchObject({
    status: 'paid',
    paidOn: query.date,
    netCents: 5455,
    vatCents: 545,
    totalCents: 6000,
  });
  expect(await owner.call(getTakings, { query })).toMatchObject({ totalCents: 0, jobs: [{ invoiceId: invoice.id }] });
});

const anyJob = fc.record({
  method: fc.constantFrom('cash', 'card', 'invoice'),
  paid: fc.boolean(),
  price: fc.option(fc.integer({ min: 0, max: 50_000 })),
  steps: fc.array(fc.constantFrom('pay', 'price', 'move', 'draft', 'issue', 'credit', 'discard'), { maxLength: 5 }),
});

test('whatever is done to it, a closed job is in exactly one of takings, an invoice, to invoice and to settle', async () => {
  const eachJobHasOnePlace = fc.asyncProperty(fc.array(anyJob, { minLength: 12, maxLength: 12 }), async (jobs) => {
    const { id: companyId, owner, addClient } = await berlina.newCompany();
    const clientId = (await addClient()).id;

    const ids = await Promise.all(
      jobs.map(async ({ method, paid, price, steps }, reference) => {
        const params = await berlina.db.one<{ id: string }>(sql`
          insert into jobs (company_id, client_id, reference, status, pickup_at, pickup_address, payment_method, paid, price_cents)
          values (${companyId}, ${clientId}, ${reference}, 'closed', '2026-03-02T09:00Z', 'Linate', ${method}, ${paid}, ${price})
          returning id`);
        const body = { clientId, jobIds: [params.id] };
        const itsInvoice = () =>
          berlina.db.one<{ id: string }>(sql`select coalesce(invoice_id, id) as id from jobs where id = ${params.id}`);
        const take = {
          pay: () => owner.send(settleJob, { params, body: { paid: true } }),
          price: () => owner.send(settleJob, { params, body: { priceCents: 4999 } }),
          move: () => owner.send(settleJob, { params, body: { paymentMethod: 'invoice' } }),
          draft: () => owner.send(createDraft, { body }),
          issue: () => owner.send(issueInvoice, { body }),
          credit: async () => owner.send(creditInvoice, { params: await itsInvoice(), body: {} }),
          discard: async () => owner.send(deleteDraft, { params: await itsInvoice() }),
        };
        for (const step of steps) expect((await take[step]()).status).toBeOneOf([200, 404, 422]);
        return params.id;
      }),
    );

    const listed = (await owner.call(listInvoices)).items.filter(({ status }) => status !== 'credited');
    const invoices = await Promise.all(listed.map((params) => owner.call(getInvoice, { params })));
    const placed = [
      ...(await owner.call(getTakings, { query })).jobIds,
      ...invoices.flatMap(({ jobIds }) => jobIds),
      ...(await owner.call(listBillableJobs, { query: { clientId } })).items.map(({ id }) => id),
      ...(await owner.call(listJobsToSettle)).items.map(({ id }) => id),
    ];
    expect(placed.sort()).toEqual(ids.sort());
  });
  await fc.assert(eachJobHasOnePlace, { seed: 8, numRuns: 10, endOnFailure: true });
}, 60_000);
