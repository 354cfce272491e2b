import { anyOf, exactly, matchesOf, pattern } from '../patterns';
import { MONTH, WEEKDAYS } from '../vocabulary/calendar';
import { CUES } from '../vocabulary/cues';
import { ADULTS, EQUIPMENT, PEOPLE, TITLE } from '../vocabulary/people';
import {
  HUB,
  KNOWN_HUB,
  LINKED_NAME,
  NAME_LINK,
  PLAIN_WORD,
  PREMISES,
  STREET,
  STREET_SUFFIX,
  TRAILING_VENUE,
  VENUE,
} from '../vocabulary/places';
import { TOWN } from '../vocabulary/towns';

interface Word {
  folded: string;
  end: number;
  kind: 'street' | 'venue' | 'hub' | 'name' | 'number' | 'link' | 'plain' | 'unknown';
  /** The text from this word on. */
  rest: string;
}

const REACH = 160;
const WORD = pattern`(?:${STREET}|${VENUE}|${KNOWN_HUB})(?![a-z'])|(?:st|ss|[a-z])\.(?= ?[a-z])|(?:d|l|de|un|[a-z]{1,2}ll)'|\d{1,5}(?:/?[a-z]\b|/\d{1,3}|[a-z]{2,9})?|[a-zß-ž][a-zß-ž\d]{0,30}(?:['-][a-z]{1,20}){0,3}'?|[^ ]`;
const A_STREET = exactly(STREET);
const A_TOWN = exactly(TOWN);
const KINDS = [
  ['street', A_STREET],
  ['venue', exactly(VENUE)],
  ['hub', exactly(anyOf`${KNOWN_HUB}, t[1-5]`)],
  ['name', A_TOWN],
  ['link', exactly(NAME_LINK)],
  ['number', /^\d{1,5}(?:\/?[a-z]|\/\d{1,3})?$/],
  [
    'plain',
    exactly(
      anyOf`${PLAIN_WORD}, ${TITLE}, ${WEEKDAYS.join('|')}, ${CUES.collect}, ${CUES.carry}, ${CUES.arrive}, ${CUES.carrier}, ${CUES.stay}, (?!casa|studio)${PREMISES}, ${CUES.leave}, [^a-zß-ž].{0,15}`,
    ),
  ],
] as const;
const COUNT = pattern`^\d{1,5} ?(?:${PEOPLE}|${ADULTS}|${EQUIPMENT})\b(?![ :]{1,2}[\d§])`;
const NUMBERED_STREET = pattern`^\d{1,4}[a-z]?,? (?:(?:[a-z']{2,15} ){1,3}${STREET_SUFFIX}|${STREET})\b`;
const LINKED = pattern`^${LINKED_NAME}\b`;
const NAMES_NOTHING = exactly(anyOf`${PREMISES}, ${MONTH}, t[1-5]`);
const FOLLOWS_ITS_NAME = exactly(TRAILING_VENUE);
const A_HUB = exactly(HUB);
const ARTICLE = /^(?:il|lo|la|le|i|l'|the)$/;

function wordsFrom(text: string, visible: string, from: number): Word[] {
  const stretch = visible.slice(from, from + REACH);
  return matchesOf(WORD, stretch).map(({ text: folded, start, end }) => {
    const unlisted = /\p{Lu}/u.test(text.charAt(from + start)) ? 'name' : 'unknown';
    const isHotelsName = unlisted === 'name' && stretch.endsWith('hotel ', start) && A_STREET.test(folded);
    const kind = isHotelsName ? 'name' : (KINDS.find(([, words]) => words.test(folded))?.[0] ?? unlisted);
    return { folded, end: from + end, kind, rest: stretch.slice(start) };
  });
}

function isAmong(word: Word | undefined, ...kinds: Word['kind'][]): boolean {
  return word !== undefined && kinds.includes(word.kind);
}

/** The length of "(FCO)" or "(Via Roma 4)", and 0 for any other remark. */
function bracketedAddress(words: Word[]): number {
  const inside = words.slice(
    1,
    Math.max(
      0,
      words.findIndex((word) => word.folded === ')'),
    ),
  );
  const isAddress = isAmong(inside[0], 'street', 'venue')
    ? inside.every((word) => word.kind !== 'plain' || word.folded === ',')
    : inside.length > 0 && inside.every((word) => isAmong(word, 'name', 'hub', 'venue'));
  return isAddress ? inside.length + 2 : 0;
}

/** How many of the coming words still belong to the place. */
function wordsToAdd(taken: Word[], coming: Word[], isDestinationAhead: boolean): number {
  const [word, next] = coming;
  const last = taken.at(-1);
  if (!word || !last) return 0;
  const hasStreet = taken.some((each) => each.kind === 'street');
  const isHub =
    taken[0]?.folded !== 'hotel' && !isAmong(taken[0], 'street') && taken.some((each) => A_HUB.test(each.folded));
  // People who type without capitals still put a name after "via" or "hotel".
  const head = taken.findLast((each) => !isAmong(each, 'unknown', 'link'));
  const awaitsName =
    isAmong(head, 'street') ||
    (isAmong(head, 'venue') &&
      !FOLLOWS_ITS_NAME.test(head?.folded ?? '') &&
      !taken.some((each) => isAmong(each, 'name', 'hub')));
  const startsName = isAmong(next, 'name', 'hub');

  if (/^(?:train|bus|ferry|main|international|city) /.test(word.rest) && isAmong(next, 'venue')) return 2;
  if (isAmong(word, 'name', 'hub', 'venue')) return last.kind === 'number' && hasStreet && word.kind !== 'name' ? 0 : 1;
  if (word.kind === 'street') return isAmong(next, 'name', 'hub', 'link', 'unknown', 'number') ? 1 : 0;
  if (word.kind === 'unknown') return awaitsName && taken.slice(-3).some((each) => each === head) ? 1 : 0;
  if (word.kind === 'link' && next?.kind === 'link' && isAmong(coming[2], 'name')) return 3;
  if (word.kind === 'link')
    return startsName || isAmong(next, 'venue', 'street') || (awaitsName && isAmong(next, 'unknown')) ? 2 : 0;
  if (word.kind === 'number')
    return !COUNT.test(word.rest) &&
      (hasStreet || last.kind === 'venue') &&
      (last.kind !== 'number' || word.folded.length === 5)
      ? 1
      : 0;
  if (LINKED.test(last.rest) || (awaitsName && ARTICLE.test(word.folded))) return startsName ? 2 : 0;
  if (word.folded === '(') return bracketedAddress(coming);
  if (word.folded === ',') {
    if (taken.every((each) => each.kind === 'venue')) return 0;
    if (next?.kind === 'number')
      return !COUNT.test(next.rest) && (next.folded.length === 5 || (hasStreet && last.kind !== 'number')) ? 2 : 0;
    if (isHub && !hasStreet) return /^(?:terminal|t\d|molo)$/.test(next?.folded ?? '') ? 2 : 0;
    return isAmong(next, 'name') ||
      (isAmong(next, 'street', 'venue') && (!hasStreet || (next?.kind === 'venue' && last.kind !== 'number')))
      ? 2
      : 0;
  }
  if (/^(?:in|on|at|-)$/.test(word.folded) && isAmong(next, 'street')) return hasStreet || isHub ? 0 : 2;

  const givesTown = word.folded === 'in' || (/^ad?$/.test(word.folded) && !isDestinationAhead);
  const isNamedHub = isHub && taken.some((each) => each.kind !== 'venue');
  return !isNamedHub && !NAMES_NOTHING.test(last.folded) && givesTown && isAmong(next, 'name') ? 2 : 0;
}

export interface PlaceName {
  end: number;
  /** A street, a venue or an airport, where a bare name could also be a person's or a firm's. */
  isCertain: boolean;
  isTown: boolean;
}

/** The place whose name starts at `from`, if one does. After "da", an "a" opens the destination and not the town. */
export function placeNameAt(
  text: string,
  visible: string,
  from: number,
  isDestinationAhead: boolean,
): PlaceName | undefined {
  const words = wordsFrom(text, visible, from);
  const isNumbered = NUMBERED_STREET.test(words[0]?.rest ?? '');
  const hasArticle =
    ARTICLE.test(words[0]?.folded ?? '') && /^(?!I )\p{Lu}\p{Ll}{0,2}[ '’]\p{Lu}/u.test(text.slice(from, from + 5));
  const isBeforeStreet = isAmong(words[0], 'unknown') && isAmong(words[1], 'street');
  if (!isNumbered && !hasArticle && !isBeforeStreet && !isAmong(words[0], 'street', 'venue', 'hub', 'name'))
    return undefined;

  let length = 0;
  for (let more = 1; more > 0; more = wordsToAdd(words.slice(0, length), words.slice(length), isDestinationAhead))
    length += more;
  const taken = words.slice(0, length);
  if (
    !taken.some(
      (word) =>
        isAmong(word, 'name', 'hub', 'unknown') && (!NAMES_NOTHING.test(word.folded) || isAmong(words[0], 'street')),
    )
  )
    return undefined;
  return {
    end: taken.at(-1)?.end ?? from,
    isTown: taken.some((word) => A_TOWN.test(word.folded)),
    isCertain: isNumbered || taken.some((word) => isAmong(word, 'street', 'venue', 'hub')),
  };
}
