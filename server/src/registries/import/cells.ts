import { fold } from '@berlina/domain/core/fold';
import { readWholeNumber } from '@berlina/domain/core/typed-numbers';
import { countryCodes, countryNames } from '@berlina/domain/registries/countries';
import { type ChoiceValue, type FieldName, isChoiceField, isDayField } from '@berlina/domain/registries/fields';

import { readDay } from './day-cells';
import { bestPhone } from './phone-cells';

const PLACEHOLDER = /^([-–—./?_]+|#?n[/.][ad]\.?|null)$/i;
const INVISIBLE = /[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]|(?![\n\t])\p{Cc}/gu;

/** Stored as written. Every other field is parsed, so compatibility characters such as full-width letters are normalised. */
const FREE_TEXT_FIELDS: FieldName[] = ['name', 'street', 'town', 'category', 'model', 'licenceNumber', 'notes'];

const CHOICE_WORDS: Record<ChoiceValue, RegExp> = {
  business: /^(business|company|azienda|societa|ditta|impresa|ente|agenzia|(persona )?giuridica)/,
  person: /^(person|privat|individual|fisica)/,
  cash: /^(cash|contant)/,
  card: /card|^(carta|pos|bancomat)/,
  invoice: /^(invoice|fattura|bonifico|bank|transfer|ri\.?ba)/,
  en: /^(en|eng|english|inglese)\b/,
  it: /^(it|ita|italiano?)\b/,
};

const countryByName = new Map(
  countryCodes.flatMap((code) =>
    [code, ...countryNames(code, 'en'), ...countryNames(code, 'it')].map((name) => [fold(name), code]),
  ),
);

/** A cell without stray spaces, and without what people and Excel put around a value to keep it text. */
export function tidyCell(cell = ''): string {
  const text =
    cell &&
    cell
      .normalize()
      .replace(INVISIBLE, '')
      .trim()
      .replace(/^="(.*)"$|^'(?=[=+\d])/, '$1');
  return PLACEHOLDER.test(text) ? '' : text;
}

interface CellContext {
  companyCountry: string;
  /** Where this row's client or supplier is. */
  country: string;
  monthFirst: boolean;
}

/** A spreadsheet that took a code for a number may have grouped its thousands or appended zero decimals. */
function asCode(cell: string): string {
  const code = cell.replace(/^(\d+)[.,]00?$/, '$1');
  const number = readWholeNumber(code);
  return typeof number === 'number' && !code.startsWith('0') ? String(number) : code;
}

const wholeNumber = (cell: string): number | undefined =>
  [readWholeNumber(cell.replace(/[.,]00?$/, ''))].find((read) => typeof read === 'number');

/** What a form would hold for these cells, or undefined if they can't be read. The form's schema checks it next. */
export function readCells(
  field: FieldName,
  rawCells: string[],
  { companyCountry, country, monthFirst }: CellContext,
): unknown {
  const cells = FREE_TEXT_FIELDS.includes(field) ? rawCells : rawCells.map((rawCell) => rawCell.normalize('NFKC'));
  const cell = cells[0]?.replace(/\s+/g, ' ') ?? '';
  const withZeros = (digits: RegExp, length: number): string =>
    country === 'IT' && digits.test(asCode(cell)) ? asCode(cell).padStart(length, '0') : asCode(cell);

  if (isDayField(field)) return readDay(cell, monthFirst);
  if (isChoiceField(field)) return Object.entries(CHOICE_WORDS).find(([, words]) => words.test(fold(cell)))?.[0];
  switch (field) {
    case 'notes':
      return cells.join('\n');
    case 'model':
      return cells.join(' ').replace(/\s+/g, ' ');
    case 'street':
      return cells[0]
        ?.split('\n')
        .map((line) => line.trim().replace(/\s+/g, ' '))
        .filter(Boolean)
        .join(', ');
    case 'phone':
      return bestPhone(cells.map(asCode), companyCountry);
    case 'email':
    case 'pec':
      return cells
        .join(' ')
        .split(/[\s;,:<>()]/)
        .find((word) => word.includes('@'));
    case 'vatNumber':
    case 'taxCode':
      return withZeros(/^\d{7,10}$/, 11);
    case 'postcode':
      return withZeros(/^\d{2,4}$/, 5);
    case 'country':
      return countryByName.get(fold(cell));
    case 'seats':
      // 7+1 is seven passengers and the driver.
      return wholeNumber(cell.replace(/ ?\+ ?1\b| ?(posti|seats|pax)$/gi, ''));
    case 'paymentTermsDays':
      return wholeNumber(/^\D*(\d+)([.,]00?)?\D*$/.exec(cell)?.[1] ?? '');
    case 'odometerKm':
    case 'serviceDueKm':
      return wholeNumber(cell);
    default:
      return cell;
  }
}
