import { dayIn } from '@berlina/domain/core/time';
import type { ReadingContext } from '@berlina/domain/requests/reading';

import { type Scan, scan } from '../mentions/scan';
import { foldInPlace, pattern, wordIn } from '../patterns';
import { ACCEPTS } from '../vocabulary/intents';
import { FORWARD_PREFIX, REPLY_PREFIX } from '../vocabulary/mail';
import { formAuthor, isMachine, isOwn } from './customer';
import { linesOf } from './lines';
import { type Author, type Section, splitSections } from './sections';
import { splitSignature } from './signature';

export interface Message {
  subject: string;
  body: string;
  sender: Author;
  writtenAt: Date;
  /** What its headers say of a message that no person wrote. */
  automation?: 'reply' | 'bulk';
}

export interface Part extends Pick<Section, 'origin' | 'author'> {
  body: Scan;
  signature: Scan;
}

export interface Thread {
  text: string;
  subject: Scan;
  isReply: boolean;
  /** What the customer's side wrote about this trip, the customer's own words first. */
  parts: Part[];
  /** Where to look for the trip, in order. */
  sources: Scan[];
}

const FORWARD = pattern`^(?:\[.{1,20}\] ?)?${FORWARD_PREFIX} ?:`;
const REPLY = pattern`^(?:\[.{1,20}\] ?)?${REPLY_PREFIX} ?:`;
const ACCEPTING = wordIn(ACCEPTS);
const CONFIRMING = /\b(?:confirm|conferm|booked|prenotat)/;
const MAX_SUBJECT = 300;
const MAX_SECTIONS = 6;

function partOf({ origin, author, lines, writtenOn }: Section, context: ReadingContext): Part {
  const { body, signature } = splitSignature(lines, author.name);
  const filledBy = origin === 'quoted' ? undefined : formAuthor(body);
  const speaksForOther = !author.email || isMachine(author) || isOwn(author, context.ownAddresses);
  return {
    origin,
    author: filledBy && (speaksForOther || (!author.name && filledBy.email === author.email)) ? filledBy : author,
    body: scan(body, writtenOn, context.country),
    signature: scan(signature, writtenOn, context.country),
  };
}

export function threadOf(message: Message, context: ReadingContext): Thread {
  const heading = message.subject ? `${message.subject}\n\n` : '';
  const subjectLine = message.subject.slice(0, MAX_SUBJECT);
  const isReply = REPLY.test(foldInPlace(subjectLine));
  const writtenOn = dayIn(context.timeZone, message.writtenAt);
  const whole: Section = {
    origin: 'latest',
    author: message.sender,
    writtenOn,
    lines: linesOf(message.body, heading.length),
  };
  const isForward = FORWARD.test(foldInPlace(subjectLine));
  const company = { name: null, email: context.ownAddresses[0] ?? null };
  const sections = splitSections(whole, { isForward, isReply }, company).slice(0, MAX_SECTIONS);
  const all = sections.map((section) => partOf(section, context));

  const isCustomers = (part: Part): boolean => !isOwn(part.author, context.ownAddresses);
  const current = all.filter((part) => part.origin !== 'quoted');
  // History counts only for an answer such as "yes, go ahead", which has no day of its own.
  const standsAlone = current.some((part) => part.body.dates.length > 0);
  const history = standsAlone ? [] : all.filter((part) => part.origin === 'quoted' && isCustomers(part));
  const parts = [...(current.some(isCustomers) ? current.filter(isCustomers) : current), ...history];

  const subjectDay = sections.findLast((section) => section.origin === 'forwarded')?.writtenOn ?? writtenOn;
  const subject = scan(linesOf(subjectLine, 0), subjectDay, context.country);
  const accepts = current.some((part) => ACCEPTING.test(part.body.folded));
  // A passenger's phone is what the office asks for before it books.
  const givesPhone = current.some((part) => part.body.phones.length > 0);
  const offers = all.filter(
    (part) =>
      !standsAlone &&
      part.origin === 'quoted' &&
      !isCustomers(part) &&
      (accepts || (givesPhone && !CONFIRMING.test(part.body.folded))),
  );
  const sources = [
    ...parts.map((part) => part.body),
    ...offers.map((part) => ({ ...part.body, phones: [] })),
    ...(isReply && standsAlone ? [] : [subject]),
  ];
  return { text: heading + message.body, subject, isReply, parts, sources };
}
