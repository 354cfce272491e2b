import { expect, test } from 'vitest';

import { monthOf, shiftDay } from '@berlina/domain/core/time';
import { addExpense, closeJob, reportArrival, sendLocations, startJob } from '@berlina/domain/driving/endpoints';
import { cancelJob, getJob, listJobHistory } from '@berlina/domain/jobs/endpoints';
import {
  closeForDriver,
  correctExpense,
  correctJob,
  enterExpense,
  exportMonthlyReport,
  getJobRecord,
  getMonthlyReport,
  reopenJob,
  reviewHeldReport,
  settleExpenses,
} from '@berlina/domain/records/endpoints';
import { vehicles } from '@berlina/domain/registries/endpoints';

import { tap } from '../../test/test-company';
import { startTestServer } from '../../test/test-server';

const berlina = await startTestServer();
const fuel = { type: 'fuel', amountCents: 4000 };

async function startedJob(plan = {}) {
  const company = await berlina.newCompany();
  const params = await company.addAssignedJob(plan);
  const report = (endpoint, figures) =>
    company.driver.call(endpoint, { params, body: { ...tap(), vehicleId: params.vehicleId, ...figures } });
  const office = (endpoint, body?) => company.owner.call(endpoint, { params, body });
  const review = (accept: boolean, actionCount: number) =>
    office(reviewHeldReport, { driverId: company.driver.id, accept, actionCount });
  await report(startJob, { startKm: 100 });
  return { ...company, job: params, report, office, review };
}

test('the office closes, corrects and reopens a job, each in its history, and the odometer follows', async () => {
  const { job, owner, office } = await startedJob();
  const odometer = async () => (await owner.call(vehicles.get, { params: { id: job.vehicleId } })).odometerKm;

  await office(closeForDriver, { endKm: 900 });
  expect(await office(correctJob, { endKm: 190 })).toMatchObject({ status: 'closed', startKm: 100, endKm: 190 });
  expect(await odometer()).toBe(190);
  await expect(office(correctJob, { startKm: 200 })).rejects.toThrow('end_km_below_start');
  await expect(office(correctJob, { closedAt: '2020-01-01T10:00' })).rejects.toThrow('ends_before_start');

  expect(await office(reopenJob)).toMatchObject({ status: 'started', endKm: null });
  expect((await office(listJobHistory)).items.map(({ kind }) => kind)).toEqual(
    expect.arrayContaining(['closed', 'corrected', 'reopened']),
  );
});

test.each([
  [200, 'applied'],
  [207, 'held'],
])('after the office closed at 200 km, the driver’s close at %i is %s', async (endKm, outcome) => {
  const { office, report } = await startedJob();
  await office(closeForDriver, { endKm: 200 });
  expect(await report(closeJob, { endKm })).toMatchObject({ outcome });
  expect(await office(getJob)).toMatchObject({ status: 'closed', endKm: 200 });
});

test('accepting a held report gives the job back to its driver, with the start that reassigning had undone', async () => {
  const { job, driver, owner, editJob, report, review } = await startedJob();
  await editJob(job, { driverId: owner.id });
  await report(closeJob, { endKm: 200 });
  await report(addExpense, fuel);

  await expect(review(true, 1)).rejects.toThrow('figures_changed');
  expect(await review(true, 2)).toMatchObject({
    status: 'closed',
    driverId: driver.id,
    startKm: 100,
    endKm: 200,
    needsReview: false,
  });
});

test('discarding a held report leaves the job as the office had it, and keeps the expenses', async () => {
  const { office, report, review } = await startedJob();
  await office(cancelJob, {});
  await report(addExpense, fuel);
  await report(closeJob, { endKm: 200 });

  expect(await review(false, 2)).toMatchObject({ status: 'cancelled', endKm: null });
  expect(await office(getJobRecord)).toMatchObject({ held: [], expenses: [fuel] });
});

test('the monthly report adds up a driver’s and a vehicle’s work, and settling clears what is owed', async () => {
  const { job, today, driver, owner, office, editJob, report } = await startedJob();
  await editJob(job, { pickupAt: `${today}T08:00` });
  await office(closeForDriver, { endKm: 207, startedAt: `${today}T08:00`, closedAt: `${today}T09:30` });
  const { actionId: id } = await report(addExpense, fuel);
  await owner.call(correctExpense, { params: { id }, body: { ...fuel, amountCents: 4550 } });
  await owner.call(enterExpense, { body: { jobId: job.id, type: 'toll', amountCents: 740, paidBy: 'company' } });

  const month = monthOf(today);
  const rows = async (by) => (await owner.call(getMonthlyReport, { query: { month, by } })).items;
  expect(await rows('vehicle')).toMatchObject([
    { name: job.vehiclePlate, jobs: 1, minutes: 90, km: 107, totalCents: 5290 },
  ]);
  const csv = await (await owner.send(exportMonthlyReport, { query: { month, by: 'driver' } })).text();
  expect(csv).toContain('Marco Conti,1,1.50,107,45.50,7.40,0.00,0.00,52.90,45.50');

  expect(await owner.refusal(settleExpenses, { body: { driverId: driver.id, month, owedCents: 4000 } })).toMatchObject({
    status: 409,
  });
  await owner.call(settleExpenses, { body: { driverId: driver.id, month, owedCents: 4550 } });
  expect(await rows('driver')).toMatchObject([{ totalCents: 5290, owedCents: 0 }]);
});

test('accepting a held Close keeps the start that the office corrected, and sets the odometer', async () => {
  const { job, today, owner, office, report, review } = await startedJob();
  await office(closeForDriver, { startKm: 1000, endKm: 1900, closedAt: `${shiftDay(today, 2)}T12:00` });
  await report(closeJob, { endKm: 1090 });

  expect(await review(true, 1)).toMatchObject({ startKm: 1000, endKm: 1090 });
  expect(await owner.call(vehicles.get, { params: { id: job.vehicleId } })).toMatchObject({ odometerKm: 1090 });
});

test('accepted kilometres go to the vehicle that was driven, whichever a later expense names', async () => {
  const { job, addVehicle, editJob, report, review } = await startedJob();
  const { id: vehicleId } = await addVehicle();
  await editJob(job, { vehicleId, reassignStarted: true });
  await report(closeJob, { endKm: 200 });
  await report(addExpense, { ...fuel, vehicleId });
  expect(await review(true, 2)).toMatchObject({ vehicleId: job.vehicleId, startKm: 100, endKm: 200 });
});

test('a Close below the start that the office closed with is held', async () => {
  const { office, report, review } = await startedJob();
  await office(closeForDriver, { startKm: 500 });
  expect(await report(closeJob, { endKm: 200 })).toMatchObject({ outcome: 'held' });
  expect(await review(true, 1)).toMatchObject({ startKm: 100, endKm: 200 });
});

test('accepting a report does not bring back a Close that the office reopened', async () => {
  const { office, report, review } = await startedJob();
  await report(closeJob, { endKm: 200 });
  await office(reopenJob);
  await office(cancelJob, {});
  await report(reportArrival, {});
  expect(await review(true, 1)).toMatchObject({ status: 'started', startKm: 100, endKm: null });
});

test('an owner who closed their own job from the office has their phone’s report held', async () => {
  const { owner, addAssignedJob } = await berlina.newCompany();
  const params = await addAssignedJob({ driverId: owner.id });
  await owner.call(closeForDriver, { params, body: { startKm: 100, endKm: 200 } });
  expect(await owner.call(closeJob, { params, body: { ...tap(), endKm: 207 } })).toMatchObject({ outcome: 'held' });
});

test('the reply to a position tells the phone that the office has closed its job', async () => {
  const { job, driver, office } = await startedJob();
  const ping = () => driver.call(sendLocations, { body: { jobId: job.id, lat: 45, lng: 9, at: tap().at } });
  expect(await ping()).toMatchObject({ isJobOver: false });
  await office(closeForDriver, {});
  expect(await ping()).toMatchObject({ isJobOver: true });
});
