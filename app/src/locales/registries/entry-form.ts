import { inBothLanguages } from '@berlina/domain/core/language';

export const entryForm = inBothLanguages({
  en: {
    billing: 'Billing',
    upkeep: 'Papers and upkeep',
    days: 'days',
    hints: {
      officeNotes: 'Only the office sees these.',
      driverNotes: 'The driver of each job sees these: child seat, quiet ride.',
      seats: 'Without the driver.',
      odometer: 'Follows the jobs. Correct it here.',
      recipientCode: 'The SDI code for e-invoices.',
      language: 'For their emails, quotes and invoices.',
    },
    lookalikes: {
      title: 'Is it already here?',
      message: { one: 'This entry looks like the one you typed.', other: 'These entries look like the one you typed.' },
      use: 'Use this one',
      restore: 'Restore from the archive',
      saveAnyway: 'Save anyway',
    },
    theirs: 'Your colleague saved %{changes}. Save again to keep yours.',
    combined: 'A colleague changed this meanwhile. Their changes now stand beside yours: check, then save again.',
    blank: 'empty',
    fewerSeats: {
      one: '1 upcoming job has more passengers than that',
      other: '%{count} upcoming jobs have more passengers than that',
    },
  },
  it: {
    billing: 'Fatturazione',
    upkeep: 'Documenti e manutenzione',
    days: 'giorni',
    hints: {
      officeNotes: 'Le vede solo l’ufficio.',
      driverNotes: 'Le vede l’autista di ogni servizio: seggiolino, viaggio in silenzio.',
      seats: 'Autista escluso.',
      odometer: 'Segue i servizi. Correggilo qui.',
      recipientCode: 'Il codice SDI per la fattura elettronica.',
      language: 'Per email, preventivi e fatture.',
    },
    lookalikes: {
      title: 'Esiste già?',
      message: {
        one: 'Questa scheda somiglia a quella che hai scritto.',
        other: 'Queste schede somigliano a quella che hai scritto.',
      },
      use: 'Usa questa',
      restore: 'Ripristina dall’archivio',
      saveAnyway: 'Salva comunque',
    },
    theirs: 'Un collega ha salvato %{changes}. Salva di nuovo per tenere i tuoi dati.',
    combined: 'Un collega ha fatto delle modifiche, che ora vedi accanto alle tue: controlla e salva di nuovo.',
    blank: 'vuoto',
    fewerSeats: {
      one: '1 servizio in programma ha più passeggeri dei posti',
      other: '%{count} servizi in programma hanno più passeggeri dei posti',
    },
  },
});
