import fc from 'fast-check';
import { expect, test } from 'vitest';

import { placeOnTracks } from './timeline';

const anyJob = fc.record({
  pickupAt: fc.nat(24 * 60 - 1).map((minute) => new Date(minute * 60_000).toISOString()),
  durationMinutes: fc.option(fc.integer({ min: 5, max: 3000 })),
});

test('draws every job, none over another, on as few tracks as the busiest minute needs', () => {
  const property = fc.property(fc.array(anyJob, { minLength: 1 }), (jobs) => {
    const placed = placeOnTracks(jobs, () => 60);
    const tracksAt = (minute: number) =>
      placed.filter(({ start, minutes }) => start <= minute && minute < start + minutes).map(({ track }) => track);
    const atEachStart = placed.map(({ start }) => tracksAt(start));

    expect(placed).toHaveLength(jobs.length);
    for (const tracks of atEachStart) expect(new Set(tracks).size).toBe(tracks.length);
    expect(new Set(placed.map(({ track }) => track)).size).toBe(Math.max(...atEachStart.map(({ length }) => length)));
  });
  fc.assert(property, { seed: 1 });
});
