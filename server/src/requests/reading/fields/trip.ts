import { isHub } from '../mentions/places';
import { onFirstLeg, type Scan } from '../mentions/scan';
import { sentenceAround } from '../mentions/surroundings';
import type { TimeMention } from '../mentions/times';
import { agreed, type Answer, firstAnswer, type Found } from '../message/passage';
import { anyOf, pattern, wordIn } from '../patterns';
import { LATE_DAY, MIDNIGHT, MONTH, NIGHT } from '../vocabulary/calendar';
import type { Cue } from '../vocabulary/cues';
import { findAttachedDate, findMorningAfter, readDate } from './date';
import { readFlight } from './flight';
import { findLaterLegs } from './later-leg';
import { readPassengers } from './passengers/read-passengers';
import { readReturn } from './return-trip';
import { readRoute } from './route/read-route';
import { afterNoon, countMinutesBetween, END_OF_NIGHT } from './time/half-day';
import { type Ends, MAX_WAIT_MINUTES, readTime } from './time/read-time';

type TextField = 'date' | 'time' | 'pickup' | 'dropoff' | 'flight' | 'returnDate' | 'returnTime';
type Trip = Record<TextField, Found<string> | null> & { passengers: Found<number> | null };

/** "Tonight" in the subject settles a "7.30" in the body. */
const SAID_OF_LATE_DAY = pattern`^(?:[a-z]{4,9} |[a-z ]{0,10}\d[^ ]{0,9} (?:${MONTH} )?)?(?:in the |nel |di |in )?(?<part>${LATE_DAY}|night)\b`;
const AT_NIGHT = wordIn(anyOf`(?<!di |\d[:.]\d\d )${NIGHT}, ${MIDNIGHT}, tonight, stasera`);
const END_OF_EVENING = '03:30';

function lateDayPartIn(scans: Scan[]): string | undefined {
  return scans
    .filter((source) => agreed(onFirstLeg(source, source.dates)))
    .flatMap((source) => onFirstLeg(source, source.dates).map(({ start, end }) => source.folded.slice(start, end + 20)))
    .map((words) => SAID_OF_LATE_DAY.exec(words)?.groups?.part)
    .find(Boolean);
}

/** "Saturday night at 2" is Sunday to a calendar, and the writer may or may not have allowed for that. */
function isPastMidnight(source: Scan, time: Answer<string>): boolean {
  if (!time || time.value >= END_OF_EVENING) return false;
  if (['full', 'day'].includes(findAttachedDate(source, time, source.dates)?.form ?? '')) return false;
  const { folded } = source;
  const { start, end } = sentenceAround(folded, time);
  return AT_NIGHT.test(folded.slice(start, end));
}

/** Whether the passenger arrives at an airport, station or port, or leaves from one. */
function getDirection({ from = '', to = '' }: Ends): Cue | undefined {
  if (isHub(from) === isHub(to)) return undefined;
  return isHub(from) ? 'arrive' : 'leave';
}

/** Each field comes from the first of the sources that speaks of it. */
function readLegs(passages: Scan[]): Trip {
  const routed = passages.map((source) => ({ ...source, route: readRoute(source) }));
  const pickup = firstAnswer(routed, ({ route }) => route.pickup);
  const dropoff = firstAnswer(routed, ({ route }) =>
    pickup && route.dropoff?.value === pickup.value ? undefined : route.dropoff,
  );
  const ends = { from: pickup?.value, to: dropoff?.value };
  const direction = getDirection(ends);
  const scans = passages.map((source) => ({
    ...source,
    returnStretches: [...source.returnStretches, ...findLaterLegs(source, ends)],
  }));

  const dayPart = lateDayPartIn(scans);
  const inDayPart = (time: TimeMention): TimeMention =>
    !dayPart || (dayPart === 'night' && time.value < END_OF_NIGHT) ? time : afterNoon(time);
  const sources = scans.map((source) => ({
    ...source,
    time: readTime(source, onFirstLeg(source, source.times).map(inDayPart), ends),
  }));
  const time = firstAnswer(sources, (source) => source.time);
  const known = scans.flatMap((source) => onFirstLeg(source, source.dates));
  const date = firstAnswer(sources, (source) => {
    const morningAfter = source.time && source.time.value < END_OF_NIGHT && findMorningAfter(source);
    if (morningAfter) return agreed([morningAfter]);
    if (isPastMidnight(source, source.time)) return null;
    return readDate(source, onFirstLeg(source, source.dates), source.time, known, direction);
  });
  const returns = scans.map((source) => ({
    ...source,
    back: readReturn(source, { ...ends, date: date?.value, time: time?.value }),
  }));
  return {
    date,
    time,
    pickup,
    dropoff,
    passengers: firstAnswer(passages, readPassengers),
    flight: firstAnswer(scans, (source) => readFlight(source, direction)),
    returnDate: firstAnswer(returns, ({ back }) => back.date),
    returnTime: firstAnswer(returns, ({ back }) => back.time),
  };
}

/** "They need taking back at 11", with no way out described, is the only leg. */
function isOnlyWayBack({ date, time, pickup, dropoff, returnDate, returnTime }: Trip): boolean {
  if (dropoff) return false;
  if (!returnTime) return !time && !pickup;
  const isSameDay = returnDate?.value === date?.value;
  return time
    ? isSameDay && !pickup && countMinutesBetween(time.value, returnTime.value) <= MAX_WAIT_MINUTES
    : !pickup || isSameDay;
}

export function readTrip(scans: Scan[]): Trip {
  const trip = readLegs(scans);
  const hasReturn = scans.some((source) => source.returnStretches.length > 0);
  return hasReturn && isOnlyWayBack(trip)
    ? readLegs(scans.map((source) => ({ ...source, returnStretches: [] })))
    : trip;
}
