import { businessDomainOf } from '../../business-domain';
import { pattern } from '../patterns';
import { FROM_HEADER, MACHINE_SENDER } from '../vocabulary/mail';
import type { Line } from './lines';
import { type Author, authorFrom, emailIn } from './sections';

const MACHINE = pattern`^${MACHINE_SENDER}\b`;
const EMAIL_LABEL = pattern`^[^a-z]{0,5}(?:(?:your|customer|indirizzo|la tua) )?e-?mail\b`;
const SENDER_LABEL = pattern`^${FROM_HEADER} ?:.{1,200}@`;
const NAMED_MAILBOX = /^[a-z][a-z' -]{3,60} <[^ <>]{1,64}@[^ <>]{1,100}>$/;

/** One of the company's addresses, or a colleague's at the company's own domain. */
export function isOwn({ email }: Author, ownAddresses: string[]): boolean {
  if (!email) return false;
  const domain = businessDomainOf(email);
  return ownAddresses
    .map((own) => own.toLowerCase())
    .some((own) => own === email || (domain !== null && businessDomainOf(own) === domain));
}

export function isMachine({ email }: Author): boolean {
  return MACHINE.test(email ?? '');
}

/** Whoever filled in a form, for a notification that has no Reply-To or no name in it. */
export function formAuthor(lines: Line[]): Author | undefined {
  const sender = lines.find((line) => SENDER_LABEL.test(line.folded))?.text;
  if (sender) return authorFrom(sender.slice(sender.indexOf(':') + 1));
  const mailbox = lines.find((line) => NAMED_MAILBOX.test(line.folded));
  if (mailbox) return authorFrom(mailbox.text);
  const index = lines.findIndex((line) => EMAIL_LABEL.test(line.folded));
  const email =
    index < 0
      ? null
      : emailIn(
          lines
            .slice(index, index + 3)
            .map((line) => line.text)
            .join(' '),
        );
  return email ? { name: null, email } : undefined;
}
