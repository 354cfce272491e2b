import { quotedPrice } from '@berlina/domain/billing/money';
import type { Quote } from '@berlina/domain/billing/quotes';
import { Problem } from '@berlina/domain/core/problem';
import type { JobPlan } from '@berlina/domain/jobs/plan';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';

import { sql } from '../../core/database';
import type { Work } from '../../core/work';
import { addJobWithReturn, findOrAddPassenger } from '../../requests/book-trip';
import { offerJobsToFollowUps } from '../../requests/likely-jobs';
import { lockUnconverted, writeQuote } from './changes';

/** The quote's request may have been confirmed meanwhile, and a second job would send a second car. */
async function refuseSecondJob({ tx }: Work, quoteId: string): Promise<void> {
  const request = await tx.first<{ jobId: string | null }>(sql`
    select job_id from booking_requests where id = (select request_id from quotes where id = ${quoteId})
    for no key update`);
  const details = await tx.first<{ reference: string }>(sql`
    select reference from jobs where id = ${request?.jobId} and status <> 'cancelled'`);
  if (details) throw new Problem('quoted_request_has_job', { details });
}

/** Returns `plan.passengerIds`, or the quote's passenger if that list is empty. */
async function resolvePassengerIds(work: Work, quote: Quote, plan: JobPlan): Promise<string[]> {
  const name = quote.passengerName ?? quote.passengerPhone;
  if (plan.passengerIds.length > 0 || !name) return plan.passengerIds;
  return [await findOrAddPassenger(work, { name, phone: quote.passengerPhone, clientId: plan.clientId })];
}

async function confirmQuotedRequest({ tx, caller }: Work, quoteId: string, clientId: string): Promise<void> {
  const request = await tx.first<{ id: string }>(sql`
    update booking_requests r set status = 'confirmed', kind = 'booking', filed_at = now(),
      job_id = q.job_id, return_job_id = q.return_job_id, client_id = ${clientId}, bills_new_client = false
    from quotes q where q.id = ${quoteId} and r.id = q.request_id and r.status = 'pending' returning r.id`);
  if (request) await offerJobsToFollowUps(tx, caller.companyId, request.id);
}

/** Creates the quoted job and its return, and confirms the quote's request. */
export async function convertToJob(work: Work, quoteId: string, plan: JobPlan): Promise<OfficeJob> {
  const { currency } = work.caller.company;
  const quote = await lockUnconverted(work, quoteId);
  await refuseSecondJob(work, quoteId);

  const { paymentMethod = quote.clientPaymentMethod } = plan;
  const priceCents = quote.currency === currency ? quotedPrice(quote, paymentMethod, plan.priceCents) : plan.priceCents;
  const outwardPlan = {
    ...plan,
    paymentMethod,
    priceCents,
    passengerIds: await resolvePassengerIds(work, quote, plan),
  };
  const { job, returnJob } = await addJobWithReturn(work, outwardPlan, quote);

  await writeQuote(work, quoteId, sql`status = 'accepted', job_id = ${job.id}, return_job_id = ${returnJob?.id}`);
  await confirmQuotedRequest(work, quoteId, job.clientId);
  return job;
}
