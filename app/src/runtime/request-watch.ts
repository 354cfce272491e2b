import type { Unsubscribe } from '@/device/device';
import type { MemberStorage } from '@/offline/member-storage';

import type { Services } from './services';

export function watchRequests(_services: Services, _storage: MemberStorage): Unsubscribe {
  return () => undefined;
}
