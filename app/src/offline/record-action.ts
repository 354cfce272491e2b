import { Problem } from '@berlina/domain/core/problem';
import { type DriverAction, type DriverReport, isProgress } from '@berlina/domain/driving/actions';
import { checkProgress } from '@berlina/domain/driving/progress';

import type { DriverParts, DriverStore } from './driver-store';
import { inOrder, type OutboxEntry, refusedSteps, writeEntry } from './outbox';
import { writeRunningJobs } from './running-jobs';

export interface Recording {
  job: { id: string; reference: string };
  report: DriverReport;
  photoName?: string | null;
}

/** Resolves once the action is on disk, and only then shows it. */
export function recordAction(
  { storage, device, memberId }: DriverParts,
  store: DriverStore,
  { job, report, photoName }: Recording,
): Promise<DriverAction> {
  const at = new Date().toISOString();

  return store.change(async ({ snapshot, jobs, entries }) => {
    const shown = jobs.find(({ id }) => id === job.id);
    // Doing a refused step again is how it is fixed: the new one takes its time and its place in the order.
    const fixed = refusedSteps(entries, job.id, report.kind);
    const action: DriverAction = {
      ...report,
      actionId: device.newId(),
      at: fixed[0]?.action.at ?? at,
      jobId: job.id,
      vehicleId: shown?.vehicleId ?? undefined,
    };
    if (isProgress(action)) {
      if (!shown) throw new Problem('not_found');
      checkProgress(shown, action);
    }

    const entry: OutboxEntry = {
      position: fixed[0]?.position ?? (entries.at(-1)?.position ?? 0) + 1,
      action,
      jobReference: job.reference,
      state: 'waiting',
      photo: photoName ? { name: photoName, sent: false } : undefined,
    };

    try {
      if (action.kind === 'start' && snapshot)
        await writeRunningJobs(storage.unsent, snapshot, [...entries, entry], memberId);
      await writeEntry(storage.unsent, entry);
    } catch {
      throw new Problem('device_storage_full');
    }
    store.show({ entries: inOrder([...entries, entry]) });
    await store.dropEntries(fixed).catch(() => undefined);
    return action;
  });
}
