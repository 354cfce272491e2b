import fc from 'fast-check';
import { expect, test } from 'vitest';

import { amountOf, convertPrice, netsOfPayments, sum, withVatAdded, withVatIncluded } from './money';

const cents = fc.integer({ min: 0, max: 100_000_000 });
const rate = fc.integer({ min: 0, max: 10_000 });
const seeded = { seed: 8, numRuns: 2000 };

const roundedHalfUp = (dividend: bigint, divisor: bigint) => Number((2n * dividend + divisor) / (2n * divisor));

test('added VAT is the net times the rate, rounded half up, and net + VAT = total', () => {
  fc.assert(
    fc.property(cents, rate, (netCents, basisPoints) => {
      const vatCents = roundedHalfUp(BigInt(netCents) * BigInt(basisPoints), 10_000n);
      expect(withVatAdded(netCents, basisPoints)).toEqual({ netCents, vatCents, totalCents: netCents + vatCents });
    }),
    seeded,
  );
});

test('included VAT is the remainder, so net + VAT = what was paid', () => {
  expect(withVatIncluded(6000, 1000)).toEqual({ netCents: 5455, vatCents: 545, totalCents: 6000 });
  fc.assert(
    fc.property(cents, rate, (totalCents, basisPoints) => {
      const netCents = roundedHalfUp(BigInt(totalCents) * 10_000n, BigInt(10_000 + basisPoints));
      expect(withVatIncluded(totalCents, basisPoints)).toEqual({
        netCents,
        vatCents: totalCents - netCents,
        totalCents,
      });
    }),
    seeded,
  );
});

test('the nets of several payments add up to the net of their sum, each within a cent of its own', () => {
  fc.assert(
    fc.property(fc.array(cents), rate, (payments, basisPoints) => {
      const nets = netsOfPayments(payments, basisPoints);
      expect(sum(nets)).toBe(withVatIncluded(sum(payments), basisPoints).netCents);
      const drifts = payments.map((paid, index) => withVatIncluded(paid, basisPoints).netCents - Number(nets[index]));
      expect(drifts.filter((drift) => Math.abs(drift) > 1)).toEqual([]);
    }),
    seeded,
  );
});

test.each([
  { qty: 1.5, unitPriceCents: 3333, amount: 5000 },
  { qty: 1.15, unitPriceCents: 10, amount: 12 },
  { qty: 1.5, unitPriceCents: -3333, amount: -5000 },
])('$qty at $unitPriceCents cents comes to $amount', ({ amount, ...line }) => {
  expect(amountOf(line)).toBe(amount);
});

test.each([
  [13_000, 'invoice', 14_300, 'cash'],
  [14_300, 'card', 13_000, 'invoice'],
  [6000, 'cash', 6000, 'card'],
  [5455, 'invoice', 5455, 'invoice'],
])('a price of %i by %s converts to %i by %s at 10%% VAT', (priceCents, paymentMethod, expected, targetMethod) => {
  expect(convertPrice({ priceCents, paymentMethod, vatBasisPoints: 1000 }, targetMethod)).toBe(expected);
});
