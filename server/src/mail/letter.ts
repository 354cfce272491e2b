import { type Html, html } from '@berlina/domain/core/html';
import type { Language } from '@berlina/domain/core/language';
import { darkPalette, lightPalette as colours } from '@berlina/domain/core/palette';

/** One without a value is left out. */
export type Fact = [label: string, value: string | null];

export type LetterBlock = string | { code: string } | { button: string; url: string } | { facts: Fact[] };

/** What a mail says, in plain text. Every mail takes its look from here. */
export interface Letter {
  language: Language;
  /** The company's name, or Berlina. */
  sender: string;
  subject: string;
  blocks: LetterBlock[];
}

function blockAsText(block: LetterBlock): string {
  if (typeof block === 'string') return block;
  if ('code' in block) return block.code;
  if ('button' in block) return `${block.button}: ${block.url}`;
  return block.facts.flatMap(([label, value]) => (value ? `${label}: ${value}` : [])).join('\n');
}

function blockAsHtml(block: LetterBlock): Html {
  if (typeof block === 'string') return html`<p style="margin:0 0 16px;white-space:pre-line">${block}</p>`;
  if ('code' in block)
    return html`<p style="margin:24px 0;font-size:36px;font-weight:600;letter-spacing:6px">${block.code}</p>`;
  if ('button' in block) {
    const look = `background:${colours.goldFill};color:${colours.onGold};border-radius:28px;padding:16px 32px`;
    return html`<p style="margin:24px 0">
      <a href="${block.url}" style="${look};display:inline-block;font-weight:500;text-decoration:none"
        >${block.button}</a
      >
    </p>`;
  }
  const cell = `padding:10px 0;border-top:1px solid ${colours.divider};vertical-align:top`;
  const rows = block.facts.map(
    ([label, value]) =>
      value &&
      html`<tr>
        <td style="${cell};width:35%;color:${colours.secondary}">${label}</td>
        <td style="${cell};font-weight:500;white-space:pre-line">${value}</td>
      </tr>`,
  );
  return html`<table role="presentation" style="width:100%;margin:0 0 16px;border-collapse:collapse">
    ${rows}
  </table>`;
}

export function renderLetter({ language, sender, blocks }: Letter): { text: string; html: string } {
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
      </head>
      <body style="margin:0;padding:16px;background:${colours.background}">
        <div style="max-width:560px;margin:auto;font:16px/22px Outfit,Helvetica,Arial,sans-serif;color:${colours.ink}">
          <div
            style="padding:24px;border-radius:24px 24px 0 0;font-size:22px;line-height:28px;background:${colours.hero};color:${darkPalette.gold}"
          >
            ${sender}
          </div>
          <div style="padding:24px 24px 8px;border-radius:0 0 24px 24px;background:${colours.surface}">
            ${blocks.map(blockAsHtml)}
          </div>
        </div>
      </body>
    </html>`;
  return { text: [...blocks.map(blockAsText), sender].join('\n\n'), html: page.toString() };
}
