import { readMail } from '@berlina/server/test/mailbox';
import { createTestCompany } from '@berlina/server/test/test-company';

import { expect, submitSignIn, test } from '../support/journey';

test('acceptance check 12: a disabled member is told that their access is removed', async ({ company, openAs }) => {
  await company.addAssignedJob();
  const driver = await openAs(company.driver);
  const office = await openAs(company.owner, '/settings/team');

  await office.getByRole('button', { name: /Marco Conti/ }).click();
  await office.getByRole('button', { name: 'Disable' }).click();
  await expect(office.getByRole('checkbox', { name: 'Unassign their upcoming job' })).toBeChecked();
  await expect(office.getByText('Studio Ferretti, Malpensa Airport')).toBeVisible();
  await office.getByRole('button', { name: 'Remove access' }).click();
  await expect(driver.getByRole('heading', { name: 'Your access has been removed' })).toBeVisible();

  await driver.getByRole('button', { name: 'Go to sign-in' }).click();
  await submitSignIn(driver, company.driver.email, 'a wrong password');
  await expect(driver.getByText('Email or password incorrect')).toBeVisible();
  await submitSignIn(driver, company.driver.email);
  await expect(driver.getByText('Your access has been removed')).toBeVisible();

  await office.getByRole('button', { name: 'Enable' }).click();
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
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'Send the code' }).click();
  await page.getByRole('textbox', { name: 'Code' }).fill((await readMail(berlina.mail, email)).code);
  await page.getByLabel('New password', { exact: true }).fill('a fresh start');
  await page.getByRole('button', { name: 'Save and sign in' }).click();
  await page.getByRole('button', { name: 'Lario Limousine' }).click();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await submitSignIn(page, email, 'a fresh start');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText('Driver, Lario Limousine')).toBeVisible();
});
