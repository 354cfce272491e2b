import { isProblem, Problem } from '@berlina/domain/core/problem';
import { DAY_MS } from '@berlina/domain/core/time';
import { type ActionReceipt, type DriverAction, type ExpenseAction, isProgress } from '@berlina/domain/driving/actions';
import { checkProgress } from '@berlina/domain/driving/progress';

import { sql } from '../core/database';
import type { Work } from '../core/work';
import { insertHistory } from '../jobs/sql';
import { lockJob } from '../jobs/views';
import { applyProgress } from './apply-progress';
import { getClockOffset } from './clock-offset';
import { applyExpense } from './expenses';
import { type Background, mustHold } from './must-hold';

function getTapTime({ at, sentAt }: DriverAction): string {
  const now = Date.now();
  const tappedAt = Date.parse(at) + getClockOffset(sentAt, now);
  // A clock that was reset between the tap and the send leaves nothing to go by.
  const isPossible = tappedAt <= now && tappedAt > now - 365 * DAY_MS;
  return new Date(isPossible ? tappedAt : now).toISOString();
}

function findBackground(
  { tx, caller: { companyId, memberId } }: Work,
  { actionId, jobId }: DriverAction,
): Promise<Background> {
  const theirs = sql`company_id = ${companyId} and job_id = ${jobId} and member_id = ${memberId}`;
  return tx.one(sql`
    select exists (select from job_drivers where ${theirs}) as was_ever_theirs,
      (select outcome from driver_actions where ${theirs} and id = ${actionId}) as earlier_outcome,
      exists (select from driver_actions where ${theirs} and review = 'pending') as has_held_action,
      exists (select from driver_actions where ${theirs} and action->>'kind' = 'start') as has_started,
      exists (select from driver_actions where ${theirs} and action->>'kind' = 'close')
      and exists (select from job_history where ${theirs} and id = (
        select max(id) from job_history
        where company_id = ${companyId} and job_id = ${jobId} and changes @> '[{"field": "status", "to": "closed"}]'
        group by job_id
      )) as closed_it_themselves`);
}

async function storeExpense(work: Work, action: ExpenseAction): Promise<void> {
  await applyExpense(work, action, work.caller.memberId).catch((error: unknown) => {
    const wasRemovedAlready = action.kind === 'removeExpense' && isProblem(error, 'not_found');
    if (!wasRemovedAlready) throw error;
  });
}

/** Applies or holds an action, once however often it comes. A refusal stores nothing, so it can be tried again. */
export async function receiveAction(work: Work, sent: DriverAction): Promise<ActionReceipt> {
  const { tx, caller } = work;
  const { actionId, jobId } = sent;
  const action = { ...sent, at: getTapTime(sent), sentAt: undefined };

  const job = await lockJob(tx, caller, jobId);
  const background = await findBackground(work, action);
  if (job.driverId !== caller.memberId && !background.wasEverTheirs) throw new Problem('access_denied');
  if (background.earlierOutcome) return { actionId, outcome: background.earlierOutcome };

  const outcome = mustHold(job, action, caller.memberId, background) ? 'held' : 'applied';
  const wasClosedForThem = job.status === 'closed' && !background.closedItThemselves;
  if (outcome === 'applied' && isProgress(action) && !wasClosedForThem) checkProgress(job, action);

  await tx.run(sql`
    insert into driver_actions (company_id, id, member_id, job_id, action, outcome, review)
    values (${caller.companyId}, ${actionId}, ${caller.memberId}, ${jobId}, ${action}, ${outcome},
      ${outcome === 'held' ? 'pending' : null})`);

  // A review keeps the expenses whichever way it goes, so they are stored at once and their receipts can follow.
  if (!isProgress(action)) await storeExpense(work, action);
  else if (outcome === 'applied') await applyProgress(work, job, action);

  if (outcome === 'held' && !background.hasHeldAction) await insertHistory(tx, caller, jobId, 'reportHeld', []);
  return { actionId, outcome };
}
