import { expect, test } from 'vitest';

import { issueInvoice } from '@berlina/domain/billing/invoice-endpoints';
import { convertQuote, createQuote } from '@berlina/domain/billing/quotes';
import { getJob } from '@berlina/domain/jobs/endpoints';
import { passengers } from '@berlina/domain/registries/endpoints';
import { getRequest } from '@berlina/domain/requests/endpoints';

import { receiveBooking } from '../../../test/requests';
import { startTestServer } from '../../../test/test-server';
import { sql } from '../../core/database';

const berlina = await startTestServer();

/** Creates a company with a request and its quote for a round trip: 200.00 plus 22% VAT, where its usual rate is 10%. */
async function createRoundTripQuote(quoteFields = {}) {
  const company = await berlina.newCompany();
  const { owner } = company;
  const clientId = (await company.addClient()).id;
  const request = await receiveBooking(company);
  const form = {
    clientId,
    requestId: request.id,
    lines: [{ description: 'Linate and back', unitPriceCents: 20_000 }],
    vatBasisPoints: 2200,
    tripDate: '2026-03-02',
    passengerName: 'Claire Dumont',
    passengerPhone: '335 555 0190',
    returnDate: '2026-03-05',
    returnTime: '18:00',
    ...quoteFields,
  };
  const quote = await owner.call(createQuote, { body: form });

  async function convert(planFields = {}) {
    const plan = { clientId, pickupAt: '2026-03-02T09:00', pickupAddress: 'Linate', dropoffAddress: 'Como' };
    const job = await owner.call(convertQuote, { params: quote, body: { ...plan, ...planFields } });
    const { returnJob } = await owner.call(getRequest, { params: request });
    return { job, returnJob: returnJob && (await owner.call(getJob, { params: returnJob })) };
  }
  const closeJobs = () => berlina.db.run(sql`update jobs set status = 'closed' where company_id = ${company.id}`);
  return { owner, clientId, form, convert, closeJobs };
}

test('the job gets the quote’s passenger', async () => {
  const { convert } = await createRoundTripQuote();
  const { job } = await convert();
  expect(job.passengers).toMatchObject([{ name: 'Claire Dumont', phone: '+393355550190' }]);
});

test('passengers chosen in the job editor replace the quote’s', async () => {
  const { owner, convert } = await createRoundTripQuote();
  const { id } = await owner.call(passengers.create, { body: { name: 'Paul Dumont' } });
  const { job } = await convert({ passengerIds: [id] });
  expect(job.passengers).toMatchObject([{ name: 'Paul Dumont' }]);
});

test('the return becomes a job in the opposite direction', async () => {
  const { convert } = await createRoundTripQuote();
  const { returnJob } = await convert({ flightNumber: 'BA578' });
  expect(returnJob).toMatchObject({
    pickupAt: '2026-03-05T18:00:00+01:00',
    pickupAddress: 'Como',
    dropoffAddress: 'Linate',
    flightNumber: null,
    passengers: [{ name: 'Claire Dumont' }],
  });
});

test('an invoice for both jobs comes to the quoted total', async () => {
  const { owner, clientId, convert, closeJobs } = await createRoundTripQuote();
  const { job, returnJob } = await convert({ paymentMethod: 'invoice' });
  await closeJobs();
  const invoice = await owner.call(issueInvoice, { body: { clientId, jobIds: [job.id, returnJob.id] } });
  expect(invoice.totalCents).toBe(24_400);
});

test('the two jobs share the price, and the outward one takes the odd cent', async () => {
  const { convert } = await createRoundTripQuote();
  const { job, returnJob } = await convert({ paymentMethod: 'cash', priceCents: 24_401 });
  expect([job, returnJob]).toMatchObject([
    { paymentMethod: 'cash', priceCents: 12_201 },
    { paymentMethod: 'cash', priceCents: 12_200 },
  ]);
});

test.each([
  ['has no time', { returnTime: null }, {}],
  ['is before the rescheduled outward trip', {}, { pickupAt: '2026-03-09T09:00' }],
])('a return that %s goes into the office notes', async (_case, quoteFields, planFields) => {
  const { convert } = await createRoundTripQuote(quoteFields);
  const { job, returnJob } = await convert({ officeNotes: 'Quote 1', ...planFields });
  expect(returnJob).toBeNull();
  expect(job.officeNotes).toContain('Quote 1\nReturn still to be arranged: 5 Mar 2026');
});

test('a quote whose return is before its trip is refused', async () => {
  const { owner, form } = await createRoundTripQuote();
  const refusal = await owner.refusal(createQuote, { body: { ...form, returnDate: '2026-03-01' } });
  expect(refusal).toMatchObject({ code: 'return_before_outward' });
});
