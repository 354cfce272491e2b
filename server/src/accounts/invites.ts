import type { InviteForm } from '@berlina/domain/accounts/invites';
import type { Member, Session } from '@berlina/domain/accounts/schemas';
import { normalisePhone } from '@berlina/domain/core/phone';
import { Problem } from '@berlina/domain/core/problem';

import type { Caller } from '../core/access';
import { type Db, sql } from '../core/database';
import { announce } from '../core/live';
import type { Parts } from '../core/parts';
import { hashToken, randomToken } from '../core/secrets';
import type { Work } from '../core/work';
import { queueMail } from '../mail/queue-mail';
import { inviteLetter } from './letters';
import { setPassword } from './passwords';
import { sessionFor } from './sessions';
import { callerColumns, findCaller, memberColumns } from './sql';
import { eraseMember, lockManagedMember, mustManage } from './team';

async function issueLink({ tx, caller, settings }: Work, member: Member, way: 'mailed' | 'shared'): Promise<string> {
  const { companyId } = caller;
  const token = randomToken();
  const url = `${settings.publicUrl}/invite/${token}`;
  const mail = { ...inviteLetter(caller, member, url), companyId, to: member.email };
  const mailId = way === 'mailed' ? await queueMail(tx, settings, mail) : null;
  await tx.run(sql`
    insert into invites (token_hash, company_id, member_id, mail_id)
    values (${hashToken(token)}, ${companyId}, ${member.id}, ${mailId})`);
  return url;
}

async function lockInvitedMember(work: Work, id: string): Promise<Member> {
  const member = await lockManagedMember(work, id);
  if (member.status !== 'invited') throw new Problem('member_already_joined');
  return member;
}

export async function invite(work: Work, { role, name, email, phone }: InviteForm): Promise<Member> {
  const { company } = work.caller;
  mustManage(work.caller, role);
  const member = await work.tx.first<Member>(sql`
    insert into members (company_id, role, name, email, phone, status)
    values (${company.id}, ${role}, ${name}, ${email}, ${normalisePhone(phone, company.country)}, 'invited')
    on conflict (email, company_id) do nothing returning ${memberColumns}`);
  if (!member) throw new Problem('member_exists', { field: 'email' });
  await issueLink(work, member, 'mailed');
  return member;
}

export async function inviteAgain(work: Work, id: string): Promise<void> {
  await issueLink(work, await lockInvitedMember(work, id), 'mailed');
}

/** For drivers only: a link that opens the office goes to its holder's mailbox and nowhere else. */
export async function shareableLink(work: Work, id: string): Promise<string> {
  const member = await lockInvitedMember(work, id);
  if (member.role !== 'driver') throw new Problem('access_denied');
  return issueLink(work, member, 'shared');
}

export async function withdrawInvite(work: Work, id: string): Promise<void> {
  await lockInvitedMember(work, id);
  await eraseMember(work, id);
}

/** Whom a working link is for. In a transaction it holds their row, so that a link can't be accepted twice. */
export async function findInvited(db: Db, token: string): Promise<Caller> {
  const found = await db.first<Caller & { isExpired: boolean }>(sql`
    select ${callerColumns}, i.expires_at <= now() as is_expired
    from invites i join members m on m.id = i.member_id join companies c on c.id = i.company_id
    where i.token_hash = ${hashToken(token)} and m.email is not null for no key update of m`);
  if (!found) throw new Problem('invite_unknown');
  if (found.member.status !== 'invited') throw new Problem('invite_used');
  if (found.isExpired) throw new Problem('invite_expired');
  return found;
}

export function joinByInvite({ db, settings }: Parts, token: string, password: string): Promise<Session> {
  return db.transaction(async (tx) => {
    const caller = await findInvited(tx, token);
    await setPassword({ tx, caller, settings }, password);
    await tx.run(sql`update members set status = 'active' where id = ${caller.memberId}`);
    await announce(tx, { companyId: caller.companyId, topics: ['team'] });
    return sessionFor(tx, await findCaller(tx, caller.memberId));
  });
}
