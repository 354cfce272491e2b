import { z } from 'zod';

import {
  day,
  email,
  failsWith,
  id,
  kilometres,
  optional,
  phone,
  requiredText,
  search,
  text,
  version,
} from '../core/fields';
import { language } from '../core/language';

export const registryName = z.enum(['clients', 'passengers', 'suppliers', 'vehicles']);
export type RegistryName = z.infer<typeof registryName>;

export const paymentMethod = z.enum(['cash', 'card', 'invoice']);
export type PaymentMethod = z.infer<typeof paymentMethod>;

export const registrySearch = search.extend({
  show: z.enum(['current', 'archived']).default('current'),
  /** For passengers: only this client's. */
  clientId: id.optional(),
  /** For passengers: this client's before the others. */
  firstOfClientId: id.optional(),
});
export type RegistrySearch = z.infer<typeof registrySearch>;

const entry = z.object({ id: z.string(), version: z.number(), archived: z.boolean() });
const entryForm = z.object({ version: version.optional() });

const contact = entry.extend({
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  notes: z.string().nullable(),
});
const contactForm = entryForm.extend({
  name: requiredText(200),
  email: optional(email),
  phone: optional(phone),
  notes: optional(text(2000)),
});

export const clientKind = z.enum(['person', 'business']);

export const client = contact.extend({
  kind: clientKind,
  vatNumber: z.string().nullable(),
  taxCode: z.string().nullable(),
  /** The parts below on one line. */
  billingAddress: z.string().nullable(),
  street: z.string().nullable(),
  postcode: z.string().nullable(),
  town: z.string().nullable(),
  province: z.string().nullable(),
  country: z.string().nullable(),
  recipientCode: z.string().nullable(),
  pec: z.string().nullable(),
  paymentMethod: paymentMethod.nullable(),
  paymentTermsDays: z.number().nullable(),
  language: language.nullable(),
});
export type Client = z.infer<typeof client>;

export const clientForm = contactForm.extend({
  kind: clientKind.default('person'),
  vatNumber: optional(text(30)),
  taxCode: optional(text(30)),
  /** The address on one line, for a caller that doesn't have its parts. */
  billingAddress: text(500).nullish(),
  street: optional(text(500)),
  postcode: optional(text(12)),
  town: optional(text(100)),
  province: optional(text(60)),
  country: optional(
    text(2)
      .toUpperCase()
      .regex(/^[A-Z]{2}$/),
  ),
  recipientCode: optional(
    text(7)
      .toUpperCase()
      .regex(/^[A-Z0-9]{6,7}$/, failsWith('recipient_code_invalid')),
  ),
  pec: optional(email),
  paymentMethod: optional(paymentMethod),
  paymentTermsDays: optional(z.int().min(0).max(365)),
  language: optional(language),
});
export type ClientForm = z.infer<typeof clientForm>;

export const passenger = contact.extend({ clientId: z.string().nullable(), clientName: z.string().nullish() });
export type Passenger = z.infer<typeof passenger>;

export const passengerForm = contactForm.extend({ clientId: optional(id) });
export type PassengerForm = z.infer<typeof passengerForm>;

export const supplier = contact.extend({
  category: z.string().nullable(),
  vatNumber: z.string().nullable(),
  licenceNumber: z.string().nullish(),
});
export type Supplier = z.infer<typeof supplier>;

export const supplierForm = contactForm.extend({
  category: optional(text(100)),
  vatNumber: optional(text(30)),
  licenceNumber: optional(text(100)),
});
export type SupplierForm = z.infer<typeof supplierForm>;

export const vehicle = entry.extend({
  plate: z.string(),
  model: z.string().nullable(),
  category: z.string().nullish(),
  seats: z.number(),
  licenceNumber: z.string().nullable(),
  active: z.boolean(),
  odometerKm: z.number().nullable(),
  insuranceExpiresOn: z.string().nullable(),
  inspectionExpiresOn: z.string().nullable(),
  licenceExpiresOn: z.string().nullable(),
  serviceDueKm: z.number().nullable(),
  notes: z.string().nullish(),
});
export type Vehicle = z.infer<typeof vehicle>;

export const vehicleForm = entryForm.extend({
  plate: requiredText(20)
    .overwrite((plate) => plate.replace(/[\s.-]/g, '').toUpperCase())
    .regex(/^[\p{L}\d]{2,12}$/u, failsWith('plate_invalid')),
  model: optional(text(100)),
  category: optional(text(100)),
  seats: z.int().min(1, failsWith('seats_invalid')).max(99, failsWith('seats_invalid')),
  licenceNumber: optional(text(100)),
  /** A correction. Without one, the reading that the jobs gave stays. */
  odometerKm: optional(kilometres),
  insuranceExpiresOn: optional(day),
  inspectionExpiresOn: optional(day),
  licenceExpiresOn: optional(day),
  serviceDueKm: optional(kilometres),
  notes: optional(text(2000)),
});
export type VehicleForm = z.infer<typeof vehicleForm>;

export interface EntryOf {
  clients: Client;
  passengers: Passenger;
  suppliers: Supplier;
  vehicles: Vehicle;
}
export type Entry = EntryOf[RegistryName];

/** Every field that any of the four forms has. */
export type EntryValues = Partial<ClientForm & PassengerForm & SupplierForm & VehicleForm>;

export const entryForms = {
  clients: clientForm,
  passengers: passengerForm,
  suppliers: supplierForm,
  vehicles: vehicleForm,
};

export function titleOf(entry: Pick<EntryValues, 'name' | 'plate'>): string {
  return entry.plate ?? entry.name ?? '';
}
