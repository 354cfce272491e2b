import type { Invoice } from '@berlina/domain/billing/invoices';
import { exemptionNames, owesStampDuty, usesFatturaPa } from '@berlina/domain/billing/italian-tax';
import { formatIban } from '@berlina/domain/billing/settings';
import { documentNames, invoiceTitle } from '@berlina/domain/billing/titles';
import { createFormats } from '@berlina/domain/core/format';

import type { Caller } from '../../core/access';
import type { Fact } from '../../mail/letter';
import type { Paper } from './paper';
import { documentWords } from './words';

export function invoicePaper(invoice: Invoice, { company }: Caller): Paper {
  const { kind, number, seller, buyer, issueDate, dueDate, paidWith, counterpart, exemptionCode } = invoice;
  const { language } = buyer;
  const words = documentWords[language];
  const formats = createFormats(language, { ...company, currency: seller.currency });

  function terms(): Fact[] {
    if (kind === 'creditNote') {
      return [[words.corrects, counterpart && `${counterpart.number}, ${formats.day(counterpart.issueDate)}`]];
    }
    if (paidWith) return [[words.payment, words.paidWith[paidWith]]];
    return [
      [words.payment, words.byTransfer],
      ['IBAN', seller.iban && formatIban(seller.iban)],
      [words.paymentReference, number],
    ];
  }

  const smallPrint = [
    exemptionCode && `${exemptionCode}: ${exemptionNames[language][exemptionCode]}.`,
    owesStampDuty(invoice) && words.stampDuty,
    number && usesFatturaPa(seller) && (buyer.country ?? seller.country) === seller.country && words.courtesyCopy,
  ];
  return {
    ...invoice,
    title: invoiceTitle(invoice, language),
    heading: number ? [documentNames[language][kind], number] : [words.notYetIssued, documentNames[language].draft],
    dates: [
      [words.date, issueDate && formats.day(issueDate)],
      [words.dueDate, dueDate && !paidWith ? formats.day(dueDate) : null],
    ],
    terms: terms(),
    smallPrint: smallPrint.filter((sentence) => typeof sentence === 'string'),
    words,
    formats,
  };
}
