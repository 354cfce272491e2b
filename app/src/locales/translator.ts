import { I18n } from 'i18n-js';

import type { Language } from '@berlina/domain/core/language';

import * as areas from './areas';

type KeysOf<Texts> = {
  [Key in keyof Texts & string]: Texts[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${KeysOf<Texts[Key]>}`;
}[keyof Texts & string];

export type TextKey = KeysOf<{ [Area in keyof typeof areas]: (typeof areas)[Area]['en'] }>;

/** Fills in %{name}. A text with `one` and `other` forms goes by `count`. */
export type Translate = (key: TextKey, values?: Record<string, string | number>) => string;

function translatorFor(language: Language): Translate {
  const texts = Object.fromEntries(Object.entries(areas).map(([area, both]) => [area, both[language]]));
  const i18n = new I18n({ [language]: texts }, { locale: language });
  return (key, values) => i18n.t(key, values);
}

export const translators: Record<Language, Translate> = { en: translatorFor('en'), it: translatorFor('it') };
