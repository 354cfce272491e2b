import { DEMO_PASSWORD } from '@berlina/dev/logins';

import { expect, test } from '../support/journey';
import { inviteMarco, registerDuomo } from '../support/register';

test('a driver who is moved to the office gets its screens at once, and switches to Italian', async ({
  company,
  openAs,
}) => {
  const driver = await openAs(company.driver);
  const owner = await openAs(company.owner, '/settings/team');

  await owner.getByRole('button', { name: /Marco Conti/ }).click();
  await owner.getByRole('button', { name: 'Edit details or role' }).click();
  await owner.getByRole('radio', { name: 'Office' }).click();
  await owner.getByRole('button', { name: 'Save' }).click();
  await expect(driver.getByRole('tab', { name: 'Day', exact: true })).toBeVisible();

  await driver.getByRole('button', { name: 'Settings' }).click();
  await driver.getByRole('button', { name: 'Switch to My Jobs' }).click();
  await driver.getByRole('tab', { name: 'Settings' }).click();
  await driver.getByRole('button', { name: /Language/ }).click();
  await driver.getByRole('button', { name: 'Italiano' }).click();
  await driver.getByRole('button', { name: 'Passa all’ufficio' }).click();
  await expect(driver.getByRole('tab', { name: 'Giorno', exact: true })).toBeVisible();
  await driver.reload();
  await expect(driver.getByRole('tab', { name: 'Giorno', exact: true })).toBeVisible();
});

test('a company registers, takes on another company’s driver, exports its data and leaves', async ({
  berlina,
  company,
  openAs,
  openBrowser,
}) => {
  const email = `owner-of-${company.id}@example.test`;
  const owner = await openBrowser('/register');
  await expect(owner.getByLabel('Country')).toHaveValue('IT');
  await expect(owner.getByLabel('Currency')).toHaveValue('EUR');
  await registerDuomo(owner, berlina.mail, email);

  await owner.getByRole('button', { name: 'Settings' }).click();
  await owner.getByRole('button', { name: /^Team/ }).click();
  const link = await inviteMarco(owner, berlina.mail, company.driver.email);

  const driver = await openAs(company.driver, link);
  await expect(driver.getByRole('heading', { name: 'Join Duomo NCC' })).toBeVisible();
  await driver.getByLabel('Password', { exact: true }).fill('only for Duomo');
  await driver.getByRole('button', { name: 'Accept invitation' }).click();
  await driver.getByRole('tab', { name: 'Settings' }).click();
  await expect(driver.getByText('Driver, Duomo NCC')).toBeVisible();
  await driver.goto(link);
  await expect(driver.getByRole('heading', { name: 'Invitation already used' })).toBeVisible();

  await owner.goto('/settings/company');
  const [download] = await Promise.all([
    owner.waitForEvent('download'),
    owner.getByRole('button', { name: /Export all data/ }).click(),
  ]);
  expect(download.suggestedFilename()).toMatch(/^berlina-.+\.zip$/);
  await owner.getByRole('button', { name: 'Delete the company' }).click();
  await owner.getByLabel('Current password').fill(DEMO_PASSWORD);
  await owner.getByRole('button', { name: 'Delete for good' }).click();
  await expect(owner.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(driver.getByText('Your session has ended. Sign in again.')).toBeVisible();
});
