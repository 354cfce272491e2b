import { createFormats } from '@berlina/domain/core/format';
import { inBothLanguages } from '@berlina/domain/core/language';
import { formatPhone } from '@berlina/domain/core/phone';
import { isProblem } from '@berlina/domain/core/problem';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';
import { requestLabels, tripLine } from '@berlina/domain/requests/labels';
import { isAboutJob } from '@berlina/domain/requests/rules';

import { sql } from '../core/database';
import type { Work } from '../core/work';
import type { LetterBlock } from '../mail/letter';
import { queueMail } from '../mail/queue-mail';
import type { StoredRequest } from './views';

const words = inBothLanguages({
  en: {
    greeting: 'Hello,',
    booking: { subject: 'Your booking is confirmed', news: 'Thank you for your request. Your booking is confirmed.' },
    change: { subject: 'Your booking has been changed', news: 'We have changed your booking. It now reads:' },
    cancellation: { subject: 'Your booking is cancelled', news: 'As you asked, we have cancelled this booking.' },
    refusal: 'About your request',
    bookingRefused: 'Thank you for your request. We are sorry that we cannot take it on.',
    changeRefused: 'We are sorry that we cannot do as you ask. Your booking stays as it was.',
    reference: 'Reference',
    wayBack: 'Your return:',
    closing: (phone: string | null) =>
      `If you need anything else, reply to this email${phone ? ` or call ${phone}` : ''}.`,
  },
  it: {
    greeting: 'Buongiorno,',
    booking: { subject: 'Prenotazione confermata', news: 'grazie per la richiesta. La sua prenotazione è confermata.' },
    change: { subject: 'Prenotazione modificata', news: 'abbiamo modificato la sua prenotazione come segue.' },
    cancellation: { subject: 'Prenotazione annullata', news: 'come richiesto, abbiamo annullato questa prenotazione.' },
    refusal: 'La sua richiesta',
    bookingRefused: 'grazie per la richiesta. Purtroppo non possiamo effettuare il servizio.',
    changeRefused: 'purtroppo non possiamo accogliere la richiesta. La sua prenotazione resta invariata.',
    reference: 'Riferimento',
    wayBack: 'Il ritorno:',
    closing: (phone: string | null) =>
      `Per qualsiasi necessità risponda a questa email${phone ? ` o chiami il ${phone}` : ''}.`,
  },
});

const THREAD_PREFIXES = /^(?:(?:re|r|fwd?|i|aw|wg|tr)\s?:\s*)+/i;

async function reply(work: Work, request: StoredRequest, subject: string, blocks: LetterBlock[]): Promise<void> {
  const { tx, settings, caller } = work;
  const { company } = caller;
  const { id, fromEmail, language, messageId, thread } = request;
  if (!fromEmail) return;

  const { greeting, closing } = words[language];
  const topic = request.subject?.replace(THREAD_PREFIXES, '');
  const mailId = await queueMail(tx, settings, {
    companyId: company.id,
    sender: company.name,
    to: fromEmail,
    language,
    subject: topic ? `Re: ${topic}` : subject,
    blocks: [greeting, ...blocks, closing(company.phone && formatPhone(company.phone))],
    ...(messageId && { inReplyTo: messageId, references: [...thread, messageId] }),
  }).catch((error) => {
    // The booking matters more than its reply, which then shows as not delivered.
    if (!isProblem(error, 'mail_limit_reached')) throw error;
  });
  await tx.run(sql`
    update booking_requests set reply_mail_id = ${mailId}, reply_over_limit = ${!mailId}
    where company_id = ${company.id} and id = ${id}`);
}

export function replyWithJobs(work: Work, request: StoredRequest, jobs: OfficeJob[]): Promise<void> {
  const say = words[request.language];
  const labels = requestLabels[request.language];
  const formats = createFormats(request.language, work.caller.company);
  const { subject, news } = say[request.kind === 'other' ? 'booking' : request.kind];

  const blocks = jobs.flatMap((job, index): LetterBlock[] => [
    index === 0 ? news : say.wayBack,
    {
      facts: [
        [say.reference, job.reference],
        [labels.date, formats.dayAndTime(job.pickupAt, 'full')],
        [labels.pickup, job.pickupAddress],
        [labels.dropoff, job.dropoffAddress],
        [labels.flight, job.flightNumber],
        [labels.name, job.passengers[0]?.name ?? null],
        [labels.passengers, request.parsed.passengers ? String(job.passengerCount) : null],
      ],
    },
  ]);
  return reply(work, request, subject, blocks);
}

export function replyWithRefusal(work: Work, request: StoredRequest, reason: string | null): Promise<void> {
  const say = words[request.language];
  const trip = tripLine(request.parsed, createFormats(request.language, work.caller.company));
  const news = isAboutJob(request) ? [say.changeRefused] : [say.bookingRefused, trip];
  return reply(work, request, say.refusal, [...news, reason ?? ''].filter(Boolean));
}
