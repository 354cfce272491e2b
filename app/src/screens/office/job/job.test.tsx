import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Problem } from '@berlina/domain/core/problem';
import {
  createJob,
  getJob,
  getLastPrice,
  listJobsOfDay,
  repeatJob,
  sendConfirmation,
  updateJob,
} from '@berlina/domain/jobs/endpoints';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';

import { refetchTopics } from '@/api/cache';

import { prepareApp } from '../../../../test/prepare-app';
import { anOfficeJob } from '../../../../test/samples';

async function tap(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function openJob(values: Partial<OfficeJob> = {}) {
  const { server, open } = prepareApp('owner');
  const job = anOfficeJob(values);
  server.answer(getJob, job);
  const services = await open(`jobs/${job.id}`);
  await screen.findByLabelText('Client: Studio Ferretti');
  return { server, services, job };
}

test('shows a job from Day’s list without a connection', async () => {
  const { server, open } = prepareApp('owner');
  server.answer(listJobsOfDay, { items: [anOfficeJob({ officeNotes: 'Bill monthly' })], nextCursor: null });
  await open();
  const card = await screen.findByText(/Malpensa Airport/);

  server.state.reachable = false;
  fireEvent.press(card);
  expect(await screen.findByText('Bill monthly')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Save')).toBeNull();
});

test('keeps an edit and sends no payment when the driver records one meanwhile', async () => {
  const { server, services, job } = await openJob({ status: 'started', paymentMethod: 'cash' });
  const saves = server.answer(updateJob, job);
  fireEvent.changeText(screen.getByLabelText('Price to collect, VAT included'), '95');

  server.answer(getJob, { ...job, status: 'closed', paymentMethod: 'card', paid: true });
  await act(() => refetchTopics(services.replies, ['jobs']));
  await waitFor(() => expect(screen.getByLabelText('Paid')).toBeChecked());

  await tap('Save');
  await screen.findByText('Job 27-0142 saved');
  expect(saves[0].body).toMatchObject({ priceCents: 9500, version: 1 });
  expect([saves[0].body.paid, saves[0].body.paymentMethod]).toEqual([undefined, undefined]);
});

test('asks before taking the vehicle off a started job', async () => {
  const { server, job } = await openJob({ status: 'started' });
  const saves = server.answer(updateJob, ({ body }) => {
    if (!body.reassignStarted) throw new Problem('crew_under_way', { details: { driverName: job.driverName } });
    return job;
  });

  await tap('Clear Vehicle');
  await tap('Save');
  expect(await screen.findByText(/Marco Conti has started this job/)).toBeOnTheScreen();
  await tap('Reassign job');
  await screen.findByText('Job 27-0142 saved');
  expect(saves[1].body).toMatchObject({ vehicleId: null, reassignStarted: true, overrideConflicts: false });
});

test('plans a return trip at its last price, asking about a time that comes twice', async () => {
  const { server, job } = await openJob({ pickupAt: '2027-10-31T00:15:00+02:00', flightNumber: 'LH248' });
  const details = { earlier: '2027-10-31T02:30:00+02:00', later: '2027-10-31T02:30:00+01:00' };
  server.answer(getLastPrice, { price: { ...job, priceCents: 14_300, paymentMethod: 'cash', vatBasisPoints: 1000 } });
  const saves = server.answer(createJob, ({ body }) => {
    if (body.pickupAt === '2027-10-31T02:30') throw new Problem('time_repeated', { field: 'pickupAt', details });
    return job;
  });

  await tap('Return trip');
  await tap('Time: Choose');
  fireEvent.changeText(screen.getByLabelText('Time'), '02:30');
  await tap(/Use €130.00/);
  await tap('Save');
  await tap(/The second 02:30/);
  await screen.findByText('Job 27-0142 saved');
  expect(saves[1].body).toMatchObject({
    pickupAt: details.later,
    pickupAddress: job.dropoffAddress,
    dropoffAddress: job.pickupAddress,
    priceCents: 13_000,
    flightNumber: null,
    driverId: null,
  });
});

test('repeats a job on the chosen weekdays, and confirms it to a typed address', async () => {
  const { server } = await openJob({ pickupAt: '2089-03-21T08:00:00+01:00' });
  const repeats = server.answer(repeatJob, { jobIds: Array(8).fill('id'), daysLeftOut: [] });
  server.answer(sendConfirmation, ({ body }) => body);

  await tap('Repeat');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Fri' }));
  await tap('Create 8 jobs');
  await screen.findByText('8 jobs created');
  expect(repeats[0].body).toMatchObject({ weekdays: [1, 5], until: '2089-04-18', keepCrew: true });

  await tap('Send confirmation');
  fireEvent.changeText(screen.getByLabelText('Send to'), 'anna@example.test');
  await tap('Send');
  expect(await screen.findByText('Confirmation sent to anna@example.test')).toBeOnTheScreen();
});
