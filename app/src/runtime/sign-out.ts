import { signOut } from '@berlina/domain/accounts/endpoints';

import type { Services } from './services';

const GOODBYE_MS = 3000;

/** Signs out of this device, whether or not the server can be told. */
export async function leaveSession({ api, session, preferences }: Services): Promise<void> {
  await api.call(signOut, {}, { timeout: GOODBYE_MS }).catch(() => undefined);
  await session.end();
  preferences.choose({ driving: false });
}
