import type { Readable } from 'node:stream';

import type { Language } from '@berlina/domain/core/language';
import {
  choiceLabels,
  type ChoiceValue,
  fieldLabels,
  type FieldName,
  fieldsOf,
  isChoiceField,
  isDayField,
  registryLabels,
} from '@berlina/domain/registries/fields';
import type { EntryValues } from '@berlina/domain/registries/schemas';

import type { Db } from '../core/database';
import { type SheetColumn, streamSpreadsheet } from '../core/spreadsheet';
import { everyEntry, type Shelf } from './sql';

const WIDE: FieldName[] = ['name', 'email', 'pec', 'street', 'clientId', 'model', 'notes'];
const NUMBERS: FieldName[] = ['seats', 'paymentTermsDays', 'odometerKm', 'serviceDueKm'];

function columnFor(field: FieldName, language: Language): SheetColumn<EntryValues & { clientName?: string | null }> {
  return {
    title: fieldLabels[language][field],
    kind: isDayField(field) ? 'day' : NUMBERS.includes(field) ? 'number' : 'text',
    width: WIDE.includes(field) ? 34 : 22,
    value: (entry) => {
      if (field === 'clientId') return entry.clientName;
      return isChoiceField(field) ? choiceLabels[language][entry[field] as ChoiceValue] : entry[field];
    },
  };
}

/** A workbook rather than CSV, so that Excel keeps leading zeros and takes no cell for a formula. */
export function exportEntries(db: Db, shelf: Shelf, archived: boolean, language: Language): Readable {
  const columns = fieldsOf[shelf.registry].map((field) => columnFor(field, language));
  return streamSpreadsheet(registryLabels[language][shelf.registry], columns, everyEntry(db, shelf, archived));
}
