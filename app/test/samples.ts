import type { Company, Member, Role } from '@berlina/domain/accounts/schemas';
import { dayIn, toWallTime } from '@berlina/domain/core/time';
import { type DriverJob, driverJob, type OfficeJob, officeJob } from '@berlina/domain/jobs/schemas';

export const company: Company = {
  id: crypto.randomUUID(),
  name: 'Autoservizi Brera S.r.l.',
  vatNumber: '01234567897',
  address: 'Via Solferino 12, Milano',
  phone: '+390255501200',
  country: 'IT',
  timeZone: 'Europe/Rome',
  currency: 'EUR',
  language: 'en',
  trackingEnabled: true,
};

export const today = dayIn(company.timeZone);

const memberId = crypto.randomUUID();

export function aMember(role: Role): Member {
  return { id: memberId, role, name: 'Marco Conti', email: 'marco@example.test', phone: null, status: 'active' };
}

/** A reply of this shape: `values`, with every other field null, false or empty. */
export function filledIn(schema, values) {
  const blanks = Object.entries(schema.shape).map(([name, field]) => [
    name,
    [null, false, []].find((blank) => field.safeParse(blank).success),
  ]);
  return schema.parse({ ...Object.fromEntries(blanks), ...values });
}

const vehicleId = crypto.randomUUID();

const usualJob = () => ({
  id: crypto.randomUUID(),
  reference: '27-0142',
  status: 'assigned',
  clientId: crypto.randomUUID(),
  clientName: 'Studio Ferretti',
  pickupAt: toWallTime(`${today}T09:40:00Z`, company.timeZone),
  pickupAddress: 'Malpensa Airport, Terminal 1',
  dropoffAddress: 'Via Manzoni 29, Milano',
  passengerCount: 2,
  driverId: memberId,
  driverName: 'Marco Conti',
  vehicleId,
  vehiclePlate: 'GH482KL',
  paymentMethod: 'invoice',
  createdAt: new Date().toISOString(),
  updatedAt: new Date().toISOString(),
  version: 1,
});

export const anOfficeJob = (values: Partial<OfficeJob> = {}): OfficeJob =>
  filledIn(officeJob, { ...usualJob(), view: 'office', ...values });
export const aDriverJob = (values: Partial<DriverJob> = {}): DriverJob =>
  filledIn(driverJob, { ...usualJob(), view: 'driver', ...values });
