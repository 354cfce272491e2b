import { Problem } from '@berlina/domain/core/problem';
import { shiftMonth } from '@berlina/domain/core/time';
import type { ExpenseAction } from '@berlina/domain/driving/actions';
import type { DriverExpense } from '@berlina/domain/driving/snapshot';
import { changesBetween } from '@berlina/domain/jobs/history';

import type { Caller } from '../core/access';
import { type Db, type Sql, sql } from '../core/database';
import type { Work } from '../core/work';
import { insertHistory } from '../jobs/sql';

const FIELDS = ['type', 'amountCents', 'paidBy'] as const;
const NO_EXPENSE = { type: null, amountCents: null, paidBy: null };

/** A condition on `e`. Without `offset 0` the planner may list every company's receipts to answer it. */
export const hasReceipt = sql`exists (select from receipts where company_id = e.company_id and expense_id = e.id offset 0)`;

/** The company's expenses that meet a condition on `e`, oldest first. */
export function findExpenses(db: Db, companyId: string, condition: Sql): Promise<DriverExpense[]> {
  return db.all(sql`
    select e.id, e.job_id, e.driver_id, e.type, e.amount_cents, e.paid_by, e.created_at,
      e.settled_at is not null as settled, (select reference from jobs where id = e.job_id) as job_reference,
      ${hasReceipt} as has_receipt
    from expenses e where e.company_id = ${companyId} and (${condition}) order by e.created_at, e.id`);
}

/** A condition on `e`: recorded in this month, in the company's zone. */
export function spentIn({ company: { timeZone } }: Caller, month: string): Sql {
  return sql`e.created_at >= day_start(${`${month}-01`}, ${timeZone})
    and e.created_at < day_start(${`${shiftMonth(month, 1)}-01`}, ${timeZone})`;
}

export function findMonthExpenses(db: Db, caller: Caller, driverId: string, month: string): Promise<DriverExpense[]> {
  return findExpenses(db, caller.companyId, sql`e.driver_id = ${driverId} and ${spentIn(caller, month)}`);
}

/** An expense that the caller may see: a driver's own, or any for the office. */
export async function findOwnExpense({ tx, caller }: Pick<Work, 'tx' | 'caller'>, id: string): Promise<DriverExpense> {
  const [expense] = await findExpenses(tx, caller.companyId, sql`e.id = ${id}`);
  if (!expense) throw new Problem('not_found');
  if (caller.member.role === 'driver' && expense.driverId !== caller.memberId) throw new Problem('access_denied');
  return expense;
}

export async function applyExpense(work: Work, action: ExpenseAction, driverId: string): Promise<void> {
  const { tx, caller } = work;
  if (action.kind === 'addExpense') {
    const added = await tx.run(sql`
      insert into expenses (company_id, id, job_id, driver_id, type, amount_cents, paid_by, created_at)
      values (${caller.companyId}, ${action.actionId}, ${action.jobId}, ${driverId}, ${action.type},
        ${action.amountCents}, ${action.paidBy}, ${action.at})
      on conflict do nothing`);
    if (!added) throw new Problem('action_id_reused');
    return insertHistory(tx, caller, action.jobId, 'expenseAdded', changesBetween(NO_EXPENSE, action, FIELDS));
  }

  const before = await findOwnExpense(work, action.expenseId);
  const unsettled = sql`company_id = ${caller.companyId} and id = ${before.id} and settled_at is null`;
  const after = action.kind === 'changeExpense' ? action : null;
  const touched = await tx.run(
    after
      ? sql`update expenses set type = ${after.type}, amount_cents = ${after.amountCents}, paid_by = ${after.paidBy} where ${unsettled}`
      : sql`delete from expenses where ${unsettled}`,
  );
  if (touched === 0) throw new Problem('expense_settled');
  const changes = changesBetween(before, after ?? NO_EXPENSE, FIELDS);
  return insertHistory(tx, caller, before.jobId, after ? 'expenseChanged' : 'expenseRemoved', changes);
}
