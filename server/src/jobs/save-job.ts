import { Problem } from '@berlina/domain/core/problem';
import { dayIn } from '@berlina/domain/core/time';
import { checkEdit } from '@berlina/domain/jobs/edit-rules';
import type { JobPlan } from '@berlina/domain/jobs/plan';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';
import { isOpen, statusAfterSave } from '@berlina/domain/jobs/status';

import type { Work } from '../core/work';
import { rememberAddresses } from './addresses';
import { checkPlan } from './check-plan';
import { checkConflicts } from './conflicts';
import { recordJobChange } from './record-change';
import { findLastPlanner, insertJob, nextReference, resetProgress, writePeople, writePlan } from './sql';
import { mailChangeToSuppliers, mailNewJobsToSupplier } from './supplier-mail';
import { lockJob } from './views';

/** Stores a plan that has passed its checks. */
export async function storeNewJob(work: Work, plan: JobPlan): Promise<OfficeJob> {
  const { tx, caller } = work;
  const year = dayIn(caller.company.timeZone, plan.pickupAt).slice(0, 4);
  const reference = await nextReference(tx, caller.companyId, year);
  const { id } = await insertJob(tx, caller.companyId, reference, statusAfterSave(plan), plan);
  await writePeople(tx, caller.companyId, id, plan);
  return recordJobChange(work, id, 'created');
}

export async function addJob(work: Work, typed: JobPlan): Promise<OfficeJob> {
  const plan = await checkPlan(work, typed);
  await checkConflicts(work, [plan], plan.overrideConflicts);

  const job = await storeNewJob(work, plan);
  await rememberAddresses(work, plan);
  await mailNewJobsToSupplier(work, [job]);
  return job;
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
    const colleague = await findLastPlanner(tx, caller.companyId, id);
    throw new Problem('stale_version', { details: { job: before, changedBy: colleague?.name ?? caller.company.name } });
  }

  const plan = await checkPlan(work, typed, before);
  checkEdit(before, plan);
  if (isOpen(before.status)) await checkNewConflicts(work, before, plan);

  const status = statusAfterSave(plan, before);
  await writePlan(tx, caller.companyId, id, plan);
  await writePeople(tx, caller.companyId, id, plan);
  if (status !== before.status) await resetProgress(tx, caller.companyId, id, status);
  await rememberAddresses(work, plan, before);

  const after = await recordJobChange(work, id, 'edited', before);
  await mailChangeToSuppliers(work, before, after);
  return after;
}
