import { listAlerts, markAlertsRead } from '@berlina/domain/alerts/endpoints';
import { shiftDay } from '@berlina/domain/core/time';
import { cancelJob } from '@berlina/domain/jobs/endpoints';
import { createTestCompany } from '@berlina/server/test/test-company';

import { submitSignIn } from '../support/journey';
import { scene } from '../support/scene';

scene('alerts', null, async ({ page, berlina, say, shoot }) => {
  const { owner, driver, today, addAssignedJob, editJob } = await createTestCompany(berlina.db, berlina.url);
  await submitSignIn(page, driver.email);
  await page.getByRole('tab', { name: say('Alerts', 'Avvisi') }).click();

  const tomorrow = shiftDay(today, 1);
  const moved = await addAssignedJob({ pickupAt: `${tomorrow}T14:30` });
  const cancelled = await addAssignedJob({ pickupAddress: 'Milano Centrale', dropoffAddress: null });
  const takenAway = await addAssignedJob({ pickupAt: `${tomorrow}T19:10`, pickupAddress: 'Fiera Milano Rho' });
  const { items } = await driver.call(listAlerts);
  await driver.call(markAlertsRead, { body: { ids: items.map(({ id }) => id) } });

  await owner.call(cancelJob, { params: cancelled, body: {} });
  await editJob(takenAway, { driverId: null });
  await editJob(moved, { pickupAt: `${tomorrow}T15:15`, dropoffAddress: 'Corso Como 8, Milano' });
  await page.getByText(say('3 not seen yet', '3 da vedere')).waitFor();
  await shoot('alerts');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: say('Mark all as seen', 'Segna tutti come visti') }).click();
  await page.getByText(say('New alerts arrive', 'I nuovi avvisi arrivano')).waitFor();
  await shoot('alerts-offline');
});
