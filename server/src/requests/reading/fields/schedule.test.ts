import { describe, expect, test } from 'vitest';

import type { ParsedRequest } from '@berlina/domain/requests/reading';

import { readingContext } from '../../../../test/reading-context';
import { readText } from '../read-text';

function testReadings(cases: [string, Partial<ParsedRequest>][]) {
  test.each(cases)('%j', (text, expected) => {
    expect(readText(text, readingContext).parsed).toMatchObject(expected);
  });
}

describe('dates, in a message of Wednesday 13 January 2027', () => {
  testReadings([
    ['Date: Mar.4th', { date: '2027-03-04' }],
    ['A car on Thursday 3/4', { date: '2027-03-04' }],
    ['Date (MM/DD/YYYY): 03/04/2027', { date: '2027-03-04' }],
    ['A car on the 20th of next month', { date: '2027-02-20' }],
    ['Una macchina a Ferragosto', { date: '2027-08-15' }],
    ['We stay from 4 to 9 March, and need a car on the first day', { date: '2027-03-04' }],
    ['Il convegno è il 5 marzo. Serve una macchina giovedì alle 18.', { date: '2027-03-04' }],
    ['A car two weeks from Friday', { date: null }],
    ['A car on Easter Sunday', { date: null }],
  ]);
});

describe('times', () => {
  testReadings([
    ['Collect us at seven pm', { time: '19:00' }],
    ['We leave Hotel Eden at 10hs', { time: '10:00' }],
    ['PICK UP AT 0500 HRS FOR LINATE AIRPORT', { time: '05:00', flight: null }],
    ['Il 4 marzo sera da Via Po 2. Ritiro alle 8.', { time: '20:00' }],
    ['Wedding guests from Hotel Eden to Villa Flora at 3.30pm', { time: '15:30' }],
    ['Per la cena del 4 marzo: 19.30 da Via Po 2 a Villa Flora', { time: '19:30' }],
    ['La nave attracca al porto di Napoli alle 7, partenza ore 8.30', { time: '08:30' }],
    ['I hand in the keys at 10, so 10:15 would suit me', { time: '10:15' }],
    ['From Hotel Eden to Villa Flora. Our tour is at 10:00.', { time: null }],
    ['Collect us at Four Seasons tomorrow', { time: null }],
    ['A car tomorrow. My trunk weighs about 20 kg.', { time: null }],
  ]);
});

describe('a later leg is kept apart from the first', () => {
  testReadings([
    ['Domani da Via Po 2 a Villa Flora. Andata 9.30 ritorno 17.30', { time: '09:30', returnTime: '17:30' }],
    ['4 March, Hotel Eden to Villa Flora 7pm, and collect afterwards at 11.30', { time: '19:00', returnTime: '23:30' }],
    ['4 March from Hotel Eden to Pompeii at 8am, leaving Pompeii at 2pm', { time: '08:00', returnTime: '14:00' }],
  ]);
});

describe('a change gives the new value', () => {
  testReadings([
    ['Riuscite a passare alle 7.00 anziché alle 7.45?', { time: '07:00' }],
    ['Please move the pickup from 13:30 to 14:15', { time: '14:15' }],
    ['The pickup is now 16:30 (was 14:30)', { time: '16:30' }],
    ['Domani non alle 8 ma alle 9', { time: '09:00' }],
    ['La macchina del 4 marzo va spostata a martedì 9 marzo', { date: '2027-03-09' }],
  ]);
});

test.each([
  ['Dr Lee, tomorrow 9am, usual run. Invoice to head office.', 'booking'],
  ['Tomorrow at 9 from Hotel Eden to Siena. Can I cancel if it rains?', 'booking'],
  ['My flight is delayed. Can you pick me up at Malpensa at 23:50 tonight?', 'booking'],
  ['Il 4 marzo dobbiamo spostare sei ospiti', 'booking'],
  ['Trip 4410 update\nStatus: cancelled', 'cancellation'],
  ["We won't be needing Monday's car", 'cancellation'],
])('%j is of the kind %s', (text, expected) => {
  expect(readText(text, readingContext).kind).toBe(expected);
});
