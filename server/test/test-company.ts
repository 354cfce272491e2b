import { randomUUID } from 'node:crypto';

import { seedCompany, type SeededMember, seedMember } from '@berlina/dev/seed/accounts';
import { apiCaller } from '@berlina/dev/server/api-caller';
import type { Company } from '@berlina/domain/accounts/schemas';
import { dayIn, shiftDay } from '@berlina/domain/core/time';
import { closeJob, startJob } from '@berlina/domain/driving/endpoints';
import { createJob, getJob, updateJob } from '@berlina/domain/jobs/endpoints';
import type { JobPlanInput } from '@berlina/domain/jobs/plan';
import { clients, vehicles } from '@berlina/domain/registries/endpoints';

import { openSession } from '../src/accounts/sessions';
import type { Caller } from '../src/core/access';
import type { Db } from '../src/core/database';

export type TestCompany = Awaited<ReturnType<typeof createTestCompany>>;
export type TestMember = TestCompany['owner'];

/** The stamp of a driver's action made just now. */
export const tap = () => ({ actionId: randomUUID(), at: new Date().toISOString() });

function once<Value>(make: () => Promise<Value>) {
  let made: Promise<Value> | undefined;
  return () => (made ??= make());
}

function newMember(db: Db, companyId: string, member: Partial<SeededMember>) {
  const email = `${randomUUID()}@example.test`;
  return seedMember(db, companyId, { role: 'driver', name: 'Sara Villa', email, ...member });
}

/** A new company with a signed-in owner and driver, and short ways to give it data. */
export async function createTestCompany(db: Db, serverUrl: string, details: Partial<Company> = {}) {
  const id = await seedCompany(db, details);
  return openTestCompany(db, serverUrl, {
    owner: await newMember(db, id, { role: 'owner', name: 'Giulia Bianchi' }),
    driver: await newMember(db, id, { name: 'Marco Conti', phone: '+393355550142' }),
  });
}

/** The same for a company that exists. Its usual client and vehicle are made on first use, unless it has them. */
export async function openTestCompany(
  db: Db,
  serverUrl: string,
  existing: { owner: Caller; driver: Caller; clientId?: string; vehicleId?: string },
) {
  const id = existing.owner.companyId;

  async function signIn(caller: Caller) {
    const token = await openSession(db, caller);
    return { ...caller.member, caller, token, ...apiCaller(serverUrl, token) };
  }
  const addMember = async (member: Partial<SeededMember> = {}) => signIn(await newMember(db, id, member));
  const owner = await signIn(existing.owner);
  const driver = await signIn(existing.driver);
  const today = dayIn(owner.caller.company.timeZone);

  let plates = 0;
  const addVehicle = (form = {}) =>
    owner.call(vehicles.create, {
      body: { plate: `GH${482 + plates++}KL`, model: 'Mercedes E-Class', seats: 4, ...form },
    });
  const addClient = (form = {}) =>
    owner.call(clients.create, { body: { name: 'Studio Ferretti', kind: 'business', ...form } });
  const { clientId, vehicleId } = existing;
  const usualClient = once(() => (clientId ? owner.call(clients.get, { params: { id: clientId } }) : addClient()));
  const usualVehicle = once(() => (vehicleId ? owner.call(vehicles.get, { params: { id: vehicleId } }) : addVehicle()));

  /** Unassigned and tomorrow at 10:40, unless the plan says otherwise. */
  async function addJob(plan: Partial<JobPlanInput> = {}) {
    const usual = {
      clientId: plan.clientId ?? (await usualClient()).id,
      pickupAt: `${shiftDay(today, 1)}T10:40`,
      pickupAddress: 'Malpensa Airport, Terminal 1',
      dropoffAddress: 'Via Manzoni 29, Milano',
      overrideConflicts: true,
    };
    return owner.call(createJob, { body: { ...usual, ...plan } });
  }

  async function addAssignedJob(plan: Partial<JobPlanInput> = {}) {
    return addJob({ driverId: driver.id, vehicleId: plan.vehicleId ?? (await usualVehicle()).id, ...plan });
  }

  async function editJob({ id }: { id: string }, edits: Partial<JobPlanInput>) {
    const { paid, paymentMethod, ...plan } = await owner.call(getJob, { params: { id } });
    return owner.call(updateJob, { params: { id }, body: { ...plan, overrideConflicts: true, ...edits } });
  }

  /** Assigned to the driver, who has started it at 48,210 km and closed it at 48,317. */
  async function addClosedJob(plan: Partial<JobPlanInput> = {}, report = {}) {
    const params = { id: (await addAssignedJob(plan)).id };
    await driver.call(startJob, { params, body: { ...tap(), startKm: 48_210 } });
    await driver.call(closeJob, { params, body: { ...tap(), endKm: 48_317, ...report } });
    return owner.call(getJob, { params });
  }

  return {
    id,
    today,
    owner,
    driver,
    addMember,
    addVehicle,
    addClient,
    usualClient,
    usualVehicle,
    addJob,
    addAssignedJob,
    addClosedJob,
    editJob,
  };
}
