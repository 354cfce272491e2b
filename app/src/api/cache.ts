import { QueryClient, type QueryKey } from '@tanstack/react-query';

import type { Endpoint, InputOf, Topic } from '@berlina/domain/core/endpoint';
import { pathOf } from '@berlina/domain/core/path';
import { MINUTE_MS } from '@berlina/domain/core/time';

export const FRESH_FOR_MS = MINUTE_MS;

export function createReplyCache(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Always try, since the device's own idea of being offline can be wrong. Live events keep replies fresh.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: FRESH_FOR_MS,
        gcTime: 30 * MINUTE_MS,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function cacheKeyOf<E extends Endpoint>(endpoint: E, input: InputOf<E>): QueryKey {
  return [endpoint.config.topics ?? [], endpoint.url, pathOf(endpoint, input)];
}

export function refetchTopics(cache: QueryClient, topics: readonly Topic[]): Promise<void> {
  return cache.invalidateQueries({
    predicate: ({ queryKey: [shown] }) => Array.isArray(shown) && topics.some((topic) => shown.includes(topic)),
  });
}
