import type { PlaceMention } from '../../mentions/places';
import type { Scan } from '../../mentions/scan';
import { isWithin } from '../../mentions/surroundings';
import { type Answer, preferred } from '../../message/passage';
import { exactly, foldInPlace, pattern, wordIn, wordsOf } from '../../patterns';
import { CARRIER_ARRIVES } from '../../vocabulary/cues';
import { OPEN_ADDRESS, PLACE_WORD } from '../../vocabulary/places';
import { LARGE_CITY } from '../../vocabulary/towns';
import { type Clue, cluesFrom, follows, isLedBy, isPassengerName, type Wordings } from './clues';
import { getDropoffWordings } from './dropoff-wordings';
import { getImpliedPickupWordings, getPickupWordings } from './pickup-wordings';

export interface Route {
  pickup: Answer<string>;
  dropoff: Answer<string>;
}

const A_LARGE_CITY = exactly(LARGE_CITY);
const ADDRESS_IS_OPEN = wordIn(OPEN_ADDRESS);
const A_CARRIER_ARRIVES = wordIn(CARRIER_ARRIVES);
const LINK_TO_DESTINATION = /^ (?:to|per|fino|verso|presso|destinazione|alla volta)\b.{0,8}$/;
const LINK_TO_HUB = pattern`${LINK_TO_DESTINATION.source}|^ (?:ad? |al |alla |all')$`;
const LINK_WITHIN_TOWN = /^ (?:in|al|all[oa']) ?$/;
const THEN = /\b(?:then|poi|successivamente|a seguire)\b|, to /;
const OR_ELSEWHERE = pattern`^,? (?:or|oppure|o) (?:[a-z']{1,5} ?){0,2}${PLACE_WORD}\b`;

function plainest(wordings: Wordings, places: Clue[]): Clue[] {
  return preferred(...Object.values(wordings).map((fits) => places.filter(fits)));
}

/** Of rival pickups, the one in a sentence with a time, or the first when "then" or another time separates them. */
function selectFirstPickup(source: Scan, rivals: Clue[]): Clue[] {
  const timed = rivals.filter((place) => place.isCertain && place.hasTimeInSentence);
  const [first, second] = preferred(timed, rivals);
  if (!first || onePlace(rivals) !== null) return rivals;
  if (!second) return [first];
  const between = { start: first.end, end: second.start };
  const isSequence =
    THEN.test(source.folded.slice(between.start, between.end)) ||
    (source.times.length > 1 && source.times.some((time) => isWithin(between, time)));
  return isSequence ? [first] : rivals;
}

/** "Linate or Malpensa". */
function isOneOfTwo(place: Clue): boolean {
  return OR_ELSEWHERE.test(place.wordsAfter) || / (?:or|oppure|o) (?:[a-z']{1,5} ?)?$/.test(place.wordsBefore);
}

/** The fullest of the names, when they all mean one place: "Linate" and "Linate Prime". */
function onePlace(candidates: Clue[]): Answer<string> {
  const places = preferred(
    candidates.filter((place) => place.isCertain),
    candidates,
  );
  const [fullest] = places.toSorted((a, b) => b.value.length - a.value.length);
  if (!fullest) return undefined;
  if (fullest.isCutShort || isOneOfTwo(fullest)) return null;
  const words = new Set(wordsOf(fullest.value));
  return places.every((place) => wordsOf(place.value).every((word) => words.has(word))) ? fullest : null;
}

/** Whether `place` is where the trip goes, in a text that also has "`street` a `town`". */
function isOtherDestination({ visible }: Scan, street: Clue, town: Clue, place: Clue): boolean {
  if (place.isCarriers || place.value.includes(town.value)) return false;
  const isListed = place.isCertain || place.isTown;
  const isCarriedTo = follows(place, 'carry') && isLedBy(place, 'to', 'at', 'cue');
  if (isCarriedTo && (street.lead !== 'from' || (place.start < street.start && isListed))) return true;
  if (place.start < town.end) return false;

  const link = visible.slice(town.end, place.start);
  if ((place.isHub ? LINK_TO_HUB : LINK_TO_DESTINATION).test(link))
    return isListed || (!isPassengerName(place) && !place.isPersonLike);
  const isInTown = place.isAppended || LINK_WITHIN_TOWN.test(link);
  return place.isAddress && !isInTown && !isLedBy(place, 'from') && !follows(place, 'collect', 'stay');
}

/** "Da Via Po 2 a Chieri" ends in Chieri, unless the trip is said to go elsewhere: then the street is in Chieri. */
function mergeStreetWithTown(source: Scan, mentions: PlaceMention[]): PlaceMention[] {
  const { text, visible } = source;
  const places = cluesFrom(mentions, source);
  const index = places.findIndex(
    (place) => (place.side === 'start' || !place.lead) && place.isAddress && !place.value.includes(','),
  );
  const [street, town] = [places[index], places[index + 1]];
  if (!street || !town || town.isCertain || !/^ ad? $/.test(visible.slice(street.end, town.start))) return mentions;

  const isStreetInTown =
    street.wordsBefore.endsWith('partenza da ') ||
    places.some((place) => isOtherDestination(source, street, town, place));
  if (!isStreetInTown) return mentions;
  return mentions.toSpliced(index, 2, { ...street, end: town.end, value: text.slice(street.start, town.end) });
}

function mayBeDestination(place: Clue): boolean {
  return !place.isCarriers && (place.isCertain || (place.isTown && isLedBy(place, 'to')));
}

/** "Rome" or "our hotel in Siena" doesn't tell a driver where to wait, though "we land in Rome" does. */
function isTooWide(place: Clue): boolean {
  return place.isVague || (A_LARGE_CITY.test(foldInPlace(place.value)) && !place.isArrival);
}

/** Without the places that are already an end of the trip, under their full name or a shorter one. */
function excludePlaces(places: Clue[], ends: Clue[]): Clue[] {
  return places.filter(
    (place) =>
      !ends.some(({ value, isHub }) => value.includes(place.value) || (isHub && place.value.startsWith(value))),
  );
}

function findDropoffs(places: Clue[], pickups: Clue[], fliesIn: boolean): Clue[] {
  return plainest(getDropoffWordings(pickups, fliesIn), excludePlaces(places, pickups));
}

/** The route as prose tells it. */
export function toldRoute(source: Scan, mentions: PlaceMention[]): Route {
  const places = cluesFrom(mergeStreetWithTown(source, mentions), source);
  const fliesIn =
    (source.flights.length > 0 || A_CARRIER_ARRIVES.test(source.folded)) && !places.some((place) => place.isHub);
  const stated = selectFirstPickup(source, plainest(getPickupWordings(places, fliesIn), places));
  const destinations = findDropoffs(places, stated, fliesIn);
  const implied = getImpliedPickupWordings(places, fliesIn, destinations.length > 0);
  const awaitsAddress = ADDRESS_IS_OPEN.test(source.folded);
  const starts = awaitsAddress ? stated : preferred(stated, plainest(implied, excludePlaces(places, destinations)));
  const dropoffs = preferred(destinations, findDropoffs(places, starts, fliesIn));

  const unexplained = excludePlaces(places, [...starts, ...dropoffs]);
  // With no start in sight, a second place may be the destination, and the first one the start.
  const isGuess =
    starts.length === 0 &&
    !awaitsAddress &&
    unexplained.some(mayBeDestination) &&
    !dropoffs.some((place) => place.isCertain && follows(place, 'carry'));
  // "From Via Po 2 to Alba for the Fiera del Tartufo" names two ends.
  const hasRival = unexplained.some((place) => place.side === 'end' && !place.isCarriers);
  const isContested = hasRival && !dropoffs.some((place) => place.side === 'end' || follows(place, 'carry'));
  const isUnusable = (place: Clue): boolean =>
    isTooWide(place) || (awaitsAddress && !place.isCertain && !place.isArrival);
  // "Stazione Zoologica, Villa Comunale" is probably one name, of which only the first part was read.
  const isIncomplete = (end: Clue): boolean =>
    !/\d$/.test(end.value) &&
    unexplained.some((place) => place.isAppended && !place.isPersonLike && place.start === end.end + ', '.length);
  return {
    pickup: starts.length > 0 && (starts.every(isUnusable) || starts.every(isIncomplete)) ? null : onePlace(starts),
    dropoff:
      (isGuess || isContested || dropoffs.every(isIncomplete)) && dropoffs.length > 0 ? null : onePlace(dropoffs),
  };
}
