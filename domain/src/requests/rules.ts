import { fold } from '../core/fold';
import type { ProblemCode } from '../core/problem';
import { clockOf, dayOf } from '../core/time';
import { isOpen } from '../jobs/status';
import type { ParsedRequest } from './reading';
import type { BookingRequest, RequestGlance, RequestJob, Tray } from './schemas';

export const NEEDED_FIELDS = ['date', 'time', 'pickup'] as const;

type Sender = Pick<RequestGlance, 'fromEmail' | 'fromName' | 'parsed'>;

/** Whether the person named for the trip is the one who wrote, rather than their guest. */
export function travelsThemselves({ fromEmail, fromName, parsed: { name } }: Sender): boolean {
  if (!fromEmail && !fromName) return true;
  const sender = fold([fromName, fromEmail].join(' '));
  const words = fold(name ?? '').match(/\p{L}+/gu);
  return words?.every((word) => sender.includes(word)) ?? false;
}

/** What to call the sender, which is also the name of a new client. */
export function senderOf(request: Sender): string | null {
  const { fromEmail, fromName, parsed } = request;
  return fromName ?? (travelsThemselves(request) ? (parsed.name ?? parsed.phone) : fromEmail);
}

/** A phone number without a name is taken to be the sender's. */
export function getPassengerName({ fromName, parsed: { name, phone } }: Sender): string | null {
  return name ?? (phone && (fromName ?? phone));
}

export function trayOf({ status, kind }: BookingRequest): Tray {
  return status === 'pending' && kind === 'other' ? 'other' : status;
}

export function isAboutJob({ kind }: Pick<BookingRequest, 'kind'>): boolean {
  return kind === 'change' || kind === 'cancellation';
}

export type ReturnTime = Pick<ParsedRequest, 'returnDate' | 'returnTime'>;
type TripTimes = Pick<ParsedRequest, 'date' | 'time'> & ReturnTime;

export function returnsTooEarly({ date, time, returnDate, returnTime }: TripTimes): boolean {
  return Boolean(date && returnDate) && `${returnDate} ${returnTime ?? '24'}` <= `${date} ${time ?? '00'}`;
}

/** A return job needs a date and time after the outward trip's, and `dropoff` as its pickup. */
export function canBookReturn(trip: TripTimes & Pick<ParsedRequest, 'dropoff'>): boolean {
  return Boolean(trip.returnDate && trip.returnTime && trip.dropoff) && !returnsTooEarly(trip);
}

const CHANGEABLE_FIELDS = ['date', 'time', 'pickup', 'dropoff', 'passengers', 'flight'] as const;
type ChangeableField = (typeof CHANGEABLE_FIELDS)[number];

/** A job in the fields of a request. */
export function tripOf(job: RequestJob): Pick<ParsedRequest, ChangeableField> {
  return {
    date: dayOf(job.pickupAt),
    time: clockOf(job.pickupAt),
    pickup: job.pickupAddress,
    dropoff: job.dropoffAddress,
    passengers: job.passengerCount,
    flight: job.flightNumber,
  };
}

/** What a change would alter. "Malpensa" only recalls "Malpensa Airport, Terminal 1", and must not replace it. */
export function changedFields(parsed: ParsedRequest, job: RequestJob): ChangeableField[] {
  const booked = tripOf(job);
  return CHANGEABLE_FIELDS.filter((field) => {
    if (field === 'pickup' || field === 'dropoff')
      return !fold(booked[field] ?? '').includes(fold(parsed[field] ?? ''));
    return parsed[field] !== null && parsed[field] !== booked[field];
  });
}

/** Why the request can't be confirmed as it stands. */
export function obstacleTo(request: Pick<BookingRequest, 'kind' | 'parsed' | 'job'>): ProblemCode | null {
  const { kind, parsed, job } = request;
  if (!isAboutJob(request)) {
    if (NEEDED_FIELDS.some((field) => !parsed[field])) return 'request_incomplete';
    return returnsTooEarly(parsed) ? 'return_before_outward' : null;
  }
  if (!job) return 'request_job_missing';
  // A job that the office has already cancelled by hand leaves only the reply to send.
  if (kind === 'cancellation') return job.status === 'closed' ? 'job_finished' : null;
  if (!isOpen(job.status)) return 'job_finished';
  return changedFields(parsed, job).length === 0 ? 'request_changes_nothing' : null;
}
