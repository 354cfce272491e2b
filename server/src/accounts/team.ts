import type { Member, Role } from '@berlina/domain/accounts/schemas';
import { type MemberForm, rolesManagedBy } from '@berlina/domain/accounts/team';
import { Problem } from '@berlina/domain/core/problem';

import type { Caller } from '../core/access';
import { type Sql, sql } from '../core/database';
import type { Work } from '../core/work';
import { endSessionsOf } from './sessions';
import { lockMember, writeProfile } from './sql';
import { unassignUpcomingJobs } from './upcoming-jobs';

export function mustManage({ member }: Caller, role: Role): void {
  if (!rolesManagedBy(member.role).includes(role)) throw new Problem('access_denied');
}

export async function lockManagedMember({ tx, caller }: Work, id: string): Promise<Member> {
  const member = await lockMember(tx, caller.companyId, id);
  mustManage(caller, member.role);
  return member;
}

function mustHaveJoined({ status }: Member): void {
  if (status === 'invited') throw new Problem('member_not_joined');
}

/** Changes a member's standing, unless that would leave the company without an owner. */
async function changeStanding({ tx, caller: { companyId } }: Work, id: string, changes: Sql): Promise<void> {
  await tx.run(sql`update members set ${changes} where company_id = ${companyId} and id = ${id}`);
  // Two owners who remove each other take turns here, so that the second sees what the first did.
  await tx.run(sql`select pg_advisory_xact_lock(hashtext('owners'), hashtext(${companyId}))`);
  const owner = await tx.first(
    sql`select from members where company_id = ${companyId} and role = 'owner' and status = 'active'`,
  );
  if (!owner) throw new Problem('last_owner');
}

export async function editMember(work: Work, id: string, form: MemberForm): Promise<void> {
  const member = await lockManagedMember(work, id);
  await writeProfile(work.tx, work.caller, id, form);
  if (form.role === member.role) return;

  mustManage(work.caller, form.role);
  // A driver's link may be in the office's hands, so it must never come to open a higher role.
  mustHaveJoined(member);
  await changeStanding(work, id, sql`role = ${form.role}`);
}

/** Their sessions stay, so that their app hears "access removed" and not just "signed out". */
export async function removeAccess(work: Work, id: string, unassignJobs: boolean): Promise<void> {
  mustHaveJoined(await lockManagedMember(work, id));
  if (unassignJobs) await unassignUpcomingJobs(work, id);
  await changeStanding(work, id, sql`status = 'disabled'`);
  // They can't open anything now, so a job that is no longer theirs would stay "Not seen yet" for good.
  await work.tx.run(sql`
    delete from notifications n where company_id = ${work.caller.companyId} and member_id = ${id} and read_at is null
      and not exists (select from jobs where id = n.job_id and driver_id = ${id} and status in ('assigned', 'started'))`);
}

export async function restoreAccess(work: Work, id: string): Promise<void> {
  const member = await lockManagedMember(work, id);
  mustHaveJoined(member);
  if (member.status === 'active') return;
  // A lost phone may be why they were disabled.
  await endSessionsOf(work.tx, id);
  await changeStanding(work, id, sql`status = 'active'`);
}

/** Leaves only the name, which the company's jobs and their history still show. */
export async function eraseMember(work: Work, id: string): Promise<void> {
  const { tx, caller } = work;
  await unassignUpcomingJobs(work, id);
  // The rows stay, since they count towards the daily limit.
  await tx.run(sql`
    update outgoing_mail mail set recipient = m.name from members m
    where mail.company_id = ${caller.companyId} and m.id = ${id} and mail.recipient = m.email and mail.status <> 'queued'`);
  await changeStanding(
    work,
    id,
    sql`status = 'disabled', email = null, phone = null, password_hash = null, language = null, last_seen_at = null`,
  );
  await endSessionsOf(tx, id);
  const isTheirs = sql`company_id = ${caller.companyId} and member_id = ${id}`;
  await tx.run(sql`delete from invites where ${isTheirs}`);
  await tx.run(sql`delete from notifications where ${isTheirs}`);
  await tx.run(sql`delete from location_pings where ${isTheirs}`);
}
