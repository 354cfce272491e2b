import type { ProblemCode } from '@berlina/domain/core/problem';
import { type ActionReceipt, type DriverAction, isProgress } from '@berlina/domain/driving/actions';

import type { Shelf } from './member-storage';

const PREFIX = 'action:';

/** One of a driver's actions on the device, under a key of its own. */
export interface OutboxEntry {
  position: number;
  action: DriverAction;
  /** Names the job after the cache is erased. */
  jobReference: string;
  /**
   * `delivered`: the server has echoed its id, and screens apply it until a snapshot that includes it is stored.
   * `absorbed`: that has happened too, and only its photo is left to send.
   */
  state: 'waiting' | 'refused' | 'delivered' | 'absorbed';
  /** What the server did with a delivered action. */
  outcome?: ActionReceipt['outcome'];
  /** Why the server refused the action or, in a later state, its photo. */
  refusal?: ProblemCode;
  photo?: { name: string; sent: boolean };
}

export const idOf = ({ action }: OutboxEntry): string => action.actionId;
export const isUnsent = ({ state }: OutboxEntry): boolean => state === 'waiting' || state === 'refused';
export const hasUnsentPhoto = ({ photo }: OutboxEntry): boolean => photo?.sent === false;
export const needsSending = (entry: OutboxEntry): boolean => isUnsent(entry) || hasUnsentPhoto(entry);

export function expenseIdOf(action: DriverAction): string {
  return 'expenseId' in action ? action.expenseId : action.actionId;
}

export function refusedSteps(entries: OutboxEntry[], jobId: string, kind: DriverAction['kind']): OutboxEntry[] {
  return entries.filter(
    ({ state, action }) => state === 'refused' && isProgress(action) && action.jobId === jobId && action.kind === kind,
  );
}

/** The stored entries in order. Those in `known` are taken from there and not read again. */
export async function readOutbox(shelf: Shelf, known: OutboxEntry[] = []): Promise<OutboxEntry[]> {
  const byName = new Map(known.map((entry) => [PREFIX + idOf(entry), entry]));
  const entries = await Promise.all(
    (await shelf.names(PREFIX)).map((name) => byName.get(name) ?? shelf.read<OutboxEntry>(name)),
  );
  return inOrder(entries.filter((entry) => entry !== null));
}

export function inOrder(entries: OutboxEntry[]): OutboxEntry[] {
  return [...entries].sort((a, b) => a.position - b.position);
}

export function writeEntry(shelf: Shelf, entry: OutboxEntry): Promise<void> {
  return shelf.write(PREFIX + idOf(entry), entry);
}

export function removeEntries(shelf: Shelf, entries: OutboxEntry[]): Promise<void> {
  return shelf.remove(...entries.map((entry) => PREFIX + idOf(entry)));
}
