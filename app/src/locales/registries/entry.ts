import { inBothLanguages } from '@berlina/domain/core/language';

export const entry = inBothLanguages({
  en: {
    message: 'Message %{name}',
    write: 'Email %{name}',
    days: { one: '1 day', other: '%{count} days' },
    andMore: { one: 'and one more', other: 'and %{count} more' },
    showMore: 'Show more',
    noPassengers: 'No passengers belong to this client yet.',
    jobs: {
      title: 'Jobs',
      upcoming: 'Upcoming',
      past: 'Past',
      none: { upcoming: 'No upcoming jobs.', past: 'No past jobs.' },
    },
    months: {
      title: { suppliers: 'Cost by month', vehicles: 'Kilometres by month' },
      cost: { suppliers: 'Cost', vehicles: 'Expenses' },
      driven: 'Driven',
    },
    archived: {
      notice: 'Hidden from the pickers. It stays on its jobs.',
      restore: 'Restore',
      restored: '%{name} restored',
    },
    remove: {
      deleted: {
        title: 'Delete %{name}?',
        message: 'Nothing refers to this entry, so it will be deleted for good.',
        confirm: 'Delete for good',
        done: '%{name} deleted',
      },
      archived: {
        title: 'Archive %{name}?',
        message: 'Jobs or other records refer to this entry, so it will be archived instead. You can restore it.',
        confirm: 'Archive',
        done: '%{name} archived',
      },
      stillOn: { one: 'It stays on 1 upcoming job:', other: 'It stays on %{count} upcoming jobs:' },
    },
    merge: {
      start: 'Merge',
      choose: 'Merge with which entry?',
      title: 'Which one stays?',
      result: 'After merging',
      message: {
        clients:
          'It takes over the other’s jobs, passengers, quotes and missing details. Issued invoices keep their text. This cannot be undone.',
        passengers: 'It takes over the other’s jobs and missing details. This cannot be undone.',
      },
      confirm: 'Merge the two',
      done: 'Merged into %{name}',
    },
  },
  it: {
    message: 'Invia un messaggio a %{name}',
    write: 'Scrivi un’email a %{name}',
    days: { one: '1 giorno', other: '%{count} giorni' },
    andMore: { one: 'e un altro', other: 'e altri %{count}' },
    showMore: 'Mostra altri',
    noPassengers: 'Questo cliente non ha ancora passeggeri.',
    jobs: {
      title: 'Servizi',
      upcoming: 'In programma',
      past: 'Passati',
      none: { upcoming: 'Nessun servizio in programma.', past: 'Nessun servizio passato.' },
    },
    months: {
      title: { suppliers: 'Costo per mese', vehicles: 'Chilometri per mese' },
      cost: { suppliers: 'Costo', vehicles: 'Spese' },
      driven: 'Percorsi',
    },
    archived: {
      notice: 'Non compare nelle scelte. Resta sui suoi servizi.',
      restore: 'Ripristina',
      restored: 'Scheda ripristinata: %{name}',
    },
    remove: {
      deleted: {
        title: 'Eliminare %{name}?',
        message: 'Nulla fa riferimento a questa scheda, quindi sarà eliminata per sempre.',
        confirm: 'Elimina per sempre',
        done: 'Scheda eliminata: %{name}',
      },
      archived: {
        title: 'Archiviare %{name}?',
        message:
          'Servizi o altri dati fanno riferimento a questa scheda, quindi sarà archiviata. Potrai ripristinarla.',
        confirm: 'Archivia',
        done: 'Scheda archiviata: %{name}',
      },
      stillOn: { one: 'Resta su 1 servizio in programma:', other: 'Resta su %{count} servizi in programma:' },
    },
    merge: {
      start: 'Unisci',
      choose: 'Unire con quale scheda?',
      title: 'Quale scheda resta?',
      result: 'Dopo l’unione',
      message: {
        clients:
          'Riceve servizi, passeggeri, preventivi e dati mancanti dell’altra. Le fatture emesse non cambiano. Non si può annullare.',
        passengers: 'Riceve i servizi e i dati mancanti dell’altra. Non si può annullare.',
      },
      confirm: 'Unisci le due schede',
      done: 'Schede unite in %{name}',
    },
  },
});
