import { rawEmail } from '@berlina/dev/seed/raw-email';
import { shiftDay } from '@berlina/domain/core/time';
import { listJobsOfDay } from '@berlina/domain/jobs/endpoints';
import { correctRequest, getRequestSources, listRequests } from '@berlina/domain/requests/endpoints';
import { aBooking } from '@berlina/server/test/requests';

import { DESKTOP } from '../support/chromium';
import { openTab, press } from '../support/controls';
import { expect, test } from '../support/journey';

test('acceptance check 3: a website booking is confirmed with one tap, and assigned with two more', async ({
  berlina,
  company,
  openAs,
  openBrowser,
}) => {
  await company.addVehicle();
  const date = shiftDay(company.today, 3);
  const jobs = async () => (await company.owner.call(listJobsOfDay, { query: { date } })).items;
  const office = await openAs(company.owner);
  await openTab(office, 'Requests');
  await expect(office.getByText('No request is waiting.')).toBeVisible();

  const { bookingUrl } = await company.owner.call(getRequestSources);
  const customer = await openBrowser(bookingUrl, { javaScriptEnabled: false });
  const booking = {
    Pickup: 'Bergamo Airport',
    Date: date,
    Time: '09:30',
    Name: 'Claire Dumont',
    Email: 'dumont@example.test',
  };
  for (const [label, value] of Object.entries(booking)) await customer.getByLabel(label, { exact: true }).fill(value);
  await press(customer, 'Request booking');
  await expect(customer.getByRole('heading', { name: 'Request sent' })).toBeVisible();

  await expect(office.getByRole('tab', { name: 'Requests 1' })).toBeVisible();
  await press(office, 'Confirm');
  await expect(office.getByText('Reply sent')).toBeVisible();
  expect(await jobs()).toMatchObject([{ status: 'unassigned', clientName: 'Claire Dumont' }]);
  expect(berlina.mail.sentTo(booking.Email)).toMatchObject([{ subject: 'Your booking is confirmed' }]);

  await press(office, 'Assign');
  await office
    .getByRole('dialog')
    .getByRole('button', { name: /Marco Conti/ })
    .click();
  await expect.poll(jobs).toMatchObject([{ status: 'assigned', driverName: 'Marco Conti' }]);

  await openTab(office, 'Confirmed');
  await expect(office.getByRole('button', { name: /09:30 Assigned Bergamo Airport/ })).toBeVisible();
});

test('an uploaded email is corrected by two people at once, and confirmed with both corrections', async ({
  company,
  openAs,
}) => {
  const office = await openAs(company.owner, '/requests', { viewport: DESKTOP });
  await press(office, 'Add a request');
  const choosing = office.waitForEvent('filechooser');
  await press(office, 'Upload an .eml file');
  const buffer = Buffer.from(rawEmail(aBooking(company, {}, { Pickup: null })));
  await (await choosing).setFiles({ name: 'booking.eml', mimeType: 'message/rfc822', buffer });

  await expect(office.getByText('Needed to confirm')).toBeVisible();
  const confirm = office.getByRole('button', { name: 'Confirm', exact: true });
  await expect(confirm).toBeDisabled();
  await office.getByLabel('Pickup', { exact: true }).fill('Linate Airport');

  const [{ id, parsed }] = (await company.owner.call(listRequests)).items;
  await company.owner.call(correctRequest, { params: { id }, body: { flight: 'AZ610' } });
  await expect(office.getByLabel('Flight', { exact: true })).toHaveValue('AZ610');
  await confirm.click();

  await expect(office.getByRole('button', { name: 'Assign', exact: true })).toBeVisible();
  const { items } = await company.owner.call(listJobsOfDay, { query: { date: parsed.date } });
  expect(items).toMatchObject([{ pickupAddress: 'Linate Airport', flightNumber: 'AZ610' }]);
});
