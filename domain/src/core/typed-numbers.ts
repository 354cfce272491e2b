import type { ProblemCode } from './problem';

/** A number, or the reason why the text isn't one. */
export type TypedNumber = number | ProblemCode;

const WHOLE_NUMBER = /^(?:\d{1,12}|[1-9]\d{0,2}([.,'’\s])\d{3}(?:\1\d{3}){0,2})$/;

/** 48317, 48.317, 48,317 and 48 317 are the same reading. */
export function readWholeNumber(typed: string): TypedNumber {
  const digits = typed.replace(/km/i, '').trim();
  return WHOLE_NUMBER.test(digits) ? Number(digits.replace(/\D/g, '')) : 'whole_number_invalid';
}

/** Cents, from 40, 40,00, 40.00, 1.234,50 or 1,234.50. */
export function readAmount(typed: string): TypedNumber {
  const signed = typed.replace(/[€$£]/, '').trim();
  const amount = signed.replace(/^[-−]/, '');
  if (/^\d{1,3}[.,]\d{3}$/.test(amount)) return 'amount_ambiguous';

  const [, whole = amount, mark, decimals = ''] = /^(.*)([.,])(\d{0,2})$/.exec(amount) ?? [];
  const units = whole === '' && decimals ? 0 : readWholeNumber(whole);
  if (typeof units !== 'number' || (mark && whole.includes(mark))) return 'amount_invalid';

  const cents = units * 100 + Number(decimals.padEnd(2, '0'));
  return amount === signed ? cents : -cents;
}
