import { inBothLanguages, type Language } from '../core/language';
import { tidyVatNumber } from '../registries/tax-ids';
import type { Invoice, InvoiceSummary } from './invoices';
import type { Period } from './to-invoice';

export const documentNames = inBothLanguages({
  en: { quote: 'Quote', invoice: 'Invoice', creditNote: 'Credit note', draft: 'Draft invoice', export: 'Accounts' },
  it: {
    quote: 'Preventivo',
    invoice: 'Fattura',
    creditNote: 'Nota di credito',
    draft: 'Bozza di fattura',
    export: 'Contabilita',
  },
});

export function invoiceTitle({ kind, number }: Pick<InvoiceSummary, 'kind' | 'number'>, language: Language): string {
  return number ? `${documentNames[language][kind]} ${number}` : documentNames[language].draft;
}

export function quoteTitle({ number }: { number: number }, language: Language): string {
  return `${documentNames[language].quote} ${number}`;
}

export function pdfFileName(title: string): string {
  return `${title.replace(/\W/g, '-')}.pdf`;
}

export function exportFileName({ from, to }: Period, language: Language): string {
  return `${documentNames[language].export}-${from}-${to}.zip`;
}

/** The tax agency allows a file's serial five letters or digits, and refuses one that it has seen before. */
export function xmlSerial({ issueDate, sequence }: Invoice): string {
  const numbersInAYear = 600_000;
  return (Number(issueDate?.slice(2, 4)) * numbersInAYear + Number(sequence)).toString(36).toUpperCase();
}

export function xmlFileName(invoice: Invoice): string {
  return `IT${tidyVatNumber(invoice.seller.vatNumber ?? '').replace(/\W/g, '')}_${xmlSerial(invoice)}.xml`;
}
