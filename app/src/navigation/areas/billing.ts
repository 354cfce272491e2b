import type { StackScreens, Tab } from '../routes';

export type BillingParams = {
  Invoice: { invoiceId: string };
  Quote: { quoteId: string };
  NewQuote: { clientId?: string; requestId?: string } | undefined;
  BillingSettings: undefined;
};

export const billingScreens: StackScreens = {};

export const billingTabs: Tab[] = [];
