// The library's defaults are argon2id with OWASP's parameters.
import { hash, verify } from '@node-rs/argon2';

import { Problem } from '@berlina/domain/core/problem';

import type { Caller } from '../core/access';
import { sql } from '../core/database';
import type { Work } from '../core/work';
import { countAttempt, limitGuess, limits, type Store } from './attempts';
import { endSessionsOf } from './sessions';
import { findMembershipsByEmail } from './sql';

export { hash as hashPassword };

interface Guess {
  email: string;
  password: string;
  companyId?: string;
  ip: string;
}

/** The memberships of an address that this password opens. */
export function membershipsOpenedBy(store: Store, { email, password, companyId, ip }: Guess): Promise<Caller[]> {
  return limitGuess(store, limits.wrongPasswords(email, ip), async () => {
    const memberships = await findMembershipsByEmail(store.db, email, companyId);
    // An unknown address takes as long as a wrong password.
    if (memberships.length === 0) await hash(password);
    const verdicts = await Promise.all(memberships.map(({ passwordHash }) => verify(passwordHash, password)));
    return memberships.filter((_, index) => verdicts[index]);
  });
}

interface ProvenRequest {
  caller: Caller;
  ip: string;
  body: { password: string };
}

export async function checkOwnPassword(store: Store, { caller, ip, body }: ProvenRequest): Promise<void> {
  const guess = { email: caller.member.email, password: body.password, companyId: caller.companyId, ip };
  const opened = await membershipsOpenedBy(store, guess);
  if (opened.length === 0) throw new Problem('password_incorrect', { field: 'password' });
}

/** Also ends the member's sessions, except the one with `keptToken`. */
export async function setPassword({ tx, caller, settings }: Work, password: string, keptToken?: string): Promise<void> {
  await countAttempt({ db: tx, settings }, limits.newPasswords(caller.member.email));
  await tx.run(sql`update members set password_hash = ${await hash(password)} where id = ${caller.memberId}`);
  await endSessionsOf(tx, caller.memberId, keptToken);
}
