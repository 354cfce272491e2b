import { createFormats } from '@berlina/domain/core/format';
import { inBothLanguages } from '@berlina/domain/core/language';
import { Problem } from '@berlina/domain/core/problem';
import { jobPlan } from '@berlina/domain/jobs/plan';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';
import { clientForm, passengerForm } from '@berlina/domain/registries/schemas';
import { senderOf, travelsThemselves } from '@berlina/domain/requests/rules';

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
async function passengersFor(work: Work, request: StoredRequest, clientId: string): Promise<string[]> {
  const { phone } = request.parsed;
  const name = request.parsed.name ?? (phone && (request.fromName ?? phone));
  if (!name) return [];

  const known = await work.tx.first<{ id: string }>(sql`
    select id from passengers
    where company_id = ${work.caller.companyId} and not archived and fold(name) = fold(${name})
      and ${phone ? sql`phone = ${phone}` : sql`client_id = ${clientId}`}
    limit 1`);
  return [(known ?? (await addPassenger(work, passengerForm.parse({ name, phone, clientId })))).id];
}

/** Makes the unassigned job and its return. A return that can't be a job yet is noted on the outward one. */
export async function bookTrip(work: Work, request: StoredRequest): Promise<OfficeJob[]> {
  const { company } = work.caller;
  const { date, time, pickup, dropoff, passengers, flight, returnDate, returnTime } = request.parsed;
  const clientId = await clientFor(work, request);
  const passengerIds = await passengersFor(work, request, clientId);
  const bothWays = { clientId, passengerIds, passengerCount: passengers ?? 1, notes: request.notes };

  const hasReturn = returnDate && returnTime && dropoff;
  const returnDay = returnDate && createFormats(company.language, company).day(returnDate);
  const looseReturn = hasReturn ? '' : [returnDay, returnTime].filter(Boolean).join(', ');
  const outward = {
    pickupAt: `${date}T${time}`,
    pickupAddress: pickup,
    dropoffAddress: dropoff,
    flightNumber: flight,
    officeNotes: looseReturn && `${words[company.language].returnToArrange}: ${looseReturn}`,
  };
  const back = { pickupAt: `${returnDate}T${returnTime}`, pickupAddress: dropoff, dropoffAddress: pickup };

  const jobs: OfficeJob[] = [];
  for (const leg of hasReturn ? [outward, back] : [outward]) {
    const pickupAt = firstOccurrence(leg.pickupAt, company.timeZone);
    jobs.push(await addJob(work, jobPlan.parse({ ...bothWays, ...leg, pickupAt })));
  }
  return jobs;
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
