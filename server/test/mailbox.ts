import { setTimeout as wait } from 'node:timers/promises';

import type { MailCatcher } from '@berlina/dev/server/mail-catcher';

/** Waits for an address's nth mail, and gives it with the code or invite link that it holds. */
export async function readMail(catcher: MailCatcher, address: string, nth = 1) {
  let mail;
  while (!(mail = catcher.sentTo(address)[nth - 1])) await wait(20, undefined, { ref: false });
  const { text = '' } = mail;
  const [link, token] = /\S+\/invite\/(\S+)/.exec(text) ?? [];
  return { ...mail, link, token, code: /^\d{6}$/m.exec(text)?.[0] };
}
