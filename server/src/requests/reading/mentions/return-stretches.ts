import type { Passage } from '../message/passage';
import { matchesOf, pattern, type Span, wordIn } from '../patterns';
import { RETURN, SECOND_LEG } from '../vocabulary/cues';
import { before, isWithin, sentenceAround } from './surroundings';

const RETURN_WORD = wordIn(RETURN);
const OPENER = pattern`\b${RETURN}(?![a-z])|(?<=\n[^a-z\n]{0,4})(?<secondLeg>${SECOND_LEG})(?=[^a-z\n]{0,4}(?:\n|\d|[a-z]{3,9} \d))`;
const REACH = 500;
const MAX_OPENERS = 12;
const MAX_HEADING = 30;

function paragraphEnd(folded: string, from: number): number {
  const gap = folded.slice(from, from + REACH).indexOf('\n\n');
  return from + (gap < 0 ? REACH : gap);
}

/** The parts of a passage that speak of the way back. They always follow a day or a time of the way out. */
export function returnStretches({ folded, fields }: Passage, dates: Span[], times: Span[]): Span[] {
  const moments = [...dates, ...times];
  const labelled = fields.filter((field) => RETURN_WORD.test(field.labelText) && field.start < field.end);

  const told = matchesOf(OPENER, folded)
    .slice(0, MAX_OPENERS)
    .flatMap((opener) => {
      const sentence = sentenceAround(folded, opener);
      if (!moments.some((moment) => moment.end <= opener.start)) return [];
      if (labelled.some((field) => field.label !== 'return' && isWithin(sentence, field))) return [];

      const hasMoment = moments.some((moment) => isWithin(sentence, moment));
      const isHeading =
        sentence.end - sentence.start <= MAX_HEADING &&
        folded[sentence.start - 1] === '\n' &&
        folded[sentence.end] === '\n' &&
        !/: ./.test(folded.slice(sentence.start, sentence.end));
      if (!hasMoment && !isHeading) return [];

      const isOwnSentence = [dates, times].every(
        (mentions) => !mentions[0] || mentions[0].end <= sentence.start || mentions[0].start > opener.start,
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
  return [...labelled, ...told];
}
