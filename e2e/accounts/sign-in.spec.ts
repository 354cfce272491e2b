import { readMail } from '@berlina/server/test/mailbox';
import { createTestCompany } from '@berlina/server/test/test-company';

import { openTab, press } from '../support/controls';
import { expect, submitSignIn, test } from '../support/journey';

test('acceptance check 12: a disabled member is told that their access is removed', async ({ company, openAs }) => {
  await company.addAssignedJob();
  const driver = await openAs(company.driver);
  const office = await openAs(company.owner, '/settings/team');

  await press(office, /Marco Conti/);
  await press(office, 'Disable');
  await expect(office.getByRole('checkbox', { name: 'Unassign their upcoming job' })).toBeChecked();
  await expect(office.getByText('Studio Ferretti, Malpensa Airport')).toBeVisible();
  await press(office, 'Remove access');
  await expect(driver.getByRole('heading', { name: 'Your access has been removed' })).toBeVisible();

  await press(driver, 'Go to sign-in');
  await submitSignIn(driver, company.driver.email, 'a wrong password');
  await expect(driver.getByText('Email or password incorrect')).toBeVisible();
  await submitSignIn(driver, company.driver.email);
  await expect(driver.getByText('Your access has been removed')).toBeVisible();

  await press(office, 'Enable');
  await expect(office.getByText('Marco Conti can sign in again.')).toBeVisible();
  await submitSignIn(driver, company.driver.email);
  await expect(driver.getByRole('tab', { name: 'Settings' })).toBeVisible();
});

test('a freelance driver who forgot their password chooses a new one for one company', async ({
  berlina,
  company,
  openBrowser,
}) => {
  const { email } = company.driver;
  await (await createTestCompany(berlina.db, berlina.url, { name: 'Lario Limousine' })).addMember({ email });
  const page = await openBrowser();

  await page.getByLabel('Email').fill(email);
  await press(page, 'Forgot password?');
  await press(page, 'Send the code');
  await page.getByRole('textbox', { name: 'Code' }).fill((await readMail(berlina.mail, email)).code);
  await page.getByLabel('New password', { exact: true }).fill('a fresh start');
  await press(page, 'Save and sign in');
  await press(page, 'Lario Limousine');

  await openTab(page, 'Settings');
  await press(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await submitSignIn(page, email, 'a fresh start');
  await openTab(page, 'Settings');
  await expect(page.getByText('Driver, Lario Limousine')).toBeVisible();
});
