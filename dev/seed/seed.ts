import { sql } from '@berlina/server/core/database';

import { seedAlerts } from './alerts';
import { seedBilling } from './billing';
import { seedJobs } from './jobs';
import { seedPlanning } from './planning';
import { seedRegistries } from './registries';
import { seedRequests } from './requests';
import { type SeedTarget, seedTeam } from './team';

/** Fills an empty database with a Milan company whose work lies around today, through the API as its people would. */
export async function seedIfEmpty(berlina: SeedTarget): Promise<void> {
  if (await berlina.db.first(sql`select from companies limit 1`)) return;

  const team = await seedTeam(berlina);
  const registries = await seedRegistries(team);
  await seedJobs(team, registries);
  await seedPlanning(team, registries);
  await seedRequests(team);
  await seedBilling(team, registries);
  await seedAlerts(team);
}
