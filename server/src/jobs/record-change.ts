import { alertsFor } from '@berlina/domain/alerts/rules';
import { type HistoryKind, jobChanges } from '@berlina/domain/jobs/history';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';

import { raiseAlert } from '../alerts/raise-alert';
import { announce } from '../core/live';
import type { Work } from '../core/work';
import { insertHistory } from './sql';
import { findOfficeJob } from './views';

/** Ends every office change to a job: writes its history, tells whom it concerns and gives the job as it now is. */
export async function recordJobChange(
  work: Work,
  id: string,
  kind: HistoryKind,
  before?: OfficeJob,
): Promise<OfficeJob> {
  const { tx, caller } = work;
  const after = await findOfficeJob(tx, caller, id);
  await insertHistory(tx, caller, id, kind, before ? jobChanges(before, after) : []);

  const alerts = alertsFor(before, after);
  for (const alert of alerts) await raiseAlert(work, id, alert);
  for (const memberId of new Set([before?.driverId, after.driverId])) {
    // An alert's event already has the topic, and a second event would cause a second fetch.
    const isAlerted = alerts.some((alert) => alert.memberId === memberId);
    if (memberId && !isAlerted) await announce(tx, { companyId: caller.companyId, memberId, topics: ['jobs'] });
  }
  // An alert changes whether the job is "Not seen yet".
  return alerts.length > 0 ? findOfficeJob(tx, caller, id) : after;
}
