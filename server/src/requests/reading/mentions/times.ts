import type { Found, Passage } from '../message/passage';
import { anyOf, type Match, matchesOf, matchesOfAny, MAX_MENTIONS, pattern, type Span, wordIn } from '../patterns';
import { BEFORE_HOUR, LATE_DAY, MIDNIGHT, MINUTE_WORDS, MORNING, NIGHT, NOON } from '../vocabulary/calendar';
import { NUMBER_WORD, numberFrom } from '../vocabulary/numbers';
import { ADULTS, EQUIPMENT, PEOPLE } from '../vocabulary/people';
import { AIRPORT, STREET, STREET_SUFFIX } from '../vocabulary/places';
import { after, before } from './surroundings';

export interface TimeMention extends Found<string> {
  /** Nothing says whether it is before or after noon: "at 4". */
  isBare: boolean;
  /** Its place in an airline system's line makes it the arrival. */
  isLanding: boolean;
}

const HOUR = String.raw`(?<hour>[0-2]?\d)`;
const MINUTE = String.raw`(?<minute>[0-5]\d)`;
const MERIDIEM = String.raw`(?<meridiem>[ap])(?:\.m\.?|m\b|(?<=[:.]\d\d[ap])\b)`;
const MINUTES = String.raw`(?:${Object.keys(MINUTE_WORDS).join('|')}|[0-5]?\d)\b`;
const ENGLISH_MINUTES = anyOf`half, quarter, five, ten, fifteen, twenty[ -]five, twenty, thirty, forty[ -]five, forty, fifty`;
const NOT_AN_AMOUNT = String.raw`(?! ?(?:%|€|(?:euros?|km|kgs?|kilos?|cm|lbs?|mins?|miles|metri|met(?:re|er)s)\b))`;
/** "At 14 Via Roma", where the street has no other number. */
const NOT_A_HOUSE_NUMBER = String.raw`(?!(?<=\bat \d\d?),? ${STREET} (?![a-z' ]{2,30},? \d))`;
const NOT_A_COUNT = String.raw`${NOT_AN_AMOUNT}${NOT_A_HOUSE_NUMBER}(?! ?(?:(?:terre|point|of (?:the|our|us|your|them))\b|(?:${PEOPLE}|${ADULTS}|${EQUIPMENT})\b(?! ?:| \d)|[a-z]{3,15} ${STREET_SUFFIX}\b))`;
const SPOKEN_MINUTES = `(?: e (?<plus>${MINUTES})${NOT_A_COUNT}| meno (?<minus>${MINUTES}))?`;
const ALONE = String.raw`(?<![\d€$£+]|[a-gi-su-z]|\d[.,:/]|(?:€|eur|euro|chf|£|\$) )`;
const INTRODUCED = String.raw`(?<=(?:\b${BEFORE_HOUR}|@|\b(?:time|ora|orario):|\bpick[- ]?up for)[.:]? ?)`;
const HOUR_UNIT = anyOf`h, hs, hrs?, uhr, lt`;
/** Before the "3h" that is a duration. */
const NOT_A_DURATION = String.raw`(?<!\b(?:for|per|of|di|x|max|min|circa|approx|dispo[a-z]{0,8}|durat[a-z]{1,3}|attesa|sosta|stop|wait)[.:]? )`;

/** An airline system's line gives the status, the departure and then the arrival: "HK1 0620 1030". */
const AIRLINE_DEPARTURE = String.raw`\b(?:(?:hk|dk|ss|kk|tk) ?\d|[a-z]{3}[ /-]?${AIRPORT}) \d{4} `;

/** Each under an example. Where two overlap, the earlier wins. */
const FORMS = Object.values({
  'HK1 0620 1030': pattern`(?<=(?<landing>${AIRLINE_DEPARTURE}))(?<hour>[0-2]\d)${MINUTE}(?![\d+])`,
  'ten past six': pattern`\b(?:(?<plus>${ENGLISH_MINUTES}|[12]?[05]) (?:past|after)|(?<past>half)|(?<!from )(?<minus>${ENGLISH_MINUTES}) to) (?<hour>1?\d|${NUMBER_WORD})(?: ?${MERIDIEM}|\b${NOT_A_COUNT})`,
  'at six thirty': pattern`\b(?<hour>${NUMBER_WORD})[ -](?!half|quarter)(?<plus>${ENGLISH_MINUTES})(?: ?${MERIDIEM}|\b${NOT_A_COUNT})`,
  '6.30pm': pattern`${ALONE}${HOUR}(?:(?:[:. ]| : )?${MINUTE}(?::00)?)? ?${MERIDIEM}`,
  'seven pm': pattern`\b(?<hour>${NUMBER_WORD}) ${MERIDIEM}`,
  'PM 6:30': pattern`(?<!\d ?)\b(?<meridiem>p)m ${HOUR}:${MINUTE}\b`,
  '18:30': pattern`${ALONE}${HOUR}(?:[:.he;']| [:h] (?=\d\d(?![:.,]\d)))${MINUTE}(?::\d\d)?(?!\d|[./]\d)${NOT_AN_AMOUNT}`,
  'mezzanotte e un quarto': pattern`\b(?:(?<past>half|quarter) past )?(?:(?<noon>${NOON})|${MIDNIGHT})\b${SPOKEN_MINUTES}`,
  'Hour: 9, Minutes: 30': pattern`(?<=\b(?:hour|ora): )${HOUR}\nminut(?:i|es?): ${MINUTE}\b`,
  'ore 14,30': pattern`${INTRODUCED}${HOUR}(?:[, ]|-(?=00|[3-5]))${MINUTE}\b${NOT_A_COUNT}`,
  'arrivo 19,10': pattern`(?<=(?:§|\b(?:arrivo|partenza|ritiro|${AIRPORT})) )${HOUR},${MINUTE}\b${NOT_A_COUNT}`,
  'ETA 1435': pattern`(?:${INTRODUCED}|(?<=(?:§(?:,| [-/|])?|\b(?:(?:eta|arr)(?: [a-z]{3,12})?|dep|pu|p/u|pick[- ]?up(?: is)?|meet|lands|landing|arriving|arrives|time|airport|apt|${AIRPORT})):? )|\b(?=\d{4} ?(?:${HOUR_UNIT}|hours|local)\b)|(?<=^|\n|[a-z](?:[,:]| [-/|])? )(?=0\d\d[05](?:[,.]? [a-z]|[,.]?\n)))(?<hour>[0-2]\d)${MINUTE}(?![\d/-])${NOT_A_COUNT}`,
  'alle sei e mezza': pattern`(?:${INTRODUCED}|(?<=\b(?:all|(?:verso|per) l)')(?=una)|(?:(?<=[,?.!:§] |\n|direi )|(?<= )(?=\d))(?=[a-z\d]{1,7} (?:meno ${MINUTES}|e (?:mezz[ao]|un quarto|trenta|quaranta(?:cinque)?)\b))|(?<=(?:§|${MORNING}|presto),? )(?=\d\d? e [1-5][05]\b))(?<hour>[0-2]?\d|\b${NUMBER_WORD})\b(?![.,:/]\d)${NOT_A_COUNT}${SPOKEN_MINUTES}`,
  'at 9h': pattern`(?:${INTRODUCED}|(?<=§,? )(?=[6-9]|\d\d)|${ALONE}${NOT_A_DURATION}(?=1[3-9]|2[0-3]|0\d|\d\d? ?(?:hs|uhr)))${HOUR} ?${HOUR_UNIT}\b`,
  'from 10 to 6': pattern`(?<=\bfrom )(?<hour>9|1[01])(?= (?:to|till|until) \d\d?(?: ?pm|(?![\d/a-z])${NOT_A_COUNT}))`,
  '4 May 9-19': pattern`(?<=§ )${HOUR}(?=-(?:1[3-9]|2[0-3]) )`,
  "six o'clock": pattern`\b(?<hour>[0-2]?\d|${NUMBER_WORD})(?= sharp| in punto|-?ish\b| o'?clock| (?:in the|di|del) (?:${MORNING}|${LATE_DAY}))`,
});

/** "At Four Seasons", "alle Tre Cime". */
const NUMBER_IN_NAME = /^(?!Noon|M)\p{Lu}\p{Ll}{1,7} \p{Lu}\p{Ll}$/u;
const DAY_PART = wordIn(
  `(?<!good |buona |buon )(?:(?<morning>${MORNING})|(?<late>afternoon|pomeriggio|(?<evening>${LATE_DAY}))|(?<night>${NIGHT}))`,
);
const GOES_TO_DINNER =
  /^(?:(?!(?:alle|at|ore|le) \d|\d[.:]\d|back|ritorn|rientr|restiamo|rimaniamo|stay for).){0,80}\b(?:to dinner|for dinner|a cena|per cena)\b/;
const TIME_THEN_DATE = pattern`\b${BEFORE_HOUR} \d.{0,100}§,? ${BEFORE_HOUR} $`;

function minutesFrom(words: string | undefined): number {
  return words ? (MINUTE_WORDS[words.replace('-', ' ')] ?? Number(words)) : 0;
}

/** The last part of the day named before the time, unless another time and then another date stand between them. */
function findEarlierDayPart(time: Span, visible: string, folded: string): Match | undefined {
  const lead = before(folded, time);
  const dayPart = matchesOf(DAY_PART, lead).at(-1);
  const gap = visible.slice(time.start - lead.length + (dayPart?.end ?? 0), time.start);
  return TIME_THEN_DATE.test(gap) ? undefined : dayPart;
}

/** The hour of a 24-hour clock, when the words settle it. */
function fullHour(match: Match, visible: string, folded: string): number | undefined {
  const { hour: written, meridiem, noon } = match.groups;
  if (!written) return noon ? 12 : 0;
  const hour = numberFrom(written);
  if (hour > 12) return hour;
  if (meridiem) return (hour % 12) + (meridiem === 'p' ? 12 : 0);
  if (written.startsWith('0')) return hour;

  const rest = after(folded, match);
  if (hour >= 5 && hour < 12 && GOES_TO_DINNER.test(rest)) return hour + 12;
  const part = (DAY_PART.exec(rest.slice(0, 26)) ?? findEarlierDayPart(match, visible, folded))?.groups;
  if (!part) return undefined;
  if (part.night) return hour < 7 || hour === 12 ? hour % 12 : hour + 12;
  // The small hours end an evening out.
  if (part.evening && (hour < 5 || hour === 12)) return undefined;
  return part.late && hour < 12 ? hour + 12 : hour;
}

/** `visible` is `folded` with the dates, phones and flights hidden. */
export function timesIn({ text, folded }: Passage, visible: string): TimeMention[] {
  return matchesOfAny(FORMS, visible)
    .filter(({ start, end }) => !NUMBER_IN_NAME.test(text.slice(start, end + 3)))
    .slice(0, MAX_MENTIONS)
    .flatMap((match) => {
      const { start, end, groups } = match;
      const settled = fullHour(match, visible, folded);
      const hour = settled ?? numberFrom(groups.hour ?? '');
      if (hour > 24) return [];
      const minutes = minutesFrom(groups.minute) + minutesFrom(groups.plus ?? groups.past) - minutesFrom(groups.minus);
      const value = new Date(Date.UTC(2000, 0, 1, hour, minutes)).toISOString().slice(11, 16);
      return [{ start, end, value, isBare: settled === undefined, isLanding: groups.landing !== undefined }];
    });
}
