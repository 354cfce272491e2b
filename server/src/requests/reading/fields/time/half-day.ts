import { onReturn, type Scan } from '../../mentions/scan';
import type { TimeMention } from '../../mentions/times';
import { fieldAt } from '../../message/passage';
import { anyOf, pattern, wordIn } from '../../patterns';
import { EVENING_OUTING, MORNING, NIGHT_OUT } from '../../vocabulary/calendar';
import { readLanguage } from '../language';

export interface Leg {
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
const MINUTES_IN_DAY = 24 * 60;
const MAX_LEAD_MINUTES = 5 * 60;
const EARLIEST_START = '03:30';
const USUAL_START = '06:00';
const MORNING_APPOINTMENT = '08:00';
const LATEST_DINNER_PICKUP = '08:45';
const LATEST_DINNER = '09:00';
const A_NIGHT_OUT = wordIn(NIGHT_OUT);
const FOR_DINNER = pattern`(?<!\b(?:back|return|home|time|before|after|ritorno|rientro|dopo|prima di|per)\b.{1,20})\b${EVENING_OUTING}\b`;
const IN_DAYTIME = wordIn(anyOf`(?<!good )${MORNING}, lunch, pranzo, (?:all|full|the) day, (?<!buona )giornata, tour`);

/** From `earlier` to the next `later`, which may be past midnight. */
export function countMinutesBetween(earlier: string, later: string): number {
  const toMinutes = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  return (toMinutes(later) - toMinutes(earlier) + MINUTES_IN_DAY) % MINUTES_IN_DAY;
}

export function afterNoon(time: TimeMention): TimeMention {
  const hour = Number(time.value.slice(0, 2));
  return time.isBare && hour < 12 ? { ...time, isBare: false, value: `${hour + 12}${time.value.slice(2)}` } : time;
}

/** A car "at 7.30" for a table at 8pm comes in the evening, and one "at 3" for a flight at 06:00 in the night. */
function settledBy(appointments: TimeMention[], time: TimeMention): TimeMention {
  const leadsToOne = (candidate: TimeMention): boolean =>
    appointments.some((appointment) => {
      const lead = countMinutesBetween(candidate.value, appointment.value);
      return !appointment.isBare && lead > 0 && lead <= MAX_LEAD_MINUTES;
    });
  return [{ ...time, isBare: false }, afterNoon(time)].find(leadsToOne) ?? time;
}

function isLateAtNight({ value, isBare }: TimeMention): boolean {
  return !isBare && (value >= '21:00' || value < END_OF_NIGHT);
}

export function gatherHalfDayEvidence(source: Scan, leg: Leg): HalfDayEvidence {
  const hasOtherPurpose =
    leg.startsAtHub ||
    leg.endsAtHub ||
    leg.appointments.some((time) => !time.isBare || time.value > LATEST_DINNER) ||
    IN_DAYTIME.test(source.folded);
  return {
    ...leg,
    isItalian: readLanguage([source], '') === 'it',
    // A night out that has a return starts before the small hours.
    isNightOut: A_NIGHT_OUT.test(source.folded) && !onReturn(source, source.times).some(isLateAtNight),
    isForDinner: !hasOtherPurpose && FOR_DINNER.test(source.folded),
  };
}

/**
 * Decides between a.m. and p.m. for a bare time. It stays bare where both are likely: "at 5", unless there is a plane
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

  const isSpokenEnglish = !isItalian && !/\d/.test(source.folded.slice(time.start, time.end));
  const mayStartEarly = uses24Hours(time) || (endsAtHub && !isSpokenEnglish);
  if (time.value >= (mayStartEarly ? EARLIEST_START : USUAL_START)) return { ...time, isBare: false };
  const leadsToMorning = source.times.some(({ value }) => value >= MORNING_APPOINTMENT && value < '12:00');
  if (isItalian && !isNightOut && leadsToMorning && time.value >= END_OF_NIGHT) return { ...time, isBare: false };

  // "All'una" alone is lunchtime, even at a station.
  const isLunchtime = source.folded.startsWith('una', time.start);
  const mayBeNight = isNightOut || ((startsAtHub || endsAtHub) && !isLunchtime);
  const isTooEarly = time.value < (isItalian ? EARLIEST_START : END_OF_NIGHT);
  return isColloquial && !mayBeNight && isTooEarly ? afterNoon(time) : time;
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
