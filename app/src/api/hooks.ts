import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Endpoint, InputOf, Page, ReplyOf } from '@berlina/domain/core/endpoint';

import { useServices } from '@/hooks/use-services';

import { cacheKeyOf, refetchTopics } from './cache';

/** What a screen needs to know of a query. `Loaded` turns it into the four states. */
export interface Query<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

/** Data that needs no fetching, in the shape of a query. */
export function atHand<Data>(data: Data): Query<Data> {
  return { data, error: null, refetch: () => undefined };
}

export const itemsOf = <Item>({ items }: { items: Item[] }): Item[] => items;

export interface PagedQuery<Item> extends Query<Item[]> {
  loadMore: () => void;
  isOfEarlierSearch: boolean;
}

type Write<E extends Endpoint> = UseMutationResult<ReplyOf<E>, Error, InputOf<E>>;

type ReplyOptions<E extends Endpoint, Data> = Omit<UseQueryOptions<ReplyOf<E>, Error, Data>, 'queryKey' | 'queryFn'>;

export function useReply<E extends Endpoint, Data = ReplyOf<E>>(
  endpoint: E,
  input: InputOf<E>,
  options?: ReplyOptions<E, Data>,
): Query<Data> {
  const { api } = useServices();
  return useQuery({ queryKey: cacheKeyOf(endpoint, input), queryFn: () => api.call(endpoint, input), ...options });
}

type ItemOf<E extends Endpoint> = ReplyOf<E> extends Page<infer Item> ? Item : never;

/** A list that follows `nextCursor`. The last results stay on screen while a new search loads. */
export function usePagedReply<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  onPage?: (page: ReplyOf<E>, requestedAt: number) => void,
): PagedQuery<ItemOf<E>> {
  const { api } = useServices();
  const { data, error, refetch, hasNextPage, fetchNextPage, isPlaceholderData } = useInfiniteQuery({
    queryKey: [...cacheKeyOf(endpoint, input), 'pages'],
    queryFn: async ({ pageParam: cursor }) => {
      const requestedAt = Date.now();
      const page = await api.call(endpoint, { ...input, query: { ...(input.query as object), cursor } });
      onPage?.(page, requestedAt);
      return page as Page<ItemOf<E>>;
    },
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
  });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  return {
    data: items,
    error,
    refetch,
    isOfEarlierSearch: isPlaceholderData,
    loadMore: () => hasNextPage && void fetchNextPage({ cancelRefetch: false }),
  };
}

/** A write. Once it succeeds, whatever shows the endpoint's topics is fetched again. */
export function useWrite<E extends Endpoint>(endpoint: E): Write<E> {
  const { api, replies } = useServices();
  return useMutation({
    mutationFn: (input: InputOf<E>) => api.call(endpoint, input),
    onSuccess: () => void refetchTopics(replies, endpoint.config.topics ?? []),
  });
}
