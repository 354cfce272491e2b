import { Problem } from '@berlina/domain/core/problem';
import { MINUTE_MS } from '@berlina/domain/core/time';
import { checkKilometres } from '@berlina/domain/driving/progress';
import type { HistoryKind } from '@berlina/domain/jobs/history';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';
import { allows } from '@berlina/domain/jobs/status';
import { type FactEdits, moment } from '@berlina/domain/records/schemas';

import { sql } from '../core/database';
import type { Work } from '../core/work';
import { noteOdometer } from '../driving/apply-progress';
import { pickupInstant } from '../jobs/pickup-instant';
import { recordJobChange } from '../jobs/record-change';
import { writeFacts } from '../jobs/sql';
import { lockJob } from '../jobs/views';

function withEdits({ caller }: Work, job: OfficeJob, edits: FactEdits): OfficeJob {
  const edited = { ...job, ...edits };
  for (const field of moment.options)
    if (edits[field]) edited[field] = pickupInstant(edits[field], caller.company.timeZone);
  return edited;
}

/** If the vehicle's reading came from this job, the corrected one replaces it even when its time is earlier. */
export async function correctOdometer({ tx, caller }: Work, before: OfficeJob, after: OfficeJob): Promise<void> {
  await tx.run(sql`
    update vehicles set odometer_at = null
    where company_id = ${caller.companyId} and id = ${before.vehicleId} and odometer_km = ${before.endKm ?? before.startKm}`);
  await noteOdometer(tx, caller.companyId, after);
}

async function storeFacts(work: Work, before: OfficeJob, after: OfficeJob, kind: HistoryKind): Promise<OfficeJob> {
  const { tx, caller } = work;
  checkKilometres(after.startKm, after.endKm);
  // The office types whole minutes, where a driver's tap has seconds too.
  if (Date.parse(after.startedAt ?? '') - Date.parse(after.closedAt ?? '') >= MINUTE_MS)
    throw new Problem('ends_before_start', { field: 'closedAt' });
  await writeFacts(tx, caller.companyId, after);
  await correctOdometer(work, before, after);
  return recordJobChange(work, after.id, kind, before);
}

export async function correctFacts(work: Work, id: string, edits: FactEdits): Promise<OfficeJob> {
  const before = await lockJob(work.tx, work.caller, id);
  if (before.status !== 'started' && before.status !== 'closed') throw new Problem('job_not_started');
  const after = withEdits(work, before, edits);
  if (before.status === 'started' && (after.endKm !== null || after.closedAt)) throw new Problem('job_not_closed');
  return storeFacts(work, before, after, 'corrected');
}

/** For a supplier's job, or a driver whose phone died. What isn't known may be left out. */
export async function closeFromOffice(work: Work, id: string, edits: FactEdits): Promise<OfficeJob> {
  const before = await lockJob(work.tx, work.caller, id);
  if (!allows(before.status, 'closeFromOffice')) throw new Problem('job_not_closable');
  return storeFacts(work, before, { ...withEdits(work, before, edits), status: 'closed' }, 'closed');
}

export async function reopen(work: Work, id: string): Promise<OfficeJob> {
  const before = await lockJob(work.tx, work.caller, id);
  if (!allows(before.status, 'reopen')) throw new Problem('job_not_closed');
  if (before.invoiceId) throw new Problem('invoiced_stays_closed');
  const status = before.startKm === null && !before.startedAt ? 'assigned' : 'started';
  return storeFacts(work, before, { ...before, status, endKm: null, closedAt: null, noShow: false }, 'reopened');
}
