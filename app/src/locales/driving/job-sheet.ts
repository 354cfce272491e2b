import { inBothLanguages } from '@berlina/domain/core/language';

export const jobSheet = inBothLanguages({
  en: {
    title: 'Job sheet',
    share: 'Share as PDF',
    vat: 'VAT %{number}',
    reference: 'Booking reference',
    plate: 'Vehicle plate',
    pickupTime: 'Date and time',
    booked: 'Booked',
    licence: 'Licence',
    stop: 'Stop %{index}',
    inProgress: 'In progress',
  },
  it: {
    title: 'Foglio di servizio',
    share: 'Condividi in PDF',
    vat: 'P. IVA %{number}',
    reference: 'Prenotazione n.',
    plate: 'Targa',
    pickupTime: 'Data e ora',
    booked: 'Prenotato il',
    licence: 'Autorizzazione',
    stop: 'Fermata %{index}',
    inProgress: 'In corso',
  },
});

export const nameSign = inBothLanguages({
  en: { title: 'Name sign', name: 'Name on the sign', edit: 'Edit the name', turn: 'Turn the name' },
  it: { title: 'Cartello', name: 'Nome sul cartello', edit: 'Modifica il nome', turn: 'Ruota il nome' },
});
