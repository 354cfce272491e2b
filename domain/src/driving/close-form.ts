import { z } from 'zod';

import { failsWith } from '../core/fields';
import type { JobFacts } from '../jobs/schemas';
import { closeReport, type ProgressReport } from './actions';

export const paymentAnswer = z.enum(['cash', 'card', 'unpaid']);

const answers = closeReport.omit({ paid: true, paymentMethod: true }).extend({ payment: paymentAnswer.nullish() });
export type CloseAnswers = z.input<typeof answers>;

export function isPaidOnBoard({ paymentMethod, paid }: JobFacts): boolean {
  return paymentMethod !== 'invoice' && !paid;
}

/** The answers that made this report. */
export function answersOf({
  endKm,
  paymentMethod,
  receivedCents,
  noShow,
  note,
}: z.infer<typeof closeReport>): CloseAnswers {
  return { endKm, payment: paymentMethod, receivedCents, noShow, note };
}

/** What Close asks of the driver, and the report that their answers make. */
export function closeForm(job: JobFacts): z.ZodType<Extract<ProgressReport, { kind: 'close' }>, CloseAnswers> {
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
