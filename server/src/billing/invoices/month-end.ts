import { invoiceForm } from '@berlina/domain/billing/invoices';
import type { MonthEnd, Period, PeriodOrder } from '@berlina/domain/billing/to-invoice';

import type { Caller } from '../../core/access';
import { type Db, sql } from '../../core/database';
import type { Work } from '../../core/work';
import { pickedUpBetween } from '../../jobs/views';
import { isToInvoice, jobAmount } from '../job-places';
import { lockBilling } from '../lock';
import { findBillableJobs, findClientsToInvoice } from '../to-invoice';
import { writeDraft } from './drafts';
import { findInvoiceSummaries } from './sql';

/** The clients still to draft, and the drafts whose jobs all fall in the period. */
export async function findMonthEnd(db: Db, caller: Caller, { from, to }: Period): Promise<MonthEnd> {
  const inPeriod = pickedUpBetween(caller, from, to);
  const drafted = sql`i.status = 'draft' and (select bool_and(${inPeriod}) from jobs j where j.invoice_id = i.id)`;
  const [clients, drafts] = await Promise.all([
    findClientsToInvoice(db, caller, inPeriod),
    findInvoiceSummaries(db, caller, drafted, sql`order by fold(c.name), i.position`),
  ]);
  return { clients, drafts };
}

/** One draft, unless the jobs were quoted at different VAT rates or are more than an invoice holds. */
export async function draftClientPeriod(work: Work, { clientId, from, to, rebill }: PeriodOrder): Promise<void> {
  const { tx, caller } = work;
  const waiting = sql`
    j.client_id = ${clientId} and ${isToInvoice} and ${jobAmount} is not null and ${pickedUpBetween(caller, from, to)}`;

  await lockBilling(work);
  let jobs = await findBillableJobs(tx, caller, waiting);
  while (jobs[0]) {
    const { vatBasisPoints } = jobs[0];
    const jobIds = jobs.filter((job) => job.vatBasisPoints === vatBasisPoints).map(({ id }) => id);
    await writeDraft(work, invoiceForm.parse({ clientId, jobIds, rebilledJobIds: rebill ? jobIds : [] }));
    jobs = await findBillableJobs(tx, caller, waiting);
  }
}
