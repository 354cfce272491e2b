import { raw } from 'sql-template-tag';

import { normalisePhone } from '@berlina/domain/core/phone';
import type {
  Client,
  ClientForm,
  Passenger,
  PassengerForm,
  RegistryName,
  RegistrySearch,
  Supplier,
  SupplierForm,
  Vehicle,
  VehicleForm,
} from '@berlina/domain/registries/schemas';

import type { Caller } from '../core/access';
import { type Db, sql } from '../core/database';

const columns = {
  clients: sql`*, nullif(concat_ws(', ', street, nullif(concat_ws(' ', postcode, town, province), '')), '') as billing_address`,
  passengers: sql`*`,
  suppliers: sql`*`,
  vehicles: sql`*, not archived as active`,
};

export function searchEntries<Entry>(
  db: Db,
  registry: RegistryName,
  companyId: string,
  search: RegistrySearch,
): Promise<Entry[]> {
  const title = registry === 'vehicles' ? sql`fold(plate)` : sql`fold(name)`;
  return db.all(sql`
    select ${columns[registry]} from ${raw(registry)}
    where company_id = ${companyId} and archived = ${search.show === 'archived'} and strpos(${title}, fold(${search.q})) > 0
    order by ${title} limit ${search.limit}`);
}

export function findEntry<Entry>(db: Db, registry: RegistryName, companyId: string, id: string): Promise<Entry> {
  return db.one(sql`select ${columns[registry]} from ${raw(registry)} where company_id = ${companyId} and id = ${id}`);
}

export function insertClient(db: Db, { company }: Caller, form: ClientForm): Promise<Client> {
  return db.one(sql`
    insert into clients (company_id, kind, name, email, phone, vat_number, tax_code, street, postcode, town, province,
      country, recipient_code, pec, payment_method, payment_terms_days, language, notes)
    values (${company.id}, ${form.kind}, ${form.name}, ${form.email}, ${normalisePhone(form.phone, company.country)},
      ${form.vatNumber}, ${form.taxCode}, ${form.street}, ${form.postcode}, ${form.town}, ${form.province},
      ${form.country}, ${form.recipientCode}, ${form.pec}, ${form.paymentMethod}, ${form.paymentTermsDays},
      ${form.language}, ${form.notes})
    returning ${columns.clients}`);
}

export function insertPassenger(db: Db, { company }: Caller, form: PassengerForm): Promise<Passenger> {
  return db.one(sql`
    insert into passengers (company_id, client_id, name, email, phone, notes)
    values (${company.id}, ${form.clientId}, ${form.name}, ${form.email},
      ${normalisePhone(form.phone, company.country)}, ${form.notes})
    returning ${columns.passengers}`);
}

export function insertSupplier(db: Db, { company }: Caller, form: SupplierForm): Promise<Supplier> {
  return db.one(sql`
    insert into suppliers (company_id, name, category, email, phone, vat_number, notes)
    values (${company.id}, ${form.name}, ${form.category}, ${form.email},
      ${normalisePhone(form.phone, company.country)}, ${form.vatNumber}, ${form.notes})
    returning ${columns.suppliers}`);
}

export function insertVehicle(db: Db, { company }: Caller, form: VehicleForm): Promise<Vehicle> {
  return db.one(sql`
    insert into vehicles (company_id, plate, model, seats, licence_number, odometer_km, insurance_expires_on,
      inspection_expires_on, licence_expires_on, service_due_km)
    values (${company.id}, ${form.plate}, ${form.model}, ${form.seats}, ${form.licenceNumber}, ${form.odometerKm},
      ${form.insuranceExpiresOn}, ${form.inspectionExpiresOn}, ${form.licenceExpiresOn}, ${form.serviceDueKm})
    returning ${columns.vehicles}`);
}
