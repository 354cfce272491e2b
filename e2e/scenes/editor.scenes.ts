import { sql } from '@berlina/server/core/database';

import { press, pressContaining } from '../support/controls';
import { scene } from '../support/scene';

scene('new job', 'owner', async ({ page, say, shoot }) => {
  const tap = (english: string, italian: string) => pressContaining(page, say(english, italian));

  await page.goto('/jobs/new');
  await shoot('job-new');
  await tap('Save', 'Salva');
  await shoot('job-new-incomplete');

  await tap('Client:', 'Cliente:');
  await shoot('job-client');
  await tap('Studio Ferretti', 'Studio Ferretti');
  await tap('Time:', 'Ora:');
  await shoot('job-time');
  await page.keyboard.press('Escape');
  await tap('Add a passenger', 'Aggiungi passeggero');
  await shoot('job-passenger');
  await tap('New passenger', 'Nuovo passeggero');
  await shoot('job-passenger-form');
  await page.keyboard.press('Escape');
  await press(page, say('Close', 'Chiudi'));
  await tap('Pickup:', 'Partenza:');
  await page.getByRole('dialog').getByText('Milano').first().waitFor();
  await shoot('job-address');
  await page.keyboard.type('malp');
  await tap('Malpensa Airport, Terminal 1', 'Malpensa Airport, Terminal 1');
  await tap('Drop-off:', 'Destinazione:');
  await page.getByRole('dialog').getByRole('textbox').fill('Via Manzoni 29, Milano 45.4706, 9.1928');
  await shoot('job-address-pinned');
  await tap('Done', 'Fatto');
  await page.getByRole('radio', { name: say('Supplier', 'Fornitore') }).click();
  await tap('Supplier:', 'Fornitore:');
  await tap('Lario Limousine', 'Lario Limousine');
  await page.getByRole('checkbox', { name: say('Paid', 'Pagato') }).scrollIntoViewIfNeeded();
  await shoot('job-supplier-and-price');
  await tap('Back', 'Indietro');
  await shoot('job-unsaved');
});

scene('stored job', 'owner', async ({ page, berlina, say, shoot }) => {
  const tap = (english: string, italian: string) =>
    page
      .getByRole('button', { name: say(english, italian), exact: true })
      .last()
      .click();
  const { id, driverName } = await berlina.db.one(sql`
    select j.id, m.name as driver_name from jobs j join members m on m.id = j.driver_id
    where j.status = 'assigned' and stops <> '{}' order by pickup_at desc limit 1`);

  await page.goto(`/jobs/${id}`);
  await shoot('job');
  for (const [name, english, italian] of [
    ['confirmation', 'Send confirmation', 'Invia conferma'],
    ['repeat', 'Repeat', 'Ripeti'],
    ['close-for-driver', 'Close job', 'Chiudi servizio'],
  ]) {
    await tap(english, italian);
    await shoot(`job-${name}`);
    await tap('Close', 'Chiudi');
  }

  await tap('Duplicate', 'Duplica');
  await shoot('job-copy');
  await tap('Driver: Choose', 'Autista: Scegli');
  await shoot('job-driver');
  await page.getByRole('dialog').getByRole('button', { name: driverName }).click();
  await tap('Save', 'Salva');
  await page.getByRole('dialog').waitFor();
  await shoot('job-conflict');

  await page.goto(`/jobs/${id}`);
  await tap('Cancel job', 'Annulla il servizio');
  await page.getByLabel(say('Reason', 'Motivo')).fill(say('Meeting called off', 'Riunione saltata'));
  await page.getByLabel(say('Fee to bill', 'Penale da addebitare')).fill('40');
  await shoot('job-cancel');
  await page.keyboard.press('Enter');
  await page.getByText(say('Fee of', 'Penale di')).waitFor();
  await shoot('job-cancelled');
});

scene('closed job', 'owner', async ({ page, berlina, say, shoot }) => {
  const { id } = await berlina.db.one(sql`
    select id from jobs where status = 'closed' and invoice_id is null and pickup_lat is not null limit 1`);
  await page.goto(`/jobs/${id}`);
  await shoot('job-closed');
  await page.getByText(say('started the job', 'ha iniziato il servizio')).scrollIntoViewIfNeeded();
  await shoot('job-history');

  await page.getByLabel(say('Flight', 'Volo')).fill('LH250');
  await berlina.db.run(sql`update jobs set version = version + 1, price_cents = 14000, notes = null where id = ${id}`);
  await page.getByRole('button', { name: say('Save', 'Salva') }).click();
  await page.getByRole('dialog').waitFor();
  await shoot('job-colleague');

  await page.reload();
  await page.getByText(say('started the job', 'ha iniziato il servizio')).waitFor();
  await page.context().setOffline(true);
  await page.getByRole('status').getByText('Offline.').waitFor();
  await shoot('job-offline');
});
