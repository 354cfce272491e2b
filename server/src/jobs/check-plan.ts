import { Problem } from '@berlina/domain/core/problem';
import type { JobPlan } from '@berlina/domain/jobs/plan';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';
import { checkSeats } from '@berlina/domain/jobs/seats';
import { isOpen } from '@berlina/domain/jobs/status';

import { sql } from '../core/database';
import type { Work } from '../core/work';
import { withPins } from './addresses';
import { pickupInstant } from './pickup-instant';

const LINKS = ['clientId', 'passengerIds', 'driverId', 'vehicleId', 'supplierId'] as const;

/** Whoever is newly put on the job must be the company's own, and neither disabled nor archived. */
async function checkLinks({ tx, caller: { companyId } }: Work, plan: JobPlan, before?: OfficeJob): Promise<void> {
  const added = LINKS.flatMap((field) => {
    const kept = [before?.[field]].flat();
    return [plan[field]].flat().flatMap((id) => (id && !kept.includes(id) ? { field, id } : []));
  });
  if (added.length === 0) return;

  const wanted = sql`company_id = ${companyId} and id = any(${added.map(({ id }) => id)})`;
  const rows = await tx.all<{ field: string; id: string; archived: boolean }>(sql`
    select 'clientId' as field, id, archived from clients where ${wanted}
    union all select 'passengerIds', id, archived from passengers where ${wanted}
    union all select 'driverId', id, status = 'disabled' from members where ${wanted}
    union all select 'vehicleId', id, archived from vehicles where ${wanted}
    union all select 'supplierId', id, archived from suppliers where ${wanted}`);

  for (const { field, id } of added) {
    const row = rows.find((found) => found.field === field && found.id === id.toLowerCase());
    if (!row) throw new Problem('not_found', { field });
    if (row.archived) throw new Problem(field === 'driverId' ? 'disabled_on_job' : 'archived_on_job', { field });
  }
}

/** The plan as it will be stored, if it can be. */
export async function checkPlan(work: Work, plan: JobPlan, before?: OfficeJob): Promise<JobPlan> {
  const { tx, caller } = work;
  if (plan.supplierId && (plan.driverId ?? plan.vehicleId)) throw new Problem('supplier_or_driver');
  await checkLinks(work, plan, before);

  const passengerIds = [...new Set(plan.passengerIds)];
  const passengerCount = Math.max(plan.passengerCount, passengerIds.length);
  // A finished job can still be priced after its vehicle has lost a seat.
  const isSettled = before && !isOpen(before.status) && before.passengerCount === passengerCount;
  if (plan.vehicleId && !isSettled) {
    const vehicle = sql`select plate, seats from vehicles where company_id = ${caller.companyId} and id = ${plan.vehicleId}`;
    checkSeats(passengerCount, await tx.one(vehicle));
  }

  return {
    ...(await withPins(work, plan, before)),
    passengerIds,
    passengerCount,
    pickupAt: pickupInstant(plan.pickupAt, caller.company.timeZone),
    supplierCostCents: plan.supplierId ? plan.supplierCostCents : null,
  };
}
