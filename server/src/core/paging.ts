import type { z } from 'zod';

import type { Page } from '@berlina/domain/core/endpoint';
import { Problem } from '@berlina/domain/core/problem';

export function wholeList<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

/** A page from a query that asked for `limit + 1` rows. `sortKeyOf` is what the next query continues after. */
export function pageFrom<Item>(rows: Item[], limit: number, sortKeyOf: (last: Item) => unknown): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  const nextCursor = last ? Buffer.from(JSON.stringify(sortKeyOf(last))).toString('base64url') : null;
  return { items: rows.slice(0, limit), nextCursor };
}

export function readCursor<SortKey>(cursor: string | undefined, sortKey: z.ZodType<SortKey>): SortKey | undefined {
  if (!cursor) return undefined;
  try {
    return sortKey.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Problem('malformed', { field: 'cursor' });
  }
}
