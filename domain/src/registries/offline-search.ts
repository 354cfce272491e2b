import { fold } from '../core/fold';
import { type Entry, type EntryValues, titleOf } from './schemas';
import { allowsTypo, parseSearchTerms } from './search-terms';

/** The equivalents of the registry tables' `title_words`, `search_text` and `typo_keys` columns. */
interface SearchDocument {
  titleWords: string[];
  searchText: string;
  typoKeys: Set<string>;
}

interface SearchTerm {
  text: string;
  /** Empty if the term must match exactly. */
  typoKeys: string[];
}

const MATCH_RANKS = ['titlePrefix', 'wordPrefix', 'substring', 'typo'] as const;
type MatchRank = (typeof MATCH_RANKS)[number];

// Entries are immutable, so each is tokenised once rather than on every keystroke.
const documentCache = new WeakMap<EntryValues, SearchDocument>();

function splitWords(text: string | null | undefined): string[] {
  return fold(text ?? '').match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** The word, whole and less each one of its characters. Two words share a key when they are one typo apart. */
function listTypoKeys(word: string): string[] {
  return [word, ...word.split('').map((_, index) => word.slice(0, index) + word.slice(index + 1))];
}

function buildDocument(entry: EntryValues): SearchDocument {
  const { name, plate, model, category, town, email, pec, phone, vatNumber, taxCode, licenceNumber } = entry;
  const textFields = [name, plate, model, category, town];
  const identifierFields = [email, pec, phone, vatNumber, taxCode, licenceNumber];
  const typoTolerantWords = [...textFields, email?.split('@')[0]].flatMap(splitWords);
  return {
    titleWords: splitWords(titleOf(entry)),
    searchText: [...textFields, ...identifierFields].map((field) => splitWords(field).join('')).join(' '),
    typoKeys: new Set(typoTolerantWords.flatMap(listTypoKeys)),
  };
}

function getDocument(entry: EntryValues): SearchDocument {
  const document = documentCache.get(entry) ?? buildDocument(entry);
  documentCache.set(entry, document);
  return document;
}

function rankMatch({ titleWords, searchText, typoKeys }: SearchDocument, terms: SearchTerm[]): MatchRank | null {
  const matchesExactly = (term: SearchTerm): boolean => searchText.includes(term.text);
  const matchesWithTypo = (term: SearchTerm): boolean => term.typoKeys.some((key) => typoKeys.has(key));
  const startsTitleWord = (term: SearchTerm): boolean => titleWords.some((word) => word.startsWith(term.text));

  if (!terms.every((term) => matchesExactly(term) || matchesWithTypo(term))) return null;
  if (!terms.every(matchesExactly)) return 'typo';
  if (!terms.every(startsTitleWord)) return 'substring';
  return titleWords.join(' ').startsWith(terms.map(({ text }) => text).join(' ')) ? 'titlePrefix' : 'wordPrefix';
}

/** Searches cached `entries` by the server's rules. The best rank comes first, and each keeps the order of `entries`. */
export function searchOffline<Cached extends Entry>(entries: Cached[], q: string): Cached[] {
  if (!q) return entries;
  const terms = parseSearchTerms(fold(q)).map((text) => ({
    text,
    typoKeys: allowsTypo(text) ? listTypoKeys(text) : [],
  }));
  if (terms.length === 0) return [];

  const ranks = entries.map((entry) => rankMatch(getDocument(entry), terms));
  return MATCH_RANKS.flatMap((rank) => entries.filter((_, index) => ranks[index] === rank));
}
