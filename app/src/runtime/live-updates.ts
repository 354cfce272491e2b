import { getMembership } from '@berlina/domain/accounts/endpoints';
import type { Topic } from '@berlina/domain/core/endpoint';

import { refetchTopics } from '@/api/cache';
import type { Unsubscribe } from '@/device/device';

import type { Services } from './services';

/** Listens for the company's changes, and catches up on those missed while away. */
export function keepRepliesFresh({ api, connection, device, replies, session }: Services): Unsubscribe {
  let membershipEtag: string | undefined;
  async function fetchMembership(): Promise<void> {
    const changed = await api.callIfChanged(getMembership, {}, membershipEtag);
    if (!changed) return;
    membershipEtag = changed.etag;
    await session.update(changed.reply);
  }
  // A failure has already told the connection or the session all there is to know.
  const checkMembership = (): void => void fetchMembership().catch(() => undefined);

  const refetch = (topics: readonly Topic[]): void => {
    if (getMembership.config.topics.some((shown) => topics.includes(shown))) checkMembership();
    void refetchTopics(replies, topics);
  };

  const listen = async (): Promise<void> => {
    const token = await session.token().catch(() => null);
    if (token) device.push.register(token);
  };

  void listen();
  checkMembership();
  const stops = [
    device.push.onChange(refetch),
    device.push.unregister,
    connection.watch(checkMembership),
    // Sockets die silently in the background. Registering again replaces a dead one, and has everything fetched again.
    connection.onResume(listen),
  ];
  return () => stops.forEach((stop) => stop());
}
