import { join } from 'sql-template-tag';

import { fieldsOf } from '@berlina/domain/registries/fields';
import { nameKey, withoutLegalForm } from '@berlina/domain/registries/names';
import { type Entry, type EntryValues, titleOf } from '@berlina/domain/registries/schemas';

import { type Db, sql } from '../core/database';
import { resembles } from './search';
import { selectEntries, type Shelf } from './sql';

const MAX_OFFERED = 5;

const exactColumns = [
  ['plate', sql`e.plate`],
  ['vatNumber', sql`e.vat_number`],
  ['taxCode', sql`e.tax_code`],
  ['phone', sql`e.phone`],
  ['email', sql`e.email`],
] as const;

async function sharingAnIdentifier(db: Db, shelf: Shelf, values: EntryValues): Promise<Entry[]> {
  const matches = exactColumns
    .filter(([field]) => values[field] && fieldsOf[shelf.registry].includes(field))
    .map(([field, column]) => sql`${column} = ${values[field]}`);
  if (matches.length === 0) return [];
  return db.all(selectEntries(shelf, sql`(${join(matches, ' or ')}) limit ${MAX_OFFERED}`));
}

async function namedAlike(db: Db, shelf: Shelf, name: string): Promise<Entry[]> {
  const key = nameKey(name);
  const candidates = await db.all<Entry>(
    selectEntries(shelf, sql`${resembles(withoutLegalForm(name))} order by length(e.title_words) limit 100`),
  );
  // Each candidate nearly holds every word. It is a lookalike if it holds little else, and at most one word is off.
  return candidates.filter((candidate) => {
    const other = nameKey(titleOf(candidate));
    const wordsOff = key.split(' ').filter((word) => !other.includes(word));
    return Math.abs(other.length - key.length) <= 1 && wordsOff.length <= 1;
  });
}

export async function findLookalikes(db: Db, shelf: Shelf, values: EntryValues): Promise<Entry[]> {
  const found = await Promise.all([
    sharingAnIdentifier(db, shelf, values),
    values.name ? namedAlike(db, shelf, values.name) : [],
  ]);
  return [...new Map(found.flat().map((entry) => [entry.id, entry])).values()].slice(0, MAX_OFFERED);
}
