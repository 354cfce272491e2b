import { wordIn, wordsOf } from '../patterns';
import { type Label, LABEL_FILLER, LABELS } from '../vocabulary/labels';

const MAX_LENGTH = 55;
const FORM_QUESTION =
  /^(?:\d\d?[.)] |and |e )?(?:where|what|when|which|who|how many|(?:da |per )?dove|quando|(?:in )?quant[ie]|(?:a |in |per )?che|qual|come ti)\b.{1,50}\?$/i;
const MEANINGS = Object.entries(LABELS).map(([label, words]) => ({ label: label as Label, words: wordIn(words) }));
const LABEL_WORDS = new RegExp(wordIn(`(?:${[...Object.values(LABELS), LABEL_FILLER].join('|')})`), 'g');

function labelOf(text: string, strangeWordsAllowed: number): Label | undefined {
  if (text.length > MAX_LENGTH) return undefined;
  const words = wordsOf(text.replace(/\(.{0,30}\)|^\d\d?[.)]/g, '')).join(' ');
  if (/\d/.test(words) || wordsOf(words.replace(LABEL_WORDS, '')).length > strangeWordsAllowed) return undefined;
  return MEANINGS.find((meaning) => meaning.words.test(words))?.label;
}

/** A table's cell or a whole line that is only a label. */
export function bareLabel(text: string): Label | undefined {
  const label = text.trim();
  return labelOf(label, FORM_QUESTION.test(label) ? 1 : 0);
}

export function labelBeforeColon(folded: string): Label | undefined {
  const colon = folded.indexOf(':');
  return colon > 0 ? labelOf(folded.slice(0, colon), 1) : undefined;
}
