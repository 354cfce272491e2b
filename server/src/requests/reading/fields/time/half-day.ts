import type { Scan } from '../../mentions/scan';
import type { TimeMention } from '../../mentions/times';

interface Leg {
  /** The times of what the trip is for: a flight, a train, a dinner. */
  appointments: TimeMention[];
  startsAtHub: boolean;
  endsAtHub: boolean;
  isItalian: boolean;
  isNightOut: boolean;
  isForDinner: boolean;
}

export const END_OF_NIGHT = '05:00';
const MAX_LEAD_MINUTES = 5 * 60;
const EARLIEST_START = '03:30';
const USUAL_START = '06:00';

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

/**
 * Decides between a.m. and p.m. for a bare time. It stays bare where both are likely: "at 4", unless there is a plane
 * to catch, and "at 2" on a night out. An Italian's "4.30" is on the 24-hour clock.
 */
export function resolveHalfDay(source: Scan, written: TimeMention, leg: Leg): TimeMention {
  const uses24Hours = ({ start, end }: TimeMention): boolean =>
    leg.isItalian && /\d[.:,]\d\d/.test(source.folded.slice(start, end));
  const appointments = leg.appointments.map((time) => (uses24Hours(time) ? { ...time, isBare: false } : time));
  const time = settledBy(appointments, written);
  if (leg.isForDinner && time.value >= USUAL_START) return { ...afterNoon(time), isBare: false };
  if (time.value >= (leg.endsAtHub || uses24Hours(time) ? EARLIEST_START : USUAL_START))
    return { ...time, isBare: false };
  const mayBeNight = leg.startsAtHub || leg.endsAtHub || uses24Hours(time) || leg.isNightOut;
  return time.value < EARLIEST_START && !mayBeNight ? afterNoon(time) : time;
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
