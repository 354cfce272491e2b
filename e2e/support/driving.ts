import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';

import { button, press } from './controls';

const receiptPhoto = fileURLToPath(new URL('../../app/assets/icon.png', import.meta.url));

/** A browser that already allows location, so that no Start asks about it. */
export const inMilan = { permissions: ['geolocation'], geolocation: { latitude: 45.4642, longitude: 9.19 } };

/** Types into whatever has the focus once this field is shown, so that no tap on the field goes uncounted. */
export async function typeInto(page: Page, label: string, digits: string) {
  await page.getByLabel(label, { exact: true }).and(page.locator(':focus')).waitFor();
  await page.keyboard.type(digits);
}

/** Two taps from My Jobs, where the vehicle's last reading is known. */
export async function startNextJob(page: Page) {
  await press(page, 'Start job');
  await page.getByLabel('Start kilometres').waitFor();
  await press(page, 'Start job');
}

export async function attachReceipt(page: Page, label = 'Choose photo') {
  const chooser = page.waitForEvent('filechooser');
  await press(page, label);
  await (await chooser).setFiles(receiptPhoto);
  await button(page, /View receipt|Vedi ricevuta/).waitFor();
}

/** Cuts the network for real, once the app has been kept for reopening without it. Needs `serviceWorkers: 'allow'`. */
export async function cutNetwork(page: Page) {
  await page.evaluate(async () => {
    while (!navigator.serviceWorker.controller) await new Promise((resolve) => setTimeout(resolve, 100));
  });
  await page.context().setOffline(true);
}
