import english from 'i18n-iso-countries/langs/en.json';
import italian from 'i18n-iso-countries/langs/it.json';

import type { Language } from '../core/language';

const names: Record<Language, Record<string, string | string[]>> = { en: english.countries, it: italian.countries };

export const countryCodes = Object.keys(names.en);

/** A country's names, the usual one first. */
export function countryNames(code: string, language: Language): string[] {
  return [names[language][code] ?? code].flat();
}
