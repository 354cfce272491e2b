import type { ComponentType } from 'react';

import type { BackgroundWork, LocationTracker, Notifier } from './background';
import type { Documents, Photos } from './files';
import type { PushGateway } from './push-gateway';
import type { KeyValueStore, SecretStore, Windows } from './storage';
import type { CameraProps, ClockPickerProps, RouteMapProps } from './views';

export type Unsubscribe = () => void;

export interface Network {
  /** A hint that may be wrong either way: let it trigger a send, never forbid one. */
  onChange: (handler: (connected: boolean) => void) => Unsubscribe;
}

export type NavigationApp = 'google' | 'waze' | 'apple';

export interface OtherApps {
  /** The ones installed. A browser gives all three, since each has a web link. */
  navigationApps: () => Promise<NavigationApp[]>;
  /** Opens an https, tel, sms or mailto link. */
  open: (url: string) => Promise<void>;
  /** Opens the share sheet or, where there is none, copies the text. */
  shareText: (text: string) => Promise<'shared' | 'copied'>;
  copyText: (text: string) => Promise<void>;
  /** Asks for the system's rating prompt. The system decides whether it appears. */
  askForRating: () => Promise<void>;
  /** Opens this app's page in the system's settings. A browser has none. */
  openSystemSettings: (() => Promise<void>) | null;
}

export interface BrowserTab {
  /** Gives a way to put the keyboard back where it is now. */
  rememberFocus: () => () => void;
  /** Asks before the tab is closed or reloaded, until the returned function is called. */
  askBeforeClosing: () => () => void;
}

/** All that differs between a phone and a browser. An entry point hands one to `createApp`. */
export interface Device {
  storage: KeyValueStore;
  secrets: SecretStore;
  windows: Windows;
  network: Network;
  push: PushGateway;
  notifier: Notifier;
  background: BackgroundWork;
  location: LocationTracker;
  photos: Photos;
  documents: Documents;
  otherApps: OtherApps;
  newId: () => string;
  tapFeedback: () => void;
  /** Keeps the screen on until the returned function is called. */
  keepAwake: () => () => void;
  /** Null on a phone. */
  browserTab: BrowserTab | null;
  ClockPicker: ComponentType<ClockPickerProps>;
  /** Null where choosing a photo already offers the camera. */
  Camera: ComponentType<CameraProps> | null;
  /** Null where no map can be drawn. */
  RouteMap: ComponentType<RouteMapProps> | null;
}
