import { sql } from '@berlina/server/core/database';

import { scene } from '../support/scene';

scene('requests', 'owner', async ({ page, say, shoot }) => {
  const tap = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true, disabled: false }).first().click();
  const tab = (name: string) => page.getByRole('tab', { name }).first().click();
  const isPhone = page.viewportSize().width < 900;
  const back = () => isPhone && tap(say('Back', 'Indietro'));

  await tab(say('Requests', 'Richieste'));
  await shoot('requests');
  await tap(say('Reject', 'Rifiuta'));
  await shoot('requests-reject');
  await page.keyboard.press('Escape');
  await tap(say('Add a request', 'Aggiungi una richiesta'));
  await shoot('requests-paste');
  await page.keyboard.press('Escape');
  await tap(say('Confirm', 'Conferma'));
  await page.getByText(say('Reply sent', 'Risposta inviata')).first().waitFor();
  await shoot('requests-just-confirmed');

  await tap(/^Hotel Aurora concierge/);
  await shoot('request');
  await page.getByLabel(say('Flight', 'Volo'), { exact: true }).fill('JL46');
  await shoot('request-fields');
  await tap(say('Save', 'Salva'));
  await tap(new RegExp(`^${say('Bill to', 'Addebita a')} Hotel`));
  await shoot('request-payer');
  await page.keyboard.press('Escape');
  await back();

  await page.getByRole('button', { name: /^Hotel Aurora concierge/ }).hover();
  await page.mouse.wheel(0, 3000);
  await page.getByRole('button', { name: /^Chiara Rota/ }).scrollIntoViewIfNeeded();
  if (!isPhone) await tap(/^Chiara Rota/);
  await shoot('requests-change');
  await tap(say('Choose another job', 'Scegli un altro servizio'));
  await shoot('requests-job-choice');
  await page.keyboard.press('Escape');

  await tab(say('Rejected', 'Rifiutate'));
  await shoot('requests-rejected');
  await tab(say('Other', 'Altro'));
  await shoot('requests-other');
  await tab(say('Pending', 'Nuove'));
  await page.context().setOffline(true);
  await page.getByText('Offline.').last().waitFor();
  await shoot('requests-offline');
});

scene('request sources', 'emptyCompany', async ({ page, berlina, say, shoot }) => {
  await page.goto('/requests');
  await page.getByRole('button', { name: say('Mailbox and website', 'Posta e sito web') }).click();
  await shoot('request-sources');
  await page.getByRole('button', { name: say('Connect a mailbox', 'Collega una casella') }).click();
  await page.getByLabel(say('Email address', 'Indirizzo email')).fill('info@navigli.test');
  await shoot('request-sources-mailbox');

  // Never due for a check, so nothing is called.
  await berlina.db.run(sql`
    insert into mailboxes (company_id, host, port, username, password, uid_validity, last_uid, checking_until, problem)
    select id, 'imap.navigli.test', 993, 'info@navigli.test', '', '1', 0, 'infinity', 'mailbox_login_refused'
    from companies where name like '%Navigli%'`);
  await page.goto('/requests');
  await shoot('requests-mailbox-failing');
  await page.getByRole('button', { name: say('Your mailbox is not', 'La casella di posta non') }).click();
  await shoot('request-sources-failing');
});

scene('booking page', null, async ({ page, berlina, say, shoot }) => {
  const { slug } = await berlina.db.one(sql`select slug from booking_addresses order by slug limit 1`);
  await page.goto(`/book/${slug}`);
  await shoot('booking-page');
  const booking = {
    pickup: 'Linate',
    date: '2020-01-01',
    time: '09:30',
    name: 'Anna Keller',
    email: 'anna@example.test',
  };
  for (const [name, value] of Object.entries(booking)) await page.locator(`#${name}`).fill(value);
  await page.getByText(say('Add a return trip', 'Aggiungi il ritorno')).click();
  await page.getByRole('link').last().scrollIntoViewIfNeeded();
  await shoot('booking-page-foot');
  await page.getByRole('button').last().click();
  await page.getByRole('alert').waitFor();
  await shoot('booking-page-fault');
  await page.goto(`/book/${slug}/sent`);
  await shoot('booking-page-sent');
  await page.goto('/book/unknown');
  await shoot('booking-page-not-found');
});
