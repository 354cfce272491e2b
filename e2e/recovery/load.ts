import { randomUUID } from 'node:crypto';
import { setTimeout as wait } from 'node:timers/promises';

import { emailFile } from '@berlina/dev/seed/raw-email';
import type { CallInput } from '@berlina/dev/server/api-caller';
import { issueInvoice } from '@berlina/domain/billing/invoice-endpoints';
import type { Endpoint, ReplyOf } from '@berlina/domain/core/endpoint';
import { addExpense, closeJob, sendLocations, startJob } from '@berlina/domain/driving/endpoints';
import { getJob, updateJob } from '@berlina/domain/jobs/endpoints';
import { confirmRequest, uploadEmail } from '@berlina/domain/requests/endpoints';
import { aBooking } from '@berlina/server/test/requests';
import { tap, type TestCompany, type TestMember } from '@berlina/server/test/test-company';

const DRIVERS_PER_COMPANY = 4;
const TRIPS_PER_DRIVER = 12;
const MAX_TRIES = 300;

export interface Trip {
  driver: TestMember;
  customer: string;
  jobId: string;
  reference: string;
  invoiceNumber: string;
}

/** Companies at work: each trip goes from the customer's email to its mailed invoice, and several are under way at once. */
export async function prepareLoad(companies: TestCompany[]) {
  const crews = await Promise.all(
    companies.flatMap((company) =>
      Array.from({ length: DRIVERS_PER_COMPANY }, async () => ({
        company,
        driver: await company.addMember(),
        vehicleId: (await company.addVehicle()).id,
      })),
    ),
  );
  const calls = { acknowledged: 0, failed: 0 };
  const trips: Trip[] = [];

  /** Repeats a call that got no answer or a 5xx, as the driver's queue does by itself and the office by hand. */
  async function insist<E extends Endpoint>(member: TestMember, endpoint: E, input: CallInput<E>): Promise<ReplyOf<E>> {
    for (let tries = 0; tries < MAX_TRIES; tries++) {
      const answer = await member
        .send(endpoint, input)
        .then(async (response) => ({ status: response.status, text: await response.text() }))
        .catch(() => null);
      if (answer?.status === 200) {
        calls.acknowledged += 1;
        return JSON.parse(answer.text);
      }
      if (answer && answer.status < 500) throw new Error(`${endpoint.url} was refused: ${answer.text}`);
      calls.failed += 1;
      await wait(200);
    }
    throw new Error(`${endpoint.url} never recovered.`);
  }

  async function makeTrip({ company, driver, vehicleId }: (typeof crews)[number]): Promise<Trip> {
    const { owner } = company;
    const customer = `claire@${randomUUID()}.test`;
    const request = await insist(owner, uploadEmail, { raw: emailFile(aBooking(company, { from: customer })) });
    const { jobId } = await insist(owner, confirmRequest, { params: request });
    const params = { id: jobId };
    const { version, ...job } = await insist(owner, getJob, { params });
    const plan = { ...job, driverId: driver.id, vehicleId, priceCents: 10_000, overrideConflicts: true };
    await insist(owner, updateJob, { params, body: plan });
    await insist(owner, updateJob, { params, body: { ...plan, pickupAddress: 'Linate Airport' } });

    await insist(driver, startJob, { params, body: { ...tap(), startKm: 100 } });
    await insist(driver, sendLocations, { body: { jobId, lat: 45.46, lng: 9.19, at: tap().at } });
    await insist(driver, addExpense, { params, body: { ...tap(), type: 'toll', amountCents: 740 } });
    await insist(driver, closeJob, { params, body: { ...tap(), endKm: 150 } });

    const order = { clientId: job.clientId, jobIds: [jobId], send: true };
    const { number } = await insist(owner, issueInvoice, { body: order });
    return { driver, customer, jobId, reference: job.reference, invoiceNumber: number };
  }

  async function drive(crew: (typeof crews)[number]) {
    for (let made = 0; made < TRIPS_PER_DRIVER; made++) trips.push(await makeTrip(crew));
  }

  return {
    drivers: crews.map(({ driver }) => driver),
    calls,
    trips,
    shareDone: () => trips.length / (crews.length * TRIPS_PER_DRIVER),
    run: () => Promise.all(crews.map(drive)),
  };
}
