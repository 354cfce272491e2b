import { createFormats } from '@berlina/domain/core/format';
import { shiftDay } from '@berlina/domain/core/time';
import { getJob } from '@berlina/domain/jobs/endpoints';

import { DESKTOP } from '../support/chromium';
import { choose, openTab, press } from '../support/controls';
import { expect, test } from '../support/journey';

test('Day shows a colleague’s new job by itself, and two taps assign it', async ({ company, openAs }) => {
  await company.usualVehicle();
  const page = await openAs(company.owner);
  const job = await company.addJob({ pickupAt: `${company.today}T23:50` });
  const row = page.getByRole('button', { name: /23:50.*Malpensa/ });
  await expect(row).toContainText('Unassigned');

  let taps = 0;
  await page.exposeFunction('countTap', () => taps++);
  await page.evaluate('addEventListener("pointerdown", () => countTap(), true)');
  await press(page, 'Assign driver and vehicle');
  await press(page, /Marco Conti.*GH482KL/);

  await expect(row).toContainText(/Assigned.*Marco Conti.*GH482KL.*Not seen yet/);
  await expect(page.getByRole('button', { name: 'Call Marco Conti' })).toBeVisible();
  expect(await company.owner.call(getJob, { params: job })).toMatchObject({ driverId: company.driver.id });
  expect(taps).toBe(2);

  await press(page, 'Undo');
  await expect(row).toContainText('Unassigned');
});

test('a sick driver’s jobs are listed, and handed to a colleague', async ({ company, openAs }) => {
  await company.addMember({ name: 'Sara Villa', status: 'invited' });
  // Long enough to still be running if midnight passes during the journey.
  await company.addAssignedJob({ pickupAt: `${company.today}T23:50`, durationMinutes: 120 });
  const page = await openAs(company.owner);

  await openTab(page, 'Calendar');
  await page.getByRole('button', { name: 'Mark away' }).first().click();
  await choose(page, 'Driver or vehicle', 'Marco Conti');
  await press(page, 'Save');

  await press(page, 'Reassign');
  await press(page, /Sara Villa.*Invited/);
  await expect(page.getByText('No jobs to reassign on these days.')).toBeVisible();
});

test('on a desktop, a past job is reached from the attention line, the timeline and search', async ({
  company,
  openAs,
}) => {
  const date = shiftDay(company.today, -1);
  const job = await company.addAssignedJob({ pickupAt: `${date}T10:40`, flightNumber: 'BA578' });
  const page = await openAs(company.owner, '/', { viewport: DESKTOP });
  const row = page.getByRole('button', { name: /10:40.*Malpensa/ });

  await press(page, /1\snot\sstarted/);
  await expect(row).toContainText(createFormats('en', company.owner.caller.company).day(date));
  await press(page, 'Back');

  await press(page, 'Search jobs');
  await page.getByRole('searchbox').fill('ba 578');
  await expect(row).toContainText(job.reference);
  await press(page, 'Back');

  await press(page, 'Previous day');
  await openTab(page, 'By vehicle');
  await row.click();
  await expect(page.getByRole('heading', { name: job.reference })).toBeVisible();
});
