import { Problem } from '@berlina/domain/core/problem';
import { dayIn } from '@berlina/domain/core/time';
import type { JobPlan } from '@berlina/domain/jobs/plan';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';
import { checkSeats } from '@berlina/domain/jobs/seats';
import { statusAfterSave } from '@berlina/domain/jobs/status';

import { sql } from '../core/database';
import type { Work } from '../core/work';
import { pickupInstant } from './pickup-instant';
import { recordJobChange } from './record-change';
import { insertJob, nextReference, resetProgress, writePeople, writePlan } from './sql';
import { lockJob } from './views';

/** The plan as it will be stored, if it can be. */
async function checkPlan({ tx, caller }: Work, plan: JobPlan): Promise<JobPlan> {
  const passengerCount = Math.max(plan.passengerCount, new Set(plan.passengerIds).size);
  if (plan.vehicleId) {
    checkSeats(
      passengerCount,
      await tx.one(
        sql`select plate, seats from vehicles where company_id = ${caller.companyId} and id = ${plan.vehicleId}`,
      ),
    );
  }
  return { ...plan, passengerCount, pickupAt: pickupInstant(plan.pickupAt, caller.company.timeZone) };
}

export async function addJob(work: Work, typed: JobPlan): Promise<OfficeJob> {
  const { tx, caller } = work;
  const plan = await checkPlan(work, typed);
  const reference = await nextReference(
    tx,
    caller.companyId,
    dayIn(caller.company.timeZone, plan.pickupAt).slice(0, 4),
  );
  const { id } = await insertJob(tx, caller.companyId, reference, statusAfterSave(plan), plan);
  await writePeople(tx, caller.companyId, id, plan);
  return recordJobChange(work, id, 'created');
}

export async function editJob(work: Work, id: string, typed: JobPlan): Promise<OfficeJob> {
  const { tx, caller } = work;
  const before = await lockJob(tx, caller, id);
  if (typed.version && typed.version !== before.version) throw new Problem('stale_version');

  const plan = await checkPlan(work, typed);
  const status = statusAfterSave(plan, before);
  await writePlan(tx, caller.companyId, id, plan);
  await writePeople(tx, caller.companyId, id, plan);
  if (status !== before.status) await resetProgress(tx, caller.companyId, id, status);
  return recordJobChange(work, id, 'edited', before);
}
