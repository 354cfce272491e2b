import anyAscii from 'any-ascii';

/** Text as the schema accepts it: Latin-1, on one line, and cut into pieces that each fit the field. */
export function latinPieces(text: string | null, maxLength: number): string[] {
  const spelled = (text ?? '')
    .normalize('NFC')
    .replaceAll('€', 'EUR')
    .replaceAll('→', '-')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/[^ -ÿ]+/gu, anyAscii);
  const pieces = spelled.trim().match(new RegExp(`.{1,${maxLength}}`, 'g')) ?? [];
  // The XML library decodes entities once, then writes out unescaped whatever looks like one, as in "R&D;".
  return pieces.map((piece) => piece.replaceAll('&', '&amp;amp;'));
}

export function latin(text: string | null, maxLength: number): string {
  return latinPieces(text, maxLength)[0] ?? '-';
}
