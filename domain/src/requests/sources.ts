import { z } from 'zod';

import { failsWith, requiredText } from '../core/fields';

export const IMAP_TLS_PORT = 993;

export const mailboxForm = z.object({
  host: requiredText(253)
    .toLowerCase()
    .regex(/^[a-z\d.:-]+$/, failsWith('mailbox_host_invalid')),
  port: z.int().min(1).max(65535).default(IMAP_TLS_PORT),
  username: requiredText(254),
  password: z.string().min(1).max(500),
});
export type MailboxAccount = z.infer<typeof mailboxForm>;

const mailbox = z.object({
  host: z.string(),
  port: z.number(),
  username: z.string(),
  checkedAt: z.string(),
  /** The code of what went wrong at the last check. */
  problem: z.string().nullable(),
});
export type Mailbox = z.infer<typeof mailbox>;

export const requestSources = z.object({ mailbox: mailbox.nullable(), bookingUrl: z.string(), formUrl: z.string() });
export type RequestSources = z.infer<typeof requestSources>;

const imapHosts = new Map([
  ['icloud', 'imap.mail.me.com'],
  ['me', 'imap.mail.me.com'],
  ['yahoo', 'imap.mail.yahoo.com'],
  ['libero', 'imapmail.libero.it'],
  ['virgilio', 'in.virgilio.it'],
]);

/** A first guess at the server that holds an address's mail. */
export function usualImapHost(address: string): string {
  const [, domain] = address.trim().toLowerCase().split('@');
  return domain ? (imapHosts.get(domain.replace(/\.(com|it|co\.uk)$/, '')) ?? `imap.${domain}`) : '';
}

/** Microsoft's servers take only its own sign-in. */
export function refusesPasswords(host: string): boolean {
  return /(^|\.)(outlook|hotmail|live|office365)\./i.test(host);
}
