import { Problem } from '../core/problem';

export function checkSeats(passengerCount: number, { plate, seats }: { plate: string; seats: number }): void {
  if (passengerCount > seats) {
    throw new Problem('too_many_passengers', { field: 'passengerCount', details: { plate, seats } });
  }
}
