import type { OfficeJob } from '@berlina/domain/jobs/schemas';
import { isOpen, type JobStatus } from '@berlina/domain/jobs/status';
import { awaitsReading } from '@berlina/domain/planning/overview';

export type DayFilter = 'all' | 'unseen' | JobStatus;

export interface FilterProps {
  /** All of the day's, once they are known. */
  jobs: OfficeJob[] | undefined;
  filter: DayFilter;
  onFilter: (filter: DayFilter) => void;
}

const ROWS_IN_SIGHT = 3;

/** Late in the day, the work that is left lies below the morning's finished jobs. */
export function rowToOpenAt(jobs: OfficeJob[] = []): number | undefined {
  const firstOpen = jobs.findIndex(({ status }) => isOpen(status));
  return firstOpen >= ROWS_IN_SIGHT ? firstOpen : undefined;
}

export function jobsUnder(filter: DayFilter, jobs: OfficeJob[]): OfficeJob[] {
  if (filter === 'all') return jobs;
  return jobs.filter((job) => (filter === 'unseen' ? awaitsReading(job) : job.status === filter));
}
