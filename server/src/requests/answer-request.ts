import { Problem } from '@berlina/domain/core/problem';
import { cancellation } from '@berlina/domain/jobs/endpoints';
import { jobPlan } from '@berlina/domain/jobs/plan';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';
import type { ParsedRequest } from '@berlina/domain/requests/reading';
import { changedFields, isAboutJob, obstacleTo, tripOf } from '@berlina/domain/requests/rules';
import type { Corrections, Rejection } from '@berlina/domain/requests/schemas';

import { sql } from '../core/database';
import type { Work } from '../core/work';
import { callOffJob } from '../jobs/cancel-job';
import { editJob } from '../jobs/save-job';
import { lockJob } from '../jobs/views';
import { bookTrip, firstOccurrence } from './book-trip';
import { applyCorrections } from './correct-request';
import { offerJobsToFollowUps } from './likely-jobs';
import { replyWithJobs, replyWithRefusal } from './replies';
import { findRequest, lockRequest, type StoredRequest } from './views';

const cancelReason = { en: 'Cancelled by the customer', it: 'Disdetto dal cliente' };

function changeJob(work: Work, job: OfficeJob, parsed: ParsedRequest, overrideConflicts?: boolean): Promise<OfficeJob> {
  const changed = changedFields(parsed, job);
  const trip = { ...tripOf(job), ...Object.fromEntries(changed.map((field) => [field, parsed[field]])) };
  const isMoved = changed.includes('date') || changed.includes('time');
  const { paid, paymentMethod, ...unchanged } = job;
  const plan = jobPlan.parse({
    ...unchanged,
    ...(isMoved && { pickupAt: firstOccurrence(`${trip.date}T${trip.time}`, work.caller.company.timeZone) }),
    ...(changed.includes('pickup') && { pickupAddress: trip.pickup, pickupLat: null, pickupLng: null }),
    ...(changed.includes('dropoff') && { dropoffAddress: trip.dropoff, dropoffLat: null, dropoffLng: null }),
    passengerCount: trip.passengers,
    flightNumber: trip.flight,
    overrideConflicts,
  });
  return editJob(work, job.id, plan);
}

/** Does what the customer asks, and gives the jobs that it made or touched. */
async function carryOut(work: Work, request: StoredRequest, overrideConflicts?: boolean): Promise<OfficeJob[]> {
  const { tx, caller } = work;
  const job = request.jobId ? await lockJob(tx, caller, request.jobId) : null;
  const obstacle = obstacleTo({ ...request, job });
  if (obstacle) throw new Problem(obstacle);

  if (!job) return bookTrip(work, request);
  if (request.kind === 'change') return [await changeJob(work, job, request.parsed, overrideConflicts)];
  if (job.status === 'cancelled') return [job];
  return [await callOffJob(work, job.id, cancellation.parse({ reason: cancelReason[caller.company.language] }))];
}

/** Confirming twice gives the same job. */
export async function confirm(
  work: Work,
  id: string,
  { overrideConflicts, ...corrections }: Corrections & { overrideConflicts?: boolean },
): Promise<StoredRequest> {
  const { tx, caller } = work;
  const before = await lockRequest(tx, caller, id);
  if (before.status === 'confirmed') return before;

  const request = await applyCorrections(work, before, corrections);
  // Only a job that the office was shown, or named itself, may be changed or cancelled.
  const jobId = isAboutJob(request) ? (corrections.jobId ?? before.jobId) : null;
  const jobs = await carryOut(work, { ...request, jobId }, overrideConflicts);

  // A change or cancellation keeps its job's return at hand, since that may need the same.
  await tx.run(sql`
    update booking_requests set status = 'confirmed', kind = ${jobId ? request.kind : 'booking'}, filed_at = now(),
      job_id = ${jobs[0]?.id}, client_id = ${jobs[0]?.clientId}, bills_new_client = false,
      return_job_id = coalesce(${jobs[1]?.id}, (
        select return_job_id from booking_requests
        where company_id = ${caller.companyId} and job_id = ${jobId} and kind = 'booking' limit 1))
    where company_id = ${caller.companyId} and id = ${id}`);
  await replyWithJobs(work, request, jobs);
  await offerJobsToFollowUps(tx, caller.companyId, id);
  return findRequest(tx, caller, id);
}

export async function reject(work: Work, id: string, { reason, sendReply }: Rejection): Promise<StoredRequest> {
  const { tx, caller } = work;
  const request = await lockRequest(tx, caller, id);
  if (request.status === 'rejected') return request;
  if (request.status === 'confirmed') throw new Problem('request_answered');

  await tx.run(sql`
    update booking_requests set status = 'rejected', reject_reason = ${reason}, filed_at = now(), opened_at = now()
    where company_id = ${caller.companyId} and id = ${id}`);
  if (sendReply) await replyWithRefusal(work, request, reason);
  return findRequest(tx, caller, id);
}

export async function reopen({ tx, caller }: Work, id: string): Promise<StoredRequest> {
  const { status } = await lockRequest(tx, caller, id);
  if (status === 'confirmed') throw new Problem('request_answered');
  await tx.run(sql`
    update booking_requests set status = 'pending', filed_at = received_at, reject_reason = null, reply_mail_id = null,
      reply_over_limit = false
    where company_id = ${caller.companyId} and id = ${id}`);
  return findRequest(tx, caller, id);
}
