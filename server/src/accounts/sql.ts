import type { Member } from '@berlina/domain/accounts/schemas';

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

export function findMembershipsByEmail(db: Db, email: string): Promise<(Caller & { passwordHash: string })[]> {
  return db.all(sql`
    select ${callerColumns}, m.password_hash
    from members m join companies c on c.id = m.company_id
    where m.email = ${email} and m.password_hash is not null order by c.name`);
}

export function findMembers(db: Db, companyId: string): Promise<Member[]> {
  return db.all(
    sql`select id, role, name, email, phone, status from members where company_id = ${companyId} order by fold(name)`,
  );
}
