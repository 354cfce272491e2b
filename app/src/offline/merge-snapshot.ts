import { Problem } from '@berlina/domain/core/problem';
import { isProgress } from '@berlina/domain/driving/actions';
import { type Crossing, planCrossing } from '@berlina/domain/driving/crossing';
import type { DriverSnapshot } from '@berlina/domain/driving/snapshot';
import { type DriverJob, jobFacts } from '@berlina/domain/jobs/schemas';

import { type StoredSnapshot, viewOf } from './driver-view';
import type { OutboxEntry } from './outbox';

interface Merge {
  stored: StoredSnapshot | null;
  fetched: { reply: DriverSnapshot; etag: string };
  /** Entries that were delivered before the fetch began, so the reply accounts for them. */
  included: OutboxEntry[];
  pending: OutboxEntry[];
  driverId: string;
}

const byId = (jobs: DriverJob[]): Map<string, DriverJob> => new Map(jobs.map((job) => [job.id, job]));

const hasStart = (entries: OutboxEntry[], jobId: string): boolean =>
  entries.some(({ action }) => action.jobId === jobId && action.kind === 'start');

/** The driver's own run and vehicle, on the office's latest route, time and passengers. */
function withLatestPlan(ours: DriverJob, theirs = ours): DriverJob {
  const { vehicleId, vehiclePlate, vehicleModel, vehicleLicence } = ours;
  return { ...theirs, ...jobFacts.parse(ours), vehicleId, vehiclePlate, vehicleModel, vehicleLicence };
}

/** The snapshot to store after a fetch. A job that the driver is in the middle of stays, whatever the office did. */
export function mergeSnapshot({
  stored,
  fetched: { reply, etag },
  included,
  pending,
  driverId,
}: Merge): StoredSnapshot {
  const parts = reply.parts.map((part) => {
    const content = part.content ?? stored?.parts.find(({ digest }) => digest === part.digest)?.content;
    if (!content) throw new Problem('unreachable');
    return { ...part, content };
  });
  const fresh = byId(parts.flatMap(({ content }) => content.jobs));
  const shown = viewOf(stored, [...included, ...pending], driverId).jobs;
  const withoutPending = byId(viewOf(stored, included, driverId).jobs);

  const startedHere = shown
    .filter(
      ({ id, status }) =>
        status === 'started' && (stored?.startedHere.includes(id) || hasStart([...included, ...pending], id)),
    )
    .map(({ id }) => id);

  function crossingOf({ id, vehicleId }: DriverJob): Crossing | null {
    const isUnderWay =
      startedHere.includes(id) || reply.held.some((action) => action.jobId === id && isProgress(action));
    if (!isUnderWay && !pending.some(({ action }) => action.jobId === id && isProgress(action))) return null;

    const theirs = fresh.get(id);
    const ofPlan = theirs ? planCrossing(theirs, driverId, vehicleId) : 'reassigned';
    if (ofPlan || !isUnderWay) return ofPlan;
    if (theirs?.status === 'closed') return 'closed';
    return theirs?.status === 'assigned' && !hasStart(pending, id) ? 'startUndone' : null;
  }

  const crossed = shown.flatMap((job) => {
    const crossing = crossingOf(job);
    return crossing ? { job: withLatestPlan(withoutPending.get(job.id) ?? job, fresh.get(job.id)), crossing } : [];
  });

  const newVehicle = shown
    .filter(
      (job) =>
        fresh.get(job.id)?.status === 'assigned' &&
        (job.hasNewVehicle || fresh.get(job.id)?.vehicleId !== job.vehicleId),
    )
    .map(({ id }) => id);

  return { ...reply, parts, etag, updatedAt: new Date().toISOString(), startedHere, crossed, newVehicle };
}
