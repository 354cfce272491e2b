import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withAndroidManifest, withEntitlementsPlist } from 'expo/config-plugins';

import appLinks from '@berlina/domain/core/app-links.json';

import { version } from './package.json';
import permissionTexts from './permission-texts.json';
import navigationSchemes from './src/device/phone/navigation-schemes.json';
import type { BuildSettings } from './src/device/phone/phone-device';

// Expo compiles this file alone, so it can't import the palette.
const NAVY = '#0D1A2B';
const GOLD = '#C6A15B';

const APP_ID = process.env.APP_ID || 'com.berlina.app';
const BUILD_NUMBER = process.env.BUILD_NUMBER || '1';
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY;

function serverAddress(): URL {
  const server = new URL(process.env.EXPO_PUBLIC_SERVER_URL || 'http://localhost:3000');
  if (process.env.NODE_ENV === 'production' && server.protocol !== 'https:') {
    throw new Error('A release needs EXPO_PUBLIC_SERVER_URL, like https://berlina.example.com');
  }
  return server;
}

const server = serverAddress();
// Neither system hands an http link to an app.
const linkHosts = server.protocol === 'https:' ? [server.hostname] : [];

const withNavigationAppQueries: ConfigPlugin = (config) =>
  withAndroidManifest(config, (android) => {
    const intent = Object.values(navigationSchemes.android).map((scheme) => ({
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': scheme } }],
    }));
    android.modResults.manifest.queries.push({ intent });
    return android;
  });

/** expo-notifications asks for Apple's push service, and every notification here is local. */
const withoutRemotePush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (ios) => {
    delete ios.modResults['aps-environment'];
    return ios;
  });

const config: ExpoConfig = {
  name: 'Berlina',
  slug: 'berlina',
  scheme: 'berlina',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: { en: { ios: permissionTexts.en }, it: { ios: permissionTexts.it } },
  extra: { serverUrl: server.origin, hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY) } satisfies BuildSettings,
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...permissionTexts.en, LSApplicationQueriesSchemes: Object.values(navigationSchemes.ios) },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    // What is kept on the phone names passengers, and belongs in no cloud backup.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', monochromeImage: './assets/mark.png', backgroundColor: NAVY },
    // The task manager schedules jobs that outlive a restart, and Android ends an app that does so without this.
    permissions: ['RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ],
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: appLinks.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  plugins: [
    'expo-background-task',
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification.png',
        locationAlwaysPermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification.png', color: GOLD }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: NAVY }],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
  ],
};

// Applied before the plugins above, which gives them the last word.
export default withoutRemotePush(withNavigationAppQueries(config));
