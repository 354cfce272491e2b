import type { Endpoint, InputOf } from '@berlina/domain/core/endpoint';
import { getRequest, getRequestSummary, listRequests } from '@berlina/domain/requests/endpoints';
import type { BookingRequest, bookingRequest, RequestSummary, Tray } from '@berlina/domain/requests/schemas';

import { useServices } from '@/hooks/use-services';

import { cacheKeyOf, refetchTopics } from './cache';
import type { CallOptions } from './client';
import { type PagedQuery, type Query, usePagedReply, useReply } from './hooks';

export function useRequests(status: Tray, q = ''): PagedQuery<BookingRequest> {
  return usePagedReply(listRequests, { query: { status, q } });
}

export function useRequestSummary(): RequestSummary | undefined {
  return useReply(getRequestSummary, {}).data;
}

/** A pending request opens at once from the list's copy, which lacks only the end of a long message. */
export function useRequest(id: string): Query<BookingRequest> {
  const { data, error, refetch } = useReply(getRequest, { params: { id } });
  const listed = useRequests('pending').data?.find((request) => request.id === id);
  return { data: data ?? listed, error, refetch };
}

type GivesRequest = Endpoint & { schema: { response: { 200: typeof bookingRequest } } };

/** A write whose reply shows at once, so that no screen offers Confirm again while it fetches. */
export function useRequestWrite<E extends GivesRequest>(
  endpoint: E,
): (input: InputOf<E>, options?: CallOptions) => Promise<BookingRequest> {
  const { api, replies } = useServices();
  return async (input, options) => {
    const request = (await api.call(endpoint, input, options)) as BookingRequest;
    replies.setQueryData(cacheKeyOf(getRequest, { params: { id: request.id } }), request);
    void refetchTopics(replies, endpoint.config.topics ?? []);
    return request;
  };
}
