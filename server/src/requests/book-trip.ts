import { splitInHalf } from '@berlina/domain/billing/money';
import { formatReturnTime } from '@berlina/domain/billing/quotes';
import { createFormats } from '@berlina/domain/core/format';
import { inBothLanguages } from '@berlina/domain/core/language';
import { Problem } from '@berlina/domain/core/problem';
import { clockOf, dayOf } from '@berlina/domain/core/time';
import { type JobPlan, jobPlan } from '@berlina/domain/jobs/plan';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';
import { clientForm, passengerForm } from '@berlina/domain/registries/schemas';
import {
  canBookReturn,
  getPassengerName,
  type ReturnTime,
  senderOf,
  travelsThemselves,
} from '@berlina/domain/requests/rules';

import { sql } from '../core/database';
import type { Work } from '../core/work';
import { pickupInstant } from '../jobs/pickup-instant';
import { addJob } from '../jobs/save-job';
import { addClient, addPassenger } from '../registries/save-entry';
import type { StoredRequest } from './views';

const words = inBothLanguages({
  en: { unnamed: 'Unnamed customer', returnToArrange: 'Return still to be arranged' },
  it: { unnamed: 'Cliente senza nome', returnToArrange: 'Ritorno ancora da concordare' },
});

const sharedWithReturn = jobPlan.pick({
  clientId: true,
  passengerIds: true,
  passengerCount: true,
  paymentMethod: true,
  paid: true,
  notes: true,
  officeNotes: true,
});

async function clientFor(work: Work, request: StoredRequest): Promise<string> {
  if (request.clientId) return request.clientId;
  const isTraveller = travelsThemselves(request);
  const form = clientForm.parse({
    kind: request.businessDomain && !isTraveller ? 'business' : 'person',
    name: senderOf(request)?.slice(0, 200) ?? words[work.caller.company.language].unnamed,
    email: request.fromEmail,
    phone: isTraveller ? request.parsed.phone : null,
    language: request.language,
  });
  return (await addClient(work, form)).id;
}

/** A namesake is the same passenger only with the same phone or, where none is given, the same client. */
export async function findOrAddPassenger(
  work: Work,
  passenger: { name: string; phone: string | null; clientId: string },
): Promise<string> {
  const { name, phone, clientId } = passenger;
  const existing = await work.tx.first<{ id: string }>(sql`
    select id from passengers
    where company_id = ${work.caller.companyId} and not archived and fold(name) = fold(${name})
      and ${phone ? sql`phone = ${phone}` : sql`client_id = ${clientId}`}
    limit 1`);
  return (existing ?? (await addPassenger(work, passengerForm.parse(passenger)))).id;
}

/**
 * Adds the job of `outwardPlan`, and an unassigned job back that takes half of its price.
 * A return that can't be booked yet goes into the outward job's office notes.
 */
export async function addJobWithReturn(
  work: Work,
  outwardPlan: JobPlan,
  { returnDate, returnTime }: ReturnTime,
): Promise<{ job: OfficeJob; returnJob?: OfficeJob }> {
  const { company } = work.caller;
  const { pickupAt, pickupAddress, dropoffAddress, priceCents } = outwardPlan;
  const trip = { date: dayOf(pickupAt), time: clockOf(pickupAt), dropoff: dropoffAddress, returnDate, returnTime };

  if (!canBookReturn(trip)) {
    const when = formatReturnTime(trip, createFormats(company.language, company));
    const returnNote = when && `${words[company.language].returnToArrange}: ${when}`;
    const officeNotes = [outwardPlan.officeNotes, returnNote].filter(Boolean).join('\n') || null;
    return { job: await addJob(work, { ...outwardPlan, officeNotes }) };
  }

  const [outwardCents, returnCents] = priceCents === null ? [null, null] : splitInHalf(priceCents);
  const returnPlan = jobPlan.parse({
    ...sharedWithReturn.parse(outwardPlan),
    pickupAt: firstOccurrence(`${returnDate}T${returnTime}`, company.timeZone),
    pickupAddress: dropoffAddress,
    dropoffAddress: pickupAddress,
    priceCents: returnCents,
  });
  const job = await addJob(work, { ...outwardPlan, priceCents: outwardCents });
  return { job, returnJob: await addJob(work, returnPlan) };
}

/** Makes the request's unassigned job and its return. */
export async function bookTrip(work: Work, request: StoredRequest): Promise<OfficeJob[]> {
  const { date, time, pickup, dropoff, passengers, flight, phone } = request.parsed;
  const clientId = await clientFor(work, request);
  const name = getPassengerName(request);
  const outwardPlan = jobPlan.parse({
    clientId,
    passengerIds: name ? [await findOrAddPassenger(work, { name, phone, clientId })] : [],
    passengerCount: passengers ?? 1,
    notes: request.notes,
    pickupAt: firstOccurrence(`${date}T${time}`, work.caller.company.timeZone),
    pickupAddress: pickup,
    dropoffAddress: dropoff,
    flightNumber: flight,
  });
  const { job, returnJob } = await addJobWithReturn(work, outwardPlan, request.parsed);
  return returnJob ? [job, returnJob] : [job];
}

/** A customer never says which 02:30 they mean on the night the clocks go back. A car that is early can wait. */
export function firstOccurrence(wallTime: string, timeZone: string): string {
  try {
    return pickupInstant(wallTime, timeZone);
  } catch (error) {
    if (error instanceof Problem && error.code === 'time_repeated') return String(error.details?.earlier);
    throw error;
  }
}
