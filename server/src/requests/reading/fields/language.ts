import type { Language } from '@berlina/domain/core/language';

import type { Passage } from '../message/passage';
import { matchesOf, wordIn } from '../patterns';
import { ENGLISH, ITALIAN } from '../vocabulary/mail';

const ITALIAN_WORD = wordIn(ITALIAN);
const ENGLISH_WORD = wordIn(ENGLISH);

/** The language of the first passage that shows one, or else the company's. */
export function readLanguage(passages: Passage[], country: string): Language {
  const leaning = passages
    .map(({ folded }) => matchesOf(ITALIAN_WORD, folded).length - matchesOf(ENGLISH_WORD, folded).length)
    .find(Boolean);
  return (leaning === undefined ? country === 'IT' : leaning > 0) ? 'it' : 'en';
}
