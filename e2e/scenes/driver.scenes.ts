import { HOUR_MS, shiftDay, toWallTime } from '@berlina/domain/core/time';
import { cancelJob } from '@berlina/domain/jobs/endpoints';
import { passengers } from '@berlina/domain/registries/endpoints';
import { createTestCompany } from '@berlina/server/test/test-company';

import { press } from '../support/controls';
import { attachReceipt, typeInto } from '../support/driving';
import { submitSignIn } from '../support/journey';
import { scene } from '../support/scene';

// A company of its own, so that there is a job about to start at any hour.
scene('a job from start to close', null, async ({ page, berlina, say, shoot }) => {
  const company = await createTestCompany(berlina.db, berlina.url);
  const { id: vehicleId } = await company.addVehicle({ odometerKm: 48_210, licenceNumber: 'No. 214, Milano' });
  const family = [
    { name: 'Anna Keller', phone: '+49 171 392 0017' },
    { name: 'Jonas Keller', notes: 'Child seat' },
  ];
  const passengerIds = await Promise.all(
    family.map(async (body) => (await company.owner.call(passengers.create, { body })).id),
  );
  const pickupAt = toWallTime(Date.now() + 0.8 * HOUR_MS, 'Europe/Rome');
  const job = await company.addAssignedJob({
    vehicleId,
    pickupAt,
    passengerIds,
    flightNumber: 'LH248',
    paymentMethod: 'cash',
    notes: 'Arrivals, exit 7',
  });
  const later = await company.addAssignedJob({
    vehicleId,
    pickupAddress: 'Piazza Gae Aulenti 3, Milano',
    dropoffAddress: 'Linate Airport',
    flightNumber: 'AZ2093',
  });
  await company.editJob(later, { pickupAt: `${shiftDay(company.today, 1)}T15:15` });
  const [start, close, back] = [
    say('Start job', 'Inizia servizio'),
    say('Close job', 'Chiudi servizio'),
    say('Back', 'Indietro'),
  ];

  await submitSignIn(page, company.driver.email);
  await page.getByText('Malpensa').waitFor();
  await shoot('my-jobs');
  await press(page, start);
  await shoot('start-job');
  await press(page, start);
  await shoot('location-explained');
  await press(page, say('Not now', 'Non ora'));
  await shoot('my-jobs-started');

  await press(page, /Malpensa/);
  await shoot('job-detail');
  await press(page, say('Navigate to pickup', 'Vai alla partenza'));
  await shoot('navigate');
  await page.keyboard.press('Escape');
  await press(page, say('Name sign', 'Cartello'));
  await press(page, say('Turn the name', 'Ruota il nome'));
  await shoot('name-sign');
  await press(page, say('Edit the name', 'Modifica il nome'));
  await shoot('name-sign-form');
  await page.keyboard.press('Escape');
  await page.goBack();
  await press(page, say('Job sheet', 'Foglio di servizio'));
  await shoot('job-sheet');
  await press(page, back);

  await company.owner.call(cancelJob, { params: job, body: {} });
  await page
    .getByRole('button', { name: say('Follow the office’s change', 'Accetta la modifica') })
    .scrollIntoViewIfNeeded();
  await shoot('job-cancelled-under-way');

  await page.context().setOffline(true);
  await press(page, close);
  await typeInto(page, say('End kilometres', 'Chilometri finali'), '48317');
  await press(page, say('Fuel', 'Carburante'));
  await typeInto(page, say('Amount', 'Importo'), '40');
  await attachReceipt(page, say('Choose photo', 'Scegli foto'));
  await shoot('expense');
  await press(page, say('View receipt', 'Vedi ricevuta'));
  await shoot('expense-receipt');
  await page.keyboard.press('Escape');
  await press(page, say('Add expense', 'Aggiungi spesa'));
  await page.getByRole('radio', { name: say('Cash', 'Contanti') }).click();
  await shoot('close-job');
  await press(page, close);
  await shoot('my-jobs-offline');
  await press(page, /Offline/);
  await shoot('unsent');
});

scene('past jobs and expenses', 'driver', async ({ page, say, shoot }) => {
  await press(page, say('Past jobs', 'Servizi passati'));
  await shoot('past-jobs');
  await page.goto('/expenses');
  await shoot('expenses');
});
