import type { Column, ColumnProperties, Content, ContentStack, ContentText } from 'pdfmake/interfaces';

import type { Buyer, Seller } from '@berlina/domain/billing/documents';
import { darkPalette, lightPalette as colours } from '@berlina/domain/core/palette';
import { formatPhone } from '@berlina/domain/core/phone';

import type { Fact } from '../../mail/letter';
import type { Paper } from './paper';
import { typeset } from './type';

export const MARGIN = 48;
export const TEXT_WIDTH = 595 - 2 * MARGIN;
const CARD_HEIGHT = 78;

export function caption(text: string, color = colours.gold): ContentText {
  return { text, color, fontSize: 8.5, bold: true };
}

const joined = (parts: (string | null | undefined | false)[], separator: string): string =>
  parts.filter(Boolean).join(separator);

function detailsOf(party: Seller | Buyer, { words, seller, buyer }: Paper, lastLine: string): Content {
  const { street, postcode, town, province, country, vatNumber, taxCode } = party;
  const isAbroad = (buyer.country ?? seller.country) !== seller.country;
  const countryName = isAbroad && country && new Intl.DisplayNames(buyer.language, { type: 'region' }).of(country);
  const lines = [
    joined([street, joined([postcode, town, province], ' '), countryName], ', '),
    joined([vatNumber && `${words.vatNumber} ${vatNumber}`, taxCode && `${words.taxCode} ${taxCode}`], ' · '),
    lastLine,
  ];
  return { text: typeset(joined(lines, '\n')), color: colours.secondary, marginTop: 2 };
}

/** The navy card, with the document's name, number, dates and total. */
function titleCard({ heading, dates, words, formats, totalCents }: Paper): Content[] {
  const figure = ([label, value]: Fact, fontSize: number): ContentStack & ColumnProperties => ({
    width: 'auto',
    noWrap: true,
    stack: [caption(label, darkPalette.gold), { text: value ?? '', fontSize, bold: true, marginTop: 18 - fontSize }],
  });
  const figures: Content = {
    margin: [20, 0],
    color: darkPalette.ink,
    columnGap: 20,
    columns: [
      { ...figure(heading, heading[1].length > 14 ? 13 : 18), width: '*' },
      ...dates.filter(([, value]) => value).map((date) => figure(date, 11)),
      { ...figure([words.total, formats.money(totalCents)], 18), alignment: 'right' },
    ],
  };
  return [
    {
      canvas: [{ type: 'rect', x: 0, y: 0, w: TEXT_WIDTH, h: CARD_HEIGHT, r: 16, color: colours.hero }],
      marginTop: 22,
    },
    { stack: [figures], relativePosition: { x: 0, y: 20 - CARD_HEIGHT } },
  ];
}

export function letterhead(paper: Paper, logo: string | undefined): Content[] {
  const { seller, buyer, words } = paper;
  const contacts = joined([seller.phone && formatPhone(seller.phone), seller.email], ' · ');
  const delivery = [
    buyer.recipientCode && `${words.recipientCode} ${buyer.recipientCode}`,
    buyer.pec && `PEC ${buyer.pec}`,
  ];
  const company = [{ text: typeset(seller.name), fontSize: 18, bold: true }, detailsOf(seller, paper, contacts)];
  const mark: Column[] = logo ? [{ width: 150, stack: [{ image: logo, fit: [150, 64], alignment: 'right' }] }] : [];
  return [
    { columns: [company, ...mark], columnGap: 24 },
    ...titleCard(paper),
    {
      margin: [0, 22],
      stack: [
        caption(paper.kind === 'quote' ? words.preparedFor : words.billedTo),
        { text: typeset(buyer.name), fontSize: 13, bold: true },
        detailsOf(buyer, paper, joined(delivery, ' · ')),
      ],
    },
  ];
}
