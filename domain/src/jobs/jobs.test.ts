import { expect, test } from 'vitest';

import { checkEdit } from './edit-rules';
import { readPlace, writePin } from './places';

test.each([
  ['45.4642, 9.1900', '45.46420, 9.19000', '45.46420, 9.19000'],
  ['Via Roma 12, (45,4642035, 9,1899820)', 'Via Roma 12', '45.46420, 9.18998'],
  ['Via Roma 12,45.4642,9.1900', 'Via Roma 12', '45.46420, 9.19000'],
  ['Pier 33.8568° S, 70.2153° W', 'Pier', '-33.85680, -70.21530'],
  [`Duomo 45°27'51.1"N 9°11'24.0"E`, 'Duomo', '45.46419, 9.19000'],
  [
    'https://www.google.com/maps/place/Villa+d%27Este/@45.8,9.0,17z/data=!8m2!3d45.8446!4d9.0801',
    `Villa d'Este`,
    '45.84460, 9.08010',
  ],
  ['Gate B https://www.google.com/maps/search/?api=1&query=45.63%2C8.72', 'Gate B', '45.63000, 8.72000'],
  ['https://www.google.it/maps/@45.47,9.18,15z', '45.47000, 9.18000', '45.47000, 9.18000'],
  ['https://maps.apple.com/?ll=45.4674,9.1895&q=La%20Scala', 'La Scala', '45.46740, 9.18950'],
  ['Depot https://waze.com/ul?ll=51.47,-0.4543&navigate=yes', 'Depot', '51.47000, -0.45430'],
  ['Hut https://www.openstreetmap.org/?mlat=46.1&mlon=9.5#map=12/46.0/9.4', 'Hut', '46.10000, 9.50000'],
  ['Car park geo:45.5,9.2', 'Car park', '45.50000, 9.20000'],
])('reads the pin in %s', (typed, address, pin) => {
  const place = readPlace(typed);
  expect([place.address, place.pin && writePin(place.pin)]).toEqual([address, pin]);
});

test.each([
  'Via Roma 12, 20121 Milano',
  'SS36 km 12.500, 23 Lecco',
  '95.1234, 9.1234',
  'https://maps.app.goo.gl/Xy12%',
  'https://www.google.com/maps/dir/Milano/Como/@45.63,9.1,10z',
])('finds no pin in %s', (typed) => {
  expect(readPlace(typed)).toEqual({ address: typed, pin: null });
});

test.each([{ priceCents: 1 }, { clientId: 'another' }, { paymentMethod: 'cash' }, { paid: true }])(
  'an invoiced job refuses %o',
  (edit) => {
    const job = {
      status: 'closed',
      invoiceId: 'one',
      clientId: 'one',
      priceCents: 9000,
      paymentMethod: 'invoice',
      paid: false,
    };
    expect(() => checkEdit(job, { ...job, ...edit })).toThrow('on an invoice');
    expect(() => checkEdit(job, { ...job, paid: undefined, notes: 'Lost umbrella' })).not.toThrow();
  },
);
