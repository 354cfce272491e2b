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

/** The parts count, unless there are none or the line itself was edited. */
function settleAddress(form: EntryValues, storedLine: string | null | undefined): EntryValues {
  const line = form.billingAddress;
  const lineCounts = line && (!joinAddress(form) || (storedLine !== undefined && line !== storedLine));
  return lineCounts && line !== joinAddress(form) ? splitAddress(line) : {};
}

/** A form's values as they are stored, after the checks that depend on the company's country. */
export function settleEntry(form: EntryValues, companyCountry: string, stored?: EntryValues): EntryValues {
  const country = form.country ?? companyCountry;
  const settled = { ...form, ...settleAddress(form, stored?.billingAddress) };
  return {
    ...settled,
    phone: form.phone && normalisePhone(form.phone, companyCountry),
    vatNumber: form.vatNumber && settleVatNumber(form.vatNumber, country),
    taxCode: form.taxCode && settleTaxCode(form.taxCode, country),
    billingAddress: joinAddress(settled),
  };
}
