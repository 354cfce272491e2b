import type { z } from 'zod';

import { shiftDay } from '@berlina/domain/core/time';
import { clients, passengers, suppliers, vehicles } from '@berlina/domain/registries/endpoints';
import type { clientForm, EntryOf, RegistryName } from '@berlina/domain/registries/schemas';

import type { DemoTeam } from './team';

export type DemoRegistries = { [Name in RegistryName]: EntryOf[Name][] };

const inMilan = { kind: 'business', town: 'Milano', province: 'MI', country: 'IT', paymentTermsDays: 30 } as const;

const demoClients: z.input<typeof clientForm>[] = [
  {
    ...inMilan,
    name: 'Studio Ferretti',
    vatNumber: '04512360159',
    street: 'Via Manzoni 29',
    postcode: '20121',
    email: 'segreteria@ferretti.test',
    phone: '02 5550 1310',
    recipientCode: 'M5UXCR1',
    notes: 'Wants the case number on every invoice.',
  },
  {
    ...inMilan,
    name: 'Hotel Aurora',
    vatNumber: '07318420960',
    street: 'Corso Venezia 18',
    postcode: '20121',
    email: 'concierge@hotelaurora.test',
    phone: '02 5550 1422',
  },
  { name: 'Paolo Neri', phone: '347 555 0118', email: 'paolo.neri@example.test', paymentMethod: 'cash' },
  {
    ...inMilan,
    name: 'Atelier Moretti S.p.A.',
    vatNumber: '10245780159',
    street: 'Via Tortona 27',
    postcode: '20144',
    email: 'travel@moretti.test',
    paymentTermsDays: 60,
  },
  {
    name: 'Emma Lindqvist',
    phone: '+46 70 555 01 23',
    email: 'emma@example.test',
    paymentMethod: 'card',
    language: 'en',
  },
  {
    kind: 'business',
    name: 'Nordwind Pharma GmbH',
    vatNumber: 'DE811234567',
    street: 'Leopoldstraße 40',
    postcode: '80802',
    town: 'München',
    country: 'DE',
    email: 'reisen@nordwind.test',
    language: 'en',
  },
  { name: 'Nicolò Barbieri', phone: '339 555 0177', email: 'nicolo@example.test', paymentMethod: 'card' },
];

// One for each client above, in the same order.
const demoPassengers = [
  { name: 'Anna Keller', phone: '+49 171 392 0017', notes: 'Child seat' },
  { name: 'Hiro Tanaka', phone: '+81 90 5550 1234' },
  { name: 'Paolo Neri', phone: '347 555 0118' },
  { name: 'Olivia Grant', phone: '+44 7700 900412', notes: 'Quiet ride, still water' },
  { name: 'Emma Lindqvist', phone: '+46 70 555 01 23' },
  { name: 'Stefan Vogel', phone: '+49 171 392 0044' },
  { name: 'Nicolò Barbieri', phone: '339 555 0177', notes: 'Travels with a small dog' },
];

const demoSuppliers = [
  {
    name: 'Lario Limousine',
    category: 'Partner NCC',
    email: 'booking@lario.test',
    phone: '031 555 0190',
    licenceNumber: 'No. 64, Como',
    notes: 'Covers the lake. Two vans and a minibus.',
  },
  { name: 'Officina Lambrate', category: 'Workshop', email: 'info@lambrate.test', phone: '02 5550 1877' },
  { name: 'Autolavaggio Isola', category: 'Car wash', phone: '02 5550 1904' },
];

export async function seedRegistries({ owner, today }: DemoTeam): Promise<DemoRegistries> {
  const fleet = [
    { plate: 'GH482KL', model: 'Mercedes E-Class', seats: 4, licenceNumber: 'No. 214, Milano', odometerKm: 46_100 },
    {
      plate: 'FT901XP',
      model: 'Mercedes V-Class',
      seats: 7,
      licenceNumber: 'No. 388, Milano',
      odometerKm: 110_400,
      insuranceExpiresOn: shiftDay(today, 9),
    },
    {
      plate: 'GA117ZD',
      model: 'BMW i7',
      seats: 3,
      licenceNumber: 'No. 402, Milano',
      odometerKm: 19_000,
      serviceDueKm: 30_000,
    },
    { plate: 'GB730RT', model: 'Mercedes S-Class', seats: 3, licenceNumber: 'No. 57, Segrate', odometerKm: 72_300 },
    {
      plate: 'GC555MN',
      model: 'Audi A8',
      seats: 3,
      licenceNumber: 'No. 431, Milano',
      odometerKm: 64_590,
      inspectionExpiresOn: shiftDay(today, 140),
    },
  ];
  const madeClients = await Promise.all(demoClients.map((body) => owner.call(clients.create, { body })));
  const sold = await owner.call(vehicles.create, {
    body: { plate: 'EZ204BN', model: 'Lancia Thema', seats: 4, odometerKm: 311_800 },
  });
  await owner.call(vehicles.archive, { params: sold });
  return {
    clients: madeClients,
    passengers: await Promise.all(
      demoPassengers.map((form, index) =>
        owner.call(passengers.create, { body: { ...form, clientId: madeClients[index]?.id } }),
      ),
    ),
    suppliers: await Promise.all(demoSuppliers.map((body) => owner.call(suppliers.create, { body }))),
    vehicles: await Promise.all(fleet.map((body) => owner.call(vehicles.create, { body }))),
  };
}
