import { pdfFileName } from '@berlina/domain/billing/titles';
import { Problem } from '@berlina/domain/core/problem';

import { findLogoDataUrl } from '../../accounts/logo';
import { type Sql, sql } from '../../core/database';
import type { Work } from '../../core/work';
import { queueMail } from '../../mail/queue-mail';
import type { Paper } from './paper';
import { printPaper } from './print';

/** A `mail` column that says how the mail with this id fared. */
export function lastMailing(mailId: Sql): Sql {
  return sql`(
    select json_build_object('status', status, 'recipient', recipient, 'at', created_at)
    from outgoing_mail where id = ${mailId}
  ) as mail`;
}

/** Queues the document with its PDF, and gives the mail's id. */
export async function mailPaper({ tx, caller, settings }: Work, paper: Paper, to: string | null): Promise<string> {
  if (!to) throw new Problem('recipient_needed', { field: 'to' });
  const { kind, title, buyer, words } = paper;
  const content = await printPaper(paper, await findLogoDataUrl(tx, caller));

  return queueMail(tx, settings, {
    companyId: caller.companyId,
    to,
    language: buyer.language,
    sender: caller.company.name,
    subject: `${title} · ${caller.company.name}`,
    blocks: [
      words.greeting(buyer.name),
      words.opening[kind],
      { facts: [paper.heading, [words.total, paper.formats.money(paper.totalCents)], ...paper.dates, ...paper.terms] },
      ...(kind === 'quote' ? [words.toAccept] : []),
      words.regards(caller.member.name),
    ],
    attachments: [{ filename: pdfFileName(title), contentType: 'application/pdf', content }],
  });
}
