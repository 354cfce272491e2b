import type { ProgressAction } from '@berlina/domain/driving/actions';
import { withProgress } from '@berlina/domain/driving/progress';
import { changesBetween } from '@berlina/domain/jobs/history';
import { jobFacts, type OfficeJob } from '@berlina/domain/jobs/schemas';

import { type Db, sql } from '../core/database';
import type { Work } from '../core/work';
import { insertHistory, writeFacts } from '../jobs/sql';

const HISTORY_KINDS = { start: 'started', arrive: 'arrived', board: 'boarded', close: 'closed' } as const;
const REPORTED_FIELDS = [...jobFacts.keyof().options, 'receivedCents'] as const;

/** Gives the vehicle the job's latest reading, unless it already has a later one. */
export async function noteOdometer(tx: Db, companyId: string, job: OfficeJob): Promise<void> {
  const km = job.endKm ?? job.startKm;
  // The office may enter kilometres without their time, or mistype one that no later reading would ever pass.
  const at = new Date(Math.min(Date.parse(job.closedAt ?? job.startedAt ?? job.pickupAt), Date.now()));
  if (km === null) return;
  await tx.run(sql`
    update vehicles set odometer_km = ${km}, odometer_at = ${at}
    where company_id = ${companyId} and id = ${job.vehicleId} and (odometer_at is null or odometer_at <= ${at})`);
}

export async function applyProgress({ tx, caller }: Work, before: OfficeJob, action: ProgressAction): Promise<void> {
  // Two corrections of a wrong clock can differ by the time a request takes, which must not reorder the steps.
  const at = action.kind !== 'start' && before.startedAt && before.startedAt > action.at ? before.startedAt : action.at;
  const after = withProgress(before, action, at);
  if (action.kind === 'close') after.receivedCents = action.receivedCents ?? before.receivedCents;
  // The office closed it first and the figures agree: the driver's times fill in, and it stays closed.
  if (before.status === 'closed') after.status = 'closed';

  await writeFacts(tx, caller.companyId, after);
  await noteOdometer(tx, caller.companyId, after);
  await insertHistory(tx, caller, after.id, HISTORY_KINDS[action.kind], changesBetween(before, after, REPORTED_FIELDS));
}
