import * as chrono from 'chrono-node';
import { isExists } from 'date-fns';

import { daysBetween, shiftDay, shiftMonth, weekOf } from '@berlina/domain/core/time';

import { type Found, preferred } from '../message/passage';
import { exactly, hide, type Match, matchesOf, matchesOfAny, MAX_MENTIONS, pattern, wordIn } from '../patterns';
import {
  BEFORE_HOUR,
  HOLIDAYS,
  LATE_DAY,
  MONTH,
  MORNING,
  NEAR_DAYS,
  NEXT_MONTH,
  NEXT_WEEK,
  PAST,
  SHORT_WEEKDAYS,
  WEEKDAYS,
} from '../vocabulary/calendar';
import { DAY_WORD, NUMBER_WORD, numberFrom } from '../vocabulary/numbers';
import { ADULTS, EQUIPMENT, PEOPLE } from '../vocabulary/people';
import { after, before } from './surroundings';

export interface DateMention extends Found<string | null> {
  /** How much the words say: "4 May", "the 4th", "Tuesday" or "tomorrow". */
  form: 'full' | 'day' | 'weekday' | 'relative';
  weekday?: number;
  /** Of the month, when the month isn't given. */
  day?: number;
}

const FULL_WEEKDAY = `(?:${WEEKDAYS.join('|')})`;
const WEEKDAY = `(?<weekday>${FULL_WEEKDAY}|${SHORT_WEEKDAYS.join('|')})`;
const START = String.raw`\b(?:${WEEKDAY}\.?,? (?:the |il |prossimo )?)?(?<!\d[/.:,-])`;
const DAY = String.raw`(?<day>[0-3]?\d|primo)(?:st|nd|rd|[ -]?th\b|°|º)?`;
const YEAR = String.raw`(?:,?[ /.-]?(?<year>20[2-3]\d|(?<!\d[a-z]{3} )(?:19\d|20[01])\d)\b|(?<=\d-?[a-z]{3})-?(?<shortYear>\d\d)\b)?`;
const NOT_A_COUNT = String.raw`(?![a-z\d]|[:.,/]\d| ?(?:[ap]\.?m|${PEOPLE}|${ADULTS}|(?!ore )${EQUIPMENT}|floor|piano|o'?clock|e mezz[ao]|(?:e|meno) un quarto|di \d\d?)\b)`;

/** Each under an example. Where two overlap, the earlier wins. */
const FORMS = Object.values({
  '2027-05-04': pattern`${START}(?<year>20\d\d)(?<mark>[-/]|\. ?)(?:(?<month>[01]?\d)|(?<monthName>${MONTH}))\k<mark>${DAY}(?!\d)`,
  '04/05/2027': pattern`${START}${DAY}(?<mark>[-/.])(?<month>[0-3]?\d)\k<mark>(?:(?<year>20\d\d)|(?<shortYear>\d\d))(?!\d|[/.]\d)`,
  '4. 5. 2027': pattern`${START}${DAY}(?<mark>\.? | [-/] )(?<month>[01]?\d)\k<mark>(?<year>20[2-3]\d)\b`,
  '4 May': pattern`${START}${DAY}(?:\.? |[-/.]| of | di )?(?<monthName>${MONTH})(?![a-z])${YEAR}`,
  'the fourth of May': pattern`${START}(?<day>${DAY_WORD}) (?:of |di )?(?<monthName>${MONTH})(?![a-z])(?<=[a-z]{4}|of may)${YEAR}`,
  'May 4': pattern`${START}(?<monthName>${MONTH})(?:\.? (?:the )?|[.-]|(?=\d\d))${DAY}(?![a-z\d]|[:./]\d)${YEAR}`,
  '4/5': pattern`${START}(?<!\b(?:ore|alle|at|n\.?|nr\.?) )(?!24/7)${DAY}/(?<month>[0-3]?\d)${NOT_A_COUNT}`,
  'il 4.05': pattern`\b(?:${WEEKDAY},?|il|del|giorno:?|day:?|dat[ae]:?|on|on the|(?<!\d )am) ${DAY}(?<likeTime>[.-])(?<month>0[1-9]|1[0-2])${NOT_A_COUNT}`,
  'on 4.5.': pattern`\b(?:${WEEKDAY},?|on|on the|am) ${DAY}\.(?<month>[1-9])\.(?!\d)`,
  '24.5 at 9:00': pattern`${START}(?<!\b${BEFORE_HOUR} (?![\d.]{4,5}\. (?:at|um) \d\d?:))${DAY}\.(?<month>0?[1-9]|1[0-2])\.?(?=,? (?:at|alle|alle ore|ore|h|klo?|um) \d)(?<!\.\d\d(?= alle))`,
  '04.05 - 14:00': pattern`${START}(?<!\b${BEFORE_HOUR} )${DAY}\.(?<month>0[1-9]|1[0-2])(?=(?:,| [-/|])? \d\d?:\d\d)`,
  '27.12.': pattern`${START}(?<!\b${BEFORE_HOUR} |[€$£] ?|\beuro? )${DAY}\.(?<month>0?[1-9]|1[0-2])\.(?:(?<=(?:2[5-9]|3[01])\.\d\d?\.)(?!\d)|(?=,| [-/]| \d\d?:))`,
  'Tuesday 4': pattern`\b${WEEKDAY},? (?:(?:${MORNING}|${LATE_DAY}|prossimo) )?\(?(?:the )?${DAY}${NOT_A_COUNT}`,
  'the 4th': pattern`\b(?:il |del |(?:del)?l'|giorno |in data |(?:the|on) (?=\d\d?(?:st|nd|rd|th)))${DAY}(?<!primo)${NOT_A_COUNT}`,
  'a week tomorrow': pattern`\b(?<weekLater>a week (?:from )?)(?<near>today|tomorrow)\b`,
  'tomorrow week': pattern`\b(?<near>today|tomorrow)(?<weekLater> week)\b`,
  tomorrow: pattern`\b(?<near>${NEAR_DAYS.join('|')})\b`,
  'in 3 days': pattern`\b(?:in|tra|fra) (?<ahead>\d\d?|${NUMBER_WORD}) (?:days|giorni)\b`,
  Tuesday: pattern`\b(?<weekday>${FULL_WEEKDAY})(?![a-z])`,
  'Tue at 9': pattern`\b${WEEKDAY}(?=\.? (?:at |alle |ore |h ?)?\d)`,
});
/** "15.06" is a date where there is no other, and times are written with a colon. */
const DOTTED_DATE = pattern`${START}(?<!\b${BEFORE_HOUR} |[€$£] ?)${DAY}\.(?<month>0[1-9]|1[0-2])${NOT_A_COUNT}`;
const COLON_TIME = /\d:\d\d/;

const WEEKDAY_NAMES = WEEKDAYS.map((full, index) => exactly(`(?:${full}|${SHORT_WEEKDAYS[index]})`));
const NEAR_DAY_NAMES = NEAR_DAYS.map(exactly);
const LONE_MONTH = pattern`(?<!\b(?:was|were|drove|took|did|as|like|come(?= a)|gia|stat[oaie])\b.{0,30})\b(?:in|ad?|this|next|\d\d?-\d\d?) (?<monthName>${MONTH})\b(?<=[a-z]{4}|in may)`;
const IN_NEXT_MONTH = pattern`^ ${NEXT_MONTH}`;
const WEEKDAY_IN_BRACKETS = pattern`^ \((?:an? )?${WEEKDAY}\)`;
const MAY_BE_AMERICAN = /^(?:(?:sun|mon|tue|wed|thu|fri|sat)\D{1,12})?\d\d?\/\d/;
/** A form's hint, or a date such as 03/24/2027. */
const MONTH_FIRST = /\bmm[/-]dd\b(?<!y[/-]mm.dd)|(?<![\d/])(?:0?[1-9]|1[0-2])\/(?:1[3-9]|2\d|3[01])\/(?:20)?\d\d\b/;
const HOLIDAY_NAMES = Object.entries(HOLIDAYS).map(([monthAndDay, words]) => ({ monthAndDay, name: wordIn(words) }));
const IN_NEXT_WEEK = wordIn(NEXT_WEEK);
const NOT_COMING = pattern`\b${PAST} §|§ (?:scors|passat)[oa]|\d \((?:an? )?§\)`;
/** "A Sunday in November", "the Friday after Easter". */
const SOME_SUCH_DAY = pattern`\b(?:una?|one|some|first|second|third|following|(?:prim|second|terz|ultim)[oa]|weeks? (?:on|from)|(?:weeks|settimane),?|not this|non quest[oa]|easter|palm) §|§ (?:(?:in|of|di|ad?) ${MONTH}|week|after (?:next|easter|that|the \d)|before|successiv[oa]|(?:dopo|di) pasqua|delle palme|santo|l'altr[oa]|in \w{1,5} weeks|[tf]ra \w{1,7} settimane)\b`;
/** A day without a year that has just gone by is a slip or a past trip, not next year's. */
const MAX_DAYS_AHEAD = 320;

export function weekdayOf(day: string): number {
  return new Date(day).getUTCDay();
}

function dayFrom(year: number, month: number, day: number): string | null {
  return isExists(year, month - 1, day) ? new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10) : null;
}

function monthNamed(name: string): number {
  const [result] = [chrono.en.GB, chrono.it.casual].flatMap((parser) => parser.parse(`15 ${name} 2000`));
  return result?.start.get('month') ?? NaN;
}

function calendarDay({ groups }: Match, today: string): string | null {
  const first = numberFrom(groups.day ?? '');
  if (!groups.month && !groups.monthName) {
    const month = shiftMonth(today.slice(0, 7), first < Number(today.slice(8)) ? 1 : 0);
    return dayFrom(Number(month.slice(0, 4)), Number(month.slice(5)), first);
  }
  const second = groups.monthName ? monthNamed(groups.monthName) : Number(groups.month);
  const [day, month] = second > 12 ? [second, first] : [first, second];
  const year = groups.year ?? (groups.shortYear && `20${groups.shortYear}`);
  if (year) return dayFrom(Number(year), month, day);

  const coming = [0, 1]
    .map((years) => dayFrom(Number(today.slice(0, 4)) + years, month, day))
    .find((date) => date && date >= today);
  return coming && daysBetween(today, coming) <= MAX_DAYS_AHEAD ? coming : null;
}

/** "3/4" is day first, unless its weekday or the passage's other dates fit only the American order. */
function resolveCalendarDay(match: Match, folded: string, today: string): string | null {
  const { groups } = match;
  const rest = after(folded, match);
  const dayFirst = calendarDay(match, IN_NEXT_MONTH.test(rest) ? `${shiftMonth(today.slice(0, 7), 1)}-01` : today);
  const monthFirst = MAY_BE_AMERICAN.test(match.text)
    ? calendarDay({ ...match, groups: { ...groups, day: groups.month, month: groups.day } }, today)
    : dayFirst;
  const weekdayName = groups.weekday ?? WEEKDAY_IN_BRACKETS.exec(rest)?.groups?.weekday;
  if (!weekdayName) return MONTH_FIRST.test(folded) ? monthFirst : dayFirst;
  return [dayFirst, monthFirst].find((day) => day && WEEKDAY_NAMES[weekdayOf(day)]?.test(weekdayName)) ?? null;
}

function comingWeekday(weekday: number, today: string, sentence: string): string | null {
  if (SOME_SUCH_DAY.test(sentence)) return null;
  if (IN_NEXT_WEEK.test(sentence)) return weekOf(shiftDay(today, 7)).find((day) => weekdayOf(day) === weekday) ?? null;
  const ahead = (weekday - weekdayOf(today) + 7) % 7;
  if (ahead === 0) return /next §|prossim[oa] §|§ prossim/.test(sentence) ? shiftDay(today, 7) : null;
  const coming = shiftDay(today, ahead);
  // Said on a Monday, "next Friday" is this week's to some people and next week's to others.
  return sentence.includes('next §') && weekOf(today).includes(coming) ? null : coming;
}

function mentionOf(match: Match, folded: string, today: string): DateMention[] {
  const {
    start,
    end,
    groups: { near, ahead, weekLater, weekday: weekdayName, day, month, monthName },
  } = match;
  if (near ?? ahead) {
    const days = ahead ? numberFrom(ahead) : NEAR_DAY_NAMES.findIndex((name) => name.test(near ?? ''));
    return [{ start, end, form: 'relative', value: shiftDay(today, weekLater ? days + 7 : days) }];
  }
  const weekday = WEEKDAY_NAMES.findIndex((name) => name.test(weekdayName ?? ''));
  if (day) {
    const value = resolveCalendarDay(match, folded, today);
    // "Friday 07.10" gives the time, unless 7 October is a Friday.
    if (weekdayName && match.groups.likeTime && !value)
      return mentionOf({ ...match, end: start + weekdayName.length, groups: { weekday: weekdayName } }, folded, today);
    if (month ?? monthName) return [{ start, end, form: 'full', value }];
    return [{ start, end, form: 'day', value, day: Number(day), weekday: weekdayName ? weekday : undefined }];
  }
  const sentence = `${before(folded, match)}§${after(folded, match)}`;
  return NOT_COMING.test(sentence)
    ? []
    : [{ start, end, form: 'weekday', weekday, value: comingWeekday(weekday, today, sentence) }];
}

function findHolidays(folded: string): Match[] {
  return HOLIDAY_NAMES.flatMap(({ monthAndDay, name }) => {
    const [month, day] = monthAndDay.split('-');
    return matchesOf(name, folded).map((match) => ({ ...match, groups: { month, day } }));
  }).sort((a, b) => a.start - b.start);
}

export function datesIn(folded: string, today: string): DateMention[] {
  const matches = preferred(
    matchesOfAny(FORMS, folded),
    COLON_TIME.test(folded) ? matchesOf(DOTTED_DATE, folded) : [],
    findHolidays(folded),
  );
  // "We come in March, and land on the 9th."
  const monthName = LONE_MONTH.exec(hide(folded, matches))?.groups?.monthName;
  return matches.slice(0, MAX_MENTIONS).flatMap((match) => {
    const { groups } = match;
    const inThatMonth =
      monthName && groups.day && !(groups.month ?? groups.monthName)
        ? mentionOf({ ...match, groups: { ...groups, monthName } }, folded, today)
        : [];
    return inThatMonth[0]?.value ? inThatMonth : mentionOf(match, folded, today);
  });
}
