import { join } from 'sql-template-tag';

import { nameKey } from '@berlina/domain/registries/names';
import type { EntryValues } from '@berlina/domain/registries/schemas';

import { type Sql, sql } from '../../core/database';
import { UNIQUE_FIELDS } from './records';

// For a longer file, reading the whole registry is quicker than looking each row up.
const MAX_LOOKED_UP = 100;

/** A condition on `e` that every entry meets which one of these rows could match, so that a short file reads few. */
export function mayMatchOneOf(rows: EntryValues[]): Sql {
  if (rows.length > MAX_LOOKED_UP) return sql`true`;
  const keys = rows.flatMap((row) => [row.name, ...UNIQUE_FIELDS.map((field) => row[field])].filter(Boolean));
  const holdsKey = keys.map((key) => {
    // Beyond plain letters and digits, JavaScript and PostgreSQL fold text differently.
    const runs = nameKey(String(key)).match(/[a-z\d]+/g) ?? [];
    return join([sql`true`, ...runs.map((run) => sql`e.search_text like ${`%${run}%`}`)], ' and ');
  });
  return sql`(${join([sql`false`, ...holdsKey], ' or ')})`;
}
