import { setTimeout as wait } from 'node:timers/promises';

import type { PasswordReset, Session } from '@berlina/domain/accounts/schemas';
import type { Language } from '@berlina/domain/core/language';

import { announce } from '../core/live';
import type { Parts } from '../core/parts';
import { queueMail } from '../mail/queue-mail';
import { countAttempt, limits } from './attempts';
import { issueCode, redeemCode } from './codes';
import { codeLetter } from './letters';
import { setPassword } from './passwords';
import { sessionFor } from './sessions';
import { soleMembership } from './sign-in';
import { findMembershipsByEmail } from './sql';

/** Longer than composing a mail takes, so that the reply's delay doesn't tell whether there was one. */
const REPLY_AFTER_MS = 250;

const subjectOf = (email: string): string => `reset ${email}`;

/** An unknown address is counted and given a code like any other. Only the mail is left out. */
export async function mailResetCode(parts: Parts, email: string, language: Language, ip: string): Promise<void> {
  const { db, settings } = parts;
  await countAttempt(parts, limits.codesSent(email, ip));
  const delay = wait(REPLY_AFTER_MS);
  await db.transaction(async (tx) => {
    const code = await issueCode({ db: tx, settings }, subjectOf(email));
    const memberships = await findMembershipsByEmail(tx, email);
    if (memberships.length === 0) return;
    await queueMail(tx, settings, { ...codeLetter('reset', language, code), companyId: null, to: email });
  });
  await delay;
}

export function resetPasswordWith(parts: Parts, { email, code, password, companyId }: PasswordReset): Promise<Session> {
  return redeemCode(parts, subjectOf(email), code, async (tx) => {
    const caller = soleMembership(await findMembershipsByEmail(tx, email, companyId));
    await setPassword({ tx, caller, settings: parts.settings }, password);
    await announce(tx, { companyId: caller.companyId, memberId: caller.memberId, topics: ['team'] });
    return sessionFor(tx, caller);
  });
}
