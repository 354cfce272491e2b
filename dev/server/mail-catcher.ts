import type { AddressInfo } from 'node:net';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** The catcher refuses mail for this domain, to show what a bounce looks like. */
export const UNDELIVERABLE_DOMAIN = 'undeliverable.test';

export type CaughtMail = ParsedMail & { recipient: string };

export interface MailCatcher {
  smtpUrl: string;
  port: number;
  caught: CaughtMail[];
  sentTo: (recipient: string) => CaughtMail[];
  stop: () => Promise<void>;
}

/** An SMTP server on this machine that keeps what it is sent. */
export async function startMailCatcher(wantedPort = 0): Promise<MailCatcher> {
  const caught: CaughtMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, answer) => {
      answer(address.endsWith(`@${UNDELIVERABLE_DOMAIN}`) ? new Error('No such mailbox') : undefined);
    },
    onData: (stream, { envelope }, answer) => {
      simpleParser(stream).then((mail) => {
        caught.push(...envelope.rcptTo.map(({ address }) => ({ ...mail, recipient: address })));
        answer();
      }, answer);
    },
  });
  // A sender that is killed mid-message resets its connection.
  smtp.on('error', () => undefined);
  await new Promise<void>((resolve) => smtp.listen(wantedPort, '127.0.0.1', resolve));

  const { port } = smtp.server.address() as AddressInfo;
  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    port,
    caught,
    sentTo: (recipient) => caught.filter((mail) => mail.recipient === recipient),
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
