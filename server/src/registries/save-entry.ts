import { Problem } from '@berlina/domain/core/problem';
import type { Client, ClientForm, Passenger, PassengerForm } from '@berlina/domain/registries/schemas';
import { isAcceptedTaxCode, isAcceptedVatNumber, tidyTaxCode, tidyVatNumber } from '@berlina/domain/registries/tax-ids';

import type { Work } from '../core/work';
import { insertClient, insertPassenger } from './sql';

export function addClient({ tx, caller }: Work, form: ClientForm): Promise<Client> {
  const country = form.country ?? caller.company.country;
  if (form.vatNumber && !isAcceptedVatNumber(tidyVatNumber(form.vatNumber), country))
    throw new Problem('vat_number_invalid', { field: 'vatNumber' });
  if (form.taxCode && !isAcceptedTaxCode(tidyTaxCode(form.taxCode), country))
    throw new Problem('tax_code_invalid', { field: 'taxCode' });
  return insertClient(tx, caller, form);
}

export function addPassenger({ tx, caller }: Work, form: PassengerForm): Promise<Passenger> {
  return insertPassenger(tx, caller, form);
}
