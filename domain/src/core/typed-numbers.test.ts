import fc from 'fast-check';
import { expect, test } from 'vitest';

import { readAmount, readWholeNumber } from './typed-numbers';

test.each(['48317', '48.317', '48,317', '48 317', ' 48’317 km'])('reads %s as 48317', (typed) => {
  expect(readWholeNumber(typed)).toBe(48317);
});

test.each(['48.3', '48317,5', '4.83.17', '1.234,567', '-4', 'abc', ''])('refuses "%s" as a whole number', (typed) => {
  expect(readWholeNumber(typed)).toBe('whole_number_invalid');
});

test.each([
  ['40', 4000],
  ['40,00', 4000],
  ['€ 40.5', 4050],
  [',5', 50],
  ['1.234,50', 123450],
  ['1,234.50', 123450],
  ['1 234', 123400],
  ['-10', -1000],
  ['1.234', 'amount_ambiguous'],
  ['1.234.50', 'amount_invalid'],
  ['4o', 'amount_invalid'],
  ['.', 'amount_invalid'],
])('reads the amount %s as %s', (typed, expected) => {
  expect(readAmount(typed)).toBe(expected);
});

test('reads back any amount as Britain, Italy, France or Switzerland writes it', () => {
  const locales = fc.constantFrom('en-GB', 'it-IT', 'fr-FR', 'de-CH');
  fc.assert(
    fc.property(fc.nat(100_000_000), locales, (cents, locale) => {
      expect(readAmount((cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 }))).toBe(cents);
    }),
    { seed: 1 },
  );
});
