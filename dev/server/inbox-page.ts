import { z } from 'zod';

import { type Html, html } from '@berlina/domain/core/html';
import { Problem } from '@berlina/domain/core/problem';
import type { Server } from '@berlina/server/core/parts';
import { sendPage } from '@berlina/server/pages/layout';

import type { CaughtMail, MailCatcher } from './mail-catcher';

function showMail({ subject, recipient, date, text = '', attachments }: CaughtMail, index: number): Html {
  const linked = text
    .split(/(https?:\/\/\S+)/)
    .map((part, place) => (place % 2 ? html`<a href="${part}">${part}</a>` : part));
  return html`<section>
    <h2>${subject}</h2>
    <p class="hint">To ${recipient}, ${date?.toLocaleString('en-GB')}</p>
    <p style="white-space: pre-line">${linked}</p>
    <a href="/inbox/${index}">As a mail app shows it</a>
    ${attachments.map(({ filename }, file) => html`<a href="/inbox/${index}?file=${file}">${filename}</a>`)}
  </section>`;
}

export function inboxPage(server: Server, { caught }: MailCatcher): void {
  server.get('/inbox', (_request, reply) =>
    sendPage(reply, {
      language: 'en',
      brand: 'Berlina',
      title: 'Caught mail',
      lead: `${caught.length} sent since the server started. None of it leaves this machine.`,
      body: html`${caught.map(showMail).reverse()}`,
    }),
  );

  const schema = {
    params: z.object({ index: z.coerce.number() }),
    querystring: z.object({ file: z.coerce.number().default(-1) }),
  };
  server.get('/inbox/:index', { schema }, ({ params, query }, reply) => {
    const mail = caught[params.index];
    if (!mail) throw new Problem('not_found');
    const file = mail.attachments[query.file];
    return reply.type(file?.contentType ?? 'text/html; charset=utf-8').send(file?.content ?? mail.html);
  });
}
