import { parsedRequest, type Reading, type ReadingContext } from '@berlina/domain/requests/reading';

import { readContact } from './fields/contact';
import { readKind } from './fields/kind';
import { readLanguage } from './fields/language';
import { inferSoleTraveller } from './fields/passengers/sole-traveller';
import { readTrip } from './fields/trip';
import { isOwn } from './message/customer';
import { preferred } from './message/passage';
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
  const customerParts = thread.parts.filter((part) => !isOwn(part.author, context.ownAddresses));
  const contact = readContact(preferred(customerParts, thread.parts), thread.sources, places);
  const found = { ...trip, ...contact, passengers: trip.passengers ?? inferSoleTraveller(thread.sources, contact) };
  const fields = parsedRequest.keyof().options;
  const parsed = parsedRequest.parse(Object.fromEntries(fields.map((field) => [field, found[field]?.value ?? null])));
  const customer = customerParts[0]?.author;
  return {
    // An inferred passenger count is no evidence of a booking.
    kind: readKind(message, thread, { ...parsed, passengers: trip.passengers?.value ?? null }),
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
