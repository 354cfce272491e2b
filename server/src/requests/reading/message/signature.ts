import { isFullName, personNameAt } from '../mentions/person-name';
import { pattern, wordIn, wordsOf } from '../patterns';
import { ASKS } from '../vocabulary/intents';
import { FAREWELL, FOOTER, THANKS } from '../vocabulary/mail';
import { bareLabel, labelBeforeColon } from './labels';
import type { Line } from './lines';

const CLOSING = pattern`(?:^|[.,/!?] |\be |\band |& )(?:${FAREWELL}|${THANKS})[ ,.!]{0,4}$`;
const ALWAYS_ENDS = pattern`^(?:--$|${FOOTER}\b)`;
const POSTSCRIPT = /^(?:p\.? ?s|n\.?b)\b/;
const ASKING = wordIn(ASKS);
const TRIP_LABELS = ['pickup', 'dropoff', 'flight', 'when', 'traveller', 'name', 'firstName', 'adults'];
const LINES_AHEAD = 24;
const MAX_GREETING_LENGTH = 45;

/** "Thanks!" may also open a message, or stand above its details. */
function goesOn(rest: Line[]): boolean {
  const next = rest.find((line) => line.folded)?.folded ?? '';
  return (
    ASKING.test(next) ||
    rest.some((line) =>
      TRIP_LABELS.includes(labelBeforeColon(line.folded) ?? bareLabel(line.text.split('\t', 1).join('')) ?? ''),
    )
  );
}

/** The sender's name, or anyone's that starts a paragraph and fills its line. */
function signs({ text, folded }: Line, [previous, gap]: Line[], name: string[]): boolean {
  if (bareLabel((gap?.folded ? gap : previous)?.text ?? '')) return false;
  if (isFullName(text) && personNameAt(text, 0)?.value === text && gap?.folded === '' && !bareLabel(text)) return true;
  const words = wordsOf(folded.split(/[|,·]| - /, 1).join(''));
  const isMidSentence = /^\p{Ll}/u.test(text) && !name.includes(words[0] ?? '') && /[a-z]$/.test(gap?.folded ?? '');
  return (
    name.length > 1 &&
    !isMidSentence &&
    words.length <= name.length + 1 &&
    !folded.includes(':') &&
    name.every((word) => words.includes(word))
  );
}

export function splitSignature(lines: Line[], author: string | null): { body: Line[]; signature: Line[] } {
  const name = wordsOf(author ?? '');
  const last = lines.findIndex(
    (line, index) =>
      (index > 0 || (line.folded.length > MAX_GREETING_LENGTH && CLOSING.test(line.folded))) &&
      (ALWAYS_ENDS.test(line.folded) ||
        CLOSING.test(line.folded) ||
        signs(line, lines.slice(Math.max(0, index - 2), index), name)) &&
      !goesOn(lines.slice(index + 1, index + LINES_AHEAD)),
  );
  if (last < 0) return { body: lines, signature: [] };

  const end = CLOSING.test(lines[last]?.folded ?? '') ? last + 1 : last;
  const below = lines.slice(end);
  return {
    body: [...lines.slice(0, end), ...below.filter((line) => POSTSCRIPT.test(line.folded))],
    signature: below.filter((line) => !POSTSCRIPT.test(line.folded)),
  };
}
