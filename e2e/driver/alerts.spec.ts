import { shiftDay } from '@berlina/domain/core/time';

import { expect, test } from '../support/journey';

test('a moved job shows its old time struck through until it is opened', async ({ company, openAs }) => {
  const job = await company.addAssignedJob();
  const page = await openAs(company.driver);
  await company.editJob(job, { pickupAt: `${shiftDay(company.today, 1)}T15:15` });
  await expect(page.getByLabel('was 10:40')).toBeVisible();

  await page.getByRole('button', { name: /15:15.*Moved/ }).click();
  await page.goBack();
  await expect(page.getByRole('button', { name: /15:15.*Assigned/ })).not.toContainText('10:40');
});
