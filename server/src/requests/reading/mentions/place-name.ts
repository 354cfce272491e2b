import { anyOf, exactly, pattern, wordIn } from '../patterns';
import { MONTH } from '../vocabulary/calendar';
import { ADULTS, EQUIPMENT, PEOPLE } from '../vocabulary/people';
import {
  AT,
  DOOR,
  HOTEL_BRAND,
  HUB,
  LINKED_NAME,
  LODGING,
  PREMISES,
  STREET,
  STREET_SUFFIX,
  TO,
  TRAILING_VENUE,
} from '../vocabulary/places';
import { TOWN, TOWN_PREFIX } from '../vocabulary/towns';
import { isAmong, type Word, wordsFrom } from './place-words';

export interface PlaceName {
  end: number;
  /** A street, a venue or an airport, where a bare name could also be a person's or a firm's. */
  isCertain: boolean;
  isTown: boolean;
  /** The name seems to go on, in words that can't be told from the rest of the sentence. */
  isCutShort: boolean;
  /** A single unlisted word ends the sentence after it, and may be part of the name: "Monza Circuit paddock". */
  hasTrailingWord: boolean;
}

/** What the words taken so far amount to. */
interface SoFar {
  words: Word[];
  last: Word;
  hasStreet: boolean;
  isHub: boolean;
  /** Nothing but "the airport" or "hotel". */
  isUnnamed: boolean;
  /** People who type without capitals still put a name after "via" or "hotel". */
  awaitsName: boolean;
}

const COUNT = pattern`^(?:nr?[.°]{0,2} ?)?\d{1,5} ?(?:${PEOPLE}|${ADULTS}|${EQUIPMENT})\b(?![ :]{1,2}[\d§])`;
const ENDS_ADDRESS = pattern`^\d{1,3}(?:/?[a-z])?(?:[,.)](?!\d)|\n|$| (?:${TO}|${AT})\b)`;
const NUMBERED_STREET = pattern`^\d{1,4}[a-z]?,? (?:(?:[a-z']{2,15} ){1,3}${STREET_SUFFIX}|${STREET})\b`;
const DESCRIBES_VENUE = /^(?:train|bus|ferry|main|international|city|private|cargo) /;
const LINKED = pattern`^${LINKED_NAME}\b`;
/** "Casa al Pino" is a name, and "casa al Duomo" two places. */
const LINKED_HOUSE = pattern`^(?:casa|palazzo|${LODGING}) (?:al|alla|alle|ai|agli) `;
const NAMES_NOTHING = exactly(anyOf`${PREMISES}, ${MONTH}, t[1-5]`);
const FOLLOWS_ITS_NAME = exactly(TRAILING_VENUE);
const A_HUB = exactly(HUB);
const OPENS_ADDRESS = pattern`^(?:${STREET}|${LODGING}) `;
const A_HOTEL_BRAND = wordIn(HOTEL_BRAND);
const A_TOWN = exactly(TOWN);
const OPENS_TOWN = exactly(TOWN_PREFIX);
const ARTICLE = /^(?:il|lo|la|le|i|l'|the)$/;
const CAPITALISED_ARTICLE = /^(?!I )\p{Lu}\p{Ll}{0,2}[ '’]\p{Lu}/u;
const GOES_ON = /^(?: \p{Lu}[\p{L}'’]{0,20}| d['’]\p{L}{2,20}){1,3},? \d{1,3}[,.](?!\d)/u;
/** "Berth 14", "Ingresso Nord": where in a large place. */
const NAMED_DOOR = pattern`^(?:${DOOR}|varco|ingresso|entrance|berth|banchina|pontile|padiglione|pavilion|hall) `;
/** "The Uffizi entrance". */
const TRAILING_DOOR = /^(?:entrance|gate|door|bay|reception(?! (?:is|at|will)))\b/;
/** Followed by a name even where nothing has a capital letter. */
const NAME_PREFIX = /^(?:san|sant[ao]|porta|ponte|monte)$/;
/** "Vico Equense", "Borgo Egnazia": a street of its own may follow. */
const MAY_NAME_TOWN = /^(?:vico|borgo|riva|loc|fraz|contrada)/;
/** After "Via Po 2 -": a postcode, or a town that the destination still follows. */
const ENDS_WITH_TOWN = pattern`^(?:\d{5}\b|${TOWN},? (?:ed?|and|to|con|ad?|al|all[oa']|fino)\b)`;
/** A German street, or a district of Venice. */
const ONE_WORD_STREET = /(?:stra(?:ss|ß)e|gasse|platz|weg|cannaregio|dorsoduro|giudecca)$/;
const POSTCODE = /^\d{5}$/;

function soFar(words: Word[], last: Word): SoFar {
  const head = words.findLast((word) => !isAmong(word, 'unknown', 'link'));
  const isLeadingVenue =
    head?.kind === 'venue' &&
    !FOLLOWS_ITS_NAME.test(head.folded) &&
    !words.some((word) => isAmong(word, 'name', 'hub'));
  return {
    words,
    last,
    hasStreet: words.some((word) => word.kind === 'street'),
    isHub: !OPENS_ADDRESS.test(words[0]?.rest ?? '') && words.some((word) => A_HUB.test(word.folded)),
    isUnnamed: words.every((word) => word.kind === 'venue'),
    awaitsName: isAmong(head, 'street') || isLeadingVenue,
  };
}

// Each function below says how many of the coming words still belong to the place.

function link({ awaitsName }: SoFar, [, next, third]: Word[]): number {
  if (isAmong(next, 'link') && isAmong(third, 'name')) return 3;
  return isAmong(next, 'name', 'hub', 'venue', 'street') || (awaitsName && isAmong(next, 'unknown')) ? 2 : 0;
}

function houseNumber({ words, last, hasStreet, isHub }: SoFar, number: Word): number {
  if (number.folded.startsWith('km')) return hasStreet ? 1 : 0;
  if (COUNT.test(number.rest) || (last.kind === 'number' && !POSTCODE.test(number.folded))) return 0;
  const endsUnlistedStreet =
    ONE_WORD_STREET.test(last.folded) || (words.length > 1 && !isHub && ENDS_ADDRESS.test(number.rest));
  return hasStreet || last.kind === 'venue' || endsUnlistedStreet ? 1 : 0;
}

/** "(FCO)" or "(Via Roma 4)", and no other remark. */
function bracketedAddress(coming: Word[]): number {
  const closing = coming.findIndex((word) => word.folded === ')');
  const inside = coming.slice(1, Math.max(0, closing));
  const isAddress =
    isAmong(inside[0], 'street', 'venue') || NAMED_DOOR.test(inside[0]?.rest ?? '')
      ? inside.slice(1).every((word) => word.kind !== 'plain' || word.folded === ',')
      : inside.length > 0 && inside.every((word) => isAmong(word, 'name', 'hub', 'venue'));
  return isAddress ? closing + 1 : 0;
}

function afterComma({ words, last, hasStreet, isHub, isUnnamed }: SoFar, [, next, third]: Word[]): number {
  if (!next || (isUnnamed && !(last.isCapitalised && !NAMES_NOTHING.test(last.folded) && next.kind === 'street')))
    return 0;
  const awaitsNumber = hasStreet && last.kind !== 'number';
  if (next.kind === 'number') return !COUNT.test(next.rest) && (POSTCODE.test(next.folded) || awaitsNumber) ? 2 : 0;
  if (NAMED_DOOR.test(next.rest) && isAmong(third, 'name', 'number')) return 3;
  if (isHub && !hasStreet) return /^(?:terminal|t\d|molo|varco)$/.test(next.folded) ? 2 : 0;
  if (next.isCapitalised && /^(?:la|le|l')$/.test(next.folded) && isAmong(third, 'name')) return 3;
  if (next.kind === 'name' || (next.isCapitalised && OPENS_TOWN.test(next.folded))) return 2;
  const onlyDescribes = next.kind === 'venue' && !next.isCapitalised && !A_HUB.test(next.folded);
  if (onlyDescribes && !isAmong(third, 'name', 'hub', 'venue', 'link')) return 0;
  return (isAmong(next, 'street', 'venue') && !hasStreet) ||
    (awaitsNumber && (next.kind === 'venue' || (next.kind === 'street' && MAY_NAME_TOWN.test(words[0]?.folded ?? ''))))
    ? 2
    : 0;
}

/** "Hotel Aurora in Via Po", "Via Po 2 in Asti". */
function whereItIs(place: SoFar, word: Word, next: Word | undefined, isDestinationAhead: boolean): number {
  if (/^(?:in|on|at|-)$/.test(word.folded) && isAmong(next, 'street')) return place.hasStreet || place.isHub ? 0 : 2;
  if (word.folded === '-' && place.hasStreet && ENDS_WITH_TOWN.test(next?.rest ?? '')) return 2;
  const givesTown =
    word.folded === 'in' ||
    (word.folded === 'at' && place.words.some(({ kind }) => kind === 'venue')) ||
    (/^(?:ad?|al|alla|all')$/.test(word.folded) && !isDestinationAhead);
  const needsTown =
    (!place.isHub || place.isUnnamed || (place.last.kind === 'venue' && word.folded === 'in')) &&
    !NAMES_NOTHING.test(place.last.folded);
  return givesTown && needsTown && isAmong(next, 'name') && !NAMES_NOTHING.test(next?.folded ?? '') ? 2 : 0;
}

function wordsToAdd(taken: Word[], coming: Word[], isDestinationAhead: boolean): number {
  const [word, next] = coming;
  const last = taken.at(-1);
  if (!word || !last) return 0;
  const place = soFar(taken, last);

  if (DESCRIBES_VENUE.test(word.rest) && isAmong(next, 'venue')) return 2;
  if (NAMED_DOOR.test(word.rest) && !place.isHub && !place.isUnnamed && isAmong(next, 'name')) return 2;
  if (NAME_PREFIX.test(word.folded) && word.kind === 'unknown' && isAmong(next, 'unknown', 'name'))
    return NAME_PREFIX.test(next?.folded ?? '') ? 1 : 2;
  if (word.folded === 'angolo' && place.hasStreet && isAmong(next, 'street')) return 2;
  if (TRAILING_DOOR.test(word.rest) && !place.isHub && !place.isUnnamed) return 1;
  const qualifiesNoun =
    word.kind === 'unknown' && next && (TRAILING_DOOR.test(next.rest) || FOLLOWS_ITS_NAME.test(next.folded));
  if (qualifiesNoun && !place.isHub && last.kind !== 'number') return 2;
  switch (word.kind) {
    case 'name':
      return 1;
    case 'hub':
    case 'venue':
      return last.kind === 'number' && place.hasStreet ? 0 : 1;
    case 'street':
      return word.isCapitalised || isAmong(next, 'name', 'hub', 'link', 'unknown', 'number') ? 1 : 0;
    case 'unknown':
      if (ARTICLE.test(word.folded) && !isAmong(next, 'name', 'hub', 'unknown', 'venue', 'street')) return 0;
      return place.awaitsName && taken.slice(-3).some((each) => isAmong(each, 'street', 'venue')) ? 1 : 0;
    case 'link':
      return link(place, coming);
    case 'number':
      return houseNumber(place, word);
    case 'plain':
      if (
        LINKED.test(last.rest) ||
        (last.isCapitalised && LINKED_HOUSE.test(last.rest) && taken.length === 1) ||
        (place.awaitsName && ARTICLE.test(word.folded))
      )
        return isAmong(next, 'name', 'hub') || (last.kind === 'street' && isAmong(next, 'venue')) ? 2 : 0;
      if (word.folded === '(') return place.isUnnamed && NAMES_NOTHING.test(last.folded) ? 0 : bracketedAddress(coming);
      return word.folded === ',' ? afterComma(place, coming) : whereItIs(place, word, next, isDestinationAhead);
  }
}

/** The place whose name starts at `from`, if one does. After "da", an "a" opens the destination and not the town. */
export function placeNameAt(
  text: string,
  visible: string,
  from: number,
  isDestinationAhead: boolean,
): PlaceName | undefined {
  const words = wordsFrom(text, visible, from);
  const [first, second] = words;
  if (!first) return undefined;
  const isNumbered = NUMBERED_STREET.test(first.rest);
  const hasArticle = ARTICLE.test(first.folded) && CAPITALISED_ARTICLE.test(text.slice(from, from + 5));
  const isBeforeStreet = first.kind === 'unknown' && isAmong(second, 'street');
  if (!isNumbered && !hasArticle && !isBeforeStreet && !isAmong(first, 'street', 'venue', 'hub', 'name'))
    return undefined;

  let length = 0;
  for (let more = 1; more > 0; more = wordsToAdd(words.slice(0, length), words.slice(length), isDestinationAhead))
    length += more;
  const taken = words.slice(0, length);
  // A street may be named for anything: Via del Corso, Piazza Duomo.
  const namesIt = (word: Word): boolean =>
    first.kind === 'street'
      ? word !== first && isAmong(word, 'name', 'hub', 'unknown', 'street', 'venue')
      : isAmong(word, 'name', 'hub', 'unknown') && !NAMES_NOTHING.test(word.folded);
  // "La Reggia Outlet" and "Stazione Marittima" are names made of common nouns.
  const isCompoundName =
    taken.filter((word) => word.kind === 'venue' && word.isCapitalised && !NAMES_NOTHING.test(word.folded)).length > 1;
  if (!taken.some(namesIt) && !isCompoundName) return undefined;
  const end = taken.at(-1)?.end ?? from;
  const isCertain =
    isNumbered ||
    A_HOTEL_BRAND.test(visible.slice(from, end)) ||
    taken.some((word) => isAmong(word, 'street', 'venue', 'hub'));
  const hasTrailingWord = isAmong(words[length], 'unknown') && /^[,.\n]?$/.test(words[length + 1]?.folded ?? '');
  // "Sarroch smelter" is not the town.
  const describesNoun = !isCertain && hasTrailingWord;
  const lacksItsNumber = !taken.some((word) => word.kind === 'number') && GOES_ON.test(text.slice(end, end + 80));
  return {
    end,
    isCutShort: describesNoun || lacksItsNumber,
    hasTrailingWord: hasTrailingWord && taken.at(-1)?.kind !== 'number',
    isTown: taken.some((word) => A_TOWN.test(word.folded)),
    isCertain,
  };
}
