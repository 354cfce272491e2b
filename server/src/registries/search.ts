import { join } from 'sql-template-tag';
import { z } from 'zod';

import type { Page } from '@berlina/domain/core/endpoint';
import { id } from '@berlina/domain/core/fields';
import type { Entry, RegistrySearch } from '@berlina/domain/registries/schemas';
import { allowsTypo, parseSearchTerms } from '@berlina/domain/registries/search-terms';

import { type Db, empty, type Sql, sql } from '../core/database';
import { pageFrom, readCursor } from '../core/paging';
import { textHolds } from './named';
import { selectEntries, type Shelf, type SortedEntry } from './sql';

const position = z.tuple([z.int().min(0), z.string().regex(/^[^\0]*$/), id]);

const holds = (word: string): Sql => textHolds(sql`e.search_text`, word);
const startsATitleWord = (word: string): Sql => sql`e.title_words like '%' || spaced_words(${word}) || '%'`;
const nearlyHolds = (word: string): Sql =>
  allowsTypo(word) ? sql`(${holds(word)} or e.typo_keys && typo_keys(${word}))` : holds(word);

/** A condition on `e`: it holds every word of the text, give or take a typo in each. */
export function resembles(text: string): Sql {
  const words = parseSearchTerms(text);
  return words.length > 0 ? join(words.map(nearlyHolds), ' and ') : sql`false`;
}

interface Rank {
  condition: Sql;
  /** Few entries match, however many the planner expects. */
  isRare?: boolean;
}

/** Conditions on `e` that share no entry, from the best kind of match to the loosest. */
function ranksFor(q: string, isLongList: boolean): Rank[] {
  const words = parseSearchTerms(q);
  if (words.length === 0) return q ? [] : [{ condition: sql`true` }];

  const holdsAll = join(words.map(holds), ' and ');
  const startsTitle = sql`e.title_words like spaced_words(${q}) || '%'`;
  const startsWords = join(words.map(startsATitleWord), ' and ');
  const isRare = words.length > 1;
  const exact = [
    { condition: sql`${holdsAll} and ${startsTitle}` },
    { condition: sql`${holdsAll} and not ${startsTitle} and ${startsWords}`, isRare },
    { condition: sql`${holdsAll} and not ${startsTitle} and not (${startsWords})`, isRare },
  ];
  // Inside a word, two characters match nearly anything, and only reading every entry could find them.
  if (isLongList && /^[a-z\d]{1,2}$/i.test(q)) return exact.slice(0, 2);

  const mistyped = { condition: sql`${resembles(q)} and not (${holdsAll})`, isRare: true };
  return words.some(allowsTypo) ? [...exact, mistyped] : exact;
}

function narrowedRanks({ registry }: Shelf, { q, clientId, firstOfClientId }: RegistrySearch): Rank[] {
  const ranks = ranksFor(q, registry === 'clients' || registry === 'passengers');
  const owner = clientId ?? firstOfClientId;
  if (registry !== 'passengers' || !owner) return ranks;
  const within = (group: Sql): Rank[] =>
    ranks.map((rank) => ({ ...rank, condition: sql`${rank.condition} and ${group}` }));
  const own = within(sql`e.client_id = ${owner}`);
  return clientId ? own : [...own, ...within(sql`e.client_id is distinct from ${owner}`)];
}

/** Reads rank after rank, each in alphabetical order, only until the page is full. So a common word costs no more than a rare one. */
export async function searchEntries(db: Db, shelf: Shelf, search: RegistrySearch): Promise<Page<Entry>> {
  const [firstRank = 0, afterTitle, afterId] = readCursor(search.cursor, position) ?? [];
  const found: (SortedEntry & { rank: number })[] = [];

  for (const [rank, { condition, isRare }] of narrowedRanks(shelf, search).entries()) {
    if (rank < firstRank || found.length > search.limit) continue;
    const after = afterId && rank === firstRank ? sql`and (e.title_words, e.id) > (${afterTitle}, ${afterId})` : empty;
    // An order that no index gives makes the planner find the few and sort them, rather than walk the whole alphabet.
    const title = isRare ? sql`e.title_words || ''` : sql`e.title_words`;
    const rows = await db.all<SortedEntry>(
      selectEntries(
        shelf,
        sql`e.archived = ${search.show === 'archived'} and ${condition} ${after}
          order by ${title}, e.id limit ${search.limit + 1 - found.length}`,
      ),
    );
    found.push(...rows.map((row) => ({ ...row, rank })));
  }
  return pageFrom(found, search.limit, (last) => [last.rank, last.titleWords, last.id]);
}
