import { createTransport } from 'nodemailer';

import type { Settings } from '../core/settings';

const SMTP_WAIT_MS = 30_000;

export interface Mailer {
  send: (recipient: string, message: Buffer) => Promise<void>;
}

export function smtpMailer({ smtpUrl, mailFrom }: Settings): Mailer {
  const transport = createTransport({ url: smtpUrl, connectionTimeout: SMTP_WAIT_MS, socketTimeout: SMTP_WAIT_MS });
  return {
    send: async (recipient, message) => {
      await transport.sendMail({ envelope: { from: mailFrom, to: recipient }, raw: message });
    },
  };
}
