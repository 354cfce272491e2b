import { createHmac } from 'node:crypto';
import ipaddr from 'ipaddr.js';

import { Problem, type ProblemCode } from '@berlina/domain/core/problem';

import { type Db, sql } from '../core/database';
import type { Settings } from '../core/settings';

export interface Store {
  db: Db;
  settings: Settings;
}

interface Limit {
  subject: string;
  most: number;
  minutes: number;
  refusal?: ProblemCode;
}

/** For values that are too few to survive a plain hash, such as codes and addresses. */
export function keyedHash({ secret }: Settings, value: string): Buffer {
  return createHmac('sha256', secret).update(value).digest();
}

/** One subscriber holds a whole IPv6 /64. */
function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

/** Those by network are loose, since a whole office shares one address. */
export const limits = {
  wrongPasswords: (email: string, ip: string) => [
    { subject: `password ${email} ${networkOf(ip)}`, most: 10, minutes: 15 },
    { subject: `password ${email}`, most: 40, minutes: 15 },
    { subject: `password ${networkOf(ip)}`, most: 300, minutes: 15 },
  ],
  // Whoever invites an address can set a password for it, and so could test guesses with sign-ins that never fail.
  newPasswords: (email: string) => [{ subject: `new password ${email}`, most: 10, minutes: 15 }],
  codesSent: (email: string, ip: string) => [
    { subject: `code ${email}`, most: 5, minutes: 60, refusal: 'too_many_codes' },
    { subject: `code ${networkOf(ip)}`, most: 100, minutes: 60, refusal: 'too_many_codes' },
  ],
  exports: (companyId: string) => [{ subject: `export ${companyId}`, most: 5, minutes: 15 }],
} satisfies Record<string, (...subjects: string[]) => Limit[]>;

/** Counts one attempt, and refuses it if that is one too many. */
export async function countAttempt({ db, settings }: Store, applying: Limit[]): Promise<void> {
  for (const { subject, most, minutes, refusal = 'too_many_requests' } of applying) {
    const { count } = await db.one<{ count: number }>(sql`
      insert into attempts as a (subject_hash, count, expires_at)
      values (${keyedHash(settings, subject)}, 1, now() + make_interval(mins => ${minutes}))
      on conflict (subject_hash) do update set
        count = case when a.expires_at > now() then a.count + 1 else 1 end,
        expires_at = case when a.expires_at > now() then a.expires_at else excluded.expires_at end
      returning count`);
    if (count > most) throw new Problem(refusal);
  }
}

async function refuseAtLimit({ db, settings }: Store, applying: Limit[]): Promise<void> {
  const hashes = applying.map(({ subject }) => keyedHash(settings, subject));
  const reached = await db.first(sql`
    select from unnest(${hashes}::bytea[], ${applying.map(({ most }) => most)}::int[]) as l (subject_hash, most)
    join attempts a using (subject_hash) where a.count >= l.most and a.expires_at > now()`);
  if (reached) throw new Problem('too_many_requests');
}

/** Gives what a guess matches. Only a guess that matches nothing is counted. */
export async function limitGuess<Match>(
  store: Store,
  applying: Limit[],
  findMatches: () => Promise<Match[]>,
): Promise<Match[]> {
  await refuseAtLimit(store, applying);
  const matches = await findMatches();
  // Looking again stops a right guess that passed the first look amid a burst of wrong ones.
  await (matches.length > 0 ? refuseAtLimit : countAttempt)(store, applying);
  return matches;
}
