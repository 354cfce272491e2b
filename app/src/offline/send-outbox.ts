import { getMembership } from '@berlina/domain/accounts/endpoints';
import { isProblem, Problem } from '@berlina/domain/core/problem';
import type { ActionReceipt, DriverAction } from '@berlina/domain/driving/actions';
import { actionEndpoints, uploadReceipt } from '@berlina/domain/driving/endpoints';

import type { Api } from '@/api/client';

import type { DriverParts, DriverStore } from './driver-store';
import { expenseIdOf, isUnsent } from './outbox';

const PHOTO_TIME_OUT_MS = 120_000;

/** Our own server has judged the action itself. Anything else may go better next time. */
function isRefusal(error: unknown): error is Problem {
  return (
    error instanceof Problem &&
    error.status < 500 &&
    !isProblem(error, 'signed_out', 'access_removed', 'too_many_requests')
  );
}

async function deliverAction(api: Api, action: DriverAction): Promise<ActionReceipt['outcome']> {
  const body = { ...action, sentAt: new Date().toISOString() };
  const { actionId, outcome } = await api.call(actionEndpoints[action.kind], { params: { id: action.jobId }, body });
  if (actionId !== action.actionId) throw new Problem('unreachable');
  return outcome;
}

/** Sends the waiting actions in order. Throws if any is left to try again. */
export async function sendActions({ api }: DriverParts, store: DriverStore, isStopped: () => boolean): Promise<void> {
  const stuckJobs = new Set<string>();
  let failure: unknown;

  for (const entry of store.getState().entries.filter(isUnsent)) {
    const { jobId } = entry.action;
    if (isStopped()) return;
    if (entry.state === 'refused') stuckJobs.add(jobId);
    if (stuckJobs.has(jobId)) continue;

    try {
      const outcome = await deliverAction(api, entry.action);
      await store.amendEntry(entry, { state: 'delivered', outcome });
    } catch (error) {
      stuckJobs.add(jobId);
      if (isRefusal(error)) {
        await store.amendEntry(entry, { state: 'refused', refusal: error.code });
      } else {
        failure = error;
        // Other jobs go ahead only if the trouble is this action's own. If this fails too, the round ends.
        await api.call(getMembership, {});
      }
    }
  }
  if (failure) throw failure;
}

/** Sends the receipt of each expense that the server has. Throws if any is left to try again. */
export async function sendPhotos(
  { api, device }: DriverParts,
  store: DriverStore,
  isStopped: () => boolean,
): Promise<void> {
  const stuckExpenses = new Set<string>();

  for (const entry of store.getState().entries) {
    const { photo, action } = entry;
    const id = expenseIdOf(action);
    if (!photo || photo.sent || isUnsent(entry) || entry.refusal || stuckExpenses.has(id)) continue;

    try {
      const data = await device.photos.bytesOf(photo.name);
      if (isStopped()) return;
      const options = { data, headers: { 'Content-Type': 'image/jpeg' }, timeout: PHOTO_TIME_OUT_MS };
      if (data) await api.call(uploadReceipt, { params: { id } }, options);
    } catch (error) {
      if (isRefusal(error) && error.code !== 'not_found') {
        await store.amendEntry(entry, { refusal: error.code });
        continue;
      }
      // Not found means that the expense has since been removed, and its receipt goes with it.
      if (!isProblem(error, 'not_found')) stuckExpenses.add(id);
    }
    if (!stuckExpenses.has(id)) await store.amendEntry(entry, { photo: { ...photo, sent: true } });
  }
  if (stuckExpenses.size > 0) throw new Problem('unreachable');
}
