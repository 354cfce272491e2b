import { matchesOf, pattern, type Span } from '../patterns';
import { type Cue, CUES } from '../vocabulary/cues';
import { ABBREVIATION } from '../vocabulary/mail';
import { SHORT_TITLE } from '../vocabulary/people';

const REACH = 220;
const PARAGRAPH_REACH = 500;
/** The last dot of "25.03. at 14.10", whether or not the date and the time are hidden. */
const DATE_DOT = String.raw`(?<=\d\.\d\d?|§)\. at [\d§]`;
const SENTENCE_END = pattern`[\n!?;]|(?!${DATE_DOT})\.(?= |$)(?<!\b(?:${SHORT_TITLE}|${ABBREVIATION})\.)`;
const ANY_CUE = pattern`\b(?:${Object.entries(CUES)
  .map(([cue, words]) => `(?<${cue}>${words})`)
  .join('|')})(?![a-z])`;

/** The part of the sentence that comes before the span. */
export function before(folded: string, { start }: Span): string {
  const reached = folded.slice(Math.max(0, start - REACH), start);
  return reached.slice(matchesOf(SENTENCE_END, reached).at(-1)?.end);
}

export function after(folded: string, { end }: Span): string {
  return folded
    .slice(end, end + REACH)
    .split(SENTENCE_END, 1)
    .join('');
}

export function sentenceAround(folded: string, span: Span): Span {
  return { start: span.start - before(folded, span).length, end: span.end + after(folded, span).length };
}

export function paragraphAround(folded: string, { start, end }: Span): Span {
  const lead =
    folded
      .slice(Math.max(0, start - PARAGRAPH_REACH), start)
      .split('\n\n')
      .at(-1) ?? '';
  const rest = folded
    .slice(end, end + PARAGRAPH_REACH)
    .split('\n\n', 1)
    .join('');
  return { start: start - lead.length, end: end + rest.length };
}

export function isWithin(outer: Span, { start }: Span): boolean {
  return outer.start <= start && start < outer.end;
}

/** The part of the sentence between the commas around the span. */
export function clauseAround(folded: string, span: Span): Span {
  const lead = before(folded, span).split(', ').at(-1) ?? '';
  const rest = after(folded, span).split(', ', 1).join('');
  return { start: span.start - lead.length, end: span.end + rest.length };
}

export function cuesIn(folded: string): Cue[] {
  return matchesOf(ANY_CUE, folded).flatMap(({ groups }) => (Object.keys(CUES) as Cue[]).filter((cue) => groups[cue]));
}

/** The cues earlier in the sentence, nearest first. Those in closed brackets speak only of what is in there. */
export function cuesBefore(folded: string, span: Span): Cue[] {
  return cuesIn(
    before(folded, span)
      .trimStart()
      .replace(/\([^()]{0,120}\)/g, ''),
  ).reverse();
}
