import ExcelJS from 'exceljs';
import JSZip from 'jszip';
import { describe, expect, test } from 'vitest';

import { DEMO_PASSWORD } from '@berlina/dev/logins';
import { updateCompany } from '@berlina/domain/accounts/company';
import { deleteAccount } from '@berlina/domain/accounts/endpoints';
import { disableMember } from '@berlina/domain/accounts/team';
import {
  createDraft,
  creditInvoice,
  deleteDraft,
  issueInvoice,
  markInvoicePaid,
  updateDraft,
} from '@berlina/domain/billing/invoice-endpoints';
import { exportForAccountant } from '@berlina/domain/billing/to-invoice';
import { addExpense, closeJob, startJob } from '@berlina/domain/driving/endpoints';
import { cancelJob, getJob, listJobHistory, sendConfirmation } from '@berlina/domain/jobs/endpoints';
import { closeForDriver, reviewHeldReport } from '@berlina/domain/records/endpoints';
import { mergeInto, suppliers, vehicles } from '@berlina/domain/registries/endpoints';

import { tap } from '../test/test-company';
import { startTestServer } from '../test/test-server';
import { sql } from './core/database';

// Where a change in one area meets the rules of another.

const berlina = await startTestServer({ DAILY_MAIL_LIMIT: '1' });
const { db } = berlina;
const formFor = ({ id, clientId }) => ({ clientId, jobIds: [id] });

describe('a draft', () => {
  test('is not issued for another total than the office saw, when a toll arrives late', async () => {
    const { owner, driver, addClosedJob } = await berlina.newCompany();
    const job = await addClosedJob({ priceCents: 10_000 });
    const body = { ...formFor(job), rebilledJobIds: [job.id] };
    const addToll = () => driver.call(addExpense, { params: job, body: { ...tap(), type: 'toll', amountCents: 370 } });
    await addToll();
    const { id } = await owner.call(createDraft, { body });
    await addToll();

    expect(await owner.refusal(issueInvoice, { body: { id } })).toMatchObject({ code: 'draft_outdated' });
    await owner.call(updateDraft, { params: { id }, body });
    expect(await owner.call(issueInvoice, { body: { id } })).toMatchObject({ sequence: 1, netCents: 10_740 });
  });

  test('of a cancellation fee does not turn into the full fare when the driver’s report is accepted', async () => {
    const { owner, driver, addAssignedJob } = await berlina.newCompany();
    const params = await addAssignedJob({ priceCents: 10_000 });
    await owner.call(cancelJob, { params, body: { feeCents: 3000 } });
    const { id } = await owner.call(createDraft, { body: formFor(params) });
    await driver.call(startJob, { params, body: { ...tap(), startKm: 100 } });
    await driver.call(closeJob, { params, body: { ...tap(), endKm: 150 } });
    await owner.call(reviewHeldReport, { params, body: { driverId: driver.id, accept: true, actionCount: 2 } });

    expect(await owner.refusal(issueInvoice, { body: { id } })).toMatchObject({ code: 'draft_outdated' });
  });

  test('and a merge of its client at the same moment take turns, where they would deadlock', async () => {
    const { owner, addClient, addClosedJob } = await berlina.newCompany();
    const [kept, job] = [await addClient(), await addClosedJob({ priceCents: 10_000 })];
    const blocked = () =>
      db.run(sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`);

    // The draft gets the job and wants the client, while the merge has the client and wants the job.
    const calls = await db.transaction(async (tx) => {
      await tx.run(sql`select from jobs where id = ${job.id} for update`);
      const drafting = owner.send(createDraft, { body: formFor(job) });
      await expect.poll(blocked).toBe(1);
      const merging = owner.send(mergeInto('clients'), { params: kept, body: { duplicateId: job.clientId } });
      await expect.poll(blocked).toBe(2);
      return [drafting, merging];
    });
    expect(await Promise.all(calls)).toMatchObject([{ status: expect.toBeOneOf([200, 404]) }, { status: 200 }]);
    expect(await owner.call(getJob, { params: job })).toMatchObject({ clientId: kept.id });
  });
});

test('a job that was paid in advance stays paid when its draft is deleted or its unpaid invoice credited', async () => {
  const { owner, addClosedJob } = await berlina.newCompany();
  const job = await addClosedJob({ priceCents: 10_000, paymentMethod: 'invoice', paid: true });
  await owner.call(deleteDraft, { params: await owner.call(createDraft, { body: formFor(job) }) });
  await owner.call(creditInvoice, { params: await owner.call(issueInvoice, { body: formFor(job) }), body: {} });
  expect(await owner.call(getJob, { params: job })).toMatchObject({ paid: true, invoiceId: null });
});

test('cash that a driver reports for a job whose invoice is already paid is held for review', async () => {
  const { owner, driver, today, addAssignedJob } = await berlina.newCompany();
  const params = await addAssignedJob({ priceCents: 10_000 });
  await owner.call(closeForDriver, { params, body: {} });
  const invoice = await owner.call(issueInvoice, { body: formFor(params) });
  await owner.call(markInvoicePaid, { params: invoice, body: { paidOn: today } });

  const body = { ...tap(), endKm: 150, paid: true, paymentMethod: 'cash' } as const;
  expect(await driver.call(closeJob, { params, body })).toMatchObject({ outcome: 'held' });
  expect(await owner.call(getJob, { params })).toMatchObject({ paymentMethod: 'invoice' });
});

test('the accountant’s sheet names the currency that an invoice was issued in', async () => {
  const { owner, today, addClosedJob } = await berlina.newCompany();
  await owner.call(issueInvoice, { body: formFor(await addClosedJob({ priceCents: 10_000 })) });
  await owner.call(updateCompany, { body: { ...owner.caller.company, currency: 'CHF' } });

  const response = await owner.send(exportForAccountant, { query: { from: today, to: '2099-12-31' } });
  const { files } = await JSZip.loadAsync(await response.arrayBuffer());
  const book = await new ExcelJS.Workbook().xlsx.load(await files['Invoices.xlsx'].async('arraybuffer'));
  expect(book.worksheets[0].getRow(2).values).toContain('EUR');
});

test('at the daily mail limit a supplier’s job can still be cancelled, and its history says who wasn’t told', async () => {
  const { owner, addJob } = await berlina.newCompany();
  const supplier = await owner.call(suppliers.create, { body: { name: 'Lario Limo', email: 'lario@example.test' } });
  const params = await addJob({ supplierId: supplier.id });

  expect(await owner.call(cancelJob, { params, body: {} })).toMatchObject({ status: 'cancelled' });
  expect((await owner.call(listJobHistory, { params })).items[0]).toMatchObject({ kind: 'supplierNotMailed' });
});

test('a job that a colleague has just cancelled is not confirmed to its client', async () => {
  const { owner, addJob } = await berlina.newCompany();
  const params = await owner.call(cancelJob, { params: await addJob(), body: {} });
  const body = { to: 'client@example.test' };
  expect(await owner.refusal(sendConfirmation, { params, body })).toMatchObject({ code: 'job_finished' });
});

test.each([true, false])(
  'no job waits for a disabled driver to see that it isn’t theirs (unassigning: %s)',
  async (unassignJobs) => {
    const { owner, driver, addAssignedJob, editJob } = await berlina.newCompany();
    const [takenBefore, upcoming] = [await editJob(await addAssignedJob(), { driverId: null }), await addAssignedJob()];
    await owner.call(disableMember, { params: driver, body: { unassignJobs } });

    expect(await owner.call(getJob, { params: takenBefore })).toMatchObject({ alertUnseen: false });
    expect(await owner.call(getJob, { params: upcoming })).toMatchObject({ alertUnseen: !unassignJobs });
  },
);

test('deleting an account takes its address out of the record of sent mail', async () => {
  const { id, owner, driver, addJob } = await berlina.newCompany();
  const mails = () => db.all(sql`select status, recipient from outgoing_mail where company_id = ${id}`);
  await owner.call(sendConfirmation, { params: await addJob(), body: { to: driver.email } });
  await expect.poll(mails).toEqual([{ status: 'sent', recipient: driver.email }]);

  await driver.call(deleteAccount, { body: { password: DEMO_PASSWORD } });
  expect(await mails()).toEqual([{ status: 'sent', recipient: driver.name }]);
});

test('a closing time that the office mistyped into the future does not freeze the odometer', async () => {
  const { owner, addAssignedJob, addClosedJob } = await berlina.newCompany();
  const body = { endKm: 48_000, closedAt: '2099-01-01T10:00' };
  await owner.call(closeForDriver, { params: await addAssignedJob(), body });
  const { vehicleId, endKm } = await addClosedJob();
  expect(await owner.call(vehicles.get, { params: { id: vehicleId } })).toMatchObject({ odometerKm: endKm });
});
