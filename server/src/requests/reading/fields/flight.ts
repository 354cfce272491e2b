import { onFirstLeg, type Scan } from '../mentions/scan';
import { agreed, type Answer } from '../message/passage';
import { isInDoubt } from './doubt';

/** Of two flights on the way out, either may be the one that the car meets. */
export function readFlight(source: Scan): Answer<string> {
  const flights = onFirstLeg(source, source.flights);
  return flights.some((flight) => isInDoubt(source, flight)) ? null : agreed(flights);
}
