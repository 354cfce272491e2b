import { randomUUID } from 'node:crypto';

import type { InvoiceForm, InvoiceSummary } from '@berlina/domain/billing/invoices';
import { needsExemptionCode } from '@berlina/domain/billing/italian-tax';
import { usualRateFor } from '@berlina/domain/billing/to-invoice';
import { createFormats } from '@berlina/domain/core/format';
import { Problem } from '@berlina/domain/core/problem';

import { sql } from '../../core/database';
import type { Work } from '../../core/work';
import { documentWords } from '../documents/words';
import { lockBilling } from '../lock';
import { findBuyer } from '../parties';
import { findSettings } from '../settings';
import { findBillableJobs } from '../to-invoice';
import { composeInvoice } from './lines';
import { findInvoice, freeJobs, type StoredInvoice } from './sql';

async function emptyDraft({ tx, caller }: Work, id: string, version?: number): Promise<void> {
  const draft = await tx.one<InvoiceSummary>(sql`
    select status, version from invoices where company_id = ${caller.companyId} and id = ${id}`);
  if (draft.status !== 'draft') throw new Problem('invoice_frozen');
  if (version && version !== draft.version) throw new Problem('stale_version');
  await freeJobs(tx, caller, id);
}

export async function lockJobs({ tx, caller }: Work, ids: string[]): Promise<void> {
  await tx.run(sql`
    select from jobs where company_id = ${caller.companyId} and id = any(${ids}) order by id for no key update`);
}

/** Makes or replaces a draft, which holds its jobs from then on. Call under `lockBilling`. */
export async function writeDraft(work: Work, form: InvoiceForm, draftId?: string): Promise<StoredInvoice> {
  const { tx, caller } = work;
  const { company, companyId } = caller;
  if (draftId) await emptyDraft(work, draftId, form.version);

  const ticked = sql`j.id = any(${form.jobIds})`;
  await lockJobs(work, form.jobIds);
  const jobs = await findBillableJobs(tx, caller, ticked);
  const buyer = await findBuyer(tx, caller, form.clientId);
  const settings = await findSettings(tx, caller);

  const vatBasisPoints = form.vatBasisPoints ?? usualRateFor(jobs, settings.defaultVatBasisPoints);
  const exemption = needsExemptionCode(company, vatBasisPoints) ? (form.exemptionCode ?? settings.exemptionCode) : null;
  const [words, formats] = [documentWords[buyer.language], createFormats(buyer.language, company)];
  const { lines, netCents, vatCents, totalCents } = composeInvoice(jobs, { ...form, vatBasisPoints }, words, formats);

  const id = draftId ?? randomUUID();
  const columns = sql`
    client_id, buyer, job_ids, lines, notes, paid_with, vat_basis_points, exemption_code, net_cents, vat_cents, total_cents`;
  const values = sql`
    ${form.clientId}, ${JSON.stringify(buyer)}, ${jobs.map((job) => job.id)}, ${JSON.stringify(lines)}, ${form.notes},
    ${jobs[0]?.paidWith}, ${vatBasisPoints}, ${exemption}, ${netCents}, ${vatCents}, ${totalCents}`;
  await tx.run(
    draftId
      ? sql`update invoices set (${columns}) = (${values}), version = version + 1 where company_id = ${companyId} and id = ${id}`
      : sql`insert into invoices (id, company_id, ${columns}) values (${id}, ${companyId}, ${values})`,
  );
  await tx.run(
    sql`update jobs j set invoice_id = ${id}, updated_at = now() where company_id = ${companyId} and ${ticked}`,
  );
  return findInvoice(tx, caller, id);
}

export async function saveDraft(work: Work, form: InvoiceForm, draftId?: string): Promise<StoredInvoice> {
  await lockBilling(work);
  const draft = await writeDraft(work, form, draftId);
  // While it waited, the money would be in neither the takings nor an issued invoice.
  if (draft.paidWith) throw new Problem('paid_jobs_apart');
  return draft;
}

/** The draft that the form would make. Nothing of it is kept. */
export async function tryDraft(work: Work, form: InvoiceForm, draftId?: string): Promise<StoredInvoice> {
  await work.tx.run(sql`savepoint trial`);
  await lockBilling(work);
  const draft = await writeDraft(work, form, draftId);
  await work.tx.run(sql`rollback to trial`);
  return draft;
}

export async function discardDraft(work: Work, id: string): Promise<void> {
  await lockBilling(work);
  await emptyDraft(work, id);
  await work.tx.run(sql`delete from invoices where company_id = ${work.caller.companyId} and id = ${id}`);
}
