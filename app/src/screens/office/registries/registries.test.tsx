import { screen, userEvent } from '@testing-library/react-native';

import { shiftDay } from '@berlina/domain/core/time';
import { clients, vehicles } from '@berlina/domain/registries/endpoints';
import { client, vehicle } from '@berlina/domain/registries/schemas';

import { prepareApp } from '../../../../test/prepare-app';
import { filledIn, today } from '../../../../test/samples';

const stored = { id: crypto.randomUUID(), version: 1 };
const van = filledIn(vehicle, {
  ...stored,
  plate: 'FT901XP',
  seats: 7,
  odometerKm: 110_400,
  insuranceExpiresOn: shiftDay(today, 9),
});
const press = async (name: string | RegExp) => userEvent.press(await screen.findByRole('button', { name }));

test('warns of a vehicle’s papers in the list', async () => {
  const { server, open } = prepareApp('owner');
  server.answer(vehicles.list, { items: [van], nextCursor: null });
  await open('registries?registry=vehicles');
  expect(await screen.findByText('Insurance expires in 9 days')).toBeOnTheScreen();
});

test('calls a client from the detail, although its jobs can’t be fetched', async () => {
  const { server, device, open } = prepareApp('owner');
  const items = [filledIn(client, { ...stored, kind: 'person', name: 'Paolo Neri', phone: '+393475550118' })];
  server.answer(clients.list, { items, nextCursor: null });
  await open('registries');

  await press(/Paolo Neri/);
  await press('Call Paolo Neri');
  expect(device.otherApps.open).toHaveBeenCalledWith('tel:+393475550118');
});

test('sends no odometer reading unless it was corrected', async () => {
  const { server, open } = prepareApp('owner');
  server.answer(vehicles.get, van);
  const saves = server.answer(vehicles.update, van);
  await open(`registries/vehicles/${van.id}/edit`);

  await userEvent.paste(await screen.findByLabelText('Model'), 'Mercedes V-Class');
  await press('Save');
  await screen.findByRole('heading', { name: 'Registries' });
  expect(saves).toMatchObject([{ body: { model: 'Mercedes V-Class', odometerKm: null, version: 1 } }]);
});

test('points out a wrong check digit before asking the server', async () => {
  await prepareApp('owner').open('registries/suppliers/new');
  await userEvent.paste(screen.getByLabelText('Name'), 'Lario Limousine');
  await userEvent.paste(screen.getByLabelText('VAT number'), '04512360158');
  await press('Save');
  expect(await screen.findByText(/wrong or missing digit/)).toBeOnTheScreen();
});
