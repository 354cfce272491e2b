import { joinAddress } from '@berlina/domain/registries/address';
import { fieldsOf } from '@berlina/domain/registries/fields';
import { nameKey } from '@berlina/domain/registries/names';
import type { EntryValues, RegistryName } from '@berlina/domain/registries/schemas';

import type { StoredValues } from '../sql';
import { type ImportRecord, UNIQUE_FIELDS } from './records';

// Keeps matching linear when thousands share a name. Their phone, email or address still finds each.
const MAX_UNDER_ONE_KEY = 20;
const IDENTITY_FIELD_GROUPS: (readonly (keyof EntryValues)[])[] = [UNIQUE_FIELDS, ['email', 'phone'], ['clientId']];
const NO_ADDRESS = { street: null, postcode: null, town: null, province: null };

/** A stored entry, or one that the import will add, which has no `id` yet. */
export type Known = StoredValues & { archived?: boolean };

/** A unique field's name and its value, or a name key and one of the entry's details. */
type IndexKey = [group: string, value: string];

/** The most specific key first. */
function listIndexKeys(entry: EntryValues): IndexKey[] {
  const keys: IndexKey[] = [];
  for (const field of UNIQUE_FIELDS) {
    if (entry[field]) keys.push([field, entry[field]]);
  }
  if (!entry.name) return keys;

  const name = nameKey(entry.name);
  for (const detail of [entry.email, entry.phone, entry.billingAddress, entry.notes, entry.clientId]) {
    if (detail) keys.push([name, detail]);
  }
  keys.push([name, '']);
  return keys;
}

/** Namesakes are two people when a tax id differs, or when every way to reach them does. */
function mayBeOne(a: EntryValues, b: EntryValues): boolean {
  const decisiveFields = IDENTITY_FIELD_GROUPS.find((fields) => fields.some((field) => a[field] && b[field]));
  return decisiveFields?.some((field) => a[field] && a[field] === b[field]) ?? true;
}

export class EntryIndex {
  // Nested maps share the entries' own strings. Concatenated keys would copy them, notes included.
  private readonly groups = new Map<string, Map<string, Known[]>>();

  add(entry: Known): void {
    for (const [group, value] of listIndexKeys(entry)) {
      const buckets = this.groups.get(group) ?? new Map<string, Known[]>();
      const bucket = buckets.get(value) ?? [];
      // concat allocates the exact length, where a spread or push would reserve 17 slots for each one-entry bucket.
      if (bucket.length < MAX_UNDER_ONE_KEY) buckets.set(value, bucket.concat(entry));
      this.groups.set(group, buckets);
    }
  }

  /** The distinct entries that these values may describe, the likeliest first. */
  findCandidates(given: EntryValues): Known[] {
    if (this.groups.size === 0) return [];
    const entries = listIndexKeys(given).flatMap(([group, value]) => this.groups.get(group)?.get(value) ?? []);
    return [...new Set(entries)].filter((entry) => mayBeOne(entry, given));
  }
}

/** The entry with the record's values written over it. What the record doesn't say stays. */
export function overlay(entry: Known, { given, isWholeAddress }: ImportRecord): Known {
  const { street, postcode, town, province } = entry;
  const sameAddress = given.billingAddress === entry.billingAddress && { street, postcode, town, province };
  const merged = { ...entry, ...(isWholeAddress && NO_ADDRESS), ...given, ...sameAddress };
  merged.billingAddress = joinAddress(merged);
  return merged;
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
