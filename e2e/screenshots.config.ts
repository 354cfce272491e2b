import { defineConfig } from '@playwright/test';

import journeys from './playwright.config';
import { DESKTOP, PHONE } from './support/chromium';

const SMALL_PHONE = { width: 320, height: 640 };

// Each project captures both colour schemes.
export default defineConfig(journeys, {
  testMatch: '*.scenes.ts',
  workers: 1,
  timeout: 300_000,
  projects: [
    { name: 'phone', use: { viewport: PHONE } },
    { name: 'phone-it', use: { viewport: PHONE, locale: 'it-IT' } },
    { name: 'small-phone-it', use: { viewport: SMALL_PHONE, locale: 'it-IT' } },
    { name: 'desktop', use: { viewport: DESKTOP } },
    { name: 'desktop-it', use: { viewport: DESKTOP, locale: 'it-IT' } },
  ],
});
