import { useLinkTo } from '@react-navigation/native';
import { use, useEffect } from 'react';

import { useDevice } from '@/hooks/use-services';
import { SignedInContext } from '@/hooks/use-signed-in';

/** Opens the screen that a tapped notification names. */
export function useNotificationTaps(): void {
  const { notifier } = useDevice();
  const linkTo = useLinkTo();
  const isSignedIn = use(SignedInContext) !== null;

  useEffect(() => {
    if (!isSignedIn) return undefined;
    return notifier.onOpen((path) => {
      try {
        linkTo(path);
      } catch {
        // It was for someone whose role has that screen. The app opens where it was.
      }
    });
  }, [isSignedIn, linkTo, notifier]);
}
