import type { Readable } from 'node:stream';

import type { Invoice } from '@berlina/domain/billing/invoices';
import { nameMissingDetails } from '@berlina/domain/billing/italian-tax';
import type { Totals } from '@berlina/domain/billing/money';
import { documentNames } from '@berlina/domain/billing/titles';
import type { Language } from '@berlina/domain/core/language';

import { type SheetColumn, streamSpreadsheet } from '../../core/spreadsheet';
import { documentWords } from '../documents/words';
import type { DailyTakings } from '../takings/sql';
import { type Books, type ExpenseRow, expensesIn, invoicesIn, takingsIn } from './rows';
import { exportWords } from './words';

type Words = typeof documentWords.en & typeof exportWords.en;
type Taxed = Totals & { currency: string; vatBasisPoints: number; kind?: Invoice['kind'] };

/** A credit note's figures are negative, so that a column adds up to the period's turnover. */
function taxColumns(words: Words): SheetColumn<Taxed>[] {
  const signed = (figure: keyof Totals) => (row: Taxed) => (row.kind === 'creditNote' ? -row[figure] : row[figure]);
  return [
    { title: words.net, kind: 'cents', value: signed('netCents') },
    { title: `${words.vat} %`, kind: 'cents', value: (row) => row.vatBasisPoints },
    { title: words.vat, kind: 'cents', value: signed('vatCents') },
    { title: words.total, kind: 'cents', value: signed('totalCents') },
    { title: words.currency, value: (row) => row.currency },
  ];
}

function invoiceColumns(words: Words, language: Language): SheetColumn<Invoice>[] {
  return [
    { title: words.number, value: (row) => row.number },
    { title: words.kind, value: (row) => documentNames[language][row.kind] },
    { title: words.date, kind: 'day', value: (row) => row.issueDate },
    { title: words.client, width: 36, value: (row) => row.buyer.name },
    { title: words.vatNumber, value: (row) => row.buyer.vatNumber },
    { title: words.taxCode, width: 20, value: (row) => row.buyer.taxCode },
    ...taxColumns(words),
    { title: words.exemption, value: (row) => row.exemptionCode },
    { title: words.status, value: (row) => words.statuses[row.status] },
    { title: words.dueDate, kind: 'day', value: (row) => row.dueDate },
    { title: words.paidOn, kind: 'day', value: (row) => row.paidOn },
    { title: words.counterpart, value: (row) => row.counterpart?.number },
    { title: words.missing, width: 60, value: (row) => nameMissingDetails(row.missingDetails, language) || null },
  ];
}

function takingsColumns(words: Words): SheetColumn<DailyTakings>[] {
  return [
    { title: words.date, kind: 'day', value: (row) => row.date },
    { title: words.jobCount, kind: 'number', value: (row) => row.jobCount },
    { title: words.cash, kind: 'cents', value: (row) => row.cashCents },
    { title: words.card, kind: 'cents', value: (row) => row.cardCents },
    ...taxColumns(words),
  ];
}

function expenseColumns(words: Words): SheetColumn<ExpenseRow>[] {
  return [
    { title: words.date, kind: 'day', value: (row) => row.date },
    { title: words.kind, value: (row) => words.expenseTypes[row.type] },
    { title: words.amount, kind: 'cents', value: (row) => row.amountCents },
    { title: words.currency, value: (row) => row.currency },
    { title: words.paidBy, value: (row) => words[row.paidBy] },
    { title: words.driver, width: 28, value: (row) => row.driverName },
    { title: words.vehicle, value: (row) => row.plate },
    { title: words.job, value: (row) => row.reference },
    { title: words.receipt, value: (row) => (row.hasReceipt ? words.yes : words.no) },
  ];
}

/** Each file is begun only when it is asked for. */
export function* spreadsheetsOf(books: Books): Generator<[name: string, content: Readable]> {
  const words = { ...documentWords[books.language], ...exportWords[books.language] };
  const file = <Row>(name: string, columns: SheetColumn<Row>[], rows: AsyncIterable<Row>): [string, Readable] => [
    `${name}.xlsx`,
    streamSpreadsheet(name, columns, rows),
  ];
  yield file(words.invoices, invoiceColumns(words, books.language), invoicesIn(books));
  yield file(words.takings, takingsColumns(words), takingsIn(books));
  yield file(words.expenses, expenseColumns(words), expensesIn(books));
}
