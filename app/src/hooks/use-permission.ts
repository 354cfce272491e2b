import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { LocationPermission } from '@/device/background';

import { useServices } from './use-services';
import { useSignedIn } from './use-signed-in';

interface Permission {
  state: LocationPermission | undefined;
  request: () => Promise<void>;
}

/** A permission as it stands, read again whenever the user may have come back from the system's settings. */
export function usePermission(feature: 'notifier' | 'location'): Permission {
  const { connection, device } = useServices();
  const { tracking } = useSignedIn();
  const { data: state, refetch } = useQuery<LocationPermission>({
    queryKey: ['permission', feature],
    queryFn: () => device[feature].permission(),
    staleTime: 0,
  });
  useEffect(() => connection.onResume(() => void refetch()), [connection, refetch]);

  const request = async (): Promise<void> => {
    await device[feature].requestPermission();
    await refetch();
    if (feature === 'location') await tracking.resume();
  };
  return { state, request };
}
