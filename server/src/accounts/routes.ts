import {
  changePassword,
  deleteAccount,
  getMembership,
  requestResetCode,
  resetPassword,
  signIn,
  signOut,
  updateProfile,
} from '@berlina/domain/accounts/endpoints';
import { languageFrom } from '@berlina/domain/core/language';

import { announce } from '../core/live';
import type { Parts, Server } from '../core/parts';
import { acknowledge } from '../core/work';
import { companyRoutes } from './company-routes';
import { checkOwnPassword, setPassword } from './passwords';
import { mailResetCode, resetPasswordWith } from './reset-password';
import { endSession } from './sessions';
import { signInWith } from './sign-in';
import { findCaller, writeProfile } from './sql';
import { eraseMember } from './team';
import { inviteRoutes, teamRoutes } from './team-routes';

function sessionRoutes(server: Server, parts: Parts): void {
  server.route({ ...signIn, handler: ({ body, ip }) => signInWith(parts, body, ip) });

  server.route({
    ...signOut,
    handler: async ({ caller: { companyId, memberId }, sessionToken }) => {
      await endSession(parts.db, sessionToken);
      await announce(parts.db, { companyId, memberId, topics: ['team'] });
      return {};
    },
  });

  server.route({
    ...requestResetCode,
    handler: async ({ body, headers, ip }) => {
      await mailResetCode(parts, body.email, languageFrom(headers['accept-language']), ip);
      return {};
    },
  });

  server.route({ ...resetPassword, handler: ({ body }) => resetPasswordWith(parts, body) });
}

function ownAccountRoutes(server: Server, parts: Parts): void {
  server.route({ ...getMembership, handler: ({ caller }) => caller });

  server.route({
    ...updateProfile,
    handler: async ({ caller, body }) => {
      await writeProfile(parts.db, caller, caller.memberId, body);
      return findCaller(parts.db, caller.memberId);
    },
  });

  server.route({
    ...changePassword,
    handler: async (request) => {
      await checkOwnPassword(parts, request);
      return acknowledge(parts, request.caller, (work) =>
        setPassword(work, request.body.newPassword, request.sessionToken),
      );
    },
  });

  server.route({
    ...deleteAccount,
    handler: async (request) => {
      await checkOwnPassword(parts, request);
      return acknowledge(parts, request.caller, (work) => eraseMember(work, request.caller.memberId));
    },
  });
}

export function accountRoutes(server: Server, parts: Parts): void {
  sessionRoutes(server, parts);
  ownAccountRoutes(server, parts);
  teamRoutes(server, parts);
  inviteRoutes(server, parts);
  companyRoutes(server, parts);
}
