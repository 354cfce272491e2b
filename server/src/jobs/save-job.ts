import { Problem } from '@berlina/domain/core/problem';
import { dayIn } from '@berlina/domain/core/time';
import { checkEdit } from '@berlina/domain/jobs/edit-rules';
import type { JobPlan } from '@berlina/domain/jobs/plan';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';
import { isOpen, statusAfterSave } from '@berlina/domain/jobs/status';

import type { Work } from '../core/work';
import { checkPlan } from './check-plan';
import { checkConflicts } from './conflicts';
import { recordJobChange } from './record-change';
import { insertJob, nextReference, resetProgress, writePeople, writePlan } from './sql';
import { lockJob } from './views';

export async function addJob(work: Work, typed: JobPlan): Promise<OfficeJob> {
  const { tx, caller } = work;
  const plan = await checkPlan(work, typed);
  await checkConflicts(work, [plan], plan.overrideConflicts);

  const year = dayIn(caller.company.timeZone, plan.pickupAt).slice(0, 4);
  const reference = await nextReference(tx, caller.companyId, year);
  const { id } = await insertJob(tx, caller.companyId, reference, statusAfterSave(plan), plan);
  await writePeople(tx, caller.companyId, id, plan);
  return recordJobChange(work, id, 'created');
}

/** Looks only at what the edit books anew, so that a conflict which was overridden isn't raised by every later save. */
function checkNewConflicts(work: Work, before: OfficeJob, plan: JobPlan): Promise<void> {
  const isMoved =
    Date.parse(plan.pickupAt) !== Date.parse(before.pickupAt) || plan.durationMinutes !== before.durationMinutes;
  const ifNew = (field: 'driverId' | 'vehicleId'): string | null =>
    isMoved || plan[field] !== before[field] ? plan[field] : null;
  const booking = { ...plan, id: before.id, driverId: ifNew('driverId'), vehicleId: ifNew('vehicleId') };
  return checkConflicts(work, [booking], plan.overrideConflicts);
}

export async function editJob(work: Work, id: string, typed: JobPlan): Promise<OfficeJob> {
  const { tx, caller } = work;
  const before = await lockJob(tx, caller, id);
  if (typed.version && typed.version !== before.version) {
    throw new Problem('stale_version', { details: { job: before } });
  }

  const plan = await checkPlan(work, typed, before);
  checkEdit(before, plan);
  if (isOpen(before.status)) await checkNewConflicts(work, before, plan);

  const status = statusAfterSave(plan, before);
  await writePlan(tx, caller.companyId, id, plan);
  await writePeople(tx, caller.companyId, id, plan);
  if (status !== before.status) await resetProgress(tx, caller.companyId, id, status);
  return recordJobChange(work, id, 'edited', before);
}
