import type { Settlement } from '@berlina/domain/billing/takings';
import { Problem } from '@berlina/domain/core/problem';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';

import { sql } from '../../core/database';
import type { Work } from '../../core/work';
import { recordJobChange } from '../../jobs/record-change';
import { lockJob } from '../../jobs/views';

export async function settle(work: Work, id: string, settlement: Settlement): Promise<OfficeJob> {
  const { tx, caller } = work;
  const before = await lockJob(tx, caller, id);
  const details = { reference: before.reference };
  if (before.invoiceId) throw new Problem('job_on_another_invoice', { details });
  if (before.status !== 'closed') throw new Problem('job_not_billable', { details });

  const { priceCents, paymentMethod, paid } = { ...before, ...settlement };
  await tx.run(sql`
    update jobs set price_cents = ${priceCents}, payment_method = ${paymentMethod}, paid = ${paid},
      version = version + 1, updated_at = now()
    where company_id = ${caller.companyId} and id = ${id}`);
  return recordJobChange(work, id, 'edited', before);
}
