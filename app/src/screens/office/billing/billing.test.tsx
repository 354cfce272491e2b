import { screen, userEvent } from '@testing-library/react-native';

import { billingSettingsForm, getBillingSettings } from '@berlina/domain/billing/settings';
import { listJobsToSettle, settleJob } from '@berlina/domain/billing/takings';
import { type BillableJob, listBillableJobs } from '@berlina/domain/billing/to-invoice';
import { clients } from '@berlina/domain/registries/endpoints';
import { clientForm } from '@berlina/domain/registries/schemas';

import { prepareApp } from '../../../../test/prepare-app';
import { anOfficeJob } from '../../../../test/samples';

const press = async (role: string, name: string) => userEvent.press(await screen.findByRole(role, { name }));

test('an invoice’s total follows a price set on the spot and rebilled tolls', async () => {
  const { server, open } = prepareApp('owner');
  const closed = anOfficeJob({ status: 'closed' });
  const charges = { amountCents: null, tollsAndParkingCents: 1000, vatBasisPoints: 1000 };
  const job: BillableJob = { ...closed, ...charges, passengerNames: null, paidWith: null };
  const settings = billingSettingsForm.parse({ defaultVatBasisPoints: 1000, invoicePrefix: 'FT' });
  const stored = { id: job.clientId, version: 1, archived: false, billingAddress: null };
  server.answer(getBillingSettings, { ...settings, nextInvoiceNumber: 1, hasIssued: false });
  server.answer(clients.get, { ...clientForm.parse({ name: 'Studio Ferretti' }), ...stored });
  server.answer(listBillableJobs, () => ({ items: [job], nextCursor: null }));
  server.answer(settleJob, ({ body }) => {
    job.amountCents = (body as { priceCents: number }).priceCents;
    return closed;
  });
  await open(`billing/to-invoice/${job.clientId}`);

  await press('button', 'Set price');
  await userEvent.paste(screen.getByLabelText('Price before VAT'), '90');
  await press('button', 'Save');
  expect(await screen.findByLabelText('Total €99.00')).toBeOnTheScreen();
  await press('checkbox', 'Add tolls and parking');
  expect(screen.getByLabelText('Total €110.00')).toBeOnTheScreen();
});

test('a job to settle shows what the driver reported, and moves to invoicing in one tap that can be undone', async () => {
  const { server, open } = prepareApp('owner');
  const job = anOfficeJob({ status: 'closed', paymentMethod: 'cash', priceCents: 6000, receivedCents: 5000 });
  server.answer(listJobsToSettle, { items: [job], nextCursor: null });
  const calls = server.answer(settleJob, job);
  await open('billing/to-settle');

  expect(await screen.findByText('Driver reported €50.00')).toBeOnTheScreen();
  await press('button', 'Move to invoicing');
  await press('button', 'Undo');
  expect(calls.map(({ body }) => body)).toEqual([{ paymentMethod: 'invoice' }, { paymentMethod: 'cash', paid: false }]);
});
