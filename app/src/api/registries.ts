import { keepPreviousData } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { OfficeJob } from '@berlina/domain/jobs/schemas';
import {
  type EntryJobsQuery,
  listBusyVehicles,
  listJobsOf,
  listMonthsOf,
  type MonthOfWork,
  type VehicleToday,
  type WorkingRegistry,
} from '@berlina/domain/registries/activity';
import {
  countEntries,
  type EntryCounts,
  identity,
  listCategories,
  registries,
  type Removal,
} from '@berlina/domain/registries/endpoints';
import { getKeptEntries, KEPT_ENTRIES } from '@berlina/domain/registries/kept-entries';
import { searchOffline } from '@berlina/domain/registries/offline-search';
import type { Entry, EntryOf, EntryValues, RegistryName, RegistrySearch } from '@berlina/domain/registries/schemas';

import { useOnline, useServices } from '@/hooks/use-services';

import { cacheKeyOf } from './cache';
import { itemsOf, type PagedQuery, type Query, usePagedReply, useReply } from './hooks';

/** The entries that are kept on the device. The office's cache fetches them, not this hook. */
function useKeptEntries<Name extends RegistryName>(registry: Name): EntryOf[Name][] | undefined {
  return useReply(getKeptEntries, {}, { enabled: false }).data?.[registry] as EntryOf[Name][] | undefined;
}

/** The server's answer or, offline and until that comes, the device's own. */
export function useEntries<Name extends RegistryName>(
  registry: Name,
  query: Partial<RegistrySearch>,
): PagedQuery<EntryOf[Name]> {
  const fetched = usePagedReply(registries[registry as RegistryName].list, { query }) as PagedQuery<EntryOf[Name]>;
  const kept = useKeptEntries(registry);
  const isOnline = useOnline();
  if (!kept || query.show === 'archived' || (isOnline && fetched.data)) return fetched;

  const { q = '', clientId } = query;
  const data = searchOffline(kept, q).filter(
    (entry) => !clientId || ('clientId' in entry && entry.clientId === clientId),
  );
  const mayMislead = data.length === 0 || kept.length === KEPT_ENTRIES;
  return isOnline && mayMislead ? fetched : { ...fetched, data, isOfEarlierSearch: false };
}

export function useEntry<Name extends RegistryName>(registry: Name, id: string | null): Query<EntryOf[Name]> {
  const { get } = registries[registry as RegistryName];
  const { data, error, refetch } = useReply(get, { params: { id: id ?? '' } }, { enabled: Boolean(id) }) as Query<
    EntryOf[Name]
  >;
  const kept = useKeptEntries(registry);
  return { data: data ?? kept?.find((entry) => entry.id === id), error, refetch };
}

/** Gives `useEntry` an entry that a list or a save has just brought, so that it shows with no wait. */
export function useRememberEntry(registry: RegistryName): (entry: Entry) => void {
  const { replies } = useServices();
  return useCallback(
    (entry) => void replies.setQueryData(cacheKeyOf(registries[registry].get, { params: { id: entry.id } }), entry),
    [replies, registry],
  );
}

export function useEntryCounts(): Query<EntryCounts> {
  return useReply(countEntries, {});
}

export function useCategories(registry: WorkingRegistry): string[] {
  return useReply(listCategories, {}).data?.[registry] ?? [];
}

export function useEntryJobs(
  registry: RegistryName,
  id: string,
  query: Partial<EntryJobsQuery>,
): PagedQuery<OfficeJob> {
  return usePagedReply(listJobsOf(registry), { params: { id }, query });
}

export function useMonthsOfWork(registry: WorkingRegistry, id: string, until: string): Query<MonthOfWork[]> {
  const options = { select: itemsOf<MonthOfWork>, placeholderData: keepPreviousData };
  return useReply(listMonthsOf(registry), { params: { id }, query: { until } }, options);
}

export function useBusyVehicles(): Query<VehicleToday[]> {
  return useReply(listBusyVehicles, {}, { select: itemsOf<VehicleToday> });
}

interface EntryChecks {
  latest: (id: string) => Promise<Entry>;
  lookalikes: (values: EntryValues) => Promise<Entry[]>;
  removal: (id: string) => Promise<Removal>;
  upcomingJobs: (id: string, passengersOver?: number) => Promise<OfficeJob[]>;
}

/** What is asked just before a write, so never answered from a cache. */
export function useEntryChecks(registry: RegistryName): EntryChecks {
  const { api } = useServices();
  const { get, lookalikes, foreseeRemoval } = registries[registry];
  return {
    latest: (id) => api.call(get, { params: { id } }),
    lookalikes: (values) => {
      const query = Object.fromEntries(identity.keyof().options.map((field) => [field, values[field]]));
      return api.call(lookalikes, { query }).then(itemsOf<Entry>);
    },
    removal: (id) => api.call(foreseeRemoval, { params: { id } }),
    upcomingJobs: (id, passengersOver) =>
      api.call(listJobsOf(registry), { params: { id }, query: { passengersOver, limit: 500 } }).then(itemsOf),
  };
}
