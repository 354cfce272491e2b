import { MINUTE_MS } from '@berlina/domain/core/time';

/** The milliseconds to add to a device's timestamps, given the `sentAt` that its clock put on this request. */
export function getClockOffset(sentAt: string | undefined, now: number): number {
  const offset = sentAt ? now - Date.parse(sentAt) : 0;
  // A smaller difference is the request's latency.
  return Math.abs(offset) > MINUTE_MS ? offset : 0;
}
