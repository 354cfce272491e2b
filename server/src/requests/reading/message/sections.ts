import { datesIn } from '../mentions/dates';
import { foldInPlace, pattern } from '../patterns';
import {
  DATE_HEADER,
  FORWARD_MARK,
  FROM_HEADER,
  ORIGINAL_MARK,
  OTHER_HEADER,
  SUBJECT_HEADER,
  WROTE,
} from '../vocabulary/mail';
import type { Line } from './lines';

export interface Author {
  name: string | null;
  email: string | null;
}

/** What one person wrote at one time: the message itself, one that it forwards, or one that it answers. */
export interface Section {
  origin: 'latest' | 'forwarded' | 'quoted';
  author: Author;
  writtenOn: string;
  lines: Line[];
}

/** The lines that introduce an earlier message. */
interface Opening {
  length: number;
  from: string;
  date: string;
  isForward?: boolean;
}

const MARK = pattern`^[-_ ]{0,40}(?:begin |inizio )?(?:(${FORWARD_MARK})|${ORIGINAL_MARK})[-_: ]{0,40}$`;
const FROM = pattern`^${FROM_HEADER} ?:`;
const DATE = pattern`^${DATE_HEADER} ?:`;
const SENT = /^(?:sent|inviato|gesendet) ?:/;
const SUBJECT = pattern`^${SUBJECT_HEADER} ?:`;
const HEADER = pattern`^(?:${FROM_HEADER}|${DATE_HEADER}|${SUBJECT_HEADER}|${OTHER_HEADER}) ?:`;
const ATTRIBUTION = pattern`^(?:on|il|in data|le|am) .{6,200}\b${WROTE} ?:$`;
const MAX_HEADERS = 8;

export function emailIn(text: string): string | null {
  return /[\w.+'-]{1,64}@[\w.-]{1,100}\.[a-z]{2,20}/i.exec(text.slice(0, 300))?.[0].toLowerCase() ?? null;
}

export function authorFrom(text: string): Author {
  const name = text.split(/[<[(]/, 1).join('').replaceAll('"', '').trim();
  return { name: name && !name.includes('@') ? name.slice(0, 120) : null, email: emailIn(text) };
}

function headersOpening(lines: Line[], expectsHistory: boolean): Opening | undefined {
  const mark = MARK.exec(lines[0]?.folded ?? '');
  const skipped = mark
    ? Math.max(
        1,
        lines.findIndex((line, index) => index > 0 && line.folded),
      )
    : 0;
  const following = lines.slice(skipped);
  const end = following.findIndex((line) => !HEADER.test(line.folded));
  const headers = end < 0 ? following : following.slice(0, end);
  const [from, date, subject] = [FROM, DATE, SUBJECT].map((name) => {
    const text = headers.find((line) => name.test(line.folded))?.text;
    return text?.slice(text.indexOf(':') + 1);
  });
  // A voucher also has From, To and Date, and a form From and Subject.
  const isMail =
    subject !== undefined ||
    (expectsHistory && (from?.includes('@') === true || headers.some((line) => SENT.test(line.folded))));
  if (!mark && !(from && date && isMail)) return undefined;
  return {
    length: skipped + headers.length,
    from: from ?? '',
    date: date ?? '',
    isForward: mark?.[1] ? true : undefined,
  };
}

function attributionOpening(lines: Line[]): Opening | undefined {
  for (const length of [1, 2]) {
    const text = lines
      .slice(0, length)
      .map((line) => line.text)
      .join(' ');
    if (!ATTRIBUTION.test(foldInPlace(text))) continue;
    return { length, from: text.replace(/^.{0,80}\d[:.]\d\d(?:\s[AP]M)?,?/, ''), date: text, isForward: false };
  }
  // In any other language: someone's address and a colon, above quoted lines.
  const [first, ...rest] = lines;
  const quotes = first && !first.isQuoted && rest.find((line) => line.folded)?.isQuoted;
  return quotes && first.text.endsWith(':') && emailIn(first.text)
    ? { length: 1, from: first.text, date: first.text, isForward: false }
    : undefined;
}

export function splitSections(
  whole: Section,
  { isForward, isReply }: Record<'isForward' | 'isReply', boolean>,
  company: Author,
): Section[] {
  const latest: Section = { ...whole, lines: [] };
  // Quoted lines with no attribution are taken for the company's, since it is the one being answered.
  const unattributed: Section = { ...whole, origin: 'quoted', author: company, lines: [] };
  const sections = [latest];
  let current = latest;
  let skipUntil = 0;
  for (const [index, line] of whole.lines.entries()) {
    if (index < skipUntil) continue;
    const ahead = whole.lines.slice(index, index + MAX_HEADERS + 2);
    const opening = headersOpening(ahead, isReply) ?? attributionOpening(ahead);
    if (opening) {
      const forwards = current.origin !== 'quoted' && (opening.isForward ?? (isForward && current === latest));
      const writtenOn = datesIn(foldInPlace(opening.date), current.writtenOn)[0]?.value ?? current.writtenOn;
      current = { origin: forwards ? 'forwarded' : 'quoted', author: authorFrom(opening.from), writtenOn, lines: [] };
      sections.push(current);
      skipUntil = index + opening.length;
      continue;
    }
    const answersBelowQuote =
      current.origin === 'quoted' && current.lines[0]?.isQuoted && !line.isQuoted && line.folded;
    if (answersBelowQuote && !isForward) current = latest;
    const isStrayQuote = current === latest && line.isQuoted && !isForward;
    if (isStrayQuote) unattributed.lines.push(line);
    else if (line.folded || current.lines.length > 0) current.lines.push(line);
  }
  return unattributed.lines.length > 0 && company.email ? [...sections, unattributed] : sections;
}
