import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { Problem } from '@berlina/domain/core/problem';
import { closeJob, getSnapshot, sendLocations, startJob } from '@berlina/domain/driving/endpoints';

import { createApp } from '@/create-app';
import { STORAGE_FORMAT } from '@/offline/member-storage';
import { countClosedJob } from '@/runtime/rating';

import { prepareApp } from '../../../test/prepare-app';
import { aDriverJob } from '../../../test/samples';

const press = async (name: string | RegExp) => userEvent.press((await screen.findAllByRole('button', { name })).at(-1));
const running = { status: 'started', startKm: 48_210, startedAt: new Date().toISOString() };

function prepareDriver(...jobValues) {
  const app = prepareApp('driver');
  const jobs = jobValues.map(aDriverJob);
  app.server.answer(getSnapshot, () => ({
    parts: [{ digest: 'today', content: { jobs, expenses: [] } }],
    odometers: { [jobs[0].vehicleId]: 48_210 },
    held: [],
    expensesFrom: '2000-01',
    owedEarlierCents: 0,
  }));
  const accept = (endpoint, facts) =>
    app.server.answer(endpoint, ({ body }) => {
      Object.assign(jobs[0], facts);
      return { actionId: body.actionId, outcome: 'applied' };
    });
  return { ...app, jobs, accept };
}

test('offers Retry when the first snapshot request fails', async () => {
  const { server, open } = prepareApp('driver');
  server.answer(getSnapshot, () => {
    throw new Problem('server_error');
  });
  await open();

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('starts with location refused, after explaining it, and shows a note', async () => {
  const { device, accept, open } = prepareDriver({});
  const starts = accept(startJob, running);
  device.location.permission.mockResolvedValue('undetermined');
  device.location.requestPermission.mockResolvedValue('denied');
  await open();

  await press('Start job');
  await userEvent.paste(await screen.findByLabelText('Start kilometres'), '4821');
  await press('Start job');
  expect(await screen.findByText(/below this vehicle’s last reading, 48,210 km/)).toBeOnTheScreen();
  await press('Start at 4,821 km');
  await screen.findByText('Let the office see where you are?');
  expect(device.location.requestPermission).not.toHaveBeenCalled();
  await press('Continue');

  expect(await screen.findByText(/Location is off/)).toBeOnTheScreen();
  expect(starts).toMatchObject([{ body: { startKm: 4821 } }]);
});

test('sends a position every two minutes while a job is started, and stops on Close', async () => {
  const { device, script, server, accept, open } = prepareDriver(running);
  const pings = server.answer(sendLocations, { unreadAlertId: null, isJobOver: false });
  accept(closeJob, { status: 'closed' });
  await open();
  await waitFor(() => expect(device.location.start).toHaveBeenCalled());

  for (const seconds of [0, 30, 90, 120])
    await act(() =>
      script.position.tell({ lat: seconds / 10, lng: 9, at: new Date(Date.now() + seconds * 1000).toISOString() }),
    );
  expect(pings.flatMap(({ body }) => body.pings.map(({ lat }) => lat))).toEqual([0, 12]);

  device.location.stop.mockClear();
  await press('Close job');
  await userEvent.paste(await screen.findByLabelText('End kilometres'), '51.000');
  await press('Close job');
  expect(await screen.findByText('That makes this job 2,790 km long.')).toBeOnTheScreen();
  await press('Close at 51,000 km');
  await waitFor(() => expect(device.location.stop).toHaveBeenCalled());
});

test('tracks the job started last, and stops in the background once the office has closed the jobs', async () => {
  const { device, script, server, jobs, open } = prepareDriver(
    { ...running, startedAt: '2020-01-01T10:00:00Z' },
    running,
  );
  const pings = server.answer(sendLocations, { unreadAlertId: null, isJobOver: true });
  await open();
  await waitFor(() => expect(device.location.start).toHaveBeenCalled());

  device.location.stop.mockClear();
  for (const job of jobs) job.status = 'closed';
  await act(() => script.position.tell({ lat: 45, lng: 9, at: new Date().toISOString() }));
  expect(pings).toMatchObject([{ body: { pings: [{ jobId: jobs[1].id }], sentAt: expect.any(String) } }]);
  await waitFor(() => expect(device.location.stop).toHaveBeenCalled());
});

test('keeps the Close form, and says so, when the disk refuses', async () => {
  const { device, open } = prepareDriver(running);
  await open();
  await press('Close job');
  await userEvent.paste(await screen.findByLabelText('End kilometres'), '48317');
  device.storage.write = () => Promise.reject(new Error('database or disk is full'));
  await press('Close job');

  expect(await screen.findByText(/could not be saved on your phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('End kilometres')).toHaveDisplayValue('48317');
});

test('flags a refused action with its reason, to fix or discard', async () => {
  const { server, open } = prepareDriver(running);
  server.answer(closeJob, () => {
    throw new Problem('end_km_below_start');
  });
  await open();
  await press('Close job');
  await userEvent.paste(await screen.findByLabelText('End kilometres'), '48317');
  await press('Close job');

  await press(/1 change was refused/);
  expect(await screen.findByText(/cannot be below the start/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Fix' })).toBeEnabled();
  await press('Discard');
  await press('Discard change');
  expect(await screen.findByText('The office has everything you recorded.')).toBeOnTheScreen();
});

test('offers only the installed apps, sends coordinates, and offers to close a running job first', async () => {
  const { device, jobs, open } = prepareDriver(running, { pickupLat: 45.63, pickupLng: 8.72 });
  await open(`my-jobs/${jobs[1].id}`);

  await press('Navigate to pickup');
  await screen.findByText('Waze');
  expect(screen.queryByText('Apple Maps')).toBeNull();
  await press('Waze');
  expect(device.otherApps.open).toHaveBeenCalledWith('https://waze.com/ul?ll=45.63%2C8.72&navigate=yes');

  await press('Start job');
  await press('Close it first');
  expect(await screen.findByLabelText('End kilometres')).toBeOnTheScreen();
});

test('shares a job sheet in which typed text stays text', async () => {
  const { device, jobs, open } = prepareDriver({ clientName: '<b>Rossi & Figli</b>' });
  await open(`job-sheets/${jobs[0].id}`);
  await press('Share as PDF');
  expect(device.documents.shareAsPdf).toHaveBeenCalledWith(
    'Job sheet 27-0142',
    expect.stringContaining('&lt;b&gt;Rossi &amp; Figli'),
  );
});

test('asks for a rating after the 3rd, 10th and 30th job closed on the device', async () => {
  const { device } = prepareApp('driver');
  const askedAfter = [];
  for (let count = 1; count <= 40; count++) {
    await countClosedJob({ ...device, otherApps: { askForRating: async () => askedAfter.push(count) } });
  }
  expect(askedAfter).toEqual([3, 10, 30]);
});

test('asks how a cash job was paid when Close is pressed with the question still behind the keyboard', async () => {
  const { accept, open } = prepareDriver({ ...running, paymentMethod: 'cash' });
  const closes = accept(closeJob, { status: 'closed' });
  await open();
  await press('Close job');
  await userEvent.type(await screen.findByLabelText('End kilometres'), '48317');
  await press('Close job');
  await press('Card');
  await waitFor(() => expect(closes).toMatchObject([{ body: { endKm: 48_317, paid: true, paymentMethod: 'card' } }]));
});

test('a launch after a sign-out that was cut short erases the jobs and stops the tracker', async () => {
  const { device } = prepareApp(null);
  const keyOn = (shelf: string) => `${STORAGE_FORMAT}|https://berlina.example.test|company|member|${shelf}|name`;
  for (const shelf of ['cache', 'unsent']) await device.storage.write(keyOn(shelf), '{}');

  await createApp(device, { serverUrl: 'https://berlina.example.test' }).restored;
  await waitFor(async () => expect(await device.storage.keys(STORAGE_FORMAT)).toEqual([keyOn('unsent')]));
  expect(device.location.stop).toHaveBeenCalled();
});
