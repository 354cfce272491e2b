import { z } from 'zod';

import type { Page } from '@berlina/domain/core/endpoint';
import { Problem } from '@berlina/domain/core/problem';
import type { BookingRequest, RequestSummary, Tray } from '@berlina/domain/requests/schemas';

import type { Caller } from '../core/access';
import { type Db, empty, type Sql, sql } from '../core/database';
import { containing } from '../core/like';
import { pageFrom, readCursor } from '../core/paging';
import { findOfficeJobs } from '../jobs/views';

const LISTED_TEXT_LENGTH = 4000;

export interface StoredRequest extends BookingRequest {
  filedAt: string;
  messageId: string | null;
  thread: string[];
  businessDomain: string | null;
  returnJobId: string | null;
}

/** For a lateral join on `r`: the client that the office chose, else by the sender's address, else by their domain. */
export const matchingClient = sql`
  select id, name from (
    (select id, name, 1 as rank from clients where company_id = r.company_id and id = r.client_id and not archived)
    union all
    (select id, name, 2 from clients where company_id = r.company_id and email = r.from_email and not archived)
    union all
    (select id, name, 3 from clients
      where company_id = r.company_id and split_part(email, '@', 2) = r.business_domain
        and kind = 'business' and not archived)
  ) matches where not r.bills_new_client order by rank, name limit 1`;

const replyFailed = sql`(r.reply_over_limit or (select status from outgoing_mail where id = r.reply_mail_id) = 'failed')`;
const failureUnseen = sql`(${replyFailed} and r.opened_at <= r.filed_at) is true`;

// Of two twins the later is the duplicate, unless the office has already confirmed it.
const isDuplicate = sql`r.tray = 'pending' and exists (
  select from booking_requests twin
  where twin.company_id = r.company_id and twin.sender = r.sender and twin.kind = r.kind
    and twin.received_at between r.received_at - interval '10 minutes' and r.received_at + interval '10 minutes'
    and twin.parsed ->> 'date' = r.parsed ->> 'date' and fold(twin.parsed ->> 'pickup') = fold(r.parsed ->> 'pickup')
    and (twin.status = 'confirmed' or (twin.received_at, twin.arrival) < (r.received_at, r.arrival)))`;

const followUp = sql`
  select later.id from booking_requests later
  where r.tray = 'pending' and r.kind = 'booking' and later.company_id = r.company_id and later.sender = r.sender
    and later.received_at >= r.received_at and later.tray = 'pending' and later.kind <> 'booking' and later.job_id is null
  order by later.received_at desc limit 1`;

async function findRequests(db: Db, caller: Caller, chosen: Sql, rawText: Sql): Promise<StoredRequest[]> {
  const rows = await db.all<Omit<StoredRequest, 'job' | 'returnJob'>>(sql`
    select r.id, r.source, r.kind, r.status, r.received_at, r.filed_at, r.from_email, r.from_name, r.subject,
      ${rawText} as raw_text, r.language, r.message_id, r.thread, r.unreadable, r.parsed, r.highlights, r.notes,
      r.business_domain, client.id as client_id, client.name as client_name, r.job_id, r.return_job_id,
      r.reject_reason, ${isDuplicate} as duplicate, (${followUp}) as follow_up_id,
      (select id from quotes where request_id = r.id order by number desc limit 1) as quote_id,
      r.opened_at is not null and not (${failureUnseen}) as opened,
      case when ${replyFailed} then 'failed' when m.status = 'queued' and m.tries > 0 then 'delayed' else m.status end as reply
    from (select * from booking_requests r where r.company_id = ${caller.companyId} ${chosen}) r
    left join lateral (${matchingClient}) client on true
    left join outgoing_mail m on m.id = r.reply_mail_id
    order by r.filed_at desc, r.id desc`);

  const jobIds = rows.flatMap((row) => [row.jobId, row.returnJobId]).filter(Boolean);
  const jobs = jobIds.length > 0 ? await findOfficeJobs(db, caller, sql`j.id = any(${jobIds})`) : [];
  const jobsById = new Map<string | null, BookingRequest['job']>(jobs.map((job) => [job.id, job]));
  return rows.map((row) => ({
    ...row,
    job: jobsById.get(row.jobId) ?? null,
    returnJob: jobsById.get(row.returnJobId) ?? null,
  }));
}

export async function findRequest(db: Db, caller: Caller, id: string): Promise<StoredRequest> {
  const [request] = await findRequests(db, caller, sql`and r.id = ${id}`, sql`r.raw_text`);
  if (!request) throw new Problem('not_found');
  return request;
}

/** The request as it stands. One sender's requests take turns, so that two of them can't each make the same client. */
export async function lockRequest(tx: Db, caller: Caller, id: string): Promise<StoredRequest> {
  const row = sql`booking_requests where company_id = ${caller.companyId} and id = ${id}`;
  await tx.one(sql`select pg_advisory_xact_lock(hashtextextended(company_id || sender, 0)) from ${row}`);
  await tx.one(sql`select id from ${row} for no key update`);
  return findRequest(tx, caller, id);
}

const sortKey = z.tuple([z.iso.datetime({ precision: 3 }).startsWith('2'), z.guid()]);

export async function searchRequests(
  db: Db,
  caller: Caller,
  { status, q, cursor, limit }: { status?: Tray; q: string; cursor?: string; limit: number },
): Promise<Page<BookingRequest>> {
  const after = readCursor(cursor, sortKey);
  const chosen = sql`
    ${status ? sql`and r.tray = ${status}` : empty}
    ${q ? sql`and r.search_text like ${containing(q)}` : empty}
    ${after ? sql`and (r.filed_at, r.id) < (${after[0]}, ${after[1]})` : empty}
    order by r.filed_at desc, r.id desc limit ${limit + 1}`;
  const rows = await findRequests(db, caller, chosen, sql`left(r.raw_text, ${LISTED_TEXT_LENGTH})`);
  return pageFrom(rows, limit, ({ filedAt, id }) => [filedAt, id]);
}

/** The newest requests that meet a condition on `r`, as a JSON list of glances. */
function glances(condition: Sql): Sql {
  return sql`select coalesce(json_agg(glance), '[]') from (
    select id, kind, from_email as "fromEmail", from_name as "fromName", parsed from booking_requests r
    where ${condition} order by filed_at desc limit 5) glance`;
}

export function summariseRequests(db: Db, companyId: string): Promise<RequestSummary> {
  const own = sql`company_id = ${companyId}`;
  const recent = sql`filed_at > now() - interval '7 days'`;
  return db.one(sql`
    select (select count(*) from booking_requests where ${own} and tray = 'pending') as waiting,
      (select count(*) from booking_requests where ${own} and tray = 'other' and ${recent} and opened_at is null) as unopened_others,
      (${glances(sql`${own} and tray = 'pending' and opened_at is null`)}) as unopened,
      (${glances(sql`${own} and tray in ('confirmed', 'rejected') and ${recent} and ${failureUnseen}`)}) as undelivered,
      (select problem from mailboxes where ${own}) as mailbox_problem`);
}
