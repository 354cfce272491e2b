import { demoLogins } from '@berlina/dev/logins';
import { inviteMember } from '@berlina/domain/accounts/invites';
import { disableMember } from '@berlina/domain/accounts/team';
import { readMail } from '@berlina/server/test/mailbox';
import { createTestCompany } from '@berlina/server/test/test-company';

import { openTab, pressContaining } from '../support/controls';
import { submitSignIn } from '../support/journey';
import { scene } from '../support/scene';

scene('signing in', null, async ({ page, say, shoot }) => {
  await shoot('sign-in');
  await submitSignIn(page, demoLogins.driver, 'wrong password');
  await page.getByRole('alert').waitFor();
  await shoot('sign-in-refused');
  await pressContaining(page, say('Forgot password?', 'Password dimenticata?'));
  await pressContaining(page, say('Send the code', 'Invia il codice'));
  await page.getByRole('textbox', { name: say('Code', 'Codice') }).fill('481920');
  await shoot('forgot-password');
});

scene('registering', null, async ({ page, berlina, say, shoot }) => {
  await page.goto('/register');
  await shoot('register');
  const typed = {
    name: 'Duomo NCC',
    address: 'Via Torino 1',
    vatNumber: '01234567897',
    ownerName: 'Elena Riva',
    email: 'elena@example.test',
    password: 'eight or more',
  };
  for (const [name, value] of Object.entries(typed)) await page.locator(`#${name}`).fill(value);
  await pressContaining(page, say('Register', 'Registrati'));
  await page.getByLabel(say('Code', 'Codice')).waitFor();
  await shoot('register-code');
  await page.getByLabel(say('Code', 'Codice')).fill((await readMail(berlina.mail, typed.email)).code);
  await pressContaining(page, say('Confirm', 'Conferma'));
  await page.waitForURL(/register\/done/);
  await shoot('register-done');
});

scene('joining and leaving a second company', null, async ({ page, berlina, say, shoot }) => {
  const company = await createTestCompany(berlina.db, berlina.url, {
    name: 'Lario Limousine e Noleggi con Conducente S.n.c.',
  });
  const invited = await company.owner.call(inviteMember, {
    body: { name: 'Nadia Costa', email: 'nadia.costa@example.test', role: 'driver' },
  });
  await page.goto((await readMail(berlina.mail, invited.email)).link);
  await shoot('invite');
  await page.goto('/invite/withdrawn');
  await shoot('invite-withdrawn');

  const freelance = await company.addMember({ email: 'amir.daoud@example.test' });
  await pressContaining(page, say('Go to sign-in', 'Vai all’accesso'));
  await submitSignIn(page, freelance.email);
  await page.getByText('Lario').scrollIntoViewIfNeeded();
  await shoot('company-choice');
  await pressContaining(page, /Lario/);
  await page.getByRole('tab', { name: say('Settings', 'Impostazioni') }).click();
  await shoot('driver-settings');
  await pressContaining(page, say('Location', 'Posizione'));
  await shoot('permission');
  await company.owner.call(disableMember, { params: freelance, body: {} });
  await page.getByText(say('Call the office', 'Chiama l’ufficio')).waitFor();
  await shoot('access-removed');
});

scene('account settings', 'driver', async ({ page, say, shoot }) => {
  await openTab(page, say('Settings', 'Impostazioni'));
  const buttonLabels = {
    profile: say('Edit profile', 'Modifica il profilo'),
    appearance: say('Appearance', 'Aspetto'),
    password: say('Change password', 'Cambia password'),
    'delete-account': say('Delete my account', 'Elimina il mio account'),
    'sign-out': say('Sign out', 'Esci'),
  };
  for (const [name, label] of Object.entries(buttonLabels)) {
    await pressContaining(page, label);
    await shoot(`settings-${name}`);
    await page.keyboard.press('Escape');
  }
});

scene('the team', 'owner', async ({ page, say, shoot }) => {
  await page.goto('/settings');
  await shoot('office-settings');
  await pressContaining(page, /^Team/);
  await shoot('team');
  await pressContaining(page, say('Invite someone', 'Invita qualcuno'));
  await shoot('team-invite');
  await page.keyboard.press('Escape');
  await pressContaining(page, /^Chiara Moretti/);
  await shoot('team-invited');
  await page.keyboard.press('Escape');
  await pressContaining(page, /^Amir Daoud/);
  await shoot('team-member');
  await pressContaining(page, say('Edit details', 'Modifica dati'));
  await shoot('team-member-form');
  await page.keyboard.press('Escape');
  await pressContaining(page, /^(Disable|Disattiva)$/);
  await shoot('team-disable');
  await page.keyboard.press('Escape');
  await page.context().setOffline(true);
  await page.getByText('Offline.').last().waitFor();
  await shoot('team-offline');
});

scene('a new company', 'emptyCompany', async ({ page, say, shoot }) => {
  await page.goto('/settings/company');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressContaining(page, /logo/)]);
  await chooser.setFiles('app/assets/icon.png');
  await page.getByText(say('Change the logo', 'Cambia il logo')).waitFor();
  await shoot('company');
  await page.getByText(say('Delete the company', 'Elimina l’azienda')).scrollIntoViewIfNeeded();
  await shoot('company-data');
  await pressContaining(page, say('Delete the company', 'Elimina l’azienda'));
  await shoot('company-delete');
});
