import { type Db, type Sql, sql } from '../core/database';

const FEW = 1000;

export const patternFor = (word: string): Sql => sql`'%' || nullif(squash(${word}), '') || '%'`;

/** A condition on `named`. An entry's search text is indexed, and begins with its name. */
export function nameHolds(companyId: string, word: string): Sql {
  return sql`named.company_id = ${companyId} and named.search_text like ${patternFor(word)}
    and split_part(named.search_text, ' ', 1) like ${patternFor(word)}`;
}

/**
 * A condition that `column` is among the ids that a query gives. A few are spelt out, so that the planner can tell a
 * rare word, which it looks up in the indexes, from a common one, for which it reads in order until the page is full.
 */
export async function isAmong(db: Db, column: Sql, query: Sql): Promise<Sql> {
  const { ids } = await db.one<{ ids: string[] }>(sql`select array(${query} limit ${FEW + 1}) as ids`);
  return ids.length > FEW
    ? sql`exists (select from (${query}) found (id) where found.id = ${column})`
    : sql`${column} = any(${ids})`;
}

export function isClientNamed(db: Db, companyId: string, column: Sql, word: string): Promise<Sql> {
  return isAmong(db, column, sql`select id from clients named where ${nameHolds(companyId, word)}`);
}
