import { shiftDay } from '@berlina/domain/core/time';
import { getJob } from '@berlina/domain/jobs/endpoints';

import { button, field, press } from '../support/controls';
import { cutNetwork } from '../support/driving';
import { expect, submitSignIn, test } from '../support/journey';

test('the office reopens offline with days, team and registries that it never opened', async ({
  company,
  openBrowser,
}) => {
  const [kept, notKept] = [7, 9].map((days) => shiftDay(company.today, days));
  await company.addAssignedJob({ pickupAt: `${kept}T10:40`, notes: 'Two large suitcases' });
  await company.addClient({ name: 'Nicolò Barbieri', phone: '339 555 0177' });
  const page = await openBrowser('/', { serviceWorkers: 'allow' });
  await Promise.all([page.waitForResponse(`**/jobs?date=${kept}`), submitSignIn(page, company.owner.email)]);
  await cutNetwork(page);
  await expect(page.getByText('Changes need a connection.')).toBeVisible();

  await page.goto(`/day?date=${kept}`);
  await expect(button(page, 'New job')).toBeDisabled();
  await press(page, /10:40.*Malpensa/);
  await expect(page.getByText('Two large suitcases')).toBeVisible();

  await page.goto(`/day?date=${notKept}`);
  await expect(page.getByText('This is not saved on this device.')).toBeVisible();

  await page.goto('/registries');
  await page.getByRole('searchbox').fill('nicolo');
  await expect(page.getByText('Studio Ferretti')).toHaveCount(0);
  await press(page, /Nicolò Barbieri/);
  await expect(page.getByText('+39 339 555 0177').last()).toBeVisible();
});

test('a half-typed job keeps its content until the connection is back', async ({ company, openAs }) => {
  const job = await company.addJob();
  const page = await openAs(company.owner, `/jobs/${job.id}`);
  await field(page, 'Notes for the driver').fill('Child seat');
  await page.context().setOffline(true);
  await expect(button(page, 'Save')).toBeDisabled();

  await page.context().setOffline(false);
  await press(page, 'Save');
  await expect.poll(() => company.owner.call(getJob, { params: job })).toMatchObject({ notes: 'Child seat' });
});
