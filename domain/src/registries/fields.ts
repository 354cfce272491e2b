import { inBothLanguages } from '../core/language';
import type { EntryValues, RegistryName } from './schemas';

export type FieldName = Exclude<keyof EntryValues, 'version' | 'billingAddress'>;

/** Each registry's fields, in the order of its detail screen and its exported file. */
export const fieldsOf: Record<RegistryName, readonly FieldName[]> = {
  clients: [
    ...(['name', 'kind', 'phone', 'email', 'vatNumber', 'taxCode'] as const),
    ...(['street', 'postcode', 'town', 'province', 'country', 'recipientCode', 'pec'] as const),
    ...(['paymentMethod', 'paymentTermsDays', 'language', 'notes'] as const),
  ],
  passengers: ['name', 'phone', 'email', 'clientId', 'notes'],
  suppliers: ['name', 'category', 'phone', 'email', 'vatNumber', 'licenceNumber', 'notes'],
  vehicles: [
    ...(['plate', 'model', 'category', 'seats', 'licenceNumber', 'odometerKm', 'serviceDueKm'] as const),
    ...(['insuranceExpiresOn', 'inspectionExpiresOn', 'licenceExpiresOn', 'notes'] as const),
  ],
};

export const registryLabels = inBothLanguages<Record<RegistryName, string>>({
  en: { clients: 'Clients', passengers: 'Passengers', suppliers: 'Suppliers', vehicles: 'Vehicles' },
  it: { clients: 'Clienti', passengers: 'Passeggeri', suppliers: 'Fornitori', vehicles: 'Veicoli' },
});

/** The labels of the forms, which are also the headings of an exported file. */
export const fieldLabels = inBothLanguages<Record<FieldName, string>>({
  en: {
    name: 'Name',
    kind: 'Kind',
    phone: 'Phone',
    email: 'Email',
    vatNumber: 'VAT number',
    taxCode: 'Tax code',
    street: 'Address',
    postcode: 'Postcode',
    town: 'Town',
    province: 'Province',
    country: 'Country',
    recipientCode: 'Recipient code',
    pec: 'PEC',
    paymentMethod: 'Usual payment',
    paymentTermsDays: 'Payment terms',
    language: 'Language',
    notes: 'Notes',
    clientId: 'Client',
    category: 'Category',
    plate: 'Plate',
    model: 'Model',
    seats: 'Seats',
    licenceNumber: 'Licence number',
    odometerKm: 'Odometer',
    serviceDueKm: 'Next service',
    insuranceExpiresOn: 'Insurance expiry',
    inspectionExpiresOn: 'Inspection expiry',
    licenceExpiresOn: 'Licence expiry',
  },
  it: {
    name: 'Nome',
    kind: 'Tipo',
    phone: 'Telefono',
    email: 'Email',
    vatNumber: 'Partita IVA',
    taxCode: 'Codice fiscale',
    street: 'Indirizzo',
    postcode: 'CAP',
    town: 'Comune',
    province: 'Provincia',
    country: 'Paese',
    recipientCode: 'Codice destinatario',
    pec: 'PEC',
    paymentMethod: 'Pagamento abituale',
    paymentTermsDays: 'Termini di pagamento',
    language: 'Lingua',
    notes: 'Note',
    clientId: 'Cliente',
    category: 'Categoria',
    plate: 'Targa',
    model: 'Modello',
    seats: 'Posti',
    licenceNumber: 'N. autorizzazione',
    odometerKm: 'Contachilometri',
    serviceDueKm: 'Prossimo tagliando',
    insuranceExpiresOn: 'Scadenza assicurazione',
    inspectionExpiresOn: 'Scadenza revisione',
    licenceExpiresOn: 'Scadenza autorizzazione',
  },
});

/** The words for the values of `kind`, `paymentMethod` and `language`. */
export const choiceLabels = inBothLanguages({
  en: {
    person: 'Person',
    business: 'Business',
    cash: 'Cash',
    card: 'Card',
    invoice: 'Invoice',
    en: 'English',
    it: 'Italian',
  },
  it: {
    person: 'Privato',
    business: 'Azienda',
    cash: 'Contanti',
    card: 'Carta',
    invoice: 'Fattura',
    en: 'Inglese',
    it: 'Italiano',
  },
});
export type ChoiceValue = keyof (typeof choiceLabels)['en'];

export function isChoiceField(field: string): field is 'kind' | 'paymentMethod' | 'language' {
  return field === 'kind' || field === 'paymentMethod' || field === 'language';
}

export function isDayField(field: string): field is Extract<FieldName, `${string}ExpiresOn`> {
  return field.endsWith('ExpiresOn');
}
