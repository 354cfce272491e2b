import type { Found } from '../message/passage';
import { type Match, MAX_MENTIONS, matchesOfAny, pattern, wordIn } from '../patterns';
import { BEFORE_HOUR, LATE_DAY, MIDNIGHT, MINUTE_WORDS, MORNING, NIGHT, NOON } from '../vocabulary/calendar';
import { NUMBER_WORD, numberFrom } from '../vocabulary/numbers';
import { ADULTS, EQUIPMENT, PEOPLE } from '../vocabulary/people';
import { AIRPORT, STREET_SUFFIX } from '../vocabulary/places';
import { after, before } from './surroundings';

export interface TimeMention extends Found<string> {
  /** Nothing says whether it is before or after noon: "at 4". */
  isBare: boolean;
}

const HOUR = String.raw`(?<hour>[0-2]?\d)`;
const MINUTE = String.raw`(?<minute>[0-5]\d)`;
const MERIDIEM = String.raw`(?<meridiem>[ap])(?:\.m\.?|m\b)`;
const MINUTES = String.raw`(?:${Object.keys(MINUTE_WORDS).join('|')}|[0-5]?\d)\b`;
const NOT_A_COUNT = String.raw`(?! ?(?:%|€|euro?\b|km\b|terre\b|(?:${PEOPLE}|${ADULTS}|${EQUIPMENT})\b(?! ?:| \d)|[a-z]{3,15} ${STREET_SUFFIX}\b))`;
const SPOKEN_MINUTES = `(?: e (?<plus>${MINUTES})${NOT_A_COUNT}| meno (?<minus>${MINUTES}))?`;
const ALONE = String.raw`(?<![\d€$£+]|[a-gi-su-z]|\d[.,:/]|(?:€|eur|euro|chf|£|\$) )`;
const INTRODUCED = String.raw`(?<=(?:\b${BEFORE_HOUR}|@|\b(?:time|ora|orario):)[.:]? ?)`;

const FORMS = [
  pattern`\b(?:(?<plus>half|quarter) past|(?<minus>quarter) to) (?<hour>1?\d|${NUMBER_WORD})(?: ?${MERIDIEM}|\b)`,
  pattern`${ALONE}${HOUR}(?:[:.]?${MINUTE}(?::00)?)? ?${MERIDIEM}`,
  pattern`${ALONE}${HOUR}[:.h]${MINUTE}(?::\d\d)?(?!\d|[./]\d)${NOT_A_COUNT}`,
  pattern`\b(?:(?<past>half|quarter) past )?(?:(?<noon>${NOON})|${MIDNIGHT})\b${SPOKEN_MINUTES}`,
  pattern`${INTRODUCED}${HOUR}[, ]${MINUTE}\b${NOT_A_COUNT}`,
  pattern`(?:${INTRODUCED}|(?<=(?:§|\b(?:eta|arr|dep|pu|p/u|pick ?up|lands|landing|arriving|arrives|time|airport|apt|${AIRPORT})):? )|\b(?=\d{4} ?(?:hrs?|h|lt)\b))(?<hour>[0-2]\d)${MINUTE}(?![\d/-])${NOT_A_COUNT}`,
  pattern`(?:${INTRODUCED}|(?<=\ball')(?=una)|(?<=§ )(?=\d\d? e (?:[1-5][05]|mezz[ao]|un quarto)\b))(?<hour>[0-2]?\d|\b${NUMBER_WORD})\b(?![.,:/]\d)${NOT_A_COUNT}${SPOKEN_MINUTES}`,
  pattern`\b(?<hour>[0-2]?\d|${NUMBER_WORD})(?=h\b(?<=\b${BEFORE_HOUR} \d\d?h)| o'?clock| (?:in the|di|del) (?:${MORNING}|${LATE_DAY}))`,
];

const DAY_PART = wordIn(
  `(?:(?<morning>${MORNING})|(?<late>afternoon|pomeriggio|(?<evening>${LATE_DAY}))|(?<night>${NIGHT}))`,
);

function minutesFrom(words: string | undefined): number {
  return words ? (MINUTE_WORDS[words] ?? Number(words)) : 0;
}

/** The hour of a 24-hour clock, when the words settle it. */
function fullHour(match: Match, folded: string): number | undefined {
  const { hour: written, meridiem, noon } = match.groups;
  if (!written) return noon ? 12 : 0;
  const hour = numberFrom(written);
  if (hour > 12) return hour;
  if (meridiem) return (hour % 12) + (meridiem === 'p' ? 12 : 0);
  if (written.startsWith('0')) return hour;

  const part = (DAY_PART.exec(after(folded, match).slice(0, 26)) ?? DAY_PART.exec(before(folded, match)))?.groups;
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
      return [{ start, end, value, isBare: settled === undefined }];
    });
}
