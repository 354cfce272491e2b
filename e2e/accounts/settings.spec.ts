import { DEMO_PASSWORD } from '@berlina/dev/logins';
import { readMail } from '@berlina/server/test/mailbox';

import { expect, submitSignIn, test } from '../support/journey';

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
  const typed = {
    'Company name': 'Duomo NCC',
    Address: 'Via Torino 1, Milano',
    'VAT number': '01234567897',
    'Your name': 'Elena Riva',
    Email: email,
    Password: DEMO_PASSWORD,
  };
  for (const [label, value] of Object.entries(typed)) await owner.getByLabel(label).fill(value);
  await owner.getByRole('button', { name: 'Register' }).click();
  await owner.getByLabel('Code').fill((await readMail(berlina.mail, email)).code);
  await owner.getByRole('button', { name: 'Confirm' }).click();
  await owner.getByRole('link', { name: 'Sign in' }).click();
  await submitSignIn(owner, email);

  await owner.getByRole('button', { name: 'Settings' }).click();
  await owner.getByRole('button', { name: /^Team/ }).click();
  await owner.getByRole('button', { name: 'Invite someone' }).click();
  await owner.getByLabel('Name', { exact: true }).fill('Marco Conti');
  await owner.getByLabel('Email', { exact: true }).fill(company.driver.email);
  await owner.getByRole('button', { name: 'Send invitation' }).click();

  const { link } = await readMail(berlina.mail, company.driver.email);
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
