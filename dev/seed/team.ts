import { inviteMember } from '@berlina/domain/accounts/invites';
import { dayIn } from '@berlina/domain/core/time';
import { openSession } from '@berlina/server/accounts/sessions';
import type { Db } from '@berlina/server/core/database';

import { demoLogins } from '../logins';
import { type ApiCaller, apiCaller } from '../server/api-caller';
import { seedCompany, type SeededMember, seedMember } from './accounts';

export const DEMO_ZONE = 'Europe/Rome';

export interface SeedTarget {
  url: string;
  db: Db;
}

export type DemoMember = ApiCaller & { id: string };

export interface DemoTeam {
  db: Db;
  companyId: string;
  today: string;
  owner: DemoMember;
  drivers: DemoMember[];
}

export async function seedTeam({ url, db }: SeedTarget): Promise<DemoTeam> {
  const emptyCompanyId = await seedCompany(db, {
    name: 'Noleggi Navigli S.r.l.',
    vatNumber: '09876543217',
    address: 'Via Vigevano 18, 20144 Milano MI',
  });
  await seedMember(db, emptyCompanyId, { role: 'owner', name: 'Andrea Sala', email: demoLogins.emptyCompany });

  const companyId = await seedCompany(db);
  const join = async (member: SeededMember): Promise<DemoMember> => {
    const caller = await seedMember(db, companyId, member);
    return { id: caller.memberId, ...apiCaller(url, await openSession(db, caller)) };
  };

  const owner = await join({ role: 'owner', name: 'Giulia Bianchi', email: demoLogins.owner, phone: '+393355550101' });
  await join({ role: 'office', name: 'Davide Ferrari', email: demoLogins.office, phone: '+393355550102' });
  await join({ role: 'driver', name: 'Pietro Galli', email: demoLogins.disabled, status: 'disabled' });
  const drivers = [
    await join({ role: 'driver', name: 'Marco Conti', email: demoLogins.driver, phone: '+393355550142' }),
    await join({ role: 'driver', name: 'Sara Villa', email: demoLogins.secondDriver, phone: '+393355550143' }),
    await join({ role: 'driver', name: 'Luca Greco', email: 'luca.greco@example.test', phone: '+393355550144' }),
    await join({ role: 'driver', name: 'Amir Daoud', email: 'amir.daoud@example.test', phone: '+393355550145' }),
  ];
  await owner.call(inviteMember, {
    body: { role: 'driver', name: 'Chiara Moretti', email: 'chiara.moretti@example.test', phone: '+393355550146' },
  });
  return { db, companyId, today: dayIn(DEMO_ZONE), owner, drivers };
}
