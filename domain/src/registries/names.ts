import { fold } from '../core/fold';

const LEGAL_FORMS = new Set(
  'srl srls spa sapa snc sas ss scarl scrl soc coop onlus ltd llp llc inc plc gmbh ag sa sagl sarl bv'.split(' '),
);

const wordsIn = (name: string): string[] => fold(name.replace(/[.'’]/g, '')).match(/[\p{L}\p{N}]+/gu) ?? [];

/** The name as typed, less any S.r.l. or Ltd. */
export function withoutLegalForm(name: string): string {
  return name.replace(/\s+(\S+)/g, (spaced, word: string) => (LEGAL_FORMS.has(wordsIn(word).join()) ? '' : spaced));
}

/** Equal for names that differ only in case, accents, punctuation, word order or legal form. */
export function nameKey(name: string): string {
  return wordsIn(withoutLegalForm(name)).sort().join(' ') || name;
}
