import { describe, expect, test } from 'vitest';

import { readingContext } from '../../../../../test/reading-context';
import { readText } from '../../read-text';

function parseRoute(text: string) {
  const { pickup, dropoff } = readText(text, readingContext).parsed;
  return { pickup, dropoff };
}

describe('the extent of a name', () => {
  test.each([
    'Podere Alto near Pienza',
    'Teatro Sociale, ingresso fornitori',
    'Ospedale Civile, cardiology ward',
    'Linate airport - Terminal 1',
    'Olbia airport departures',
    'Scilla main beach',
    'Hotel Aurora, Ciampino',
    'Hotel Stazione, Lodi',
    'Albergo del Cavaliere',
    'Lido Palace, Arona',
    'Via Generale Dalla Chiesa 3',
    'Via Po 9, Erba (CO)',
    'Campus universitario di Savona',
  ])('includes all of %j', (name) => {
    expect(parseRoute(`Tomorrow at 9 from Via Roma 2 to ${name}.`).dropoff).toBe(name);
  });

  test.each([
    ['From Via Po 2 to Hotel Eden via Orvieto', 'Hotel Eden'],
    ['From Via Po 2 to the clinic at Via Roma 5', 'Via Roma 5'],
    ['Da Via Po 2 al porto di Savona, Mario Rossi e moglie', 'porto di Savona'],
    ['Da Via Po 2 ai Musei Reali, ingresso prenotato.', 'Musei Reali'],
    ['From Via Po 2 to Linate, boarding gate closes at 11', 'Linate'],
    ['Drop-off: Hotel Eden (second door on the left)', 'Hotel Eden'],
  ])('excludes the remark in %j', (text, expected) => {
    expect(parseRoute(text).dropoff).toBe(expected);
  });

  test.each(['From Via Po 2 to Imola Circuit pit lane', 'From Via Po 2 to Stazione Zoologica, Villa Comunale'])(
    'is in doubt in %j',
    (text) => {
      expect(parseRoute(text).dropoff).toBeNull();
    },
  );
});

describe('the role of a place', () => {
  test.each([
    ['Domani da via Roma 4 a Chieri a Caselle', 'via Roma 4 a Chieri', 'Caselle'],
    ['We arrive at 9 to Olbia airport, then to Hotel Eden', 'Olbia airport', 'Hotel Eden'],
    ['We dine at Villa Flora, please collect us there. Our hotel is Hotel Eden.', 'Villa Flora', 'Hotel Eden'],
    ['We are at Hotel Eden and have a boat at 10 from Molo Beverello', 'Hotel Eden', 'Molo Beverello'],
    ['Gli ospiti del Relais Aurora vanno a Linate', 'Relais Aurora', 'Linate'],
    ['Wedding at Villa Flora. Guests are at Hotel Eden.', 'Hotel Eden', 'Villa Flora'],
    ['Ore 6 sotto Hotel Eden.\nSet: Villa Flora', 'Hotel Eden', 'Villa Flora'],
    ['Partenza da Via Po 2 e arrivo a Scicli', 'Via Po 2', 'Scicli'],
    ['1. Via Po 2, Torino, Italy\n2. Oulx, TO, Italy', 'Via Po 2, Torino, Italy', 'Oulx, TO, Italy'],
    ['[From] Schio\n[To] Scicli', 'Schio', 'Scicli'],
  ])('is read from %j', (text, pickup, dropoff) => {
    expect(parseRoute(text)).toEqual({ pickup, dropoff });
  });

  test.each([
    'Collect us at Hotel Eden at 9. Our registered office is Via Dante 4.',
    'Collect us at Hotel Eden at 9. Please reply to Karen.',
    'We land at Linate at 9. We live in Boston.',
  ])('is no drop-off in %j', (text) => {
    expect(parseRoute(text).dropoff).toBeNull();
  });

  test('is no pickup when the place only made a referral', () => {
    expect(parseRoute('Hotel Eden recommended you. We need a car at 9 to Linate.').pickup).toBeNull();
  });
});
