import { type ExpenseAction, isProgress, type ProgressAction } from '@berlina/domain/driving/actions';
import type { Crossing } from '@berlina/domain/driving/crossing';
import { withProgress } from '@berlina/domain/driving/progress';
import type { DriverExpense, DriverSnapshot, PartContent } from '@berlina/domain/driving/snapshot';
import type { DriverJob } from '@berlina/domain/jobs/schemas';
import { isOpen } from '@berlina/domain/jobs/status';

import { expenseIdOf, isUnsent, type OutboxEntry } from './outbox';

/** The server's snapshot as the device stores it, with what only this device knows about it. */
export interface StoredSnapshot extends Omit<DriverSnapshot, 'parts'> {
  etag: string;
  updatedAt: string;
  parts: { digest: string; content: PartContent }[];
  /** Jobs that were started on this device and are still running. */
  startedHere: string[];
  /** Jobs that the office changed under the driver, as the driver knew them. These hide the server's. */
  crossed: { job: DriverJob; crossing: Crossing }[];
  /** Jobs whose vehicle changed since the driver last opened them. */
  newVehicle: string[];
}

export interface MyJob extends DriverJob {
  crossing: Crossing | null;
  isWithOffice: boolean;
  hasNewVehicle: boolean;
}

export interface MyExpense extends DriverExpense {
  isUnsent: boolean;
  /** The receipt's name while it is on this device. */
  photoName: string | null;
}

export interface DriverView {
  /** By pickup time. */
  jobs: MyJob[];
  expenses: MyExpense[];
  odometers: Record<string, number>;
}

/** The job being driven. An earlier one may have been left running, or reopened by the office. */
export function runningJob(jobs: MyJob[]): MyJob | undefined {
  const startOf = ({ startedAt, pickupAt }: MyJob): number => Date.parse(startedAt ?? pickupAt);
  return jobs.filter(({ status }) => status === 'started').sort((a, b) => startOf(b) - startOf(a))[0];
}

/** What the driver sees: the snapshot with their own actions applied, by the rules that the server will apply. */
export function viewOf(snapshot: StoredSnapshot | null, entries: OutboxEntry[], driverId: string): DriverView {
  const jobs = new Map<string, MyJob>();
  const expenses = new Map<string, MyExpense>();
  const odometers = { ...snapshot?.odometers };

  function addJob(job: DriverJob, crossing: Crossing | null): void {
    const held = snapshot?.held.filter(({ jobId }) => jobId === job.id) ?? [];
    const close = held.findLast((action) => action.kind === 'close');
    // A finished run that waits for review must not be offered again, on any device.
    const steps = close && isOpen(job.status) ? held.filter(isProgress) : [];
    if (close?.vehicleId) odometers[close.vehicleId] = Math.max(odometers[close.vehicleId] ?? 0, close.endKm);
    jobs.set(job.id, {
      ...steps.reduce((soFar, step) => withProgress(soFar, step, step.at), job),
      crossing,
      isWithOffice: held.length > 0,
      hasNewVehicle: Boolean(snapshot?.newVehicle.includes(job.id)),
    });
  }

  function applyProgress(action: ProgressAction): void {
    const job = jobs.get(action.jobId);
    if (job && (job.status !== 'closed' || action.kind === 'close'))
      jobs.set(job.id, withProgress(job, action, action.at));
    const km = action.kind === 'start' ? action.startKm : action.kind === 'close' ? action.endKm : null;
    if (action.vehicleId && km !== null) odometers[action.vehicleId] = km;
  }

  function applyExpense(action: ExpenseAction, entry: OutboxEntry): void {
    const id = expenseIdOf(action);
    if (action.kind === 'removeExpense') return void expenses.delete(id);
    // One from a month that isn't on the device must not turn up in this one.
    if (action.kind === 'changeExpense' && !expenses.has(id)) return;
    const { jobId, type, amountCents, paidBy, at: createdAt } = action;
    const added = {
      id,
      jobId,
      driverId,
      createdAt,
      jobReference: entry.jobReference,
      settled: false,
      hasReceipt: false,
      photoName: null,
    };
    expenses.set(id, { ...(expenses.get(id) ?? added), type, amountCents, paidBy, isUnsent: isUnsent(entry) });
  }

  for (const { content } of snapshot?.parts ?? []) {
    for (const job of content.jobs) addJob(job, null);
    for (const expense of content.expenses) expenses.set(expense.id, { ...expense, isUnsent: false, photoName: null });
  }
  for (const { job, crossing } of snapshot?.crossed ?? []) addJob(job, crossing);

  const withRefusedStart = new Set<string>();
  for (const entry of entries) {
    const { action, state, photo } = entry;
    if (state === 'refused' && action.kind === 'start' && jobs.get(action.jobId)?.status !== 'started')
      withRefusedStart.add(action.jobId);
    if (state === 'refused') continue;

    if (state !== 'absorbed' && !isProgress(action)) applyExpense(action, entry);
    if (isProgress(action) && !withRefusedStart.has(action.jobId)) applyProgress(action);
    const pictured = expenses.get(expenseIdOf(action));
    if (photo && pictured) expenses.set(pictured.id, { ...pictured, hasReceipt: true, photoName: photo.name });
  }

  return {
    jobs: [...jobs.values()].sort((a, b) => Date.parse(a.pickupAt) - Date.parse(b.pickupAt)),
    expenses: [...expenses.values()],
    odometers,
  };
}
