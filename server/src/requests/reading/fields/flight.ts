import { onFirstLeg, type Scan } from '../mentions/scan';
import { agreed, type Answer } from '../message/passage';
import { pattern } from '../patterns';
import type { Cue } from '../vocabulary/cues';
import { CONNECTS_TO } from '../vocabulary/flights';
import { isInDoubt } from './doubt';

/** Between two flights: "and then", or the number of the next line of an itinerary. */
const CONNECTION = pattern`\b${CONNECTS_TO}\b|\n2[.)]? $`;

/** Of two connecting flights, the car meets the second or delivers to the first. Other pairs are in doubt. */
export function readFlight(source: Scan, direction: Cue | undefined): Answer<string> {
  const flights = onFirstLeg(source, source.flights);
  if (flights.some((flight) => isInDoubt(source, flight))) return null;
  const [first, second, third] = flights;
  const isConnection = first && second && !third && CONNECTION.test(source.folded.slice(first.end, second.start));
  if (!isConnection || !direction) return agreed(flights);
  return direction === 'arrive' ? second : first;
}
