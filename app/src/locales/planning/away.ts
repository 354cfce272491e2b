import { inBothLanguages } from '@berlina/domain/core/language';

export const away = inBothLanguages({
  en: {
    title: 'Time away',
    add: 'Mark away',
    edit: 'Edit time away',
    empty: 'Nobody is away. Mark a driver who is sick or on leave, or a vehicle that is in the workshop.',
    subject: 'Driver or vehicle',
    firstDay: 'First day',
    lastDay: 'Last day',
    why: 'Reason',
    reason: { sick: 'Sick', leave: 'On leave', workshop: 'Workshop', other: 'Other' },
    toReassign: { one: '1 job to reassign', other: '%{count} jobs to reassign' },
    covered: 'No jobs to reassign on these days.',
    isAway: '%{name} is away',
    removed: '%{name} is available again',
  },
  it: {
    title: 'Assenze e fermi',
    add: 'Segna assenza o fermo',
    edit: 'Modifica il periodo',
    empty: 'Nessuna assenza. Segna un autista in malattia o in ferie, o un veicolo in officina.',
    subject: 'Autista o veicolo',
    firstDay: 'Primo giorno',
    lastDay: 'Ultimo giorno',
    why: 'Motivo',
    reason: { sick: 'Malattia', leave: 'Ferie', workshop: 'Officina', other: 'Altro' },
    toReassign: { one: '1 servizio da riassegnare', other: '%{count} servizi da riassegnare' },
    covered: 'Nessun servizio da riassegnare in questi giorni.',
    isAway: '%{name} non è disponibile',
    removed: '%{name} è di nuovo disponibile',
  },
});
