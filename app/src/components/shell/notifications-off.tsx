import type { ReactElement } from 'react';

import { Banner } from '@/components/common/banner';
import { usePermission } from '@/hooks/use-permission';
import { useDevice } from '@/hooks/use-services';
import { useTranslate } from '@/hooks/use-translate';

/** Says when alerts can't ring, and leads to where that is changed. */
export function NotificationsOff(): ReactElement | null {
  const t = useTranslate();
  const { otherApps } = useDevice();
  const { state = 'granted', request } = usePermission('notifier');

  if (state === 'granted') return null;
  const turnOn = state === 'denied' ? otherApps.openSystemSettings : request;
  return (
    <Banner
      tone="gold"
      icon="bell-off-outline"
      title={t('alerts.off.title')}
      message={t(turnOn ? 'alerts.off.turnOn' : 'alerts.off.blocked')}
      onPress={turnOn ?? undefined}
    />
  );
}
