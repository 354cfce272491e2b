const WHOLE = 10_000;

export interface Totals {
  netCents: number;
  vatCents: number;
  totalCents: number;
}

export interface Money {
  currency: string;
  cents: number;
}

export interface Priced {
  qty: number;
  unitPriceCents: number;
}

/** Divides whole numbers and rounds half up. A discount rounds as the same charge would. */
function divide(dividend: number, divisor: number): number {
  const remainder = dividend % divisor;
  return (dividend - remainder) / divisor + (2 * Math.abs(remainder) >= divisor ? Math.sign(dividend) : 0);
}

export function sum(amounts: (number | null)[]): number {
  return amounts.reduce<number>((total, amount) => total + (amount ?? 0), 0);
}

/** Returns the non-zero total of each currency, `companyCurrency` first, or else a single zero in `companyCurrency`. */
export function sumByCurrency(amounts: Money[], companyCurrency: string): Money[] {
  const centsByCurrency = new Map([[companyCurrency, 0]]);
  for (const { currency, cents } of amounts) {
    centsByCurrency.set(currency, (centsByCurrency.get(currency) ?? 0) + cents);
  }
  const totals = [...centsByCurrency]
    .map(([currency, cents]) => ({ currency, cents }))
    .filter(({ cents }) => cents !== 0);
  return totals.length > 0 ? totals : [{ currency: companyCurrency, cents: 0 }];
}

export function amountOf({ qty, unitPriceCents }: Priced): number {
  return divide(Math.round(qty * 100) * unitPriceCents, 100);
}

/** Returns two halves that add up to `cents`. The first takes the odd cent. */
export function splitInHalf(cents: number): [number, number] {
  const firstHalf = divide(cents, 2);
  return [firstHalf, cents - firstHalf];
}

/** Adds VAT to a net amount. */
export function withVatAdded(netCents: number, vatBasisPoints: number): Totals {
  const vatCents = divide(netCents * vatBasisPoints, WHOLE);
  return { netCents, vatCents, totalCents: netCents + vatCents };
}

/** Splits an amount that includes VAT. VAT is the remainder, so that the total is exactly what was paid. */
export function withVatIncluded(totalCents: number, vatBasisPoints: number): Totals {
  const netCents = divide(totalCents * WHOLE, WHOLE + vatBasisPoints);
  return { netCents, vatCents: totalCents - netCents, totalCents };
}

/** The net of each payment, rounded so that together they make the net of their sum. */
export function netsOfPayments(payments: number[], vatBasisPoints: number): number[] {
  const netOfFirst = (count: number): number => withVatIncluded(sum(payments.slice(0, count)), vatBasisPoints).netCents;
  return payments.map((_, index) => netOfFirst(index + 1) - netOfFirst(index));
}

/**
 * The job's price at which the client pays what was quoted: an invoice adds VAT, and cash or card includes it.
 * Some other figure that the office has typed is kept.
 */
export function quotedPrice({ netCents, totalCents }: Totals, paymentMethod: string, typed?: number | null): number {
  if (typeof typed === 'number' && typed !== netCents && typed !== totalCents) return typed;
  return paymentMethod === 'invoice' ? netCents : totalCents;
}

interface JobPrice {
  priceCents: number;
  paymentMethod: string;
  vatBasisPoints: number;
}

/** Returns the price of a job paid by `targetMethod` that costs the client the same as `price`, to the nearest cent. */
export function convertPrice(price: JobPrice, targetMethod: string): number {
  const { priceCents, paymentMethod, vatBasisPoints } = price;
  const totals =
    paymentMethod === 'invoice'
      ? withVatAdded(priceCents, vatBasisPoints)
      : withVatIncluded(priceCents, vatBasisPoints);
  return quotedPrice(totals, targetMethod);
}
