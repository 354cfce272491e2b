import { keepPreviousData, type QueryClient } from '@tanstack/react-query';

import { getJob, getLastPrice, listAddresses, listJobHistory, listJobsOfDay } from '@berlina/domain/jobs/endpoints';
import type { HistoryEntry } from '@berlina/domain/jobs/history';
import { type OfficeJob, officeJob } from '@berlina/domain/jobs/schemas';
import type { AddressSearch, KnownAddress, LastPrice, PricedRoute } from '@berlina/domain/jobs/suggestions';

import { useServices } from '@/hooks/use-services';

import { itemsOf, type Query, useReply } from './hooks';

// Only office screens use these hooks, and the server gives the office its own view.
const officeJobsIn = ({ items }: { items: unknown[] }): OfficeJob[] => items as OfficeJob[];
const asOfficeJob = (job: unknown): OfficeJob => job as OfficeJob;

/** While it isn't `subscribed`, changes are fetched only once it is again. */
export function useJobsOfDay(date: string, subscribed = true): Query<OfficeJob[]> {
  return useReply(listJobsOfDay, { query: { date } }, { select: officeJobsIn, subscribed });
}

function copiesIn(reply: unknown, id: string): OfficeJob[] {
  if (typeof reply !== 'object' || reply === null) return [];
  const job = 'id' in reply && reply.id === id && officeJob.safeParse(reply).data;
  return job ? [job] : Object.values(reply).flatMap((part) => copiesIn(part, id));
}

/** The job as the freshest list at hand has it, whichever list that is. */
function listedJob(replies: QueryClient, id: string): OfficeJob | undefined {
  const states = replies
    .getQueryCache()
    .getAll()
    .map(({ state }) => state);
  return states.sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt).flatMap(({ data }) => copiesIn(data, id))[0];
}

/** Starts from the list that the job was opened from, so it shows at once and without a connection. */
export function useOfficeJob(id: string): Query<OfficeJob> {
  const { replies } = useServices();
  // Forgotten once closed, or it would be shown next time in place of a list's newer copy.
  const fromList = { initialData: () => listedJob(replies, id), initialDataUpdatedAt: 0, gcTime: 0 };
  return useReply(getJob, { params: { id } }, { select: asOfficeJob, ...fromList });
}

export function useJobHistory(id: string): Query<HistoryEntry[]> {
  return useReply(listJobHistory, { params: { id } }, { select: itemsOf });
}

export function useKnownAddresses(query: AddressSearch): KnownAddress[] {
  return useReply(listAddresses, { query }, { placeholderData: keepPreviousData }).data?.items ?? [];
}

export function useLastPrice(query: PricedRoute): LastPrice | null {
  const enabled = Boolean(query.pickupAddress && query.dropoffAddress);
  return useReply(getLastPrice, { query }, { enabled }).data?.price ?? null;
}
