import { formatReturnTime, formatTripTime, type Quote } from '@berlina/domain/billing/quotes';
import { documentNames, quoteTitle } from '@berlina/domain/billing/titles';
import { createFormats } from '@berlina/domain/core/format';

import type { Caller } from '../../core/access';
import type { Db } from '../../core/database';
import { findBuyer, findSeller } from '../parties';
import type { Paper } from './paper';
import { documentWords } from './words';

export async function quotePaper(db: Db, caller: Caller, quote: Quote): Promise<Paper> {
  const buyer = await findBuyer(db, caller, quote.clientId);
  const words = documentWords[buyer.language];
  const formats = createFormats(buyer.language, { ...caller.company, currency: quote.currency });
  return {
    ...quote,
    kind: 'quote',
    title: quoteTitle(quote, buyer.language),
    heading: [documentNames[buyer.language].quote, `N° ${quote.number}`],
    seller: await findSeller(db, caller),
    buyer,
    dates: [
      [words.date, formats.day(quote.quoteDate)],
      [words.validUntil, formats.day(quote.validUntil)],
    ],
    terms: [
      [words.when, formatTripTime(quote, formats)],
      [words.pickup, quote.pickupAddress],
      [words.dropoff, quote.dropoffAddress],
      [words.flight, quote.flightNumber],
      [words.returnTrip, formatReturnTime(quote, formats)],
      [words.passengers, [quote.passengerCount, quote.passengerName].filter(Boolean).join(' · ')],
    ],
    smallPrint: [],
    words,
    formats,
  };
}
