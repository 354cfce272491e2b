import type { ReadingContext } from '@berlina/domain/requests/reading';

/** An Italian company, on Wednesday 13 January 2027. */
export const readingContext: ReadingContext = {
  timeZone: 'Europe/Rome',
  country: 'IT',
  receivedAt: new Date('2027-01-13T09:00:00Z'),
  ownAddresses: ['office@rossi.example'],
};
