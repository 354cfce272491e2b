import { clockOf } from '../core/time';
import type { OfficeJob } from '../jobs/schemas';

type Timed = Pick<OfficeJob, 'pickupAt' | 'durationMinutes'>;

export interface Placed<Job> {
  job: Job;
  /** Minutes since midnight, on the company's clock. */
  start: number;
  minutes: number;
  /** Jobs that overlap go on separate tracks, from 0. */
  track: number;
}

export function minuteOfDay(wallTime: string): number {
  const clock = clockOf(wallTime);
  return Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3));
}

/** Lays a day's jobs out on as few tracks as possible. None is drawn shorter than `shortest` says. */
export function placeOnTracks<Job extends Timed>(jobs: Job[], shortest: (job: Job) => number): Placed<Job>[] {
  const trackEnds: number[] = [];
  return jobs
    .map((job) => ({ job, start: minuteOfDay(job.pickupAt) }))
    .sort((a, b) => a.start - b.start)
    .map(({ job, start }) => {
      const minutes = Math.max(Math.min(job.durationMinutes ?? 0, 25 * 60 - start), shortest(job));
      const freeTrack = trackEnds.findIndex((end) => end <= start);
      const track = freeTrack < 0 ? trackEnds.length : freeTrack;
      trackEnds[track] = start + minutes;
      return { job, start, minutes, track };
    });
}
