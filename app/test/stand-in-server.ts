import type { AxiosAdapter } from 'axios';

import type { Endpoint, ReplyOf } from '@berlina/domain/core/endpoint';
import { Problem } from '@berlina/domain/core/problem';

interface Received {
  params: Record<string, string>;
  query: Record<string, string>;
  body: unknown;
}

/** An in-memory server that answers from the endpoints' own schemas. It holds data, and none of the rules. */
export function createStandInServer() {
  const routes: { endpoint: Endpoint; answer: (call: Received) => unknown; received: Received[] }[] = [];
  const state = { reachable: true };

  function respond(method: string, address: URL, data: unknown) {
    for (const { endpoint, answer, received } of routes) {
      const match = new RegExp(`^${endpoint.url.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(address.pathname);
      if (!match || endpoint.method !== method) continue;
      const body = endpoint.schema.body?.parse(JSON.parse(String(data)));
      const call = { params: { ...match.groups }, query: Object.fromEntries(address.searchParams), body };
      received.push(call);
      return endpoint.schema.response?.[200].parse(answer(call));
    }
    throw new Problem('not_found');
  }

  const adapter: AxiosAdapter = async (config) => {
    if (!state.reachable) throw new Error('Network Error');
    const response = { config, headers: {}, statusText: '' };
    try {
      return {
        ...response,
        status: 200,
        data: respond(config.method.toUpperCase(), new URL(config.url, config.baseURL), config.data),
      };
    } catch (error) {
      if (error instanceof Problem) return { ...response, status: error.status, data: error.toReply('en') };
      console.error(`The stand-in could not answer ${config.url}`, error);
      throw error;
    }
  };

  return {
    adapter,
    state,
    /** Sets an endpoint's reply, or a function that gives it or throws a Problem. Gives the calls that it receives. */
    answer<E extends Endpoint>(endpoint: E, reply: ReplyOf<E> | ((call: Received) => ReplyOf<E>)) {
      const received: Received[] = [];
      routes.unshift({ endpoint, received, answer: typeof reply === 'function' ? reply : () => reply });
      return received;
    },
  };
}
