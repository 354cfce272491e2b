import type { Membership, Role } from '@berlina/domain/accounts/schemas';
import type { Access, Topic } from '@berlina/domain/core/endpoint';
import { languageFrom } from '@berlina/domain/core/language';
import { Problem } from '@berlina/domain/core/problem';

import { callerOf } from '../accounts/sessions';
import type { Parts, Server } from './parts';

export interface Caller extends Membership {
  memberId: string;
  companyId: string;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
    topics?: readonly Topic[];
  }
  interface FastifyRequest {
    /** Set on every route that isn't public. */
    caller: Caller;
    sessionToken: string;
  }
}

const admittedRoles: Record<Exclude<Access, 'public'>, Role[]> = {
  member: ['owner', 'office', 'driver'],
  office: ['owner', 'office'],
  owner: ['owner'],
};

export function guardAccess(server: Server, { db }: Parts): void {
  server.decorateRequest('caller');
  server.decorateRequest('sessionToken', '');

  // Before parsing, so that a stranger's upload is never read.
  server.addHook('preParsing', async (request, reply) => {
    // The app keeps what it needs itself, and erases that on sign-out. An HTTP cache would outlive it.
    reply.header('cache-control', 'no-store');
    const { access = 'owner' } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;

    const { authorization = '', 'accept-language': accepted } = request.headers;
    request.sessionToken = authorization.replace(/^Bearer /i, '');
    request.caller = await callerOf(db, request.sessionToken, accepted ? languageFrom(accepted) : null);
    if (!admittedRoles[access].includes(request.caller.member.role)) throw new Problem('access_denied');
  });
}
