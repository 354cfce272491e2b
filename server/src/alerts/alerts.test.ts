import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { listAlerts, markAlertsRead } from '@berlina/domain/alerts/endpoints';
import { closeJob, startJob } from '@berlina/domain/driving/endpoints';
import { cancelJob, getJob, updateJob } from '@berlina/domain/jobs/endpoints';
import { statusMoves } from '@berlina/domain/jobs/status';
import { closeForDriver, getJobRecord, reopenJob, reviewHeldReport } from '@berlina/domain/records/endpoints';
import { suppliers } from '@berlina/domain/registries/endpoints';

import { tap, type TestMember } from '../../test/test-company';
import { startTestServer } from '../../test/test-server';
import { sql } from '../core/database';
import { mailUnseenAlerts } from './mail-unseen';

const FINGERPRINT = Array(32).fill('AB').join(':');
const berlina = await startTestServer({ APPLE_TEAM_ID: 'A1B2C3D4E5', ANDROID_CERT_SHA256: FINGERPRINT });

const alertsOf = async (member: TestMember) => (await member.call(listAlerts)).items;
const readAll = async (member: TestMember) =>
  member.call(markAlertsRead, { body: { ids: (await alertsOf(member)).map(({ id }) => id) } });

test('shows the office "Not seen yet" until the driver has read every alert about the job', async () => {
  const { owner, driver, addAssignedJob, editJob } = await berlina.newCompany();
  const job = await addAssignedJob();
  const isUnseen = async () => (await owner.call(getJob, { params: job })).alertUnseen;
  expect(job.alertUnseen).toBe(true);

  const [assigned] = await alertsOf(driver);
  await editJob(job, { pickupAddress: 'Linate Airport' });
  await driver.call(markAlertsRead, { body: { ids: [assigned.id] } });
  expect(await isUnseen()).toBe(true);

  await readAll(driver);
  expect(await isUnseen()).toBe(false);
});

test('omits the alerts that were read until `readAfter`', async () => {
  const { driver, addAssignedJob } = await berlina.newCompany();
  await addAssignedJob();
  await readAll(driver);
  const [{ readAt }] = await alertsOf(driver);
  const laterJob = await addAssignedJob();

  const { items } = await driver.call(listAlerts, { query: { readAfter: readAt } });
  expect(items).toMatchObject([{ jobId: laterJob.id }]);
});

test('tells a replaced driver the trip that they knew, and nothing of the new one', async () => {
  const { driver, addMember, addAssignedJob, editJob } = await berlina.newCompany();
  const job = await addAssignedJob();
  await editJob(job, { driverId: (await addMember()).id, pickupAddress: 'Linate Airport' });

  const alerts = await alertsOf(driver);
  expect(alerts[0]).toMatchObject({
    kind: 'cancelled',
    takenAway: true,
    jobReference: job.reference,
    trip: { pickupAt: job.pickupAt, pickupAddress: job.pickupAddress },
  });
  expect(JSON.stringify(alerts)).not.toContain('Linate');
});

test('stops waiting for a disabled driver once the job is taken from them', async () => {
  const { driver, addAssignedJob, editJob } = await berlina.newCompany();
  const job = await addAssignedJob();
  await berlina.db.run(sql`update members set status = 'disabled' where id = ${driver.id}`);
  expect(await editJob(job, { driverId: null })).toMatchObject({ alertUnseen: false });
});

describe('an unseen alert', () => {
  const age = (member: TestMember, seconds: number) =>
    berlina.db.run(sql`
      update notifications set sent_at = sent_at - make_interval(secs => ${seconds}) where member_id = ${member.id}`);

  /** Runs the chore as two processes would, and counts the member's mails. */
  async function mailsQueuedFor({ email }: TestMember) {
    await Promise.all([1, 2].map(() => mailUnseenAlerts.run(berlina.parts, console)));
    return (await berlina.db.all(sql`select from outgoing_mail where recipient = ${email}`)).length;
  }

  async function mailTo({ email }: TestMember) {
    await expect.poll(() => berlina.mail.sentTo(email)).toHaveLength(1);
    return berlina.mail.sentTo(email)[0];
  }

  test('is mailed once after two minutes, together with later ones', async () => {
    const { driver, addAssignedJob, editJob } = await berlina.newCompany();
    const job = await addAssignedJob({ pickupAt: '2044-01-14T14:30' });
    await age(driver, 60);
    expect(await mailsQueuedFor(driver)).toBe(0);

    await age(driver, 60);
    await editJob(job, { pickupAt: '2044-01-14T15:15', stops: ['Corso Como 8'] });
    expect(await mailsQueuedFor(driver)).toBe(1);
    await age(driver, 600);
    expect(await mailsQueuedFor(driver)).toBe(1);

    const { subject, text } = await mailTo(driver);
    expect(subject).toBe('2 changes to your jobs');
    expect(text).toContain(`Job moved (${job.reference}): Thu 14 Jan, 15:15, was 14:30`);
    expect(text).toContain('Stops: Corso Como 8, was none');
  });

  test('is mailed in the driver’s language, with a link to the job', async () => {
    const { driver, addAssignedJob } = await berlina.newCompany();
    await berlina.db.run(sql`update members set language = 'it' where id = ${driver.id}`);
    const job = await addAssignedJob({ pickupAt: '2044-01-14T14:30' });
    await age(driver, 120);
    await mailsQueuedFor(driver);

    const { subject, text } = await mailTo(driver);
    expect(subject).toBe('Servizio assegnato: Gio 14 gen, 14:30');
    expect(text).toContain(`https://berlina.example.test/my-jobs/${job.id}`);
  });

  test('is not mailed once it has been read', async () => {
    const { driver, addAssignedJob } = await berlina.newCompany();
    await addAssignedJob();
    await readAll(driver);
    await age(driver, 600);
    expect(await mailsQueuedFor(driver)).toBe(0);
  });

  test('has a link that both systems may hand to the phone app', async () => {
    const wellKnown = async (file: string) => (await fetch(`${berlina.url}/.well-known/${file}`)).json();
    expect((await wellKnown('apple-app-site-association')).applinks.details).toEqual([
      {
        appIDs: ['A1B2C3D4E5.com.berlina.app'],
        components: [{ '/': '/invite*' }, { '/': '/my-jobs*' }, { '/': '/alerts*' }],
      },
    ]);
    expect(await wellKnown('assetlinks.json')).toMatchObject([
      { target: { package_name: 'com.berlina.app', sha256_cert_fingerprints: [FINGERPRINT] } },
    ]);
  });
});

test('under random edits, drivers get exactly their alerts and status makes only the listed moves', async () => {
  const { owner, addMember, addVehicle, addJob } = await berlina.newCompany();
  const drivers = [await addMember(), await addMember()];
  const driverId = fc.constantFrom(...drivers.map(({ id }) => id));
  const vehicleIds = [(await addVehicle()).id, (await addVehicle()).id];
  const vehicleId = fc.constantFrom(...vehicleIds);
  const supplier = await owner.call(suppliers.create, { body: { name: 'Lario Limo', category: 'Car hire' } });

  const edits = fc.oneof(
    { weight: 4, arbitrary: fc.record({ driverId, vehicleId, supplierId: fc.constant(null) }) },
    fc.constantFrom(
      { driverId: null },
      { vehicleId: null },
      { driverId: null, vehicleId: null, supplierId: supplier.id },
    ),
    { weight: 4, arbitrary: fc.constant({}) },
  );
  const details = fc.constantFrom(
    {},
    { pickupAt: '2044-01-14T15:15' },
    { pickupAddress: 'Linate Airport' },
    { dropoffAddress: null },
    { stops: ['Corso Como 8'] },
    { notes: 'Exit 7', flightNumber: 'LH248' },
    { priceCents: 9000, passengerCount: 3 },
    { pickupLat: 45.6, pickupLng: 8.7 },
    { pickupAddress: 'Too many for the car', passengerCount: 9 },
  );
  const odds = {
    save: 11,
    start: 4,
    close: 4,
    closeFromOffice: 1,
    reopen: 3,
    cancel: 2,
    acceptHeldStart: 2,
    acceptHeldClose: 2,
  };
  const step = fc.record({
    act: fc.constantFrom(...Object.entries(odds).flatMap(([act, count]) => Array(count).fill(act))),
    edits: fc.tuple(edits, details).map(([crew, detail]) => ({ ...crew, ...detail })),
  });

  const drive = (endpoint, report) => (job) =>
    drivers.find(({ id }) => id === job.driverId)?.send(endpoint, { params: job, body: { ...tap(), ...report } });
  const acceptHeldReport = (endpoint, report) => async (job) => {
    if (!job.driverId) return;
    // A report that names another vehicle than the job's is held in every status.
    await drive(endpoint, { ...report, vehicleId: vehicleIds.find((id) => id !== job.vehicleId) })(job);
    const { held } = await owner.call(getJobRecord, { params: job });
    const actionCount = held.find((heldReport) => heldReport.driverId === job.driverId).actions.length;
    await owner.call(reviewHeldReport, { params: job, body: { driverId: job.driverId, accept: true, actionCount } });
  };
  const acts = {
    save: {
      moves: ['assign', 'unassign', 'passToSupplier', 'reassignStarted'],
      run: (job, edited) =>
        owner.send(updateJob, { params: job, body: { ...job, ...edited, overrideConflicts: true } }),
    },
    cancel: { moves: ['cancel'], run: (job) => owner.send(cancelJob, { params: job, body: {} }) },
    closeFromOffice: {
      moves: ['closeFromOffice'],
      run: (job) => owner.send(closeForDriver, { params: job, body: {} }),
    },
    reopen: { moves: ['reopen'], run: (job) => owner.send(reopenJob, { params: job }) },
    start: { moves: ['start'], run: drive(startJob, { startKm: 100 }) },
    close: { moves: ['close'], run: drive(closeJob, { endKm: 200 }) },
    acceptHeldStart: { moves: ['acceptHeldReport'], run: acceptHeldReport(startJob, { startKm: 100 }) },
    acceptHeldClose: { moves: ['acceptHeldReport'], run: acceptHeldReport(closeJob, { endKm: 200 }) },
  };

  const isTheirs = (job, { id }) => job.driverId === id && !['unassigned', 'cancelled'].includes(job.status);
  const tripOf = (job) => [job.pickupAt, job.pickupAddress, job.stops, job.dropoffAddress].join('|');
  function calledFor(driver: TestMember, before, after) {
    // An accepted Close can return a job to its driver, who has nothing left to drive.
    if (after.status === 'closed') return [];
    if (isTheirs(before, driver) !== isTheirs(after, driver))
      return isTheirs(after, driver) ? ['assigned'] : ['cancelled'];
    return isTheirs(after, driver) && tripOf(before) !== tripOf(after) ? ['moved'] : [];
  }

  const met = new Set<string>();
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 6, maxLength: 12 }), async (steps) => {
      const states = [await addJob()];
      for (const { act, edits } of steps) {
        const before = states.at(-1);
        expect((await acts[act].run(before, edits))?.status).not.toBe(500);
        const after = await owner.call(getJob, { params: before });
        states.push(after);
        if (after.status !== before.status) met.add(act);

        const moves = acts[act].moves
          .map((move) => statusMoves[move])
          .filter(({ from }) => from.includes(before.status));
        expect([before.status, ...moves.flatMap(({ to }) => to)]).toContain(after.status);
      }
      for (const driver of drivers) {
        const kinds = (await alertsOf(driver)).filter(({ jobId }) => jobId === states[0].id).map(({ kind }) => kind);
        expect(kinds.reverse()).toEqual(states.slice(1).flatMap((after, at) => calledFor(driver, states[at], after)));
        for (const kind of kinds) met.add(kind);
      }
    }),
    { seed: 6, numRuns: 30 },
  );
  // The runs did reach every move and every kind.
  expect(met).toEqual(new Set([...Object.keys(acts), 'assigned', 'moved', 'cancelled']));
});
