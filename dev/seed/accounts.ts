import type { Company, Member } from '@berlina/domain/accounts/schemas';
import { hashPassword } from '@berlina/server/accounts/passwords';
import { callerColumns } from '@berlina/server/accounts/sql';
import type { Caller } from '@berlina/server/core/access';
import { type Db, sql } from '@berlina/server/core/database';

import { DEMO_PASSWORD } from '../logins';

const passwordHash = hashPassword(DEMO_PASSWORD);

export async function seedCompany(db: Db, details: Partial<Company> = {}): Promise<string> {
  const {
    name = 'Autoservizi Brera S.r.l.',
    vatNumber = '01234567897',
    address = 'Via Solferino 12, 20121 Milano MI',
    phone = '+390255501200',
    country = 'IT',
    timeZone = 'Europe/Rome',
    currency = 'EUR',
    language = 'en',
  } = details;
  const { id } = await db.one<{ id: string }>(sql`
    insert into companies (name, vat_number, address, phone, country, time_zone, currency, language)
    values (${name}, ${vatNumber}, ${address}, ${phone}, ${country}, ${timeZone}, ${currency}, ${language})
    returning id`);
  return id;
}

export type SeededMember = Pick<Member, 'role' | 'name' | 'email'> & Partial<Member>;

export async function seedMember(db: Db, companyId: string, member: SeededMember): Promise<Caller> {
  const { role, name, email, phone = null, status = 'active' } = member;
  return db.one(sql`
    with m as (
      insert into members (company_id, role, name, email, phone, status, password_hash)
      values (${companyId}, ${role}, ${name}, ${email}, ${phone}, ${status}, ${status === 'invited' ? null : await passwordHash})
      returning *
    )
    select ${callerColumns} from m join companies c on c.id = m.company_id`);
}
