import type { Language } from '@berlina/domain/core/language';
import { formatPhone } from '@berlina/domain/core/phone';
import { Problem } from '@berlina/domain/core/problem';

import { sql } from '../core/database';
import type { Work } from '../core/work';
import { jobMailIn } from './job-mail';
import { insertHistory } from './sql';
import { findOfficeJob } from './views';

/** Mails the booking in the client's language, to the given address or else to the client's own. */
export async function confirmToClient(work: Work, id: string, address: string | null): Promise<{ to: string }> {
  const { tx, caller } = work;
  const job = await findOfficeJob(tx, caller, id);
  if (job.status === 'cancelled') throw new Problem('job_finished');
  const client = await tx.one<{ email: string | null; language: Language | null }>(
    sql`select email, language from clients where company_id = ${caller.companyId} and id = ${job.clientId}`,
  );
  const to = address ?? client.email;
  if (!to) throw new Problem('required', { field: 'to' });

  const { words, formats, tripFacts, send } = jobMailIn(client.language ?? caller.company.language, work);
  const { paymentMethod, priceCents } = job;
  const isDueOnBoard = paymentMethod !== 'invoice' && priceCents && !job.paid;
  await send(to, job, words.client.subject, [
    words.client.opening(job.clientName),
    {
      facts: [
        ...tripFacts(job),
        [words.client.driver, job.driverName],
        [words.client.driverPhone, job.driverPhone && formatPhone(job.driverPhone)],
        [words.client.vehicle, [job.vehicleModel, job.vehiclePlate].filter(Boolean).join(', ')],
        [words.client.toPay, isDueOnBoard ? `${formats.money(priceCents)} ${words.client[paymentMethod]}` : null],
      ],
    },
  ]);
  await insertHistory(tx, caller, id, 'confirmationSent', [{ field: 'sentTo', from: null, to }]);
  return { to };
}
