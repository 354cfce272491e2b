import type { Credentials, Session } from '@berlina/domain/accounts/schemas';
import { Problem } from '@berlina/domain/core/problem';

import type { Caller } from '../core/access';
import type { Store } from './attempts';
import { membershipsOpenedBy } from './passwords';
import { sessionFor } from './sessions';

/** The one active membership among those that someone has proved to be theirs. With several, they are asked which. */
export function soleMembership(proven: Caller[]): Caller {
  const [chosen, ...others] = proven.filter(({ member }) => member.status === 'active');
  if (!chosen) throw new Problem('access_removed');
  if (others.length > 0) {
    const companies = [chosen, ...others].map(({ company: { id, name } }) => ({ id, name }));
    throw new Problem('company_choice_needed', { details: { companies } });
  }
  return chosen;
}

export async function signInWith(store: Store, credentials: Credentials, ip: string): Promise<Session> {
  const opened = await membershipsOpenedBy(store, { ...credentials, ip });
  if (opened.length === 0) throw new Problem('wrong_credentials');
  return sessionFor(store.db, soleMembership(opened));
}
