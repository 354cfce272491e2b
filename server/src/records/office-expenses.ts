import { randomUUID } from 'node:crypto';

import { Problem } from '@berlina/domain/core/problem';
import type { ExpenseReport } from '@berlina/domain/driving/actions';
import { isOwedToDriver, totalOf } from '@berlina/domain/driving/expense-totals';
import type { Settlement } from '@berlina/domain/records/endpoints';

import { sql } from '../core/database';
import { announce } from '../core/live';
import type { Work } from '../core/work';
import { applyExpense, findExpenses, findOwnExpense, spentIn } from '../driving/expenses';
import { findOfficeJob } from '../jobs/views';

function tellDriver({ tx, caller }: Work, memberId: string): Promise<void> {
  return announce(tx, { companyId: caller.companyId, memberId, topics: ['jobs'] });
}

/** Adds, corrects or removes an expense on its driver's behalf. */
export async function editExpense(work: Work, report: ExpenseReport, jobId = ''): Promise<void> {
  const owner =
    report.kind === 'addExpense'
      ? { ...(await findOfficeJob(work.tx, work.caller, jobId)), jobId }
      : await findOwnExpense(work, report.expenseId);
  if (!owner.driverId) throw new Problem('expense_needs_driver');
  await applyExpense(
    work,
    { ...report, actionId: randomUUID(), at: new Date().toISOString(), jobId: owner.jobId },
    owner.driverId,
  );
  await tellDriver(work, owner.driverId);
}

export async function markSettled(work: Work, { driverId, month, owedCents }: Settlement): Promise<void> {
  const { tx, caller } = work;
  const unsettled = sql`e.driver_id = ${driverId} and e.settled_at is null and ${spentIn(caller, month)}`;
  const locked = await tx.all<{ id: string }>(
    sql`select id from expenses e where company_id = ${caller.companyId} and ${unsettled} for no key update`,
  );
  const those = sql`e.id = any(${locked.map(({ id }) => id)})`;

  if (totalOf((await findExpenses(tx, caller.companyId, those)).filter(isOwedToDriver)) !== owedCents)
    throw new Problem('figures_changed');
  await tx.run(sql`update expenses e set settled_at = now() where company_id = ${caller.companyId} and ${those}`);
  await tellDriver(work, driverId);
}
