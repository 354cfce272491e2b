import type { Unsubscribe } from './device';

export type PermissionState = 'granted' | 'denied' | 'undetermined';

/** `whileOpen`: allowed in the foreground only. */
export type LocationPermission = PermissionState | 'whileOpen';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The screen that a tap opens, as a path such as /my-jobs/<id>. */
  path: string;
}

export interface Notifier {
  permission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
  /** Does nothing without permission. */
  show: (notification: LocalNotification) => Promise<void>;
  /** Also fires for the tap that launched the app. */
  onOpen: (handler: (path: string) => void) => Unsubscribe;
}

export interface BackgroundWork {
  /** Runs when the system grants time, at most every 15 minutes and with no React tree: register it in `createApp`. */
  onWake: (handler: () => Promise<void>) => Unsubscribe;
}

export interface Position {
  lat: number;
  lng: number;
  at: string;
}

export interface LocationTracker {
  permission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  /** Does nothing without permission or when already tracking. Android shows `notice` meanwhile. */
  start: (notice: { title: string; body: string }) => Promise<void>;
  stop: () => Promise<void>;
  /** Fires as often as the system likes, and with no React tree: register it in `createApp`. */
  onPosition: (handler: (position: Position) => Promise<void>) => Unsubscribe;
}
