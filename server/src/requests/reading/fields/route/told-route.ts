import type { PlaceMention } from '../../mentions/places';
import type { Scan } from '../../mentions/scan';
import { type Answer, preferred } from '../../message/passage';
import { pattern, wordsOf } from '../../patterns';
import { PLACE_WORD } from '../../vocabulary/places';
import { type Clue, cluesFrom, follows, isLedBy } from './clues';
import { dropoffWordings, pickupWordings, type Wordings } from './wordings';

export interface Route {
  pickup: Answer<string>;
  dropoff: Answer<string>;
}

const OR_ELSEWHERE = pattern`^,? (?:or|oppure|o) (?:[a-z']{1,5} ?){0,2}${PLACE_WORD}\b`;

function plainest(wordings: Wordings, places: Clue[]): Clue[] {
  return preferred(...Object.values(wordings).map((fits) => places.filter(fits)));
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

/** "Da Via Po 2 a Chieri" ends in Chieri, unless the trip is said to go elsewhere: then the street is in Chieri. */
function withTheirTowns({ text, visible }: Scan, mentions: PlaceMention[]): PlaceMention[] {
  const places = cluesFrom(mentions, visible);
  const index = places.findIndex((place) => place.side === 'start' && place.isAddress && !place.value.includes(','));
  const [street, town] = [places[index], places[index + 1]];
  if (!street || !town || town.isCertain || !/^ ad? $/.test(visible.slice(street.end, town.start))) return mentions;

  const isDestination = (place: Clue): boolean =>
    !place.isCarriers &&
    !place.value.includes(town.value) &&
    ((follows(place, 'carry') && isLedBy(place, 'to', 'at', 'cue') && place.start < street.start) ||
      (place === places[index + 2] &&
        /^ (?:per|fino|verso|destinazione)\b.{0,8}$/.test(visible.slice(town.end, place.start)) &&
        (place.isCertain || place.isTown)));
  if (!places.some(isDestination)) return mentions;
  return mentions.toSpliced(index, 2, { ...street, end: town.end, value: text.slice(street.start, town.end) });
}

/** With the destination known, the one address or station that is left is where the trip starts. */
function mayBeStart(place: Clue): boolean {
  if (follows(place, 'carry', 'event')) return false;
  if (place.isHub) return isLedBy(place, 'at') || (isLedBy(place, 'from') && place.cues.includes('collect'));
  return place.isAddress && /\d/.test(place.value) && isLedBy(place, 'at', 'dash', undefined);
}

function mayBeDestination(place: Clue): boolean {
  return !place.isCarriers && (place.isCertain || (place.isTown && isLedBy(place, 'to')));
}

/** "Rome" or "our hotel in Rome" doesn't tell a driver where to wait. */
function isTooWide(place: Clue): boolean {
  return place.isVague || (!place.isCertain && !place.value.includes(' '));
}

/** The route as prose tells it. */
export function toldRoute(source: Scan, mentions: PlaceMention[]): Route {
  const places = cluesFrom(withTheirTowns(source, mentions), source.visible);
  const fliesIn = source.flights.length > 0 && !places.some((place) => place.isHub);
  const pickups = plainest(pickupWordings(places, fliesIn), places);
  const elsewhere = places.filter(
    (place) =>
      !pickups.some(({ value, isHub }) => value.includes(place.value) || (isHub && place.value.startsWith(value))),
  );
  const dropoffs = plainest(dropoffWordings(pickups, fliesIn), elsewhere);

  const unexplained = elsewhere.filter((place) => !dropoffs.some(({ value }) => value.includes(place.value)));
  const starts = preferred(pickups, dropoffs.length > 0 ? unexplained.filter(mayBeStart) : []);
  // With no start in sight, a second place may be the destination, and the first one the start.
  const isGuess =
    starts.length === 0 &&
    unexplained.some(mayBeDestination) &&
    !dropoffs.some((place) => place.isCertain && follows(place, 'carry'));
  // "From Via Po 2 to Alba for the Fiera del Tartufo" names two ends.
  const hasRival = unexplained.some((place) => place.side === 'end' && !place.isCarriers);
  const isContested = hasRival && !dropoffs.some((place) => place.side === 'end' || follows(place, 'carry'));
  return {
    pickup: starts.length > 0 && starts.every(isTooWide) ? null : onePlace(starts),
    dropoff: (isGuess || isContested) && dropoffs.length > 0 ? null : onePlace(dropoffs),
  };
}
