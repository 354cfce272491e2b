import type { ReplyOf } from '@berlina/domain/core/endpoint';
import { getLastPosition, type Ping, sendLocations } from '@berlina/domain/driving/endpoints';

import type { Caller } from '../core/access';
import type { Chore } from '../core/chores';
import { type Db, sql } from '../core/database';
import type { Parts, Server } from '../core/parts';
import { getClockOffset } from './clock-offset';

const oldestKept = sql`now() - interval '30 days'`;

/** Pings travel apart from actions, so one may come before its Start. Those outside the driver's job are dropped. */
async function storePings(db: Db, { companyId, memberId }: Caller, pings: Ping[], sentAt?: string): Promise<void> {
  const clockOffset = getClockOffset(sentAt, Date.now());
  // An extreme `sentAt` could otherwise move a time out of PostgreSQL's range.
  const rows = pings.map(({ at, ...ping }) => ({ ...ping, seconds: Math.max(0, Date.parse(at) + clockOffset) / 1000 }));
  await db.run(sql`
    insert into location_pings (company_id, job_id, member_id, at, lat, lng)
    select j.company_id, j.id, j.driver_id, taken.at, p.lat, p.lng
    from jsonb_to_recordset(${JSON.stringify(rows)}) as p ("jobId" uuid, seconds float8, lat float8, lng float8)
    cross join lateral (select least(to_timestamp(p.seconds), now()) as at) taken
    join jobs j on j.company_id = ${companyId} and j.id = p."jobId" and j.driver_id = ${memberId}
    where taken.at > ${oldestKept} and (j.status in ('assigned', 'started') or taken.at <= j.closed_at)
    on conflict do nothing`);
}

export function positionRoutes(server: Server, { db }: Parts): void {
  server.route({
    ...sendLocations,
    handler: async ({ caller, body }) => {
      const pings = 'pings' in body ? body.pings : [body];
      if (caller.company.trackingEnabled) await storePings(db, caller, pings, body.sentAt);
      // A phone in the background has no socket, so this reply is how it learns that a job has changed.
      return db.one<ReplyOf<typeof sendLocations>>(sql`
        select (
          select id from notifications
          where company_id = ${caller.companyId} and member_id = ${caller.memberId} and read_at is null
          order by sent_at desc limit 1
        ) as unread_alert_id, not exists (
          select from jobs where company_id = ${caller.companyId} and id = ${pings.at(-1)?.jobId ?? null}
            and driver_id = ${caller.memberId} and status not in ('closed', 'cancelled')
        ) as is_job_over`);
    },
  });

  server.route({
    ...getLastPosition,
    handler: async ({ caller, params }) => {
      const position = await db.first<Omit<Ping, 'jobId'>>(sql`
        select p.lat, p.lng, p.at from location_pings p join jobs j on j.id = p.job_id and j.driver_id = p.member_id
        where p.company_id = ${caller.companyId} and p.job_id = ${params.id} and j.started_at is not null
        order by p.at desc limit 1`);
      return { position: position ?? null };
    },
  });
}

export const forgetOldPositions: Chore = {
  name: 'forget-old-positions',
  schedule: '17 * * * *',
  run: async ({ db }) => {
    await db.run(sql`delete from location_pings where at < ${oldestKept}`);
  },
};
