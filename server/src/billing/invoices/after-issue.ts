import type { Invoice } from '@berlina/domain/billing/invoices';
import { Problem } from '@berlina/domain/core/problem';
import { dayIn } from '@berlina/domain/core/time';

import { sql } from '../../core/database';
import type { Work } from '../../core/work';
import { invoicePaper } from '../documents/invoice-paper';
import { mailPaper } from '../documents/mail';
import { lockBilling } from '../lock';
import { takeNumber } from '../numbering';
import { findInvoice, freeJobs } from './sql';

export function checkNotFuture({ caller }: Work, day: string | null, field: string): void {
  if (day && day > dayIn(caller.company.timeZone)) throw new Problem('date_in_future', { field });
}

async function lockIssued(work: Work, id: string): Promise<Invoice> {
  await lockBilling(work);
  const invoice = await findInvoice(work.tx, work.caller, id);
  if (invoice.status === 'draft') throw new Problem('invoice_not_issued');
  return invoice;
}

export async function recordPayment(work: Work, id: string, paidOn: string | null): Promise<Invoice> {
  const { tx, caller } = work;
  const invoice = await lockIssued(work, id);
  if (invoice.counterpart) throw new Problem('invoice_credited');
  if (invoice.paidWith) throw new Problem('invoice_frozen');
  checkNotFuture(work, paidOn, 'paidOn');

  await tx.run(sql`
    update invoices set status = ${paidOn ? 'paid' : 'issued'}, paid_on = ${paidOn}
    where company_id = ${caller.companyId} and id = ${id}`);
  await tx.run(sql`
    update jobs set paid = ${paidOn !== null}, updated_at = now()
    where company_id = ${caller.companyId} and invoice_id = ${id} and payment_method = 'invoice'`);
  return findInvoice(tx, caller, id);
}

/** Undoes the whole invoice with a note that takes the next number. A repeat gives the same note. */
export async function credit(work: Work, id: string, reason: string | null): Promise<Invoice> {
  const { tx, caller } = work;
  const invoice = await lockIssued(work, id);
  if (invoice.kind === 'creditNote') throw new Problem('invoice_credited');
  if (invoice.counterpart) return findInvoice(tx, caller, invoice.counterpart.id);

  const today = dayIn(caller.company.timeZone);
  const { number, sequence } = await takeNumber(work, today);
  const copied = sql`
    company_id, client_id, seller, buyer, lines, vat_basis_points, exemption_code, net_cents, vat_cents, total_cents`;
  const note = await tx.one<{ id: string }>(sql`
    with credited as (
      update invoices set status = 'credited' where company_id = ${caller.companyId} and id = ${id} returning *
    )
    insert into invoices (${copied}, corrects_id, kind, status, job_ids, number, sequence, issue_date, notes)
    select ${copied}, id, 'creditNote', 'issued', '{}', ${number}, ${sequence}, ${today}, ${reason} from credited
    returning id`);
  await freeJobs(tx, caller, id);
  return findInvoice(tx, caller, note.id);
}

export async function mailIssued(work: Work, invoice: Invoice, to: string | null): Promise<Invoice> {
  const { tx, caller } = work;
  const { id } = invoice;
  const mailId = await mailPaper(work, invoicePaper(invoice, caller), to ?? invoice.clientEmail);
  await tx.run(sql`update invoices set mail_id = ${mailId} where company_id = ${caller.companyId} and id = ${id}`);
  return findInvoice(tx, caller, id);
}

export async function sendInvoice(work: Work, id: string, to: string | null): Promise<Invoice> {
  return mailIssued(work, await lockIssued(work, id), to);
}
