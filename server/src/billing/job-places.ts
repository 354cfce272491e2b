import { sql } from '../core/database';

// Conditions and figures on `jobs j`. A closed job is on an invoice, or meets exactly one of the three `is…` conditions.

export const wasPaidOnTheSpot = sql`(j.status = 'closed' and j.payment_method <> 'invoice' and j.paid)`;

export const isInTakings = sql`(j.invoice_id is null and ${wasPaidOnTheSpot} and j.price_cents is not null)`;

export const isToSettle = sql`(
  j.invoice_id is null and j.status = 'closed' and j.payment_method <> 'invoice' and (not j.paid or j.price_cents is null)
)`;

export const isToInvoice = sql`(
  j.invoice_id is null and (
    (j.status = 'closed' and j.payment_method = 'invoice') or (j.status = 'cancelled' and j.cancellation_fee_cents > 0)
  )
)`;

export const jobAmount = sql`case j.status when 'cancelled' then j.cancellation_fee_cents else j.price_cents end`;

/** The rate of its quote, or else the company's: as it was on the day if it was paid then, and otherwise today's. */
export const jobVatRate = sql`
  coalesce(
    (select vat_basis_points from quotes where job_id = j.id),
    (select vat_basis_points from quotes where return_job_id = j.id),
    (
      select basis_points from past_vat_rates
      where ${wasPaidOnTheSpot} and company_id = j.company_id and ended_at > j.pickup_at order by ended_at limit 1
    ),
    (select default_vat_basis_points from companies where id = j.company_id)
  )`;
