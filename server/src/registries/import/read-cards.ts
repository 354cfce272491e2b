import { decodeBuffer } from 'encoding-sniffer';
import { decode as decodeQuotedPrintable } from 'libqp';
import VCard from 'vcf';

import { Problem } from '@berlina/domain/core/problem';

import { addRow, inTurns, type Table, type TableRow } from './table';

const FIELDS = [
  'name',
  'firstName',
  'lastName',
  'company',
  'phone',
  'email',
  'street',
  'postcode',
  'town',
  'province',
  'country',
  'notes',
] as const;

/** The value of the preferred property of this name, else of a mobile one, else of the first. */
function bestValue(card: VCard, name: string): string {
  const ranked = [card.get(name) ?? []].flat().map((property) => {
    const [, { type = [], pref, encoding, charset = 'utf-8' }] = property.toJSON();
    const marks = [type, encoding].join().toLowerCase();
    const written = property.valueOf() ?? '';
    return {
      rank: pref === '1' || marks.includes('pref') ? 0 : marks.includes('cell') ? 1 : 2,
      value: marks.includes('quoted-printable')
        ? decodeBuffer(decodeQuotedPrintable(written), { userEncoding: String(charset) })
        : written,
    };
  });
  return ranked.sort((a, b) => a.rank - b.rank).find(({ value }) => value)?.value ?? '';
}

const unescape = (value: string): string =>
  value.replace(/\\([n,;:\\])/gi, (_, sign: string) => (/n/i.test(sign) ? '\n' : sign));

/**
 * Removes the whitespace that an editor or mail program appended to each line, going by the BEGIN line.
 * Any more than that is kept, since a value can be folded just after a space.
 */
function stripLinePadding(cardText: string): string {
  const padding = /^BEGIN:VCARD([ \t]+)\n/i.exec(cardText)?.[1];
  return padding ? cardText.replaceAll(`${padding}\n`, '\n') : cardText;
}

function parseCard(text: string): VCard {
  // Android's version 2.1 continues a quoted-printable line after "=", which the library doesn't know.
  const unfolded = stripLinePadding(text).replace(/QUOTED-PRINTABLE(?:.*=\n)*.*/gi, (value) =>
    value.replaceAll('=\n', ''),
  );
  try {
    return new VCard().parse(unfolded.replace(/\n+/g, '\r\n'));
  } catch {
    throw new Problem('import_unreadable');
  }
}

function cellsOf(card: VCard): string[] {
  const whole = (name: string): string => unescape(bestValue(card, name));
  const parts = (name: string): string[] =>
    bestValue(card, name)
      .split(/(?<!\\);/)
      .map(unescape);
  const [lastName, given, middle] = parts('n');
  const [, , street, town, province, postcode, country] = parts('adr');
  const [company] = parts('org');
  const firstName = [given, middle].join(' ').trim();
  // For want of a name, phones put the company, the address or the number here.
  const shown = whole('fn');
  const name =
    !firstName && !lastName && shown !== company && /\p{L}/u.test(shown) && !shown.includes('@') ? shown : '';

  const reach = { phone: whole('tel').replace(/^tel:/i, ''), email: whole('email'), notes: whole('note') };
  const values = { name, firstName, lastName, company, street, postcode, town, province, country, ...reach };
  return FIELDS.map((field) => values[field] ?? '');
}

export async function readCards(text: string): Promise<Table> {
  const rows: TableRow[] = [];
  let line = 1;
  await inTurns(text.split(/^(?=BEGIN:VCARD)/im), (card) => {
    if (card.trim()) addRow(rows, { line, cells: cellsOf(parseCard(card)) });
    line += card.split('\n').length - 1;
  });
  return { name: '', rows, fields: [...FIELDS] };
}
