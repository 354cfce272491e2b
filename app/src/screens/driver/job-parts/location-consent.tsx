import type { ReactElement } from 'react';

import { Banner } from '@/components/common/banner';
import { askFirst } from '@/components/common/overlays';
import { usePermission } from '@/hooks/use-permission';
import { useServices } from '@/hooks/use-services';
import { useSignedIn } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';
import type { MyJob } from '@/offline/driver-view';
import { isTracked } from '@/runtime/tracking';

/** Gives a function that explains what the position is for, and only then lets the system ask. */
export function useAskForLocation(): () => Promise<void> {
  const t = useTranslate();
  const { device, preferences } = useServices();
  const { company } = useSignedIn();
  const { request } = usePermission('location');

  return async () => {
    if (!company.trackingEnabled || (await device.location.permission()) !== 'undetermined') return;
    preferences.choose({ locationExplained: true });
    const agreed = await askFirst({
      title: t('location.askTitle'),
      message: t('location.askMessage'),
      confirmLabel: t('location.continue'),
      cancelLabel: t('location.notNow'),
    });
    if (agreed) await request();
  };
}

/** On a started job whose position the office can't see. */
export function LocationNote({ job }: { job: MyJob }): ReactElement | null {
  const t = useTranslate();
  const { device } = useServices();
  const { company } = useSignedIn();
  const askForLocation = useAskForLocation();
  const { state: permission } = usePermission('location');

  if (!isTracked(job) || !company.trackingEnabled || (permission !== 'denied' && permission !== 'undetermined'))
    return null;
  const mend = permission === 'denied' ? device.otherApps.openSystemSettings : askForLocation;
  return (
    <Banner icon="map-marker-off-outline" message={t('location.off')} onPress={mend ? () => void mend() : undefined} />
  );
}
