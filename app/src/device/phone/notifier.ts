import { getLocales } from 'expo-localization';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { languageFrom } from '@berlina/domain/core/language';

import { translators } from '@/locales/translator';

import type { Notifier } from '../background';

const CHANNEL = 'alerts';

// Without a handler, nothing shows while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    // Read in the system's settings, so in the system's language.
    name: translators[languageFrom(getLocales()[0].languageCode)]('tabs.Alerts'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const notifier: Notifier = {
  permission: async () => {
    // Android 13 calls it denied before it has ever asked, so `status` won't do.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    return granted ? 'granted' : canAskAgain ? 'undetermined' : 'denied';
  },
  requestPermission: async () => {
    // Android asks only on behalf of an app that has a channel.
    await ensureChannel();
    return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
  },
  show: async ({ id, title, body, path }) => {
    if ((await notifier.permission()) !== 'granted') return;
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { path } },
      trigger: { channelId: CHANNEL },
    });
  },
  onOpen: (handler) => {
    const open = (response: Notifications.NotificationResponse | null): void => {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      handler(path);
    };
    // The tap that launched the app, once the navigator that asks for it has mounted.
    const launch = setTimeout(() => open(Notifications.getLastNotificationResponse()));
    const taps = Notifications.addNotificationResponseReceivedListener(open);
    return () => {
      clearTimeout(launch);
      taps.remove();
    };
  },
};
