import { MINUTE_MS, shiftDay, toWallTime } from '@berlina/domain/core/time';
import { listJobsOfDay, updateJob } from '@berlina/domain/jobs/endpoints';
import { sql } from '@berlina/server/core/database';

import { DEMO_ZONE, type DemoTeam } from './team';

/** Delays the first driver's next job after today, which leaves them one alert to see. */
export async function seedAlerts({ db, owner, drivers, today }: DemoTeam): Promise<void> {
  await db.run(sql`update notifications n set sent_at = j.created_at from jobs j where j.id = n.job_id`);

  const days = await Promise.all(
    [1, 2, 3].map((ahead) => owner.call(listJobsOfDay, { query: { date: shiftDay(today, ahead) } })),
  );
  const job = days.flatMap(({ items }) => items).find(({ driverId }) => driverId === drivers[0]?.id);
  if (!job) return;
  const pickupAt = toWallTime(Date.parse(job.pickupAt) + 15 * MINUTE_MS, DEMO_ZONE);
  await owner.call(updateJob, { params: job, body: { ...job, pickupAt, overrideConflicts: true } });
}
