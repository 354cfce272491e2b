import { day } from '@berlina/domain/core/fields';
import { Problem } from '@berlina/domain/core/problem';
import { DAY_MS, dayIn, toWallTime } from '@berlina/domain/core/time';

const HAS_OFFSET = /(Z|[+-]\d\d:\d\d)$/;

/** The instant that a wall time names. Daylight saving makes some name none and some name two. */
export function pickupInstant(wallTime: string, timeZone: string): string {
  if (HAS_OFFSET.test(wallTime)) {
    // An offset can carry a time out of the century, where references would repeat and the job could not be saved again.
    if (!day.safeParse(dayIn(timeZone, wallTime)).success) throw new Problem('invalid', { field: 'pickupAt' });
    return new Date(wallTime).toISOString();
  }

  const clock = `${wallTime.slice(0, 16)}:00`;
  const offsetsNearby = [-DAY_MS, DAY_MS].map((shift) =>
    toWallTime(Date.parse(`${clock}Z`) + shift, timeZone).slice(19),
  );
  const readings = [...new Set(offsetsNearby)].map((offset) => clock + offset);
  const [earlier, later] = readings.filter((reading) => toWallTime(reading, timeZone) === reading);

  if (!earlier) throw new Problem('time_skipped', { field: 'pickupAt' });
  if (later) throw new Problem('time_repeated', { field: 'pickupAt', details: { earlier, later } });
  return new Date(earlier).toISOString();
}
