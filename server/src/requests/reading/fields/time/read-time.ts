import { isAddress, isHub } from '../../mentions/places';
import type { Scan } from '../../mentions/scan';
import { before, clauseAround, cuesBefore, cuesIn, isWithin, sentenceAround } from '../../mentions/surroundings';
import type { TimeMention } from '../../mentions/times';
import { agreed, type Answer, fieldAt, type Found, preferred } from '../../message/passage';
import { foldInPlace, pattern, type Span, wordIn } from '../../patterns';
import { OPEN_TIME, SECOND_THOUGHT } from '../../vocabulary/calendar';
import { CARRIER_ARRIVES, CUES, ENDING, RETURN } from '../../vocabulary/cues';
import { FLYING } from '../../vocabulary/flights';
import { isInDoubt } from '../doubt';
import { gatherHalfDayEvidence, resolveHalfDay } from './half-day';
import { type Purpose, purposeOf } from './purpose';

/** Where a leg starts and ends, as far as that is known. */
export interface Ends {
  from: string | undefined;
  to: string | undefined;
}

const ARRIVING = wordIn(CUES.arrive);
const RETURNING = wordIn(`(?<!and |andata e )${RETURN}`);
const CORRECTS = wordIn(SECOND_THOUGHT);
/** In characters. */
const MIN_STOP_GAP = 8;
const FINISHES = wordIn(ENDING);
const A_CARRIER_ARRIVES = wordIn(CARRIER_ARRIVES);
const FLIES = wordIn(FLYING);
const LEFT_TO_OFFICE = pattern`\b(?:${CUES.collect} [^\n.]{0,25}\b(?:hours?|or[ae]) (?:before|earlier|prima)|${OPEN_TIME})\b`;
const WANTED_LATER = pattern`\b(?:${CUES.collect}|come) [^\n.]{0,25}\b(?:hours?|minut(?:es|i)|or[ae]) (?:after|later|dopo)\b`;
const AT_HOUR = /,? (?:at|alle ore|alle|ore) $/;
const ENDS_AT = pattern`\b${ENDING}\b.{0,25}$`;

function arrivesAt(place: string | undefined, { folded }: Scan, time: TimeMention): boolean {
  return place !== undefined && (before(folded, time).split(ARRIVING).at(-1)?.includes(foldInPlace(place)) ?? false);
}

/** "From Via Po 2 at 9" is the car's time, whatever else the sentence speaks of. */
function followsStart(from: string | undefined, { folded }: Scan, time: TimeMention): boolean {
  return (
    isAddress(from ?? '') &&
    before(folded, time)
      .replace(AT_HOUR, '')
      .endsWith(foldInPlace(from ?? ''))
  );
}

/** The start of what the trip is for: a flight, a train, a dinner. */
function isAppointment({ folded }: Scan, time: TimeMention): boolean {
  const subject = cuesBefore(folded, time).find((cue) => cue !== 'leave' && cue !== 'stay');
  return (subject === 'carrier' || subject === 'event') && !ENDS_AT.test(before(folded, time));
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
function isEndingAtPickup({ text, folded }: Scan, time: Span, from: string | undefined): boolean {
  const { start, end } = sentenceAround(folded, time);
  const afterVerb = before(folded, time).split(FINISHES).slice(1).at(-1);
  return (
    from !== undefined &&
    text.slice(start, end).includes(from) &&
    afterVerb !== undefined &&
    cuesIn(afterVerb).length === 0
  );
}

function isStatedWithRoute({ text, folded }: Scan, time: Span, { from, to }: Ends): boolean {
  const { start, end } = sentenceAround(folded, time);
  return [from, to].every((place) => place !== undefined && text.slice(start, end).includes(place));
}

/** When the car is wanted. At an airport or a station that is the arrival, unless another time is given. */
export function readTime(source: Scan, times: TimeMention[], { from, to }: Ends): Answer<string> {
  const endsAtHub = isHub(to ?? '');
  const hasCarrier = source.flights.length > 0 || FLIES.test(source.folded) || A_CARRIER_ARRIVES.test(source.folded);
  const startsAtHub = isHub(from ?? '') || (!endsAtHub && !isAddress(from ?? '') && hasCarrier);
  const appointments = startsAtHub ? [] : times.filter((time) => isAppointment(source, time));
  const evidence = gatherHalfDayEvidence(source, { appointments, startsAtHub, endsAtHub });

  const judged = times.map((written): Found<string | null> & { purpose: Purpose } => {
    const time = resolveHalfDay(source, written, evidence);
    const isUnsure = isInDoubt(source, time) || time.isBare;
    const purpose = followsStart(from, source, time) ? 'pickup' : purposeOf(source, time);
    const arrivesElsewhere = purpose === 'arrival' && !startsAtHub && !arrivesAt(from, source, time);
    return { ...time, purpose: arrivesElsewhere ? 'other' : purpose, value: isUnsure ? null : time.value };
  });
  const purposes: Purpose[] = source.isTicket ? ['arrival'] : ['pickup', 'arrival', 'unstated'];
  if (startsAtHub && !endsAtHub && !source.isTicket) purposes.push('carrier');
  const candidates = preferred(
    ...purposes.map((purpose) => judged.filter((time) => time.purpose === purpose)),
    judged.filter((time) => isEndingAtPickup(source, time, from)),
  );
  // In "it's at 9, come an hour before" or "what time do you suggest?", the time given is not the car's.
  const [first] = candidates;
  const isUnconfirmed = first?.purpose === 'carrier' || (first?.purpose === 'unstated' && !fieldAt(source, first));
  if (isUnconfirmed && LEFT_TO_OFFICE.test(source.folded)) return null;
  if (first?.purpose === 'arrival' && WANTED_LATER.test(source.folded)) return null;

  const closest = closestToTrip(source, candidates, from);
  const time = agreed(!startsAtHub && isItinerary(source, closest) ? closest.slice(0, 1) : closest);
  if (!time || startsAtHub) return time;
  // A trip starts with its pickup, so an earlier time that nothing explains has as good a claim.
  const rivals = judged.filter(({ purpose, value }) => purpose === 'unstated' && value && value < time.value);
  const withRoute = [time, ...rivals].filter((rival) => isStatedWithRoute(source, rival, { from, to }));
  if (withRoute.length === 1) return agreed(withRoute);
  return agreed([time, ...closestToTrip(source, [time, ...rivals], from)]);
}
