import { randomUUID } from 'node:crypto';

import { clockOf, MINUTE_MS, shiftDay, toWallTime } from '@berlina/domain/core/time';
import { addExpense, closeJob, reportArrival, reportBoarding, startJob } from '@berlina/domain/driving/endpoints';
import { createJob } from '@berlina/domain/jobs/endpoints';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';
import { sql } from '@berlina/server/core/database';

import type { DemoRegistries } from './registries';
import { DEMO_ZONE, type DemoMember, type DemoTeam } from './team';

const DAYS_BACK = 36;
const DAYS_AHEAD = 12;
const TIMES = [
  '06:30',
  '07:15',
  '09:30',
  '10:40',
  '12:00',
  '13:30',
  '15:15',
  '17:30',
  '19:10',
  '20:45',
  '22:20',
  '23:40',
];

const trips = [
  {
    pickupAddress: 'Malpensa Airport, Terminal 1',
    pickupLat: 45.6274,
    pickupLng: 8.7124,
    dropoffAddress: 'Via Manzoni 29, Milano',
    dropoffLat: 45.4706,
    dropoffLng: 9.1928,
    flightNumber: 'LH248',
    notes: 'Arrivals, exit 7',
    priceCents: 13_000,
    km: 107,
  },
  {
    pickupAddress: 'Corso Como 8, Milano',
    dropoffAddress: 'Linate Airport',
    flightNumber: 'AZ2093',
    priceCents: 7000,
    km: 24,
  },
  { pickupAddress: 'Milano Centrale', dropoffAddress: 'Villa d’Este, Cernobbio', priceCents: 18_000, km: 112 },
  {
    pickupAddress: 'Hotel Aurora, Corso Venezia 18',
    dropoffAddress: 'Fiera Milano Rho',
    stops: ['Piazza Gae Aulenti 3, Milano'],
    priceCents: 8500,
    km: 38,
  },
  {
    pickupAddress: 'Bergamo Airport',
    dropoffAddress: 'Via Senato 5, Milano',
    flightNumber: 'FR4845',
    priceCents: 15_000,
    km: 104,
  },
];

export function cycle<Item>(items: Item[], index: number): Item {
  return items[index % items.length] as Item;
}

/** Records as much of the job as has happened by now. */
async function drive(
  driver: DemoMember,
  job: OfficeJob,
  startKm: number,
  endKm: number,
  serial: number,
): Promise<void> {
  const params = { id: job.id };
  const steps = [
    { minute: -25, endpoint: startJob, report: { startKm } },
    { minute: -5, endpoint: reportArrival, report: {} },
    { minute: serial % 12, endpoint: reportBoarding, report: {} },
    endKm - startKm > 100 && { minute: 30, endpoint: addExpense, report: { type: 'toll', amountCents: 740 } },
    serial % 7 === 0 && {
      minute: 60,
      endpoint: addExpense,
      report: { type: 'fuel', amountCents: 6500, paidBy: 'company' },
    },
    { minute: 75, endpoint: closeJob, report: { endKm, paid: job.paymentMethod !== 'invoice' && serial % 23 !== 0 } },
  ];
  for (const step of steps.filter((planned) => planned !== false)) {
    const at = new Date(Date.parse(job.pickupAt) + step.minute * MINUTE_MS);
    if (at > new Date()) return;
    await driver.call(step.endpoint, {
      params,
      body: { actionId: randomUUID(), at: at.toISOString(), ...step.report },
    });
  }
}

export async function seedJobs({ db, owner, drivers, today }: DemoTeam, registries: DemoRegistries): Promise<void> {
  const odometers = new Map(registries.vehicles.map(({ id, odometerKm }) => [id, odometerKm]));
  const unassignedToday = clockOf(toWallTime(Date.now(), DEMO_ZONE)) < '12:00' ? ['12:00', '22:20'] : ['22:20'];
  let serial = 0;

  for (let offset = -DAYS_BACK; offset <= DAYS_AHEAD; offset++) {
    const spacing = offset === 0 ? 1 : Math.abs(offset) < 4 ? 2 : 5;
    for (const time of TIMES.filter((_, slot) => (slot + offset) % spacing === 0)) {
      const { km, ...trip } = cycle(trips, ++serial);
      // Today's last job is the first driver's, so that the demo has one to start at almost any hour.
      const turn = offset === 0 ? TIMES.indexOf(time) + 1 : serial;
      const [driver, vehicle] = [cycle(drivers, turn), cycle(registries.vehicles, turn % drivers.length)];
      const isUnassigned = offset === 0 ? unassignedToday.includes(time) : offset > 0 && serial % 6 === 1;

      const job = await owner.call(createJob, {
        body: {
          ...trip,
          ...(!isUnassigned && { driverId: driver.id, vehicleId: vehicle.id }),
          clientId: cycle(registries.clients, serial).id,
          passengerIds: [cycle(registries.passengers, serial).id],
          passengerCount: 1 + (serial % 3),
          pickupAt: `${shiftDay(today, offset)}T${time}`,
          durationMinutes: km > 100 ? 120 : 90,
        },
      });
      if (isUnassigned) continue;
      const startKm = odometers.get(vehicle.id) ?? 0;
      odometers.set(vehicle.id, startKm + km);
      await drive(driver, job, startKm, startKm + km, serial);
    }
  }

  // The API stamps the present, and a real company would have booked and read these days ago.
  await db.run(sql`update jobs set created_at = least(created_at, pickup_at - interval '66 hours')`);
  await db.run(sql`
    update job_history h set at = coalesce(case h.kind
      when 'created' then j.created_at when 'started' then j.started_at when 'arrived' then j.arrived_at
      when 'closed' then j.closed_at else j.boarded_at end, h.at)
    from jobs j where j.id = h.job_id`);
  await db.run(sql`update notifications set read_at = now()`);
}
