import { useFonts } from 'expo-font';
import { type ComponentType, useEffect, useState } from 'react';

import { iconFont } from '@/components/common/icon';
import { AppFrame } from '@/components/shell/app-frame';
import { fontFiles } from '@/constants/typography';
import type { Device } from '@/device/device';
import { ServicesContext } from '@/hooks/use-services';
import { RootNavigator } from '@/navigation/root-navigator';
import { followSession } from '@/runtime/member-runtime';
import { type AppConfig, createServices, type Services } from '@/runtime/services';

interface WiredApp {
  App: ComponentType;
  services: Services;
  /** Settles once the saved session is back, and its member's syncing has started. */
  restored: Promise<void>;
}

/** Wires the app up. Syncing starts here and not in a component, because background tasks run with no React tree. */
export function createApp(device: Device, config: AppConfig): WiredApp {
  const services = createServices(device, config);
  followSession(services);
  const restored = services.preferences.load().then(services.session.load);

  const App: ComponentType = () => {
    const [fontsLoaded, fontError] = useFonts({ ...fontFiles, ...iconFont(config.iconFontUrl) });
    const [isRestored, setRestored] = useState(false);
    useEffect(() => void restored.finally(() => setRestored(true)), []);
    const isReady = isRestored && (fontsLoaded || fontError !== null);
    useEffect(() => {
      if (isReady) config.onFirstScreen?.();
    }, [isReady]);
    if (!isReady) return null;

    return (
      <ServicesContext value={services}>
        <AppFrame>
          <RootNavigator />
        </AppFrame>
      </ServicesContext>
    );
  };
  return { App, services, restored };
}
