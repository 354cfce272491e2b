import { closeJob, startJob } from '@berlina/domain/driving/endpoints';
import { cancelJob, getJob } from '@berlina/domain/jobs/endpoints';
import { tap } from '@berlina/server/test/test-company';

import { button, press } from '../support/controls';
import { attachReceipt, inMilan, startNextJob, typeInto } from '../support/driving';
import { expect, test } from '../support/journey';

test('three jobs driven offline, with receipts, give every figure in the monthly report', async ({
  company,
  openAs,
}) => {
  const { id: vehicleId } = await company.addVehicle({ odometerKm: 1000 });
  for (const time of ['09:00', '12:00', '15:00'])
    await company.addAssignedJob({ vehicleId, pickupAt: `${company.today}T${time}` });
  const driver = await openAs(company.driver, '/', inMilan);
  await button(driver, 'Start job').waitFor();
  await driver.context().setOffline(true);

  for (const [endKm, type, amount] of [
    ['1.100', 'Fuel', '40'],
    ['1130', 'Toll', '7,40'],
    ['1,187', 'Parking', '12.50'],
  ]) {
    await startNextJob(driver);
    await press(driver, 'Close job');
    await typeInto(driver, 'End kilometres', endKm);
    await press(driver, type);
    await typeInto(driver, 'Amount', amount);
    await attachReceipt(driver);
    await press(driver, 'Add expense');
    await press(driver, 'Close job');
  }
  await expect(driver.getByText('9 changes saved on this phone')).toBeVisible();
  await driver.context().setOffline(false);

  const office = await openAs(company.owner, '/report');
  for (const figure of [/^3 jobs/, '187 km', 'Fuel €40.00', 'Toll €7.40', 'Parking €12.50'])
    await expect(office.getByText(figure).first()).toBeVisible();
  await press(office, 'Settle €59.90');
  await expect(office.getByRole('button', { name: 'View receipt' })).toHaveCount(3);
  await press(office, 'View receipt');
  await expect(office.locator('img[alt="Receipt"]')).toHaveAttribute('src', /^data:image\/jpeg/);
  await press(office, 'Close');
  await press(office, 'Mark settled');
  await office.getByText('was paid back €59.90').waitFor();
  await press(office, 'Mark settled');
  await expect(button(office, 'See expenses')).toBeVisible();
});

test('Day shows a report that crossed a cancellation, and the office accepts it', async ({ company, openAs }) => {
  const params = await company.addAssignedJob({ pickupAt: `${company.today}T09:00` });
  await company.owner.call(cancelJob, { params, body: {} });
  await company.driver.call(startJob, { params, body: { ...tap(), startKm: 100 } });
  await company.driver.call(closeJob, { params, body: { ...tap(), endKm: 207 } });
  const page = await openAs(company.owner);

  await press(page, /09:00.*Malpensa/);
  await expect(page.getByText(/Closed at 207 km/)).toBeVisible();
  await press(page, 'Accept');
  await press(page, 'Accept report');
  await expect(page.getByText('107 km')).toBeVisible();
  expect(await company.owner.call(getJob, { params })).toMatchObject({ status: 'closed', needsReview: false });
});
