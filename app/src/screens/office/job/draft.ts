import { z } from 'zod';

import { day } from '@berlina/domain/core/fields';
import { clockOf, dayOf } from '@berlina/domain/core/time';
import { type JobPlan, jobPlan, type JobPlanInput } from '@berlina/domain/jobs/plan';

/** What a job's form starts from. `date` is for a day whose time is still open. */
export type JobValues = Partial<JobPlanInput> & { date?: string };

const draftFields = jobPlan.extend({ date: day, time: z.string().min(1), pickupAt: z.string() });

/** A plan as the form holds it, with its date and time apart. `pickupAt` keeps their offset until either changes. */
export const jobDraft = draftFields.transform(({ date, time, pickupAt, ...plan }): JobPlan => {
  const wallTime = `${date}T${time}`;
  return { ...plan, pickupAt: pickupAt.startsWith(wallTime) ? pickupAt : wallTime };
});
export type JobDraft = z.input<typeof jobDraft>;
type DraftField = keyof JobDraft;

const FIELDS = draftFields.keyof().options;
const CREW: DraftField[] = ['driverId', 'vehicleId', 'supplierId', 'supplierCostCents'];
const PLACES: DraftField[][] = [
  ['pickupAddress', 'pickupLat', 'pickupLng'],
  ['dropoffAddress', 'dropoffLat', 'dropoffLng'],
];

// Every field is there from the start, or the form would count one that appears later as an edit.
const blank = {
  ...Object.fromEntries(FIELDS.map((field) => [field, draftFields.shape[field].safeParse(undefined).data])),
  clientId: '',
  pickupAddress: '',
};

function pick(values: Partial<JobDraft>, fields: DraftField[]): Partial<JobDraft> {
  return Object.fromEntries(fields.flatMap((field) => (values[field] === undefined ? [] : [[field, values[field]]])));
}

export function draftOf({ pickupAt = '', date = '', ...values }: JobValues): JobDraft {
  return { ...blank, ...pick(values, FIELDS), pickupAt, date: dayOf(pickupAt) || date, time: clockOf(pickupAt) };
}

/** What was typed over `original`, laid over a newer state of the same job. */
export function mergeDrafts(original: JobDraft, typed: JobDraft, newer: JobDraft): JobDraft {
  const edited = FIELDS.filter((field) => JSON.stringify(typed[field]) !== JSON.stringify(original[field]));
  // An address goes with its own pin, and a job with one kind of crew.
  const places = PLACES.filter((fields) => fields.some((field) => edited.includes(field)));
  const merged = { ...newer, ...pick(typed, [...edited, ...places.flat()]) };
  return merged.supplierId && (merged.driverId ?? merged.vehicleId) ? { ...merged, ...pick(typed, CREW) } : merged;
}
