import { Problem } from '@berlina/domain/core/problem';
import { type DriverAction, isProgress } from '@berlina/domain/driving/actions';
import { withProgress } from '@berlina/domain/driving/progress';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';
import type { Verdict } from '@berlina/domain/records/endpoints';
import type { HeldReport } from '@berlina/domain/records/schemas';

import { type Db, sql } from '../core/database';
import { announce } from '../core/live';
import type { Work } from '../core/work';
import { noteOdometer } from '../driving/apply-progress';
import { recordJobChange } from '../jobs/record-change';
import { writeFacts } from '../jobs/sql';
import { mailChangeToSuppliers } from '../jobs/supplier-mail';
import { lockJob } from '../jobs/views';

const NOT_DRIVEN = { startKm: null, startedAt: null, arrivedAt: null, boardedAt: null, endKm: null, closedAt: null };

/** The job as the driver's last run tells it. It keeps whatever an invoice depends on. */
function asDriven(job: OfficeJob, reported: DriverAction[]): OfficeJob {
  const steps = reported.filter(isProgress);
  const lastRun = steps.slice(
    Math.max(
      0,
      steps.findLastIndex(({ kind }) => kind === 'start'),
    ),
  );
  const driven = lastRun.reduce<OfficeJob>((sofar, step) => withProgress(sofar, step, step.at), {
    ...job,
    ...NOT_DRIVEN,
  });
  driven.receivedCents = lastRun.findLast((step) => step.kind === 'close')?.receivedCents ?? job.receivedCents;

  if (driven.status !== 'closed' && (job.status === 'closed' || job.invoiceId)) {
    const endKm = (job.endKm ?? 0) >= (driven.startKm ?? 0) ? job.endKm : null;
    Object.assign(driven, { status: job.status, closedAt: job.closedAt, endKm });
  }
  return job.invoiceId ? { ...driven, paid: job.paid, paymentMethod: job.paymentMethod } : driven;
}

export async function findHeldReports(db: Db, companyId: string, job: OfficeJob): Promise<HeldReport[]> {
  if (!job.needsReview) return [];
  const rows = await db.all<Omit<HeldReport, 'facts'> & { reported: DriverAction[] }>(sql`
    select m.id as driver_id, m.name as driver_name, v.id as vehicle_id, v.plate as vehicle_plate, a.actions, a.reported
    from (
      select member_id, jsonb_agg(action order by position) as reported,
        jsonb_agg(action order by position) filter (where review = 'pending') as actions
      from driver_actions where company_id = ${companyId} and job_id = ${job.id}
      group by member_id having bool_or(review = 'pending')
    ) a
    join members m on m.id = a.member_id
    left join vehicles v on v.company_id = ${companyId} and v.id = coalesce((a.actions -> -1 ->> 'vehicleId')::uuid, ${job.vehicleId})
    order by m.name`);
  return rows.map(({ reported, ...report }) => ({
    ...report,
    facts: report.actions.some(isProgress) ? asDriven(job, reported) : null,
  }));
}

export async function decideHeldReport(
  work: Work,
  id: string,
  { driverId, accept, actionCount }: Verdict,
): Promise<OfficeJob> {
  const {
    tx,
    caller: { companyId },
  } = work;
  const before = await lockJob(tx, work.caller, id);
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
    await noteOdometer(tx, companyId, driven);
  }

  await announce(tx, { companyId, memberId: driverId, topics: ['jobs'] });
  const after = await recordJobChange(work, id, accept ? 'reportAccepted' : 'reportDiscarded', before);
  await mailChangeToSuppliers(work, before, after);
  return after;
}
