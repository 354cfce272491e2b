import type { Member, ProfileForm } from '@berlina/domain/accounts/schemas';
import type { TeamMember } from '@berlina/domain/accounts/team';
import { normalisePhone } from '@berlina/domain/core/phone';

import type { Caller } from '../core/access';
import { type Db, sql } from '../core/database';

/** A `Caller`, from `members m` joined to `companies c`. */
export const callerColumns = sql`
  m.id as member_id, c.id as company_id,
  json_build_object(
    'id', m.id, 'role', m.role, 'name', m.name, 'email', m.email, 'phone', m.phone, 'status', m.status
  ) as member,
  json_build_object(
    'id', c.id, 'name', c.name, 'vatNumber', c.vat_number, 'address', c.address, 'phone', c.phone,
    'country', c.country, 'timeZone', c.time_zone, 'currency', c.currency, 'language', c.language,
    'trackingEnabled', c.tracking_enabled
  ) as company`;

export const memberColumns = sql`id, role, name, email, phone, status`;

export function findCaller(db: Db, memberId: string): Promise<Caller> {
  return db.one(
    sql`select ${callerColumns} from members m join companies c on c.id = m.company_id where m.id = ${memberId}`,
  );
}

export function findMembershipsByEmail(
  db: Db,
  email: string,
  companyId?: string,
): Promise<(Caller & { passwordHash: string })[]> {
  return db.all(sql`
    select ${callerColumns}, m.password_hash
    from members m join companies c on c.id = m.company_id
    where m.email = ${email} and m.password_hash is not null and c.id = coalesce(${companyId}, c.id) order by c.name`);
}

export function findMembers(db: Db, companyId: string): Promise<TeamMember[]> {
  return db.all(sql`
    select ${memberColumns}, last_seen_at,
      case when status = 'invited' then coalesce((
        select case when mail.status = 'failed' then 'undelivered' else 'waiting' end
        from invites i left join outgoing_mail mail on mail.id = i.mail_id
        where i.member_id = m.id and i.expires_at > now() order by i.expires_at desc limit 1
      ), 'expired') end as invite
    from members m where company_id = ${companyId} and email is not null order by fold(name)`);
}

export function lockMember(tx: Db, companyId: string, id: string): Promise<Member> {
  return tx.one(sql`
    select ${memberColumns} from members
    where company_id = ${companyId} and id = ${id} and email is not null for no key update`);
}

export async function writeProfile(
  db: Db,
  { company }: Caller,
  id: string,
  { name, phone }: ProfileForm,
): Promise<void> {
  await db.run(sql`
    update members set name = ${name}, phone = ${normalisePhone(phone, company.country)}
    where company_id = ${company.id} and id = ${id}`);
}
