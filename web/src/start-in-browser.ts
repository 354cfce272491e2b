import { registerRootComponent } from 'expo';

import { createApp } from '@/create-app';
import type { Device } from '@/device/device';
import type { AppConfig } from '@/runtime/services';

export function startInBrowser(device: Device, config: AppConfig): void {
  const { App, services } = createApp(device, config);
  services.preferences.subscribe(({ language, appearance }) => {
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
  });
  registerRootComponent(App);
}
