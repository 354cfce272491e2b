import { describe, expect, test } from 'vitest';

import { HOUR_MS, shiftDay } from '@berlina/domain/core/time';
import { startJob } from '@berlina/domain/driving/endpoints';
import { cancelJob, getJob } from '@berlina/domain/jobs/endpoints';
import {
  countJobsOfMonth,
  createAbsence,
  getAttention,
  getFirstSteps,
  hideFirstSteps,
  listJobsOfConcern,
  searchJobs,
} from '@berlina/domain/planning/endpoints';
import type { Concern } from '@berlina/domain/planning/overview';
import { passengers, suppliers } from '@berlina/domain/registries/endpoints';

import { tap, type TestCompany } from '../../test/test-company';
import { startTestServer } from '../../test/test-server';
import { sql } from '../core/database';

const berlina = await startTestServer();

const inHours = (hours: number) => ({ pickupAt: new Date(Date.now() + hours * HOUR_MS).toISOString() });
const idsOf = (jobs: { id: string }[]) => jobs.map(({ id }) => id);
const readAlerts = ({ id }: TestCompany) =>
  berlina.db.run(sql`update notifications set read_at = now() where company_id = ${id}`);
const receiveRequest = ({ id }: TestCompany, kind: string) =>
  berlina.db.run(sql`
    insert into booking_requests (company_id, source, kind, raw_text, language, parsed)
    values (${id}, 'website', ${kind}, '', 'en', '{}')`);

test('counts a month’s days by the company’s clock, without cancelled jobs', async () => {
  const { owner, addJob, addAssignedJob } = await berlina.newCompany({ timeZone: 'America/New_York' });
  for (const pickupAt of ['2027-02-28T23:59', '2027-03-01T00:00', '2027-03-31T23:59', '2027-04-01T00:00'])
    await addJob({ pickupAt });
  await addAssignedJob({ pickupAt: '2027-03-31T08:00' });
  await owner.call(cancelJob, { params: await addJob({ pickupAt: '2027-03-10T08:00' }), body: {} });

  expect((await owner.call(countJobsOfMonth, { query: { month: '2027-03' } })).items).toEqual([
    { day: '2027-03-01', jobs: 1, unassigned: 1 },
    { day: '2027-03-31', jobs: 2, unassigned: 1 },
  ]);
  expect(await owner.refusal(countJobsOfMonth, { query: { month: '2027-13' } })).toMatchObject({ status: 400 });
});

describe('attention', () => {
  test('gathers what needs a person in the next 24 hours, and leads to those jobs whatever their date', async () => {
    const company = await berlina.newCompany();
    const { owner, driver, today, addJob, addAssignedJob } = company;
    const [forgotten, unassigned] = [await addJob(inHours(-100)), await addJob(inHours(23)), await addJob(inHours(25))];
    const late = await addAssignedJob(inHours(-1));
    const held = await addAssignedJob(inHours(-200));
    await owner.call(cancelJob, { params: held, body: {} });
    await driver.call(startJob, { params: held, body: { ...tap(), startKm: 100 } });
    const supplier = await owner.call(suppliers.create, { body: { name: 'Lario Limousine' } });
    await addJob({ ...inHours(-2), supplierId: supplier.id });
    const { id: driverId } = await company.addMember();
    const away = await addAssignedJob({ ...inHours(9), driverId });
    await owner.call(createAbsence, {
      body: { driverId, firstDay: today, lastDay: shiftDay(today, 2), reason: 'sick' },
    });
    await readAlerts(company);
    const [unseen] = [await addAssignedJob(inHours(5)), await addAssignedJob(inHours(30))];
    await company.addClosedJob(inHours(-5));
    for (const kind of ['booking', 'cancellation', 'other']) await receiveRequest(company, kind);

    expect(await owner.call(getAttention)).toEqual({
      requests: 2,
      jobs: { late: 1, unassigned: 2, away: 1, unseen: 1, review: 1 },
    });
    const list = (query: { concern?: Concern; limit?: number; cursor?: string }) =>
      owner.call(listJobsOfConcern, { query });
    expect(idsOf((await list({ concern: 'review' })).items)).toEqual([held.id]);
    const first = await list({ limit: 4 });
    const second = await list({ cursor: first.nextCursor ?? '' });
    expect(idsOf([...first.items, ...second.items])).toEqual(idsOf([held, forgotten, late, unseen, away, unassigned]));
  });

  test('names the driver who missed an alert, even once the job is no longer theirs', async () => {
    const company = await berlina.newCompany();
    const job = await company.addAssignedJob();
    await readAlerts(company);
    await company.editJob(job, { driverId: null });
    expect(await company.owner.call(getJob, { params: job })).toMatchObject({
      unseenBy: [{ name: 'Marco Conti', phone: '+393355550142' }],
    });
  });
});

describe('search', async () => {
  const { owner, addJob, addClient } = await berlina.newCompany();
  const passenger = await owner.call(passengers.create, { body: { name: 'Anna Keller' } });
  const { id: clientId } = await addClient({ name: 'Nicolò Barbieri', email: 'hidden@example.test' });
  const wanted = await addJob({
    clientId,
    pickupAt: '2021-05-01T10:00',
    passengerIds: [passenger.id],
    pickupAddress: 'Linate Airport',
    stops: ['Piazza Gae Aulenti 3'],
    dropoffAddress: 'Villa d’Este, Cernobbio',
    flightNumber: 'BA578',
  });
  await addJob({ pickupAt: '2035-05-01T10:00' });
  const find = async (q: string) => idsOf((await owner.call(searchJobs, { query: { q } })).items);

  test.each(['21-0001', 'NICOLO', 'keller anna', 'linate', 'aulenti', "d'este", 'ba 578', 'barbieri airport keller'])(
    'finds a job by %s',
    async (q) => expect(await find(q)).toEqual([wanted.id]),
  );

  test.each(['barbieri malpensa', 'hidden', '%', '_', '\\', "'; select"])('finds nothing for %s', async (q) =>
    expect(await find(q)).toEqual([]),
  );

  test('pages through coming jobs from the nearest, then past ones from the latest', async () => {
    const made = [];
    for (const hours of [30, 30, 90, -30, -60, -60, -900])
      made.push(await addJob({ ...inHours(hours), pickupAddress: 'Bergamo' }));
    const found = [];
    let cursor: string | null = '';
    while (cursor !== null) {
      const page = await owner.call(searchJobs, { query: { q: 'bergamo', limit: 2, cursor } });
      found.push(...page.items);
      cursor = page.nextCursor;
    }
    expect(idsOf(found)).toEqual(idsOf([0, 1, 2, 3, 5, 4, 6].map((index) => made[index])));
    expect(await owner.refusal(searchJobs, { query: { q: 'bergamo', cursor: 'x' } })).toMatchObject({ status: 400 });
  });

  test('finds a job by a name that more than a thousand clients share', async () => {
    const company = await berlina.newCompany();
    await berlina.db.run(sql`
      insert into clients (company_id, kind, name) select ${company.id}, 'person', 'Rossi' from generate_series(1, 1100)`);
    const job = await company.addJob({ clientId: (await company.addClient({ name: 'Zeno Rossi' })).id });
    await company.addJob();
    expect(idsOf((await company.owner.call(searchJobs, { query: { q: 'rossi' } })).items)).toEqual([job.id]);
  });
});

test('a driver who is gone no longer ticks off a first step', async () => {
  const company = await berlina.newCompany();
  await berlina.db.run(sql`update members set status = 'disabled' where id = ${company.driver.id}`);
  expect((await company.owner.call(getFirstSteps)).done.driver).toBe(false);
});

test('the first steps tick themselves off, and can be hidden', async () => {
  const company = await berlina.newCompany();
  expect(await company.owner.call(getFirstSteps)).toEqual({
    hidden: false,
    done: { vehicle: false, driver: true, clients: false, job: false, requests: false },
  });

  await company.addAssignedJob();
  await receiveRequest(company, 'booking');
  await company.owner.call(hideFirstSteps);
  expect(await company.owner.call(getFirstSteps)).toEqual({
    hidden: true,
    done: { vehicle: true, driver: true, clients: true, job: true, requests: true },
  });
});
