import { Problem } from '@berlina/domain/core/problem';
import { type DriverAction, isProgress } from '@berlina/domain/driving/actions';
import { withProgress } from '@berlina/domain/driving/progress';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';
import type { Verdict } from '@berlina/domain/records/endpoints';
import type { HeldReport } from '@berlina/domain/records/schemas';

import { type Db, sql } from '../core/database';
import { announce } from '../core/live';
import type { Work } from '../core/work';
import { recordJobChange } from '../jobs/record-change';
import { writeFacts } from '../jobs/sql';
import { mailChangeToSuppliers } from '../jobs/supplier-mail';
import { lockJob } from '../jobs/views';
import { correctOdometer } from './correct-facts';

const NOT_DRIVEN = { startKm: null, startedAt: null, arrivedAt: null, boardedAt: null, endKm: null, closedAt: null };

type HeldRow = Omit<HeldReport, 'facts'> & { earlier: DriverAction[] | null };

/** The job with the held steps added to its own start, which the office may have corrected, or else to the driver's. */
function withLastRun(job: OfficeJob, { driverId, vehicleId, actions, earlier }: HeldRow): OfficeJob {
  const held = actions.filter(isProgress);
  const close = held.findLast((step) => step.kind === 'close');
  const isStart = ({ kind }: DriverAction): boolean => kind === 'start';
  const fitsClose = ({ startKm }: OfficeJob): boolean => startKm !== null && startKm <= (close?.endKm ?? Infinity);
  const goesOn = job.driverId === driverId && job.vehicleId === vehicleId && fitsClose(job) && !held.some(isStart);

  // An earlier Close was either reopened or discarded.
  const steps = goesOn ? held : [...(earlier ?? []).filter(isProgress).filter(({ kind }) => kind !== 'close'), ...held];
  const begun: OfficeJob = { ...job, ...(!goesOn && NOT_DRIVEN), status: 'started' };
  const driven = steps
    .slice(Math.max(0, steps.findLastIndex(isStart)))
    .reduce((soFar, step) => withProgress(soFar, step, step.at), begun);
  return {
    ...driven,
    startKm: driven.endKm === null || fitsClose(driven) ? driven.startKm : null,
    receivedCents: close?.receivedCents ?? job.receivedCents,
  };
}

/** The job if the report is accepted. It keeps whatever an invoice depends on. */
function asDriven(job: OfficeJob, report: HeldRow): OfficeJob {
  const driven = withLastRun(job, report);
  if (driven.status !== 'closed' && (job.status === 'closed' || job.invoiceId)) {
    const endKm = (job.endKm ?? 0) >= (driven.startKm ?? 0) ? job.endKm : null;
    Object.assign(driven, { status: job.status, closedAt: job.closedAt, endKm });
  }
  return job.invoiceId ? { ...driven, paid: job.paid, paymentMethod: job.paymentMethod } : driven;
}

export async function findHeldReports(db: Db, companyId: string, job: OfficeJob): Promise<HeldReport[]> {
  if (!job.needsReview) return [];
  const rows = await db.all<HeldRow>(sql`
    select m.id as driver_id, m.name as driver_name, v.id as vehicle_id, v.plate as vehicle_plate, a.actions, a.earlier
    from (
      select member_id, jsonb_agg(action order by position) filter (where review is distinct from 'pending') as earlier,
        (array_agg(action->>'vehicleId' order by action->>'kind' like '%Expense', position desc)
          filter (where review = 'pending'))[1]::uuid as vehicle_id,
        jsonb_agg(action order by position) filter (where review = 'pending') as actions
      from driver_actions where company_id = ${companyId} and job_id = ${job.id}
      group by member_id having bool_or(review = 'pending')
    ) a
    join members m on m.id = a.member_id
    left join vehicles v on v.company_id = ${companyId} and v.id = coalesce(a.vehicle_id, ${job.vehicleId})
    order by m.name`);
  return rows.map((report) => ({
    ...report,
    facts: report.actions.some(isProgress) ? asDriven(job, report) : null,
  }));
}

export async function decideHeldReport(
  work: Work,
  id: string,
  { driverId, accept, actionCount }: Verdict,
): Promise<OfficeJob> {
  const { tx, caller } = work;
  const { companyId } = caller;
  const before = await lockJob(tx, caller, id);
  const report = (await findHeldReports(tx, companyId, before)).find((held) => held.driverId === driverId);
  if (report?.actions.length !== actionCount) throw new Problem('figures_changed');

  await tx.run(sql`
    update driver_actions set review = ${accept ? 'accepted' : 'discarded'}
    where company_id = ${companyId} and job_id = ${id} and member_id = ${driverId} and review = 'pending'`);

  if (accept && report.facts) {
    const driven = { ...before, ...report.facts, vehicleId: report.vehicleId };
    await tx.run(sql`
      update jobs set driver_id = ${driverId}, vehicle_id = ${report.vehicleId}, supplier_id = null,
        supplier_cost_cents = null, version = version + 1,
        cancel_reason = case when invoice_id is not null then cancel_reason end,
        cancellation_fee_cents = case when invoice_id is not null then cancellation_fee_cents end
      where company_id = ${companyId} and id = ${id}`);
    await writeFacts(tx, companyId, driven);
    await correctOdometer(work, before, driven);
  }

  await announce(tx, { companyId, memberId: driverId, topics: ['jobs'] });
  const after = await recordJobChange(work, id, accept ? 'reportAccepted' : 'reportDiscarded', before);
  await mailChangeToSuppliers(work, before, after);
  return after;
}
