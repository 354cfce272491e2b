import { matchesOf, pattern, type Span } from '../patterns';
import { type Cue, CUES } from '../vocabulary/cues';
import { TITLE } from '../vocabulary/people';

const REACH = 220;
const SENTENCE_END = pattern`[\n!?;]|\.(?= |$)(?<!\b(?:${TITLE}|[a-z]|arr|dep|tel|cell|mob|st|no|nr|ns|rif|ref|ca|approx|loc|staz|sept?|oct|nov|dec|jan|feb|aug)\.)`;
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

export function isWithin(outer: Span, { start }: Span): boolean {
  return outer.start <= start && start < outer.end;
}

/** The cues earlier in the sentence, nearest first. Those in closed brackets speak only of what is in there. */
export function cuesBefore(folded: string, span: Span): Cue[] {
  return matchesOf(ANY_CUE, before(folded, span).replace(/\([^()]{0,120}\)/g, ''))
    .flatMap(({ groups }) => (Object.keys(CUES) as Cue[]).filter((cue) => groups[cue]))
    .reverse();
}
