import type { Content, ContentText, CustomTableLayout, TDocumentDefinitions } from 'pdfmake/interfaces';

import { amountOf } from '@berlina/domain/billing/money';
import { lightPalette as colours } from '@berlina/domain/core/palette';

import type { Fact } from '../../mail/letter';
import { caption, letterhead, MARGIN, TEXT_WIDTH } from './letterhead';
import type { Paper } from './paper';
import { typeset } from './type';

const FIGURE_WIDTHS = [44, 76, 76];
const TOTALS_WIDTH = 196;

const ruled: CustomTableLayout = {
  hLineWidth: (row) => (row === 0 ? 0 : 0.7),
  hLineColor: (row) => (row === 1 ? colours.goldFill : colours.divider),
  vLineWidth: () => 0,
  paddingLeft: () => 0,
  paddingRight: () => 0,
  paddingTop: () => 7,
  paddingBottom: () => 5,
};

const toRight = (text: string): ContentText => ({ text, alignment: 'right' });

function lineTable({ lines, words, formats }: Paper): Content {
  const titles = [words.qty, words.unitPrice, words.amount].map((title) => ({ ...toRight(title), ...caption(title) }));
  const rows = lines.map((line): Content[] => [
    [
      { text: typeset(line.description) },
      line.detail ? { text: typeset(line.detail), fontSize: 8.5, color: colours.secondary } : [],
    ],
    toRight(formats.number(line.qty)),
    toRight(formats.money(line.unitPriceCents)),
    { ...toRight(formats.money(amountOf(line))), bold: true },
  ]);
  return {
    layout: ruled,
    table: {
      // A fixed width makes an endless word wrap, where "*" would push the figures off the page.
      widths: [TEXT_WIDTH - TOTALS_WIDTH, ...FIGURE_WIDTHS],
      headerRows: 1,
      // A row that is kept whole vanishes if it is taller than a page.
      dontBreakRows: lines.every(({ description, detail }) => /^.{0,1000}$/.test(description + detail)),
      body: [[caption(words.description), ...titles], ...rows],
    },
  };
}

function totals({ words, formats, vatBasisPoints, netCents, vatCents, totalCents }: Paper): Content[] {
  const row = (label: string, cents: number): Content & object => ({
    columns: [{ text: label, width: 'auto' }, toRight(formats.money(cents))],
    margin: [14, 0, 14, 5],
  });
  return [
    row(words.net, netCents),
    row(`${words.vat} ${formats.number(vatBasisPoints / 100)}%`, vatCents),
    { canvas: [{ type: 'rect', x: 0, y: 3, w: TOTALS_WIDTH, h: 34, r: 17, color: colours.goldTint }] },
    { stack: [row(words.total, totalCents)], relativePosition: { x: 0, y: -25.5 }, fontSize: 13, bold: true },
  ];
}

function factList(facts: Fact[]): Content[] {
  return facts.flatMap(([label, value]) => (value ? [caption(label), { text: typeset(value), marginBottom: 7 }] : []));
}

export function layOut(paper: Paper, logo: string | undefined): TDocumentDefinitions {
  const { title, words } = paper;
  const quiet = { fontSize: 8.5, color: colours.secondary };
  return {
    info: { title, author: paper.seller.name, creator: 'Berlina' },
    language: paper.buyer.language,
    pageSize: 'A4',
    pageMargins: [MARGIN, MARGIN, MARGIN, 64],
    defaultStyle: { font: 'Outfit', fontSize: 10, lineHeight: 1.12, color: colours.ink },
    content: [
      letterhead(paper, logo),
      lineTable(paper),
      {
        unbreakable: true,
        margin: [0, 18, 0, 8],
        columnGap: 24,
        columns: [
          { width: TEXT_WIDTH - TOTALS_WIDTH - 24, stack: factList(paper.terms) },
          { width: TOTALS_WIDTH, stack: totals(paper) },
        ],
      },
      factList([[words.notes, paper.notes]]),
      { text: paper.smallPrint.join('\n'), marginTop: 8, ...quiet },
    ],
    footer: (page, pages) => ({ columns: [title, toRight(words.page(page, pages))], margin: [MARGIN, 22], ...quiet }),
  };
}
