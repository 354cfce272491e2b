import { getMembership, listMembers, signIn, signOut } from '@berlina/domain/accounts/endpoints';

import { announce } from '../core/live';
import { wholeList } from '../core/paging';
import type { Parts, Server } from '../core/parts';
import { endSession } from './sessions';
import { signInWith } from './sign-in';
import { findMembers } from './sql';

export function accountRoutes(server: Server, { db }: Parts): void {
  server.route({ ...signIn, handler: ({ body }) => signInWith(db, body) });

  server.route({
    ...signOut,
    handler: async ({ caller: { companyId, memberId }, sessionToken }) => {
      await endSession(db, sessionToken);
      await announce(db, { companyId, memberId, topics: ['team'] });
      return {};
    },
  });

  server.route({ ...getMembership, handler: ({ caller }) => caller });

  server.route({ ...listMembers, handler: async ({ caller }) => wholeList(await findMembers(db, caller.companyId)) });
}
