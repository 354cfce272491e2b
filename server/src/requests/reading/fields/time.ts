import { agreed, type Answer, fieldAt, preferred } from '../message/passage';
import { isAddress, isHub } from '../mentions/places';
import type { Scan } from '../mentions/scan';
import { after, before, cuesBefore, isWithin, sentenceAround } from '../mentions/surroundings';
import type { TimeMention } from '../mentions/times';
import { foldInPlace, pattern, wordIn } from '../patterns';
import { FLYING } from '../vocabulary/flights';
import { CUES } from '../vocabulary/cues';
import { isInDoubt } from './doubt';

/** Where a leg starts and ends, as far as that is known. */
export interface Ends {
  from: string | undefined;
  to: string | undefined;
}

type Purpose = 'pickup' | 'unstated' | 'arrival' | 'carrier' | 'other';

const NAMED_AFTER = pattern`^ (?:(?<carrier>flight|train|ferry)(?! ?[:§]| is| no| number)|(?<pickup>pick[- ]?up)|meeting|appointment|departure)\b`;
const ARRIVAL_AFTER = pattern`^[ :-]{1,3}${CUES.arrive}\b`;
const ARRIVING = wordIn(CUES.arrive);
const FLIES = wordIn(FLYING);
const CARRIER_ABOVE = pattern`\b${CUES.carrier}\b[^\n]{0,60}\n[^\n]{0,25}$`;
/** "At 4" is 16:00 as likely as 04:00, unless there is a plane to catch. */
const FIRST_PLAUSIBLE = { toHub: '03:30', elsewhere: '06:00' };

function purposeOf(source: Scan, time: TimeMention): Purpose {
  const named = NAMED_AFTER.exec(after(source.visible, time));
  if (named) return named.groups?.pickup ? 'pickup' : 'other';

  const [nearest, ...earlier] = cuesBefore(source.folded, time).filter((cue) => cue !== 'stay');
  if (!nearest && ARRIVAL_AFTER.test(after(source.visible, time)) && before(source.folded, time).length < 8)
    return 'arrival';
  const sentence = sentenceAround(source.folded, time);
  const followsFlight = source.flights.some((flight) => flight.start >= sentence.start && flight.end <= time.start);
  switch (nearest) {
    case 'collect':
      return 'pickup';
    case 'arrive':
      return 'arrival';
    case 'event':
      return 'other';
    case 'carrier':
      return earlier[0] === 'arrive' ? 'arrival' : 'carrier';
    case 'leave': {
      // The flight or the train has had its time: "il volo è alle 11, partiamo alle 8".
      if (
        earlier.includes('carrier') &&
        !earlier.includes('arrive') &&
        source.times.some((other) => other.start >= sentence.start && other.end < time.start)
      )
        return 'unstated';
      const subject = earlier.find((cue) => cue !== 'leave');
      const isUnderCarrier =
        !subject &&
        !fieldAt(source, time) &&
        CARRIER_ABOVE.test(source.folded.slice(Math.max(0, time.start - 100), time.start));
      const isByCarrier = /^ (?:con il|col|on|with) (?:§|volo|treno|flight)/.test(after(source.visible, time));
      return subject === 'carrier' || followsFlight || isUnderCarrier || isByCarrier ? 'other' : 'unstated';
    }
    case 'vehicle':
      return earlier.length > 0 || !followsFlight ? 'pickup' : 'carrier';
    default:
      return followsFlight ? 'carrier' : 'unstated';
  }
}

function arrivesAt(place: string | undefined, { folded }: Scan, time: TimeMention): boolean {
  return place !== undefined && (before(folded, time).split(ARRIVING).at(-1)?.includes(foldInPlace(place)) ?? false);
}

/** When the car is wanted. At an airport or a station that is the arrival, unless another time is given. */
export function readTime(source: Scan, times: TimeMention[], { from, to }: Ends): Answer<string> {
  const endsAtHub = to !== undefined && isHub(to);
  const startsAtHub =
    isHub(from ?? '') ||
    (!endsAtHub && !isAddress(from ?? '') && (source.flights.length > 0 || FLIES.test(source.folded)));
  const firstPlausible = endsAtHub ? FIRST_PLAUSIBLE.toHub : FIRST_PLAUSIBLE.elsewhere;
  const judged = times.map((time) => {
    const isUnsure = isInDoubt(source, time) || (time.isBare && time.value < firstPlausible);
    const purpose = purposeOf(source, time);
    return {
      ...time,
      purpose: purpose === 'arrival' && !startsAtHub && !arrivesAt(from, source, time) ? 'other' : purpose,
      value: isUnsure ? null : time.value,
    };
  });
  const purposes: Purpose[] = source.isTicket ? ['arrival'] : ['pickup', 'arrival', 'unstated'];
  if (startsAtHub && !endsAtHub && !source.isTicket) purposes.push('carrier');
  const candidates = preferred(...purposes.map((purpose) => judged.filter((time) => time.purpose === purpose)));
  // Below a form's own time come those of later trips, and the time at which it was sent.
  const field = candidates.map((time) => fieldAt(source, time)).find(Boolean);
  return agreed(field ? candidates.filter((time) => isWithin(field, time)) : candidates);
}
