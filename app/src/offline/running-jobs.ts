import { type DriverJob, driverJob } from '@berlina/domain/jobs/schemas';
import { isOpen } from '@berlina/domain/jobs/status';

import { type StoredSnapshot, viewOf } from './driver-view';
import type { Shelf } from './member-storage';
import type { OutboxEntry } from './outbox';

const KEY = 'running-jobs';

// Signing out must erase clients, passengers and routes, and a Close needs none of them.
const REDACTED_FIELDS = {
  clientName: '',
  clientPhone: null,
  passengers: [],
  pickupAddress: '',
  pickupLat: null,
  pickupLng: null,
  stops: [],
  dropoffAddress: null,
  dropoffLat: null,
  dropoffLng: null,
  flightNumber: null,
  notes: null,
  driverNote: null,
} satisfies Partial<DriverJob>;

/** True for a job that was restored after a sign-out, and that the server no longer sends to this driver. */
export function isRedacted(job: DriverJob): boolean {
  return job.pickupAddress === REDACTED_FIELDS.pickupAddress;
}

/**
 * Stores a redacted snapshot of only the open jobs that were started on this device. It outlives the session, so that
 * the driver can still close a job that the office cancels or reassigns before the next sign-in.
 */
export function writeRunningJobs(
  unsent: Shelf,
  snapshot: StoredSnapshot,
  entries: OutboxEntry[],
  driverId: string,
): Promise<void> {
  const starts = entries.filter(({ action }) => action.kind === 'start');
  const jobIds = new Set([...snapshot.startedHere, ...starts.map(({ action }) => action.jobId)]);
  const jobs = viewOf(snapshot, [], driverId)
    .jobs.filter(({ id, status }) => jobIds.has(id) && isOpen(status))
    .map((job) => ({ ...driverJob.parse(job), ...REDACTED_FIELDS }));
  if (jobs.length === 0) return unsent.remove(KEY);

  const redacted: StoredSnapshot = {
    ...snapshot,
    etag: '',
    parts: [{ digest: '', content: { jobs, expenses: [] } }],
    odometers: {},
    held: [],
    crossed: [],
    newVehicle: [],
    owedEarlierCents: 0,
  };
  return unsent.write(KEY, redacted);
}

/** What the first fetch of a session is merged with, in place of the erased snapshot. */
export function readRunningJobs(unsent: Shelf): Promise<StoredSnapshot | null> {
  // An unreadable value must not fail every refresh.
  return unsent.read<StoredSnapshot>(KEY).catch(() => null);
}
