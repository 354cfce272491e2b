import { type BrowserContextOptions, expect, type Page, test as base } from '@playwright/test';

import { DEMO_PASSWORD } from '@berlina/dev/logins';
import { createTestCompany, type TestCompany } from '@berlina/server/test/test-company';

import { startProductionServer } from './production-server';

export { expect };

export async function submitSignIn(page: Page, email: string, password = DEMO_PASSWORD) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.keyboard.press('Enter');
}

interface Fixtures {
  company: TestCompany;
  /** A browser of its own, signed out. */
  openBrowser: (path?: string, options?: BrowserContextOptions) => Promise<Page>;
  /** A browser of its own, signed in as this member. */
  openAs: (member: { email: string }, path?: string, options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures, { berlina: Awaited<ReturnType<typeof startProductionServer>> }>({
  berlina: [
    async ({}, provide) => {
      const berlina = await startProductionServer();
      await provide(berlina);
      await berlina.stop();
    },
    { scope: 'worker' },
  ],

  company: async ({ berlina }, provide) => provide(await createTestCompany(berlina.db, berlina.url)),

  openBrowser: async ({ browser, berlina }, provide) => {
    const pages: Page[] = [];
    const crashes: Error[] = [];
    await provide(async (path = '/', options) => {
      // Installing the service worker costs time, so only a journey that reloads offline allows it.
      const context = await browser.newContext({
        baseURL: berlina.url,
        serviceWorkers: 'block',
        reducedMotion: 'reduce',
        ...options,
      });
      context.on('weberror', (crash) => crashes.push(crash.error()));
      const page = await context.newPage();
      pages.push(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(crashes).toEqual([]);
  },

  openAs: ({ openBrowser }, provide) =>
    provide(async ({ email }, path = '/', options) => {
      const page = await openBrowser('/', options);
      await submitSignIn(page, email);
      await page.getByRole('tab').first().waitFor();
      if (path !== '/') await page.goto(path);
      return page;
    }),
});
