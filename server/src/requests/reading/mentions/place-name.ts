import { anyOf, exactly, pattern, wordIn } from '../patterns';
import { MONTH } from '../vocabulary/calendar';
import { ADULTS, EQUIPMENT, PEOPLE } from '../vocabulary/people';
import {
  AT,
  HOTEL_BRAND,
  HUB,
  LANDMARK,
  LINKED_NAME,
  LODGING,
  NEAR,
  PLAIN_WORD,
  PREMISES,
  SENTENCE_WORD,
  SHIP_PREFIX,
  SITE_AREA,
  STREET,
  STREET_SUFFIX,
  TO,
  TRAILING_AREA,
  TRAILING_VENUE,
} from '../vocabulary/places';
import { GEOGRAPHIC_WORD, TOWN, TOWN_PREFIX } from '../vocabulary/towns';
import { isAmong, type Word, wordsFrom } from './place-words';

export interface PlaceName {
  end: number;
  /** A street, a venue or an airport, where a bare name could also be a person's or a firm's. */
  isCertain: boolean;
  isTown: boolean;
  /** The name seems to go on, in words that can't be told from the rest of the sentence. */
  isCutShort: boolean;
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
const NUMBERED_STREET = pattern`^[1-9]\d{0,3}[a-z]?,? (?:(?:[a-z']{2,15} ){1,3}${STREET_SUFFIX}|${STREET})\b`;
const LINKED = pattern`^${LINKED_NAME}\b`;
/** "Casa al Pino" is a name, and "casa al Duomo" two places. */
const LINKED_HOUSE = pattern`^(?:casa|palazzo|${LODGING}) (?:al|alla|alle|ai|agli) `;
const NAMES_NOTHING = exactly(anyOf`${PREMISES}, ${MONTH}, t[1-5]`);
const FOLLOWS_ITS_NAME = exactly(TRAILING_VENUE);
const A_LANDMARK = exactly(LANDMARK);
const A_SENTENCE_WORD = exactly(SENTENCE_WORD);
const A_HUB = exactly(HUB);
const OPENS_ADDRESS = pattern`^(?:${STREET}|${LODGING}) `;
const A_HOTEL_BRAND = wordIn(HOTEL_BRAND);
const A_TOWN = exactly(TOWN);
const A_TOWN_OR_FEATURE = exactly(anyOf`${TOWN}, ${GEOGRAPHIC_WORD}, la`);
const OPENS_TOWN = exactly(TOWN_PREFIX);
const ARTICLE = /^(?:il|lo|la|le|i|l'|the)$/;
const CAPITALISED_ARTICLE = /^(?!I )\p{Lu}\p{Ll}{0,2}[ '’]\p{Lu}/u;
const GOES_ON = /^(?: \p{Lu}[\p{L}'’]{0,20}| d['’]\p{L}{2,20}){1,3},? \d{1,3}[,.](?!\d)/u;
/** Not "imbarco MSC Fantasia" or "ingresso prenotato". */
const OPENS_AREA = pattern`^${SITE_AREA} (?!(?:${SHIP_PREFIX}|previsto|[a-z]{4,12}ato)\b)`;
const TERMINAL = /^(?:terminal|t\d|molo|varco|ponte|calata)$/;
const OPENS_LANDMARK = pattern`^(?:, )?${NEAR}(?= )`;
/** "Via Orvieto" with no house number, after a place, gives the route in English. */
const VIA_TOWN = pattern`^via ${TOWN}\b(?!.{0,20}\d)`;
const A_QUAY = /^(?:porto?|molo)$/;
/** Towns that share their name with an airport or a station. */
const HUB_AS_TOWN =
  /^(?:fiumicino|ciampino|caselle|orio al serio|tessera|elmas|falconara|afragola)(?! (?:airport|aeroporto|t\d|terminal))/;
/** The town in "via po 2, ugento to". */
const LOWER_CASE_TOWN = /^[a-z]{3,15}[aeio] (?:to|ad?|al|per|x) /;
/** "Porto commerciale", "campus universitario". */
const ITALIAN_ADJECTIVE = /^[a-z]{3,15}(?:ale|ari[oa]|ic[oa]|iv[oa])$/;
const OPENS_PHRASE = pattern`^(?:[-§(>→]|(?:${TO}|${AT}|di|and|e) )`;
const PROVINCE = /^\([a-z]{2}\)/;
/** The plain words that can't describe a noun. */
const GRAMMAR_WORD = String.raw`(?!(?:car|taxi|train|private|passenger) )${PLAIN_WORD}`;
/** "Uffizi entrance", "Trapani hydrofoil terminal": up to two words that describe a noun, and the noun. */
const DESCRIBED_NOUN = pattern`^(?:, )?(?:\d )?(?:(?!${GRAMMAR_WORD} )[a-z]{3,15} ){0,2}(?:${TRAILING_AREA}|${TRAILING_VENUE})(?![a-z:-])`;
/** Followed by a name even where nothing has a capital letter. */
const NAME_PREFIX = /^(?:san|sant[ao]|porta|ponte|monte)$/;
/** After "Via Po 2 -": a postcode, or a town that the destination still follows. */
const ENDS_WITH_TOWN = pattern`^(?:\d{5}\b|${TOWN},? (?:ed?|and|to|con|ad?|al|all[oa']|fino)\b)`;
/** A German street, or a district of Venice. */
const ONE_WORD_STREET = /(?:stra(?:ss|ß)e|gasse|platz|weg|cannaregio|dorsoduro|giudecca)$/;
const POSTCODE = /^\d{5}$/;

/** "La Reggia Outlet", "Stazione Marittima" and "Politecnico" are names made of common nouns. */
function isCommonNounName(words: Word[]): boolean {
  const nouns = words.filter((word) => word.kind === 'venue' && word.isCapitalised && !NAMES_NOTHING.test(word.folded));
  return nouns.length > 1 || nouns.some((noun) => A_LANDMARK.test(noun.folded));
}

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
    isUnnamed: words.every((word) => word.kind === 'venue') && !isCommonNounName(words),
    awaitsName: isAmong(head, 'street') || isLeadingVenue,
  };
}

function endsClause(word: Word | undefined): boolean {
  return /^[,.;!?\n]?$/.test(word?.folded ?? '');
}

function endsPhrase(word: Word | undefined): boolean {
  return endsClause(word) || OPENS_PHRASE.test(word?.rest ?? '');
}

/** The "alla" of "Teatro alla Scala", which is a preposition anywhere else. */
function isLinkInName({ words, last, awaitsName }: SoFar, word: Word): boolean {
  const linksHouse = last.isCapitalised && words.length === 1 && LINKED_HOUSE.test(last.rest);
  return LINKED.test(last.rest) || linksHouse || (awaitsName && ARTICLE.test(word.folded));
}

/** The word after such a link, which may be a common noun: "Via al Castello", "Santa Lucia al Borgo". */
function isLinkedName(last: Word, next: Word | undefined): boolean {
  const nounKind = last.kind === 'street' ? 'venue' : 'street';
  return isAmong(next, 'name', 'hub') || (next?.kind === nounKind && next.isCapitalised);
}

// Each `count` function says how many of the coming words still belong to the place.

function countLinkWords({ awaitsName }: SoFar, [, next, third]: Word[]): number {
  if ((isAmong(next, 'link') || next?.folded === 'the') && isAmong(third, 'name')) return 3;
  return isAmong(next, 'name', 'hub', 'venue', 'street') || (awaitsName && isAmong(next, 'unknown')) ? 2 : 0;
}

function countNumberWords({ words, last, hasStreet, isHub }: SoFar, number: Word): number {
  if (number.folded.startsWith('km')) return hasStreet ? 1 : 0;
  if (COUNT.test(number.rest) || (last.kind === 'number' && !POSTCODE.test(number.folded))) return 0;
  const endsUnlistedStreet =
    ONE_WORD_STREET.test(last.folded) || (words.length > 1 && !isHub && ENDS_ADDRESS.test(number.rest));
  const isTerminal = last.kind === 'hub' && /^[1-3]$/.test(number.folded) && ENDS_ADDRESS.test(number.rest);
  return hasStreet || last.kind === 'venue' || endsUnlistedStreet || isTerminal ? 1 : 0;
}

/** "(FCO)" or "(Via Roma 4)", and no other remark. */
function countBracketedWords(coming: Word[]): number {
  const closing = coming.findIndex((word) => word.folded === ')');
  const inside = coming.slice(1, Math.max(0, closing));
  const isAddress =
    isAmong(inside[0], 'street', 'venue') || OPENS_AREA.test(inside[0]?.rest ?? '')
      ? inside.slice(1).every((word) => word.kind !== 'plain' || word.folded === ',')
      : inside.length > 0 && inside.every((word) => isAmong(word, 'name', 'hub', 'venue'));
  const isProvince = PROVINCE.test(coming[0]?.rest ?? '') && inside[0]?.isCapitalised;
  return isAddress || isProvince ? closing + 1 : 0;
}

/** "Berth 14", "ingresso artisti". After a house number these are directions, and no part of the address. */
function countAreaWords({ last, hasStreet, isUnnamed }: SoFar, [area, name, following]: Word[]): number {
  if (!area || !OPENS_AREA.test(area.rest) || isUnnamed) return 0;
  const hasHouseNumber = hasStreet && last.kind === 'number';
  const isDescribed = isAmong(name, 'street') || (isAmong(name, 'unknown') && endsClause(following));
  return isAmong(name, 'name', 'number') || (isDescribed && !hasHouseNumber) ? 2 : 0;
}

/** "Near Tuscania". */
function countLandmarkWords(coming: Word[]): number {
  const opening = OPENS_LANDMARK.exec(coming[0]?.rest ?? '')?.[0].split(' ');
  return opening && isAmong(coming[opening.length], 'name') ? opening.length + 1 : 0;
}

/** "Crew gate", ", orthopaedic ward". After a comma, a noun alone starts a new clause. */
function countDescriptionWords({ last, hasStreet, isUnnamed }: SoFar, coming: Word[]): number {
  const rest = coming[0]?.rest ?? '';
  const description = DESCRIBED_NOUN.exec(rest)?.[0];
  if (!description || (hasStreet && last.kind === 'number')) return 0;
  const words = coming.filter((word) => rest.length - word.rest.length < description.length);
  const startsClause =
    description.startsWith(',') && (isUnnamed || words.length < 3 || !endsPhrase(coming[words.length]));
  return startsClause || words.some((word) => word.isCapitalised) ? 0 : words.length;
}

function countWordsAfterComma(place: SoFar, [, ...coming]: Word[]): number {
  const { words, last, hasStreet, isHub, isUnnamed } = place;
  const [next, third] = coming;
  if (!next || (isUnnamed && !(last.isCapitalised && !NAMES_NOTHING.test(last.folded) && next.kind === 'street')))
    return 0;
  const awaitsNumber = hasStreet && last.kind !== 'number';
  if (next.kind === 'number') return !COUNT.test(next.rest) && (POSTCODE.test(next.folded) || awaitsNumber) ? 2 : 0;
  if (countAreaWords(place, coming) > 0) return 3;
  if (isHub && TERMINAL.test(next.folded)) return 2;
  // An airport or a station needs no town, so a name after it is the passenger's. A quay does need one.
  const locatesQuay = words.some((word) => A_QUAY.test(word.folded)) && A_TOWN_OR_FEATURE.test(next.folded);
  if (isHub && !hasStreet && !locatesQuay) return 0;
  if (next.kind === 'hub' && !isHub && HUB_AS_TOWN.test(next.rest)) return 2;
  if (next.isCapitalised && /^(?:la|le|l')$/.test(next.folded) && isAmong(third, 'name')) return 3;
  if (next.kind === 'name' || (next.isCapitalised && OPENS_TOWN.test(next.folded))) return 2;
  if (next.kind === 'street' && isAmong(third, 'plain') && !LINKED.test(next.rest)) return 0;
  if (next.kind === 'unknown' && last.kind === 'number' && !words.some((word) => word.isCapitalised))
    return LOWER_CASE_TOWN.test(next.rest) ? 2 : 0;
  const onlyDescribes = next.kind === 'venue' && !next.isCapitalised && !A_HUB.test(next.folded);
  if (onlyDescribes && !isAmong(third, 'name', 'hub', 'venue', 'link')) return 0;
  return isAmong(next, 'street', 'venue') && !(hasStreet && words.some((word) => word.kind === 'number')) ? 2 : 0;
}

/** "Hotel Aurora in Via Po", "Via Po 2 in Asti". */
function countLocationWords(place: SoFar, word: Word, [, next, third]: Word[], isDestinationAhead: boolean): number {
  if (/^(?:in|on|at|-)$/.test(word.folded) && isAmong(next, 'street')) return place.hasStreet || place.isHub ? 0 : 2;
  if (word.folded === '-' && place.hasStreet && ENDS_WITH_TOWN.test(next?.rest ?? '')) return 2;
  if (word.folded === '-' && place.isHub && /^(?:terminal \w|t\d)\b/.test(next?.rest ?? '')) return 2;
  if (word.rest.startsWith('on lake ') && !place.isUnnamed) return 2;
  const givesTown =
    word.folded === 'in' ||
    (word.folded === 'at' && place.words.some(({ kind }) => kind === 'venue')) ||
    (/^(?:ad?|al|alla|all')$/.test(word.folded) && !isDestinationAhead);
  // "In Casale": a common noun is itself the name when no name follows it.
  const isTownName =
    isAmong(next, 'name') ||
    (next?.kind === 'venue' && next.isCapitalised && !A_HUB.test(next.folded) && isAmong(third ?? word, 'plain'));
  const needsTown =
    (!place.isHub || place.isUnnamed || (place.last.kind === 'venue' && word.folded === 'in')) &&
    !(place.isUnnamed && NAMES_NOTHING.test(place.last.folded));
  return givesTown && needsTown && isTownName && !NAMES_NOTHING.test(next?.folded ?? '') ? 2 : 0;
}

function countWordsToAdd(taken: Word[], coming: Word[], isDestinationAhead: boolean): number {
  const [word, next] = coming;
  const last = taken.at(-1);
  if (!word || !last) return 0;
  const place = soFar(taken, last);

  const descriptionLength = countDescriptionWords(place, coming);
  if (descriptionLength > 0) return descriptionLength;
  const qualifierLength = countAreaWords(place, coming) || countLandmarkWords(coming);
  if (qualifierLength > 0 && !place.isHub && !place.isUnnamed) return qualifierLength;
  if (!word.isCapitalised && VIA_TOWN.test(word.rest)) return 0;
  if (NAME_PREFIX.test(word.folded) && word.kind === 'unknown' && isAmong(next, 'unknown', 'name'))
    return NAME_PREFIX.test(next?.folded ?? '') ? 1 : 2;
  if (word.folded === 'angolo' && place.hasStreet && isAmong(next, 'street')) return 2;
  switch (word.kind) {
    case 'name':
      return 1;
    case 'hub':
    case 'venue':
      return last.kind === 'number' && place.hasStreet ? 0 : 1;
    case 'street':
      return word.isCapitalised || LINKED.test(word.rest) || !isAmong(next ?? word, 'plain') ? 1 : 0;
    case 'unknown':
      if (last.kind === 'venue' && ITALIAN_ADJECTIVE.test(word.folded)) return 1;
      if (ARTICLE.test(word.folded) && !isAmong(next, 'name', 'hub', 'unknown', 'venue', 'street')) return 0;
      return place.awaitsName && taken.slice(-3).some((each) => isAmong(each, 'street', 'venue')) ? 1 : 0;
    case 'link':
      return countLinkWords(place, coming);
    case 'number':
      return countNumberWords(place, word);
    case 'plain':
      if (isLinkInName(place, word)) return isLinkedName(last, next) ? 2 : 0;
      if (word.folded === '(')
        return place.isUnnamed && NAMES_NOTHING.test(last.folded) ? 0 : countBracketedWords(coming);
      return word.folded === ','
        ? countWordsAfterComma(place, coming)
        : countLocationWords(place, word, coming, isDestinationAhead);
  }
}

/** "Sarroch smelter", "Monza Circuit pit lane": unlisted words between the name and the end of its phrase. */
function hasUnlistedTail(last: Word | undefined, [first, second, third]: Word[]): boolean {
  const isUnlisted = (word: Word | undefined): boolean =>
    word?.kind === 'unknown' && !A_SENTENCE_WORD.test(word.folded);
  return (
    last?.kind !== 'number' && isUnlisted(first) && (endsPhrase(second) || (isUnlisted(second) && endsPhrase(third)))
  );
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
  for (let more = 1; more > 0; more = countWordsToAdd(words.slice(0, length), words.slice(length), isDestinationAhead))
    length += more;
  const taken = words.slice(0, length);
  // A street may be named for anything: Via del Corso, Piazza Duomo.
  const namesIt = (word: Word): boolean =>
    first.kind === 'street'
      ? word !== first && isAmong(word, 'name', 'hub', 'unknown', 'street', 'venue')
      : isAmong(word, 'name', 'hub', 'unknown') &&
        !NAMES_NOTHING.test(word.folded) &&
        !(word === first && ARTICLE.test(word.folded));
  if (!taken.some(namesIt) && !isCommonNounName(taken)) return undefined;
  const end = taken.at(-1)?.end ?? from;
  const isCertain =
    isNumbered ||
    A_HOTEL_BRAND.test(visible.slice(from, end)) ||
    taken.some((word) => isAmong(word, 'street', 'venue', 'hub'));
  const lacksItsNumber = !taken.some((word) => word.kind === 'number') && GOES_ON.test(text.slice(end, end + 80));
  return {
    end,
    isCutShort: lacksItsNumber || hasUnlistedTail(taken.at(-1), words.slice(length)),
    isTown: taken.some((word) => A_TOWN.test(word.folded)),
    isCertain,
  };
}
