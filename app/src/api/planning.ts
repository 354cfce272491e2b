import type { ReplyOf } from '@berlina/domain/core/endpoint';
import { MINUTE_MS } from '@berlina/domain/core/time';
import { getLastPosition } from '@berlina/domain/driving/endpoints';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';
import {
  countJobsOfMonth,
  getAbsence,
  getAttention,
  getFirstSteps,
  listAbsences,
  listJobsOfConcern,
  searchJobs,
  suggestCrews,
} from '@berlina/domain/planning/endpoints';
import {
  type Attention,
  type Concern,
  type DayCount,
  type FirstSteps,
  hasStepsLeft,
} from '@berlina/domain/planning/overview';
import { vehicles } from '@berlina/domain/registries/endpoints';
import type { Vehicle } from '@berlina/domain/registries/schemas';

import { itemsOf, type PagedQuery, type Query, usePagedReply, useReply } from './hooks';

/** Gives any day of the month its count, zero included. */
type MonthCounts = (day: string) => DayCount;

const byDay =
  ({ items }: { items: DayCount[] }): MonthCounts =>
  (day) =>
    items.find((count) => count.day === day) ?? { day, jobs: 0, unassigned: 0 };

export function useMonthCounts(month: string): Query<MonthCounts> {
  return useReply(countJobsOfMonth, { query: { month } }, { select: byDay });
}

export function useAttention(): Query<Attention> {
  // Time alone makes a job late or due, and no live event tells of that.
  return useReply(getAttention, {}, { refetchInterval: MINUTE_MS });
}

export function useJobsOfConcern(concern: Concern | undefined): PagedQuery<OfficeJob> {
  return usePagedReply(listJobsOfConcern, { query: { concern } });
}

export function useJobSearch(q: string): PagedQuery<OfficeJob> {
  return usePagedReply(searchJobs, { query: { q } });
}

export function useSuggestedCrews(id: string): Query<ReplyOf<typeof suggestCrews>> {
  // Never from memory: the list would change order under a finger that is about to assign.
  return useReply(suggestCrews, { params: { id } }, { gcTime: 0 });
}

export function useFleet(): Query<Vehicle[]> {
  return useReply(vehicles.list, { query: { limit: 500 } }, { select: itemsOf });
}

export function useAbsences(): Query<ReplyOf<typeof listAbsences>['items']> {
  return useReply(listAbsences, {}, { select: itemsOf });
}

export function useAbsence(id: string): Query<ReplyOf<typeof getAbsence>> {
  return useReply(getAbsence, { params: { id } });
}

/** The checklist, for as long as it has something to show. After that it is no longer fetched. */
export function useStepsLeft(): FirstSteps | undefined {
  const { data } = useReply(getFirstSteps, {}, { enabled: ({ state }) => !state.data || hasStepsLeft(state.data) });
  return data && hasStepsLeft(data) ? data : undefined;
}

export function useLastPosition(id: string): Query<ReplyOf<typeof getLastPosition>> {
  return useReply(getLastPosition, { params: { id } });
}
