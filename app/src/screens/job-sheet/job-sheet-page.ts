import { Asset } from 'expo-asset';

import { type Html, html } from '@berlina/domain/core/html';
import { lightPalette as colours } from '@berlina/domain/core/palette';

import { fontFiles } from '@/constants/typography';

import type { SheetContent, SheetFact } from './job-sheet-content';

function section(facts: SheetFact[], className = ''): Html {
  const cells = facts.map(
    ({ label, value, large }) =>
      html`<div>
        <dt>${label}</dt>
        <dd class="${large && 'large'}">${value}</dd>
      </div>`,
  );
  return html`<dl class="${className}">${cells}</dl>`;
}

/** The job sheet as an A4 page. It needs no network: where the typeface can't be loaded, the system's stands in. */
export function jobSheetPage(sheet: SheetContent, language: string): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${sheet.title}</title>
        <style>
          @font-face {
            font-family: Outfit;
            src: url('${Asset.fromModule(fontFiles.Outfit_400Regular).uri}');
          }
          @font-face {
            font-family: Outfit;
            font-weight: 600;
            src: url('${Asset.fromModule(fontFiles.Outfit_600SemiBold).uri}');
          }
          @page {
            size: A4;
            margin: 18mm;
          }
          body {
            margin: 0;
            color: ${colours.ink};
            font:
              12pt/1.4 Outfit,
              Helvetica,
              Roboto,
              sans-serif;
            overflow-wrap: anywhere;
          }
          header {
            display: flex;
            justify-content: space-between;
            gap: 24pt;
            padding-bottom: 16pt;
            border-bottom: 2pt solid ${colours.goldFill};
          }
          h1,
          h2 {
            margin: 0 0 4pt;
            font-size: 18pt;
            font-weight: 600;
          }
          h2 {
            flex: none;
            color: ${colours.gold};
            font-size: 13pt;
            line-height: 25pt;
          }
          p,
          dt {
            margin: 0;
            color: ${colours.secondary};
            font-size: 10pt;
          }
          dl {
            display: grid;
            grid-template-columns: 1fr 1fr;
            gap: 14pt 24pt;
            margin: 0;
            padding: 18pt 0;
            border-bottom: 1pt solid ${colours.divider};
          }
          dl div {
            break-inside: avoid;
          }
          dd {
            margin: 0;
            white-space: pre-line;
          }
          .route {
            grid-template-columns: 1fr;
          }
          .large {
            font-size: 20pt;
            font-weight: 600;
          }
        </style>
      </head>
      <body>
        <header>
          <div>
            <h1>${sheet.companyName}</h1>
            ${sheet.companyLines.map((line) => html`<p>${line}</p>`)}
          </div>
          <h2>${sheet.title}</h2>
        </header>
        ${section(sheet.booking)} ${section(sheet.route, 'route')} ${section(sheet.people)} ${section(sheet.actuals)}
      </body>
    </html>`.toString();
}
