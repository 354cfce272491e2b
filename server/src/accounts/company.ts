import type { CompanyDetails, CompanyForm, CompanySettings } from '@berlina/domain/accounts/company';
import { normalisePhone } from '@berlina/domain/core/phone';
import { Problem } from '@berlina/domain/core/problem';
import { isAcceptedVatNumber, tidyVatNumber } from '@berlina/domain/registries/tax-ids';

import { recordCurrencyChange } from '../billing/currencies';
import { type Db, type Sql, sql } from '../core/database';
import type { Work } from '../core/work';
import { offered } from './regions';

export const detailColumns = sql`name, vat_number, address, phone, country, time_zone, currency, language`;

export function detailValues(details: CompanyDetails): Sql {
  const { name, vatNumber, address, phone, country, timeZone, currency, language } = details;
  return sql`${name}, ${vatNumber}, ${address}, ${phone}, ${country}, ${timeZone}, ${currency}, ${language}`;
}

/** Node and PostgreSQL each carry their own list of zones, and either may lack a recent one. */
async function isUsableZone(db: Db, timeZone: string): Promise<boolean> {
  try {
    Intl.DateTimeFormat('en', { timeZone });
  } catch {
    return false;
  }
  return Boolean(await db.first(sql`select from pg_timezone_names where name = ${timeZone}`));
}

/** The details as they will be stored, if they can be. */
export async function checkDetails<Details extends CompanyDetails>(db: Db, details: Details): Promise<Details> {
  for (const field of ['country', 'timeZone', 'currency'] as const) {
    if (!offered[field].includes(details[field])) throw new Problem('invalid', { field });
  }
  if (!(await isUsableZone(db, details.timeZone))) throw new Problem('invalid', { field: 'timeZone' });

  const vatNumber = tidyVatNumber(details.vatNumber);
  if (!isAcceptedVatNumber(vatNumber, details.country)) throw new Problem('vat_number_invalid', { field: 'vatNumber' });
  return { ...details, vatNumber, phone: normalisePhone(details.phone, details.country) };
}

export function findCompany(db: Db, companyId: string): Promise<CompanySettings> {
  return db.one(sql`select id, ${detailColumns}, reply_email, tracking_enabled from companies where id = ${companyId}`);
}

export async function editCompany(work: Work, typed: CompanyForm): Promise<CompanySettings> {
  const { tx } = work;
  const { companyId } = work.caller;
  const form = await checkDetails(tx, typed);
  await recordCurrencyChange(work, form.currency);
  await tx.run(sql`
    update companies set (${detailColumns}) = (${detailValues(form)}),
      reply_email = ${form.replyEmail}, tracking_enabled = ${form.trackingEnabled}
    where id = ${companyId}`);
  if (!form.trackingEnabled) await tx.run(sql`delete from location_pings where company_id = ${companyId}`);
  return findCompany(tx, companyId);
}
