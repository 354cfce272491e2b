import { ADDRESS_PARTS, joinAddress } from './address';
import { type FieldName, fieldsOf } from './fields';
import type { EntryValues, RegistryName } from './schemas';

const WHOLE_ADDRESS: readonly FieldName[] = [...ADDRESS_PARTS, 'country'];
const WORTH_A_NOTE = ['phone', 'email', 'pec', 'vatNumber', 'taxCode', 'recipientCode', 'billingAddress'] as const;

/** The kept entry with its blanks filled from the duplicate. Where both have a detail, the duplicate's goes into the notes. */
export function mergedValues(registry: RegistryName, kept: EntryValues, duplicate: EntryValues): EntryValues {
  const valueOf = (field: FieldName): unknown =>
    WHOLE_ADDRESS.includes(field) && kept.billingAddress ? kept[field] : (kept[field] ?? duplicate[field]);
  const merged: EntryValues = Object.fromEntries(fieldsOf[registry].map((field) => [field, valueOf(field)]));
  merged.billingAddress = joinAddress(merged);

  const leftOver = WORTH_A_NOTE.filter((field) => duplicate[field] !== merged[field]).map((field) => duplicate[field]);
  const notes = [...new Set([kept.notes, duplicate.notes, ...leftOver])].filter(Boolean).join('\n');
  return { ...merged, notes: notes || null };
}
