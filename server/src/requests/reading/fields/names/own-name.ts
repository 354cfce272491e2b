import { hasGivenName, isFullName, personNameAt, personNamed } from '../../mentions/person-name';
import type { Scan } from '../../mentions/scan';
import type { Answer, Passage } from '../../message/passage';
import type { Author } from '../../message/sections';
import { matchesOf, pattern, type Span, wordsOf } from '../../patterns';
import { FAREWELL, THANKS } from '../../vocabulary/mail';
import { SELF } from '../../vocabulary/people';
import { namesAfter } from './introduced-names';

const SELF_INTRODUCTION = pattern`\b${SELF} (?:il |la |l')?`;
/** A form's notification names its sender: "You have received an order from Ann Lee". */
const RECEIVED_FROM = /\b(?:ricevuto|received) [a-z ]{2,25} (?:da|from) |\b(?:booked|submitted) by:? /;
const CLOSING = pattern`\b(?:${THANKS}|${FAREWELL})[,.!]{0,3} (?:- )?`;
const ENDS_SIGNATURE = /^(?:\.?$|\n|,| [-|·+(/]| \d{2,5}[ ./-]?\d{2,8}[ ./-]?\d{2}| tel| cell)/;
const WORD_PAIR = /\b(?<first>[a-z]{2,20}) (?=(?<second>[a-z']{2,25}))/;

/** The writer's name as they give it in the text, where the given name comes first more surely than in a header. */
export function readOwnName(source: Passage, headerName: string | undefined, isSignature: boolean): Answer<string> {
  const signsOff = ({ end }: Span): boolean => ENDS_SIGNATURE.test(source.folded.slice(end, end + 16));
  const lines = matchesOf(/[^\n]+/, source.text);
  const signed = (isSignature ? lines.slice(0, 2) : lines.slice(1).slice(-4))
    .flatMap((line) => personNameAt(source.text, line.start) ?? [])
    .filter(signsOff);
  const senders = matchesOf(RECEIVED_FROM, source.folded)
    .slice(0, 1)
    .flatMap(({ end }) => personNameAt(source.text, end) ?? []);
  const introduced = [...namesAfter(SELF_INTRODUCTION, source), ...senders];
  const afterClosing = namesAfter(CLOSING, source).filter(signsOff);

  const known = wordsOf(headerName ?? '');
  // With no header to go by, what stands below the first name of a signature is a role or a firm.
  const signedByWriter = signed.filter(({ value }) => known.length > 0 || value.startsWith(signed[0]?.value ?? ''));
  // A header may shorten the name: "Fede" signs as Federico.
  return [...introduced, ...signedByWriter, ...afterClosing].find(
    ({ value }) => isFullName(value) && known.every((short) => wordsOf(value).some((word) => word.startsWith(short))),
  );
}

/** Two words of the text, in any case, that the mailbox spells: "ann lee" for ann.lee@, a.lee@ or annl@. */
export function findMailboxName({ text, visible }: Scan, { email, name }: Author): Answer<string> {
  const mailbox = email
    ?.split('@', 1)
    .join('')
    .replace(/[^a-z]/g, '');
  const [headerWord] = wordsOf(name ?? '');
  for (const { start, end, groups } of matchesOf(WORD_PAIR, visible)) {
    const { first = '', second = '' } = groups;
    const surname = second.replace("'", '');
    const isSpelledOut = mailbox === first + surname || mailbox === surname + first;
    const isShortened = mailbox === first.charAt(0) + surname || mailbox === first + surname.charAt(0);
    if (!isSpelledOut && !isShortened) continue;
    const span = { start, end: end + second.length };
    const words = text.slice(span.start, span.end).split(' ');
    const value = personNamed((mailbox === surname + first ? words.reverse() : words).join(' '));
    if (isFullName(value) && (first === headerWord || hasGivenName(value))) return { ...span, value };
  }
  return undefined;
}
