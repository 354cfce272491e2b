// Digits may be letters, which is how the tax office tells apart two people who would share a code.
const PERSONAL_CODE = /^[A-Z]{6}[\dL-V]{2}[A-EHLMPRST][\dL-V]{2}[A-Z][\dL-V]{3}[A-Z]$/;
const FOREIGN_ID = /^(?=.*\d)[A-Z\d+*&]{4,28}$/;
const ODD_PLACE_VALUES = [1, 0, 5, 7, 9, 13, 15, 17, 19, 21, 2, 4, 18, 20, 11, 3, 6, 8, 12, 14, 16, 10, 22, 25, 24, 23];

/** Upper case, without spaces or punctuation. */
export function tidyTaxCode(typed: string): string {
  return typed.replace(/[\s./-]/g, '').toUpperCase();
}

/** As `tidyTaxCode`. An Italian number loses its IT, and a foreign one keeps its country code. */
export function tidyVatNumber(typed: string): string {
  return tidyTaxCode(typed).replace(/^IT(?=\d)/, '');
}

export function isItalianVatNumber(tidy: string): boolean {
  const weighed = [...tidy].map((digit, place) => Number(digit) * (place % 2 === 0 ? 1 : 2));
  const sum = weighed.reduce((total, value) => total + (value > 9 ? value - 9 : value), 0);
  return /^\d{11}$/.test(tidy) && sum > 0 && sum % 10 === 0;
}

/** A person's 16 characters, or the 11 digits of a firm. */
export function isItalianTaxCode(tidy: string): boolean {
  if (!PERSONAL_CODE.test(tidy)) return isItalianVatNumber(tidy);
  const ranks = [...tidy].map((character) => parseInt(character, 36)).map((rank) => (rank > 9 ? rank - 10 : rank));
  const check = ranks.pop();
  const sum = ranks.reduce((total, rank, place) => total + (place % 2 === 0 ? (ODD_PLACE_VALUES[rank] ?? 0) : rank), 0);
  return sum % 26 === check;
}

/** Only an Italian number is checked. One that starts with another country's code is foreign wherever its holder is. */
export function isAcceptedVatNumber(tidy: string, country: string): boolean {
  const isForeign = country !== 'IT' || /^[A-Z]{2}/.test(tidy);
  return isForeign ? FOREIGN_ID.test(tidy) && !PERSONAL_CODE.test(tidy) : isItalianVatNumber(tidy);
}

/** Whatever is within a slip of an Italian code's shape is checked as one. Any other is foreign. */
export function isAcceptedTaxCode(tidy: string, country: string): boolean {
  const isItalian = PERSONAL_CODE.test(tidy) || (country === 'IT' && /^(\d{10,12}|[A-Z]{3}\w{11,14})$/.test(tidy));
  return isItalian ? isItalianTaxCode(tidy) : FOREIGN_ID.test(tidy);
}
