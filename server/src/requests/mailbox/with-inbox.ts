import { lookup } from 'node:dns/promises';
import { isIP } from 'node:net';
import { networkInterfaces } from 'node:os';
import { type FetchMessageObject, type FetchQueryObject, ImapFlow } from 'imapflow';

import { Problem } from '@berlina/domain/core/problem';
import { type BookingRequest, MAX_MESSAGE_BYTES } from '@berlina/domain/requests/schemas';
import { IMAP_TLS_PORT, type MailboxAccount } from '@berlina/domain/requests/sources';

import type { Settings } from '../../core/settings';
import { routeToHost } from './route-to-host';

// A server may close the connection on a corrupt message every time, which must not block the messages after it.
const MAX_BODY_ATTEMPTS = 3;
const MAX_HEADER_ATTEMPTS = MAX_BODY_ATTEMPTS + 1;

interface Listed {
  uid: number;
  size: number;
  arrivedAt: Date;
}

export interface Inbox {
  uidValidity: string;
  newestUid: () => Promise<number>;
  listAfter: (uid: number) => Promise<Listed[]>;
  /** Only the headers of an unreadable message, and null for one that has been deleted since it was listed. */
  download: (
    message: Listed,
    earlierAttempts: number,
  ) => Promise<{ raw: Buffer; unreadable: BookingRequest['unreadable'] } | null>;
}

type ImapError = Error & { code?: string; authenticationFailed?: boolean; tlsFailed?: boolean };

function explain({ code = '', authenticationFailed, tlsFailed }: ImapError): never {
  if (authenticationFailed) throw new Problem('mailbox_login_refused', { field: 'password' });
  const isInsecure = tlsFailed || /CERT|SSL|TLS|SIGNATURE/.test(code);
  throw new Problem(isInsecure ? 'mailbox_insecure' : 'mailbox_unreachable', { field: 'host' });
}

async function openInbox(client: ImapFlow): Promise<Inbox> {
  await client.connect().catch(explain);
  // Read-only, so that not even a "seen" flag changes.
  const { uidValidity, exists } = await client.mailboxOpen('INBOX', { readOnly: true }).catch(explain);

  const list = async (uids: string): Promise<Listed[]> => {
    const query = { uid: true, size: true, internalDate: true };
    const messages = exists > 0 ? await client.fetchAll(uids, query, { uid: true }).catch(explain) : [];
    return messages
      .map(({ uid, size = 0, internalDate }) => {
        const arrivedAt = internalDate instanceof Date && internalDate < new Date() ? internalDate : new Date();
        return { uid, size, arrivedAt };
      })
      .sort((a, b) => a.uid - b.uid);
  };

  /** Null when the server refuses this one message. A lost connection is no fault of the message. */
  const fetchPart = async (uid: number, part: FetchQueryObject): Promise<FetchMessageObject | false | null> => {
    const message = await client.fetchOne(String(uid), part, { uid: true }).catch(() => null);
    if (!client.usable) throw new Problem('mailbox_unreachable');
    return message ?? null;
  };

  return {
    uidValidity: String(uidValidity),
    newestUid: async () => (await list('*')).at(-1)?.uid ?? 0,
    // A range that ends in * always includes the newest message.
    listAfter: async (last) => (await list(`${last + 1}:*`)).filter(({ uid }) => uid > last),
    download: async ({ uid, size }, earlierAttempts) => {
      const isTooLarge = size > MAX_MESSAGE_BYTES;
      const skipsBody = isTooLarge || earlierAttempts >= MAX_BODY_ATTEMPTS;
      const whole = skipsBody ? null : await fetchPart(uid, { source: true });
      if (whole && whole.source) return { raw: whole.source, unreadable: null };

      const head = earlierAttempts >= MAX_HEADER_ATTEMPTS ? null : await fetchPart(uid, { headers: true });
      if (head === false) return null;
      const raw = head?.headers ?? Buffer.from(`X-Uid: ${uidValidity}.${uid}\r\n\r\n`);
      return { raw, unreadable: isTooLarge ? 'too_large' : 'broken' };
    },
  };
}

/** Signs in, does the work and hangs up, all within `patienceMs`. Whatever the mail server does wrong is a `Problem`. */
export async function withInbox<Result>(
  { host, port, username, password }: MailboxAccount,
  { settings, patienceMs }: { settings: Settings; patienceMs: number },
  work: (inbox: Inbox) => Promise<Result>,
): Promise<Result> {
  const addressesOf = (found: { address: string }[] = []): string[] => found.map(({ address }) => address);
  const { address, requiresTls } = routeToHost(addressesOf(await lookup(host, { all: true }).catch(() => [])), {
    ownAddresses: Object.values(networkInterfaces()).flatMap(addressesOf),
    allowsPrivate: settings.allowPrivateMailboxes,
  });

  const secure = port === IMAP_TLS_PORT;
  const client = new ImapFlow({
    // The address that was checked, so that a second look-up can't lead somewhere else.
    host: address,
    servername: isIP(host) ? undefined : host,
    port,
    secure,
    doSTARTTLS: requiresTls && !secure ? true : undefined,
    auth: { user: username, pass: password },
    maxLiteralSize: 2 * MAX_MESSAGE_BYTES,
    disableAutoIdle: true,
    logger: false,
  });
  // The command that was under way fails with the same error.
  client.on('error', () => undefined);
  const patience = setTimeout(() => client.close(), patienceMs);

  try {
    const result = await work(await openInbox(client));
    await client.logout().catch(() => undefined);
    return result;
  } finally {
    clearTimeout(patience);
    client.close();
  }
}
