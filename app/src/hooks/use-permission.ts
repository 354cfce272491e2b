import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from './use-services';

interface Guarded<State> {
  permission: () => Promise<State>;
  requestPermission: () => Promise<State>;
}

/** A permission as it stands, read again whenever the user may have come back from the system's settings. */
export function usePermission<State>(feature: Guarded<State>): { state: State | null; request: () => Promise<void> } {
  const { connection } = useServices();
  const [state, setState] = useState<State | null>(null);
  useFocusEffect(
    useCallback(() => {
      const read = (): void => void feature.permission().then(setState);
      read();
      return connection.onResume(read);
    }, [connection, feature]),
  );
  return { state, request: () => feature.requestPermission().then(setState) };
}
