import { createFormats, type Formats } from '@berlina/domain/core/format';
import type { Language } from '@berlina/domain/core/language';
import { formatPhone } from '@berlina/domain/core/phone';
import type { SharedJob } from '@berlina/domain/jobs/schemas';

import type { Work } from '../core/work';
import type { LetterBlock } from '../mail/letter';
import { queueMail } from '../mail/queue-mail';
import { mailTexts } from './mail-texts';

export type MailFact = [label: string, value: string | null];

export interface JobMail {
  texts: (typeof mailTexts)[Language];
  formats: Formats;
  tripFacts: (job: SharedJob) => MailFact[];
  send: (to: string, job: SharedJob, topic: string, blocks: LetterBlock[]) => Promise<unknown>;
}

/** What the mails to a job's client and to its supplier have in common. */
export function jobMailIn(language: Language, { tx, settings, caller: { company } }: Work): JobMail {
  const texts = mailTexts[language];
  const formats = createFormats(language, company);

  return {
    texts,
    formats,
    tripFacts: (job) => [
      [texts.reference, job.reference],
      [texts.when, formats.dayAndTime(job.pickupAt)],
      [texts.pickup, job.pickupAddress],
      [texts.stops, job.stops.join('\n')],
      [texts.dropoff, job.dropoffAddress ?? texts.asDirected],
      [texts.flight, job.flightNumber],
      [texts.passengers, String(job.passengerCount)],
    ],
    send: (to, job, topic, blocks) =>
      queueMail(tx, settings, {
        companyId: company.id,
        to,
        language,
        sender: company.name,
        subject: `${topic}: ${job.reference}, ${formats.dayAndTime(job.pickupAt, 'short')}`,
        blocks: company.phone ? [...blocks, texts.contact(formatPhone(company.phone))] : blocks,
      }),
  };
}
