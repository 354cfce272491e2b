import { z } from 'zod';

import { cents, email, optional, requiredText } from '../core/fields';
import { language } from '../core/language';
import { Problem } from '../core/problem';
import type { Totals } from './money';

export const MAX_TYPED_LINES = 200;
export const MAX_QTY = 9999;

export const officeBilling = { access: 'office', topics: ['billing'] } as const;

/** For what also shows or changes jobs. */
export const officeBillingAndJobs = { access: 'office', topics: ['billing', 'jobs'] } as const;

/** For what also shows a client's record. */
export const officeBillingAndClients = { access: 'office', topics: ['billing', 'registries'] } as const;

export const vatBasisPoints = z.int().min(0).max(10_000);

/** A line that the office types. A negative price is a discount. */
export const lineForm = z.object({
  description: requiredText(500),
  qty: z.number().min(0.01).max(MAX_QTY).multipleOf(0.01).default(1),
  unitPriceCents: z.int().refine((price) => cents.safeParse(Math.abs(price)).success, { error: 'too_big' }),
});

export const line = z.object({ description: z.string(), qty: z.number(), unitPriceCents: z.number() });
export type Line = z.infer<typeof line>;

/** What quotes and invoices have in common. */
export const pricedDocument = z.object({
  id: z.string(),
  version: z.number(),
  clientId: z.string(),
  clientName: z.string(),
  currency: z.string(),
  vatBasisPoints: z.number(),
  netCents: z.number(),
  vatCents: z.number(),
  totalCents: z.number(),
});

export function checkTotals(totals: Totals): Totals {
  if (!cents.safeParse(totals.totalCents).success) throw new Problem('total_out_of_range');
  return totals;
}

/** The last mail that carried a document. */
export const mailing = z.object({
  status: z.enum(['queued', 'sent', 'failed']),
  recipient: z.string(),
  at: z.string(),
});
export type Mailing = z.infer<typeof mailing>;

/** Without an address, the mail goes to the client's. */
export const mailForm = z.object({ to: optional(email) });

const party = z.object({
  name: z.string(),
  vatNumber: z.string().nullable(),
  taxCode: z.string().nullable(),
  street: z.string().nullable(),
  postcode: z.string().nullable(),
  town: z.string().nullable(),
  province: z.string().nullable(),
  email: z.string().nullable(),
});

export const seller = party.extend({
  country: z.string(),
  phone: z.string().nullable(),
  currency: z.string(),
  iban: z.string().nullable(),
  taxRegime: z.string(),
});
export type Seller = z.infer<typeof seller>;

export const buyer = party.extend({
  kind: z.enum(['person', 'business']),
  country: z.string().nullable(),
  recipientCode: z.string().nullable(),
  pec: z.string().nullable(),
  paymentTermsDays: z.number(),
  language,
});
export type Buyer = z.infer<typeof buyer>;
