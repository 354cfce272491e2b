import { needsSending } from '@/offline/outbox';

import { useDriverState } from './use-my-jobs';

export function useUnsentCount(): number {
  return useDriverState('entries').filter(needsSending).length;
}
