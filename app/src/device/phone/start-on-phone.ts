import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance } from 'react-native';

import { createApp } from '@/create-app';

import { type BuildSettings, createPhoneDevice } from './phone-device';
import { defineTasks } from './tasks';

/** Also runs when the system launches the app for a background task, with no screen. */
export function startOnPhone(): void {
  void SplashScreen.preventAutoHideAsync();
  const settings = Constants.expoConfig?.extra as BuildSettings;
  const { App, services, restored } = createApp(createPhoneDevice(settings), {
    serverUrl: settings.serverUrl,
    onFirstScreen: SplashScreen.hide,
  });
  defineTasks(restored);

  // For what the system draws: the keyboard, pickers and share sheets.
  services.preferences.subscribe(({ appearance }) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  );
  registerRootComponent(App);
}
