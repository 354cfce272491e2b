import { changesBetween } from '../jobs/history';
import type { SharedJob } from '../jobs/schemas';
import { type Alert, type Trip, trip } from './schemas';

type WatchedJob = Trip & Pick<SharedJob, 'status' | 'driverId'>;

export interface DueAlert extends Pick<Alert, 'kind' | 'trip' | 'previous' | 'takenAway'> {
  memberId: string;
}

/** Who is expected to drive the job. */
function driverOf({ status, driverId }: WatchedJob): string | null {
  return status === 'assigned' || status === 'started' ? driverId : null;
}

/** Closing and reopening leave a job with its driver, so neither is news. */
function belongsTo(memberId: string, job: WatchedJob): boolean {
  return (job.status === 'closed' ? job.driverId : driverOf(job)) === memberId;
}

function about(job: WatchedJob, kind: Alert['kind'], memberId: string): DueAlert {
  return { kind, memberId, trip: trip.parse(job), previous: null, takenAway: false };
}

/** Whom a change to a job must alert. A new job has no `before`. */
export function alertsFor(before: WatchedJob | undefined, after: WatchedJob): DueAlert[] {
  const [was, is] = [before && driverOf(before), driverOf(after)];
  const due: DueAlert[] = [];

  if (before && was && !belongsTo(was, after)) {
    // The trip as they knew it: the new one is no longer theirs to see.
    due.push({ ...about(before, 'cancelled', was), takenAway: after.status !== 'cancelled' });
  }
  if (is && !(before && belongsTo(is, before))) due.push(about(after, 'assigned', is));
  if (before && is && is === was && changesBetween(before, after, trip.keyof().options).length > 0) {
    due.push({ ...about(after, 'moved', is), previous: trip.parse(before) });
  }
  return due;
}

/** The job's moves that its driver hasn't opened, as one: the time they last knew, if that has changed. */
export function unseenMove(newestFirst: Alert[], jobId: string): { previousPickupAt: string | null } | null {
  const moves = newestFirst.filter((alert) => alert.jobId === jobId && alert.kind === 'moved' && !alert.readAt);
  const known = moves.at(-1)?.previous?.pickupAt;
  if (!known) return null;
  return { previousPickupAt: known === moves[0]?.trip.pickupAt ? null : known };
}
