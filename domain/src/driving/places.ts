import type { SharedJob } from '../jobs/schemas';

export interface Place {
  kind: 'pickup' | 'stop' | 'dropoff';
  /** Its place on the route: the pickup is 0, and the first stop 1. */
  index: number;
  address: string;
  /** "lat,lng", where known. */
  coordinates: string | null;
}

const pinOf = (lat: number | null, lng: number | null): string | null =>
  lat === null || lng === null ? null : `${lat},${lng}`;

export function placesOf(job: SharedJob): Place[] {
  // A device keeps a running job without its route after a sign-out.
  if (!job.pickupAddress) return [];
  const places: Omit<Place, 'index'>[] = [
    { kind: 'pickup', address: job.pickupAddress, coordinates: pinOf(job.pickupLat, job.pickupLng) },
    ...job.stops.map((address) => ({ kind: 'stop' as const, address, coordinates: null })),
  ];
  if (job.dropoffAddress)
    places.push({ kind: 'dropoff', address: job.dropoffAddress, coordinates: pinOf(job.dropoffLat, job.dropoffLng) });
  return places.map((place, index) => ({ ...place, index }));
}

/** Where the driver may be heading. `lastChosen` is the index of the place that they last navigated to. */
export function nextPlaces(job: SharedJob, lastChosen = 0): Place[] {
  const places = placesOf(job);
  if (job.status !== 'started') return job.status === 'assigned' ? places.slice(0, 1) : [];
  const hasArrived = Boolean(job.arrivedAt ?? job.boardedAt);
  // The office may have removed stops since.
  const reached = Math.min(lastChosen, places.length - 1);
  return places.filter(({ index }) => (index === 0 ? !hasArrived : index === reached || index === reached + 1));
}
