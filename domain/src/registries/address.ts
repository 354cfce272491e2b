import type { EntryValues } from './schemas';

export const ADDRESS_PARTS = ['street', 'postcode', 'town', 'province'] as const;
type Address = Record<(typeof ADDRESS_PARTS)[number], string | null>;

/** Via Manzoni 29, 20121 Milano MI */
export function joinAddress({ street, postcode, town, province }: EntryValues): string | null {
  const place = [postcode, town, province].filter(Boolean).join(' ');
  return [street, place].filter(Boolean).join(', ') || null;
}

/** Parts that join back into the same line. A line in any other pattern stays whole, as the street. */
export function splitAddress(line: string): Address {
  const [, street = line, postcode = null, town = null, province = null] =
    /^(.+), (\d{4,5}) ([^,]{1,100}?)(?: ([A-Z]{2}))?$/.exec(line) ?? [];
  return { street, postcode, town, province };
}
