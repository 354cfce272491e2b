import { expect, test } from 'vitest';

import { dayIn, shiftMonth, toWallTime, weekOf } from './time';

test.each([
  ['2027-01-14T09:40:00Z', 'Europe/Rome', '2027-01-14T10:40:00+01:00'],
  ['2027-10-31T00:30:00Z', 'Europe/Rome', '2027-10-31T02:30:00+02:00'],
  ['2027-10-31T01:30:00Z', 'Europe/Rome', '2027-10-31T02:30:00+01:00'],
  ['2027-03-28T01:00:00Z', 'Europe/Rome', '2027-03-28T03:00:00+02:00'],
  ['2027-01-14T02:00:00Z', 'America/St_Johns', '2027-01-13T22:30:00-03:30'],
])('shows %s in %s as %s', (instant, zone, expected) => {
  expect(toWallTime(instant, zone)).toBe(expected);
});

test('takes the day from the company zone', () => {
  expect(dayIn('Europe/Rome', '2027-01-13T23:30:00Z')).toBe('2027-01-14');
});

test('starts a week on Monday', () => {
  expect(weekOf('2027-01-17').at(0)).toBe('2027-01-11');
});

test('steps months across a new year', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});
