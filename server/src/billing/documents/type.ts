import anyAscii from 'any-ascii';
import type { ContentText } from 'pdfmake/interfaces';

const IN_OUTFIT = /^[\s -~¡-¬®-ćĊ-ēĖ-ěĞ-ģİıĹ-ľŁ-ňŐ-śŞ-šŤťŪ-žȘ-ț–—‘’“”•…€™←→−]*$/u;
const IN_NEITHER = /[^\n -~¡-\u052f\u1e00-\u2027€™←→−]+/gu;

/**
 * Text that a person typed. A word that Outfit can't draw, such as a Greek or Cyrillic one, is set in Noto Sans, and
 * scripts that neither has are spelled in Latin letters.
 */
export function typeset(typed: string): ContentText[] {
  const drawable = typed
    .normalize('NFC')
    .replace(/[^\P{Cc}\n]/gu, ' ')
    .replace(IN_NEITHER, anyAscii);
  return drawable.split(/(?<=\s)/).map((word) => ({ text: word, font: IN_OUTFIT.test(word) ? 'Outfit' : 'Noto' }));
}
