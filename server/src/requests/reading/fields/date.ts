import { shiftDay } from '@berlina/domain/core/time';

import { agreed, type Answer, fieldAt, preferred } from '../message/passage';
import { type DateMention, weekdayOf } from '../mentions/dates';
import type { Scan } from '../mentions/scan';
import { after, before, cuesBefore, isWithin, paragraphAround, sentenceAround } from '../mentions/surroundings';
import { pattern, type Span, wordIn } from '../patterns';
import { NEXT_DAY, OPEN_DAY } from '../vocabulary/calendar';
import { isInDoubt } from './doubt';

const RANGE_START =
  /(?:\b(?:from|dal|dall')(?: the)? ?(?:§{3,30}|\d\d?(?:st|nd|rd|th)?) (?:to|through|al|all')(?: the)? ?|(?<![\d:.])\d\d?-)$/;
const NEARBY_DAYS = 10;
const ON_NEXT_DAY = wordIn(NEXT_DAY);
const THEN_NEXT_DAY = pattern`^ (?:the|del|della|il|la) ${NEXT_DAY}`;
const DAY_IS_OPEN = wordIn(OPEN_DAY);

/** "The 9th", said of a fair on 12 March, is 9 March and not the coming 9th. */
function dayNear(anchor: string, { day, weekday }: DateMention): string | undefined {
  return Array.from({ length: 2 * NEARBY_DAYS + 1 }, (_, index) => shiftDay(anchor, index - NEARBY_DAYS)).find(
    (date) => Number(date.slice(8)) === day && (weekday === undefined || weekdayOf(date) === weekday),
  );
}

/** "Friday" beside "Friday 12 March" is that Friday, and not the coming one. */
function spelledOut(date: DateMention, dates: DateMention[]): DateMention {
  const valuesOf = (...forms: DateMention['form'][]): string[] =>
    dates.flatMap(({ form, value }) => (value && forms.includes(form) ? [value] : []));
  if (date.form === 'weekday')
    return { ...date, value: valuesOf('full', 'day').find((day) => weekdayOf(day) === date.weekday) ?? date.value };
  if (date.form !== 'day') return date;

  const anchors = valuesOf('full');
  const same = anchors.find((anchor) => Number(anchor.slice(8)) === date.day);
  const anchor = same ?? anchors[0];
  return { ...date, value: (anchor && dayNear(anchor, date)) ?? date.value };
}

/** "Dal 10 al 15 ottobre" is a stay, and says nothing of the day of the trip. */
function endsRange({ visible }: Scan, date: Span): boolean {
  return RANGE_START.test(before(visible, date));
}

/** The dates that aren't of a wedding or a meeting, and of those the ones said with the request for a car. */
function forTheCar({ folded }: Scan, dates: DateMention[]): DateMention[] {
  const asksForCar = (date: Span): boolean =>
    cuesBefore(folded, date).some((cue) => cue === 'collect' || cue === 'vehicle');
  const besidesEvents = dates.filter((date) => cuesBefore(folded, date)[0] !== 'event');
  return preferred(besidesEvents.filter(asksForCar), dates.filter(asksForCar), besidesEvents);
}

/** The last date before the time, or the day after it in "we leave on 3 March and land the next morning at 7". */
function dayLeadingTo({ folded }: Scan, time: Span, dates: DateMention[]): DateMention[] {
  const date = dates.findLast(({ start }) => start < time.start);
  if (!date) return [];
  const isDayBefore = ON_NEXT_DAY.test(folded.slice(date.end, time.start)) || THEN_NEXT_DAY.test(after(folded, time));
  return [date.value && isDayBefore ? { ...date, value: shiftDay(date.value, 1) } : date];
}

/** The day of a leg. Of several, it is the one said with the leg's time, or with the request for a car. */
export function readDate(
  source: Scan,
  mentions: DateMention[],
  time: Span | null | undefined,
  known = mentions,
): Answer<string> {
  const dates = mentions
    .filter((date) => !endsRange(source, date))
    .map((date) => (isInDoubt(source, date) ? { ...date, value: null } : spelledOut(date, known)));
  const near = (around: typeof sentenceAround): DateMention[] => {
    const span = time && around(source.folded, time);
    return span ? dates.filter((date) => isWithin(span, date)) : [];
  };
  const withTime = near(sentenceAround);
  const labelled = dates.filter((date) => fieldAt(source, date));
  if (withTime.length + labelled.length === 0 && DAY_IS_OPEN.test(source.folded)) return null;
  return agreed(
    preferred(
      time ? dayLeadingTo(source, time, withTime) : [],
      withTime.slice(0, 1),
      preferred(forTheCar(source, labelled), labelled).slice(0, 1),
      forTheCar(source, near(paragraphAround)),
      forTheCar(source, dates),
      dates,
    ),
  );
}
