import type { Buyer, Line, Seller } from '@berlina/domain/billing/documents';
import type { Totals } from '@berlina/domain/billing/money';
import type { Formats } from '@berlina/domain/core/format';

import type { Fact } from '../../mail/letter';
import type { DocumentWords } from './words';

/** What a quote, invoice or credit note says, in its client's language. Its PDF and its mail are both made from this. */
export interface Paper extends Totals {
  kind: 'quote' | 'invoice' | 'creditNote';
  title: string;
  /** The two lines of the letterhead. */
  heading: [name: string, number: string];
  seller: Seller;
  buyer: Buyer;
  dates: Fact[];
  lines: (Line & { detail?: string | null })[];
  vatBasisPoints: number;
  /** An invoice's way of paying, or a quote's trip. */
  terms: Fact[];
  notes: string | null;
  smallPrint: string[];
  words: DocumentWords;
  formats: Formats;
}
