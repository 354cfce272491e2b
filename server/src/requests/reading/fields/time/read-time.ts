import { isAddress, isHub } from '../../mentions/places';
import type { Scan } from '../../mentions/scan';
import { after, before, clauseAround, cuesBefore, cuesIn, isWithin, sentenceAround } from '../../mentions/surroundings';
import type { TimeMention } from '../../mentions/times';
import { agreed, type Answer, fieldAt, type Found, preferred } from '../../message/passage';
import { anyOf, foldInPlace, pattern, type Span, wordIn } from '../../patterns';
import { OPEN_TIME, SECOND_THOUGHT } from '../../vocabulary/calendar';
import { CARRIER_ARRIVES, CUES, ENDING, RETURN } from '../../vocabulary/cues';
import { FLYING } from '../../vocabulary/flights';
import { isInDoubt } from '../doubt';
import { countMinutesBetween, gatherHalfDayEvidence, type Leg, resolveHalfDay } from './half-day';
import { type Purpose, purposeOf } from './purpose';

/** Where a leg starts and ends, as far as that is known. */
export interface Ends {
  from: string | undefined;
  to: string | undefined;
}

type ClassifiedTime = Found<string | null> & { purpose: Purpose };

/** From an arrival to its pickup. A time further on belongs to another leg. */
export const MAX_WAIT_MINUTES = 150;
const ARRIVING = wordIn(CUES.arrive);
const RETURNING = wordIn(`(?<!and |andata e )${RETURN}`);
const CORRECTS = wordIn(SECOND_THOUGHT);
/** In characters. */
const MIN_STOP_GAP = 8;
const FINISHES = wordIn(ENDING);
const A_CARRIER_ARRIVES = wordIn(
  anyOf`${CARRIER_ARRIVES}, (?:${CUES.arrive}|reach(?:ing)?) [^.\n]{0,80} (?:by|in|col|con il) (?:train|treno|ferry|traghetto)`,
);
const LANDS = /\b(?:land(?:s|ing)?|fly(?:ing)? into|atterr[a-z]{1,6})\b/;
const FLIES = wordIn(FLYING);
const LEFT_TO_OFFICE = pattern`\b(?:${CUES.collect} [^\n.]{0,25}\b(?:hours?|or[ae]) (?:before|earlier|prima)|${OPEN_TIME})\b`;
const WANTED_LATER = pattern`\b(?:${CUES.collect}|come) [^\n.]{0,25}\b(?:hours?|minut(?:es|i)|or[ae]) (?:after|later|dopo)\b`;
const AT_HOUR = /(?:,? (?:at|alle ore|alle|ore|per le|verso le|around)|,)? $/;
const FROM_PLACE = /^,? (?:from (?:the )?|da |dal |dall'|dalla |sotto (?:l')?)/;
const READY_AT = /\b(?:so|quindi|be off|be out|usciamo|fuori)\b[^,]{0,30}$/;
const PLAIN_TIME_LABEL = /^(?:(?:date|data)(?: and | & | e |\/))?(?:time|ora|orario)$/;
const ENDS_AT = pattern`\b${ENDING}\b.{0,25}$`;

function arrivesAt(place: string | undefined, { folded }: Scan, time: TimeMention): boolean {
  return place !== undefined && (before(folded, time).split(ARRIVING).at(-1)?.includes(foldInPlace(place)) ?? false);
}

/** "From Via Po 2 at 9" and "9:00 from Via Po 2" give the car's time, whatever else the sentence speaks of. */
function isBesideStart(from: string | undefined, { folded }: Scan, time: TimeMention): boolean {
  if (!from || FINISHES.test(before(folded, time))) return false;
  const start = foldInPlace(from);
  return (
    before(folded, time).replace(AT_HOUR, '').endsWith(start) ||
    (FROM_PLACE.test(after(folded, time)) && after(folded, time).replace(FROM_PLACE, '').startsWith(start))
  );
}

/** The start of what the trip is for: a flight, a train, a dinner. */
function isAppointment(source: Scan, time: TimeMention, to: string | undefined): boolean {
  const { folded } = source;
  const subject = cuesBefore(folded, time).find((cue) => cue !== 'leave' && cue !== 'stay');
  const isDeparture =
    (subject === 'carrier' || purposeOf(source, time) === 'carrier') && (!to || isHub(to) || FLIES.test(folded));
  return (isDeparture || subject === 'event') && !ENDS_AT.test(before(folded, time));
}

/** Of several times with one purpose, those said closest to the rest of the trip. */
function closestToTrip<Time extends Span>(source: Scan, times: Time[], from: string | undefined): Time[] {
  const { text, folded, dates } = source;
  // Below a form's own time come those of later trips, and the time at which it was sent.
  const field = times.map((time) => fieldAt(source, time)).find(Boolean);
  if (field) return times.filter((time) => isWithin(field, time));

  const namesStart = ({ start, end }: Span): boolean => from !== undefined && text.slice(start, end).includes(from);
  const hasDate = (sentence: Span): boolean => dates.some((date) => isWithin(sentence, date));
  return preferred(
    times.filter((time) => namesStart(clauseAround(folded, time))),
    times.filter((time) => namesStart(sentenceAround(folded, time))),
    times.filter((time) => RETURNING.test(before(folded, time))),
    times.filter((time) => hasDate(sentenceAround(folded, time))),
    times,
  );
}

/** Times of one day's stops in order, of which the first is the pickup. Words between them rule out "9:00-9:30". */
function isItinerary({ folded }: Scan, times: Found<string | null>[]): boolean {
  return times.every((time, index) => {
    const previous = times[index - 1];
    if (!previous) return true;
    const isLater = previous.value !== null && time.value !== null && time.value > previous.value;
    return (
      isLater && time.start - previous.end >= MIN_STOP_GAP && !CORRECTS.test(folded.slice(previous.end, time.start))
    );
  });
}

/** "She finishes at Villa Flora at 15:30", when the trip starts at Villa Flora. */
function isEndingAtPickup(source: Scan, time: Span, from: string | undefined): boolean {
  const afterVerb = before(source.folded, time).split(FINISHES).slice(1).at(-1);
  return isStatedWith(source, time, [from]) && afterVerb !== undefined && cuesIn(afterVerb).length === 0;
}

function isStatedWith({ text, folded }: Scan, time: Span, places: (string | undefined)[]): boolean {
  const { start, end } = sentenceAround(folded, time);
  return places.every((place) => place !== undefined && text.slice(start, end).includes(place));
}

/**
 * A trip starts with its pickup, so an earlier time that nothing explains has as good a claim. One shortly before it
 * and away from the pickup place is only its reason: "curfew 23:00, so a van at 23:45".
 */
function isRival(source: Scan, other: ClassifiedTime, time: Found<string>, from: string | undefined): boolean {
  if (other.purpose !== 'unstated' || !other.value || other.value >= time.value) return false;
  return (
    fieldAt(source, other) !== undefined ||
    isStatedWith(source, other, [from]) ||
    countMinutesBetween(other.value, time.value) > MAX_WAIT_MINUTES
  );
}

/** The leg meets a plane, a train or a ship. "We fly into Pisa" does, although "Pisa" names no airport. */
export function startsWithArrival({ flights, folded, isTicket, times }: Scan, { from = '', to = '' }: Ends): boolean {
  if (isHub(from)) return true;
  if (isAddress(from)) return false;
  if (isHub(to)) return times[0] !== undefined && LANDS.test(before(folded, times[0]));
  return isTicket || flights.length > 0 || FLIES.test(folded) || A_CARRIER_ARRIVES.test(folded);
}

/** "We dock at 7 and would leave at 8.30". */
function findDeparturesAfterArrival({ folded }: Scan, times: ClassifiedTime[]): ClassifiedTime[] {
  const arrival = times.find(({ purpose }) => purpose === 'arrival');
  return times.filter((time) => {
    if (!arrival?.value || !time.value || time.purpose === 'other' || time.start <= arrival.start) return false;
    const isDeparture = cuesBefore(folded, time)[0] === 'leave' || READY_AT.test(before(folded, time));
    return isDeparture && countMinutesBetween(arrival.value, time.value) <= MAX_WAIT_MINUTES;
  });
}

/** Gives each time its purpose, and a null value where it is in doubt. */
function classifyTimes(source: Scan, times: TimeMention[], from: string | undefined, leg: Leg): ClassifiedTime[] {
  const evidence = gatherHalfDayEvidence(source, leg);
  return times.map((written) => {
    const time = resolveHalfDay(source, written, evidence);
    const isUnsure = isInDoubt(source, time) || time.isBare;
    const purpose = !leg.startsAtHub && isBesideStart(from, source, time) ? 'pickup' : purposeOf(source, time);
    const arrivesElsewhere = purpose === 'arrival' && !leg.startsAtHub && !arrivesAt(from, source, time);
    return { ...time, purpose: arrivesElsewhere ? 'other' : purpose, value: isUnsure ? null : time.value };
  });
}

/** The times that may be the car's, in groups from the strongest evidence to the weakest. */
function rankTimes(source: Scan, times: ClassifiedTime[], { startsAtHub, endsAtHub }: Leg): ClassifiedTime[][] {
  const filterByPurpose = (purpose: Purpose): ClassifiedTime[] => times.filter((time) => time.purpose === purpose);
  if (source.isTicket) return [filterByPurpose('arrival')];
  return [
    filterByPurpose('pickup'),
    filterByPurpose('unstated').filter((time) => PLAIN_TIME_LABEL.test(fieldAt(source, time)?.labelText ?? '')),
    findDeparturesAfterArrival(source, times),
    filterByPurpose('arrival'),
    filterByPurpose('unstated'),
    startsAtHub && !endsAtHub ? filterByPurpose('carrier') : [],
  ];
}

/** When the car is wanted. At an airport or a station that is the arrival, unless another time is given. */
export function readTime(source: Scan, times: TimeMention[], { from, to }: Ends): Answer<string> {
  const startsAtHub = startsWithArrival(source, { from, to });
  const appointments = startsAtHub ? [] : times.filter((time) => isAppointment(source, time, to));
  const leg = { appointments, startsAtHub, endsAtHub: isHub(to ?? '') };
  const classified = classifyTimes(source, times, from, leg);
  const candidates = preferred(
    ...rankTimes(source, classified, leg),
    classified.filter((time) => isEndingAtPickup(source, time, from)),
  );
  // In "it's at 9, come an hour before" or "what time do you suggest?", the time given is not the car's.
  const [first] = candidates;
  const isUnconfirmed = first?.purpose === 'carrier' || (first?.purpose === 'unstated' && !fieldAt(source, first));
  if (isUnconfirmed && appointments.every(({ start }) => start === first.start) && LEFT_TO_OFFICE.test(source.folded))
    return null;
  if (first?.purpose === 'arrival' && !fieldAt(source, first) && WANTED_LATER.test(source.folded)) return null;

  const lastLanding = times.findLast((time) => time.isLanding);
  const closest = preferred(
    candidates.filter((time) => time.start === lastLanding?.start),
    closestToTrip(source, candidates, from),
  );
  const time = agreed(!startsAtHub && isItinerary(source, closest) ? closest.slice(0, 1) : closest);
  if (!time || startsAtHub) return time;
  const rivals = classified.filter((other) => isRival(source, other, time, from));
  const withRoute = [time, ...rivals].filter((rival) => isStatedWith(source, rival, [from, to]));
  if (withRoute.length === 1) return agreed(withRoute);
  return agreed([time, ...closestToTrip(source, [time, ...rivals], from)]);
}
