import { type Db, type Sql, sql } from '../core/database';

const FEW = 1000;

/** A shorter word has no trigram to look up. */
export const isIndexed = (word: string): boolean => word.replace(/[^\p{L}\p{N}]/gu, '').length >= 3;

/** A condition on a search text. Offered a word that it can't look up, the index would be read from end to end. */
export function textHolds(text: Sql, word: string): Sql {
  return isIndexed(word)
    ? sql`${text} like '%' || squash(${word}) || '%'`
    : sql`strpos(${text}, nullif(squash(${word}), '')) > 0`;
}

/** A condition on `named`. An entry's search text is indexed, and begins with its name. */
export function nameHolds(companyId: string, word: string): Sql {
  return sql`named.company_id = ${companyId} and ${textHolds(sql`named.search_text`, word)}
    and ${textHolds(sql`split_part(named.search_text, ' ', 1)`, word)}`;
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
