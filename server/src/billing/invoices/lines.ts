import { checkTotals, type Line } from '@berlina/domain/billing/documents';
import type { InvoiceForm, InvoiceLine } from '@berlina/domain/billing/invoices';
import { netsOfPayments, type Totals } from '@berlina/domain/billing/money';
import { type BillableJob, invoiceTotals } from '@berlina/domain/billing/to-invoice';
import type { Formats } from '@berlina/domain/core/format';
import { Problem, type ProblemCode } from '@berlina/domain/core/problem';

import type { DocumentWords } from '../documents/words';

function objectionTo(job: BillableJob, clientId: string): ProblemCode | undefined {
  if (job.clientId !== clientId) return 'job_of_another_client';
  if (job.invoiceId) return 'job_on_another_invoice';
  if (job.status !== 'closed' && !(job.status === 'cancelled' && job.amountCents)) return 'job_not_billable';
  return job.amountCents === null ? 'job_unpriced' : undefined;
}

function checkJobs(jobs: BillableJob[], form: InvoiceForm): void {
  if (jobs.length < new Set(form.jobIds).size) throw new Problem('not_found');
  for (const job of jobs) {
    const objection = objectionTo(job, form.clientId);
    if (objection) throw new Problem(objection, { field: 'jobIds', details: { reference: job.reference } });
  }
  const hasOtherLines = jobs.some((job) => !job.paidWith) || form.extraLines.length + form.rebilledJobIds.length > 0;
  if (hasOtherLines && jobs.some((job) => job.paidWith)) throw new Problem('paid_jobs_apart');
}

function describeJob(job: BillableJob, words: DocumentWords): string {
  const route = [job.pickupAddress, ...job.stops, job.dropoffAddress ?? words.asDirected].join(' → ');
  if (job.status === 'cancelled') return `${words.cancellationFee}: ${route}`;
  return job.noShow ? `${route} (${words.noShow})` : route;
}

const extraLine = (line: Line): InvoiceLine => ({ ...line, kind: 'extra', jobId: null, detail: null });

/** The lines and totals that these jobs give, if they may go on one invoice. */
export function composeInvoice(
  jobs: BillableJob[],
  form: InvoiceForm & { vatBasisPoints: number },
  words: DocumentWords,
  formats: Formats,
): Totals & { lines: InvoiceLine[] } {
  checkJobs(jobs, form);
  const amounts = jobs.map(({ amountCents }) => amountCents ?? 0);
  const nets = jobs[0]?.paidWith ? netsOfPayments(amounts, form.vatBasisPoints) : amounts;

  const jobLines = jobs.flatMap((job, index) => {
    const facts = [formats.dayAndTime(job.pickupAt), `${words.job} ${job.reference}`, job.passengerNames];
    const lineFor = (kind: InvoiceLine['kind'], description: string, unitPriceCents = 0): InvoiceLine => ({
      kind,
      jobId: job.id,
      description,
      detail: facts.filter(Boolean).join(' · '),
      qty: 1,
      unitPriceCents,
    });
    const fare = lineFor('job', describeJob(job, words), nets[index]);
    const isRebilled = job.tollsAndParkingCents > 0 && form.rebilledJobIds.includes(job.id);
    return isRebilled ? [fare, lineFor('expenses', words.tollsAndParking, job.tollsAndParkingCents)] : [fare];
  });
  return { lines: [...jobLines, ...form.extraLines.map(extraLine)], ...checkTotals(invoiceTotals(jobs, form)) };
}
