import { type Sql, sql } from './database';

/** A LIKE pattern for folded text that holds the search. Its wildcards count as plain characters. */
export function containing(q: string): Sql {
  return sql`'%' || regexp_replace(fold(${q}), '[\\\\%_]', '\\\\\\&', 'g') || '%'`;
}
