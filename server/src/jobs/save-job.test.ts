import { describe, expect, test } from 'vitest';

import { closeJob, startJob } from '@berlina/domain/driving/endpoints';
import {
  amendCancellation,
  cancelJob,
  createJob,
  getJob,
  listJobHistory,
  listJobsOfDay,
  updateJob,
} from '@berlina/domain/jobs/endpoints';
import { createAbsence } from '@berlina/domain/planning/endpoints';

import { tap } from '../../test/test-company';
import { startTestServer } from '../../test/test-server';
import { sql } from '../core/database';

const berlina = await startTestServer();

test('is assigned with a driver and a vehicle, and unassigned once the driver is removed', async () => {
  const company = await berlina.newCompany();
  const job = await company.addAssignedJob();
  expect(job.status).toBe('assigned');
  expect((await company.editJob(job, { driverId: null })).status).toBe('unassigned');
});

test('numbers jobs in sequence for each year', async () => {
  const company = await berlina.newCompany();
  const references = [];
  for (const pickupAt of ['2027-12-31T23:30', '2028-01-01T00:30', '2027-06-01T09:00']) {
    references.push((await company.addJob({ pickupAt })).reference);
  }
  expect(references).toEqual(['27-0001', '28-0001', '27-0002']);
});

test('lists a day by the company’s clock', async () => {
  const company = await berlina.newCompany({ timeZone: 'America/St_Johns' });
  for (const pickupAt of ['2027-01-14T23:59', '2027-01-15T00:00', '2027-01-14T00:00'])
    await company.addJob({ pickupAt });

  const { items } = await company.owner.call(listJobsOfDay, { query: { date: '2027-01-14' } });
  expect(items.map((job) => job.pickupAt)).toEqual(['2027-01-14T00:00:00-03:30', '2027-01-14T23:59:00-03:30']);
});

test.each([
  [{ passengerCount: 5 }, 422, 'too_many_passengers'],
  [{ pickupAt: '2027-03-28T02:30' }, 422, 'time_skipped'],
  [{ pickupAt: '2027-10-31T02:30' }, 422, 'time_repeated'],
  [{ flightNumber: 'Lufthansa' }, 422, 'invalid_fields'],
  [{ notes: 'a\0b' }, 422, 'invalid_fields'],
  [{ passengerCount: 'two' }, 400, 'malformed'],
])('refuses a plan with %o', async (edits, status, code) => {
  const company = await berlina.newCompany();
  const body = { ...(await company.addAssignedJob()), ...edits };
  expect(await company.owner.refusal(createJob, { body })).toMatchObject({ status, code });
});

test('takes a flight number as typed, and a repeated hour with its offset', async () => {
  const company = await berlina.newCompany();
  const job = await company.addJob({ flightNumber: 'ba 578', pickupAt: '2027-10-31T02:30+01:00' });
  expect(job).toMatchObject({ flightNumber: 'BA578', pickupAt: '2027-10-31T02:30:00+01:00' });
});

test('refuses a save over a colleague’s newer change', async () => {
  const company = await berlina.newCompany();
  const job = await company.addJob();
  await company.editJob(job, { notes: 'Child seat' });
  const refusal = await company.owner.refusal(updateJob, { params: job, body: job });
  expect(refusal).toMatchObject({ status: 409, code: 'stale_version' });
  expect(refusal.details).toMatchObject({ changedBy: 'Giulia Bianchi', job: { notes: 'Child seat', version: 2 } });
});

test('cancels a job once, and lets its fee be agreed afterwards', async () => {
  const { owner, addJob } = await berlina.newCompany();
  const call = { params: await addJob(), body: { reason: 'Flight cancelled' } };
  expect(await owner.call(cancelJob, call)).toMatchObject({ status: 'cancelled', cancelReason: 'Flight cancelled' });
  expect(await owner.refusal(cancelJob, call)).toMatchObject({ code: 'job_finished' });
  const amended = await owner.call(amendCancellation, { ...call, body: { feeCents: 4000 } });
  expect(amended).toMatchObject({ status: 'cancelled', cancellationFeeCents: 4000 });
});

test('denies a driver another driver’s job, in their language', async () => {
  const company = await berlina.newCompany();
  const other = await company.addMember();
  const refusal = await other.refusal(getJob, {
    params: await company.addAssignedJob(),
    headers: { 'accept-language': 'it' },
  });
  expect(refusal).toEqual({ status: 403, code: 'access_denied', message: 'Accesso negato' });
});

test('keeps a disabled driver and an archived vehicle on their job, but puts them on no other', async () => {
  const company = await berlina.newCompany();
  const job = await company.addAssignedJob();
  await berlina.db.run(sql`update members set status = 'disabled' where id = ${job.driverId}`);
  await berlina.db.run(sql`update vehicles set archived = true where id = ${job.vehicleId}`);

  expect(await company.editJob(job, { notes: 'Child seat' })).toMatchObject({ status: 'assigned' });
  const refuse = async (edits: object) =>
    (await company.owner.refusal(createJob, { body: { ...job, ...edits } })).fields;
  expect(await refuse({ vehicleId: null })).toEqual({ driverId: 'disabled_on_job' });
  expect(await refuse({ driverId: null })).toEqual({ vehicleId: 'archived_on_job' });
});

test('takes an invited driver or the owner as the driver', async () => {
  const company = await berlina.newCompany();
  await berlina.db.run(sql`update members set status = 'invited' where id = ${company.driver.id}`);
  for (const { id } of [company.driver, company.owner]) {
    expect(await company.addAssignedJob({ driverId: id })).toMatchObject({ status: 'assigned', driverId: id });
  }
});

describe('conflicts', () => {
  test.each([
    ['11:00', null, null, 409],
    ['09:00', null, null, 409],
    ['11:01', null, null, 200],
    ['12:59', null, 180, 409],
    ['13:00', null, 180, 200],
    ['07:00', 181, null, 409],
    ['07:00', 180, null, 200],
  ])('a job at %s for %s min beside one at 10:00 for %s min gives %i', async (time, minutes, otherMinutes, status) => {
    const company = await berlina.newCompany();
    const other = await company.addAssignedJob({ pickupAt: '2031-05-05T10:00', durationMinutes: otherMinutes });
    const body = { ...other, pickupAt: `2031-05-05T${time}`, durationMinutes: minutes };
    expect((await company.owner.send(createJob, { body })).status).toBe(status);
  });

  test('names the job and what is shared, and once overridden stays quiet until the job moves', async () => {
    const { owner, addAssignedJob } = await berlina.newCompany();
    const other = await addAssignedJob({ pickupAt: '2031-05-05T10:00' });
    const body = { ...other, driverId: owner.id };
    expect(await owner.refusal(createJob, { body })).toMatchObject({
      code: 'schedule_conflict',
      message: expect.stringContaining(other.reference),
      details: { jobs: [{ id: other.id, driverName: null, vehiclePlate: 'GH482KL' }] },
    });

    const job = await owner.call(createJob, { body: { ...body, overrideConflicts: true } });
    const priced = await owner.call(updateJob, { params: job, body: { ...job, priceCents: 9000 } });
    const moved = { params: job, body: { ...priced, pickupAt: '2031-05-05T10:15' } };
    expect(await owner.refusal(updateJob, moved)).toMatchObject({ code: 'schedule_conflict' });
    await owner.call(cancelJob, { params: other, body: {} });
    expect((await owner.send(updateJob, moved)).status).toBe(200);
  });

  test('lets only one through when several people assign a driver at once', async () => {
    const { owner, driver, addJob } = await berlina.newCompany();
    const jobs = await Promise.all(Array.from({ length: 6 }, () => addJob()));
    const replies = await Promise.all(
      jobs.map((job) => owner.send(updateJob, { params: job, body: { ...job, driverId: driver.id } })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409, 409]);
  });

  test('warns of a driver who is away, also when the job only runs into their first day', async () => {
    const { owner, driver, addJob } = await berlina.newCompany();
    const away = { driverId: driver.id, firstDay: '2031-05-06', lastDay: '2031-05-08', reason: 'sick' };
    await owner.call(createAbsence, { body: away });
    const body = { ...(await addJob({ pickupAt: '2031-05-05T23:30', durationMinutes: 60 })), driverId: driver.id };

    const { details } = await owner.refusal(createJob, { body });
    expect(details).toMatchObject({ jobs: [], absences: [{ name: 'Marco Conti', lastDay: away.lastDay }] });
    expect((await owner.send(createJob, { body: { ...body, overrideConflicts: true } })).status).toBe(200);
  });
});

describe('a job that the driver has started', () => {
  async function startedJob() {
    const company = await berlina.newCompany();
    const job = await company.addAssignedJob({ paymentMethod: 'cash' });
    await company.driver.call(startJob, { params: job, body: { ...tap(), startKm: 48_210 } });
    return { ...company, job };
  }

  test('stays started when it is moved from a form that was opened before', async () => {
    const { owner, job } = await startedJob();
    const moved = await owner.call(updateJob, { params: job, body: { ...job, pickupAt: '2031-05-05T15:15' } });
    expect(moved).toMatchObject({ status: 'started', startKm: 48_210 });
  });

  test('asks before a change of vehicle, and moves the start into the history', async () => {
    const { owner, job, addVehicle } = await startedJob();
    const body = { ...job, vehicleId: (await addVehicle()).id };
    expect(await owner.refusal(updateJob, { params: job, body })).toMatchObject({
      status: 409,
      code: 'crew_under_way',
    });

    const changed = await owner.call(updateJob, { params: job, body: { ...body, reassignStarted: true } });
    expect(changed).toMatchObject({ status: 'assigned', startKm: null, startedAt: null });
    const { items } = await owner.call(listJobHistory, { params: job });
    expect(items.map(({ kind, memberName }) => `${memberName} ${kind}`)).toEqual([
      'Giulia Bianchi edited',
      'Marco Conti started',
      'Giulia Bianchi created',
    ]);
    expect(items[0].changes).toContainEqual({ field: 'startKm', from: 48_210, to: null });
  });

  test('once closed takes a price and keeps what the driver recorded, but takes no other crew', async () => {
    const { owner, driver, job } = await startedJob();
    await driver.call(closeJob, { params: job, body: { ...tap(), endKm: 48_317, paid: true } });

    const priced = await owner.call(updateJob, { params: job, body: { ...job, paid: undefined, priceCents: 9000 } });
    expect(priced).toMatchObject({ status: 'closed', endKm: 48_317, paid: true, priceCents: 9000 });
    const body = { ...priced, driverId: owner.id, overrideConflicts: true };
    expect(await owner.refusal(updateJob, { params: job, body })).toMatchObject({ code: 'job_finished' });
  });
});
