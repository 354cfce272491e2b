import { email } from '@berlina/domain/core/fields';
import { language } from '@berlina/domain/core/language';
import { normalisePhone } from '@berlina/domain/core/phone';
import { Problem } from '@berlina/domain/core/problem';
import { type Highlight, parsedRequest, type Reading } from '@berlina/domain/requests/reading';
import { requestForm, tripForm } from '@berlina/domain/requests/schemas';

import { readText } from './reading/read-text';
import type { Addressee, Arrival } from './store-request';

export const MAX_FORM_BYTES = 64 * 1024;
const DEEPEST_NESTING = 5;

interface Answer {
  label: string;
  value: string;
  /** The field of the trip that it fills in as it stands. */
  field?: Highlight['field'];
}

/** A form as a message, with a line for each answer. */
export function writeOut(answers: Answer[]): Pick<Reading, 'text' | 'highlights'> {
  let text = '';
  const highlights: Highlight[] = [];
  for (const { label, value, field } of answers) {
    text += `${text && '\n'}${label}: ${value}`;
    if (field) highlights.push({ field, start: text.length - value.length, end: text.length });
  }
  return { text, highlights };
}

function postedFields(posted: unknown, name = 'message', depth = 0): [name: string, value: string][] {
  if (posted === null || posted === undefined || depth > DEEPEST_NESTING) return [];
  if (typeof posted !== 'object') return String(posted).trim() ? [[name, String(posted).trim()]] : [];
  return Object.entries(posted).flatMap(([key, value]) =>
    // Form builders start the names of their own bookkeeping with an underscore.
    key.startsWith('_') ? [] : postedFields(value, Array.isArray(posted) ? name : key, depth + 1),
  );
}

/** pickupDate, pickup_date, your-pickup-date and fields[pickup_date] all become "Pickup date". */
function labelOf(name: string): string {
  const words = name
    .replace(/^\w+\[|^your[-_]/, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[-_[\]]+/g, ' ')
    .trim();
  return words.charAt(0).toUpperCase() + words.slice(1).toLowerCase();
}

/** The value of a field that bears our own name for it and is in our own format. */
function exactValue(field: Highlight['field'], value: string, country: string): string | number | null {
  try {
    if (field === 'phone') return normalisePhone(value, country);
    return tripForm.shape[field].parse(field === 'passengers' ? Number(value) : value);
  } catch {
    return null;
  }
}

/** What to list for a post from a company's own form. Whatever isn't exact is read like a message. */
export function formArrival(posted: unknown, addressee: Addressee): Arrival {
  const fields = postedFields(posted);
  if (fields.length === 0) throw new Problem('malformed');

  const answers = fields.map(([name, value]) => {
    const field = parsedRequest.keyof().safeParse(name).data;
    const exact = field && exactValue(field, value, addressee.country);
    return { label: labelOf(name), value, exact, field: exact ? field : undefined };
  });
  const exact = Object.fromEntries(answers.flatMap(({ field, exact }) => (field ? [[field, exact]] : [])));
  const written = writeOut(answers);
  if (written.text.length > MAX_FORM_BYTES) throw new Problem('too_large');
  const reading = readText(written.text, addressee);
  const named = new Map(fields);
  const addresses = answers.flatMap(({ label, value }) => (/mail/i.test(label) && email.safeParse(value).data) || []);

  return {
    ...reading,
    source: 'website',
    kind: reading.kind === 'other' ? 'booking' : reading.kind,
    parsed: { ...reading.parsed, ...exact },
    highlights: [
      ...reading.highlights.filter(({ field }) => !(field in exact)),
      ...(reading.text === written.text ? written.highlights : []),
    ],
    fromEmail: addresses[0] ?? reading.fromEmail,
    fromName: named.get('name') ?? reading.fromName ?? reading.parsed.name,
    language: language.safeParse(named.get('language')).data ?? reading.language,
    notes: requestForm.shape.notes.safeParse(named.get('notes')).data,
  };
}
