import { anyOf, exactly, matchesOf, MAX_MENTIONS, pattern } from '../patterns';
import { CUES } from '../vocabulary/cues';
import { COMPANIONS, EQUIPMENT, TRAVELLER } from '../vocabulary/people';
import { COMMON_DESTINATION, FROM } from '../vocabulary/places';
import { wordsFrom } from './place-words';
import type { Scan } from './scan';

const TRAVELS = anyOf`${CUES.collect}, ${CUES.carry}, ${CUES.arrive}, ${CUES.leave}, ${CUES.vehicle}, ${FROM}`;
/** One or two words after "take us to" or "arrivo a", up to a mark, a date, a time or another preposition. */
const CANDIDATE = pattern`(?<=\b(?:from|to|da|ad?) )(?<=\b${TRAVELS}\b[^.?!\n]{1,60})[a-z]{4,15}(?: (?:d')?[a-z]{4,15})?(?=[,.?!\n]|$| (?:§|(?:from|to|at|da|ad?|al|alle|per|x|ore|il)\b))`;
const NO_NAME = exactly(
  anyOf`${COMMON_DESTINATION}, ${CUES.event}, ${COMPANIONS}, ${TRAVELLER}, ${EQUIPMENT}, [a-z]{1,12}[aei]r(?:e|l[oaie]|[mcvst]i)`,
);
const HAS_CAPITALISED_NAME = /[\p{Ll},] \p{Lu}\p{L}{2}[^\n]{0,200}[.?!]/u;

/**
 * The text with a capital letter on each likely name of a town, for a message typed in lower case.
 * Italian names end in a vowel, which tells them from most English words.
 */
export function capitaliseTownNames({ text, visible }: Scan): string {
  if (HAS_CAPITALISED_NAME.test(text)) return text;
  const characters = text.split('');
  for (const { start, end } of matchesOf(CANDIDATE, visible).slice(0, MAX_MENTIONS)) {
    const words = wordsFrom(text, visible, start).filter((word) => word.end <= end && word.kind !== 'link');
    if (!words.every(({ kind, folded }) => kind === 'unknown' && /[aeio]$/.test(folded) && !NO_NAME.test(folded)))
      continue;
    for (const word of words) {
      const index = word.end - word.folded.length;
      characters[index] = text.charAt(index).toUpperCase();
    }
  }
  return characters.join('');
}
