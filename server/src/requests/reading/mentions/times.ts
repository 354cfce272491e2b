import type { Found } from '../message/passage';
import { anyOf, type Match, matchesOf, matchesOfAny, MAX_MENTIONS, pattern, wordIn } from '../patterns';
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
const MERIDIEM = String.raw`(?<meridiem>[ap])(?:\.m\.?|m\b|(?<=[:.]\d\dp)\b)`;
const MINUTES = String.raw`(?:${Object.keys(MINUTE_WORDS).join('|')}|[0-5]?\d)\b`;
const ENGLISH_MINUTES = anyOf`half, quarter, five, ten, fifteen, twenty[ -]five, twenty, thirty, forty[ -]five, forty, fifty`;
const NOT_AN_AMOUNT = String.raw`(?! ?(?:%|€|euro?\b|km\b))`;
/** "At 14 Via Roma", where the street has no other number. */
const NOT_A_HOUSE_NUMBER = String.raw`(?!(?<=\bat \d\d?),? ${STREET} (?![a-z' ]{2,30},? \d))`;
const NOT_A_COUNT = String.raw`${NOT_AN_AMOUNT}${NOT_A_HOUSE_NUMBER}(?! ?(?:terre\b|(?:${PEOPLE}|${ADULTS}|${EQUIPMENT})\b(?! ?:| \d)|[a-z]{3,15} ${STREET_SUFFIX}\b))`;
const SPOKEN_MINUTES = `(?: e (?<plus>${MINUTES})${NOT_A_COUNT}| meno (?<minus>${MINUTES}))?`;
const ALONE = String.raw`(?<![\d€$£+]|[a-gi-su-z]|\d[.,:/]|(?:€|eur|euro|chf|£|\$) )`;
const INTRODUCED = String.raw`(?<=(?:\b${BEFORE_HOUR}|@|\b(?:time|ora|orario):)[.:]? ?)`;

/** An airline system's line gives the status, the departure and then the arrival: "HK1 0620 1030". */
const AIRLINE_DEPARTURE = String.raw`\b(?:(?:hk|dk|ss|kk|tk) ?\d|[a-z]{3} ?${AIRPORT}) \d{4} `;

/** Each under an example. Where two overlap, the earlier wins. */
const FORMS = Object.values({
  'HK1 0620 1030': pattern`(?<=(?<landing>${AIRLINE_DEPARTURE}))(?<hour>[0-2]\d)${MINUTE}(?![\d+])`,
  'ten past six': pattern`\b(?:(?<plus>${ENGLISH_MINUTES}|[12]?[05]) (?:past|after)|(?<past>half)|(?<!from )(?<minus>${ENGLISH_MINUTES}) to) (?<hour>1?\d|${NUMBER_WORD})(?: ?${MERIDIEM}|\b${NOT_A_COUNT})`,
  'at six thirty': pattern`${INTRODUCED}(?<hour>${NUMBER_WORD})[ -](?<plus>${ENGLISH_MINUTES})(?: ?${MERIDIEM}|\b${NOT_A_COUNT})`,
  '6.30pm': pattern`${ALONE}${HOUR}(?:[:. ]?${MINUTE}(?::00)?)? ?${MERIDIEM}`,
  'PM 6:30': pattern`(?<!\d ?)\b(?<meridiem>p)m ${HOUR}:${MINUTE}\b`,
  '18:30': pattern`${ALONE}${HOUR}(?:[:.he;']| [:h] (?=\d\d(?![:.,]\d)))${MINUTE}(?::\d\d)?(?!\d|[./]\d)${NOT_AN_AMOUNT}`,
  'mezzanotte e un quarto': pattern`\b(?:(?<past>half|quarter) past )?(?:(?<noon>${NOON})|${MIDNIGHT})\b${SPOKEN_MINUTES}`,
  'Hour: 9, Minutes: 30': pattern`(?<=\b(?:hour|ora): )${HOUR}\nminut(?:i|es?): ${MINUTE}\b`,
  'ore 14,30': pattern`${INTRODUCED}${HOUR}(?:[, ]|-(?=00|[3-5]))${MINUTE}\b${NOT_A_COUNT}`,
  'ETA 1435': pattern`(?:${INTRODUCED}|(?<=(?:§,?|\b(?:(?:eta|arr)(?: [a-z]{3,12})?|dep|pu|p/u|pick[- ]?up(?: is)?|lands|landing|arriving|arrives|time|airport|apt|${AIRPORT})):? )|\b(?=\d{4} ?(?:hrs?|h|lt|hours|local)\b)|(?<=^|\n|[a-z],? )(?=0\d\d[05](?:[,.]? [a-z]|[,.]?\n)))(?<hour>[0-2]\d)${MINUTE}(?![\d/-])${NOT_A_COUNT}`,
  'alle sei e mezza': pattern`(?:${INTRODUCED}|(?<=\b(?:all|(?:verso|per) l)')(?=una)|(?:(?<=[,?] )|(?<= )(?=\d))(?=[a-z\d]{1,7} e (?:mezz[ao]|un quarto)\b)|(?<=§,? )(?=\d\d? e (?:[1-5][05]|mezz[ao]|un quarto)\b))(?<hour>[0-2]?\d|\b${NUMBER_WORD})\b(?![.,:/]\d)${NOT_A_COUNT}${SPOKEN_MINUTES}`,
  "six o'clock": pattern`\b(?<hour>[0-2]?\d|${NUMBER_WORD})(?=h\b(?<=\b${BEFORE_HOUR} \d\d?h)|-?ish\b| o'?clock| (?:in the|di|del) (?:${MORNING}|${LATE_DAY}))`,
});

const DAY_PART = wordIn(
  `(?<!good |buona |buon )(?:(?<morning>${MORNING})|(?<late>afternoon|pomeriggio|(?<evening>${LATE_DAY}))|(?<night>${NIGHT}))`,
);
const GOES_TO_DINNER =
  /^(?:(?!(?:alle|at|ore|le) \d|\d[.:]\d|back|ritorn|rientr|restiamo|rimaniamo|stay for).){0,80}\b(?:to dinner|for dinner|a cena|per cena)\b/;

function minutesFrom(words: string | undefined): number {
  return words ? (MINUTE_WORDS[words.replace('-', ' ')] ?? Number(words)) : 0;
}

/** The hour of a 24-hour clock, when the words settle it. */
function fullHour(match: Match, folded: string): number | undefined {
  const { hour: written, meridiem, noon } = match.groups;
  if (!written) return noon ? 12 : 0;
  const hour = numberFrom(written);
  if (hour > 12) return hour;
  if (meridiem) return (hour % 12) + (meridiem === 'p' ? 12 : 0);
  if (written.startsWith('0')) return hour;

  const rest = after(folded, match);
  if (hour >= 5 && hour < 12 && GOES_TO_DINNER.test(rest)) return hour + 12;
  const part = (DAY_PART.exec(rest.slice(0, 26)) ?? matchesOf(DAY_PART, before(folded, match)).at(-1))?.groups;
  if (!part) return undefined;
  if (part.night) return hour < 7 || hour === 12 ? hour % 12 : hour + 12;
  // The small hours end an evening out.
  if (part.evening && (hour < 4 || hour === 12)) return undefined;
  return part.late && hour < 12 ? hour + 12 : hour;
}

/** `visible` is `folded` with the dates, phones and flights hidden. */
export function timesIn(visible: string, folded: string): TimeMention[] {
  return matchesOfAny(FORMS, visible)
    .slice(0, MAX_MENTIONS)
    .flatMap((match) => {
      const { start, end, groups } = match;
      const settled = fullHour(match, folded);
      const hour = settled ?? numberFrom(groups.hour ?? '');
      if (hour > 24) return [];
      const minutes = minutesFrom(groups.minute) + minutesFrom(groups.plus ?? groups.past) - minutesFrom(groups.minus);
      const value = new Date(Date.UTC(2000, 0, 1, hour, minutes)).toISOString().slice(11, 16);
      return [{ start, end, value, isBare: settled === undefined, isLanding: groups.landing !== undefined }];
    });
}
