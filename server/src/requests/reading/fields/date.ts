import { agreed, type Answer, fieldAt, preferred } from '../message/passage';
import type { DateMention } from '../mentions/dates';
import type { Scan } from '../mentions/scan';
import { cuesBefore, isWithin, sentenceAround } from '../mentions/surroundings';
import type { Span } from '../patterns';
import { isInDoubt } from './doubt';

/** "Friday" beside "Friday 12 March" is that Friday, and not the coming one. */
function spelledOut(date: DateMention, dates: DateMention[]): DateMention {
  if (date.form === 'full' || date.form === 'relative') return date;
  const fits = (day: string): boolean =>
    date.form === 'day' ? day.slice(8) === date.value?.slice(8) : new Date(day).getUTCDay() === date.weekday;
  const fuller = dates.find(
    ({ form, value }) => (form === 'full' || form === 'day') && form !== date.form && value && fits(value),
  );
  return fuller ? { ...date, value: fuller.value } : date;
}

/** The day of a leg. Of several, it is the one said with the leg's time, or with the request for a car. */
export function readDate(
  source: Scan,
  mentions: DateMention[],
  time: Span | null | undefined,
  known = mentions,
): Answer<string> {
  const dates = mentions.map((date) => (isInDoubt(source, date) ? { ...date, value: null } : spelledOut(date, known)));
  const sentence = time && sentenceAround(source.folded, time);
  const withTime = sentence ? dates.filter((date) => isWithin(sentence, date)) : [];
  const labelled = dates.filter((date) => fieldAt(source, date));
  const asksForCar = (date: Span): boolean =>
    cuesBefore(source.folded, date).some((cue) => cue === 'collect' || cue === 'vehicle');
  return agreed(
    preferred(
      withTime.filter((date) => time && date.start < time.start).slice(-1),
      withTime.slice(0, 1),
      preferred(labelled.filter(asksForCar), labelled).slice(0, 1),
      dates.filter(asksForCar),
      dates.filter((date) => cuesBefore(source.folded, date)[0] !== 'event'),
      dates,
    ),
  );
}
