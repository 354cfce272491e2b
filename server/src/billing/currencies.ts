import type { Company } from '@berlina/domain/accounts/schemas';
import { dayIn } from '@berlina/domain/core/time';

import { type Sql, sql } from '../core/database';
import type { Work } from '../core/work';

/** An SQL expression for the currency that `company` had on `day`. */
export function selectCurrencyOn(company: Company, day: Sql): Sql {
  return sql`
    coalesce(
      (select currency from past_currencies where company_id = ${company.id} and replaced_on > ${day}
        order by replaced_on limit 1),
      ${company.currency}
    )`;
}

/** Keeps the stored currency for the days before today. Call it before `newCurrency` is written. */
export async function recordCurrencyChange({ tx, caller: { company } }: Work, newCurrency: string): Promise<void> {
  await tx.run(sql`
    insert into past_currencies (company_id, replaced_on, currency)
    select id, ${dayIn(company.timeZone)}, currency from companies where id = ${company.id} and currency <> ${newCurrency}
    on conflict do nothing`);
}
