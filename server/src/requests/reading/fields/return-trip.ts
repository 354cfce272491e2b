import { shiftDay } from '@berlina/domain/core/time';

import { datesIn } from '../mentions/dates';
import { isHub } from '../mentions/places';
import { onReturn, type Scan } from '../mentions/scan';
import { before } from '../mentions/surroundings';
import type { Answer } from '../message/passage';
import { anyOf, matchesOf, pattern, wordIn, wordsOf } from '../patterns';
import { LATER_DAY, NEXT_DAY } from '../vocabulary/calendar';
import { CUES, ONE_WAY, OTHER_WAY_BACK, RETURN, SECOND_LEG } from '../vocabulary/cues';
import { FLYING } from '../vocabulary/flights';
import { STREET } from '../vocabulary/places';
import { readDate } from './date';
import { END_OF_NIGHT, firstAfter } from './time/half-day';
import { type Ends, readTime } from './time/read-time';

interface FirstLeg extends Ends {
  date: string | undefined;
  time: string | undefined;
}

const ON_NEXT_DAY = wordIn(NEXT_DAY);
const ON_LATER_DAY = wordIn(LATER_DAY);
const RETURNING = wordIn(RETURN);
const HEADS_DEPARTURE = pattern`^[^a-z]{0,4}(?!leg|journey|transfer|tratta|servizio)${SECOND_LEG}(?::| \d)`;
const IS_ONE_WAY = wordIn(ONE_WAY);
const NEEDS_NO_CAR = wordIn(anyOf`${OTHER_WAY_BACK}, no return, tak(?:e|ing) the train, fly(?:ing)? home`);
const SAME_TIME = /\b(?:same time|stess[oa] ora(?:rio)?)\b/;
const COLLECTS = wordIn(anyOf`${CUES.collect}, leaving`);
const GOES_ON = wordIn(anyOf`${CUES.carry}, to, for, per, verso(?! le| mezza)`);
const FLIES = wordIn(FLYING);
const STREET_WORD = wordIn(anyOf`${STREET}, hotel`);

/** A second trip to somewhere else is no return. */
function leadsBack(words: string, ownWords: string, { from = '', to = '' }: FirstLeg): boolean {
  const told = wordsOf(words);
  const start = wordsOf(from).filter((word) => word.length > 2 && !STREET_WORD.test(word));
  return (
    RETURNING.test(words) ||
    (COLLECTS.test(ownWords) && !GOES_ON.test(ownWords)) ||
    (isHub(from) ? start : start.slice(0, 2)).some((word) => told.includes(word)) ||
    ((isHub(from) || isHub(to)) && FLIES.test(words)) ||
    (isHub(from) && HEADS_DEPARTURE.test(words))
  );
}

/** "Back on the 25th, at the same time". */
function findSameTime(source: Scan, { time }: FirstLeg): Answer<string> {
  const [words] = onReturn(source, matchesOf(SAME_TIME, source.folded));
  return words && time ? { start: words.start, end: words.end, value: time } : undefined;
}

export function readReturn(source: Scan, first: FirstLeg): { date: Answer<string>; time: Answer<string> } {
  const words = source.returnStretches
    .map((stretch) => before(source.folded, stretch) + source.folded.slice(stretch.start, stretch.end))
    .join('\n');
  const ownWords = source.returnStretches.map(({ start, end }) => source.folded.slice(start, end)).join('\n');
  if (!leadsBack(words, ownWords, first)) return { date: undefined, time: undefined };

  // "Back on Sunday" counts from the way out.
  const dates = onReturn(source, source.dates).map((date) => {
    if (!first.date || date.form === 'relative' || (date.form === 'full' && date.value && date.value >= first.date))
      return date;
    return { ...date, value: datesIn(source.folded.slice(date.start, date.end), first.date)[0]?.value ?? null };
  });
  const isSameOuting =
    dates.every(({ value }) => value === first.date) && !ON_NEXT_DAY.test(words) && !ON_LATER_DAY.test(words);
  const times = onReturn(source, source.times).map((time) =>
    isSameOuting && first.time ? firstAfter(first.time, time) : time,
  );
  const time =
    times.length > 0 ? readTime(source, times, { from: first.to, to: first.from }) : findSameTime(source, first);
  const date = readDate(source, dates, time);
  if (IS_ONE_WAY.test(source.folded) || (!time && NEEDS_NO_CAR.test(words))) return { date: null, time: null };
  if (!time || !first.date) return { date, time };

  const isEarlier = first.time !== undefined && time.value <= first.time;
  if (date === null || (date && date.value !== first.date)) return { date, time };

  if (ON_NEXT_DAY.test(words) || ((isEarlier || !first.time) && time.value <= END_OF_NIGHT))
    return { date: { ...time, value: shiftDay(first.date, 1) }, time };
  if (isEarlier) return { date, time: null };
  return { date: date ?? (ON_LATER_DAY.test(words) ? null : { ...time, value: first.date }), time };
}
