import { createBrowserDevice } from '@berlina/web/src/browser-device';
import { startInBrowser } from '@berlina/web/src/start-in-browser';

import { DemoSignIns } from './demo-sign-ins';
import { movingPosition } from './moving-position';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000';

startInBrowser(
  { ...createBrowserDevice(serverUrl), location: movingPosition },
  { serverUrl, SignInFooter: DemoSignIns },
);
