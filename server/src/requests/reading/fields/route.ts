import { type Answer, preferred } from '../message/passage';
import { isHub, type PlaceMention, placesIn } from '../mentions/places';
import { onFirstLeg, type Scan } from '../mentions/scan';
import { after } from '../mentions/surroundings';
import { wordsOf } from '../patterns';
import { labelledPlace } from './labelled-places';

export interface Route {
  pickup: Answer<string>;
  dropoff: Answer<string>;
}

/** The words are about a flight or a train, and not about the car. */
function isCarriersLeg({ cues }: PlaceMention): boolean {
  const cue = cues.find((each) => each !== 'leave');
  return cue === 'arrive' || cue === 'carrier';
}

function isAddress(place: PlaceMention): boolean {
  return place.isCertain && !isHub(place.value);
}

/** "from A to B", "A > B". */
function pairsAmong(places: PlaceMention[], { visible }: Scan): [PlaceMention, PlaceMention][] {
  return places.flatMap((from, index) => {
    const to = places[index + 1];
    if (!to?.lead || to.lead === 'from' || after(visible, from).length < to.start - from.end) return [];
    if (to.cues[0] === 'arrive' && isHub(to.value) && !isAddress(from)) return [];
    const isAdjacent = to.start - from.end <= 5;
    const isPair =
      from.lead === 'from'
        ? to.lead !== 'dash' &&
          (to.isCertain || isAdjacent || to.lead !== 'at') &&
          !/\bfor $/.test(visible.slice(from.end, to.start))
        : isAdjacent &&
          from.lead !== 'to' &&
          (to.lead === 'arrow' ||
            (to.lead !== 'at' && from.isCertain && (to.isCertain || to.lead === 'to' || from.cues[0] === 'vehicle')));
    return isPair && (!isCarriersLeg(from) || isAddress(from) || (from.isCertain && isAddress(to) && isCarriersLeg(to)))
      ? [[from, to]]
      : [];
  });
}

/** The fullest of the names, when they all mean one place: "Linate" and "Linate Prime". */
function onePlace(candidates: PlaceMention[]): Answer<string> {
  const places = preferred(
    candidates.filter((place) => place.isCertain),
    candidates,
  );
  const [fullest] = places.toSorted((a, b) => b.value.length - a.value.length);
  if (!fullest) return undefined;
  const words = new Set(wordsOf(fullest.value));
  return places.every((place) => wordsOf(place.value).every((word) => words.has(word))) ? fullest : null;
}

function toldRoute(source: Scan, places: PlaceMention[]): Route {
  const pairs = pairsAmong(places, source);
  const led = (...leads: PlaceMention['lead'][]): PlaceMention[] =>
    places.filter((place) => leads.includes(place.lead));
  const lodgings = led('at', 'cue').filter((place) => place.cues[0] === 'stay' && place.isCertain);
  const collected = led('from', 'at', 'cue').filter((place) => place.cues[0] === 'collect');

  const pickups = preferred(
    collected.filter((place) => place.isCertain && !pairs.some(([, to]) => to === place)),
    pairs.map(([from]) => from),
    led('at', 'to', 'cue', undefined).filter(
      (place) => isCarriersLeg(place) && place.cues.includes('arrive') && isHub(place.value),
    ),
    led('from').filter((place) => isAddress(place) || (place.isCertain && !isCarriersLeg(place))),
    led('at', 'cue').filter(
      (place) => (place.cues[0] === 'vehicle' && place.isCertain) || (place.cues[0] === 'leave' && isAddress(place)),
    ),
    collected.filter((place) => place.lead !== 'cue'),
    led(undefined, 'dash').filter((place) => place.cues[0] === 'collect' && place.isCertain),
    source.flights.length > 0 && !places.some((place) => isHub(place.value)) ? [] : lodgings,
  );
  const pickup = onePlace(pickups);
  const elsewhere = (candidates: PlaceMention[]): PlaceMention[] =>
    candidates.filter((place) => !pickups.some(({ value }) => value.includes(place.value)));
  const carried = led('to', 'at', 'cue').filter((place) => place.cues[0] === 'carry');

  const dropoffs = preferred(
    ...[
      pairs.map(([, to]) => to).filter((place) => place.isCertain),
      carried.filter((place) => place.isCertain),
      led('to', 'arrow').filter((place) => isAddress(place) || (place.isCertain && !isCarriersLeg(place))),
      led('at', 'cue').filter((place) => place.cues[0] === 'arrive' && place.isCertain),
      pickup && isHub(pickup.value) ? lodgings : [],
      pairs.map(([, to]) => to),
      carried,
      led('to').filter((place) => place.cues[0] === 'vehicle' && source.folded.endsWith('to ', place.start)),
    ].map(elsewhere),
  );
  return { pickup, dropoff: onePlace(dropoffs) };
}

export function readRoute(source: Scan): Route {
  const places = onFirstLeg(source, placesIn(source));
  const told = toldRoute(source, places);
  const [pickup, dropoff, arrival] = (['pickup', 'dropoff', 'arrival'] as const).map((label) =>
    labelledPlace(source, label, places),
  );
  return {
    pickup: pickup === undefined ? told.pickup : pickup,
    // "Arrivo" is the destination only beside a "Partenza". Alone, it is where the passenger lands.
    dropoff: [dropoff, pickup ? arrival : undefined, told.dropoff].find(
      (answer) => answer !== undefined && (!answer || answer.value !== pickup?.value),
    ),
  };
}
