import type { Page } from '@playwright/test';

import { pressContaining } from '../support/controls';
import { scene } from '../support/scene';

const closeSheet = (page: Page) => page.keyboard.press('Escape');

scene('takings', 'owner', async ({ page, say, shoot }) => {
  await page.goto('/billing?show=takings');
  await page
    .getByRole('button', { name: /\d \S+: €?[1-9]/ })
    .last()
    .click();
  await shoot('takings');
  await pressContaining(page, /\d\d-\d{4}/);
  await shoot('takings-job');
  await pressContaining(page, say('Make an invoice', 'Fai la fattura'));
  await shoot('invoice-already-paid');

  await page.goto('/billing?show=takings');
  await pressContaining(page, say('Export for', 'Esporta per'));
  await shoot('billing-export');
  await closeSheet(page);
  await pressContaining(page, say('Choose a day', 'Scegli il giorno'));
  await shoot('date-picker');
  await closeSheet(page);
  await pressContaining(page, say('To settle', 'Da saldare'));
  await shoot('to-settle');
  await page.goto('/settings/billing');
  await shoot('billing-settings');
});

scene('invoices', 'owner', async ({ page, say, shoot }) => {
  await page.goto('/billing/to-invoice');
  await shoot('to-invoice');
  await pressContaining(page, 'Studio Ferretti');
  await shoot('invoice-editor');
  await page.goto('/billing/month-end');
  await shoot('month-end');
  await pressContaining(page, /^(Draft|Prepara) \d/);
  await page.getByRole('button', { name: say('Issue and email', 'Emetti e invia') }).waitFor();
  await shoot('month-end-drafted');

  await page.goto('/billing');
  await shoot('invoices');
  await page.getByRole('tab', { name: say('Overdue', 'Scadute') }).click();
  await shoot('invoices-overdue');
  await pressContaining(page, /FT\/\d/);
  await shoot('invoice');
  await page.context().setOffline(true);
  await shoot('invoice-offline');
  await page.context().setOffline(false);
  await pressContaining(page, say('Undo with a credit note', 'Storna con nota di credito'));
  await shoot('invoice-credit');
});

scene('quotes', 'owner', async ({ page, say, shoot }) => {
  await page.goto('/billing?show=quotes');
  await shoot('quotes');
  await pressContaining(page, 'Emma Lindqvist');
  await shoot('quote');
  await pressContaining(page, /^Email$/);
  await shoot('quote-mail');
  await closeSheet(page);
  await pressContaining(page, say('Convert to job', 'Trasforma in servizio'));
  await shoot('quote-convert');
  await pressContaining(page, /^(Back|Indietro)$/);
  await pressContaining(page, /^(Edit|Modifica)$/);
  await shoot('quote-editor');
  await pressContaining(page, /^Lake Como/);
  await shoot('quote-line');
  await page.goto('/quotes/new');
  await shoot('quote-new');
});

scene('a client’s billing', 'owner', async ({ page, say, shoot }) => {
  await page.goto('/registries');
  await pressContaining(page, 'Atelier Moretti');
  await page.getByRole('button', { name: say('New invoice', 'Nuova fattura') }).scrollIntoViewIfNeeded();
  await shoot('client-billing');
});
