import type { FastifyReply } from 'fastify';

import { type Html, html } from '@berlina/domain/core/html';
import type { Language } from '@berlina/domain/core/language';

interface PageContent {
  language: Language;
  brand: string | Html;
  title: string;
  lead: string;
  body: Html;
}

/** A public web page. These work without JavaScript. */
export function sendPage(reply: FastifyReply, { language, brand, title, lead, body }: PageContent): FastifyReply {
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <link rel="stylesheet" href="/pages/style.css" />
      </head>
      <body>
        <main>
          <header>
            <div class="brand">${brand}</div>
            <h1>${title}</h1>
            <p>${lead}</p>
          </header>
          ${body}
        </main>
      </body>
    </html>`;
  return reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(page.toString());
}
