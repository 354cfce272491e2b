import type { OfficeJob } from '@berlina/domain/jobs/schemas';
import type { JobStatus } from '@berlina/domain/jobs/status';
import { awaitsReading } from '@berlina/domain/planning/overview';

export type DayFilter = 'all' | 'unseen' | JobStatus;

export interface FilterProps {
  /** All of the day's, once they are known. */
  jobs: OfficeJob[] | undefined;
  filter: DayFilter;
  onFilter: (filter: DayFilter) => void;
}

export function jobsUnder(filter: DayFilter, jobs: OfficeJob[]): OfficeJob[] {
  if (filter === 'all') return jobs;
  return jobs.filter((job) => (filter === 'unseen' ? awaitsReading(job) : job.status === filter));
}
