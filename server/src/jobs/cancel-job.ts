import { Problem } from '@berlina/domain/core/problem';
import type { Cancellation } from '@berlina/domain/jobs/endpoints';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';
import { allows } from '@berlina/domain/jobs/status';

import { sql } from '../core/database';
import type { Work } from '../core/work';
import { recordJobChange } from './record-change';
import { mailChangeToSuppliers } from './supplier-mail';
import { lockJob } from './views';

async function writeCancellation({ tx, caller }: Work, id: string, { reason, feeCents }: Cancellation): Promise<void> {
  await tx.run(sql`
    update jobs set status = 'cancelled', cancel_reason = ${reason}, cancellation_fee_cents = ${feeCents},
      version = version + 1, updated_at = now()
    where company_id = ${caller.companyId} and id = ${id}`);
}

export async function callOffJob(work: Work, id: string, cancellation: Cancellation): Promise<OfficeJob> {
  const before = await lockJob(work.tx, work.caller, id);
  if (!allows(before.status, 'cancel')) throw new Problem('job_finished');

  await writeCancellation(work, id, cancellation);
  const after = await recordJobChange(work, id, 'cancelled', before);
  await mailChangeToSuppliers(work, before, after);
  return after;
}

/** A fee is often agreed, or waived, after the call that cancelled the job. */
export async function correctCancellation(work: Work, id: string, cancellation: Cancellation): Promise<OfficeJob> {
  const before = await lockJob(work.tx, work.caller, id);
  if (before.status !== 'cancelled') throw new Problem('not_found');
  if (before.invoiceId) throw new Problem('fixed_by_invoice');

  await writeCancellation(work, id, cancellation);
  return recordJobChange(work, id, 'edited', before);
}
