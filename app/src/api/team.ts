import { listMembers } from '@berlina/domain/accounts/endpoints';
import type { Member } from '@berlina/domain/accounts/schemas';

import { type Query, useReply } from './hooks';

export function useMembers(): Query<Member[]> {
  return useReply(listMembers, {}, { select: ({ items }) => items });
}
