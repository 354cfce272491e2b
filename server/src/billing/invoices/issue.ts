import { isDeepStrictEqual } from 'node:util';

import { formOf, type Invoice, type InvoiceForm, type IssueOrder } from '@berlina/domain/billing/invoices';
import { needsExemptionCode } from '@berlina/domain/billing/italian-tax';
import { Problem } from '@berlina/domain/core/problem';
import { dayIn, shiftDay } from '@berlina/domain/core/time';

import { sql } from '../../core/database';
import type { Work } from '../../core/work';
import { lockBilling } from '../lock';
import { takeNumber } from '../numbering';
import { checkNotFuture, mailIssued } from './after-issue';
import { lockJobs, writeDraft } from './drafts';
import { findInvoice } from './sql';

/** The invoice that this very form has already made. */
async function findRepeated(work: Work, form: InvoiceForm): Promise<Invoice | undefined> {
  const { tx, caller } = work;
  await lockJobs(work, form.jobIds);
  const match = await tx.first<{ id: string }>(sql`
    select i.id from jobs j join invoices i on i.id = j.invoice_id
    where j.company_id = ${caller.companyId} and j.id = ${form.jobIds[0]}
      and i.client_id = ${form.clientId} and i.job_ids @> ${form.jobIds} and i.job_ids <@ ${form.jobIds}`);
  if (!match) return undefined;

  const earlier = await findInvoice(tx, caller, match.id);
  const { extraLines, vatBasisPoints } = formOf(earlier);
  const isSameRate = vatBasisPoints === (form.vatBasisPoints ?? vatBasisPoints);
  return isSameRate && isDeepStrictEqual(extraLines, form.extraLines) ? earlier : undefined;
}

async function numberAndFreeze(work: Work, draft: Invoice, issueDate: string): Promise<Invoice> {
  const { tx, caller } = work;
  if (needsExemptionCode(caller.company, draft.vatBasisPoints) && !draft.exemptionCode) {
    throw new Problem('exemption_code_needed', { field: 'exemptionCode' });
  }
  checkNotFuture(work, issueDate, 'issueDate');

  const { number, sequence } = await takeNumber(work, issueDate);
  const payment = draft.paidWith
    ? sql`status = 'paid', due_date = ${issueDate}, paid_on = least(${issueDate}, (
        select (max(pickup_at) at time zone ${caller.company.timeZone})::date from jobs where invoice_id = ${draft.id}
      ))`
    : sql`status = 'issued', due_date = ${shiftDay(issueDate, draft.buyer.paymentTermsDays)}`;
  const issued = await tx.one<Partial<Invoice>>(sql`
    update invoices set number = ${number}, sequence = ${sequence}, issue_date = ${issueDate}, position = default,
      seller = ${JSON.stringify(draft.seller)}, ${payment}
    where company_id = ${caller.companyId} and id = ${draft.id}
    returning number, sequence, status, issue_date, due_date, paid_on`);
  return { ...draft, ...issued };
}

/** A repeat gives the invoice that the first try made. */
export async function issue(work: Work, order: IssueOrder): Promise<Invoice> {
  const { tx, caller } = work;
  const { id, issueDate, send, clientId, jobIds, ...details } = order;
  const typed = clientId && jobIds ? { ...details, clientId, jobIds } : undefined;

  await lockBilling(work, id ? 'alone' : 'sideBySide');
  const known = id ? await findInvoice(tx, caller, id) : typed && (await findRepeated(work, typed));
  if (known && known.status !== 'draft') return known;

  const form = typed ?? (known && { ...formOf(known), version: order.version });
  if (!form) throw new Problem('malformed', { fields: { [clientId ? 'jobIds' : 'clientId']: 'required' } });
  const draft = await writeDraft(work, form, id);
  // A late toll or an accepted report changes what the jobs come to, and the office agreed to the total that it saw.
  if (!typed && draft.totalCents !== known?.totalCents) throw new Problem('draft_outdated');
  const invoice = await numberAndFreeze(work, draft, issueDate ?? dayIn(caller.company.timeZone));
  return send && invoice.clientEmail ? mailIssued(work, invoice, null) : invoice;
}
