import { reportArrival, sendLocations, startJob } from '@berlina/domain/driving/endpoints';
import { createTestCompany, tap } from '@berlina/server/test/test-company';

import { submitSignIn } from '../support/journey';
import { scene } from '../support/scene';

scene('day', 'owner', async ({ page, shoot, say }) => {
  await shoot('day');
  const list = page.getByRole('tab', { name: say('List', 'Elenco') });
  if (await list.isVisible()) {
    await page.getByRole('tab', { name: say('By vehicle', 'Per veicolo') }).click();
    await page.getByRole('button', { name: say('Next day', 'Giorno successivo') }).click();
    await shoot('day-by-vehicle');
    await page.getByRole('button', { name: say('Previous day', 'Giorno precedente') }).click();
    await list.click();
  }
  await page.getByRole('tab', { name: say('Unassigned', 'Da assegnare') }).click();
  await shoot('day-unassigned');

  const assign = page.getByRole('button', { name: say('Assign driver and vehicle', 'Assegna autista e veicolo') });
  await assign.last().click();
  await shoot('assign');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: say('Next 24 h', 'Prossime 24 h') }).click();
  await shoot('attention');

  await page.goto('/search');
  await page.getByRole('searchbox').fill('keller');
  await page.getByText('Anna Keller').first().waitFor();
  await shoot('job-search');

  await page.goto('/day?date=2040-03-14');
  await shoot('day-empty');
  await page.context().setOffline(true);
  await page
    .getByRole('button', { name: say('15 March', '15 marzo') })
    .first()
    .click();
  await shoot('day-offline');
});

scene('calendar', 'owner', async ({ page, shoot, say }) => {
  await page.goto('/calendar');
  await shoot('calendar-month');
  await page.getByRole('tab', { name: say('Week', 'Settimana') }).click();
  await shoot('calendar-week');

  await page.getByRole('button', { name: say('On leave', 'Ferie') }).click();
  await shoot('absence');
  await page.getByRole('button', { name: say('Edit', 'Modifica') }).click();
  await shoot('absence-form');
});

// The demo has a started job only at some hours.
scene('a started job', null, async ({ page, berlina, shoot, say }) => {
  const { owner, driver, addAssignedJob } = await createTestCompany(berlina.db, berlina.url);
  const params = await addAssignedJob({ pickupAt: tap().at });
  await driver.call(startJob, { params, body: { ...tap(), startKm: 48_210 } });
  await driver.call(reportArrival, { params, body: tap() });
  await driver.call(sendLocations, { body: { jobId: params.id, lat: 45.6274, lng: 8.7124, at: tap().at } });
  await addAssignedJob({ pickupAt: params.pickupAt, pickupAddress: 'Via Tortona 27', dropoffAddress: null });

  await submitSignIn(page, owner.email);
  await page.getByRole('tab').first().waitFor();
  await shoot('day-started');
  await page.getByRole('button', { name: 'Malpensa' }).click();
  await page.getByText(say('Last position', 'Ultima posizione')).waitFor();
  await shoot('job-progress');
});

scene('first steps', 'emptyCompany', async ({ page, shoot, say }) => {
  await page.getByText(say('First steps', 'Primi passi')).waitFor();
  await shoot('first-steps');
});
