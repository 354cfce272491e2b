import { signOut } from '@berlina/domain/accounts/endpoints';

import type { MemberStorage } from '@/offline/member-storage';
import { readOutbox } from '@/offline/outbox';

import type { Services } from './services';

const GOODBYE_MS = 3000;

async function endHere({ session, preferences }: Services): Promise<void> {
  await session.end();
  preferences.choose({ driving: false });
}

/** Signs out of this device, whether or not the server can be told. */
export async function leaveSession(services: Services): Promise<void> {
  await services.api.call(signOut, {}, { timeout: GOODBYE_MS }).catch(() => undefined);
  await endHere(services);
}

/** Once an account is deleted, nobody can ever send what it left on the device. */
export async function forgetAccount(services: Services, { unsent }: MemberStorage): Promise<void> {
  await endHere(services);
  const entries = await readOutbox(unsent);
  await Promise.all(entries.map(({ photo }) => photo && services.device.photos.remove(photo.name)));
  await unsent.remove(...(await unsent.names()));
}
