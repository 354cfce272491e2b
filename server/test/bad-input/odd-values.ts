import { flatten, type Shape } from './shapes';

export const UNKNOWN_ID = '00000000-0000-0000-0000-000000000000';

const WRONG_TYPES = [undefined, null, true, 7, 'x', ['x', 'y'], { toString: 1 }];
const TEXTS = ['', 'a\0b', 'a\uD800b', `%_\\'"{$1,\u0001\u202E`, 'x'.repeat(100_001)];
const NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308, Number.MIN_VALUE];
const DAYS = ['0000-01-01', '2000-01-01', '2027-02-30', '2099-12-31', '9999-12-31'];
const DATES = [
  ...DAYS.flatMap((day) => [day.slice(0, 7), day, `${day}T00:00:00+23:59`, `${day}T23:59:59-23:59`]),
  // In Rome the first never comes, and the second comes twice.
  ...['2027-03-28T02:30', '2027-10-31T02:30', `2027-01-14T10:40:00.${'1'.repeat(500)}Z`, '23:59', '24:00'],
];

/** A sort key of each kind that a list has, holding each value that could upset the database. */
const CURSORS = [UNKNOWN_ID, -(2 ** 52), 'a\0b', '0000-01-01T00:00:00Z', `2027-01-14T10:40:00.${'1'.repeat(500)}Z`]
  .flatMap((value) => [value, { id: value }, [value, UNKNOWN_ID], [0, value, UNKNOWN_ID]])
  .map((sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url'));

/** Three bytes a character, and too varied to compress. */
const denseText = (length: number) =>
  Array.from({ length }, (_, index) => String.fromCharCode(0x4e00 + ((index * 7919) % 20_000))).join('');

/** Ids to try in place of this one. */
export type IdsFor = (current: unknown) => string[];

function oddValues(shape: Shape, field: string, current: unknown, idsFor: IdsFor): unknown[] {
  const { type, format, maxLength, maxItems = 0, minimum = 0, maximum = 0 } = shape;
  if (field.endsWith('.cursor')) return [...TEXTS, ...CURSORS];
  if (shape.enum) return [...shape.enum, 'constructor'];
  if (format === 'uuid') return [...TEXTS, ...idsFor(current)];
  if (maxLength) return [...TEXTS, denseText(maxLength), denseText(maxLength + 1)];
  if (type === 'string') return shape.pattern ? [...TEXTS, ...DATES] : TEXTS;
  if (type === 'number' || type === 'integer') return [...NUMBERS, minimum, maximum, maximum + 1];
  if (type === 'array') return [0, maxItems, maxItems + 1].map((length) => Array(length).fill(current?.[0] ?? 'x'));
  return [false];
}

interface Mutation {
  field: string;
  odd: unknown;
  /** The whole value, with `odd` in that field. */
  value: unknown;
}

/** The value again and again, each time with something odd in one of the fields that its schema has. */
export function* mutationsOf(given: Shape, field: string, current: unknown, idsFor: IdsFor): Generator<Mutation> {
  const shape = flatten(given);
  for (const odd of new Set([...WRONG_TYPES, ...oddValues(shape, field, current, idsFor)])) {
    if (odd !== current) yield { field, odd, value: odd };
  }
  for (const [key, inner] of Object.entries(shape.properties ?? {})) {
    for (const mutation of mutationsOf(inner, `${field}.${key}`, current?.[key], idsFor)) {
      yield { ...mutation, value: { ...current, [key]: mutation.value } };
    }
  }
  if (!shape.items) return;
  for (const mutation of mutationsOf(shape.items, `${field}.0`, current?.[0], idsFor)) {
    yield { ...mutation, value: [mutation.value] };
  }
}
