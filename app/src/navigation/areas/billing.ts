import type { BillableSearch } from '@berlina/domain/billing/to-invoice';

import { BillingScreen } from '@/screens/office/billing/billing-screen';
import { BillingSettingsScreen } from '@/screens/office/billing/billing-settings-screen';
import { InvoiceScreen } from '@/screens/office/billing/invoices/invoice-detail';
import { InvoiceEditorScreen } from '@/screens/office/billing/invoices/invoice-editor-screen';
import { MonthEndScreen } from '@/screens/office/billing/invoices/month-end-screen';
import { ToInvoiceScreen } from '@/screens/office/billing/invoices/to-invoice-screen';
import { ConvertQuoteScreen } from '@/screens/office/billing/quotes/convert-quote-screen';
import { QuoteScreen } from '@/screens/office/billing/quotes/quote-detail';
import { EditQuoteScreen, NewQuoteScreen } from '@/screens/office/billing/quotes/quote-editor-screens';
import { ToSettleScreen } from '@/screens/office/billing/takings/to-settle-screen';

import type { StackScreens, Tab } from '../routes';

export type BillingParams = {
  Invoice: { invoiceId: string };
  InvoiceEditor: BillableSearch;
  ToInvoice: undefined;
  MonthEnd: undefined;
  ToSettle: undefined;
  Quote: { quoteId: string };
  NewQuote: { clientId?: string; requestId?: string } | undefined;
  EditQuote: { quoteId: string };
  ConvertQuote: { quoteId: string };
  BillingSettings: undefined;
};

export const billingScreens: StackScreens = {
  InvoiceEditor: { path: 'billing/to-invoice/:clientId', component: InvoiceEditorScreen },
  Invoice: { path: 'invoices/:invoiceId', component: InvoiceScreen },
  ToInvoice: { path: 'billing/to-invoice', component: ToInvoiceScreen },
  MonthEnd: { path: 'billing/month-end', component: MonthEndScreen },
  ToSettle: { path: 'billing/to-settle', component: ToSettleScreen },
  NewQuote: { path: 'quotes/new', component: NewQuoteScreen },
  Quote: { path: 'quotes/:quoteId', component: QuoteScreen },
  EditQuote: { path: 'quotes/:quoteId/edit', component: EditQuoteScreen },
  ConvertQuote: { path: 'quotes/:quoteId/convert', component: ConvertQuoteScreen },
  BillingSettings: { path: 'settings/billing', component: BillingSettingsScreen },
};

export const billingTabs: Tab[] = [
  { name: 'Billing', path: 'billing', icon: 'file-document-outline', component: BillingScreen },
];
