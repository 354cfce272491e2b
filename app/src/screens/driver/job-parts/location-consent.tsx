import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';

import { Banner } from '@/components/common/banner';
import { askFirst } from '@/components/common/overlays';
import { useServices } from '@/hooks/use-services';
import { useSignedIn } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';
import type { MyJob } from '@/offline/driver-view';
import { isTracked } from '@/runtime/tracking';

const PERMISSION_KEY = ['location permission'];

/** Gives a function that explains what the position is for, and only then lets the system ask. */
export function useAskForLocation(): () => Promise<void> {
  const t = useTranslate();
  const { device, replies, preferences } = useServices();
  const { tracking, company } = useSignedIn();

  return async () => {
    if (!company.trackingEnabled || (await device.location.permission()) !== 'undetermined') return;
    preferences.choose({ locationExplained: true });
    const agreed = await askFirst({
      title: t('location.askTitle'),
      message: t('location.askMessage'),
      confirmLabel: t('location.continue'),
      cancelLabel: t('location.notNow'),
    });
    if (!agreed) return;
    replies.setQueryData(PERMISSION_KEY, await device.location.requestPermission());
    await tracking.resume();
  };
}

/** On a started job whose position the office can't see. */
export function LocationNote({ job }: { job: MyJob }): ReactElement | null {
  const t = useTranslate();
  const { device, connection } = useServices();
  const { company } = useSignedIn();
  const askForLocation = useAskForLocation();
  const { data: permission, refetch } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => device.location.permission(),
    staleTime: 0,
  });
  useEffect(() => connection.onResume(() => void refetch()), [connection, refetch]);

  if (!isTracked(job) || !company.trackingEnabled || (permission !== 'denied' && permission !== 'undetermined'))
    return null;
  const mend = permission === 'denied' ? device.otherApps.openSystemSettings : askForLocation;
  return (
    <Banner icon="map-marker-off-outline" message={t('location.off')} onPress={mend ? () => void mend() : undefined} />
  );
}
