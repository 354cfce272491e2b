import { Problem } from '../core/problem';
import type { JobPlan } from './plan';
import type { OfficeJob } from './schemas';
import { isOpen, isSameCrew } from './status';

const INVOICED_FIELDS = ['clientId', 'priceCents', 'paymentMethod', 'paid'] as const;

/** Refuses the changes that a job no longer takes once it is started, finished or invoiced. */
export function checkEdit(before: OfficeJob, plan: JobPlan): void {
  const field = INVOICED_FIELDS.find((name) => plan[name] !== undefined && plan[name] !== before[name]);
  if (before.invoiceId && field) throw new Problem('fixed_by_invoice', { field });

  if (isSameCrew(before, plan)) return;
  if (!isOpen(before.status)) throw new Problem('job_finished');
  if (before.status === 'started' && !(plan.reassignStarted ?? plan.overrideConflicts)) {
    throw new Problem('crew_under_way', { details: { driverName: before.driverName } });
  }
}
