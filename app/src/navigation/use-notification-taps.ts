import { useLinkTo } from '@react-navigation/native';
import { use, useEffect } from 'react';

import { screenOf } from '@berlina/domain/alerts/wording';

import { useDevice } from '@/hooks/use-services';
import { SignedInContext } from '@/hooks/use-signed-in';

/** Opens the screen that a tapped notification names. */
export function useNotificationTaps(): void {
  const { notifier } = useDevice();
  const linkTo = useLinkTo();
  const inbox = use(SignedInContext)?.alerts;

  useEffect(() => {
    if (!inbox) return undefined;
    return notifier.onOpen((path) => {
      // The job may be on the screen already, and then nothing opens.
      void inbox.markSeen((alert) => !alert.takenAway && screenOf(alert) === path);
      try {
        linkTo(path);
      } catch {
        // It was for someone whose role has that screen. The app opens where it was.
      }
    });
  }, [inbox, linkTo, notifier]);
}
