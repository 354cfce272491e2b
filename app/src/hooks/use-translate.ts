import { describeProblem, Problem } from '@berlina/domain/core/problem';

import { type Translate, translators } from '@/locales/translator';

import { usePreference } from './use-services';

export function useTranslate(): Translate {
  return translators[usePreference('language')[0]];
}

/** Puts whatever was thrown into the reader's words. */
export function useExplain(): (error: unknown) => string {
  const [language] = usePreference('language');
  return (error) =>
    error instanceof Problem
      ? describeProblem(error.code, language, error.details)
      : describeProblem('server_error', language);
}
