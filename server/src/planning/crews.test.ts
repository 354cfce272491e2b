import { describe, expect, test } from 'vitest';

import { shiftDay } from '@berlina/domain/core/time';
import { updateJob } from '@berlina/domain/jobs/endpoints';
import {
  createAbsence,
  deleteAbsence,
  getAbsence,
  listAbsences,
  suggestCrews,
  updateAbsence,
} from '@berlina/domain/planning/endpoints';

import type { TestCompany } from '../../test/test-company';
import { startTestServer } from '../../test/test-server';

const berlina = await startTestServer();

const at = ({ today }: TestCompany, days: number, time: string) => ({ pickupAt: `${shiftDay(today, days)}T${time}` });
const between = ({ today }: TestCompany, first: number, last: number) =>
  ({ firstDay: shiftDay(today, first), lastDay: shiftDay(today, last), reason: 'other' }) as const;
const crewsFor = async ({ owner }: TestCompany, params: { id: string }) =>
  (await owner.call(suggestCrews, { params })).crews;

describe('suggested crews', () => {
  test('put free drivers first, lightest day on top, and say why the others clash', async () => {
    const company = await berlina.newCompany();
    const away = await company.addMember({ name: 'Amir Away' });
    const loaded = await company.addMember({ name: 'Bruno Loaded' });
    await company.addMember({ name: 'Zoe Invited', status: 'invited' });
    await company.addMember({ name: 'Dora Disabled', status: 'disabled' });
    await company.owner.call(createAbsence, { body: { driverId: away.id, ...between(company, 1, 3) } });
    const clash = await company.addAssignedJob(at(company, 1, '10:00'));
    const { id: vehicleId } = await company.addVehicle();
    await company.addJob({ ...at(company, 1, '18:00'), driverId: loaded.id, vehicleId });

    const crews = await crewsFor(company, await company.addJob());
    expect(crews.map(({ driver }) => driver)).toMatchObject([
      { name: 'Zoe Invited', invited: true, jobsThatDay: 0, busyAt: [] },
      { name: 'Bruno Loaded', jobsThatDay: 1, busyAt: [] },
      { name: 'Marco Conti', busyAt: [clash.pickupAt] },
      { name: 'Amir Away', awayUntil: shiftDay(company.today, 3) },
      { name: 'Giulia Bianchi' },
    ]);
    expect(new Set(crews.map(({ vehicle }) => vehicle.id))).toEqual(new Set([vehicleId]));
  });

  test('pair a driver with the vehicle they last drove, or else one that fits and has its papers', async () => {
    const company = await berlina.newCompany();
    const earlier = await company.addVehicle({ plate: 'EARLIER' });
    const latest = await company.addVehicle({ plate: 'LATEST' });
    await company.addVehicle({ plate: 'LAPSED', seats: 6, insuranceExpiresOn: company.today });
    await company.addVehicle({ plate: 'VAN', seats: 8 });
    await company.addAssignedJob({ ...at(company, -3, '09:00'), vehicleId: earlier.id });
    await company.addAssignedJob({ ...at(company, -2, '09:00'), vehicleId: latest.id });
    const plateFor = async (plan: object) => (await crewsFor(company, await company.addJob(plan)))[0].vehicle.plate;

    expect(await plateFor({ passengerCount: 2 })).toBe('LATEST');
    expect(await plateFor({ passengerCount: 6 })).toBe('VAN');
    expect(await plateFor({ vehicleId: earlier.id })).toBe('EARLIER');
  });

  test('keep the driver when only their vehicle is in the workshop', async () => {
    const company = await berlina.newCompany();
    await company.addMember({ name: 'Amir Daoud' });
    const job = await company.addAssignedJob();
    const spare = await company.addVehicle();
    await company.owner.call(createAbsence, { body: { vehicleId: job.vehicleId, ...between(company, 0, 2) } });

    expect((await crewsFor(company, job))[0]).toMatchObject({ id: company.driver.id, vehicle: { id: spare.id } });
  });

  test('are none without a vehicle', async () => {
    const company = await berlina.newCompany();
    expect(await crewsFor(company, await company.addJob())).toEqual([]);
  });
});

describe('time away', () => {
  test('lists the open jobs that touch its days, until they are reassigned', async () => {
    const company = await berlina.newCompany();
    const { owner, driver, addAssignedJob } = company;
    await addAssignedJob({ ...at(company, 1, '22:00'), durationMinutes: 120 });
    const overnight = await addAssignedJob({ ...at(company, 1, '23:00'), durationMinutes: 120 });
    const last = await addAssignedJob(at(company, 3, '23:59'));
    await addAssignedJob(at(company, 4, '00:00'));
    await company.addClosedJob(at(company, 2, '12:00'));
    const params = await owner.call(createAbsence, { body: { driverId: driver.id, ...between(company, 2, 3) } });

    expect((await owner.call(getAbsence, { params })).jobs).toMatchObject([{ id: overnight.id }, { id: last.id }]);
    await company.editJob(last, { driverId: (await company.addMember()).id });
    expect((await owner.call(listAbsences)).items).toMatchObject([{ name: 'Marco Conti', jobCount: 1 }]);
  });

  test('warns on assigning, until it is moved or removed', async () => {
    const company = await berlina.newCompany();
    const { owner, driver } = company;
    const { id: vehicleId } = await company.usualVehicle();
    const params = await owner.call(createAbsence, { body: { vehicleId, ...between(company, 1, 1) } });
    const job = await company.addJob();
    const assignment = { params: job, body: { ...job, driverId: driver.id, vehicleId } };
    expect(await owner.refusal(updateJob, assignment)).toMatchObject({ status: 409, code: 'schedule_conflict' });

    await owner.call(updateAbsence, { params, body: { vehicleId, ...between(company, 2, 2) } });
    expect(await owner.call(updateJob, assignment)).toMatchObject({ status: 'assigned' });
    await owner.call(deleteAbsence, { params });
    expect(await owner.refusal(getAbsence, { params })).toMatchObject({ status: 404 });
  });

  test('needs one driver or one vehicle, and days in order', async () => {
    const company = await berlina.newCompany();
    const [driverId, { id: vehicleId }] = [company.driver.id, await company.usualVehicle()];
    const fieldsOf = async (form: object) =>
      (await company.owner.refusal(createAbsence, { body: { ...between(company, 1, 2), ...form } })).fields;

    expect(await fieldsOf({})).toEqual({ driverId: 'driver_or_vehicle_needed' });
    expect(await fieldsOf({ driverId, vehicleId })).toEqual({ driverId: 'driver_or_vehicle_needed' });
    expect(await fieldsOf({ driverId, ...between(company, 2, 1) })).toEqual({ lastDay: 'last_day_before_first' });
  });
});
