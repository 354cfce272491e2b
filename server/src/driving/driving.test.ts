import { describe, expect, test } from 'vitest';

import { DAY_MS, HOUR_MS, shiftDay } from '@berlina/domain/core/time';
import {
  addExpense,
  changeExpense,
  closeJob,
  getLastPosition,
  getReceipt,
  getSnapshot,
  MAX_RECEIPT_BYTES,
  removeExpense,
  sendLocations,
  startJob,
  uploadReceipt,
} from '@berlina/domain/driving/endpoints';
import { cancelJob, getJob } from '@berlina/domain/jobs/endpoints';
import { vehicles } from '@berlina/domain/registries/endpoints';

import { tinyPng } from '../../test/pictures';
import { tap } from '../../test/test-company';
import { startTestServer } from '../../test/test-server';
import { sql } from '../core/database';
import { forgetOldPositions } from './positions';

const berlina = await startTestServer();
const fuel = { type: 'fuel', amountCents: 4000 };
const fromNow = (ms: number) => new Date(Date.now() + ms).toISOString();

async function assignedJob() {
  const company = await berlina.newCompany();
  const job = await company.addAssignedJob({ paymentMethod: 'cash' });
  const action = (report) => ({ params: job, body: { ...tap(), vehicleId: job.vehicleId, ...report } });
  return {
    ...company,
    job,
    action,
    report: (endpoint, report) => company.driver.call(endpoint, action(report)),
    stored: () => company.owner.call(getJob, { params: job }),
  };
}

describe('start and close', () => {
  test('record the facts, the payment and the odometer, and leave the plan’s version alone', async () => {
    const { job, owner, report, stored } = await assignedJob();
    await report(startJob, { startKm: 10_000 });
    await report(closeJob, { endKm: 10_107, paid: true, paymentMethod: 'card', receivedCents: 9000, note: 'Traffic' });

    const facts = {
      status: 'closed',
      endKm: 10_107,
      paid: true,
      paymentMethod: 'card',
      receivedCents: 9000,
      driverNote: 'Traffic',
    };
    expect(await stored()).toMatchObject({ ...facts, version: job.version });
    expect(await owner.call(vehicles.get, { params: { id: job.vehicleId } })).toMatchObject({ odometerKm: 10_107 });
  });

  test('reject a close below the start kilometres, and one before any start', async () => {
    const { driver, action, report } = await assignedJob();
    expect(await driver.refusal(closeJob, action({ endKm: 9990 }))).toMatchObject({
      status: 422,
      code: 'job_not_started',
    });
    await report(startJob, { startKm: 10_000 });
    expect(await driver.refusal(closeJob, action({ endKm: 9990 }))).toMatchObject({
      status: 422,
      code: 'end_km_below_start',
    });
  });

  test('apply an action once, however often and however late it comes', async () => {
    const { driver, action, report, stored } = await assignedJob();
    const start = action({ startKm: 100 });
    await Promise.all([driver.call(startJob, start), driver.call(startJob, start)]);
    await report(closeJob, { endKm: 200 });
    expect(await driver.call(startJob, start)).toEqual({ actionId: start.body.actionId, outcome: 'applied' });
    expect((await stored()).status).toBe('closed');
  });

  test('take the time of the tap, corrected for a phone whose clock is a day fast', async () => {
    const { report, stored } = await assignedJob();
    await report(startJob, { startKm: 100, at: fromNow(DAY_MS - 3 * HOUR_MS), sentAt: fromNow(DAY_MS) });
    expect((Date.now() - Date.parse((await stored()).startedAt)) / HOUR_MS).toBeCloseTo(3, 1);
  });
});

describe('while the phone was away', () => {
  test('a changed time, address or note lets the report through', async () => {
    const { job, today, editJob, report } = await assignedJob();
    await editJob(job, { pickupAt: `${today}T18:00`, pickupAddress: 'Linate', notes: 'Gate 2' });
    expect(await report(startJob, { startKm: 100 })).toMatchObject({ outcome: 'applied' });
  });

  test.each([
    ['cancelled the job', ({ owner, job }) => owner.call(cancelJob, { params: job, body: {} })],
    ['changed its driver', ({ owner, job, editJob }) => editJob(job, { driverId: owner.id })],
    [
      'changed its vehicle',
      async ({ job, editJob, addVehicle }) => editJob(job, { vehicleId: (await addVehicle()).id }),
    ],
  ])('the report and the later ones are held if the office %s', async (_, officeChange) => {
    const setting = await assignedJob();
    const { status } = await officeChange(setting);
    for (const [endpoint, figures] of [
      [startJob, { startKm: 100 }],
      [addExpense, fuel],
      [closeJob, { endKm: 200 }],
    ]) {
      expect(await setting.report(endpoint, figures)).toMatchObject({ outcome: 'held' });
    }
    expect(await setting.stored()).toMatchObject({ status, startKm: null, needsReview: true });
  });

  test('a job that was never this driver’s is denied', async () => {
    const { addMember, action } = await assignedJob();
    expect(await (await addMember()).refusal(startJob, action({ startKm: 1 }))).toMatchObject({
      status: 403,
      code: 'access_denied',
    });
  });
});

describe('expenses', () => {
  test.each([
    [0, 422],
    [1, 200],
    [1_000_000, 200],
    [1_000_001, 422],
  ])('of %i cents on a closed job get a %i', async (amountCents, status) => {
    const { driver, addClosedJob } = await berlina.newCompany();
    const response = await driver.send(addExpense, {
      params: await addClosedJob(),
      body: { ...tap(), ...fuel, amountCents },
    });
    expect(response.status).toBe(status);
  });

  test('can be corrected until they are settled', async () => {
    const { driver, action, report } = await assignedJob();
    const { actionId: expenseId } = await report(addExpense, fuel);
    await report(changeExpense, { expenseId, type: 'toll', amountCents: 740 });
    await berlina.db.run(sql`update expenses set settled_at = now() where id = ${expenseId}`);

    expect(await driver.refusal(removeExpense, action({ expenseId }))).toMatchObject({ code: 'expense_settled' });
    const { parts } = await driver.call(getSnapshot);
    expect(parts.flatMap(({ content }) => content.expenses)).toMatchObject([
      { type: 'toll', amountCents: 740, settled: true },
    ]);
  });

  test('take a receipt only if it is a picture within the limit', async () => {
    const { driver, owner, report } = await assignedJob();
    const params = { id: (await report(addExpense, fuel)).actionId };
    const upload = (...bytes) => ({ params, raw: new Blob(bytes, { type: 'image/jpeg' }) });

    expect(await driver.refusal(uploadReceipt, upload('<svg width="1" height="1"/>'))).toMatchObject({
      code: 'not_a_picture',
    });
    expect(await driver.refusal(uploadReceipt, upload(tinyPng, Buffer.alloc(MAX_RECEIPT_BYTES)))).toMatchObject({
      status: 413,
    });
    await driver.call(uploadReceipt, upload(tinyPng));
    expect((await owner.send(getReceipt, { params })).headers.get('content-type')).toBe('image/png');
  });
});

describe('the snapshot', () => {
  test('holds the last 15 days, any older job still open, and all that is ahead', async () => {
    const { driver, today, addAssignedJob, addClosedJob } = await berlina.newCompany();
    const on = (days: number) => ({ pickupAt: `${shiftDay(today, days)}T10:00` });
    await addClosedJob(on(-17));
    const expected = [await addClosedJob(on(-14)), await addAssignedJob(on(-40)), await addAssignedJob(on(60))];

    const { parts } = await driver.call(getSnapshot);
    expect(new Set(parts.flatMap(({ content }) => content.jobs.map(({ id }) => id)))).toEqual(
      new Set(expected.map(({ id }) => id)),
    );
  });

  test('leaves out the days that the phone already has', async () => {
    const { driver, today, addAssignedJob } = await assignedJob();
    const have = (await driver.call(getSnapshot)).parts[0].digest;
    const added = await addAssignedJob({ pickupAt: `${shiftDay(today, 3)}T10:00` });
    const { parts } = await driver.call(getSnapshot, { query: { have } });
    expect(parts).toMatchObject([{ digest: have, content: null }, { content: { jobs: [{ id: added.id }] } }]);
  });

  test('sends only the job that changed among today’s', async () => {
    const { driver, today, addAssignedJob, editJob } = await berlina.newCompany();
    await addAssignedJob({ pickupAt: `${today}T10:00` });
    const job = await addAssignedJob({ pickupAt: `${today}T12:00` });
    const have = (await driver.call(getSnapshot)).parts.map(({ digest }) => digest).join('.');
    await editJob(job, { notes: 'Gate 2' });

    const { parts } = await driver.call(getSnapshot, { query: { have } });
    expect(parts.flatMap(({ content }) => content?.jobs ?? [])).toMatchObject([{ id: job.id, notes: 'Gate 2' }]);
  });
});

test('positions show the office the latest of a started job, and are gone after 30 days', async () => {
  const { job, driver, owner, report } = await assignedJob();
  await report(startJob, { startKm: 100 });
  const pings = [2, 1].map((hours) => ({ jobId: job.id, lat: 45 + hours, lng: 9, at: fromNow(-hours * HOUR_MS) }));
  await driver.call(sendLocations, { body: { pings } });
  expect(await owner.call(getLastPosition, { params: job })).toEqual({
    position: { lat: 46, lng: 9, at: pings[1].at },
  });

  await berlina.db.run(sql`update location_pings set at = at - interval '30 days' where job_id = ${job.id}`);
  await forgetOldPositions.run(berlina.parts);
  expect(await owner.call(getLastPosition, { params: job })).toEqual({ position: null });
});

test.each([
  ['fast', DAY_MS],
  ['slow', -40 * DAY_MS],
])('a position’s time is corrected for a phone whose clock is %s', async (_, clockError) => {
  const { job, driver, owner, report } = await assignedJob();
  await report(startJob, { startKm: 100 });
  const pings = [{ jobId: job.id, lat: 45, lng: 9, at: fromNow(clockError - 3 * HOUR_MS) }];
  await driver.call(sendLocations, { body: { pings, sentAt: fromNow(clockError) } });

  const { position } = await owner.call(getLastPosition, { params: job });
  expect((Date.now() - Date.parse(position.at)) / HOUR_MS).toBeCloseTo(3, 1);
});
