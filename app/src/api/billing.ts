import { getInvoicePdf, getInvoiceXml, previewInvoice } from '@berlina/domain/billing/invoice-endpoints';
import type { Invoice } from '@berlina/domain/billing/invoices';
import { getQuotePdf, type Quote } from '@berlina/domain/billing/quotes';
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
