import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Network, Unsubscribe } from '@/device/device';

const PROBE_MS = 5000;

export interface Connection extends StoreApi<{ online: boolean }> {
  /** Fires when it is worth syncing: the server answers again, or the app returns to the foreground. */
  onResume: (handler: () => void) => Unsubscribe;
  /** Keeps `online` true to life until stopped. `probe` makes any call to the server. */
  watch: (probe: () => void) => Unsubscribe;
}

/** Online means that our server answered the last call. The device's own reports only prompt a new one. */
export function createConnection(network: Network): Connection {
  const store = createStore(() => ({ online: true }));

  return {
    ...store,
    onResume: (handler) => {
      const foreground = AppState.addEventListener('change', (state) => state === 'active' && handler());
      const stopListening = store.subscribe(({ online }, before) => online && !before.online && handler());
      return () => {
        foreground.remove();
        stopListening();
      };
    },
    watch: (probe) => {
      const timer = setInterval(() => !store.getState().online && probe(), PROBE_MS);
      const stopListening = network.onChange(probe);
      return () => {
        clearInterval(timer);
        stopListening();
      };
    },
  };
}
