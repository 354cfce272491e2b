import type { Pin, RouteEnd } from '@berlina/domain/jobs/places';
import { isSameAddress, pinOf, readPlace, ROUTE_ENDS } from '@berlina/domain/jobs/places';
import type { JobPlan } from '@berlina/domain/jobs/plan';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';

import { sql } from '../core/database';
import type { Work } from '../core/work';

async function pinFor({ tx, caller }: Work, end: RouteEnd, plan: JobPlan, before?: OfficeJob): Promise<Pin | null> {
  const address = plan[`${end}Address`];
  const sent = pinOf(plan[`${end}Lat`], plan[`${end}Lng`]);
  if (!address) return null;
  if (plan[`${end}PinChosen`] || isSameAddress(address, before?.[`${end}Address`])) return sent;

  const isLeftOver = sent?.lat === before?.[`${end}Lat`] && sent?.lng === before?.[`${end}Lng`];
  if (sent && !isLeftOver) return sent;
  const remembered = await tx.first<Pin>(sql`
    select lat, lng from addresses
    where company_id = ${caller.companyId} and folded = fold(${address}) and lat is not null`);
  return remembered ?? readPlace(address).pin;
}

/** The plan with each pin where it belongs: a changed address loses the old one's, and gets its own if it has one. */
export async function withPins(work: Work, plan: JobPlan, before?: OfficeJob): Promise<JobPlan> {
  const pinned = { ...plan };
  for (const end of ROUTE_ENDS) {
    const pin = await pinFor(work, end, plan, before);
    pinned[`${end}Lat`] = pin?.lat ?? null;
    pinned[`${end}Lng`] = pin?.lng ?? null;
  }
  return pinned;
}

/** Notes the addresses that are new to a job, and any pin that was set or removed. */
export async function rememberAddresses({ tx, caller }: Work, plan: JobPlan, before?: OfficeJob): Promise<void> {
  const ends = ROUTE_ENDS.flatMap((end) => {
    const [address, lat, lng] = [plan[`${end}Address`], plan[`${end}Lat`], plan[`${end}Lng`]];
    const isKept = address === before?.[`${end}Address`];
    if (!address || (isKept && lat === before[`${end}Lat`] && lng === before[`${end}Lng`])) return [];
    return { address, lat, lng, decided: lat !== null || isKept || plan[`${end}PinChosen`] };
  });
  const stops = plan.stops.filter((stop) => !before?.stops.includes(stop)).map((address) => ({ address }));
  if (ends.length + stops.length === 0) return;

  // In one order, so that a trip and its return, saved at once, can't deadlock.
  await tx.run(sql`
    with used as (
      select distinct on (folded) fold(address) as folded, * from jsonb_to_recordset(${JSON.stringify([...ends, ...stops])})
        as sent (address text, lat double precision, lng double precision, decided boolean)
      order by folded, lat
    )
    insert into addresses as a (company_id, folded, address, lat, lng)
    select ${caller.companyId}, folded, address, lat, lng from used
    on conflict (company_id, folded) do update set address = excluded.address, uses = a.uses + 1,
      (lat, lng) = (
        select case when decided then used.lat else a.lat end, case when decided then used.lng else a.lng end
        from used where used.folded = a.folded
      )`);
}
