import type { TimeMention } from '../../mentions/times';

export const END_OF_NIGHT = '05:00';
const MAX_LEAD_MINUTES = 5 * 60;

function minutesOf({ value }: TimeMention): number {
  return Number(value.slice(0, 2)) * 60 + Number(value.slice(3));
}

export function afterNoon(time: TimeMention): TimeMention {
  const hour = Number(time.value.slice(0, 2));
  return time.isBare && hour < 12 ? { ...time, isBare: false, value: `${hour + 12}${time.value.slice(2)}` } : time;
}

/** A car "at 7.30" for a table at 8pm comes in the evening, and one "at 3" for a flight at 06:00 in the night. */
export function settledBy(appointments: TimeMention[], time: TimeMention): TimeMention {
  const leadsToOne = (candidate: TimeMention): boolean =>
    appointments.some((appointment) => {
      const lead = minutesOf(appointment) - minutesOf(candidate);
      return !appointment.isBare && lead > 0 && lead <= MAX_LEAD_MINUTES;
    });
  return [{ ...time, isBare: false }, afterNoon(time)].find(leadsToOne) ?? time;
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
