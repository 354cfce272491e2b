import type { InjectOptions } from 'fastify';

import type { Sample } from '../access/sample';
import { type IdsFor, mutationsOf } from './odd-values';
import { shapeOf } from './shapes';

// All that a schema refuses ends at the same check, so a share of it will do. Each thing that it lets through is sent.
const REFUSALS_PER_ONE_SENT = 9;

const BROKEN_BODIES = [
  ['application/json', '{"name": '],
  ['application/json', '['.repeat(20_000) + ']'.repeat(20_000)],
  ['application/x-www-form-urlencoded', 'name=%00&name=%ED%A0%80'],
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=b', '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut'],
  ['message/rfc822', 'From: \0 <\0@\0>\r\nSubject: =?x?B?\0?=\r\nDate: 1 Jan 275760\r\n\r\n\0'],
  ['image/png', ''],
  ['text/plain', '\0'],
];

/** A page is outside /api, and takes a form where the API takes JSON. */
export type Target = Sample & { isPage?: boolean };

export interface BadCall {
  field: string;
  odd: unknown;
  request: InjectOptions;
}

const urlOf = ({ endpoint, isPage }: Target) => (isPage ? endpoint.url : `/api${endpoint.url}`);
export const routeOf = (target: Target) => `${target.endpoint.method} ${urlOf(target)}`;

/** As a query or form carries it: as text, with a list as a repeated name. */
function asText(value: unknown) {
  if (value === undefined || Array.isArray(value)) return value;
  return typeof value === 'string' ? value : JSON.stringify(value);
}

const allAsText = (values: object) => Object.entries(values ?? {}).map(([name, value]) => [name, asText(value)]);

// Half a surrogate pair has no UTF-8, so it goes as the bytes that a careless encoder would give it.
const escape = (text: unknown) => String(text).split('\uD800').map(encodeURIComponent).join('%ED%A0%80');

const asForm = (values: object) =>
  allAsText(values)
    .flatMap(([name, value = []]) => [value].flat().map((each) => `${name}=${escape(each)}`))
    .join('&');

async function bodyOf({ input: { raw, body } = {}, isPage }: Target) {
  if (raw) {
    const encoded = new Response(raw);
    return [encoded.headers.get('content-type'), Buffer.from(await encoded.arrayBuffer())];
  }
  if (body === undefined) return [];
  return isPage ? ['application/x-www-form-urlencoded', asForm(body)] : ['application/json', JSON.stringify(body)];
}

async function requestFor(target: Target, body?: unknown[]): Promise<InjectOptions> {
  const { params, query } = target.input ?? {};
  const [type, payload] = body ?? (await bodyOf(target));
  return {
    method: target.endpoint.method,
    url: `${urlOf(target).replace(/:(\w+)/g, (_, name) => escape(asText(params?.[name])))}?${asForm(query)}`,
    headers: type ? { 'content-type': type } : {},
    payload,
  };
}

/** The sample as it is, then spoilt in every way that its endpoint's schemas suggest. */
export async function* badCallsFrom(target: Target, idsFor: IdsFor): AsyncGenerator<BadCall> {
  const { endpoint, input } = target;
  const { params, querystring: query, body } = endpoint.schema;
  let refusals = 0;
  yield { field: 'nothing', odd: null, request: await requestFor(target) };

  for (const [part, schema] of Object.entries({ params, query, body })) {
    if (!schema) continue;
    const isJson = part === 'body' && !target.isPage;
    const letThrough = new Set<string>();
    for (const { field, odd, value } of mutationsOf(shapeOf(schema), part, input?.[part], idsFor)) {
      if (field === part && !isJson) continue;
      const { success, data } = schema.safeParse(isJson ? value : Object.fromEntries(allAsText(value)));
      const asRead = JSON.stringify(data);
      if (success ? letThrough.has(asRead) : refusals++ % REFUSALS_PER_ONE_SENT > 0) continue;
      letThrough.add(asRead);
      yield { field, odd, request: await requestFor({ ...target, input: { ...input, [part]: value } }) };
    }
  }

  const [type, whole] = await bodyOf(target);
  if (!whole) return;
  const cutShort = [type, whole.slice(0, whole.length / 2)];
  const readsItsOwnBody = !body || endpoint.config.access === 'public';
  for (const odd of readsItsOwnBody ? [cutShort, ...BROKEN_BODIES] : [cutShort]) {
    yield { field: 'body', odd, request: await requestFor(target, odd) };
  }
}
