import { type ActionReceipt, type DriverAction, isProgress } from '@berlina/domain/driving/actions';
import { planCrossing } from '@berlina/domain/driving/crossing';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';

/** What has passed between this driver and this job before. */
export interface Background {
  wasEverTheirs: boolean;
  earlierOutcome: ActionReceipt['outcome'] | null;
  hasHeldAction: boolean;
  hasStarted: boolean;
  closedItThemselves: boolean;
}

function contradictsOfficeClose(job: OfficeJob, action: DriverAction): boolean {
  const { startKm, endKm, invoiceId, paid, paymentMethod } = job;
  if (action.kind === 'start') return action.startKm !== (startKm ?? Math.min(action.startKm, endKm ?? Infinity));
  if (action.kind !== 'close') return false;
  const isKnownPayment = paid && paymentMethod === (action.paymentMethod ?? paymentMethod);
  const paidWhatWasInvoiced = Boolean(invoiceId && action.paid && !isKnownPayment);
  return paidWhatWasInvoiced || action.endKm !== (endKm ?? Math.max(action.endKm, startKm ?? 0));
}

/** Whether the office changed the job under the driver, so that a person must choose between the two versions. */
export function mustHold(job: OfficeJob, action: DriverAction, driverId: string, background: Background): boolean {
  if (background.hasHeldAction) return true;
  if (!isProgress(action) && (action.kind !== 'addExpense' || job.status === 'closed')) return false;
  if (planCrossing(job, driverId, action.vehicleId)) return true;
  if (job.status === 'closed') return !background.closedItThemselves && contradictsOfficeClose(job, action);

  const startWasUndone = job.status === 'assigned' && background.hasStarted;
  return startWasUndone && isProgress(action) && action.kind !== 'start';
}
