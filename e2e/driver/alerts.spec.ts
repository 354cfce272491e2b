import { getJob } from '@berlina/domain/jobs/endpoints';

import { button, choose, enter, openTab, press } from '../support/controls';
import { expect, submitSignIn, test } from '../support/journey';

for (const socket of ['open', 'cut']) {
  test(`acceptance checks 4 and 5: assigning and moving a job alert its driver, with the socket ${socket}`, async ({
    company,
    openAs,
    openBrowser,
  }) => {
    const [job] = await Promise.all([company.addJob(), company.usualVehicle()]);
    const driver = await openBrowser('about:blank');
    if (socket === 'cut') await driver.routeWebSocket(/live/, (connection) => connection.close());
    await driver.goto('/');
    await submitSignIn(driver, company.driver.email);
    await openTab(driver, 'Alerts');
    const office = await openAs(company.owner, `/day?date=${job.pickupAt.slice(0, 10)}`);

    await press(office, /10:40.*Malpensa/);
    await choose(office, 'Driver', 'Marco Conti');
    await choose(office, 'Vehicle', 'GH482KL');
    await press(office, 'Save');
    await expect(driver.getByText('Job assigned')).toBeVisible({ timeout: 40_000 });
    expect(await company.owner.call(getJob, { params: job })).toMatchObject({ status: 'assigned' });

    await press(office, /10:40.*Assigned/);
    await enter(office, 'Time', '1515');
    await press(office, 'Save');
    await button(office, /15:15.*Malpensa/).waitFor();
    // Without a socket, coming back to the app is one of the moments at which it asks.
    if (socket === 'cut') await driver.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(button(driver, /Job moved/)).toContainText('15:15, was 10:40');

    await openTab(driver, 'My Jobs');
    await expect(button(office, /15:15.*Malpensa/)).toContainText('Not seen yet');
    await press(driver, /15:15.*10:40.*Moved/);
    await expect(office.getByText('Not seen yet')).toHaveCount(0);
  });
}
