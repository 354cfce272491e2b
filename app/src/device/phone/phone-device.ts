import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import type { Device } from '../device';
import { singleWindow } from '../single-window';
import { createSocketGateway } from '../socket-gateway';
import { ClockDialog, ClockWheel } from './clock-pickers';
import { documents } from './documents';
import { locationTracker } from './location';
import { createNetwork } from './network';
import { newId } from './new-id';
import { notifier } from './notifier';
import { otherApps } from './other-apps';
import { photos } from './photos';
import { ReceiptCamera } from './receipt-camera';
import { RouteMap } from './route-map';
import { secrets, storage } from './storage';
import { wakes } from './tasks';

/** What app.config.ts hands to the running app. */
export interface BuildSettings {
  serverUrl: string;
  hasGoogleMapsKey: boolean;
}

// Neither a buzz nor a lit screen is worth an error, and Android refuses both once the app's window has gone.
const ignore = (): void => undefined;

function keepAwake(): () => void {
  const tag = newId();
  const held = activateKeepAwakeAsync(tag).catch(ignore);
  return () => void held.then(() => deactivateKeepAwake(tag)).catch(ignore);
}

export function createPhoneDevice({ serverUrl, hasGoogleMapsKey }: BuildSettings): Device {
  const isIos = Platform.OS === 'ios';
  return {
    storage,
    secrets,
    windows: singleWindow(),
    network: createNetwork(serverUrl),
    push: createSocketGateway(serverUrl),
    notifier,
    background: { onWake: wakes.add },
    location: locationTracker,
    photos,
    documents,
    otherApps,
    newId,
    tapFeedback: () => void Haptics.selectionAsync().catch(ignore),
    keepAwake,
    browserTab: null,
    ClockPicker: isIos ? ClockWheel : ClockDialog,
    Camera: ReceiptCamera,
    // Without a key, drawing a map ends the app on Android.
    RouteMap: isIos || hasGoogleMapsKey ? RouteMap : null,
  };
}
