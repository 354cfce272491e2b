import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import type { Endpoint, InputOf, ReplyOf } from '@berlina/domain/core/endpoint';
import type { Language } from '@berlina/domain/core/language';
import { pathOf } from '@berlina/domain/core/path';
import { isProblemCode, Problem, problemReply } from '@berlina/domain/core/problem';

import type { NamedFile } from '@/device/files';

const TIME_OUT_MS = 15_000;

export type SessionLoss = 'signed_out' | 'access_removed';

interface ApiOptions {
  serverUrl: string;
  token: () => Promise<string | null>;
  language: () => Language;
  onContact: (reachable: boolean) => void;
  onSessionLost: (loss: SessionLoss, token: string) => void;
}

/** For a body that isn't JSON, or a call that is known to be long. */
export type CallOptions = Pick<AxiosRequestConfig, 'data' | 'headers' | 'timeout' | 'onUploadProgress'>;

/** Every failure is a `Problem`. An answer that isn't our own server's, such as a Wi-Fi login page, is `unreachable`. */
export interface Api {
  call: <E extends Endpoint>(endpoint: E, input: InputOf<E>, options?: CallOptions) => Promise<ReplyOf<E>>;
  /** Null when the reply would still be the one with this tag. */
  callIfChanged: <E extends Endpoint>(
    endpoint: E,
    input: InputOf<E>,
    etag?: string,
  ) => Promise<{ reply: ReplyOf<E>; etag: string } | null>;
  download: <E extends Endpoint>(
    endpoint: E,
    input: InputOf<E>,
    name: string,
    options?: CallOptions,
  ) => Promise<NamedFile>;
}

function problemIn({ data }: AxiosResponse): Problem | null {
  try {
    const body = data.byteLength === undefined ? data : JSON.parse(new TextDecoder().decode(data));
    const { code, fields, details } = problemReply.parse(body).error;
    return new Problem(isProblemCode(code) ? code : 'server_error', { fields, details });
  } catch {
    return null;
  }
}

function replyIn<E extends Endpoint>(endpoint: E, { data }: AxiosResponse): ReplyOf<E> {
  return endpoint.schema.response?.[200].parse(data) as ReplyOf<E>;
}

export function createApi({ serverUrl, token, language, onContact, onSessionLost }: ApiOptions): Api {
  const http = axios.create({ baseURL: `${serverUrl}/api`, timeout: TIME_OUT_MS, validateStatus: null });

  async function exchange<E extends Endpoint, Result>(
    endpoint: E,
    input: InputOf<E>,
    options: AxiosRequestConfig,
    read: (response: AxiosResponse) => Result,
  ): Promise<Result> {
    let bearer: string | null = null;
    let problem: Problem | null = null;
    try {
      if (endpoint.config.access !== 'public') bearer = await token();
      const response = await http.request({
        method: endpoint.method,
        url: pathOf(endpoint, input),
        data: input.body ?? (endpoint.method === 'GET' ? undefined : {}),
        ...options,
        headers: {
          // Shorter than axios's default. The server doesn't negotiate the media type.
          Accept: '*/*',
          'Accept-Language': language(),
          ...(bearer && { Authorization: `Bearer ${bearer}` }),
          ...options.headers,
        },
      });
      if (response.status < 400) {
        const result = read(response);
        onContact(true);
        return result;
      }
      problem = problemIn(response);
    } catch {
      // No answer, or one in a shape that our server never gives.
    }

    onContact(problem !== null);
    if (bearer && (problem?.code === 'signed_out' || problem?.code === 'access_removed'))
      onSessionLost(problem.code, bearer);
    throw problem ?? new Problem('unreachable');
  }

  return {
    call: (endpoint, input, options = {}) =>
      exchange(endpoint, input, options, (response) => replyIn(endpoint, response)),

    callIfChanged: (endpoint, input, etag) =>
      exchange(endpoint, input, { headers: { 'If-None-Match': etag } }, (response) =>
        response.status === 304 ? null : { reply: replyIn(endpoint, response), etag: String(response.headers.etag) },
      ),

    download: (endpoint, input, name, options) =>
      exchange(endpoint, input, { ...options, responseType: 'arraybuffer' }, ({ data, headers }) => {
        const [mediaType = ''] = String(headers['content-type']).split(';');
        if (mediaType === 'text/html') throw new Problem('unreachable');
        return { name, mediaType, bytes: data };
      }),
  };
}
