import { v4 as uuid } from 'uuid';

import type { BrowserTab, Device, Network, OtherApps } from '@/device/device';
import { createSocketGateway } from '@/device/socket-gateway';

import { locationTracker, notifier } from './background';
import { ClockSheet } from './clock-sheet';
import { documents } from './documents';
import { photos } from './photos';
import { secrets, storage, windows } from './storage';

const network: Network = {
  onChange: (handler) => {
    const listening = new AbortController();
    for (const event of ['online', 'offline'])
      addEventListener(event, () => handler(navigator.onLine), { signal: listening.signal });
    return () => listening.abort();
  },
};

const otherApps: OtherApps = {
  navigationApps: async () => ['google', 'waze', 'apple'],
  open: async (url) => void window.open(url, url.startsWith('http') ? '_blank' : '_self', 'noopener'),
  copyText: (text) => navigator.clipboard.writeText(text),
  shareText: async (text) => {
    if (!navigator.share) return otherApps.copyText(text).then(() => 'copied');
    // Backing out of the share sheet rejects.
    await navigator.share({ text }).catch(() => undefined);
    return 'shared';
  },
  // No store rates a web page.
  askForRating: async () => undefined,
  openSystemSettings: null,
};

const browserTab: BrowserTab = {
  rememberFocus: () => {
    const focused = document.activeElement as HTMLElement | null;
    return () => focused?.focus({ preventScroll: true });
  },
  askBeforeClosing: () => {
    const ask = (event: Event): void => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  },
};

function keepAwake(): () => void {
  const lock = navigator.wakeLock?.request('screen').catch(() => undefined);
  return () => void lock?.then((held) => held?.release());
}

export function createBrowserDevice(serverUrl: string): Device {
  return {
    storage,
    secrets,
    windows,
    network,
    push: createSocketGateway(serverUrl),
    notifier,
    // A closed page never runs.
    background: { onWake: () => () => undefined },
    location: locationTracker,
    photos,
    documents,
    otherApps,
    newId: () => uuid(),
    tapFeedback: () => undefined,
    keepAwake,
    browserTab,
    ClockPicker: ClockSheet,
    Camera: null,
    RouteMap: null,
  };
}
