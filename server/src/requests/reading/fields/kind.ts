import type { ParsedRequest, RequestKind } from '@berlina/domain/requests/reading';

import { after, before } from '../mentions/surroundings';
import { isMachine } from '../message/customer';
import { fieldsLabelled, type Passage } from '../message/passage';
import type { Message, Thread } from '../message/thread';
import { anyOf, matchesOf, wordIn } from '../patterns';
import { CUES } from '../vocabulary/cues';
import * as intents from '../vocabulary/intents';
import { LEGAL_TERM, THANKS } from '../vocabulary/mail';

const CANCELS = wordIn(intents.CANCELS);
const CANCELLATION_SUBJECT = wordIn(intents.CANCELLATION_SUBJECT);
const CHANGES = wordIn(intents.CHANGES);
const CHANGE_SUBJECT = wordIn(intents.CHANGE_SUBJECT);
const ALTERS = wordIn(intents.ALTERS);
const ALTERS_BOOKING = wordIn(intents.ALTERS_BOOKING);
const OFFERS_A_JOB = wordIn(intents.OFFERS_A_JOB);
const CONTRASTS = wordIn(intents.CONTRASTS);
const ALREADY_BOOKED = wordIn(intents.ALREADY_BOOKED);
const HAS_A_BOOKING = wordIn(intents.HAS_A_BOOKING);
const REPLACES = wordIn(intents.REPLACES);
const REST_UNCHANGED = wordIn(intents.REST_UNCHANGED);
const SUPPOSING = wordIn(intents.SUPPOSING);
const CONDITION_FOLLOWS =
  /^ (?:if (?!poss|you|that|it's not)|in case|after that|for free|free of|in caso|se (?:piove|dovess|necessario))/;
const AUTOMATIC_SUBJECT = wordIn(intents.AUTOMATIC_SUBJECT);
const OFFICE_MATTER = wordIn(intents.OFFICE_MATTER);
const SAID_IN_BOOKINGS = new RegExp(wordIn(intents.SAID_IN_BOOKINGS), 'g');
const SUPPLIERS_MATTER = wordIn(intents.SUPPLIERS_MATTER);
const THANKING = wordIn(THANKS);
const ACCEPTS = wordIn(intents.ACCEPTS);
const CONFIRMATION = wordIn(intents.CONFIRMATION);
const ASKS = wordIn(intents.ASKS);
const ASKS_FOR_A_CAR = wordIn(intents.ASKS_FOR_A_CAR);
const ORDERS = wordIn(
  anyOf`book, reserve, arrange, needs?, prenot[a-z]{1,7}, serv(?:e|irebbe), (?:an?|another|una?|altra)[ ']${CUES.vehicle}, ${CUES.collect}, ${CUES.arrive}`,
);
const ORDERS_NOW = wordIn(anyOf`please book, book it, go ahead, prenot(?:o|ate|iamo)`);
const ABOUT_A_TRIP = wordIn(intents.ABOUT_A_TRIP);
const LEGAL_NOTICE = wordIn(LEGAL_TERM);
const MIN_FORM_FIELDS = 3;
/** The first two paragraphs are a greeting and the request. */
const MIN_NOTICE_INDEX = 2;

/** What the customer's side wrote this time, and how much of a trip was read from it. */
interface Evidence {
  trip: ParsedRequest;
  isReply: boolean;
  /** A reply's subject was written for an earlier message, so it is in neither of these. */
  ownSubject: string;
  words: string;
  /** Of date, time, pickup, drop-off, passengers and flight. */
  details: number;
  namesDay: boolean;
  goesSomewhere: boolean;
  isComingTrip: boolean;
  isForm: boolean;
  asks: boolean;
}

/** Below the fields of a booking form come its terms, and links such as "Reschedule" and "Cancel". */
function removeFormFooter(body: Passage): string {
  const isBookingForm = body.fields.length >= MIN_FORM_FIELDS && fieldsLabelled(body, 'pickup').length > 0;
  return isBookingForm ? body.folded.slice(0, body.fields.at(-1)?.end) : body.folded;
}

function removeLegalNotices(folded: string): string {
  return folded
    .split('\n\n')
    .filter((paragraph, index) => index < MIN_NOTICE_INDEX || !LEGAL_NOTICE.test(paragraph))
    .join('\n\n');
}

function evidenceOf({ parts, subject, isReply }: Thread, trip: ParsedRequest): Evidence {
  const bodies = parts.filter((part) => part.origin !== 'quoted').map((part) => part.body);
  const ownSubject = isReply ? '' : subject.folded;
  const words = [ownSubject, ...bodies.map(removeFormFooter).map(removeLegalNotices)].join('\n');
  const details = [trip.date, trip.time, trip.pickup, trip.dropoff, trip.passengers, trip.flight].filter(
    Boolean,
  ).length;
  const goesSomewhere = Boolean(trip.pickup ?? trip.dropoff ?? trip.flight);
  const hasFields = bodies.some(
    (body) => [...fieldsLabelled(body, 'pickup'), ...fieldsLabelled(body, 'phone')].length > 0,
  );
  return {
    trip,
    isReply,
    ownSubject,
    words,
    details,
    namesDay: bodies.some((body) => body.dates.length > 0),
    goesSomewhere,
    isComingTrip: goesSomewhere && trip.date !== null,
    isForm: details >= 2 && hasFields,
    asks: ASKS.test(words),
  };
}

function states(intent: RegExp, folded: string): boolean {
  return matchesOf(intent, folded).some(
    (match) =>
      !SUPPOSING.test(before(folded, match).trimStart().slice(-40)) && !CONDITION_FOLLOWS.test(after(folded, match)),
  );
}

function isAutomatic({ automation, sender }: Message, thread: Thread, { isForm, details, words }: Evidence): boolean {
  if (automation === 'reply' || AUTOMATIC_SUBJECT.test(thread.subject.folded)) return true;
  // Forms and marketplaces send through the same services as newsletters.
  if (isForm) return false;
  if (automation === 'bulk' && details < 5) return true;
  return isMachine(thread.parts[0]?.author ?? sender) && details < 4 && !ABOUT_A_TRIP.test(words);
}

/** "At 10 instead" changes a booking, but a whole new trip may also be wanted "instead of the train". */
function impliesChange({ words, isReply, trip }: Evidence): boolean {
  if (!CONTRASTS.test(words)) return false;
  if (isReply || (REPLACES.test(words) && (REST_UNCHANGED.test(words) || HAS_A_BOOKING.test(words)))) return true;
  if (trip.pickup && trip.dropoff) return false;
  return ALREADY_BOOKED.test(words) || !(trip.pickup ?? trip.dropoff);
}

function asksForNewTrip({ words, details }: Evidence): boolean {
  return details >= 4 && (ASKS_FOR_A_CAR.test(words) || OFFERS_A_JOB.test(words));
}

/** "My meeting has moved, so I need a car from A to B" changes or cancels nothing that was booked. */
function isNewTrip(evidence: Evidence): boolean {
  const { words, ownSubject, trip, isReply } = evidence;
  if (ALREADY_BOOKED.test(words) || REPLACES.test(words)) return false;
  const isComplete = [trip.date, trip.time, trip.pickup, trip.dropoff ?? OFFERS_A_JOB.test(words)].every(Boolean);
  const altersBooking = ALTERS.test(ownSubject) || states(ALTERS_BOOKING, words);
  const standsAlone = isComplete && !isReply && !REST_UNCHANGED.test(words) && !altersBooking;
  return standsAlone || asksForNewTrip(evidence);
}

function isCancellation(evidence: Evidence, subject: string): boolean {
  if (CANCELLATION_SUBJECT.test(subject)) return !asksForNewTrip(evidence);
  return states(CANCELS, evidence.words) && !isNewTrip(evidence);
}

function isChange(evidence: Evidence): boolean {
  const { words, ownSubject, details, namesDay, isReply } = evidence;
  if (isNewTrip(evidence) && !CHANGE_SUBJECT.test(ownSubject)) return false;
  // "Noon rather than 11, please book" alters an offer, and nothing that was booked.
  if (isReply && ORDERS_NOW.test(words) && !ALREADY_BOOKED.test(words) && !states(CHANGES, words)) return false;
  const concernsTrip = details > 0 || namesDay || isReply || REST_UNCHANGED.test(words) || ABOUT_A_TRIP.test(words);
  return concernsTrip && (states(CHANGES, words) || impliesChange(evidence) || CHANGE_SUBJECT.test(ownSubject));
}

function isOfficeMatter({ trip, words, ownSubject, details, asks, goesSomewhere, isComingTrip }: Evidence): boolean {
  const saysWhoTravels = Boolean(trip.passengers ?? trip.flight);
  if (SUPPLIERS_MATTER.test(words) && !saysWhoTravels && !asks) return true;
  if (OFFICE_MATTER.test(ownSubject) && !saysWhoTravels && !ORDERS.test(words)) return true;
  // A booking may well mention its invoice, so the word counts only where no trip is in sight.
  const isTimedTrip = isComingTrip && trip.time !== null && trip.dropoff !== null;
  const mayBeTrip = isTimedTrip || (asks && (isComingTrip || (goesSomewhere && details >= 3)));
  const isScheduled = trip.date !== null && (trip.time !== null || asks || goesSomewhere);
  const namesMatter = OFFICE_MATTER.test(isScheduled ? words.replace(SAID_IN_BOOKINGS, '') : words);
  return namesMatter && !mayBeTrip && details < 4 && !ASKS_FOR_A_CAR.test(words);
}

/** Thanks for a quote may be a yes. */
function onlyThanks({ isReply, words, asks, namesDay }: Evidence, subject: string): boolean {
  const mayOrder = asks || namesDay || ASKS.test(subject) || ACCEPTS.test(words) || /[\d?]/.test(words);
  return isReply && THANKING.test(words) && !mayOrder;
}

/** "Other" needs a sign that the message is no booking, since one that lands there may be seen too late. */
export function readKind(message: Message, thread: Thread, trip: ParsedRequest): RequestKind {
  const evidence = evidenceOf(thread, trip);
  const { asks, isComingTrip, namesDay } = evidence;
  const subject = thread.subject.folded;

  if (isAutomatic(message, thread, evidence)) return 'other';
  if (isCancellation(evidence, subject)) return 'cancellation';
  if (isChange(evidence)) return 'change';
  if (evidence.isForm) return 'booking';
  if (isOfficeMatter(evidence) || onlyThanks(evidence, subject)) return 'other';

  const answersConfirmation = thread.isReply && CONFIRMATION.test(subject);
  return answersConfirmation && !(isComingTrip && (namesDay || asks)) ? 'change' : 'booking';
}
