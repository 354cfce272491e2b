import { joinAddress } from '@berlina/domain/registries/address';
import { fieldsOf } from '@berlina/domain/registries/fields';
import { nameKey } from '@berlina/domain/registries/names';
import type { EntryValues, RegistryName } from '@berlina/domain/registries/schemas';

import type { StoredValues } from '../sql';
import { type ImportRecord, UNIQUE_FIELDS } from './records';

// Keeps matching linear when thousands share a name. Their phone, email or address still finds each.
const MAX_UNDER_ONE_KEY = 20;
const NO_ADDRESS = { street: null, postcode: null, town: null, province: null };

export type Known = StoredValues & { archived?: boolean };

/** The surest key first. */
function keysOf(entry: EntryValues): string[] {
  const unique = UNIQUE_FIELDS.flatMap((field) => (entry[field] ? `${field} ${entry[field]}` : []));
  if (!entry.name) return unique;
  const name = nameKey(entry.name);
  const telling = [entry.email, entry.phone, entry.billingAddress, entry.notes, entry.clientId].filter(Boolean);
  return [...unique, ...telling.map((detail) => `${name}\n${detail}`), `${name}\n`];
}

/** Namesakes are two people when a tax id differs, or when every way to reach them does. */
function mayBeOne(a: EntryValues, b: EntryValues): boolean {
  const compare = (fields: readonly (keyof EntryValues)[]): boolean[] =>
    fields.filter((field) => a[field] && b[field]).map((field) => a[field] === b[field]);
  const decisive = [compare(UNIQUE_FIELDS), compare(['email', 'phone']), compare(['clientId'])].find(
    ({ length }) => length > 0,
  );
  return decisive?.includes(true) ?? true;
}

export class EntryIndex {
  private readonly byKey = new Map<string, Known[]>();

  add(entry: Known): void {
    for (const key of keysOf(entry)) {
      const sharing = this.byKey.get(key) ?? [];
      if (sharing.length < MAX_UNDER_ONE_KEY) this.byKey.set(key, [...sharing, entry]);
    }
  }

  /** The entries that these values may describe, the likeliest first. */
  candidatesFor(given: EntryValues): Known[] {
    if (this.byKey.size === 0) return [];
    return keysOf(given)
      .flatMap((key) => this.byKey.get(key) ?? [])
      .filter((entry) => mayBeOne(entry, given));
  }
}

/** The entry with the record's values written over it. What the record doesn't say stays. */
export function overlay(entry: Known, { given, isWholeAddress }: ImportRecord): Known {
  const { street, postcode, town, province } = entry;
  const sameAddress = given.billingAddress === entry.billingAddress && { street, postcode, town, province };
  const merged = { ...entry, ...(isWholeAddress && NO_ADDRESS), ...given, ...sameAddress };
  return { ...merged, billingAddress: joinAddress(merged) };
}

// Reading a file evens out spaces and restores zeros, which is no reason to rewrite an entry.
const comparable = (value: unknown): string =>
  String(value ?? '')
    .normalize()
    .replace(/\s+/g, ' ')
    .replace(/^0+(?=\d)/, '');

export function changesTo(registry: RegistryName, entry: Known, record: ImportRecord): string[] {
  const after = overlay(entry, record);
  return fieldsOf[registry].filter(
    (field) => after[field] !== entry[field] && comparable(after[field]) !== comparable(entry[field]),
  );
}
