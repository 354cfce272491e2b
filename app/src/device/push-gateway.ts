import type { Topic } from '@berlina/domain/core/endpoint';
import type { PushAlert } from '@berlina/domain/core/live';

import type { Unsubscribe } from './device';

export interface PushGateway {
  /** Starts listening as the member whose session token this is, and reconnects until `unregister`. */
  register: (token: string) => void;
  unregister: () => void;
  onAlert: (handler: (alert: PushAlert) => void) => Unsubscribe;
  /** What to fetch again. After `register`, a gap in the connection or the end of the session, that is every topic. */
  onChange: (handler: (topics: readonly Topic[]) => void) => Unsubscribe;
}
