import { defineConfig } from '@playwright/test';

import journeys from './playwright.config';
import { DESKTOP, PHONE } from './support/chromium';

const SMALL_PHONE = { width: 320, height: 640 };

export default defineConfig(journeys, {
  testMatch: '*.scenes.ts',
  workers: 1,
  projects: [
    { name: 'phone', use: { viewport: PHONE } },
    { name: 'small-dark-it', use: { viewport: SMALL_PHONE, colorScheme: 'dark', locale: 'it-IT' } },
    { name: 'desktop', use: { viewport: DESKTOP } },
    { name: 'desktop-dark-it', use: { viewport: DESKTOP, colorScheme: 'dark', locale: 'it-IT' } },
  ],
});
