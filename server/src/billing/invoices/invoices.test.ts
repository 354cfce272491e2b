import { describe, expect, test } from 'vitest';

import {
  createDraft,
  creditInvoice,
  deleteDraft,
  getInvoice,
  issueInvoice,
  listInvoices,
  markInvoicePaid,
  updateDraft,
} from '@berlina/domain/billing/invoice-endpoints';
import { updateBillingSettings } from '@berlina/domain/billing/settings';
import { draftPeriod, getBalances, getClientBalances, getMonthEnd } from '@berlina/domain/billing/to-invoice';
import { shiftDay } from '@berlina/domain/core/time';
import { addExpense } from '@berlina/domain/driving/endpoints';
import { cancelJob } from '@berlina/domain/jobs/endpoints';

import { expectInvoicesNumberedUpTo, raceIssues } from '../../../test/invoice-numbers';
import { tap, type TestCompany } from '../../../test/test-company';
import { startTestServer } from '../../../test/test-server';
import { sql } from '../../core/database';

const berlina = await startTestServer();
const twin = await startTestServer({ DATABASE_URL: berlina.parts.settings.databaseUrl });
const { db } = berlina;

async function formFor(company: TestCompany, ...plans: object[]) {
  const jobs = await Promise.all(plans.map((plan) => company.addClosedJob({ priceCents: 10_000, ...plan })));
  return { clientId: String(jobs[0]?.clientId), jobIds: jobs.map(({ id }) => id) };
}

async function issueOne(company: TestCompany, order = {}) {
  return company.owner.call(issueInvoice, { body: { ...(await formFor(company, {})), ...order } });
}

test('the list includes its newest invoice in full', async () => {
  const company = await berlina.newCompany();
  await issueOne(company);
  const newestInvoice = await issueOne(company);

  expect((await company.owner.call(listInvoices)).firstDocument).toEqual(newestInvoice);
});

describe('numbers', () => {
  test('start where a company arriving mid-year says, and cannot be set again', async () => {
    const company = await berlina.newCompany();
    const body = { defaultVatBasisPoints: 1000, invoicePrefix: 'ncc', nextInvoiceNumber: 148 };
    await company.owner.call(updateBillingSettings, { body });

    expect((await issueOne(company)).number).toBe(`NCC/${company.today.slice(0, 4)}/148`);
    expect(await company.owner.refusal(updateBillingSettings, { body })).toMatchObject({ code: 'numbering_started' });
  });

  test('restart with the year, and their dates go neither back nor past today', async () => {
    const company = await berlina.newCompany();
    const year = Number(company.today.slice(0, 4));
    const lastYear = { issueDate: `${year - 1}-12-31` };
    await issueOne(company, lastYear);
    expect((await issueOne(company, lastYear)).number).toBe(`FT/${year - 1}/2`);
    expect((await issueOne(company)).number).toBe(`FT/${year}/1`);

    await expect(issueOne(company, lastYear)).rejects.toThrow('issue_date_too_early');
    await expect(issueOne(company, { issueDate: shiftDay(company.today, 2) })).rejects.toThrow('date_in_future');
  });

  test('stay unbroken when 500 issues race over two servers, some repeated and some failing', async () => {
    const company = await berlina.newCompany();
    expect(await raceIssues(db, company, twin.url)).toEqual({ 200: 460, 422: 40 });
    await expectInvoicesNumberedUpTo(db, company.id, 360);
  }, 120_000);
});

describe('an invoice', () => {
  test('is made once however often it is asked for, and its jobs go on no other', async () => {
    const company = await berlina.newCompany();
    const body = await formFor(company, {}, {});
    const invoice = await company.owner.call(issueInvoice, { body });
    expect(invoice).toMatchObject({ status: 'issued', netCents: 20_000, vatCents: 2000, totalCents: 22_000 });

    expect(await company.owner.call(issueInvoice, { body })).toEqual(invoice);
    const part = { ...body, jobIds: body.jobIds.slice(1) };
    expect(await company.owner.refusal(issueInvoice, { body: part })).toMatchObject({ code: 'job_on_another_invoice' });
  });

  test('holds fares, cancellation fees, rebilled tolls and extra lines, from draft to issue', async () => {
    const company = await berlina.newCompany();
    const { owner, driver } = company;
    const job = await company.addClosedJob({ priceCents: 10_000, pickupAt: '2026-03-02T09:00' });
    for (const type of ['toll', 'parking', 'fuel'] as const) {
      await driver.call(addExpense, { params: job, body: { ...tap(), type, amountCents: 500 } });
    }
    const cancelled = await owner.call(cancelJob, { params: await company.addJob(), body: { feeCents: 3000 } });
    const form = { clientId: job.clientId, jobIds: [cancelled.id, job.id], rebilledJobIds: [job.id] };
    const draft = await owner.call(createDraft, { body: form });
    const body = { ...form, version: 1, extraLines: [{ description: 'Discount', unitPriceCents: -1000 }] };
    await owner.call(updateDraft, { params: draft, body });
    expect(await owner.refusal(updateDraft, { params: draft, body })).toMatchObject({ code: 'stale_version' });

    expect(await owner.call(issueInvoice, { body: { id: draft.id } })).toMatchObject({
      id: draft.id,
      totalCents: 14_300,
      lines: [
        { description: `${job.pickupAddress} → ${job.dropoffAddress}`, detail: '2 Mar 2026, 09:00 · Job 26-0001' },
        { description: 'Tolls and parking', unitPriceCents: 1000 },
        { description: expect.stringContaining('Cancellation fee'), unitPriceCents: 3000 },
        { description: 'Discount' },
      ],
    });
  });

  test.each([
    ['job_unpriced', [{ priceCents: null }], {}],
    ['paid_jobs_apart', [{}, { paymentMethod: 'cash', paid: true }], {}],
    ['total_out_of_range', [{}], { extraLines: [{ description: 'Discount', unitPriceCents: -20_000 }] }],
    ['exemption_code_needed', [{}], { vatBasisPoints: 0 }],
  ])('is refused with %s, leaving nothing behind', async (code, plans, order) => {
    const company = await berlina.newCompany();
    const body = { ...(await formFor(company, ...plans)), ...order };
    expect(await company.owner.refusal(issueInvoice, { body })).toMatchObject({ status: 422, code });
    expect((await company.owner.call(listInvoices)).items).toEqual([]);
  });

  test('is frozen by the database, except for merging its client and deleting its company', async () => {
    const company = await berlina.newCompany();
    const { id } = await issueOne(company);
    await expect(db.run(sql`update invoices set lines = '[]' where id = ${id}`)).rejects.toThrow('cannot be changed');
    await expect(db.run(sql`delete from invoices where id = ${id}`)).rejects.toThrow('cannot be changed');
    await expect(db.run(sql`update invoices set status = 'draft' where id = ${id}`)).rejects.toThrow('check');
    expect(await company.owner.refusal(deleteDraft, { params: { id } })).toMatchObject({ code: 'invoice_frozen' });

    await db.run(
      sql`update invoices set client_id = ${(await company.addClient({ name: 'Other' })).id} where id = ${id}`,
    );
    await db.run(sql`update companies set name = 'Renamed' where id = ${company.id}`);
    expect(await company.owner.call(getInvoice, { params: { id } })).toMatchObject({
      buyer: { name: 'Studio Ferretti' },
      seller: { name: 'Autoservizi Brera S.r.l.' },
    });
    expect(await db.run(sql`delete from companies where id = ${company.id}`)).toBe(1);
  });

  test('is undone by a credit note, which frees its jobs', async () => {
    const company = await berlina.newCompany();
    const { id, number, clientId, jobIds } = await issueOne(company);
    const note = await company.owner.call(creditInvoice, { params: { id }, body: {} });
    expect(note).toMatchObject({ kind: 'creditNote', sequence: 2, totalCents: 11_000, counterpart: { number } });
    expect(await company.owner.call(creditInvoice, { params: { id }, body: {} })).toEqual(note);

    expect(await company.owner.call(getClientBalances, { params: { id: clientId } })).toMatchObject({
      yearRevenue: [{ currency: 'EUR', cents: 0 }],
      unpaid: { count: 0 },
      toInvoice: { count: 1, cents: 10_000 },
    });
    expect(await company.owner.call(issueInvoice, { body: { clientId, jobIds } })).toMatchObject({ sequence: 3 });
  });

  test('is overdue after the client’s terms, until it is marked paid', async () => {
    const company = await berlina.newCompany();
    const { owner, today } = company;
    const { id, dueDate } = await issueOne(company, { issueDate: shiftDay(today, -40) });
    await issueOne(company);
    expect(dueDate).toBe(shiftDay(today, -10));
    expect((await owner.call(listInvoices, { query: { show: 'overdue', q: 'FERRÉTTI' } })).items).toMatchObject([
      { id },
    ]);
    expect((await owner.call(listInvoices, { query: { q: '%' } })).items).toEqual([]);
    expect(await owner.call(getBalances)).toMatchObject({
      unpaid: { amounts: [{ cents: 22_000 }] },
      overdue: { amounts: [{ cents: 11_000 }] },
    });

    await owner.call(markInvoicePaid, { params: { id }, body: { paidOn: today } });
    expect(await owner.call(getBalances)).toMatchObject({
      unpaid: { amounts: [{ cents: 11_000 }] },
      overdue: { count: 0 },
    });
  });
});

test('month end drafts a client’s priced jobs of the period, once', async () => {
  const company = await berlina.newCompany();
  const pickups = ['2026-02-28T23:59', '2026-03-01T00:00', '2026-03-31T23:59', '2026-04-01T00:00'];
  const unpriced = { pickupAt: '2026-03-10T10:00', priceCents: null };
  const { clientId } = await formFor(company, unpriced, ...pickups.map((pickupAt) => ({ pickupAt })));
  const march = { from: '2026-03-01', to: '2026-03-31' };

  await Promise.all([1, 2].map(() => company.owner.call(draftPeriod, { body: { ...march, clientId } })));
  expect(await company.owner.call(getMonthEnd, { query: march })).toMatchObject({
    clients: [{ jobCount: 1, unpricedCount: 1 }],
    drafts: [{ netCents: 20_000 }],
  });
});
