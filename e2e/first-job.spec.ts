import { randomUUID } from 'node:crypto';

import { button, choose, enter, field, openTab, press } from './support/controls';
import { inMilan, typeInto } from './support/driving';
import { expect, test } from './support/journey';
import { inviteMarco, registerDuomo } from './support/register';

test('a company registers, follows its first steps, and sees its first job driven and closed', async ({
  berlina,
  openBrowser,
}) => {
  const office = await openBrowser('/register');
  await registerDuomo(office, berlina.mail, `${randomUUID()}@example.test`);

  await press(office, /^Add a vehicle/);
  await field(office, 'Plate').fill('AB123CD');
  await field(office, 'Seats').fill('4');
  await press(office, 'Save');

  await press(office, /^Invite a driver/);
  const driver = await openBrowser(await inviteMarco(office, berlina.mail, `${randomUUID()}@example.test`), inMilan);
  await field(driver, 'Password').fill('a password of my own');
  await press(driver, 'Accept invitation');
  await expect(driver.getByText('No jobs ahead.')).toBeVisible();

  await office.goto('/registries');
  await press(office, 'New client');
  await field(office, 'Name').fill('Studio Ferretti');
  await press(office, 'Save');

  await openTab(office, 'Day');
  await press(office, /^Create a job/);
  await choose(office, 'Client', 'Studio Ferretti');
  await enter(office, 'Time', '1040');
  await enter(office, 'Pickup', 'Linate Airport');
  await choose(office, 'Driver', 'Marco Conti');
  await choose(office, 'Vehicle', 'AB123CD');
  await press(office, 'Save');
  const row = button(office, /10:40.*Linate/);
  await expect(row).toContainText('Assigned');

  for (const [step, label, km] of [
    ['Start job', 'Start kilometres', '10000'],
    ['Close job', 'End kilometres', '10024'],
  ]) {
    await press(driver, step);
    await typeInto(driver, label, km);
    await press(driver, step);
  }
  await expect(row).toContainText(/Closed.*Marco Conti.*AB123CD/);
});
