import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Network, Unsubscribe } from '@/device/device';
import { createListeners } from '@/device/listeners';

import { createBackoffThrottle } from './backoff-throttle';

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
  const reconnectListeners = createListeners<undefined>();

  return {
    ...store,
    onResume: (handler) => {
      const foreground = AppState.addEventListener('change', (state) => state === 'active' && handler());
      const stopListening = reconnectListeners.add(handler);
      return () => {
        foreground.remove();
        stopListening();
      };
    },
    watch: (probe) => {
      // When a proxy fails one request and passes the others, each retry toggles `online` and would retry again.
      const reconnectThrottle = createBackoffThrottle(() => void reconnectListeners.tell(undefined));
      const probeTimer = setInterval(() => !store.getState().online && probe(), PROBE_MS);
      const unsubscribeStore = store.subscribe(({ online }, previous) => {
        if (online && !previous.online) reconnectThrottle.trigger();
      });
      const unsubscribeNetwork = network.onChange(() => {
        reconnectThrottle.flush();
        probe();
      });
      return () => {
        clearInterval(probeTimer);
        unsubscribeStore();
        unsubscribeNetwork();
        reconnectThrottle.cancel();
      };
    },
  };
}
