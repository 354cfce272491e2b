import type { Money } from '@berlina/domain/billing/money';
import type { Formats } from '@berlina/domain/core/format';

/** Formats a total that may span currencies, such as "CHF 80.00 + €110.00". */
export function formatAmounts(amounts: Money[], formats: Formats): string {
  return amounts.map(({ cents, currency }) => formats.money(cents, currency)).join(' + ');
}
