import type { ParsedRequest, RequestKind } from '@berlina/domain/requests/reading';

import { isMachine } from '../message/customer';
import { fieldsLabelled } from '../message/passage';
import type { Message, Thread } from '../message/thread';
import { before } from '../mentions/surroundings';
import { matchesOf, wordIn } from '../patterns';
import * as intents from '../vocabulary/intents';
import { THANKS } from '../vocabulary/mail';

const CANCELS = wordIn(intents.CANCELS);
const CANCELLATION_SUBJECT = wordIn(intents.CANCELLATION_SUBJECT);
const CHANGES = wordIn(intents.CHANGES);
const CHANGE_SUBJECT = wordIn(intents.CHANGE_SUBJECT);
const CONTRASTS = wordIn(intents.CONTRASTS);
const ALREADY_BOOKED = wordIn(intents.ALREADY_BOOKED);
const SUPPOSING = wordIn(intents.SUPPOSING);
const AUTOMATIC_SUBJECT = wordIn(intents.AUTOMATIC_SUBJECT);
const OFFICE_MATTER = wordIn(intents.OFFICE_MATTER);
const THANKING = wordIn(THANKS);
const ACCEPTS = wordIn(intents.ACCEPTS);
const CONFIRMATION = wordIn(intents.CONFIRMATION);
const ASKS = wordIn(intents.ASKS);
const ABOUT_A_TRIP = wordIn(intents.ABOUT_A_TRIP);

function states(intent: RegExp, folded: string): boolean {
  return matchesOf(intent, folded).some((match) => !SUPPOSING.test(before(folded, match).slice(-40)));
}

/** In doubt it is a booking, since one that lands under "Other" may be seen too late. */
export function readKind({ automation, sender }: Message, thread: Thread, parsed: ParsedRequest): RequestKind {
  const subject = thread.subject.folded;
  if (automation === 'reply' || AUTOMATIC_SUBJECT.test(subject)) return 'other';

  const bodies = thread.parts.filter((part) => part.origin !== 'quoted').map((part) => part.body);
  const words = [thread.isReply ? '' : subject, ...bodies.map((body) => body.folded)].join('\n');
  const details = [parsed.date, parsed.time, parsed.pickup, parsed.dropoff, parsed.passengers, parsed.flight].filter(
    Boolean,
  ).length;
  // Forms and marketplaces send through the same services as newsletters.
  const isForm =
    details >= 2 &&
    bodies.some((body) => fieldsLabelled(body, 'pickup').length + fieldsLabelled(body, 'phone').length > 0);
  if (automation === 'bulk' && !isForm && details < 5) return 'other';

  const isNotice = isMachine(thread.parts[0]?.author ?? sender) && !isForm && details < 4;
  if (isNotice && !ABOUT_A_TRIP.test(words)) return 'other';

  if (states(CANCELS, words) || CANCELLATION_SUBJECT.test(subject)) return 'cancellation';
  const contrasts =
    CONTRASTS.test(words) &&
    (parsed.pickup && parsed.dropoff && !thread.isReply
      ? false
      : thread.isReply || ALREADY_BOOKED.test(words) || !(parsed.pickup ?? parsed.dropoff));
  if (states(CHANGES, words) || contrasts || (!thread.isReply && CHANGE_SUBJECT.test(subject))) {
    if (details > 0 || thread.isReply || ABOUT_A_TRIP.test(words)) return 'change';
  }

  const asks = ASKS.test(words);
  const goesSomewhere = Boolean(parsed.pickup ?? parsed.dropoff ?? parsed.flight);
  const isComingTrip = goesSomewhere && parsed.date !== null;
  if (isForm || (asks && isComingTrip)) return 'booking';
  if (OFFICE_MATTER.test(isComingTrip && details >= 4 ? subject : words) && !(asks && goesSomewhere && details >= 3))
    return 'other';
  if (thread.isReply && THANKING.test(words) && !asks && !ACCEPTS.test(words) && !/[\d?]/.test(words)) return 'other';
  const answersConfirmation = thread.isReply && CONFIRMATION.test(subject);
  if (answersConfirmation && !(isComingTrip && bodies.some((body) => body.dates.length > 0))) return 'change';
  const signs = details + Number(asks) + Number(ABOUT_A_TRIP.test(words));
  return signs >= 2 ? 'booking' : 'other';
}
