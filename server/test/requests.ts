import { emailFile } from '@berlina/dev/seed/raw-email';
import { shiftDay } from '@berlina/domain/core/time';
import { uploadEmail } from '@berlina/domain/requests/endpoints';

import type { TestCompany } from './test-company';

/** A complete booking, three days from now at 09:30, unless `lines` says otherwise. Null leaves a line out. */
export function aBooking({ today }: TestCompany, email = {}, lines = {}) {
  const trip = {
    Date: shiftDay(today, 3),
    Time: '09:30',
    Pickup: 'Bergamo Airport',
    'Drop-off': 'Via Senato 5, Milano',
    Passengers: 3,
    Name: 'Claire Dumont',
    Phone: '+39 335 555 0190',
    ...lines,
  };
  const text = Object.entries(trip).flatMap(([label, value]) => (value ? `${label}: ${value}` : []));
  return { from: 'Claire Dumont <claire@customer.test>', subject: 'Transfer request', text: text.join('\n'), ...email };
}

export function receiveBooking(company: TestCompany, email = {}, lines = {}) {
  return company.owner.call(uploadEmail, { raw: emailFile(aBooking(company, email, lines)) });
}
