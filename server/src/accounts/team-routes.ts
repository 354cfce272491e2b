import { listMembers } from '@berlina/domain/accounts/endpoints';
import {
  acceptInvite,
  createInviteLink,
  inviteMember,
  previewInvite,
  resendInvite,
  revokeInvite,
} from '@berlina/domain/accounts/invites';
import { disableMember, enableMember, listUpcomingJobs, updateMember } from '@berlina/domain/accounts/team';

import { wholeList } from '../core/paging';
import type { Parts, Server } from '../core/parts';
import { acknowledge, doWork } from '../core/work';
import { findInvited, invite, inviteAgain, joinByInvite, shareableLink, withdrawInvite } from './invites';
import { findMembers } from './sql';
import { editMember, removeAccess, restoreAccess } from './team';
import { findUpcomingJobs } from './upcoming-jobs';

export function teamRoutes(server: Server, parts: Parts): void {
  const { db } = parts;

  server.route({ ...listMembers, handler: async ({ caller }) => wholeList(await findMembers(db, caller.companyId)) });

  server.route({
    ...updateMember,
    handler: ({ caller, params, body }) => acknowledge(parts, caller, (work) => editMember(work, params.id, body)),
  });

  server.route({
    ...listUpcomingJobs,
    handler: async ({ caller, params }) => wholeList(await findUpcomingJobs(db, caller, params.id)),
  });

  server.route({
    ...disableMember,
    handler: ({ caller, params, body }) =>
      acknowledge(parts, caller, (work) => removeAccess(work, params.id, body.unassignJobs)),
  });

  server.route({
    ...enableMember,
    handler: ({ caller, params }) => acknowledge(parts, caller, (work) => restoreAccess(work, params.id)),
  });
}

export function inviteRoutes(server: Server, parts: Parts): void {
  server.route({ ...inviteMember, handler: ({ caller, body }) => doWork(parts, caller, (work) => invite(work, body)) });

  server.route({
    ...resendInvite,
    handler: ({ caller, params }) => acknowledge(parts, caller, (work) => inviteAgain(work, params.id)),
  });

  server.route({
    ...createInviteLink,
    handler: ({ caller, params }) =>
      doWork(parts, caller, async (work) => ({ url: await shareableLink(work, params.id) })),
  });

  server.route({
    ...revokeInvite,
    handler: ({ caller, params }) => acknowledge(parts, caller, (work) => withdrawInvite(work, params.id)),
  });

  server.route({
    ...previewInvite,
    handler: async ({ body }) => {
      const { member, company } = await findInvited(parts.db, body.token);
      return { ...member, companyName: company.name };
    },
  });

  server.route({ ...acceptInvite, handler: ({ body }) => joinByInvite(parts, body.token, body.password) });
}
