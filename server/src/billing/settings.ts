import { needsExemptionCode } from '@berlina/domain/billing/italian-tax';
import type { BillingSettings, BillingSettingsForm } from '@berlina/domain/billing/settings';
import { Problem } from '@berlina/domain/core/problem';
import { dayIn } from '@berlina/domain/core/time';

import type { Caller } from '../core/access';
import { type Db, sql } from '../core/database';
import type { Work } from '../core/work';
import { lockBilling } from './lock';
import { DEFAULT_PREFIX, nextNumberOn } from './numbering';

type AddressParts = Pick<BillingSettings, 'street' | 'postcode' | 'town' | 'province'>;

const NO_ADDRESS: AddressParts = { street: null, postcode: null, town: null, province: null };

/** "Via Solferino 12, 20121 Milano (MI)" in its parts. A line without a postcode is all street. */
function splitAddress(line: string): AddressParts {
  const [, street = line, postcode = null, place = ''] = /^(.*[^,\s-])[,\s-]+(\d{5})[,\s-]+(.+)$/.exec(line) ?? [];
  const inCountry = place.replace(/[,\s-]+Ital(y|ia)$/i, '');
  const [, town = inCountry, province = null] = /^(.*[^,\s])[,\s]+\(?([A-Z]{2})\)?$/.exec(inCountry) ?? [];
  return { street, postcode, town: town || null, province };
}

export async function findSettings(db: Db, { company }: Caller): Promise<BillingSettings> {
  const settings = await db.one<BillingSettings>(sql`
    select c.default_vat_basis_points, coalesce(b.invoice_prefix, ${DEFAULT_PREFIX}) as invoice_prefix,
      ${nextNumberOn(dayIn(company.timeZone))} as next_invoice_number,
      (select max(issue_date) from invoices where company_id = c.id) is not null as has_issued,
      b.iban, b.exemption_code, coalesce(b.tax_regime, 'RF01') as tax_regime, b.tax_code,
      b.street, b.postcode, b.town, b.province
    from companies c left join billing_settings b on b.company_id = c.id where c.id = ${company.id}`);
  return settings.street ? settings : { ...settings, ...splitAddress(company.address) };
}

export async function saveSettings(work: Work, form: BillingSettingsForm): Promise<BillingSettings> {
  const { tx, caller } = work;
  const { company, companyId } = caller;
  if (needsExemptionCode(company, form.defaultVatBasisPoints) && !form.exemptionCode) {
    throw new Problem('exemption_code_needed', { field: 'exemptionCode' });
  }
  await lockBilling(work);
  const before = await findSettings(tx, caller);

  if (form.nextInvoiceNumber && form.nextInvoiceNumber !== before.nextInvoiceNumber) {
    if (before.hasIssued) throw new Problem('numbering_started', { field: 'nextInvoiceNumber' });
    await tx.run(sql`
      update billing_settings set next_number = ${form.nextInvoiceNumber},
        earliest_issue_date = date_trunc('year', ${dayIn(company.timeZone)}::date)
      where company_id = ${companyId}`);
  }
  if (form.defaultVatBasisPoints !== before.defaultVatBasisPoints) {
    await changeDefaultRate(work, before.defaultVatBasisPoints, form.defaultVatBasisPoints);
  }

  // Parts that are still the company's address aren't stored, so they follow it when the company moves.
  const { street, postcode, town, province } = form;
  const isOwn = JSON.stringify({ street, postcode, town, province }) !== JSON.stringify(splitAddress(company.address));
  const address = isOwn ? form : NO_ADDRESS;
  await tx.run(sql`
    update billing_settings set invoice_prefix = ${form.invoicePrefix}, iban = ${form.iban},
      exemption_code = ${form.exemptionCode}, tax_regime = ${form.taxRegime}, tax_code = ${form.taxCode},
      street = ${address.street}, postcode = ${address.postcode}, town = ${address.town}, province = ${address.province}
    where company_id = ${companyId}`);
  return findSettings(tx, caller);
}

/** The new rate holds from the start of today. */
async function changeDefaultRate({ tx, caller: { company } }: Work, from: number, to: number): Promise<void> {
  await tx.run(sql`
    insert into past_vat_rates (company_id, ended_at, basis_points)
    values (${company.id}, day_start(${dayIn(company.timeZone)}, ${company.timeZone}), ${from}) on conflict do nothing`);
  await tx.run(sql`update companies set default_vat_basis_points = ${to} where id = ${company.id}`);
}
