import { z } from 'zod';

import { paymentMethod } from '../registries/schemas';
import { jobStatus } from './status';

export const expenseType = z.enum(['fuel', 'toll', 'parking', 'other']);
export type ExpenseType = z.infer<typeof expenseType>;

export const expensePayer = z.enum(['driver', 'company']);

export const expense = z.object({
  id: z.string(),
  jobId: z.string(),
  driverId: z.string(),
  type: expenseType,
  amountCents: z.number(),
  paidBy: expensePayer,
  hasReceipt: z.boolean(),
  settled: z.boolean(),
  createdAt: z.string(),
});
export type Expense = z.infer<typeof expense>;

/** What happened on the road. The driver writes these, and saving the plan leaves them alone. */
export const jobFacts = z.object({
  status: jobStatus,
  startKm: z.number().nullable(),
  endKm: z.number().nullable(),
  startedAt: z.string().nullable(),
  arrivedAt: z.string().nullable(),
  boardedAt: z.string().nullable(),
  closedAt: z.string().nullable(),
  paymentMethod,
  paid: z.boolean(),
  noShow: z.boolean(),
  driverNote: z.string().nullable(),
});
export type JobFacts = z.infer<typeof jobFacts>;

/** What both roles see. A price or billing figure never belongs here. */
const sharedJob = jobFacts.extend({
  id: z.string(),
  reference: z.string(),
  clientId: z.string(),
  clientName: z.string(),
  pickupAt: z.string(),
  durationMinutes: z.number().nullable(),
  pickupAddress: z.string(),
  pickupLat: z.number().nullable(),
  pickupLng: z.number().nullable(),
  dropoffAddress: z.string().nullable(),
  dropoffLat: z.number().nullable(),
  dropoffLng: z.number().nullable(),
  stops: z.array(z.string()),
  flightNumber: z.string().nullable(),
  passengerCount: z.number(),
  passengers: z.array(
    z.object({ id: z.string(), name: z.string(), phone: z.string().nullable(), notes: z.string().nullable() }),
  ),
  driverId: z.string().nullable(),
  driverName: z.string().nullable(),
  vehicleId: z.string().nullable(),
  vehiclePlate: z.string().nullable(),
  vehicleModel: z.string().nullable(),
  vehicleLicence: z.string().nullable(),
  notes: z.string().nullable(),
  createdAt: z.string(),
});
export type SharedJob = z.infer<typeof sharedJob>;

export const driverJob = sharedJob.extend({
  view: z.literal('driver'),
  clientPhone: z.string().nullable(),
});
export type DriverJob = z.infer<typeof driverJob>;

export const officeJob = sharedJob.extend({
  view: z.literal('office'),
  version: z.number(),
  passengerIds: z.array(z.string()),
  priceCents: z.number().nullable(),
  receivedCents: z.number().nullable(),
  supplierId: z.string().nullable(),
  supplierName: z.string().nullable(),
  supplierCostCents: z.number().nullable(),
  officeNotes: z.string().nullable(),
  cancelReason: z.string().nullable(),
  cancellationFeeCents: z.number().nullable(),
  invoiceId: z.string().nullable(),
  driverPhone: z.string().nullable(),
  /** A driver has an alert about this job that they haven't opened. */
  alertUnseen: z.boolean(),
  unseenBy: z.array(z.object({ name: z.string(), phone: z.string().nullable() })),
  /** A driver's report crossed an office change, and waits to be accepted or discarded. */
  needsReview: z.boolean(),
  updatedAt: z.string(),
});
export type OfficeJob = z.infer<typeof officeJob>;

/** The details of a job's `stale_version`. */
export const newerJob = z.object({ job: officeJob, changedBy: z.string() });

export const jobForCaller = z.discriminatedUnion('view', [officeJob, driverJob]);
