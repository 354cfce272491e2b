import { getJob, listJobsOfDay } from '@berlina/domain/jobs/endpoints';

import { choose, enter, press } from '../support/controls';
import { expect, test } from '../support/journey';

test('acceptance check 2: five passengers on a four-seat vehicle block saving', async ({ company, openAs }) => {
  await company.usualClient();
  await company.addVehicle({ plate: 'AB123CD', seats: 4 });
  const jobsOfToday = async () => (await company.owner.call(listJobsOfDay, { query: { date: company.today } })).items;
  const page = await openAs(company.owner, `/jobs/new?date=${company.today}`);

  await choose(page, 'Client', 'Studio Ferretti');
  await enter(page, 'Time', '1040');
  await enter(page, 'Pickup', 'Linate Airport https://maps.google.com/?q=45.4614,9.2786');
  await page.getByLabel('Flight').fill('ba 578');
  await page.getByRole('textbox', { name: 'Passengers' }).fill('5');
  await choose(page, 'Vehicle', 'AB123CD');
  await press(page, 'Save');
  await expect(page.getByText('Too many passengers: AB123CD has only 4 seats.')).toBeInViewport();
  expect(await jobsOfToday()).toEqual([]);

  await page.getByRole('textbox', { name: 'Passengers' }).fill('4');
  await press(page, 'Save');
  await press(page, 'Open');
  await expect(page.getByText('Giulia Bianchi created the job')).toBeVisible();
  expect(await jobsOfToday()).toMatchObject([
    { passengerCount: 4, flightNumber: 'BA578', pickupAddress: 'Linate Airport', pickupLat: 45.4614 },
  ]);
});

test('a conflict is named, and the office overrides it', async ({ company, openAs }) => {
  const [other, job] = [await company.addAssignedJob(), await company.addJob()];
  const page = await openAs(company.owner, `/jobs/${job.id}`);

  await choose(page, 'Driver', 'Marco Conti');
  await choose(page, 'Vehicle', 'GH482KL');
  await press(page, 'Save');
  await expect(page.getByText(`Marco Conti and GH482KL already have job ${other.reference}`)).toBeVisible();
  await press(page, 'Go back');
  expect((await company.owner.call(getJob, { params: job })).status).toBe('unassigned');

  await press(page, 'Save');
  await press(page, 'Save anyway');
  await expect(page.getByText(`Job ${job.reference} saved`)).toBeVisible();
  expect((await company.owner.call(getJob, { params: job })).status).toBe('assigned');
});

test('a save over a colleague’s change shows it and keeps what was typed', async ({ company, openAs }) => {
  const job = await company.addJob({ priceCents: 13_000 });
  const page = await openAs(await company.addMember({ role: 'office' }), `/jobs/${job.id}`);

  await expect(page.getByLabel('Price before VAT')).toHaveValue('130.00');
  await company.editJob(job, { flightNumber: 'LH248' });
  await expect(page.getByLabel('Flight')).toHaveValue('LH248');

  await page.getByLabel('Notes for the driver').fill('Child seat');
  await company.editJob(job, { priceCents: 14_000 });
  await press(page, 'Save');
  const sheet = page.getByRole('dialog', { name: 'Giulia Bianchi changed this job meanwhile' });
  await expect(sheet).toContainText('Price: €140.00, was €130.00');

  await press(page, 'Save mine too');
  await expect(page.getByText(`Job ${job.reference} saved`)).toBeVisible();
  const saved = await company.owner.call(getJob, { params: job });
  expect(saved).toMatchObject({ notes: 'Child seat', priceCents: 14_000, flightNumber: 'LH248' });
});
