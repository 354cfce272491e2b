import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { listAlerts, markAlertsRead } from '@berlina/domain/alerts/endpoints';
import { type Alert, alert, trip } from '@berlina/domain/alerts/schemas';
import { getSnapshot, sendLocations } from '@berlina/domain/driving/endpoints';

import { prepareApp } from '../../../../test/prepare-app';
import { aDriverJob, filledIn } from '../../../../test/samples';

const job = aDriverJob({ pickupAt: '2044-01-14T15:15:00+01:00' });

const anAlert = (values: Partial<Alert> = {}): Alert =>
  filledIn(alert, {
    id: crypto.randomUUID(),
    kind: 'assigned',
    jobId: job.id,
    jobReference: job.reference,
    trip: trip.parse(job),
    sentAt: new Date().toISOString(),
    ...values,
  });

function prepareDriver(items: Alert[] = []) {
  const app = prepareApp('driver');
  app.server.answer(listAlerts, () => ({ items, nextCursor: null }));
  return { ...app, items, reads: app.server.answer(markAlertsRead, {}) };
}

test('shows a pushed move in the list, on the badge and as one notification that leads to the job', async () => {
  const { items, device, script, open } = prepareDriver();
  await open('alerts');
  await screen.findByText(/you will see it here/);

  items.push(anAlert({ kind: 'moved', previous: { ...job, pickupAt: '2044-01-14T14:30:00+01:00' } }));
  await act(() => script.alert.tell({ kind: 'moved', jobId: job.id }));
  await act(() => script.wake.tell());

  expect(await screen.findByText('Thu 14 Jan, 15:15, was 14:30')).toBeOnTheScreen();
  expect(within(screen.getByRole('tab', { name: /Alerts/ })).getByText('1')).toBeOnTheScreen();
  expect(device.notifier.show.mock.calls).toMatchObject([
    [{ title: 'Job moved', body: expect.stringContaining('15:15, was 14:30'), path: `/my-jobs/${job.id}` }],
  ]);
});

test('finds alerts without the socket, on a position and on a background wake', async () => {
  const { items, device, script, server, open } = prepareDriver();
  const parts = [{ digest: 'today', content: { jobs: [{ ...job, status: 'started' }], expenses: [] } }];
  server.answer(getSnapshot, { parts, odometers: {}, held: [], expensesFrom: '2000-01', owedEarlierCents: 0 });
  server.answer(sendLocations, () => ({ unreadAlertId: items[0].id, isJobOver: false }));
  await open('alerts');
  await screen.findByText(/you will see it here/);
  await waitFor(() => expect(device.location.start).toHaveBeenCalled());

  items.push(anAlert());
  await act(() => script.position.tell({ lat: 45.46, lng: 9.19, at: new Date().toISOString() }));
  items.push(...Array.from({ length: 5 }, () => anAlert()));
  await act(() => script.wake.tell());

  expect(device.notifier.show.mock.calls).toMatchObject([
    [{ title: 'Job assigned' }],
    [{ title: '5 changes to your jobs', path: '/alerts' }],
  ]);
});

test('opens the screen of a tapped notification, where a job taken away is acknowledged', async () => {
  const { items, reads, script, open } = prepareDriver([anAlert({ kind: 'cancelled', takenAway: true })]);
  await open();

  await act(() => script.notificationTap.tell('/alerts'));
  expect(await screen.findByText('Job no longer yours')).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'Got it' }));

  expect(await screen.findByText('Nothing new')).toBeOnTheScreen();
  await waitFor(() => expect(reads).toMatchObject([{ body: { ids: [items[0].id] } }]));
});

test('lists an alert while notifications are refused, and leads to the system’s settings', async () => {
  const { device, open } = prepareDriver([anAlert()]);
  device.notifier.permission.mockResolvedValue('denied');
  await open('alerts');

  expect(await screen.findByText('Job assigned')).toBeOnTheScreen();
  await userEvent.press(await screen.findByRole('button', { name: /Notifications are off/ }));
  expect(device.otherApps.openSystemSettings).toHaveBeenCalled();
});

test('counts a job opened from a mail as seen, but a later move only once its notification is tapped', async () => {
  const { items, server, script, open } = prepareDriver([anAlert()]);
  server.answer(markAlertsRead, ({ body }) => {
    for (const item of items) if (body.ids.includes(item.id)) item.readAt = item.sentAt;
    return {};
  });
  await open(`my-jobs/${job.id}`);
  await waitFor(() => expect(items[0].readAt).not.toBeNull());

  items.unshift(anAlert({ kind: 'moved', previous: { ...job, stops: ['Corso Como 8'] } }));
  await act(() => script.wake.tell());
  expect(items[0].readAt).toBeNull();
  await act(() => script.notificationTap.tell(`/my-jobs/${job.id}`));
  await waitFor(() => expect(items[0].readAt).not.toBeNull());
});
