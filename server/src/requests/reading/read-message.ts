import { parsedRequest, type Reading, type ReadingContext } from '@berlina/domain/requests/reading';

import { readContact } from './fields/contact';
import { readKind } from './fields/kind';
import { readLanguage } from './fields/language';
import { readTrip } from './fields/trip';
import { isOwn } from './message/customer';
import { type Message, threadOf } from './message/thread';

const MAX_KEPT_CHARACTERS = 200_000;

/** One kind of line break, and none of the invisible characters that would split a word or that PostgreSQL refuses. */
export function tidyText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/[\0\u00ad\u200b\u200e\u202a\u202c\ufeff\p{Surrogate}]/gu, '')
    .trim();
}

export function readMessage(message: Message, context: ReadingContext): Reading {
  const thread = threadOf({ ...message, body: tidyText(message.body.slice(0, MAX_KEPT_CHARACTERS)) }, context);
  const trip = readTrip(thread.sources);
  const places = [trip.pickup, trip.dropoff].flatMap((place) => place?.value ?? []);
  const found = { ...trip, ...readContact(thread.parts, thread.sources, places) };
  const fields = parsedRequest.keyof().options;
  const parsed = parsedRequest.parse(Object.fromEntries(fields.map((field) => [field, found[field]?.value ?? null])));
  const customer = thread.parts.map((part) => part.author).find((author) => !isOwn(author, context.ownAddresses));
  return {
    kind: readKind(message, thread, parsed),
    parsed,
    text: thread.text,
    highlights: fields.flatMap((field) => {
      const words = found[field];
      return words && words.start < words.end ? [{ field, start: words.start, end: words.end }] : [];
    }),
    language: readLanguage(thread.sources, context.country),
    fromEmail: customer?.email ?? null,
    fromName: customer?.name ?? null,
  };
}
