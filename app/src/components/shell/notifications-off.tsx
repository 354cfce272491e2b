import { type ReactElement, useEffect, useState } from 'react';

import { Banner } from '@/components/common/banner';
import type { PermissionState } from '@/device/background';
import { useServices } from '@/hooks/use-services';
import { useTranslate } from '@/hooks/use-translate';

/** Says when alerts can't ring, and leads to where that is changed. */
export function NotificationsOff(): ReactElement | null {
  const t = useTranslate();
  const { connection, device } = useServices();
  const { notifier, otherApps } = device;
  const [permission, setPermission] = useState<PermissionState>('granted');

  useEffect(() => {
    const check = (): void => void notifier.permission().then(setPermission);
    check();
    return connection.onResume(check);
  }, [connection, notifier]);

  if (permission === 'granted') return null;
  const turnOn =
    permission === 'denied' ? otherApps.openSystemSettings : () => notifier.requestPermission().then(setPermission);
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
