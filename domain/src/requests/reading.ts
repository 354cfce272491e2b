import { z } from 'zod';

import type { Language } from '../core/language';

export const requestKind = z.enum(['booking', 'change', 'cancellation', 'other']);
export type RequestKind = z.infer<typeof requestKind>;

/** What a message says about a trip. Null is a blank: it doesn't say, or a careful dispatcher would have to ask. */
export const parsedRequest = z.object({
  date: z.string().nullable(),
  time: z.string().nullable(),
  pickup: z.string().nullable(),
  dropoff: z.string().nullable(),
  passengers: z.number().nullable(),
  flight: z.string().nullable(),
  name: z.string().nullable(),
  phone: z.string().nullable(),
  returnDate: z.string().nullable(),
  returnTime: z.string().nullable(),
});
export type ParsedRequest = z.infer<typeof parsedRequest>;

/** The stretch of the message's text that a field was read from. */
export const highlight = z.object({ field: parsedRequest.keyof(), start: z.number(), end: z.number() });
export type Highlight = z.infer<typeof highlight>;

export interface Reading {
  kind: RequestKind;
  parsed: ParsedRequest;
  /** The message as plain text, subject first, up to 200,000 characters. */
  text: string;
  highlights: Highlight[];
  /** The language to reply in. */
  language: Language;
  /** The customer: whom a reply must go to. */
  fromEmail: string | null;
  fromName: string | null;
}

export interface MailReading extends Reading {
  subject: string;
  /** For replying in the customer's thread. */
  messageId: string | null;
  references: string[];
  /** Berlina itself sent it. */
  isOwnMail: boolean;
}

export interface ReadingContext {
  timeZone: string;
  country: string;
  /** Relative dates count from here when the message has no date of its own. */
  receivedAt: Date;
  /** The company's own addresses, which are never the customer. */
  ownAddresses: string[];
}
