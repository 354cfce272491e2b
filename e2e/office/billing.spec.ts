import type { Page } from '@playwright/test';

import { listQuotes } from '@berlina/domain/billing/quotes';
import { updateBillingSettings } from '@berlina/domain/billing/settings';
import { monthOf, shiftMonth } from '@berlina/domain/core/time';
import { closeJob, startJob } from '@berlina/domain/driving/endpoints';
import { pasteRequest } from '@berlina/domain/requests/endpoints';
import { tap } from '@berlina/server/test/test-company';

import { press } from '../support/controls';
import { expect, test } from '../support/journey';

const shown = (page: Page, text: string | RegExp) => page.getByText(text, { exact: true }).filter({ visible: true });

async function issueFor(page: Page, client: RegExp) {
  await press(page, /^To invoice/);
  await press(page, client);
  await press(page, 'Issue');
  await press(page, 'Issue invoice');
}

test('acceptance check 9: two closed jobs at 100.00 make an invoice of 220.00 with the next number', async ({
  company,
  openAs,
}) => {
  const settings = { defaultVatBasisPoints: 1000, invoicePrefix: 'FT', nextInvoiceNumber: 42 };
  await company.owner.call(updateBillingSettings, { body: settings });
  await company.addClosedJob({ priceCents: 10_000 });
  await company.addClosedJob({ priceCents: 10_000 });

  const page = await openAs(company.owner, '/billing');
  await issueFor(page, /Studio Ferretti/);
  await expect(shown(page, `Invoice FT/${company.today.slice(0, 4)}/42`)).toBeVisible();
  for (const name of ['Net €200.00', 'VAT 10% €20.00', 'Total €220.00']) {
    await expect(page.getByRole('group', { name })).toBeVisible();
  }
});

test('a quote becomes a job, then an invoice for the same total, which is paid', async ({ company, openAs }) => {
  await company.addClient({ name: 'Hotel Aurora', email: 'concierge@example.test' });
  const text =
    'Date: tomorrow\nTime: 09:30\nPickup: Corso Venezia 18, Milano\nDrop-off: Linate Airport\nFlight: BA578\nName: Claire Dumont';
  const request = await company.owner.call(pasteRequest, { body: { text } });
  const page = await openAs(company.owner, `/quotes/new?requestId=${request.id}`);
  await press(page, 'Client: Choose');
  await press(page, /Hotel Aurora/);
  await press(page, 'Add a line');
  await page.getByLabel('Description').fill('Lake tour, per hour');
  await page.getByLabel('Quantity').fill('2,5');
  await page.getByLabel('Price before VAT').fill('80');
  await press(page, 'Done');
  await expect(page.getByRole('group', { name: 'Total €220.00' })).toBeVisible();
  await expect(page.getByLabel('Pickup')).toHaveValue('Corso Venezia 18, Milano');
  await press(page, 'Save');

  await press(page, 'Send by email');
  await press(page, 'Send');
  await expect(shown(page, /^Emailed to concierge@example.test/)).toBeVisible();
  await press(page, 'Accepted');
  await press(page, 'Convert to job');
  await page.getByRole('radio', { name: 'Card' }).click();
  await expect(page.getByRole('textbox', { name: /^Price/ })).toHaveValue('220.00');
  await page.getByRole('radio', { name: 'Invoice' }).click();
  await press(page, 'Save');
  await page.getByRole('button', { name: 'Open job' }).waitFor();

  const params = { id: String((await company.owner.call(listQuotes)).items[0].jobId) };
  const job = await company.editJob(params, {
    driverId: company.driver.id,
    vehicleId: (await company.usualVehicle()).id,
  });
  expect(job).toMatchObject({ flightNumber: 'BA578', passengers: [{ name: 'Claire Dumont' }] });
  await company.driver.call(startJob, { params, body: { ...tap(), startKm: 100 } });
  await company.driver.call(closeJob, { params, body: { ...tap(), endKm: 200 } });

  await page.goto('/billing');
  await issueFor(page, /Hotel Aurora/);
  await press(page, 'Mark paid');
  await expect(shown(page, 'Paid')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Total €220.00' })).toBeVisible();
});

test('a draft is edited, issued, downloaded and undone with a credit note', async ({ company, openAs }) => {
  const details = { vatNumber: '04512360159', street: 'Via Manzoni 29', postcode: '20121', town: 'Milano' };
  const clientId = (await company.addClient(details)).id;
  await company.addClosedJob({ clientId, priceCents: 10_000 });
  const page = await openAs(company.owner, `/billing/to-invoice/${clientId}`);
  const [preview] = await Promise.all([page.waitForResponse('**/invoices/preview'), press(page, 'Preview')]);
  expect(preview.headers()['content-type']).toBe('application/pdf');
  await page.bringToFront();
  await press(page, 'Save draft');
  await press(page, 'Edit');
  await page.getByLabel('VAT rate').fill('22');
  await press(page, 'Save draft');
  await page.getByLabel('VAT rate').waitFor({ state: 'detached' });
  await page.getByRole('group', { name: 'Total €122.00' }).waitFor();
  await press(page, 'Issue');
  await press(page, 'Issue invoice');

  const [xml] = await Promise.all([page.waitForEvent('download'), press(page, 'FatturaPA')]);
  expect(xml.suggestedFilename()).toMatch(/^IT01234567897_\w{5}\.xml$/);
  await press(page, 'Undo with a credit note');
  await press(page, 'Issue credit note');
  await press(page, /^Undone by credit note/);
  await expect(shown(page, `Credit note FT/${company.today.slice(0, 4)}/2`)).toBeVisible();
});

test('month end drafts an invoice for each client, then issues and mails them', async ({ company, openAs }) => {
  const pickupAt = `${shiftMonth(monthOf(company.today), -1)}-15T10:00`;
  for (const client of [{ name: 'Hotel Aurora', email: 'hotel@example.test' }, { name: 'Studio Neri' }]) {
    await company.addClosedJob({ clientId: (await company.addClient(client)).id, pickupAt, priceCents: 10_000 });
  }
  const page = await openAs(company.owner, '/billing/month-end');
  await press(page, 'Draft 2 invoices');
  await press(page, 'Issue and email 2 invoices');
  await press(page, 'Issue and email');

  await expect(shown(page, 'Issued 2 of 2')).toBeVisible();
  await expect(shown(page, /not emailed.*: Studio Neri\.$/)).toBeVisible();
});

test('a driver’s cash Close appears in Takings by itself', async ({ company, openAs }) => {
  const plan = { pickupAt: `${company.today}T12:00`, paymentMethod: 'cash', priceCents: 6000 } as const;
  const job = await company.addAssignedJob(plan);
  await company.driver.call(startJob, { params: job, body: { ...tap(), startKm: 100 } });
  const office = await openAs(company.owner, '/billing?show=takings');

  const driver = await openAs(company.driver, `/my-jobs/${job.id}/close`);
  await driver.getByLabel('End kilometres').fill('150');
  await driver.getByRole('radio', { name: 'Cash' }).click();
  await press(driver, 'Close job');

  await expect(office.getByRole('group', { name: 'Cash €60.00' })).toBeVisible();
  await expect(office.getByRole('group', { name: 'VAT included €5.45' })).toBeVisible();
});
