import { screen, userEvent } from '@testing-library/react-native';

import { Problem } from '@berlina/domain/core/problem';
import { monthOf } from '@berlina/domain/core/time';
import { listJobsOfDay, updateJob } from '@berlina/domain/jobs/endpoints';
import { suggestedCrew } from '@berlina/domain/planning/crews';
import { countJobsOfMonth, getFirstSteps, suggestCrews } from '@berlina/domain/planning/endpoints';

import { prepareApp } from '../../../../test/prepare-app';
import { anOfficeJob, filledIn, today } from '../../../../test/samples';

const listOf = <Item,>(...items: Item[]) => ({ items, nextCursor: null });
const anUnassignedJob = () =>
  anOfficeJob({ status: 'unassigned', driverId: null, driverName: null, pickupAddress: 'Milano Centrale' });

test('filters Day by status, and shows how far a started job has got', async () => {
  const { server, open } = prepareApp('office');
  const started = anOfficeJob({
    status: 'started',
    startedAt: '2027-01-14T09:15:00Z',
    boardedAt: '2027-01-14T09:45:00Z',
  });
  server.answer(listJobsOfDay, listOf(started, anUnassignedJob()));
  await open('day?date=nonsense');

  expect(await screen.findByText(/Milano Centrale/)).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('tab', { name: 'Started 1' }));
  expect(await screen.findByText('On board since 10:45')).toBeOnTheScreen();
  expect(screen.queryByText(/Milano Centrale/)).toBeNull();
});

test('says why a crew clashes, and never assigns over a colleague’s change', async () => {
  const { server, open } = prepareApp('office');
  const job = anUnassignedJob();
  const id = crypto.randomUUID();
  const busyAt = [`${today}T11:00:00+01:00`];
  const driver = filledIn(suggestedCrew.shape.driver, { id, name: 'Sara Villa', jobsThatDay: 1, busyAt });
  const vehicle = filledIn(suggestedCrew.shape.vehicle, { id: crypto.randomUUID(), plate: 'FT901XP', seats: 7 });
  server.answer(listJobsOfDay, listOf(job));
  server.answer(suggestCrews, { job, crews: [{ id, driver, vehicle }] });
  const saves = server.answer(updateJob, () => {
    throw new Problem('stale_version');
  });
  await open();

  await userEvent.press(await screen.findByRole('button', { name: 'Assign driver and vehicle' }));
  await userEvent.press(await screen.findByRole('button', { name: /Has a job at 11:00/ }));
  expect(await screen.findByText(/A colleague has just changed this job/)).toBeOnTheScreen();
  expect(saves).toMatchObject([{ body: { driverId: id, version: 1, overrideConflicts: false } }]);
  expect(saves[0].body).not.toHaveProperty('paid');
});

test('opens Day from the month grid', async () => {
  const { server, open } = prepareApp('office');
  const day = `${monthOf(today)}-15`;
  server.answer(countJobsOfMonth, listOf({ day, jobs: 3, unassigned: 1 }));
  server.answer(listJobsOfDay, ({ query }) => (query.date === day ? listOf(anUnassignedJob()) : listOf()));
  await open('calendar');

  await userEvent.press(await screen.findByLabelText(/ 15 .*, 3 jobs, 1 unassigned/));
  expect(await screen.findByText(/Milano Centrale/)).toBeOnTheScreen();
});

test('greets an empty company with its first steps', async () => {
  const { server, open } = prepareApp('owner');
  const done = { vehicle: true, driver: false, clients: false, job: false, requests: false };
  server.answer(listJobsOfDay, listOf());
  server.answer(getFirstSteps, { hidden: false, done });
  await open();

  expect(await screen.findByText('1 of 5 done')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Add a vehicle/ })).toHaveTextContent(/Done/);
});
