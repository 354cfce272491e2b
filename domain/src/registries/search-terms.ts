const MAX_TERMS = 8;

/** The terms of the query `q`, every one of which an entry must match. */
export function parseSearchTerms(q: string): string[] {
  // A phone is stored without the 00 or the trunk 0 that people dial, and a VAT number without its IT.
  const text = /^(IT)?[\d\s+()./-]{8,}$/i.test(q) ? q.replace(/\(0\)|\D/g, '').replace(/^00?/, '') : q;
  return text.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu)?.slice(0, MAX_TERMS) ?? [];
}

/** In a term of under four characters, or in a number, one changed character is another entry rather than a typo. */
export function allowsTypo(term: string): boolean {
  return /^(?=.*\p{L}).{4,}$/u.test(term);
}
