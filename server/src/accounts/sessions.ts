import type { Session } from '@berlina/domain/accounts/schemas';
import type { Language } from '@berlina/domain/core/language';
import { Problem } from '@berlina/domain/core/problem';

import type { Caller } from '../core/access';
import { type Db, sql } from '../core/database';
import { hashToken, randomToken } from '../core/secrets';
import { callerColumns } from './sql';

const freshExpiry = sql`now() + interval '60 days'`;

export async function openSession(
  db: Db,
  { companyId, memberId }: Pick<Caller, 'companyId' | 'memberId'>,
): Promise<string> {
  const token = randomToken();
  await db.run(sql`
    insert into sessions (token_hash, company_id, member_id, expires_at)
    values (${hashToken(token)}, ${companyId}, ${memberId}, ${freshExpiry})`);
  return token;
}

export async function sessionFor(db: Db, caller: Caller): Promise<Session> {
  return { token: await openSession(db, caller), member: caller.member, company: caller.company };
}

export async function endSessionsOf(db: Db, memberId: string, keptToken = ''): Promise<void> {
  await db.run(sql`delete from sessions where member_id = ${memberId} and token_hash <> ${hashToken(keptToken)}`);
}

export async function endSession(db: Db, token: string): Promise<void> {
  await db.run(sql`delete from sessions where token_hash = ${hashToken(token)}`);
}

/** Who holds this token. Using a session renews it, with at most one write in five minutes. */
export async function callerOf(db: Db, token: string, language: Language | null = null): Promise<Caller> {
  const tokenHash = hashToken(token);
  const found = await db.first<Caller & { renewalDue: boolean }>(sql`
    select ${callerColumns},
      m.last_seen_at is null or s.expires_at < ${freshExpiry} - interval '5 minutes' as renewal_due
    from sessions s join members m on m.id = s.member_id join companies c on c.id = s.company_id
    where s.token_hash = ${tokenHash} and s.expires_at > now()`);
  if (!found) throw new Problem('signed_out');

  const { renewalDue, ...caller } = found;
  if (caller.member.status !== 'active') throw new Problem('access_removed');
  if (renewalDue) {
    await db.run(sql`
      with renewed as (update sessions set expires_at = ${freshExpiry} where token_hash = ${tokenHash})
      update members set last_seen_at = now(), language = coalesce(${language}, language) where id = ${caller.memberId}`);
  }
  return caller;
}
