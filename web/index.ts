import './src/without-eval';

import { createBrowserDevice } from './src/browser-device';
import { keepAppUpToDate } from './src/offline-app';
import { startInBrowser } from './src/start-in-browser';

const serverUrl = location.origin;
startInBrowser(createBrowserDevice(serverUrl), { serverUrl, iconFontUrl: '/icons.woff2' });
keepAppUpToDate();
