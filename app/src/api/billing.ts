import type { QueryClient } from '@tanstack/react-query';

import {
  getInvoice,
  getInvoicePdf,
  getInvoiceXml,
  listInvoices,
  previewInvoice,
} from '@berlina/domain/billing/invoice-endpoints';
import type { Invoice, InvoiceSummary } from '@berlina/domain/billing/invoices';
import { getQuote, getQuotePdf, listQuotes, type Quote, type QuoteSummary } from '@berlina/domain/billing/quotes';
import {
  documentNames,
  exportFileName,
  invoiceTitle,
  pdfFileName,
  quoteTitle,
  xmlFileName,
} from '@berlina/domain/billing/titles';
import { exportForAccountant, type Period } from '@berlina/domain/billing/to-invoice';
import type { InputOf } from '@berlina/domain/core/endpoint';
import { HOUR_MS } from '@berlina/domain/core/time';

import type { NamedFile } from '@/device/files';
import { usePreference, useServices } from '@/hooks/use-services';

import { cacheKeyOf } from './cache';
import { type PagedQuery, usePagedReply } from './hooks';

/** Caches a document that came with a list, unless the cache has a copy from after `requestedAt`. */
function cacheDocument(
  cache: QueryClient,
  endpoint: typeof getInvoice | typeof getQuote,
  document: Invoice | Quote,
  requestedAt: number,
): void {
  const queryKey = cacheKeyOf(endpoint, { params: { id: document.id } });
  const cachedAt = cache.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
  if (cachedAt < requestedAt) cache.setQueryData(queryKey, document, { updatedAt: requestedAt });
}

export function useInvoices(input: InputOf<typeof listInvoices>): PagedQuery<InvoiceSummary> {
  const { replies } = useServices();
  return usePagedReply(listInvoices, input, ({ firstDocument }, requestedAt) => {
    if (firstDocument) cacheDocument(replies, getInvoice, firstDocument, requestedAt);
  });
}

export function useQuotes(input: InputOf<typeof listQuotes>): PagedQuery<QuoteSummary> {
  const { replies } = useServices();
  return usePagedReply(listQuotes, input, ({ firstDocument }, requestedAt) => {
    if (firstDocument) cacheDocument(replies, getQuote, firstDocument, requestedAt);
  });
}

type Download<Subject> = (subject: Subject) => Promise<NamedFile>;

interface BillingFiles {
  quotePdf: Download<Quote>;
  invoicePdf: Download<Invoice>;
  invoiceXml: Download<Invoice>;
  preview: Download<InputOf<typeof previewInvoice>['body']>;
  accounts: Download<Period>;
}

export function useBillingFiles(): BillingFiles {
  const { download } = useServices().api;
  const [language] = usePreference('language');
  return {
    quotePdf: (params) => download(getQuotePdf, { params }, pdfFileName(quoteTitle(params, language))),
    invoicePdf: (params) => download(getInvoicePdf, { params }, pdfFileName(invoiceTitle(params, language))),
    invoiceXml: (params) => download(getInvoiceXml, { params }, xmlFileName(params)),
    preview: (body) => download(previewInvoice, { body }, pdfFileName(documentNames[language].draft)),
    accounts: (query) =>
      download(exportForAccountant, { query }, exportFileName(query, language), { timeout: HOUR_MS }),
  };
}
