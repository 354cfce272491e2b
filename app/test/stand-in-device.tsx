import { TextInput } from 'react-native';

import { memoryStorage } from '@berlina/dev/stand-ins/memory-storage';

import type { Device } from '@/device/device';
import { createListeners } from '@/device/listeners';
import { singleWindow } from '@/device/single-window';

const resolving = (value?: unknown) => jest.fn(async () => value);

/** A device that records what it is asked, and `script`, which makes things happen to it. */
export function createStandInDevice() {
  const script = {
    alert: createListeners(),
    change: createListeners(),
    network: createListeners(),
    notificationTap: createListeners(),
    position: createListeners(),
    wake: createListeners(),
  };
  const keychain = memoryStorage();
  const granted = () => ({ permission: resolving('granted'), requestPermission: resolving('granted') });

  const device: Device = {
    storage: memoryStorage(),
    secrets: { ...keychain, remove: (key) => keychain.remove([key]) },
    windows: singleWindow(),
    network: { onChange: script.network.add },
    push: { register: jest.fn(), unregister: jest.fn(), onAlert: script.alert.add, onChange: script.change.add },
    notifier: { ...granted(), show: resolving(), onOpen: script.notificationTap.add },
    background: { onWake: script.wake.add },
    location: { ...granted(), start: resolving(), stop: resolving(), onPosition: script.position.add },
    photos: {
      choose: resolving(null),
      keep: resolving('receipt.jpg'),
      uriOf: resolving(null),
      bytesOf: resolving(null),
      remove: resolving(),
    },
    documents: { choose: resolving(null), shareAsPdf: resolving(), share: resolving(), viewPdf: resolving() },
    otherApps: {
      navigationApps: resolving(['google', 'waze']),
      open: resolving(),
      shareText: resolving('shared'),
      copyText: resolving(),
      askForRating: resolving(),
      openSystemSettings: resolving(),
    },
    newId: () => crypto.randomUUID(),
    tapFeedback: jest.fn(),
    keepAwake: jest.fn(() => jest.fn()),
    browserTab: null,
    ClockPicker: ({ title, onPick, onClose }) => (
      <TextInput aria-label={title} onChangeText={(clock) => [onPick(clock), onClose()]} />
    ),
    Camera: null,
    RouteMap: null,
  };
  return { device, script };
}
