import { checkTotals } from '@berlina/domain/billing/documents';
import {
  type Quote,
  QUOTE_VALID_DAYS,
  type QuoteAnswer,
  type QuoteForm,
  quoteTotals,
} from '@berlina/domain/billing/quotes';
import { normalisePhone } from '@berlina/domain/core/phone';
import { Problem } from '@berlina/domain/core/problem';
import { dayIn, shiftDay } from '@berlina/domain/core/time';
import { returnsTooEarly } from '@berlina/domain/requests/rules';

import { type Sql, sql } from '../../core/database';
import type { Work } from '../../core/work';
import { mailPaper } from '../documents/mail';
import { quotePaper } from '../documents/quote-paper';
import { lockBilling } from '../lock';
import { findQuote } from './sql';

const formColumns = sql`
  client_id, quote_date, valid_until, trip_date, trip_time, pickup_address, dropoff_address, passenger_count,
  flight_number, return_date, return_time, passenger_name, passenger_phone,
  lines, notes, currency, vat_basis_points, net_cents, vat_cents, total_cents`;

function formValues({ caller }: Work, form: QuoteForm): Sql {
  const today = dayIn(caller.company.timeZone);
  const { netCents, vatCents, totalCents } = checkTotals(quoteTotals(form));
  const passengerPhone = normalisePhone(form.passengerPhone, caller.company.country, 'passengerPhone');
  if (returnsTooEarly({ ...form, date: form.tripDate, time: form.tripTime })) {
    throw new Problem('return_before_outward', { field: 'returnDate' });
  }
  return sql`
    ${form.clientId}, ${today}, ${form.validUntil ?? shiftDay(today, QUOTE_VALID_DAYS)}, ${form.tripDate},
    ${form.tripTime}, ${form.pickupAddress}, ${form.dropoffAddress}, ${form.passengerCount},
    ${form.flightNumber}, ${form.returnDate}, ${form.returnTime}, ${form.passengerName}, ${passengerPhone},
    ${JSON.stringify(form.lines)}, ${form.notes}, ${caller.company.currency},
    ${form.vatBasisPoints}, ${netCents}, ${vatCents}, ${totalCents}`;
}

async function lockQuote({ tx, caller }: Work, id: string): Promise<Quote> {
  await tx.run(sql`select from quotes where company_id = ${caller.companyId} and id = ${id} for update`);
  return findQuote(tx, caller, id);
}

export async function lockUnconverted(work: Work, id: string): Promise<Quote> {
  const quote = await lockQuote(work, id);
  if (quote.jobId) throw new Problem('quote_converted');
  return quote;
}

export async function writeQuote({ tx, caller }: Work, id: string, changes: Sql): Promise<Quote> {
  await tx.run(sql`update quotes set ${changes} where company_id = ${caller.companyId} and id = ${id}`);
  return findQuote(tx, caller, id);
}

export async function addQuote(work: Work, form: QuoteForm): Promise<Quote> {
  const { tx, caller } = work;
  const request = sql`select id from booking_requests where company_id = ${caller.companyId} and id = ${form.requestId}`;
  await lockBilling(work);
  const { id } = await tx.one<Quote>(sql`
    with counter as (
      update billing_settings set last_quote_number = last_quote_number + 1 where company_id = ${caller.companyId}
      returning last_quote_number
    )
    insert into quotes (company_id, number, request_id, ${formColumns})
    values (${caller.companyId}, (table counter), (${request}), ${formValues(work, form)}) returning id`);
  return findQuote(tx, caller, id);
}

/** A sent quote becomes a draft again, since the client has not seen the change. */
export async function editQuote(work: Work, id: string, form: QuoteForm): Promise<Quote> {
  const { status, version } = await lockUnconverted(work, id);
  if (status === 'accepted' || status === 'declined') throw new Problem('quote_answered');
  if (form.version && form.version !== version) throw new Problem('stale_version');
  const changes = sql`
    (${formColumns}) = (${formValues(work, form)}), status = 'draft', mail_id = null, version = version + 1`;
  return writeQuote(work, id, changes);
}

export async function removeQuote(work: Work, id: string): Promise<void> {
  await lockUnconverted(work, id);
  await work.tx.run(sql`delete from quotes where company_id = ${work.caller.companyId} and id = ${id}`);
}

export async function sendQuote(work: Work, id: string, to: string | null): Promise<Quote> {
  const quote = await lockQuote(work, id);
  const mailId = await mailPaper(work, await quotePaper(work.tx, work.caller, quote), to ?? quote.clientEmail);
  return writeQuote(work, id, sql`mail_id = ${mailId}, status = ${quote.status === 'draft' ? 'sent' : quote.status}`);
}

export async function recordAnswer(work: Work, id: string, answer: QuoteAnswer): Promise<Quote> {
  const { mail } = await lockUnconverted(work, id);
  return writeQuote(work, id, sql`status = ${answer ?? (mail ? 'sent' : 'draft')}`);
}
