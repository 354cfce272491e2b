import { getJob, listJobsOfDay } from '@berlina/domain/jobs/endpoints';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';

import { type Query, useReply } from './hooks';

// Only office screens use these hooks, and the server gives the office its own view.
const officeJobsIn = ({ items }: { items: unknown[] }): OfficeJob[] => items as OfficeJob[];
const asOfficeJob = (job: unknown): OfficeJob => job as OfficeJob;

export function useJobsOfDay(date: string): Query<OfficeJob[]> {
  return useReply(listJobsOfDay, { query: { date } }, { select: officeJobsIn });
}

export function useOfficeJob(id: string): Query<OfficeJob> {
  return useReply(getJob, { params: { id } }, { select: asOfficeJob });
}
