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

interface PageField {
  name: string;
  label: string;
  value?: string;
  error?: string;
  type?: 'text' | 'email' | 'tel' | 'password' | 'date' | 'time' | 'number' | 'textarea';
  autocomplete?: string;
  options?: [value: string, label: string][];
  required?: boolean;
}

function control({ name, value = '', error, type = 'text', autocomplete = 'off', options, required }: PageField): Html {
  const common = html`id="${name}" name="${name}" autocomplete="${autocomplete}" ${required ? 'required' : ''}
  ${error && html`aria-invalid="true" aria-describedby="${name}-error"`}`;
  if (type === 'textarea') return html`<textarea ${common}>${value}</textarea>`;
  if (!options) return html`<input ${common} type="${type}" value="${value}" />`;
  const choices = options.map(
    ([option, label]) => html`<option value="${option}" ${option === value ? 'selected' : ''}>${label}</option>`,
  );
  return html`<select ${common}>
    ${choices}
  </select>`;
}

export function pageField(field: PageField): Html {
  const { name, label, error } = field;
  return html`<div class="field">
    <label for="${name}">${label}</label>
    ${control(field)} ${error && html`<p class="error" id="${name}-error">${error}</p>`}
  </div>`;
}
