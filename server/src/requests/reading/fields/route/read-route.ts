import { type PlaceMention, placesIn } from '../../mentions/places';
import { onFirstLeg, onReturn, type Scan } from '../../mentions/scan';
import { before, isWithin, sentenceAround } from '../../mentions/surroundings';
import { agreed, type Answer } from '../../message/passage';
import { pattern } from '../../patterns';
import { AT, FROM, ON_THE_WAY_PAST, TO } from '../../vocabulary/places';
import { purposeOf } from '../time/purpose';
import { labelledPlace } from './labelled-places';
import { type Route, toldRoute } from './told-route';

const NO_END = pattern`\b${ON_THE_WAY_PAST} (?:(?:${AT}|${FROM}|${TO}) ?)?(?:the )?$`;

function firstBesides(other: Answer<string>, answers: Answer<string>[]): Answer<string> {
  return answers.find((answer) => answer === null || (answer && answer.value !== other?.value));
}

/** The car waits where a ticket ends, and never where it starts. */
function ticketsEnd(source: Scan, places: PlaceMention[]): Answer<string> {
  const arrival = source.times.find((time) => purposeOf(source, time) === 'arrival');
  const line = arrival && sentenceAround(source.folded, arrival);
  const stops = places.filter((place) => (place.isCertain || place.isTown) && place.cues[0] !== 'leave');
  return agreed(stops.filter((place) => (line ? isWithin(line, place) : place.cues[0] === 'arrive')));
}

export function readRoute(source: Scan): Route {
  const allPlaces = placesIn(source).filter((place) => !NO_END.test(before(source.visible, place)));
  const places = onFirstLeg(source, allPlaces);
  if (source.isTicket) return { pickup: ticketsEnd(source, places), dropoff: undefined };

  const firstLeg = toldRoute(source, places);
  // "Collect her at 12 from the clinic and return to Via Po 2" is one leg: its "return" has no date or time.
  const isSingleLeg =
    firstLeg.dropoff === undefined && onReturn(source, [...source.dates, ...source.times]).length === 0;
  const told = isSingleLeg ? { ...firstLeg, dropoff: toldRoute(source, allPlaces).dropoff } : firstLeg;
  const [from, to, arrival, hub, origin] = (['pickup', 'dropoff', 'arrival', 'hub', 'origin'] as const).map((label) =>
    labelledPlace(source, label, places),
  );
  // "Airport" and "Arrivo" are whichever end of the trip the other labels leave open.
  const openEnd = hub ?? arrival;
  // "Origin" comes last, since it may be where the flight starts.
  const pickup = firstBesides(to, to ? [from, openEnd, told.pickup, origin] : [from, told.pickup]);
  return { pickup, dropoff: firstBesides(pickup, [to, from === undefined ? undefined : openEnd, told.dropoff]) };
}
