import { DEMO_PASSWORD } from '@berlina/dev/logins';

import { openTab, press } from '../support/controls';
import { expect, test } from '../support/journey';
import { inviteMarco, registerDuomo } from '../support/register';

test('a driver who is moved to the office gets its screens at once, and switches to Italian', async ({
  company,
  openAs,
}) => {
  const driver = await openAs(company.driver);
  const owner = await openAs(company.owner, '/settings/team');

  await press(owner, /Marco Conti/);
  await press(owner, 'Edit details or role');
  await owner.getByRole('radio', { name: 'Office' }).click();
  await press(owner, 'Save');
  await expect(driver.getByRole('tab', { name: 'Day', exact: true })).toBeVisible();

  await press(driver, 'Settings');
  await press(driver, 'Switch to My Jobs');
  await openTab(driver, 'Settings');
  await press(driver, /Language/);
  await press(driver, 'Italiano');
  await press(driver, 'Passa all’ufficio');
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

  await press(owner, 'Settings');
  await press(owner, /^Team/);
  const link = await inviteMarco(owner, berlina.mail, company.driver.email);

  const driver = await openAs(company.driver, link);
  await expect(driver.getByRole('heading', { name: 'Join Duomo NCC' })).toBeVisible();
  await driver.getByLabel('Password', { exact: true }).fill('only for Duomo');
  await press(driver, 'Accept invitation');
  await openTab(driver, 'Settings');
  await expect(driver.getByText('Driver, Duomo NCC')).toBeVisible();
  await driver.goto(link);
  await expect(driver.getByRole('heading', { name: 'Invitation already used' })).toBeVisible();

  await owner.goto('/settings/company');
  const [download] = await Promise.all([owner.waitForEvent('download'), press(owner, /Export all data/)]);
  expect(download.suggestedFilename()).toMatch(/^berlina-.+\.zip$/);
  await press(owner, 'Delete the company');
  await owner.getByLabel('Current password').fill(DEMO_PASSWORD);
  await press(owner, 'Delete for good');
  await expect(owner.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(driver.getByText('Your session has ended. Sign in again.')).toBeVisible();
});
