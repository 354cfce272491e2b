import { foldInPlace } from '../patterns';

/** A stretch of the message's text, and where it starts there. */
export interface Piece {
  text: string;
  start: number;
}

export interface Line extends Piece {
  folded: string;
  isQuoted: boolean;
}

const MAX_CHARACTERS = 12_000;
const MAX_LINES = 600;
/** Quote marks, indentation and emoji used as bullets. */
const MARGIN = /^(?:[>\s]|\p{Extended_Pictographic}\ufe0f?){0,200}/u;

/** The lines that the reader looks at, without their quote marks. */
export function linesOf(text: string, offset: number): Line[] {
  let next = offset;
  return text
    .slice(0, MAX_CHARACTERS)
    .split('\n', MAX_LINES)
    .map((whole) => {
      const margin = MARGIN.exec(whole)?.[0] ?? '';
      const start = next + margin.length;
      const content = whole.slice(margin.length).replaceAll('*', ' ').trimEnd();
      next += whole.length + 1;
      return {
        text: content,
        start,
        folded: foldInPlace(content).replace(/\s+/g, ' ').trim(),
        isQuoted: margin.includes('>'),
      };
    });
}
