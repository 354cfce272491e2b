import { z } from 'zod';

import { day, failsWith, id, optional, search, text, version } from '../core/fields';
import { buyer, line, lineForm, mailing, MAX_TYPED_LINES, pricedDocument, seller, vatBasisPoints } from './documents';
import { exemptionCode, missingDetail } from './italian-tax';

export const MAX_INVOICE_JOBS = 500;

const jobIds = z.array(id.toLowerCase()).max(MAX_INVOICE_JOBS);

export const invoiceForm = z.object({
  clientId: id.toLowerCase(),
  jobIds: jobIds.min(1, failsWith('no_jobs_ticked')),
  /** Those of the jobs whose tolls and parking are passed on to the client. */
  rebilledJobIds: jobIds.default([]),
  extraLines: z.array(lineForm).max(MAX_TYPED_LINES).default([]),
  vatBasisPoints: vatBasisPoints.optional(),
  exemptionCode: optional(exemptionCode),
  notes: optional(text(1000)),
  version: version.optional(),
});
export type InvoiceForm = z.infer<typeof invoiceForm>;

/** A new invoice's form, a draft's `id`, or both to change the draft first. */
export const issueOrder = invoiceForm.partial({ clientId: true, jobIds: true }).extend({
  id: id.optional(),
  issueDate: optional(day),
  /** Also mails it, if the client has an address. */
  send: z.boolean().default(false),
});
export type IssueOrder = z.infer<typeof issueOrder>;

export const creditForm = z.object({ reason: optional(text(200)) });

export const invoiceFilter = z.enum(['all', 'draft', 'unpaid', 'overdue']);
export type InvoiceFilter = z.infer<typeof invoiceFilter>;

export const invoiceSearch = search.extend({ show: invoiceFilter.default('all'), clientId: id.optional() });
export type InvoiceSearch = z.infer<typeof invoiceSearch>;

const invoiceLine = line.extend({
  kind: z.enum(['job', 'expenses', 'extra']),
  jobId: z.string().nullable(),
  /** The job's date, reference and passengers. */
  detail: z.string().nullable(),
});
export type InvoiceLine = z.infer<typeof invoiceLine>;

export const invoiceSummary = pricedDocument.extend({
  kind: z.enum(['invoice', 'creditNote']),
  status: z.enum(['draft', 'issued', 'paid', 'credited']),
  number: z.string().nullable(),
  issueDate: z.string().nullable(),
  dueDate: z.string().nullable(),
  paidOn: z.string().nullable(),
  jobCount: z.number(),
  mail: mailing.nullable(),
});
export type InvoiceSummary = z.infer<typeof invoiceSummary>;

export const invoice = invoiceSummary.extend({
  sequence: z.number().nullable(),
  seller,
  buyer,
  jobIds: z.array(z.string()),
  lines: z.array(invoiceLine),
  exemptionCode: exemptionCode.nullable(),
  notes: z.string().nullable(),
  /** How the passenger had paid, on an invoice that they asked for afterwards. */
  paidWith: z.enum(['cash', 'card']).nullable(),
  /** A credit note's invoice, or a credited invoice's note. */
  counterpart: z.object({ id: z.string(), number: z.string(), issueDate: z.string() }).nullable(),
  /** The client's address today, where `buyer` has the one at issue. */
  clientEmail: z.string().nullable(),
  /** What its FatturaPA file still needs. */
  missingDetails: z.array(missingDetail),
});
export type Invoice = z.infer<typeof invoice>;

/** The form that would make this draft again. */
export function formOf(draft: Invoice): InvoiceForm {
  const { clientId, jobIds, lines, vatBasisPoints, exemptionCode, notes, version } = draft;
  const rebilledJobIds = lines.flatMap(({ kind, jobId }) => (kind === 'expenses' && jobId ? jobId : []));
  const extraLines = lines.filter(({ kind }) => kind === 'extra').map((extra) => line.parse(extra));
  return { clientId, jobIds, rebilledJobIds, extraLines, vatBasisPoints, exemptionCode, notes, version };
}
