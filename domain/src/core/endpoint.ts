import { z } from 'zod';

/** Who may call: anyone, any active member, the office (owners included), or owners alone. */
export type Access = 'public' | 'member' | 'office' | 'owner';

export const topic = z.enum(['company', 'team', 'registries', 'jobs', 'positions', 'alerts', 'requests', 'billing']);
export type Topic = z.infer<typeof topic>;

export interface EndpointConfig {
  access: Access;
  /** What a GET shows or a write changes. After a write, every open screen that shows its topics fetches again. */
  topics?: readonly Topic[];
}

/** One call, described once for the server's route and the app's hook. A call that gives a file has no `response`. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  config: EndpointConfig;
  schema: { params?: z.ZodType; querystring?: z.ZodType; body?: z.ZodType; response?: { 200: z.ZodType } };
}

type Part<Schema, Key extends string, Name extends string> =
  Schema extends Record<Key, infer Shape extends z.ZodType>
    ? object extends z.input<Shape>
      ? Partial<Record<Name, z.input<Shape>>>
      : Record<Name, z.input<Shape>>
    : Partial<Record<Name, never>>;

export type InputOf<E extends Endpoint> = Part<E['schema'], 'params', 'params'> &
  Part<E['schema'], 'querystring', 'query'> &
  Part<E['schema'], 'body', 'body'>;

export type ReplyOf<E extends Endpoint> = E['schema'] extends { response: { 200: infer Reply extends z.ZodType } }
  ? z.output<Reply>
  : never;

export const byId = z.object({ id: z.guid() });
export const done = z.object({});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
