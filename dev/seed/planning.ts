import { MINUTE_MS, shiftDay } from '@berlina/domain/core/time';
import { sendLocations } from '@berlina/domain/driving/endpoints';
import { cancelJob, createJob, listJobsOfDay } from '@berlina/domain/jobs/endpoints';
import { createAbsence } from '@berlina/domain/planning/endpoints';

import { cycle } from './jobs';
import type { DemoRegistries } from './registries';
import type { DemoTeam } from './team';

async function reportPositions({ drivers }: DemoTeam): Promise<void> {
  const at = new Date(Date.now() - MINUTE_MS).toISOString();
  for (const driver of drivers) {
    const started = (await driver.call(listJobsOfDay)).items.find(({ status }) => status === 'started');
    if (started) await driver.call(sendLocations, { body: { jobId: started.id, lat: 45.4951, lng: 9.1427, at } });
  }
}

export async function seedPlanning(team: DemoTeam, { clients, suppliers, vehicles }: DemoRegistries): Promise<void> {
  const { owner, drivers, today } = team;
  const inDays = (days: number): string => shiftDay(today, days);
  await reportPositions(team);

  await owner.call(createAbsence, {
    body: { driverId: cycle(drivers, 2).id, firstDay: inDays(2), lastDay: inDays(5), reason: 'leave' },
  });
  await owner.call(createAbsence, {
    body: { vehicleId: cycle(vehicles, 4).id, firstDay: today, lastDay: inDays(1), reason: 'workshop' },
  });

  await owner.call(createJob, {
    body: {
      clientId: cycle(clients, 1).id,
      pickupAt: `${inDays(1)}T16:00`,
      durationMinutes: 120,
      pickupAddress: 'Villa d’Este, Cernobbio',
      dropoffAddress: 'Lugano Airport',
      passengerCount: 6,
      priceCents: 24_000,
      supplierId: cycle(suppliers, 0).id,
      supplierCostCents: 17_000,
    },
  });
  const calledOff = await owner.call(createJob, {
    body: {
      clientId: cycle(clients, 3).id,
      pickupAt: `${inDays(1)}T14:00`,
      durationMinutes: 240,
      pickupAddress: 'Via Tortona 27, Milano',
    },
  });
  await owner.call(cancelJob, { params: calledOff, body: { reason: 'Showroom visit postponed' } });
}
