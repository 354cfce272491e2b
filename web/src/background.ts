import type { LocationTracker, Notifier, PermissionState, Position } from '@/device/background';
import { createListeners } from '@/device/listeners';

const stateOf = (state: string): PermissionState =>
  state === 'granted' || state === 'denied' ? state : 'undetermined';

const opened = createListeners<string>();
const hasNotifications = 'Notification' in window;

export const notifier: Notifier = {
  permission: async () => (hasNotifications ? stateOf(Notification.permission) : 'denied'),
  requestPermission: async () => (hasNotifications ? stateOf(await Notification.requestPermission()) : 'denied'),
  show: async ({ id, title, body, path }) => {
    if ((await notifier.permission()) !== 'granted') return;
    new Notification(title, { body, tag: id, icon: '/icon.png' }).addEventListener('click', () => {
      window.focus();
      void opened.tell(path);
    });
  },
  onOpen: opened.add,
};

const positions = createListeners<Position>();
let watch: number | undefined;

/** A browser gives positions only while the page is open. */
export const locationTracker: LocationTracker = {
  permission: async () => {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'granted' ? 'whileOpen' : stateOf(state);
  },
  requestPermission: async () => {
    await new Promise((resolve) => navigator.geolocation.getCurrentPosition(resolve, resolve, { timeout: 1000 }));
    return locationTracker.permission();
  },
  start: async () => {
    if ((await locationTracker.permission()) !== 'whileOpen') return;
    watch ??= navigator.geolocation.watchPosition(({ coords, timestamp }) => {
      void positions.tell({ lat: coords.latitude, lng: coords.longitude, at: new Date(timestamp).toISOString() });
    });
  },
  stop: async () => {
    if (watch !== undefined) navigator.geolocation.clearWatch(watch);
    watch = undefined;
  },
  onPosition: positions.add,
};
