import { type Db, sql } from '../core/database';
import { isOpenJob } from '../jobs/views';
import { matchingClient } from './views';

const MAX_LISTED = 30;
const POINTS = { reference: 8, thread: 6, customer: 3, passenger: 3, date: 2, flight: 2 };

interface LikelyJob {
  id: string;
  points: number;
}

/** The open jobs that a change or cancellation may be about, likeliest first. */
export function rankJobs(db: Db, companyId: string, requestId: string, search = ''): Promise<LikelyJob[]> {
  return db.all(sql`
    with message as materialized (
      select r.kind, r.sender, r.thread, r.parsed, fold(left(r.raw_text, 5000)) as words, client.id as client_id, co.time_zone
      from booking_requests r join companies co on co.id = r.company_id left join lateral (${matchingClient}) client on true
      where r.company_id = ${companyId} and r.id = ${requestId}
    )
    select j.id,
      case when strpos(m.words, j.reference) > 0 then ${POINTS.reference} else 0 end
      + case when origin.in_thread then ${POINTS.thread} else 0 end
      + case when origin.same_sender or j.client_id = m.client_id then ${POINTS.customer} else 0 end
      + case when aboard.named then ${POINTS.passenger} else 0 end
      + case when j.flight_number = m.parsed ->> 'flight' then ${POINTS.flight} else 0 end
      + case (j.pickup_at at time zone m.time_zone)::date = (m.parsed ->> 'date')::date
          when true then ${POINTS.date} when false then -(m.kind = 'cancellation')::int else 0 end as points
    from message m
    join jobs j on j.company_id = ${companyId} and ${isOpenJob}
    cross join lateral (
      select bool_or(o.message_id = any(m.thread)) as in_thread, bool_or(o.sender = m.sender) as same_sender
      from booking_requests o
      where o.company_id = j.company_id and (o.job_id = j.id or o.return_job_id = j.id) and o.status = 'confirmed'
    ) origin
    cross join lateral (
      select bool_or(strpos(m.words, fold(p.name)) > 0) as named, string_agg(p.name, ' ') as names
      from job_passengers jp join passengers p on p.id = jp.passenger_id where jp.job_id = j.id
    ) aboard
    where ${search} = '' or strpos(fold(concat_ws(' ', j.reference, (select name from clients where id = j.client_id),
      aboard.names, j.pickup_address, j.dropoff_address)), fold(${search})) > 0
    order by points desc, j.pickup_at < now(), j.pickup_at limit ${MAX_LISTED}`);
}

/** Offers a job only when the message singles it out: one tap on a guess could cancel somebody else's car. */
export async function offerLikeliestJob(db: Db, companyId: string, requestId: string): Promise<void> {
  const [best, next] = await rankJobs(db, companyId, requestId);
  if (!best || best.points < POINTS.customer) return;
  // An outward trip and its return share a thread, and the outward one comes first.
  if (best.points === next?.points && best.points < POINTS.thread + POINTS.customer) return;
  await db.run(sql`
    update booking_requests set job_id = ${best.id} where company_id = ${companyId} and id = ${requestId} and job_id is null`);
}

/** A change may have arrived before the booking that it is about was confirmed. */
export async function offerJobsToFollowUps(db: Db, companyId: string, requestId: string): Promise<void> {
  const followUps = await db.all<{ id: string }>(sql`
    select id from booking_requests
    where company_id = ${companyId} and tray = 'pending' and kind <> 'booking' and job_id is null
      and sender = (select sender from booking_requests where id = ${requestId})`);
  for (const { id } of followUps) await offerLikeliestJob(db, companyId, id);
}
