import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js';

import { Problem } from './problem';

/** A number as people type it in `country`, in E.164. */
export function normalisePhone(typed: string | null, country: string, field = 'phone'): string | null {
  if (!typed) return null;
  const parsed = parsePhoneNumberFromString(typed, country as CountryCode);
  if (!parsed?.isPossible()) throw new Problem('phone_invalid', { field });
  return parsed.number;
}

export function formatPhone(stored: string): string {
  return parsePhoneNumberFromString(stored)?.formatInternational() ?? stored;
}
