import { isAddress as namesAddress, isHub, type PlaceMention } from '../mentions/places';
import type { Scan } from '../mentions/scan';
import { after, before } from '../mentions/surroundings';
import { type Answer, preferred } from '../message/passage';
import { pattern, wordsOf } from '../patterns';
import { ARTICLE, HUB, PREMISES, TO } from '../vocabulary/places';
import type { Cue } from '../vocabulary/cues';

export interface Route {
  pickup: Answer<string>;
  dropoff: Answer<string>;
}

/** Nothing but a date, a time or a flight stands between two places and the word that links them. */
const ONLY_A_LINK = /^(?:[ ,()§]|\b(?:ore|h|at|alle)\b){0,40}[^ ]{0,5} ?(?:the )?$/;

const NAMED_AS_START = pattern`^\)?,? (?:${TO} (?:${ARTICLE} ?)?(?:${HUB}|${PREMISES})|pick[- ]?up)\b`;

/** The words are about a flight or a train, and not about the car. */
function isCarriersLeg({ cues }: PlaceMention): boolean {
  const cue = cues.find((each) => each !== 'leave');
  return cue === 'arrive' || cue === 'carrier';
}

function isAddress({ value }: PlaceMention): boolean {
  return namesAddress(value);
}

function isCertain(place: PlaceMention): boolean {
  return place.isCertain;
}

function isForCar(place: PlaceMention): boolean {
  return isAddress(place) || (place.isCertain && !isCarriersLeg(place));
}

function follows(...cues: Cue[]): (place: PlaceMention) => boolean {
  return (place) => cues.some((cue) => cue === place.cues[0]);
}

/** "from A to B", "A > B", "A - B". */
function isPair(from: PlaceMention, to: PlaceMention, { visible }: Scan): boolean {
  const between = visible.slice(from.end, to.start);
  if (!to.lead || to.lead === 'from' || after(visible, from).length < between.length) return false;
  if (to.cues[0] === 'arrive' && isHub(to.value) && !isAddress(from)) return false;
  if (isCarriersLeg(from) && !isAddress(from) && !(from.isCertain && isAddress(to) && isCarriersLeg(to))) return false;
  if (between.endsWith('for ') && !to.isCertain) return false;

  const isAdjacent = ONLY_A_LINK.test(between);
  if (from.lead === 'from') return to.lead !== 'dash' && (to.isCertain || isAdjacent || to.lead !== 'at');
  if (!isAdjacent || from.lead === 'to' || to.lead === 'at') return false;
  return (
    to.lead === 'arrow' ||
    from.isCertain ||
    from.isTown ||
    (to.lead === 'to' && (to.isCertain || from.cues[0] === 'vehicle')) ||
    (!from.lead && isHub(to.value))
  );
}

/** The fullest of the names, when they all mean one place: "Linate" and "Linate Prime". */
function onePlace(candidates: PlaceMention[]): Answer<string> {
  const places = preferred(candidates.filter(isCertain), candidates);
  const [fullest] = places.toSorted((a, b) => b.value.length - a.value.length);
  if (!fullest) return undefined;
  const words = new Set(wordsOf(fullest.value));
  return places.every((place) => wordsOf(place.value).every((word) => words.has(word))) ? fullest : null;
}

/** The route as prose tells it. Each list of candidates runs from the plainest wording to the loosest. */
export function toldRoute(source: Scan, places: PlaceMention[]): Route {
  const pairs = places.flatMap((from, index) => {
    const to = places[index + 1];
    return to && isPair(from, to, source) ? [{ from, to }] : [];
  });
  const destinations = pairs.map(({ to }) => to);
  const led = (...leads: PlaceMention['lead'][]): PlaceMention[] =>
    places.filter((place) => leads.includes(place.lead));
  const comesAfter = (words: RegExp) => (place: PlaceMention) => words.test(before(source.visible, place));
  const lodgings = led('at', 'cue').filter(follows('stay'));
  const collected = led('from', 'at', 'cue')
    .filter(follows('collect'))
    .filter((place) => !destinations.includes(place));
  const arrivals = led('at', 'to', 'cue', undefined).filter(
    (place) => isCarriersLeg(place) && place.cues.includes('arrive'),
  );
  const hubs = arrivals.filter((place) => isHub(place.value) && !destinations.includes(place));
  const fliesIn = source.flights.length > 0 && !places.some((place) => isHub(place.value));

  const pickups = preferred(
    collected.filter(isCertain),
    pairs.map(({ from }) => from).filter((from) => hubs.length === 0 || (from.isCertain && !isCarriersLeg(from))),
    hubs,
    led('from').filter(isForCar),
    led('at', 'cue').filter(follows('vehicle')).filter(isCertain),
    led('at', 'cue').filter(follows('leave')).filter(isAddress),
    collected.filter((place) => place.lead !== 'cue'),
    led(undefined, 'dash').filter(follows('collect')).filter(isCertain),
    fliesIn || arrivals.length > 0 ? [] : lodgings.filter((place) => place.isCertain || place.value.includes(' ')),
    led('from')
      .filter(follows('leave', 'vehicle', 'carry'))
      .filter((place) => !fliesIn && !isCarriersLeg(place)),
    arrivals
      .filter((place) => (place.lead === 'at' || (place.isTown && !place.value.includes(' '))) && !place.isCertain)
      .filter(follows('arrive')),
    led(undefined, 'dash')
      .filter(follows('collect', 'leave'))
      .filter(comesAfter(/§[ ,-]{1,3}$/))
      .filter((place) => !isCarriersLeg(place) && place.value.includes(' ')),
    led('at', 'dash', undefined)
      .filter(comesAfter(/§[ ,-]{1,3}(?:[a-z']{1,6} ?){0,2}$/))
      .filter(isForCar)
      .filter((place) => place.cues.length === 0),
    led('at', undefined)
      .filter(isCertain)
      .filter((place) => NAMED_AS_START.test(after(source.visible, place))),
  );
  const pickup = pickups.length > 0 && pickups.every((place) => place.isVague) ? null : onePlace(pickups);
  const elsewhere = (candidates: PlaceMention[]): PlaceMention[] =>
    candidates.filter(
      (place) => !pickups.some(({ value }) => value.includes(place.value) || place.value.startsWith(value)),
    );
  const hasArrived = fliesIn || pickups.some((place) => isHub(place.value) || arrivals.includes(place));
  const carried = led('to', 'at', 'cue').filter(follows('carry'));

  const dropoffs = preferred(
    ...[
      destinations.filter(isCertain),
      carried.filter(isCertain),
      led('to', 'arrow').filter(isForCar),
      led('at', 'cue').filter(follows('arrive')).filter(isCertain),
      hasArrived ? lodgings.filter(isCertain) : [],
      destinations,
      carried,
      hasArrived ? lodgings : [],
      hasArrived
        ? []
        : led('from')
            .filter(isCarriersLeg)
            .filter((place) => !place.cues.includes('arrive') && (pickup || isHub(place.value))),
      led('to')
        .filter(follows('vehicle', 'collect', 'leave'))
        .filter((place) => !isCarriersLeg(place) && !comesAfter(pickup ? /\bfor $/ : /\b(?:for|per) $/)(place)),
      pickup
        ? led('at', 'dash', undefined)
            .filter(isAddress)
            .filter((place) => !follows('collect', 'stay')(place) && (place.lead === 'at' || isHub(pickup.value)))
        : [],
      pickup
        ? led('to', 'dash').filter(
            (place) => (place.isTown || (place.lead === 'dash' && follows('vehicle')(place))) && !isCarriersLeg(place),
          )
        : [],
      hasArrived ? led('at').filter((place) => place.cues.length === 0 && comesAfter(/\b(?:in|a) $/)(place)) : [],
    ].map(elsewhere),
  );
  // With the destination known, the one address that is left is where the trip starts.
  const leftOver = led('at', 'dash', undefined)
    .filter(isAddress)
    .filter((place) => !follows('carry', 'event')(place) && !dropoffs.includes(place) && /\d/.test(place.value));
  const dropoff = onePlace(dropoffs);
  return { pickup: pickup === undefined && dropoffs.some(isCertain) ? onePlace(leftOver) : pickup, dropoff };
}
