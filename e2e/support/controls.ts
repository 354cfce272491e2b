import type { Page } from '@playwright/test';

/** The button with exactly this name in the topmost sheet or screen. */
export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).last();
export const press = (page: Page, name: string | RegExp) => button(page, name).click();
/** For a row or card, whose name runs on beyond these words. */
export const pressContaining = (page: Page, words: string | RegExp) =>
  page.getByRole('button', { name: words }).last().click();
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export async function choose(page: Page, label: string, choice: string) {
  await press(page, new RegExp(`^${label}:`));
  await page.getByRole('dialog').getByRole('button', { name: choice }).click();
}

/** Types into the sheet that a picker opens. */
export async function enter(page: Page, label: string, text: string) {
  await press(page, new RegExp(`^${label}:`));
  await page.getByRole('dialog').getByRole('textbox').fill(text);
  await page.keyboard.press('Enter');
}
