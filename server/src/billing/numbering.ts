import { invoiceNumber } from '@berlina/domain/billing/settings';
import { Problem } from '@berlina/domain/core/problem';

import { type Sql, sql } from '../core/database';
import type { Work } from '../core/work';

export const DEFAULT_PREFIX = 'FT';

export const nextNumberOn = (day: string): Sql => sql`
  case when extract(year from b.earliest_issue_date) = extract(year from ${day}::date) then b.next_number else 1 end`;

/** Call under `lockBilling`. A transaction that then fails gives the number back. */
export async function takeNumber(
  { tx, caller }: Work,
  issueDate: string,
): Promise<{ number: string; sequence: number }> {
  const taken = await tx.first<{ prefix: string | null; sequence: number }>(sql`
    update billing_settings b set next_number = ${nextNumberOn(issueDate)} + 1, earliest_issue_date = ${issueDate}
    where company_id = ${caller.companyId} and (earliest_issue_date > ${issueDate}) is not true
    returning invoice_prefix as prefix, next_number - 1 as sequence`);
  if (!taken) throw new Problem('issue_date_too_early', { field: 'issueDate' });
  const { prefix, sequence } = taken;
  return { number: invoiceNumber(prefix ?? DEFAULT_PREFIX, issueDate, sequence), sequence };
}
