import { z } from 'zod';

import { day, email, id, optional, phone, requiredText, text } from '../core/fields';
import { language } from '../core/language';
import { address, flightNumber, passengerCount } from '../jobs/plan';
import { officeJob } from '../jobs/schemas';
import { highlight, type ParsedRequest, parsedRequest, requestKind } from './reading';

export const MAX_MESSAGE_BYTES = 25 * 1024 * 1024;

const requestStatus = z.enum(['pending', 'confirmed', 'rejected']);

/** Where a request is listed: under its status, or under "Other" while it seems to be no request at all. */
export const tray = z.enum([...requestStatus.options, 'other']);
export type Tray = z.infer<typeof tray>;

export const requestJob = officeJob.pick({
  id: true,
  reference: true,
  status: true,
  clientName: true,
  pickupAt: true,
  pickupAddress: true,
  dropoffAddress: true,
  passengerCount: true,
  flightNumber: true,
  driverName: true,
});
export type RequestJob = z.infer<typeof requestJob>;

export const bookingRequest = z.object({
  id: z.string(),
  source: z.enum(['email', 'website', 'pasted']),
  kind: requestKind,
  status: requestStatus,
  receivedAt: z.string(),
  fromEmail: z.string().nullable(),
  fromName: z.string().nullable(),
  subject: z.string().nullable(),
  language,
  /** In a list, only its beginning. */
  rawText: z.string(),
  unreadable: z.enum(['too_large', 'broken']).nullable(),
  parsed: parsedRequest,
  highlights: z.array(highlight),
  notes: z.string().nullable(),
  /** Whom Confirm will bill. Null is a new client. */
  clientId: z.string().nullable(),
  clientName: z.string().nullable(),
  /** The job that a booking became, or that a change or cancellation is about. */
  jobId: z.string().nullable(),
  job: requestJob.nullable(),
  returnJob: requestJob.nullable(),
  duplicate: z.boolean(),
  /** A later change or cancellation from the same sender, which is best read first. */
  followUpId: z.string().nullable(),
  /** The latest quote that was written for it. */
  quoteId: z.string().nullable(),
  opened: z.boolean(),
  rejectReason: z.string().nullable(),
  reply: z.enum(['queued', 'delayed', 'sent', 'failed']).nullable(),
});
export type BookingRequest = z.infer<typeof bookingRequest>;

const clock = z.iso.time({ precision: -1 });

/** The rules for a trip's fields, whether the office corrects them or a customer fills in a form. */
export const tripForm = z.object({
  date: optional(day),
  time: optional(clock),
  pickup: optional(address),
  dropoff: optional(address),
  passengers: optional(passengerCount),
  flight: optional(flightNumber),
  name: optional(text(200)),
  phone: optional(phone),
  returnDate: optional(day),
  returnTime: optional(clock),
});

/** The trip with a blank for each value that no job could hold. */
export function validTrip(values: Partial<Record<keyof ParsedRequest, unknown>>): ParsedRequest {
  const valid = tripForm.keyof().options.filter((field) => tripForm.shape[field].safeParse(values[field]).success);
  return tripForm.parse(Object.fromEntries(valid.map((field) => [field, values[field]])));
}

export const requestForm = tripForm.extend({ fromEmail: optional(email), notes: optional(text(2000)) });

type Changes<Shape> = {
  [Key in keyof Shape]: Shape[Key] extends z.ZodDefault<infer Field> ? z.ZodOptional<Field> : never;
};

/** The same fields, where one that is left out stays as it was. */
function changesTo<Shape extends Record<string, z.ZodDefault>>(shape: Shape): Changes<Shape> {
  const fields = Object.entries(shape).map(([name, field]) => [name, z.optional(field.unwrap())]);
  return Object.fromEntries(fields);
}

export const corrections = z.object({
  ...changesTo(requestForm.shape),
  kind: requestKind.optional(),
  /** Null bills a new client. */
  clientId: id.nullish(),
  jobId: id.optional(),
});
export type Corrections = z.infer<typeof corrections>;

export const rejection = z.object({ reason: optional(text(1000)), sendReply: z.boolean().default(true) });
export type Rejection = z.infer<typeof rejection>;

export const pastedText = z.object({ text: requiredText(50_000) });

const glance = bookingRequest.pick({ id: true, kind: true, fromEmail: true, fromName: true, parsed: true });
export type RequestGlance = z.infer<typeof glance>;

export const requestSummary = z.object({
  waiting: z.number(),
  unopenedOthers: z.number(),
  /** The newest that nobody has opened, for telling the office. */
  unopened: z.array(glance),
  /** Those whose reply could not be delivered, until somebody opens them. */
  undelivered: z.array(glance),
  mailboxProblem: z.string().nullable(),
});
export type RequestSummary = z.infer<typeof requestSummary>;
