import type { Formats } from '../core/format';
import { inBothLanguages } from '../core/language';
import type { ParsedRequest } from './reading';

/** The fields of a request, as the app, the booking page and the mails name them. */
export const requestLabels = inBothLanguages({
  en: {
    date: 'Date',
    time: 'Time',
    pickup: 'Pickup',
    dropoff: 'Drop-off',
    passengers: 'Passengers',
    flight: 'Flight',
    returnDate: 'Return date',
    returnTime: 'Return time',
    name: 'Name',
    phone: 'Phone',
    fromEmail: 'Email',
    notes: 'Notes',
  },
  it: {
    date: 'Data',
    time: 'Ora',
    pickup: 'Partenza',
    dropoff: 'Destinazione',
    passengers: 'Passeggeri',
    flight: 'Volo',
    returnDate: 'Data del ritorno',
    returnTime: 'Ora del ritorno',
    name: 'Nome',
    phone: 'Telefono',
    fromEmail: 'Email',
    notes: 'Note',
  },
});

export type RequestField = keyof typeof requestLabels.en;

export function fieldInWords(field: RequestField, value: string | number | null | undefined, formats: Formats): string {
  if (!value) return '';
  return field === 'date' || field === 'returnDate' ? formats.day(String(value)) : String(value);
}

/** As much of a trip as is known, on one line. */
export function tripLine({ date, time, pickup, dropoff }: ParsedRequest, formats: Formats): string {
  const when = [date && formats.day(date, 'short'), time].filter(Boolean).join(', ');
  const where = [pickup, dropoff].filter(Boolean).join(' → ');
  return [when, where].filter(Boolean).join(' · ');
}
