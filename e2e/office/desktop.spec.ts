import { DESKTOP } from '../support/chromium';
import { button, press } from '../support/controls';
import { expect, submitSignIn, test } from '../support/journey';

test('a link opens after signing in, in its own part of the app', async ({ company, openBrowser }) => {
  const page = await openBrowser('/settings/company', { viewport: DESKTOP });
  await submitSignIn(page, company.owner.email);

  await expect(page.getByRole('heading', { name: 'Company' })).toBeVisible();
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Settings');
  await press(page, 'Back');
  await expect(page).toHaveURL('/settings');
});

test('the keyboard fills in a job and keeps its place, and closing the tab asks first', async ({ company, openAs }) => {
  await company.addClient({ name: 'Atelier Moretti' });
  await company.addClient({ name: 'Hotel Aurora' });
  const page = await openAs(company.owner, '/jobs/new?date=mistyped', { viewport: DESKTOP });

  for (const [label, typed, shown] of [
    ['Client', 'aurora', 'Hotel Aurora'],
    ['Time', '930', '09:30'],
  ]) {
    await button(page, `${label}: Choose`).press('Enter');
    await expect(page.getByRole('dialog').locator('input')).toBeFocused();
    await page.keyboard.type(`${typed}\n`);
    await expect(button(page, `${label}: ${shown}`)).toBeFocused();
  }

  const question = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  expect((await question).type()).toBe('beforeunload');
});
