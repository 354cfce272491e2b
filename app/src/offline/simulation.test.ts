import { expect, test } from 'vitest';

import { isProblem } from '@berlina/domain/core/problem';
import { isProgress } from '@berlina/domain/driving/actions';
import { cancelJob } from '@berlina/domain/jobs/endpoints';
import { sql } from '@berlina/server/core/database';
import { startTestServer } from '@berlina/server/test/test-server';

import { DISK_FAULTS, type Faults, NETWORK_FAULTS, startTroubledPhone } from '../../test/simulation/troubled-phone';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const SEEDS = Number(process.env.SEEDS ?? 40);
const STEPS = 16;

const berlina = await startTestServer();

function diceFor(seed: number) {
  let state = Math.imul(seed, 0x9e3779b1);
  const roll = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  return {
    chance: (odds: number) => roll() < odds,
    pick: <Item>(items: readonly Item[]) => items[Math.floor(roll() * items.length)],
  };
}

async function workTroubledDay(seed: number) {
  // Separate dice, so that the timing of replies doesn't change what the driver and the office do.
  const [{ chance, pick }, network, disk] = [0, 1, 2].map((stream) => diceFor(seed * 3 + stream));
  const company = await berlina.newCompany();
  const jobs = [await company.addAssignedJob(), await company.addAssignedJob()];
  const faults: Faults = {};
  const phone = await startTroubledPhone(berlina.url, company.driver, faults);
  await phone.app().refresh();
  faults.network = () => (network.chance(0.4) ? network.pick(NETWORK_FAULTS) : undefined);
  faults.disk = () => (disk.chance(0.12) ? disk.pick(DISK_FAULTS) : undefined);

  const confirmed = [];
  const closedOnPhone = new Set();
  let km = 10_000;

  async function driverActs() {
    const job = pick(phone.state().jobs);
    if (!job) return;
    const figures = { type: 'fuel', amountCents: (km += 10), paidBy: 'driver' };
    const expenseId = phone.state().expenses.find(({ jobId }) => jobId === job.id)?.id;
    const close = { kind: 'close', endKm: km, receivedCents: null, noShow: false, note: null };
    const steps = { assigned: [{ kind: 'start', startKm: km }], started: [{ kind: 'arrive' }, close, close] }[
      job.status
    ];
    const corrections = expenseId
      ? [
          { kind: 'changeExpense', expenseId, ...figures },
          { kind: 'removeExpense', expenseId },
        ]
      : [];
    const report = pick(steps && chance(0.6) ? steps : [{ kind: 'addExpense', ...figures }, ...corrections]);
    const photoName = report.kind === 'addExpense' && chance(0.4) ? phone.takePhoto() : null;

    try {
      const { actionId } = await phone.app().record({ job, report, photoName });
      confirmed.push({ ...report, actionId, jobId: job.id, photoName });
      if (report.kind === 'close') closedOnPhone.add(job.id);
    } catch (error) {
      // The driver was told, so nothing was promised.
      if (!isProblem(error, 'device_storage_full', 'not_found', 'job_not_startable')) throw error;
    }
  }

  const officeEdits = [
    (job) => company.editJob(job, { pickupAddress: `Via Roma ${km}` }),
    async (job) => company.editJob(job, { vehicleId: (await company.addVehicle()).id }),
    (job) => company.editJob(job, { driverId: pick([company.owner.id, company.driver.id, null]) }),
    (job) => company.owner.call(cancelJob, { params: job, body: {} }),
    (job) => berlina.db.run(sql`update expenses set settled_at = now() where job_id = ${job.id}`),
  ];

  for (let step = 0; step < STEPS; step++) {
    if (chance(0.12)) await pick(officeEdits)(pick(jobs)).catch((error) => expect(error.message).toContain(': 422'));
    else await driverActs();
    if (chance(0.3)) await phone.app().syncNow();

    // Signing out erases the cache, and with it the phone's own version of a job that is with the office.
    if (phone.isSignedOut()) closedOnPhone.clear();
    await phone.revive();
    expect(phone.state().jobs.filter(({ id, status }) => closedOnPhone.has(id) && status !== 'closed')).toEqual([]);
  }

  faults.network = faults.disk = undefined;
  phone.kill();
  await phone.revive();
  await phone.app().syncNow();
  phone.kill();
  return { company, jobs, confirmed, leftOnPhone: phone.state().entries };
}

// In these two the disk fills just as an expense is marked as sent, and the expense is then removed.
const RARE_SEEDS = [1930, 2232];
const seeds = [...new Set([...Array.from({ length: SEEDS }, (_, index) => FIRST_SEED + index), ...RARE_SEEDS])];

test.concurrent.for(seeds)(
  'every confirmed action is applied once, held or flagged, in order (seed %i)',
  async (seed) => {
    const { company, jobs, confirmed, leftOnPhone } = await workTroubledDay(seed);
    const received = await berlina.db.all(
      sql`select action, outcome from driver_actions where company_id = ${company.id} order by position`,
    );
    const confirmedIds = new Set(confirmed.map(({ actionId }) => actionId));

    for (const job of jobs) {
      const ofJob = (rows) => rows.filter(({ action }) => action.jobId === job.id);
      const accountedFor = [...ofJob(received), ...ofJob(leftOnPhone)].map(({ action }) => action.actionId);
      const promised = confirmed.filter(({ jobId }) => jobId === job.id).map(({ actionId }) => actionId);
      expect(accountedFor.filter((id) => confirmedIds.has(id))).toEqual(promised);

      // The only rule that this driver can break unknowingly is changing an expense that has just been settled.
      const [stuck] = ofJob(leftOnPhone);
      if (stuck) expect(stuck).toMatchObject({ state: 'refused', refusal: 'expense_settled' });
    }

    const { steps } = await berlina.db.one(sql`
    select count(*) as steps from job_history where company_id = ${company.id} and kind in ('started', 'arrived', 'closed')`);
    expect(steps).toBe(received.filter(({ action, outcome }) => outcome === 'applied' && isProgress(action)).length);

    const amounts = new Map();
    for (const { action } of received) {
      if (action.kind === 'removeExpense') amounts.delete(action.expenseId);
      else if (!isProgress(action)) amounts.set(action.expenseId ?? action.actionId, action.amountCents);
    }
    const expenses = await berlina.db.all(sql`
    select id, amount_cents, exists (select from receipts r where (r.company_id, r.expense_id) = (e.company_id, e.id)) as has_receipt
    from expenses e where company_id = ${company.id}`);
    expect(new Map(expenses.map(({ id, amountCents }) => [id, amountCents]))).toEqual(amounts);
    const hadPhoto = (id: string) => confirmed.some(({ actionId, photoName }) => actionId === id && photoName);
    expect(expenses.filter(({ id, hasReceipt }) => hadPhoto(id) && !hasReceipt)).toEqual([]);
  },
);
