import { closeJob, getLastPosition } from '@berlina/domain/driving/endpoints';
import { getJob } from '@berlina/domain/jobs/endpoints';
import { tap } from '@berlina/server/test/test-company';

import { press } from '../support/controls';
import { inMilan, startNextJob, typeInto } from '../support/driving';
import { expect, test } from '../support/journey';

test('acceptance check 6: a close below the start kilometres is rejected', async ({ company, openAs }) => {
  const job = await company.addAssignedJob();
  const page = await openAs(company.driver, '/', inMilan);

  await press(page, 'Start job');
  await typeInto(page, 'Start kilometres', '10,000');
  await press(page, 'Start job');
  await press(page, 'Close job');
  await typeInto(page, 'End kilometres', '9.990');
  await press(page, 'Close job');

  await expect(page.getByRole('alert')).toHaveText('End kilometres cannot be below the start kilometres.');
  await expect
    .poll(() => company.owner.call(getJob, { params: job }))
    .toMatchObject({ status: 'started', startKm: 10_000 });
  expect(await company.driver.refusal(closeJob, { params: job, body: { ...tap(), endKm: 9990 } })).toMatchObject({
    status: 422,
  });
});

test('acceptance check 8: another driver’s job is denied', async ({ company, openAs }) => {
  const job = await company.addAssignedJob();
  const page = await openAs(await company.addMember(), `/jobs/${job.id}`);
  await expect(page.getByText('Access denied')).toBeVisible();
  await expect(page.getByText('Malpensa')).toHaveCount(0);
});

test('acceptance check 10: Navigate opens Waze with the destination, in one tap once it is chosen', async ({
  company,
  openAs,
}) => {
  await company.addAssignedJob({ pickupAddress: 'Via Dante 7 & 9, Milano' });
  const page = await openAs(company.driver);
  // Answered here, so that nothing leaves this machine.
  await page.context().route('https://waze.com/**', (route) => route.fulfill({ body: 'Waze' }));
  const destination = 'https://waze.com/ul?q=Via%20Dante%207%20%26%209%2C%20Milano&navigate=yes';

  await press(page, 'Navigate to pickup');
  await page.getByRole('checkbox', { name: 'Always use this app' }).click();
  for (const name of ['Waze', 'Navigate to pickup']) {
    const [opened] = await Promise.all([page.context().waitForEvent('page'), press(page, name)]);
    await expect(opened).toHaveURL(destination);
    await opened.close();
  }
});

test('Start takes 2 taps, an expense 2, and Close 2 with 1 more for the payment', async ({ company, openAs }) => {
  const vehicle = await company.addVehicle({ odometerKm: 48_210 });
  const job = await company.addAssignedJob({ vehicleId: vehicle.id, paymentMethod: 'cash' });
  const page = await openAs(company.driver, '/', inMilan);
  await page.evaluate(() => addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true));
  const taps = () => page.evaluate(() => window.taps);

  await startNextJob(page);
  expect(await taps()).toBe(2);
  await expect
    .poll(() => company.owner.call(getLastPosition, { params: job }))
    .toMatchObject({ position: { lat: 45.4642 } });

  await press(page, 'Close job');
  await typeInto(page, 'End kilometres', '48 317');
  await expect(page.getByText('107 km')).toBeVisible();
  await press(page, 'Toll');
  await typeInto(page, 'Amount', '7,40');
  await press(page, 'Add expense');
  await page.getByRole('radio', { name: 'Card' }).click();
  await press(page, 'Close job');
  expect(await taps()).toBe(2 + 2 + 3);

  await expect
    .poll(() => company.owner.call(getJob, { params: job }))
    .toMatchObject({ status: 'closed', startKm: 48_210, endKm: 48_317, paid: true, paymentMethod: 'card' });
});
