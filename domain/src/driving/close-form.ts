import { z } from 'zod';

import { failsWith } from '../core/fields';
import type { JobFacts } from '../jobs/schemas';
import { closeReport, type ProgressReport } from './actions';

export const paymentAnswer = z.enum(['cash', 'card', 'unpaid']);

const answers = closeReport.omit({ paid: true, paymentMethod: true }).extend({ payment: paymentAnswer.nullish() });

export function isPaidOnBoard({ paymentMethod, paid }: JobFacts): boolean {
  return paymentMethod !== 'invoice' && !paid;
}

/** What Close asks of the driver, and the report that their answers make. */
export function closeForm(
  job: JobFacts,
): z.ZodType<Extract<ProgressReport, { kind: 'close' }>, z.input<typeof answers>> {
  return answers
    .refine(({ payment, noShow }) => payment || noShow || !isPaidOnBoard(job), {
      ...failsWith('payment_answer_needed'),
      path: ['payment'],
    })
    .transform(({ payment, ...report }) =>
      payment === 'cash' || payment === 'card'
        ? { kind: 'close' as const, ...report, paid: true, paymentMethod: payment }
        : { kind: 'close' as const, ...report, receivedCents: null },
    );
}
