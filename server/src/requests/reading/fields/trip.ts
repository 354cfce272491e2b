import { firstAnswer, type Found } from '../message/passage';
import { onFirstLeg, type Scan } from '../mentions/scan';
import { readDate } from './date';
import { readPassengers } from './passengers';
import { readReturn } from './return-trip';
import { readRoute } from './route';
import { readTime } from './time';

type TextField = 'date' | 'time' | 'pickup' | 'dropoff' | 'flight' | 'returnDate' | 'returnTime';
type Trip = Record<TextField, Found<string> | null> & { passengers: Found<number> | null };

/** Each field comes from the first of the sources that speaks of it. */
export function readTrip(scans: Scan[]): Trip {
  const routed = scans.map((source) => ({ ...source, route: readRoute(source) }));
  const pickup = firstAnswer(routed, ({ route }) => route.pickup);
  const dropoff = firstAnswer(routed, ({ route }) =>
    pickup && route.dropoff?.value === pickup.value ? undefined : route.dropoff,
  );
  const ends = { from: pickup?.value, to: dropoff?.value };

  const sources = scans.map((source) => ({
    ...source,
    time: readTime(source, onFirstLeg(source, source.times), ends),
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
