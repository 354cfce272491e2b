import { randomUUID } from 'node:crypto';

import type {
  Client,
  ClientForm,
  Entry,
  EntryOf,
  EntryValues,
  Passenger,
  PassengerForm,
  RegistryName,
} from '@berlina/domain/registries/schemas';
import { settleEntry } from '@berlina/domain/registries/settle';

import { sql } from '../core/database';
import type { Work } from '../core/work';
import { tellDriversOf } from './entry-jobs';
import { findEntry, insertEntries, selectEntries, updateEntries } from './sql';

export async function addEntry<Name extends RegistryName>(
  { tx, caller }: Work,
  registry: Name,
  form: EntryValues,
): Promise<EntryOf[Name]> {
  const shelf = { registry, companyId: caller.companyId };
  const id = randomUUID();
  await insertEntries(tx, shelf, [{ ...settleEntry(form, caller.company.country), id }]);
  return findEntry(tx, shelf, id);
}

export function addClient(work: Work, form: ClientForm): Promise<Client> {
  return addEntry(work, 'clients', form);
}

export function addPassenger(work: Work, form: PassengerForm): Promise<Passenger> {
  return addEntry(work, 'passengers', form);
}

export async function editEntry(
  { tx, caller }: Work,
  registry: RegistryName,
  id: string,
  form: EntryValues,
): Promise<Entry> {
  const shelf = { registry, companyId: caller.companyId };
  const stored = await tx.one<EntryValues>(selectEntries(shelf, sql`e.id = ${id} for no key update`));
  const values = settleEntry(form, caller.company.country, stored);

  await updateEntries(tx, shelf, [
    { ...values, id, version: form.version ?? stored.version, odometerKm: form.odometerKm ?? stored.odometerKm },
  ]);
  await tellDriversOf(tx, shelf, id);
  return findEntry(tx, shelf, id);
}
