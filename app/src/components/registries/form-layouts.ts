import type { FieldName } from '@berlina/domain/registries/fields';
import type { RegistryName } from '@berlina/domain/registries/schemas';

import type { TextKey } from '@/locales/translator';

/** Each inner list is one row of fields. */
export type FieldRows = FieldName[][];

interface FormLayout {
  /** Enough for a caller who is waiting on the line. */
  main: FieldRows;
  section?: { title: TextKey; rows: FieldRows };
  more?: FieldRows;
  hints: Partial<Record<FieldName, TextKey>>;
}

export const formLayouts: Record<RegistryName, FormLayout> = {
  clients: {
    main: [['kind'], ['name'], ['phone'], ['email']],
    section: {
      title: 'entryForm.billing',
      rows: [['vatNumber'], ['taxCode'], ['street'], ['postcode', 'town'], ['province', 'country']],
    },
    more: [['recipientCode'], ['pec'], ['paymentMethod', 'paymentTermsDays'], ['language'], ['notes']],
    hints: {
      recipientCode: 'entryForm.hints.recipientCode',
      language: 'entryForm.hints.language',
      notes: 'entryForm.hints.officeNotes',
    },
  },
  passengers: {
    main: [['name'], ['phone'], ['email'], ['clientId'], ['notes']],
    hints: { notes: 'entryForm.hints.driverNotes' },
  },
  suppliers: {
    main: [['name'], ['category'], ['phone'], ['email'], ['vatNumber', 'licenceNumber'], ['notes']],
    hints: { notes: 'entryForm.hints.officeNotes' },
  },
  vehicles: {
    main: [['plate', 'seats'], ['model'], ['licenceNumber']],
    section: {
      title: 'entryForm.upkeep',
      rows: [['insuranceExpiresOn'], ['inspectionExpiresOn'], ['licenceExpiresOn'], ['odometerKm', 'serviceDueKm']],
    },
    more: [['category'], ['notes']],
    hints: {
      seats: 'entryForm.hints.seats',
      odometerKm: 'entryForm.hints.odometer',
      notes: 'entryForm.hints.officeNotes',
    },
  },
};
