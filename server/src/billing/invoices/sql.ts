import { z } from 'zod';

import type { Buyer, Seller } from '@berlina/domain/billing/documents';
import type { Invoice, InvoiceFilter, InvoiceSearch, InvoiceSummary } from '@berlina/domain/billing/invoices';
import { usesFatturaPa } from '@berlina/domain/billing/italian-tax';
import type { Page } from '@berlina/domain/core/endpoint';
import { dayIn } from '@berlina/domain/core/time';

import type { Caller } from '../../core/access';
import { type Db, empty, type Sql, sql } from '../../core/database';
import { containing } from '../../core/like';
import { pageFrom, readCursor } from '../../core/paging';
import { lastMailing } from '../documents/mail';
import { findMissingDetails, type Parties } from '../fatturapa/parties';
import { buyerJson, findSeller } from '../parties';

/** `forXml` has the frozen details, with those that were missing at issue as they have since been entered. */
export type StoredInvoice = Invoice & { forXml: Parties };

function selectSummaryColumns({ company }: Caller): Sql {
  return sql`
    i.id, i.version, i.kind, i.status, i.number, i.issue_date, i.due_date, i.paid_on, i.client_id, i.position,
    case i.status when 'draft' then c.name else i.buyer ->> 'name' end as client_name, cardinality(i.job_ids) as job_count,
    coalesce(i.seller ->> 'currency', ${company.currency}) as currency,
    i.vat_basis_points, i.net_cents, i.vat_cents, i.total_cents, ${lastMailing(sql`i.mail_id`)}`;
}

/** Conditions on `invoices i`. */
export function invoiceFilters({ company }: Caller): Record<InvoiceFilter, Sql> {
  const unpaid = sql`i.status = 'issued' and i.kind = 'invoice'`;
  const overdue = sql`${unpaid} and i.due_date < ${dayIn(company.timeZone)}`;
  return { all: sql`true`, draft: sql`i.status = 'draft'`, unpaid, overdue };
}

export function findInvoiceSummaries(
  db: Db,
  caller: Caller,
  condition: Sql,
  order: Sql,
): Promise<(InvoiceSummary & { position: number })[]> {
  return db.all(sql`
    select ${selectSummaryColumns(caller)} from invoices i join clients c on c.id = i.client_id
    where i.company_id = ${caller.companyId} and ${condition} ${order}`);
}

export async function searchInvoices(db: Db, caller: Caller, search: InvoiceSearch): Promise<Page<InvoiceSummary>> {
  const { show, clientId, q, cursor, limit } = search;
  const after = readCursor(cursor, z.int());
  const condition = sql`
    ${invoiceFilters(caller)[show]}
    ${clientId ? sql`and i.client_id = ${clientId}` : empty}
    ${q ? sql`and fold(coalesce(i.number, '') || ' ' || (i.buyer ->> 'name')) like ${containing(q)}` : empty}
    ${after ? sql`and i.position < ${after}` : empty}`;
  const rows = await findInvoiceSummaries(db, caller, condition, sql`order by i.position desc limit ${limit + 1}`);
  return pageFrom(rows, limit, (last) => last.position);
}

function fillBlanks<Party extends object>(frozen: Party, today: Party): Party {
  return { ...today, ...Object.fromEntries(Object.entries(frozen).filter(([, value]) => value !== null)) };
}

/** Complete details stay as they were frozen, so that the file of an issued invoice is the same each time. */
function partiesForXml(frozen: Parties, today: Parties): Parties {
  const missing = findMissingDetails(frozen);
  const { seller, buyer } = frozen;
  const { name, iban, currency, taxRegime } = seller;
  const mistyped = {
    ...(missing.includes('buyerPostcode') && { postcode: null }),
    ...(missing.includes('buyerTaxCode') && { taxCode: null }),
  };
  const lacks = (party: keyof Parties): boolean => missing.some((detail) => detail.startsWith(party));
  return {
    seller: lacks('seller') ? { ...today.seller, name, iban, currency, taxRegime } : seller,
    buyer: lacks('buyer') ? fillBlanks({ ...buyer, ...mistyped }, today.buyer) : buyer,
  };
}

type InvoiceRow = Omit<Invoice, 'seller'> & { seller: Seller | null; buyerToday: Buyer };

function selectInvoices(caller: Caller, condition: Sql): Sql {
  return sql`
    select ${selectSummaryColumns(caller)},
      i.sequence, i.seller, i.buyer, i.job_ids, i.lines, i.exemption_code, i.notes, i.paid_with,
      c.email as client_email, ${buyerJson(caller)} as buyer_today,
      (
        select json_build_object('id', id, 'number', number, 'issueDate', issue_date) from invoices
        where id = i.corrects_id or corrects_id = i.id
      ) as counterpart
    from invoices i join clients c on c.id = i.client_id
    where i.company_id = ${caller.companyId} and ${condition}`;
}

function invoiceFrom({ buyerToday, ...row }: InvoiceRow, sellerToday: Seller): StoredInvoice {
  const today = { seller: sellerToday, buyer: buyerToday };
  const parties = row.seller ? { seller: row.seller, buyer: row.buyer } : today;
  const forXml = partiesForXml(parties, today);
  return {
    ...row,
    ...parties,
    forXml,
    missingDetails: usesFatturaPa(parties.seller) ? findMissingDetails(forXml) : [],
  };
}

/** `selection` is a condition on `i`, and the order and limit after it. */
export async function findInvoices(db: Db, caller: Caller, selection: Sql): Promise<StoredInvoice[]> {
  const seller = await findSeller(db, caller);
  return (await db.all<InvoiceRow>(selectInvoices(caller, selection))).map((row) => invoiceFrom(row, seller));
}

export async function findInvoice(db: Db, caller: Caller, id: string): Promise<StoredInvoice> {
  return invoiceFrom(await db.one(selectInvoices(caller, sql`i.id = ${id}`)), await findSeller(db, caller));
}

export async function freeJobs(tx: Db, caller: Caller, invoiceId: string): Promise<void> {
  await tx.run(sql`
    update jobs set invoice_id = null, updated_at = now()
    where company_id = ${caller.companyId} and invoice_id = ${invoiceId}`);
}
