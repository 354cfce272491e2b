import { setTimeout as wait } from 'node:timers/promises';

import type { MailCatcher } from '@berlina/dev/server/mail-catcher';

/** Waits for an address's nth mail, and gives it with the code or invite link that it holds. */
export async function readMail(catcher: MailCatcher, address: string, nth = 1) {
  while (catcher.sentTo(address).length < nth) await wait(20, undefined, { ref: false });
  const mail = catcher.sentTo(address)[nth - 1];
  const [link, token] = /\S+\/invite\/(\S+)/.exec(mail.text) ?? [];
  return { ...mail, link, token, code: /^\d{6}$/m.exec(mail.text)?.[0] };
}
