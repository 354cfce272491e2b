import { z } from 'zod';

export const jobStatus = z.enum(['unassigned', 'assigned', 'started', 'closed', 'cancelled']);
export type JobStatus = z.infer<typeof jobStatus>;

/** Every way that a job's status may move. */
export const statusMoves = {
  assign: { from: ['unassigned'], to: ['assigned'] },
  unassign: { from: ['assigned', 'started'], to: ['unassigned'] },
  start: { from: ['assigned'], to: ['started'] },
  close: { from: ['started'], to: ['closed'] },
  cancel: { from: ['unassigned', 'assigned', 'started'], to: ['cancelled'] },
  passToSupplier: { from: ['unassigned', 'assigned', 'started'], to: ['assigned'] },
  reassignStarted: { from: ['started'], to: ['assigned'] },
  closeFromOffice: { from: ['assigned', 'started'], to: ['closed'] },
  reopen: { from: ['closed'], to: ['assigned', 'started'] },
  acceptHeldReport: { from: jobStatus.options, to: ['started', 'closed'] },
} satisfies Record<string, { from: JobStatus[]; to: JobStatus[] }>;

export function allows(status: JobStatus, move: keyof typeof statusMoves): boolean {
  return statusMoves[move].from.some((from) => from === status);
}

export function isOpen(status: JobStatus): boolean {
  return status !== 'closed' && status !== 'cancelled';
}

interface Crew {
  driverId: string | null;
  vehicleId: string | null;
  supplierId: string | null;
}

export function isSameCrew(a: Crew, b: Crew): boolean {
  return a.driverId === b.driverId && a.vehicleId === b.vehicleId && a.supplierId === b.supplierId;
}

/** The status that a job has once the office saves it with this crew. */
export function statusAfterSave(crew: Crew, before?: Crew & { status: JobStatus }): JobStatus {
  if (before && (!isOpen(before.status) || isSameCrew(crew, before))) return before.status;
  return crew.supplierId || (crew.driverId && crew.vehicleId) ? 'assigned' : 'unassigned';
}
