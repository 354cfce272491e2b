import { firstAnswer, type Found } from '../message/passage';
import { onFirstLeg, type Scan } from '../mentions/scan';
import type { TimeMention } from '../mentions/times';
import { pattern } from '../patterns';
import { LATE_DAY } from '../vocabulary/calendar';
import { readDate } from './date';
import { readPassengers } from './passengers';
import { readReturn } from './return-trip';
import { readRoute } from './route/read-route';
import { readTime } from './time';

type TextField = 'date' | 'time' | 'pickup' | 'dropoff' | 'flight' | 'returnDate' | 'returnTime';
type Trip = Record<TextField, Found<string> | null> & { passengers: Found<number> | null };

/** "Tonight" in the subject settles a "7.30" in the body. */
const SAID_OF_LATE_DAY = pattern`^(?:[a-z]{4,9} )?${LATE_DAY}\b`;

function afterNoon(time: TimeMention): TimeMention {
  const hour = Number(time.value.slice(0, 2));
  return time.isBare && hour < 12 ? { ...time, isBare: false, value: `${hour + 12}${time.value.slice(2)}` } : time;
}

/** Each field comes from the first of the sources that speaks of it. */
export function readTrip(scans: Scan[]): Trip {
  const routed = scans.map((source) => ({ ...source, route: readRoute(source) }));
  const pickup = firstAnswer(routed, ({ route }) => route.pickup);
  const dropoff = firstAnswer(routed, ({ route }) =>
    pickup && route.dropoff?.value === pickup.value ? undefined : route.dropoff,
  );
  const ends = { from: pickup?.value, to: dropoff?.value };

  const isTonight = scans.some((source) =>
    onFirstLeg(source, source.dates).some(({ start, end }) =>
      SAID_OF_LATE_DAY.test(source.folded.slice(start, end + 12)),
    ),
  );
  const sources = scans.map((source) => ({
    ...source,
    time: readTime(
      source,
      onFirstLeg(source, source.times).map((time) => (isTonight ? afterNoon(time) : time)),
      ends,
    ),
  }));
  const time = firstAnswer(sources, (source) => source.time);
  const known = scans.flatMap((source) => onFirstLeg(source, source.dates));
  const date = firstAnswer(sources, (source) => readDate(source, onFirstLeg(source, source.dates), source.time, known));
  const returns = scans.map((source) => ({
    ...source,
    back: readReturn(source, { ...ends, date: date?.value, time: time?.value }),
  }));
  return {
    date,
    time,
    pickup,
    dropoff,
    passengers: firstAnswer(scans, readPassengers),
    flight: firstAnswer(scans, (source) => onFirstLeg(source, source.flights)[0]),
    returnDate: firstAnswer(returns, ({ back }) => back.date),
    returnTime: firstAnswer(returns, ({ back }) => back.time),
  };
}
