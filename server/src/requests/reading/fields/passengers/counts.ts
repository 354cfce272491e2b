import { onFirstLeg, type Scan } from '../../mentions/scan';
import { fieldAt, type Found, preferred } from '../../message/passage';
import { matchesOf, MAX_MENTIONS } from '../../patterns';
import { NUMBER_WORD, numberFrom } from '../../vocabulary/numbers';
import { CAPACITY, EQUIPMENT } from '../../vocabulary/people';

export type Count = Found<number>;

/** A number that is no part of a range, a choice or a vehicle's capacity. */
export const COUNT = String.raw`(?<![a-wyz\d]|\d[-/.,:+]|(?:\d|\b${NUMBER_WORD}),? (?:or|o|to|forse|maybe) |${CAPACITY}\.? )(?<count>\d\d?|${NUMBER_WORD}(?![a-z]))`;
/** After a count: it isn't one of bags or hours. */
export const NOTHING_ELSE = String.raw`(?![a-z\d']|[-/.,:]\d|,? (?:or|o|forse|maybe) | ${EQUIPMENT}\b| (?:couples|coppie|families|famiglie))`;

/** What the pattern counts, plus the people that its words imply. The first leg's counts hide the return's. */
export function countsOf(source: Scan, regex: RegExp, implied = 0): Count[] {
  const found = matchesOf(regex, source.visible)
    .slice(0, MAX_MENTIONS)
    .filter((match) => fieldAt(source, match)?.label !== 'unrelated')
    .map(({ start, end, groups }) => ({ start, end, value: numberFrom(groups.count ?? '1') + implied }));
  return preferred(onFirstLeg(source, found), found);
}

export function sum(counts: Count[]): Count[] {
  const [first] = counts;
  return first ? [{ ...first, value: counts.reduce((total, count) => total + count.value, 0) }] : [];
}
