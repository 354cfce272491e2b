import type { PlaceMention } from '../../mentions/places';
import type { Scan } from '../../mentions/scan';
import { type Answer, preferred } from '../../message/passage';
import { wordsOf } from '../../patterns';
import { type Clue, cluesFrom, follows, isLedBy } from './clues';
import { dropoffWordings, pickupWordings, type Wordings } from './wordings';

export interface Route {
  pickup: Answer<string>;
  dropoff: Answer<string>;
}

function plainest(wordings: Wordings, places: Clue[]): Clue[] {
  return preferred(...Object.values(wordings).map((fits) => places.filter(fits)));
}

/** The fullest of the names, when they all mean one place: "Linate" and "Linate Prime". */
function onePlace(candidates: Clue[]): Answer<string> {
  const places = preferred(
    candidates.filter((place) => place.isCertain),
    candidates,
  );
  const [fullest] = places.toSorted((a, b) => b.value.length - a.value.length);
  if (!fullest) return undefined;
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

  // With the destination known, the one street address that is left is where the trip starts.
  const leftOver = places.filter(
    (place) =>
      place.isAddress &&
      /\d/.test(place.value) &&
      isLedBy(place, 'at', 'dash', undefined) &&
      !follows(place, 'carry', 'event') &&
      !dropoffs.includes(place),
  );
  // So is the station that a train is at, when the passengers go on to an address.
  const hubs = places.filter((place) => place.isHub && place.isCarriers && isLedBy(place, 'at'));
  const starts = preferred(
    pickups,
    dropoffs.some((place) => place.isCertain) ? leftOver : [],
    dropoffs.some((place) => !place.isHub && follows(place, 'carry')) ? hubs : [],
  );
  return {
    pickup: starts.length > 0 && starts.every((place) => place.isVague) ? null : onePlace(starts),
    dropoff: onePlace(dropoffs),
  };
}
