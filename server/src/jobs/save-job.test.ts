import { expect, test } from 'vitest';

import { cancelJob, createJob, getJob, listJobsOfDay, updateJob } from '@berlina/domain/jobs/endpoints';

import { startTestServer } from '../../test/test-server';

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
});

test('cancels a job once', async () => {
  const { owner, addJob } = await berlina.newCompany();
  const call = { params: await addJob(), body: { reason: 'Flight cancelled' } };
  expect(await owner.call(cancelJob, call)).toMatchObject({ status: 'cancelled', cancelReason: 'Flight cancelled' });
  expect(await owner.refusal(cancelJob, call)).toMatchObject({ code: 'job_finished' });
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
