import { randomUUID } from 'node:crypto';

interface Email {
  from: string;
  subject: string;
  text: string;
  headers?: Record<string, string>;
}

/** A plain message as a mail server would hold it, written just now. */
export function rawEmail({ from, subject, text, headers }: Email): string {
  const all = {
    From: from,
    Subject: subject,
    Date: new Date().toUTCString(),
    'Message-ID': `<${randomUUID()}@example.test>`,
    'Content-Type': 'text/plain; charset=utf-8',
    ...headers,
  };
  return [...Object.entries(all).map(([name, value]) => `${name}: ${value}`), '', ...text.split('\n')].join('\r\n');
}

export function emailFile(email: Email): Blob {
  return new Blob([rawEmail(email)], { type: 'message/rfc822' });
}
