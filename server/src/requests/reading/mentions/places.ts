import { fieldAt, type Found } from '../message/passage';
import { anyOf, exactly, foldInPlace, matchesOf, pattern, type Span, wordIn } from '../patterns';
import { type Cue, CUES } from '../vocabulary/cues';
import { AIRLINE_NAME, TRAIN } from '../vocabulary/flights';
import { SHORT_TITLE, TITLE, TRAVELLER } from '../vocabulary/people';
import {
  ARROW,
  ARTICLE,
  AT,
  DOOR,
  FROM,
  HOTEL_BRAND,
  HUB,
  LODGING,
  NAME_LINK,
  PLACE_WORD,
  PLAIN_WORD,
  PREMISES,
  SHIP_PREFIX,
  STREET,
  STREET_SUFFIX,
  TO,
  VENUE,
} from '../vocabulary/places';
import { COUNTRY, PORTO_TOWN, TOWN } from '../vocabulary/towns';
import { capitaliseTownNames } from './lower-case-names';
import { type PlaceName, placeNameAt } from './place-name';
import { isAmong, wordsFrom } from './place-words';
import type { Scan } from './scan';
import { before, cuesBefore } from './surroundings';

export interface PlaceMention extends Found<string>, PlaceName {
  /** The word that leads to it. `cue` is a verb or noun with no preposition: "destinazione Erbusco". */
  lead: 'from' | 'to' | 'at' | 'arrow' | 'dash' | 'cue' | undefined;
  cues: Cue[];
  /** "Our hotel in Rome": enough for where to go, and no address to collect anyone from. */
  isVague: boolean;
}

const LEADS = ['from', 'to', 'at', 'arrow', 'dash', 'cue'] as const;
const AT_ITS_DOOR = String.raw`(?:(?:the )?(?:main )?(?:${DOOR}|(?:foot|top|front|bottom)(?= of))(?: \d\d?,| of| at| di| del| della| dell') ?)?`;
const ON_THE_WAY = String.raw`${AT_ITS_DOOR}(?:${ARTICLE} ?){0,2}(?:${VENUE} (?:in|at|on) |(?:(?:${TOWN}|main|head|front|new) )?(?<premises>${PREMISES})(?: ${ARTICLE})?(?: sit[oa]| ubicat[oa]| located| situated)?(?: (?:in|a|di) [a-z]{3,15}(?:,| \()|,| is| in| at| on| di| a| of|:| \(|, in)? ?(?:the )?)?`;
const LEAD = pattern`(?:(?<![a-z\d])(?:(?<from>${FROM})|(?<to>${TO})|(?<at>${AT})|(?<cue>${CUES.collect}|${CUES.carry}|${CUES.leave}|${CUES.arrive}|${CUES.stay})(?: (?:point|address|location))?(?: is| would be| will be| e| sara| sarebbe)?)(?::? |(?<='))|(?<arrow>${ARROW}) ?|(?<dash>[-/]) ?)${ON_THE_WAY}$`;
const WORD_OR_SHORTHAND = /[a-z][/&][a-z]\b|[a-z\d]+/;
const LISTED_START = pattern`^(?:\d|${PLACE_WORD}(?![a-z]))`;
/** A sentence's first word, or the passenger: "Presentarsi in Via Po", "collect Ann Lee at Via Po". */
const WORDS_BEFORE_ADDRESS = pattern`^(?:(?!${PLACE_WORD} )[a-z'-]{2,20} ){1,3}(?:in|at|di) ${STREET} `;
/** "The clinic at Via Po 2", in lower case. */
const NOUN_BEFORE_ADDRESS = pattern`^${VENUE} (?:in|at|on) ${STREET} `;
const UNLISTED_TOWN = pattern`(?<=\bda )(?!${PREMISES} )[a-z]{4,20} ${STREET} `;
/** A common noun that heads a name: "dal campo base Monticchiello", "alla cava di Fantiscritti". */
const UNLISTED_VENUE = new RegExp(
  String.raw`(?<=(?:\b(?:d?al|d?all[oa]|d?agli|d?ai|presso (?:il|l[oa]))|[>→]) |\b(?:d?all|presso l)['’])(?!volta )[a-z]{4,15}(?: [a-z]{4,15})? (?:${NAME_LINK} ?)?\p{Lu}|(?<=\b(?:to|from) the )[a-z]{4,15} (?:in|at|of) \p{Lu}`,
  'u',
);
/** A person's role, a door of some place, "the plant at" an address, or "porto" as a verb. */
const NO_PLACE = pattern`^(?:${TRAVELLER}|${SHORT_TITLE}|${SHIP_PREFIX}|${DOOR}|${PREMISES} (?:at|in|on|di) ${STREET}|(?=porto )${CUES.carry})\b`;
/** "Our Milan office in Via Dante". */
const DESCRIBES_ADDRESS = pattern`^ ${PREMISES}(?:,| in| at| on)? \(?${STREET} `;
const AFTER_TITLE = pattern`(?<![a-z'])(?:${TITLE}|${SHIP_PREFIX})\.? (?<earlierNames>(?:(?!${PLAIN_WORD} )[a-z'-]{2,20} ){0,2}(?:dal(?:la)? )?)$`;
const NO_STOP = exactly(anyOf`${COUNTRY}, ${AIRLINE_NAME}, ${TRAIN}, (?:classe|mercedes) [esv], [a-z], class`);
const A_HUB = wordIn(HUB);
const AN_ADDRESS = pattern`^(?:${STREET}|${LODGING}) |^${PORTO_TOWN}|\bhotel\b`;
const A_STREET_OR_VENUE = wordIn(`(?:${STREET}|${VENUE}|${HOTEL_BRAND}|(?<=\\d.{3,50})${STREET_SUFFIX})`);
const SPA_TOWN_SUFFIX = / terme$/;
const HAS_CAPITAL = /\p{Lu}/u;
const MAX_STARTS = 250;

/** An airport, station or port: somewhere that a passenger arrives at a known time. */
export function isHub(place: string): boolean {
  const folded = foldInPlace(place);
  return A_HUB.test(folded) && !AN_ADDRESS.test(folded);
}

export function isAddress(place: string): boolean {
  return A_STREET_OR_VENUE.test(foldInPlace(place).replace(SPA_TOWN_SUFFIX, '')) && !isHub(place);
}

/** None of the words before the name has another meaning, and the name is not an address of its own. */
function isUnlistedVenue({ text, visible }: Scan, { start, end }: Span): boolean {
  const words = wordsFrom(text, visible, start);
  const nameIndex = words.findIndex((word) => word.end >= end);
  return (
    isAmong(words[nameIndex], 'name') &&
    words.slice(0, nameIndex).every((word) => isAmong(word, 'unknown', 'link') || /^(?:in|at)$/.test(word.folded))
  );
}

/** A word of "Mr Hans Weber" or "MSC Fantasia". */
function isInPersonOrShipName(text: string, visible: string, word: Span): boolean {
  const earlierNames = AFTER_TITLE.exec(before(visible, word))?.groups?.earlierNames;
  if (earlierNames === undefined || LISTED_START.test(visible.slice(word.start, word.start + 30))) return false;
  return !/(?:^| )(?:\p{Ll}|DAL)/u.test(text.slice(word.start - earlierNames.length, word.start));
}

/** "Via mare" and "hotel yet" start like a place, and have no capital letter, number, town or airport. */
function isCommonPhrase({ value, isTown, start }: PlaceMention, previous: PlaceMention | undefined): boolean {
  if (previous && start === previous.end + ', '.length) return false;
  return !HAS_CAPITAL.test(value) && !/\d/.test(value) && !isTown && !isHub(value);
}

export function placesIn(source: Scan): PlaceMention[] {
  const { visible, folded } = source;
  const text = capitaliseTownNames(source);
  const places: PlaceMention[] = [];
  // A word inside a name, as in "Capofaro dock", is no cue for the next place.
  let cueText = folded;
  const unlistedTowns = matchesOf(UNLISTED_TOWN, visible).map(({ start }) => start);
  const unlistedVenues = matchesOf(UNLISTED_VENUE, text);
  const starts = matchesOf(WORD_OR_SHORTHAND, visible).filter(
    ({ start }) =>
      unlistedTowns.includes(start) ||
      HAS_CAPITAL.test(text.charAt(start)) ||
      LISTED_START.test(visible.slice(start, start + 30)),
  );
  for (const word of starts.slice(0, MAX_STARTS)) {
    if (word.start < (places.at(-1)?.end ?? 0) || NO_PLACE.test(visible.slice(word.start, word.start + 30))) continue;

    if (isInPersonOrShipName(text, visible, word)) continue;
    if (text.startsWith(word.text, word.start) && NOUN_BEFORE_ADDRESS.test(visible.slice(word.start, word.start + 40)))
      continue;
    const head = unlistedVenues.find((venue) => venue.end === word.start + 1 && isUnlistedVenue(source, venue)) ?? word;
    const { start } = head;
    const leads = LEAD.exec(before(visible, head).slice(-60))?.groups;
    const lead = LEADS.find((name) => leads?.[name]);
    const cues = cuesBefore(cueText, word);
    const mayBePerson = !lead || (lead === 'cue' && cues[0] === 'collect');
    if (mayBePerson && WORDS_BEFORE_ADDRESS.test(visible.slice(start, start + 80))) continue;
    const isDestinationAhead =
      lead === 'cue' ? cues[0] !== 'carry' : lead !== 'to' && lead !== 'at' && lead !== 'arrow';
    const name = placeNameAt(text, visible, word.start, isDestinationAhead);
    if (!name || fieldAt(source, word)?.label === 'unrelated') continue;
    if (!name.isCertain && DESCRIBES_ADDRESS.test(visible.slice(name.end, name.end + 40))) continue;
    if (NO_STOP.test(visible.slice(start, name.end))) continue;
    // "On Ryanair", "on Thanksgiving".
    if (!name.isCertain && visible.endsWith(' on ', start)) continue;
    const isVague = Boolean(leads?.premises) && !name.isCertain && /\b(?:in|a|di) $/.test(before(visible, word));
    places.push({ ...name, isVague, start, value: source.text.slice(start, name.end), lead, cues });
    if (name.isCertain || name.isTown)
      cueText = cueText.slice(0, start).padEnd(name.end, '#') + cueText.slice(name.end);
  }
  const usesCapitals = places.some((place) => place.isCertain && HAS_CAPITAL.test(place.value));
  return usesCapitals ? places.filter((place, index) => !isCommonPhrase(place, places[index - 1])) : places;
}
