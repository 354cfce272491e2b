import type { Page } from '@playwright/test';

import { DEMO_PASSWORD } from '@berlina/dev/logins';
import type { MailCatcher } from '@berlina/dev/server/mail-catcher';
import { readMail } from '@berlina/server/test/mailbox';

import { field, press } from './controls';
import { submitSignIn } from './journey';

/** From the registration page to the new company's Day. */
export async function registerDuomo(page: Page, mail: MailCatcher, email: string) {
  const typed = {
    'Company name': 'Duomo NCC',
    Address: 'Via Torino 1, Milano',
    'VAT number': '01234567897',
    'Your name': 'Elena Riva',
    Email: email,
    Password: DEMO_PASSWORD,
  };
  for (const [label, value] of Object.entries(typed)) await page.getByLabel(label).fill(value);
  await page.getByRole('button', { name: 'Register' }).click();
  await page.getByLabel('Code').fill((await readMail(mail, email)).code);
  await page.getByRole('button', { name: 'Confirm' }).click();
  await page.getByRole('link', { name: 'Sign in' }).click();
  await submitSignIn(page, email);
}

/** On the Team screen. Gives the link in the invitation. */
export async function inviteMarco(page: Page, mail: MailCatcher, email: string) {
  await press(page, 'Invite someone');
  await field(page, 'Name').fill('Marco Conti');
  await field(page, 'Email').fill(email);
  await press(page, 'Send invitation');
  return (await readMail(mail, email)).link;
}
