import { fileURLToPath } from 'node:url';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { demoLogins } from '@berlina/dev/logins';
import { seedIfEmpty } from '@berlina/dev/seed/seed';
import { languageFrom } from '@berlina/domain/core/language';

import { expect, test } from './journey';
import type { startProductionServer } from './production-server';

interface Stage {
  page: Page;
  berlina: Awaited<ReturnType<typeof startProductionServer>>;
  /** The words in this run's language. */
  say: (english: string, italian: string) => string;
  /** Saves screenshots/<variant>/<name>.png, and checks the screen with axe. */
  shoot: (name: string) => Promise<void>;
}

/** A walk through some screens of the demo company, taking their pictures. */
export function scene(title: string, login: keyof typeof demoLogins | null, walk: (stage: Stage) => Promise<void>) {
  test(title, async ({ berlina, openAs, openBrowser, locale }, { project }) => {
    await seedIfEmpty(berlina);
    const page = login ? await openAs({ email: demoLogins[login] }) : await openBrowser();
    const complaints: string[] = [];
    page.on('console', (message) => {
      // Scenes cut the network and block the service worker. Paper asks for a native driver that no browser has.
      const isExpected = /Failed to load resource|useNativeDriver|WebSocket|Service Worker/.test(message.text());
      if (['error', 'warning'].includes(message.type()) && !isExpected) complaints.push(message.text());
    });

    async function shoot(name: string) {
      await page.getByRole('heading').first().waitFor();
      await expect(page.getByRole('progressbar', { name: /Loading|Caricamento/ })).toHaveCount(0);
      // Lists measure their rows over a few frames.
      await page.waitForTimeout(300);
      await page.screenshot({
        path: fileURLToPath(new URL(`../../screenshots/${project.name}/${name}.png`, import.meta.url)),
      });

      // React Native for Web takes the role from a sheet that another one covers.
      const { violations } = await new AxeBuilder({ page })
        .exclude('[aria-modal]:not([role])')
        .setLegacyMode()
        .analyze();
      const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      expect.soft(serious.map(({ id, nodes }) => `${name}: ${id} at ${nodes[0].html.slice(0, 200)}`)).toEqual([]);
    }

    await walk({
      page,
      berlina,
      shoot,
      say: (english, italian) => (languageFrom(locale) === 'it' ? italian : english),
    });
    expect(complaints).toEqual([]);
  });
}
