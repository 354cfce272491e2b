import { type PlaceMention, placesIn } from '../../mentions/places';
import { onFirstLeg, onReturn, type Scan } from '../../mentions/scan';
import { before, isWithin, sentenceAround } from '../../mentions/surroundings';
import { agreed, type Answer, type Found } from '../../message/passage';
import { anyOf, pattern, wordIn } from '../../patterns';
import { CUES } from '../../vocabulary/cues';
import { AT, BILLING, FROM, ON_THE_WAY_PAST, TO } from '../../vocabulary/places';
import { purposeOf } from '../time/purpose';
import { labelledPlace } from './labelled-places';
import { findListedStops } from './listed-stops';
import { type Route, toldRoute } from './told-route';

const NO_END = pattern`\b(?:${ON_THE_WAY_PAST}|${BILLING}(?::| is| e)?) (?:(?:${AT}|${FROM}|${TO}) ?)?(?:the )?$`;
const ROUTE_LABELS = ['pickup', 'dropoff', 'arrival', 'hub', 'address', 'origin'] as const;
const INBOUND = wordIn(anyOf`${CUES.arrive}, from (?:the )?airport, airport (?:to|pick[- ]?up), dall'aeroporto`);
const OUTBOUND = wordIn(
  anyOf`departure, partenza, imbarco, embarkation, to (?:the )?airport, airport drop, (?:verso|per) l'aeroporto`,
);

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

/** A form that names an airport and an address, and says elsewhere in which direction the trip goes. */
function orientTransfer({ folded }: Scan, hub: Found<string>, address: Found<string>): Route {
  const isInbound = INBOUND.test(folded);
  if (isInbound === OUTBOUND.test(folded)) return { pickup: undefined, dropoff: undefined };
  return isInbound ? { pickup: hub, dropoff: address } : { pickup: address, dropoff: hub };
}

export function readRoute(source: Scan): Route {
  const allPlaces = placesIn(source).filter((place) => !NO_END.test(before(source.visible, place)));
  const places = onFirstLeg(source, allPlaces);
  if (source.isTicket) return { pickup: ticketsEnd(source, places), dropoff: undefined };
  const listed = findListedStops(source, places);
  if (listed) return listed;

  const firstLeg = toldRoute(source, places);
  // "Collect her at 12 from the clinic and return to Via Po 2" is one leg: its "return" has no date or time.
  const isSingleLeg =
    firstLeg.dropoff === undefined && onReturn(source, [...source.dates, ...source.times]).length === 0;
  const whole = isSingleLeg ? toldRoute(source, allPlaces) : firstLeg;
  const told = { pickup: firstLeg.pickup === undefined ? whole.pickup : firstLeg.pickup, dropoff: whole.dropoff };
  const [from, to, arrival, hub, address, origin] = ROUTE_LABELS.map((label) => labelledPlace(source, label, places));
  if (hub && address && from === undefined && to === undefined) return orientTransfer(source, hub, address);

  // "Airport", "Address" and "Arrivo" are whichever end of the trip the other labels leave open.
  const openEnd = [hub, address, arrival].find((end) => end && end.value !== from?.value && end.value !== to?.value);
  // "Origin" comes last, since it may be where the flight starts.
  const pickup = firstBesides(to, to ? [from, openEnd, told.pickup, origin] : [from, told.pickup]);
  return { pickup, dropoff: firstBesides(pickup, [to, from === undefined ? undefined : openEnd, told.dropoff]) };
}
