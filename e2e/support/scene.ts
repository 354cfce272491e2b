import { fileURLToPath } from 'node:url';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { demoLogins } from '@berlina/dev/logins';
import { seedIfEmpty } from '@berlina/dev/seed/seed';
import { languageFrom } from '@berlina/domain/core/language';

import { expect, test } from './journey';
import type { startProductionServer } from './production-server';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));

const EXPECTED_CONSOLE_MESSAGES = [
  // Scenes cut the network, make requests fail and block the service worker.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  /^Service Worker registration blocked by Playwright/,
  // Paper's TextInput always sets this option, which React Native for Web warns about once.
  /^Animated: `useNativeDriver` is not supported/,
];

interface Stage {
  page: Page;
  berlina: Awaited<ReturnType<typeof startProductionServer>>;
  /** The words in this run's language. */
  say: (english: string, italian: string) => string;
  /** Saves `name`.png in screenshots/<project>/ and screenshots/<project>-dark/, and checks the screen with axe. */
  shoot: (name: string) => Promise<void>;
}

/** Returns an array that receives each unexpected error and warning that `page` logs from now on. */
function collectConsoleMessages(page: Page): string[] {
  const messages: string[] = [];
  page.on('console', (message) => {
    const isExpected = EXPECTED_CONSOLE_MESSAGES.some((pattern) => pattern.test(message.text()));
    if (['error', 'warning'].includes(message.type()) && !isExpected) messages.push(message.text());
  });
  return messages;
}

async function expectNoSeriousViolations(page: Page, screenName: string): Promise<void> {
  // React Native for Web removes the role from a sheet that another one covers.
  const coveredSheet = '[aria-modal]:not([role])';
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .exclude(coveredSheet)
    .setLegacyMode()
    .analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect.soft(serious.map(({ id, nodes }) => `${screenName}: ${id} at ${nodes[0].html.slice(0, 200)}`)).toEqual([]);
}

async function waitForScreen(page: Page): Promise<void> {
  await page.getByRole('heading').first().waitFor();
  await expect(page.getByRole('progressbar', { name: /Loading|Caricamento/ })).toHaveCount(0);
  // Lists measure their rows over a few frames.
  await page.waitForTimeout(200);
}

async function setColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  // Media query listeners run in the next frame, and React has rendered by the one after it.
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
}

/** A walk through some screens of the demo company, taking their pictures. */
export function scene(title: string, login: keyof typeof demoLogins | null, walk: (stage: Stage) => Promise<void>) {
  test(title, async ({ berlina, openAs, openBrowser, locale }, { project }) => {
    await seedIfEmpty(berlina);
    const page = login ? await openAs({ email: demoLogins[login] }) : await openBrowser();
    const consoleMessages = collectConsoleMessages(page);
    const isItalian = languageFrom(locale) === 'it';
    // axe is the slowest step, so it runs in the last scheme only. The two languages together cover both.
    const colorSchemes = isItalian ? (['light', 'dark'] as const) : (['dark', 'light'] as const);

    async function captureScreen(name: string): Promise<void> {
      await waitForScreen(page);
      for (const colorScheme of colorSchemes) {
        await setColorScheme(page, colorScheme);
        const variant = colorScheme === 'dark' ? `${project.name}-dark` : project.name;
        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant}/${name}.png` });
      }
      await expectNoSeriousViolations(page, name);
    }

    await walk({ page, berlina, shoot: captureScreen, say: (english, italian) => (isItalian ? italian : english) });
    expect(consoleMessages).toEqual([]);
  });
}
