import type { Scan } from '../../mentions/scan';
import type { TimeMention } from '../../mentions/times';
import { fieldAt } from '../../message/passage';
import { anyOf, wordIn } from '../../patterns';
import { MORNING, NIGHT_OUT } from '../../vocabulary/calendar';
import { readLanguage } from '../language';

interface Leg {
  /** The times of what the trip is for: a flight, a train, a dinner. */
  appointments: TimeMention[];
  startsAtHub: boolean;
  endsAtHub: boolean;
}

interface HalfDayEvidence extends Leg {
  isItalian: boolean;
  isNightOut: boolean;
  isForDinner: boolean;
}

export const END_OF_NIGHT = '05:00';
const MAX_LEAD_MINUTES = 5 * 60;
const EARLIEST_START = '03:30';
const USUAL_START = '06:00';
const LATEST_DINNER_PICKUP = '08:45';
const A_NIGHT_OUT = wordIn(NIGHT_OUT);
const FOR_DINNER =
  /(?<!\b(?:back|return|home|time|before|after|ritorno|rientro|dopo|prima di|per)\b.{1,20})\b(?:dinner|cena)\b/;
const IN_DAYTIME = wordIn(anyOf`(?<!good )${MORNING}, lunch, pranzo, (?:all|full|the) day, (?<!buona )giornata, tour`);

function minutesOf({ value }: TimeMention): number {
  return Number(value.slice(0, 2)) * 60 + Number(value.slice(3));
}

export function afterNoon(time: TimeMention): TimeMention {
  const hour = Number(time.value.slice(0, 2));
  return time.isBare && hour < 12 ? { ...time, isBare: false, value: `${hour + 12}${time.value.slice(2)}` } : time;
}

/** A car "at 7.30" for a table at 8pm comes in the evening, and one "at 3" for a flight at 06:00 in the night. */
function settledBy(appointments: TimeMention[], time: TimeMention): TimeMention {
  const leadsToOne = (candidate: TimeMention): boolean =>
    appointments.some((appointment) => {
      const lead = minutesOf(appointment) - minutesOf(candidate);
      return !appointment.isBare && lead > 0 && lead <= MAX_LEAD_MINUTES;
    });
  return [{ ...time, isBare: false }, afterNoon(time)].find(leadsToOne) ?? time;
}

export function gatherHalfDayEvidence(source: Scan, leg: Leg): HalfDayEvidence {
  const hasOtherPurpose =
    leg.startsAtHub || leg.endsAtHub || leg.appointments.length > 0 || IN_DAYTIME.test(source.folded);
  return {
    ...leg,
    isItalian: readLanguage([source], '') === 'it',
    isNightOut: A_NIGHT_OUT.test(source.folded),
    isForDinner: !hasOtherPurpose && FOR_DINNER.test(source.folded),
  };
}

/**
 * Decides between a.m. and p.m. for a bare time. It stays bare where both are likely: "at 4", unless there is a plane
 * to catch, and "at 2" on a night out. In Italian, "4.30" is on the 24-hour clock.
 */
export function resolveHalfDay(source: Scan, written: TimeMention, evidence: HalfDayEvidence): TimeMention {
  const { startsAtHub, endsAtHub, isItalian, isNightOut, isForDinner } = evidence;
  const uses24Hours = ({ start, end }: TimeMention): boolean =>
    isItalian && /\d[.:,]\d\d/.test(source.folded.slice(start, end));
  const appointments = evidence.appointments.map((time) => (uses24Hours(time) ? { ...time, isBare: false } : time));
  const time = settledBy(appointments, written);
  const isColloquial = !uses24Hours(time) && !fieldAt(source, time);

  if (isColloquial && isForDinner && time.value >= USUAL_START && time.value <= LATEST_DINNER_PICKUP)
    return afterNoon(time);
  if (time.value >= (endsAtHub || uses24Hours(time) ? EARLIEST_START : USUAL_START)) return { ...time, isBare: false };
  const mayBeNight = startsAtHub || endsAtHub || isNightOut;
  return isColloquial && !mayBeNight && time.value < EARLIEST_START ? afterNoon(time) : time;
}

/** "Back at 5" is the first five o'clock after the way out. */
export function firstAfter(outward: string, time: TimeMention): TimeMention {
  if (!time.isBare) return time;
  const late = afterNoon(time);
  if (time.value > outward) return { ...time, isBare: false };
  if (late.value > outward) return late;
  const night = time.value.replace(/^12/, '00');
  return night < END_OF_NIGHT ? { ...time, isBare: false, value: night } : time;
}
