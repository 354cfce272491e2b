import { z } from 'zod';

import { day, failsWith } from '../core/fields';
import { daysBetween, shiftDay } from '../core/time';
import { overrides } from './conflicts';

export const MAX_REPEATS = 200;

export const repetition = overrides.extend({
  /** Monday is 1 and Sunday 7. */
  weekdays: z.array(z.int().min(1).max(7)).min(1, failsWith('required')).max(7),
  until: day,
  keepCrew: z.boolean().default(true),
});
export type Repetition = z.infer<typeof repetition>;

/** The days that get a copy: the chosen weekdays after the job's own day, and none before today. */
export function repeatDays(
  jobDay: string,
  today: string,
  { weekdays, until }: Pick<Repetition, 'weekdays' | 'until'>,
): string[] {
  const first = jobDay < today ? today : shiftDay(jobDay, 1);
  const days = Array.from({ length: daysBetween(first, until) + 1 }, (_, index) => shiftDay(first, index));
  return days.filter((each) => weekdays.includes(new Date(each).getUTCDay() || 7));
}
