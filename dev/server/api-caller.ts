import type { Endpoint, InputOf, ReplyOf } from '@berlina/domain/core/endpoint';
import { pathOf } from '@berlina/domain/core/path';
import type { ProblemReply } from '@berlina/domain/core/problem';

/** `raw` is a body that isn't JSON: a FormData, or a Blob with its type. */
export type CallInput<E extends Endpoint> = Partial<InputOf<E>> & {
  raw?: FormData | Blob;
  headers?: Record<string, string>;
};

export interface ApiCaller {
  send: <E extends Endpoint>(endpoint: E, input?: CallInput<E>) => Promise<Response>;
  /** The reply of a call that must succeed. */
  call: <E extends Endpoint>(endpoint: E, input?: CallInput<E>) => Promise<ReplyOf<E>>;
  /** The status and error of a call that should fail. */
  refusal: <E extends Endpoint>(
    endpoint: E,
    input?: CallInput<E>,
  ) => Promise<{ status: number } & ProblemReply['error']>;
}

/** Calls the API over HTTP, as whoever holds the token. */
export function apiCaller(serverUrl: string, token?: string): ApiCaller {
  const send: ApiCaller['send'] = (endpoint, input) =>
    fetch(`${serverUrl}/api${pathOf(endpoint, input)}`, {
      method: endpoint.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(input?.body !== undefined && { 'content-type': 'application/json' }),
        ...input?.headers,
      },
      body: input?.raw ?? JSON.stringify(input?.body),
    });

  return {
    send,
    call: async (endpoint, input) => {
      const response = await send(endpoint, input);
      if (!response.ok)
        throw new Error(`${endpoint.method} ${endpoint.url}: ${response.status} ${await response.text()}`);
      return (await response.json()) as ReplyOf<typeof endpoint>;
    },
    refusal: async (endpoint, input) => {
      const response = await send(endpoint, input);
      return { status: response.status, ...((await response.json()) as ProblemReply).error };
    },
  };
}
