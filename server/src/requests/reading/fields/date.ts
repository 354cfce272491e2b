import { shiftDay } from '@berlina/domain/core/time';

import { type DateMention, weekdayOf } from '../mentions/dates';
import type { Scan } from '../mentions/scan';
import { after, before, cuesBefore, isWithin, paragraphAround, sentenceAround } from '../mentions/surroundings';
import { agreed, type Answer, fieldAt, preferred } from '../message/passage';
import { anyOf, pattern, type Span, wordIn } from '../patterns';
import { FIRST_DAY, LAST_DAY, NEXT_DAY, OPEN_DAY, PREVIOUS_DAY } from '../vocabulary/calendar';
import { type Cue, CUES } from '../vocabulary/cues';
import { isInDoubt } from './doubt';

const RANGE_START =
  /(?:\b(?:from|dal|dall')(?: the)? ?(?:§{3,30}|\d\d?(?:st|nd|rd|th|\.)?) (?:to|through|al|all')(?: the)? ?|(?<![\d:.])\d\d?-)$/;
/** After the first date of "October 20 through 25". */
const RANGE_END = /^(?: through (?:the )?|-)\d\d?(?:st|nd|rd|th)?(?![\da-z:])/;
const ON_FIRST_DAY = wordIn(FIRST_DAY);
const ON_LAST_DAY = wordIn(LAST_DAY);
/** Between the two dates of "30 May - 5 June". */
const RANGE_LINK = /^(?: ?- ?| (?:to|through|al|all') ?)$/;
const NIGHT_BETWEEN =
  /\b(?:notte [tf]ra|night (?:between|from|of))(?: il| the)? (?:\d\d?|§{3,30}) (?:e|and|to)(?: il| the)? $/;
const THIS_COMING = /\b(?:this|this coming|quest[oa]) $/;
const NEARBY_DAYS = 10;
const ON_NEXT_DAY = wordIn(NEXT_DAY);
const ON_PREVIOUS_DAY = wordIn(PREVIOUS_DAY);
/** "We leave the night before and land at 11" lands on the day already given. */
const ON_ANOTHER_DAY = wordIn(anyOf`${PREVIOUS_DAY}(?!.{0,60} (?:and|e) ${CUES.arrive}\b), ${NEXT_DAY}`);
const THEN_NEXT_DAY = pattern`^ (?:(?:the|del|della|il|la) ${NEXT_DAY}|\(\+1\))`;
const TIME_TO_DATE =
  /^ (?:(?:(?:on|of|di|del|the) ){0,2}|\((?:(?:so|technically|already|i\.e\.|quindi|cioe|gia|di) ){1,2})$/;
const DAY_IS_OPEN = wordIn(OPEN_DAY);

/** "The 9th", said of a fair on 12 March, is 9 March and not the coming 9th. */
function dayNear(anchor: string, { day, weekday }: DateMention): string | undefined {
  return Array.from({ length: 2 * NEARBY_DAYS + 1 }, (_, index) => shiftDay(anchor, index - NEARBY_DAYS)).find(
    (date) => Number(date.slice(8)) === day && (weekday === undefined || weekdayOf(date) === weekday),
  );
}

/** Beside "Friday 12 March", "Friday" is that day and "Thursday" the day before, and not the coming ones. */
function spelledOut(date: DateMention, dates: DateMention[]): DateMention {
  const valuesOf = (...forms: DateMention['form'][]): string[] =>
    dates.flatMap(({ form, value }) => (value && forms.includes(form) ? [value] : []));
  if (date.form === 'weekday') {
    const adjacentDays = valuesOf('full').flatMap((day) => [shiftDay(day, -1), shiftDay(day, 1)]);
    const value = [...valuesOf('full', 'day'), ...adjacentDays].find((day) => weekdayOf(day) === date.weekday);
    return { ...date, value: value ?? date.value };
  }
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

/** "From 11 to 17 April, with a car on the first day". */
function readDayOfStay(source: Scan, mentions: DateMention[]): Answer<string> {
  const last = mentions.find((date) => endsRange(source, date));
  if (!last?.value || ON_FIRST_DAY.test(source.folded) === ON_LAST_DAY.test(source.folded)) return undefined;
  if (ON_LAST_DAY.test(source.folded)) return agreed([last]);
  const firstDay = RANGE_START.exec(before(source.visible, last))?.[0].replace(/\D/g, '');
  const value = firstDay && last.value.slice(0, 8) + firstDay.padStart(2, '0');
  return value && value < last.value ? { ...last, value } : undefined;
}

function isInRange({ folded }: Scan, date: Span, dates: Span[]): boolean {
  const isLinked = (first: Span, second: Span): boolean =>
    first.end < second.start && RANGE_LINK.test(folded.slice(first.end, second.start));
  return dates.some((other) => isLinked(date, other) || isLinked(other, date));
}

/** The second date of "the night between 15 and 16 May". */
export function findMorningAfter(source: Scan): DateMention | undefined {
  return source.dates.find((date) => NIGHT_BETWEEN.test(before(source.visible, date)));
}

/**
 * The dates that aren't of a wedding, a meeting or a stay. Of those, the ones said with the request for a car, or else
 * after `verb`, which is `arrive` for a leg from an airport and `leave` for a leg to one.
 */
function selectTripDates(source: Scan, dates: DateMention[], verb: Cue | undefined): DateMention[] {
  const { folded } = source;
  const asksForCar = (date: Span): boolean =>
    cuesBefore(folded, date).some((cue) => cue === 'collect' || cue === 'vehicle');
  const besidesEvents = dates.filter(
    (date) => cuesBefore(folded, date)[0] !== 'event' && !isInRange(source, date, dates),
  );
  const afterVerb = besidesEvents.filter((date) => verb && cuesBefore(folded, date)[0] === verb);
  return preferred(besidesEvents.filter(asksForCar), dates.filter(asksForCar), afterVerb, besidesEvents);
}

/** The date in "at 7 on 4 March". */
export function findAttachedDate({ folded }: Scan, time: Span, dates: DateMention[]): DateMention | undefined {
  return dates.find(({ start }) => start > time.end && TIME_TO_DATE.test(folded.slice(time.end, start)));
}

/**
 * The date attached to the time, or else the last one before the time, which is a day short in "we leave on 3 March and
 * land the next morning at 7".
 */
function dayOfTime(source: Scan, time: Span, dates: DateMention[]): DateMention[] {
  const { folded } = source;
  const attached = findAttachedDate(source, time, dates);
  if (attached) return [attached];
  const date = dates.findLast(({ start }) => start < time.start);
  if (!date) return [];
  if (ON_PREVIOUS_DAY.test(folded.slice(date.end, time.start))) return [{ ...date, value: null }];
  const isDayBefore = ON_NEXT_DAY.test(folded.slice(date.end, time.start)) || THEN_NEXT_DAY.test(after(folded, time));
  return [date.value && isDayBefore ? { ...date, value: shiftDay(date.value, 1) } : date];
}

/** The day of a leg. Of several, it is the one said with the leg's time, or with the request for a car. */
export function readDate(
  source: Scan,
  mentions: DateMention[],
  time: Span | null | undefined,
  known = mentions,
  verb?: Cue,
): Answer<string> {
  const dates = mentions
    .filter((date) => !endsRange(source, date) && !RANGE_END.test(after(source.visible, date)))
    .map((date) =>
      isInDoubt(source, date)
        ? { ...date, value: null }
        : spelledOut(date, THIS_COMING.test(before(source.folded, date)) ? [] : known),
    );
  if (dates.length === 0) return readDayOfStay(source, mentions);
  const near = (around: typeof sentenceAround): DateMention[] => {
    const span = time && around(source.folded, time);
    return span ? dates.filter((date) => isWithin(span, date)) : [];
  };
  const withTime = near(sentenceAround);
  const labelled = dates.filter((date) => fieldAt(source, date));
  const isOpen =
    DAY_IS_OPEN.test(source.folded) || (time && dates.length > 0 && ON_ANOTHER_DAY.test(before(source.folded, time)));
  if (withTime.length + labelled.length === 0 && isOpen) return null;
  return agreed(
    preferred(
      time ? dayOfTime(source, time, withTime) : [],
      withTime,
      preferred(selectTripDates(source, labelled, verb), labelled).slice(0, 1),
      selectTripDates(source, near(paragraphAround), verb),
      selectTripDates(source, dates, verb),
      dates,
    ),
  );
}
