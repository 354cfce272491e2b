import type { AddressSearch, KnownAddress, LastPrice, PricedRoute } from '@berlina/domain/jobs/suggestions';

import type { Caller } from '../core/access';
import { type Db, sql } from '../core/database';

const MAX_ADDRESSES = 8;
const CLIENT_JOBS_SEARCHED = 200;

/** Earlier addresses that hold every typed word: those of the client's latest jobs, then the company's most used. */
export async function suggestAddresses(db: Db, companyId: string, search: AddressSearch): Promise<KnownAddress[]> {
  // Letters and digits alone, which also keeps wildcards out of the pattern.
  const words = search.q.match(/[\p{L}\d]+/gu)?.slice(0, 10) ?? [];
  const matches = words.reduce(
    (others, word) => sql`${others} and a.folded like '%' || fold(${word}) || '%'`,
    sql`a.company_id = ${companyId}`,
  );

  return db.all(sql`
    with visited as (
      select fold(address) as folded, count(*) as uses
      from (
        select * from jobs where company_id = ${companyId} and client_id = ${search.clientId}
        order by pickup_at desc limit ${CLIENT_JOBS_SEARCHED}
      ) j, unnest(j.pickup_address || j.stops || j.dropoff_address) as address
      group by address
    ), found as (
      select a.address, a.lat, a.lng, true as used_by_client, visited.uses
      from visited, lateral (select * from addresses where company_id = ${companyId} and folded = visited.folded limit 1) a
      where ${matches}
      union all
      (select address, lat, lng, false, uses from addresses a where ${matches} order by uses desc limit ${MAX_ADDRESSES})
    )
    select address, lat, lng, bool_or(used_by_client) as used_by_client from found group by address, lat, lng
    order by sum(uses) filter (where used_by_client) desc nulls last, max(uses) desc, address limit ${MAX_ADDRESSES}`);
}

/** The latest price of this route: to this client before any other, and in this direction before the way back. */
export function findLastPrice(
  db: Db,
  { companyId, company }: Caller,
  route: PricedRoute,
): Promise<LastPrice | undefined> {
  const priced = sql`
    select id, client_id, price_cents, payment_method, pickup_at from jobs
    where company_id = ${companyId} and route_key(pickup_address, dropoff_address) = way.key
      and price_cents > 0 and status <> 'cancelled'`;
  const latest = sql`order by least(pickup_at, created_at) desc limit 1`;

  return db.first(sql`
    select j.price_cents, j.payment_method, c.name as client_name, wall_time(j.pickup_at, ${company.timeZone}) as pickup_at,
      (select default_vat_basis_points from companies where id = ${companyId}) as vat_basis_points
    from (values
      (false, route_key(${route.pickupAddress}, ${route.dropoffAddress})),
      (true, route_key(${route.dropoffAddress}, ${route.pickupAddress}))
    ) way (is_reversed, key)
    cross join lateral ((${priced} and client_id = ${route.clientId} ${latest}) union (${priced} ${latest})) j
    join clients c on c.id = j.client_id
    order by j.client_id is distinct from ${route.clientId}, way.is_reversed limit 1`);
}
