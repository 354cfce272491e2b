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
