import { getJob } from '@berlina/domain/jobs/endpoints';
import { clients } from '@berlina/domain/registries/endpoints';

import { field, openTab, press } from '../support/controls';
import { expect, test } from '../support/journey';

test('acceptance check 1: a new vehicle appears in Vehicles, and lowering its seats names the job affected', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.owner);
  await openTab(page, 'Registries');
  await openTab(page, 'Vehicles');
  await press(page, 'New vehicle');
  await field(page, 'Plate').fill('AB123CD');
  await field(page, 'Seats').fill('4');
  await press(page, 'Save');

  await press(page, /AB123CD.*4 seats/);
  await press(page, 'Edit');
  await expect(page).toHaveURL(/edit$/);
  const job = await company.addAssignedJob({ vehicleId: page.url().split('/').at(-2), passengerCount: 4 });
  await field(page, 'Seats').fill('3');
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText(job.reference);
  await press(page, 'Save anyway');
  await expect(page.getByText('3 seats').last()).toBeVisible();
});

test('a client is found by a misspelt name, edited beside a colleague, archived and restored', async ({
  company,
  openAs,
}) => {
  const client = await company.usualClient();
  await Promise.all([company.addClient({ name: 'Hotel Aurora' }), company.addJob()]);
  const page = await openAs(company.owner, '/registries');

  await page.getByRole('searchbox').fill('ferreti');
  await expect(page.getByRole('button', { name: /Hotel Aurora|Studio Ferretti/ })).toHaveCount(1);
  await press(page, /Studio Ferretti/);

  await press(page, 'Edit');
  await field(page, 'Phone').fill('02 5550 1310');
  await company.owner.call(clients.update, { params: client, body: { ...client, email: 'info@ferretti.test' } });
  await press(page, 'Save');
  await expect(page.getByText(/Their changes now stand beside yours/)).toBeVisible();
  await expect(field(page, 'Phone')).toHaveValue('02 5550 1310');
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: 'Call Studio Ferretti' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Email Studio Ferretti' })).toBeVisible();

  await press(page, 'Delete');
  await expect(page.getByRole('dialog')).toContainText('archived instead');
  await press(page, 'Archive');
  await page.getByRole('button', { name: 'Restore' }).waitFor();
  await page.goto('/registries');
  await press(page, 'Show archived');
  await press(page, /Studio Ferretti/);
  await press(page, 'Restore');
  await expect(page.getByRole('button', { name: 'New job' })).toBeVisible();
});

test('a lookalike is offered, and once saved anyway it can be merged', async ({ company, openAs }) => {
  const job = await company.addJob();
  const page = await openAs(company.owner, '/registries/clients/new');
  await field(page, 'Name').fill('Studio Ferreti Srl');
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('Studio Ferretti');
  await press(page, 'Save anyway');
  await press(page, 'Open');

  await press(page, 'Merge');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Studio Ferretti/ })
    .click();
  await press(page, 'Merge the two');
  await expect(page.getByRole('button', { name: /Malpensa/ })).toBeVisible();
  expect((await company.owner.call(getJob, { params: job })).clientName).toBe('Studio Ferreti Srl');
});

test('a file is previewed, remapped, imported and exported', async ({ company, openAs }) => {
  const page = await openAs(company.owner, '/registries');
  await press(page, 'Import from a file');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose a file')]);
  const buffer = Buffer.from('Cliente;Handy\nNicolò Neri;3475550118\n;3395550177', 'latin1');
  await chooser.setFiles({ name: 'clienti.csv', mimeType: 'text/csv', buffer });

  await openTab(page, 'Problems 1');
  await expect(page.getByText('Line 3')).toBeVisible();
  await press(page, /Columns/);
  await press(page, /^Handy:/);
  await press(page, 'Mobile');
  await press(page, 'Use these columns');
  await press(page, 'Import 1 row');
  await expect(page.getByRole('button', { name: /Nicolò Neri.*347.555.0118/ })).toBeVisible();

  await press(page, 'Import and export');
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export to Excel')]);
  expect(download.suggestedFilename()).toBe('Clients.xlsx');
});

test('a client is added from the job editor without leaving the job', async ({ company, openAs }) => {
  const page = await openAs(company.owner);
  await page.getByRole('button', { name: 'New job' }).first().click();
  await press(page, /^Client:/);
  await page.getByRole('dialog').getByRole('searchbox').fill('Paolo Neri');
  await press(page, 'Add “Paolo Neri”');
  await page.getByRole('dialog', { name: 'New client' }).getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Client: Paolo Neri' })).toBeVisible();
});
