import { createFormats, type Formats } from '@berlina/domain/core/format';
import type { Language } from '@berlina/domain/core/language';
import { formatPhone } from '@berlina/domain/core/phone';
import type { SharedJob } from '@berlina/domain/jobs/schemas';

import type { Work } from '../core/work';
import type { Fact, LetterBlock } from '../mail/letter';
import { queueMail } from '../mail/queue-mail';
import { mailWords } from './mail-words';

export interface JobMail {
  words: (typeof mailWords)[Language];
  formats: Formats;
  tripFacts: (job: SharedJob) => Fact[];
  send: (to: string, job: SharedJob, topic: string, blocks: LetterBlock[]) => Promise<unknown>;
}

/** What the mails to a job's client and to its supplier have in common. */
export function jobMailIn(language: Language, { tx, settings, caller: { company } }: Work): JobMail {
  const words = mailWords[language];
  const formats = createFormats(language, company);

  return {
    words,
    formats,
    tripFacts: (job) => [
      [words.reference, job.reference],
      [words.when, formats.dayAndTime(job.pickupAt)],
      [words.pickup, job.pickupAddress],
      [words.stops, job.stops.join('\n')],
      [words.dropoff, job.dropoffAddress ?? words.asDirected],
      [words.flight, job.flightNumber],
      [words.passengers, String(job.passengerCount)],
    ],
    send: (to, job, topic, blocks) =>
      queueMail(tx, settings, {
        companyId: company.id,
        to,
        language,
        sender: company.name,
        subject: `${topic}: ${job.reference}, ${formats.dayAndTime(job.pickupAt, 'short')}`,
        blocks: company.phone ? [...blocks, words.contact(formatPhone(company.phone))] : blocks,
      }),
  };
}
