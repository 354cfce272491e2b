import { isProblem, Problem } from '@berlina/domain/core/problem';
import { clockOf, dayIn, dayOf } from '@berlina/domain/core/time';
import { copyOf } from '@berlina/domain/jobs/copies';
import type { Repeated } from '@berlina/domain/jobs/endpoints';
import { type JobPlan, jobPlan } from '@berlina/domain/jobs/plan';
import { MAX_REPEATS, repeatDays, type Repetition } from '@berlina/domain/jobs/repetition';

import type { Work } from '../core/work';
import { checkPlan } from './check-plan';
import { checkConflicts } from './conflicts';
import { pickupInstant } from './pickup-instant';
import { storeNewJob } from './save-job';
import { mailNewJobsToSupplier } from './supplier-mail';
import { findOfficeJob } from './views';

/** Makes an ordinary job for each chosen day, or none at all. */
export async function repeatOnDays(work: Work, id: string, repetition: Repetition): Promise<Repeated> {
  const { timeZone } = work.caller.company;
  const job = await findOfficeJob(work.tx, work.caller, id);
  const days = repeatDays(dayOf(job.pickupAt), dayIn(timeZone), repetition);
  if (days.length === 0) throw new Problem('no_days_to_repeat', { field: 'until' });
  if (days.length > MAX_REPEATS)
    throw new Problem('too_many_repeats', { field: 'until', details: { most: MAX_REPEATS } });

  const model = await checkPlan(work, jobPlan.parse(repetition.keepCrew ? { ...job, paid: false } : copyOf(job)));
  const plans: JobPlan[] = [];
  const daysLeftOut: string[] = [];
  for (const day of days) {
    try {
      plans.push({ ...model, pickupAt: pickupInstant(`${day}T${clockOf(job.pickupAt)}`, timeZone) });
    } catch (error) {
      // Only a person can say what the time means on a night when the clocks change.
      if (!isProblem(error, 'time_skipped', 'time_repeated')) throw error;
      daysLeftOut.push(day);
    }
  }
  await checkConflicts(work, plans, repetition.overrideConflicts);

  const jobs = [];
  for (const plan of plans) jobs.push(await storeNewJob(work, plan));
  await mailNewJobsToSupplier(work, jobs);
  return { jobIds: jobs.map((made) => made.id), daysLeftOut };
}
