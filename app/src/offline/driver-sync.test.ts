import { describe, expect, onTestFinished, test } from 'vitest';

import { shiftDay } from '@berlina/domain/core/time';
import { startJob } from '@berlina/domain/driving/endpoints';
import { cancelJob, getJob } from '@berlina/domain/jobs/endpoints';
import { deleteExpense, getJobRecord } from '@berlina/domain/records/endpoints';
import { sql } from '@berlina/server/core/database';
import { tap } from '@berlina/server/test/test-company';
import { startTestServer } from '@berlina/server/test/test-server';

import { type Faults, startTroubledPhone } from '../../test/simulation/troubled-phone';

const berlina = await startTestServer();

const start = (startKm = 100) => ({ kind: 'start', startKm });
const close = (endKm = 200) => ({ kind: 'close', endKm, receivedCents: null, noShow: false, note: null });
const fuel = { kind: 'addExpense', type: 'fuel', amountCents: 4000, paidBy: 'driver' };

async function driverWithJobs(count: number) {
  const company = await berlina.newCompany();
  const jobs = [];
  while (jobs.length < count)
    jobs.push(await company.addAssignedJob({ pickupAt: `${shiftDay(company.today, jobs.length % 7)}T10:00` }));
  const faults: Faults = {};
  const phone = await startTroubledPhone(berlina.url, company.driver, faults);
  onTestFinished(phone.kill);
  await phone.app().syncNow();

  const shown = (job) => phone.state().jobs.find(({ id }) => id === job.id);
  const stored = (job) => company.owner.call(getJob, { params: job });
  const record = (job, report, photoName?) => phone.app().record({ job, report, photoName });
  return { company, jobs, faults, phone, shown, stored, record };
}

test('an unchanged snapshot costs a 304', async () => {
  const { phone } = await driverWithJobs(2);
  await phone.app().refresh();
  expect(phone.statuses).toEqual([200, 304]);
  expect(phone.state().jobs).toHaveLength(2);
});

test('a job’s applied actions cause one refresh, after its Close', async () => {
  const { jobs, faults, phone, record } = await driverWithJobs(1);
  const urls = [];
  faults.network = (url) => void urls.push(url);
  for (const report of [start(), { kind: 'arrive' }, fuel, close()]) {
    await record(jobs[0], report);
    await phone.app().sendNow();
  }

  await expect.poll(() => phone.state().entries).toEqual([]);
  expect(urls).toEqual(
    ['start', 'arrive', 'expenses', 'close', 'snapshot'].map((path) => expect.stringContaining(path)),
  );
});

test('a held Start shows the office’s change without another refresh being asked for', async () => {
  const { company, jobs, shown, record } = await driverWithJobs(1);
  await company.owner.call(cancelJob, { params: jobs[0], body: {} });
  await record(jobs[0], start());
  await expect.poll(() => shown(jobs[0])).toMatchObject({ crossing: 'cancelled', isWithOffice: true });
});

test('a week offline drains by itself once the network is back', async () => {
  const { company, jobs, faults, phone, record } = await driverWithJobs(60);
  faults.network = () => 'lost';
  for (const [index, job] of jobs.entries()) {
    for (const report of [start(index * 100), { kind: 'arrive' }, { kind: 'board' }, close(index * 100 + 50)])
      await record(job, report);
    await record(job, fuel, index < 40 ? phone.takePhoto() : null);
  }
  phone.kill();
  await phone.revive();
  await phone.app().syncNow();
  expect(phone.state().entries).toHaveLength(300);

  faults.network = undefined;
  await expect.poll(() => phone.state().entries.length + phone.photos.size, { timeout: 100_000 }).toBe(0);
  const totals = await berlina.db.one(sql`
    select sum(end_km - start_km) as km, (select count(*) from receipts where company_id = ${company.id}) as receipts
    from jobs where company_id = ${company.id} and status = 'closed'`);
  expect(totals).toEqual({ km: 3000, receipts: 40 });
}, 120_000);

test('a full disk refuses the action and shows nothing', async () => {
  const { jobs, faults, shown, record } = await driverWithJobs(1);
  faults.disk = () => 'full';
  await expect(record(jobs[0], start())).rejects.toMatchObject({ code: 'device_storage_full' });
  expect(shown(jobs[0]).status).toBe('assigned');
});

test('the next Start is prefilled from a Close that is still waiting', async () => {
  const { jobs, faults, phone, record } = await driverWithJobs(1);
  faults.network = () => 'login page';
  await record(jobs[0], start());
  await record(jobs[0], close(317));
  await phone.app().syncNow();
  expect(phone.state().odometers).toEqual({ [jobs[0].vehicleId]: 317 });
});

test('an action or photo that keeps failing delays only itself and its own job', async () => {
  const { jobs, faults, phone, stored, record } = await driverWithJobs(2);
  faults.network = (url) => (url.includes(jobs[0].id) || url.includes('receipt') ? 'server_error' : undefined);
  for (const job of jobs) {
    await record(job, start());
    await record(job, fuel, phone.takePhoto());
    await record(job, close());
  }
  await phone.app().syncNow();
  expect([(await stored(jobs[0])).status, (await stored(jobs[1])).status]).toEqual(['assigned', 'closed']);
});

test('a refused Close is flagged and holds back its job until it is fixed', async () => {
  const { jobs, phone, shown, stored, record } = await driverWithJobs(1);
  const [job] = jobs;
  await record(job, start());
  await phone.app().syncNow();
  await berlina.db.run(sql`update jobs set start_km = 500 where id = ${job.id}`);
  const { at: closedAt } = await record(job, close(200));
  await record(job, fuel);
  await phone.app().syncNow();
  expect(phone.state().entries).toMatchObject([
    { state: 'refused', refusal: 'end_km_below_start' },
    { state: 'waiting' },
  ]);
  expect(shown(job)).toMatchObject({ status: 'started', startKm: 500 });

  await record(job, close(600));
  await phone.app().syncNow();
  expect(phone.state()).toMatchObject({ entries: [], expenses: [{ amountCents: 4000, isUnsent: false }] });
  expect(await stored(job)).toMatchObject({ status: 'closed', endKm: 600, closedAt });
});

const officeChanges = [
  ['cancelled', (company, job) => company.owner.call(cancelJob, { params: job, body: {} })],
  ['reassigned', (company, job) => company.editJob(job, { driverId: company.owner.id })],
  ['vehicleChanged', async (company, job) => company.editJob(job, { vehicleId: (await company.addVehicle()).id })],
];

test.each(officeChanges)(
  'a job started here stays until it is closed, with the notice "%s"',
  async (crossing, officeChange) => {
    const { company, jobs, phone, shown, stored, record } = await driverWithJobs(1);
    const [job] = jobs;
    await record(job, start());
    await phone.app().syncNow();
    await officeChange(company, job);
    await phone.app().syncNow();
    expect(shown(job)).toMatchObject({ status: 'started', startKm: 100, vehicleId: job.vehicleId, crossing });

    await record(job, close());
    await phone.app().syncNow();
    expect(shown(job)).toMatchObject({ status: 'closed', endKm: 200, isWithOffice: true });
    expect(await stored(job)).toMatchObject({ needsReview: true, endKm: null });
  },
);

describe('when the session ends during a job', () => {
  async function signInAgain(phone) {
    phone.endSession();
    await phone.revive();
    await phone.app().syncNow();
  }

  test.each(officeChanges)(
    'the Close of a job that is now "%s" is held with its kilometres',
    async (crossing, officeChange) => {
      const { company, jobs, phone, shown, record } = await driverWithJobs(1);
      const [job] = jobs;
      await record(job, start());
      await phone.app().syncNow();
      await officeChange(company, job);
      await signInAgain(phone);
      expect(shown(job)).toMatchObject({ status: 'started', startKm: 100, crossing });

      await record(job, close());
      await phone.app().syncNow();
      const { held } = await company.owner.call(getJobRecord, { params: job });
      expect(held).toMatchObject([{ vehicleId: job.vehicleId, facts: { startKm: 100, endKm: 200 } }]);
    },
  );

  test('a reassigned job whose Start was still unsent is running after signing in', async () => {
    const { company, jobs, faults, phone, shown, record } = await driverWithJobs(1);
    faults.network = () => 'lost';
    await record(jobs[0], start());
    await phone.app().syncNow();
    phone.kill();
    await company.editJob(jobs[0], { driverId: company.owner.id });
    faults.network = undefined;
    await signInAgain(phone);
    expect(shown(jobs[0])).toMatchObject({ status: 'started', startKm: 100, crossing: 'reassigned' });
  });

  test('a job stays cancelled if the driver had followed the office', async () => {
    const { company, jobs, phone, shown, record } = await driverWithJobs(1);
    await record(jobs[0], start());
    await phone.app().syncNow();
    await company.owner.call(cancelJob, { params: jobs[0], body: {} });
    await phone.app().refresh();
    await phone.app().takeOfficeVersion(jobs[0].id);
    await signInAgain(phone);
    expect(shown(jobs[0])).toMatchObject({ status: 'cancelled', crossing: null });
  });

  test('the job is kept on the device without its client or route', async () => {
    const { jobs, phone, record } = await driverWithJobs(1);
    await record(jobs[0], start());
    await phone.app().syncNow();
    phone.endSession();
    await phone.revive();

    const contents = await phone.readDisk();
    expect(contents).toContain(jobs[0].reference);
    expect(contents).not.toMatch(/Ferretti|Malpensa|Manzoni/);
  });
});

test('a changed vehicle is marked until the job is opened', async () => {
  const { company, jobs, phone, shown } = await driverWithJobs(1);
  await company.editJob(jobs[0], { vehicleId: (await company.addVehicle()).id });
  await phone.app().refresh();
  await phone.app().refresh();
  expect(shown(jobs[0]).hasNewVehicle).toBe(true);
  await phone.app().markVehicleSeen(jobs[0].id);
  expect(shown(jobs[0]).hasNewVehicle).toBe(false);
});

test('a job stays closed when its Start is refused because another device had started it', async () => {
  const { company, jobs, phone, shown, stored, record } = await driverWithJobs(1);
  const [job] = jobs;
  await company.driver.call(startJob, { params: job, body: { ...tap(), startKm: 100 } });
  await Promise.all([record(job, start()), record(job, close())]);
  await phone.app().syncNow();
  expect(shown(job).status).toBe('closed');

  await phone.app().discard(phone.state().entries[0]);
  await phone.app().syncNow();
  expect((await stored(job)).status).toBe('closed');
});

test('a job whose vehicle changed under way follows the route, and stays closed after signing in again', async () => {
  const { company, jobs, faults, phone, shown, record } = await driverWithJobs(2);
  const [job] = jobs;
  await record(job, start());
  await phone.app().syncNow();
  const { id: vehicleId } = await company.addVehicle();
  await company.editJob(job, { vehicleId, reassignStarted: true, dropoffAddress: 'Linate' });
  await phone.app().syncNow();
  expect
    .soft(shown(job))
    .toMatchObject({ status: 'started', vehiclePlate: job.vehiclePlate, dropoffAddress: 'Linate' });

  await record(job, close());
  await phone.app().syncNow();
  faults.network = () => 'signed_out';
  await phone.app().refresh();
  faults.network = undefined;
  await phone.revive();
  await phone.app().syncNow();
  expect.soft(shown(job)).toMatchObject({ status: 'closed', endKm: 200, isWithOffice: true });
  expect(phone.state().odometers[job.vehicleId]).toBe(200);
});

test('removing an expense that the office has removed already holds nothing back', async () => {
  const { company, jobs, phone, record } = await driverWithJobs(1);
  const { actionId: id } = await record(jobs[0], fuel);
  await phone.app().syncNow();
  await company.owner.call(deleteExpense, { params: { id } });
  await record(jobs[0], { kind: 'removeExpense', expenseId: id });
  await phone.app().syncNow();
  expect(phone.state()).toMatchObject({ entries: [], expenses: [] });
});

test('a refused photo is flagged, holds up no Close, and can be discarded without its expense', async () => {
  const { jobs, faults, phone, stored, record } = await driverWithJobs(1);
  faults.network = (url) => (url.includes('receipt') ? 'not_a_picture' : undefined);
  await record(jobs[0], fuel, phone.takePhoto());
  await phone.app().syncNow();
  for (const report of [start(), close()]) await record(jobs[0], report);
  await phone.app().syncNow();
  expect((await stored(jobs[0])).status).toBe('closed');
  expect(phone.state().entries).toMatchObject([{ refusal: 'not_a_picture' }]);

  await phone.app().discard(phone.state().entries[0]);
  expect(phone.state()).toMatchObject({ entries: [], expenses: [{ amountCents: 4000, hasReceipt: false }] });
});
