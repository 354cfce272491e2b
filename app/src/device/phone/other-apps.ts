import { setStringAsync } from 'expo-clipboard';
import { canOpenURL, openSettings, openURL } from 'expo-linking';
import * as StoreReview from 'expo-store-review';
import { Platform, Share } from 'react-native';

import type { NavigationApp, OtherApps } from '../device';
import navigationSchemes from './navigation-schemes.json';

export const otherApps: OtherApps = {
  navigationApps: async () => {
    // The system answers only for the schemes that app.config.ts declares, from the same file.
    const schemes = Object.entries(navigationSchemes[Platform.OS === 'ios' ? 'ios' : 'android']);
    const isInstalled = await Promise.all(schemes.map(([, scheme]) => canOpenURL(`${scheme}://`).catch(() => false)));
    return schemes.filter((_, index) => isInstalled[index]).map(([app]) => app as NavigationApp);
  },
  open: async (url) => void (await openURL(url)),
  shareText: (message) => Share.share({ message }).then(() => 'shared'),
  copyText: async (text) => void (await setStringAsync(text)),
  askForRating: async () => {
    // Google Play refuses an app that it didn't install, which is nothing to tell a driver.
    if (await StoreReview.isAvailableAsync()) await StoreReview.requestReview().catch(() => undefined);
  },
  openSystemSettings: () => openSettings(),
};
