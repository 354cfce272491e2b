import { useQuery } from '@tanstack/react-query';

import { listMembers } from '@berlina/domain/accounts/endpoints';
import { type Invitation, previewInvite } from '@berlina/domain/accounts/invites';
import type { TeamMember } from '@berlina/domain/accounts/team';

import { useServices } from '@/hooks/use-services';

import { itemsOf, type Query, useReply } from './hooks';

export function useMembers(): Query<TeamMember[]> {
  return useReply(listMembers, {}, { select: itemsOf });
}

/** Whoever can be put on a job, drivers first. */
export function useAssignableMembers(): TeamMember[] {
  const { data: members = [] } = useMembers();
  return members
    .filter(({ status }) => status !== 'disabled')
    .sort((a, b) => Number(b.role === 'driver') - Number(a.role === 'driver'));
}

export function useInvitation(token: string): Query<Invitation> {
  const { api } = useServices();
  // The token travels in the body, which `useReply` leaves out of its key.
  return useQuery({
    queryKey: [previewInvite.url, token],
    queryFn: () => api.call(previewInvite, { body: { token } }),
  });
}
