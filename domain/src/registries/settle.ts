import { normalisePhone } from '../core/phone';
import { Problem } from '../core/problem';
import { joinAddress, splitAddress } from './address';
import type { EntryValues } from './schemas';
import { isAcceptedTaxCode, isAcceptedVatNumber, tidyTaxCode, tidyVatNumber } from './tax-ids';

function settleVatNumber(typed: string, country: string): string {
  const tidy = tidyVatNumber(typed);
  const withItsPrefix = tidyTaxCode(typed);
  if (!isAcceptedVatNumber(tidy, tidy === withItsPrefix ? country : 'IT')) {
    throw new Problem('vat_number_invalid', { field: 'vatNumber' });
  }
  return country === 'IT' ? tidy : withItsPrefix;
}

function settleTaxCode(typed: string, country: string): string {
  const tidy = tidyTaxCode(typed);
  if (!isAcceptedTaxCode(tidy, country)) throw new Problem('tax_code_invalid', { field: 'taxCode' });
  return tidy;
}

/** A two-letter code is stored in upper case, so "mi" and "Mi." are "MI". A full name stays as typed. */
function normaliseProvince(province: string): string {
  return /^[a-z]{2}\.?$/i.test(province) ? province.slice(0, 2).toUpperCase() : province;
}

/** The parts count, unless there are none or the line itself was edited. */
function settleAddress(form: EntryValues, storedLine: string | null | undefined): EntryValues {
  const line = form.billingAddress;
  const lineCounts = line && (!joinAddress(form) || (storedLine !== undefined && line !== storedLine));
  return lineCounts && line !== joinAddress(form) ? splitAddress(line) : {};
}

/** A form's values as they are stored, after the checks that depend on the company's country. */
export function settleEntry(form: EntryValues, companyCountry: string, stored?: EntryValues): EntryValues {
  const country = form.country ?? companyCountry;
  // Not a spread: V8 gives each extended spread copy its own hidden class, which costs an import kilobytes per row.
  const settled: EntryValues = Object.assign({}, form, settleAddress(form, stored?.billingAddress));
  settled.phone &&= normalisePhone(settled.phone, companyCountry);
  settled.vatNumber &&= settleVatNumber(settled.vatNumber, country);
  settled.taxCode &&= settleTaxCode(settled.taxCode, country);
  settled.province &&= normaliseProvince(settled.province);
  settled.billingAddress = joinAddress(settled);
  return settled;
}
