import { formatPhone } from '@berlina/domain/core/phone';
import { isProblem } from '@berlina/domain/core/problem';
import { pinOf, ROUTE_ENDS, writePin } from '@berlina/domain/jobs/places';
import type { OfficeJob, SharedJob } from '@berlina/domain/jobs/schemas';
import { isOpen } from '@berlina/domain/jobs/status';

import { sql } from '../core/database';
import type { Work } from '../core/work';
import type { Fact, LetterBlock } from '../mail/letter';
import { type JobMail, jobMailIn } from './job-mail';
import { insertHistory } from './sql';

/** Has no client's price or office notes, so that no mail from here can tell them. */
type PassedJob = SharedJob & Pick<OfficeJob, 'supplierId' | 'supplierCostCents'>;

function factsOf({ words, formats, tripFacts }: JobMail, job: PassedJob): Fact[] {
  const contacts = job.passengers.map(({ name, phone, notes }) =>
    [name, phone && formatPhone(phone), notes].filter(Boolean).join(', '),
  );
  const pins = ROUTE_ENDS.map((end): Fact => {
    const pin = pinOf(job[`${end}Lat`], job[`${end}Lng`]);
    return [words.supplier[`${end}Pin`], pin && writePin(pin)];
  });
  return [
    ...tripFacts(job),
    [words.supplier.contacts, contacts.join('\n')],
    ...pins,
    [words.duration, job.durationMinutes ? `${job.durationMinutes} min` : null],
    [words.supplier.notes, job.notes],
    [words.supplier.cost, job.supplierCostCents === null ? null : formats.money(job.supplierCostCents)],
  ];
}

function changedFacts(mail: JobMail, before: PassedJob, after: PassedJob): LetterBlock[] {
  const { was, none } = mail.words.supplier;
  const [old, now] = [factsOf(mail, before), factsOf(mail, after)];
  if (JSON.stringify(old) === JSON.stringify(now)) return [];

  const facts = now.map(([label, value], index): Fact => {
    const earlier = old[index]?.[1];
    return [label, value === earlier ? value : `${value || none} (${was}: ${earlier || none})`];
  });
  return [{ facts }];
}

async function writeToSupplier(
  work: Work,
  job: PassedJob,
  news: 'given' | 'changed' | 'withdrawn',
  compose: (mail: JobMail) => LetterBlock[],
): Promise<void> {
  if (!job.supplierId) return;
  const { email } = await work.tx.one<{ email: string | null }>(
    sql`select email from suppliers where company_id = ${work.caller.companyId} and id = ${job.supplierId}`,
  );
  const mail = jobMailIn(work.caller.company.language, work);
  const { subject, opening } = mail.words.supplier[news];
  const blocks = compose(mail);
  if (!email || blocks.length === 0) return;
  await mail.send(email, job, subject, [opening, ...blocks]).catch((error) => {
    // A trip can't wait for tomorrow's allowance, so the change stands without its mail.
    if (!isProblem(error, 'mail_limit_reached')) throw error;
    return insertHistory(work.tx, work.caller, job.id, 'supplierNotMailed', []);
  });
}

/** One mail for a job and its repeats. */
export async function mailNewJobsToSupplier(work: Work, [job, ...repeats]: PassedJob[]): Promise<void> {
  if (!job) return;
  await writeToSupplier(work, job, 'given', (mail) => {
    const days = repeats.map(({ reference, pickupAt }): Fact => [reference, mail.formats.dayAndTime(pickupAt)]);
    return [{ facts: factsOf(mail, job) }, ...(days.length > 0 ? [mail.words.supplier.alsoOn, { facts: days }] : [])];
  });
}

/** Tells the supplier who had the job, and the one who has it now, what an edit or a cancellation means for them. */
export async function mailChangeToSuppliers(work: Work, before: PassedJob, after: PassedJob): Promise<void> {
  if (!isOpen(before.status)) return;
  if (isOpen(after.status) && before.supplierId === after.supplierId) {
    return writeToSupplier(work, after, 'changed', (mail) => changedFacts(mail, before, after));
  }
  await writeToSupplier(work, before, 'withdrawn', ({ tripFacts }) => [{ facts: tripFacts(before) }]);
  if (isOpen(after.status)) await mailNewJobsToSupplier(work, [after]);
}
