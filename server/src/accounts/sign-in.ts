import type { Credentials, Session } from '@berlina/domain/accounts/schemas';
import { Problem } from '@berlina/domain/core/problem';

import type { Db } from '../core/database';
import { hashPassword, verifyPassword } from './passwords';
import { openSession } from './sessions';
import { findMembershipsByEmail } from './sql';

export async function signInWith(db: Db, { email, password, companyId }: Credentials): Promise<Session> {
  const memberships = await findMembershipsByEmail(db, email);
  // An unknown address takes as long as a wrong password.
  if (memberships.length === 0) await hashPassword(password);

  const verdicts = await Promise.all(memberships.map(({ passwordHash }) => verifyPassword(passwordHash, password)));
  const matching = memberships.filter(
    (found, index) => verdicts[index] && (!companyId || found.companyId === companyId),
  );
  if (matching.length === 0) throw new Problem('wrong_credentials');

  const [chosen, ...others] = matching.filter(({ member }) => member.status === 'active');
  if (!chosen) throw new Problem('access_removed');
  if (others.length > 0) {
    const companies = [chosen, ...others].map(({ company: { id, name } }) => ({ id, name }));
    throw new Problem('company_choice_needed', { details: { companies } });
  }
  return { token: await openSession(db, chosen), member: chosen.member, company: chosen.company };
}
