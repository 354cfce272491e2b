import { z } from 'zod';

import type { Company } from '@berlina/domain/accounts/schemas';
import { createFormats } from '@berlina/domain/core/format';
import type { Language } from '@berlina/domain/core/language';
import { normalisePhone } from '@berlina/domain/core/phone';
import { Problem } from '@berlina/domain/core/problem';
import { dayOf, toWallTime } from '@berlina/domain/core/time';
import { fieldInWords, type RequestField, requestLabels } from '@berlina/domain/requests/labels';
import { parsedRequest } from '@berlina/domain/requests/reading';
import { NEEDED_FIELDS, returnsTooEarly } from '@berlina/domain/requests/rules';
import { requestForm } from '@berlina/domain/requests/schemas';

import { writeOut } from '../form-arrival';
import type { Arrival } from '../store-request';

export const REQUIRED_FIELDS: RequestField[] = [...NEEDED_FIELDS, 'name', 'fromEmail'];

/** Hidden from people, so only a robot fills it in. */
export const HONEYPOT = 'website';

/** A post as the browser sent it, to check it and to show it again. */
export const typedBooking = z.record(z.string(), z.string().catch('')).catch({});
export type TypedBooking = z.infer<typeof typedBooking>;

/** The name of a field's input. */
export const inputOf = (field: string): string => (field === 'fromEmail' ? 'email' : field);

function checkFields(typed: TypedBooking): z.infer<typeof requestForm> {
  const given = (field: string): string | undefined => typed[inputOf(field)]?.trim() || undefined;
  const passengers = given('passengers') && Number(given('passengers'));
  const { data, error } = requestForm.safeParse({ ...typed, fromEmail: given('fromEmail'), passengers });

  const needed = given('returnTime') ? [...REQUIRED_FIELDS, 'returnDate'] : REQUIRED_FIELDS;
  const faults = [
    ...(error?.issues ?? []).map(({ path, message }) => [path[0], message]),
    ...needed.filter((field) => !given(field)).map((field) => [field, 'required']),
  ];
  if (!data || faults.length > 0) throw new Problem('invalid_fields', { fields: Object.fromEntries(faults) });
  return data;
}

/** What to list for a post from the booking page. The customer is still there, so a fault is theirs to mend. */
export function readBooking(typed: TypedBooking, company: Company, language: Language): Arrival {
  const form = checkFields(typed);
  const now = toWallTime(Date.now(), company.timeZone);
  if (`${form.date}T${form.time}` < now.slice(0, 16)) {
    throw new Problem('pickup_in_past', { field: form.date === dayOf(now) ? 'time' : 'date' });
  }
  if (returnsTooEarly(form)) throw new Problem('return_before_outward', { field: 'returnDate' });

  const formats = createFormats(language, company);
  const answers = requestForm.keyof().options.flatMap((field) => {
    const value = fieldInWords(field, form[field], formats);
    if (!value) return [];
    return { label: requestLabels[language][field], value, field: parsedRequest.keyof().safeParse(field).data };
  });
  return {
    ...writeOut(answers),
    source: 'website',
    kind: 'booking',
    parsed: { ...form, phone: normalisePhone(form.phone, company.country) },
    language,
    fromEmail: form.fromEmail,
    fromName: form.name,
    notes: form.notes,
  };
}
