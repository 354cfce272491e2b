import { alertsFor } from '@berlina/domain/alerts/rules';
import { changesBetween, type HistoryKind } from '@berlina/domain/jobs/history';
import { jobFacts, type OfficeJob } from '@berlina/domain/jobs/schemas';

import { raiseAlert } from '../alerts/raise-alert';
import { announce } from '../core/live';
import type { Work } from '../core/work';
import { insertHistory } from './sql';
import { findOfficeJob } from './views';

const RECORDED_FIELDS = [
  ...jobFacts.keyof().options,
  'receivedCents',
  'clientName',
  'pickupAt',
  'durationMinutes',
  'pickupAddress',
  'stops',
  'dropoffAddress',
  'flightNumber',
  'passengerCount',
  'driverName',
  'vehiclePlate',
  'supplierName',
  'supplierCostCents',
  'priceCents',
  'notes',
  'officeNotes',
  'cancelReason',
  'cancellationFeeCents',
] as const;

/** Ends every office change to a job: writes its history, tells whom it concerns and gives the job as it now is. */
export async function recordJobChange(
  work: Work,
  id: string,
  kind: HistoryKind,
  before?: OfficeJob,
): Promise<OfficeJob> {
  const { tx, caller } = work;
  const after = await findOfficeJob(tx, caller, id);
  await insertHistory(tx, caller, id, kind, before ? changesBetween(before, after, RECORDED_FIELDS) : []);

  for (const alert of alertsFor(before, after)) await raiseAlert(work, id, alert);
  for (const memberId of new Set([before?.driverId, after.driverId])) {
    if (memberId) await announce(tx, { companyId: caller.companyId, memberId, topics: ['jobs'] });
  }
  return after;
}
