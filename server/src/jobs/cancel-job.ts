import { Problem } from '@berlina/domain/core/problem';
import type { Cancellation } from '@berlina/domain/jobs/endpoints';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';
import { allows } from '@berlina/domain/jobs/status';

import { sql } from '../core/database';
import type { Work } from '../core/work';
import { recordJobChange } from './record-change';
import { lockJob } from './views';

export async function callOffJob(work: Work, id: string, { reason, feeCents }: Cancellation): Promise<OfficeJob> {
  const { tx, caller } = work;
  const before = await lockJob(tx, caller, id);
  if (!allows(before.status, 'cancel')) throw new Problem('job_finished');

  await tx.run(sql`
    update jobs set status = 'cancelled', cancel_reason = ${reason}, cancellation_fee_cents = ${feeCents},
      version = version + 1, updated_at = now()
    where company_id = ${caller.companyId} and id = ${id}`);
  return recordJobChange(work, id, 'cancelled', before);
}
