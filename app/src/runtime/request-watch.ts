import { QueryObserver } from '@tanstack/react-query';

import { createFormats } from '@berlina/domain/core/format';
import { getRequestSummary } from '@berlina/domain/requests/endpoints';
import { tripLine } from '@berlina/domain/requests/labels';
import { senderOf } from '@berlina/domain/requests/rules';
import type { RequestGlance } from '@berlina/domain/requests/schemas';

import { cacheKeyOf } from '@/api/cache';
import type { Unsubscribe } from '@/device/device';
import { translators } from '@/locales/translator';
import type { MemberStorage } from '@/offline/member-storage';

import type { Services } from './services';

const NOTIFIED = 'notified-requests';
const MAX_REMEMBERED = 100;

async function notifyOnce(unopened: RequestGlance[], services: Services, { cache }: MemberStorage): Promise<void> {
  const notified = (await cache.read<string[]>(NOTIFIED)) ?? [];
  const arrivals = unopened.filter(({ id }) => !notified.includes(id));
  const { membership } = services.session.getState();
  if (!membership || arrivals.length === 0) return;

  const { language } = services.preferences.getState();
  const t = translators[language];
  for (const request of arrivals) {
    await services.device.notifier.show({
      id: request.id,
      title: `${t(`requests.arrived.${request.kind}`)}: ${senderOf(request) ?? t('requests.unknownSender')}`,
      body: tripLine(request.parsed, createFormats(language, membership.company)),
      path: `/requests/${request.id}`,
    });
  }
  await cache.write(NOTIFIED, [...arrivals.map(({ id }) => id), ...notified].slice(0, MAX_REMEMBERED));
}

/** Tells an office member of each request that nobody has opened. It shares its reply with the tab's badge. */
export function watchRequests(services: Services, storage: MemberStorage): Unsubscribe {
  const { api, device, replies, session } = services;
  const isOffice = (): boolean => (session.getState().membership?.member.role ?? 'driver') !== 'driver';
  const summary = new QueryObserver(replies, {
    queryKey: cacheKeyOf(getRequestSummary, {}),
    queryFn: () => api.call(getRequestSummary, {}),
    enabled: isOffice,
  });

  let notifying = Promise.resolve();
  const stops = [
    summary.subscribe(({ data }) => {
      // If the notification fails, the badge still shows the request.
      if (data) notifying = notifying.then(() => notifyOnce(data.unopened, services, storage)).catch(() => undefined);
    }),
    device.background.onWake(async () => {
      if (isOffice()) await summary.refetch();
      await notifying;
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
