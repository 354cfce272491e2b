import type { Found, Passage } from '../message/passage';
import { matchesOf, pattern, type Span, wordIn } from '../patterns';
import { RETURN, SECOND_LEG } from '../vocabulary/cues';
import { after, before, cuesBefore, isWithin, sentenceAround } from './surroundings';

interface Moments {
  dates: Found<string | null>[];
  times: Span[];
}

const RETURN_WORD = wordIn(RETURN);
const OPENER = pattern`\b${RETURN}(?![a-z])|(?<=\n[^a-z\n]{0,4})(?<secondLeg>${SECOND_LEG})(?=[^a-z\n]{0,4}(?:\n|\d|[a-z]{3,9} \d))`;
const STARTS_LINE = /\n(?:[-•]|\d[.)])? ?$/;
const REACH = 500;
const MAX_OPENERS = 12;
const MAX_HEADING = 30;

function paragraphEnd(folded: string, from: number): number {
  const gap = folded.slice(from, from + REACH).indexOf('\n\n');
  return from + (gap < 0 ? REACH : gap);
}

function isHeading(folded: string, { start, end }: Span): boolean {
  return (
    end - start <= MAX_HEADING &&
    folded[start - 1] === '\n' &&
    folded[end] === '\n' &&
    !/: ./.test(folded.slice(start, end))
  );
}

/** From a word such as "return" or "rientro" to the end of its paragraph. */
function announced({ folded, fields }: Passage, { dates, times }: Moments): Span[] {
  const moments = [...dates, ...times];
  return matchesOf(OPENER, folded)
    .slice(0, MAX_OPENERS)
    .flatMap((opener) => {
      const sentence = sentenceAround(folded, opener);
      if (!moments.some((moment) => moment.end <= opener.start)) return [];
      if (
        fields.some(
          (field) => field.label !== 'return' && RETURN_WORD.test(field.labelText) && isWithin(sentence, field),
        )
      )
        return [];
      // "To Pompeii and back" and "andata e ritorno" announce a return without describing it.
      if (
        /\b(?:and|andata e) $/.test(before(folded, opener)) &&
        !/^ (?:again|from|to|around|at|on|alle|ore|verso|il) /.test(after(folded, opener))
      )
        return [];
      const hasMoment = moments.some((moment) => isWithin(sentence, moment));
      if (!hasMoment && !isHeading(folded, sentence)) return [];

      const isOwnSentence = [dates[0], times[0]].every(
        (first) => !first || first.end <= sentence.start || first.start > opener.start,
      );
      const clause =
        before(folded, opener)
          .split(/,| e | and | con | with | poi | then /)
          .at(-1) ?? '';
      const clauseStart = moments.some((moment) => moment.end <= opener.start - clause.length)
        ? opener.start - clause.length
        : opener.start;
      const stretch = {
        start: isOwnSentence ? sentence.start : clauseStart,
        end: paragraphEnd(folded, sentence.end + (hasMoment ? 0 : 2)),
      };
      const hasOwnDay =
        dates.some((date) => isWithin(stretch, date)) && dates.some((date) => date.end <= stretch.start);
      return opener.groups.secondLeg && !hasOwnDay ? [] : [stretch];
    });
}

/** The second and later entries of a list in which each trip starts with its date. */
function listed({ folded }: Passage, { dates, times }: Moments): Span[] {
  const entries = dates.filter((date) =>
    STARTS_LINE.test(`\n${folded.slice(Math.max(0, date.start - 6), date.start)}`),
  );
  const [, second] = entries.filter((date, index) =>
    times.some((time) => isWithin({ start: date.end, end: entries[index + 1]?.start ?? Infinity }, time)),
  );
  return second ? [{ start: second.start, end: paragraphEnd(folded, entries.at(-1)?.end ?? 0) }] : [];
}

/** A sentence about a later day, once the first trip has its day and its time. */
function toldLater({ folded }: Passage, { dates, times }: Moments): Span[] {
  const firstTime = times.find((time) => {
    const cues = cuesBefore(folded, time);
    return (
      cues[0] !== 'event' && (cues.includes('arrive') || !cues.some((cue) => cue === 'carrier' || cue === 'leave'))
    );
  });
  if (!firstTime) return [];
  const { end } = sentenceAround(folded, firstTime);
  const firstDay = dates.findLast((date) => date.end <= end)?.value;
  const later = firstDay && dates.find((date) => date.start > end && date.value && date.value > firstDay);
  return later ? [sentenceAround(folded, later)] : [];
}

/** The parts of a passage that speak of the way back, or of a later trip. */
export function returnStretches(passage: Passage, moments: Moments): Span[] {
  const labelled = passage.fields.filter((field) => RETURN_WORD.test(field.labelText) && field.start < field.end);
  return [
    ...labelled.slice(0, MAX_OPENERS),
    ...[announced, listed, toldLater].flatMap((find) => find(passage, moments)),
  ];
}
