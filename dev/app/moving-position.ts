import type { LocationPermission, LocationTracker, Position } from '@/device/background';
import { createListeners } from '@/device/listeners';

const MALPENSA = { lat: 45.6301, lng: 8.7255 };
const DUOMO = { lat: 45.4642, lng: 9.19 };
const JOURNEY_MS = 50 * 60_000;

const positions = createListeners<Position>();
let permission: LocationPermission = 'undetermined';
let timer: ReturnType<typeof setInterval> | undefined;

function report(): void {
  const done = (Date.now() % JOURNEY_MS) / JOURNEY_MS;
  const along = (axis: 'lat' | 'lng'): number => MALPENSA[axis] + (DUOMO[axis] - MALPENSA[axis]) * done;
  void positions.tell({ lat: along('lat'), lng: along('lng'), at: new Date().toISOString() });
}

/** Stands in for a phone's location at a desk: a car forever driving from the airport into Milan. */
export const movingPosition: LocationTracker = {
  permission: async () => permission,
  requestPermission: async () => (permission = 'granted'),
  start: async () => void (timer ??= setInterval(report, 5000)),
  stop: async () => {
    clearInterval(timer);
    timer = undefined;
  },
  onPosition: positions.add,
};
