import { z } from 'zod';

export const language = z.enum(['en', 'it']);
export type Language = z.infer<typeof language>;

export const localeOf: Record<Language, string> = { en: 'en-GB', it: 'it-IT' };

/** Each in its own words, so that it can be found from the other. */
export const languageChoices = [
  { value: 'en', label: 'English' },
  { value: 'it', label: 'Italiano' },
] as const;

/** The language to use for a tag such as "it-CH", or for an Accept-Language header. */
export function languageFrom(tag: string | null | undefined): Language {
  return tag?.toLowerCase().startsWith('it') ? 'it' : 'en';
}

/** Pairs English texts with their Italian, which must have the same keys. */
export function inBothLanguages<Texts>(texts: { en: Texts; it: NoInfer<Texts> }): Record<Language, Texts> {
  return texts;
}
