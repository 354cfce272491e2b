import { inBothLanguages } from '@berlina/domain/core/language';

export const attention = inBothLanguages({
  en: {
    title: 'Needs attention',
    lead: 'Next 24 h:',
    requests: { one: '1 request', other: '%{count} requests' },
    requestsWaiting: 'Waiting to be confirmed',
    late: { one: '1 not started', other: '%{count} not started' },
    unassigned: { one: '1 unassigned', other: '%{count} unassigned' },
    away: { one: '1 to reassign', other: '%{count} to reassign' },
    unseen: { one: '1 not seen', other: '%{count} not seen' },
    review: { one: '1 to review', other: '%{count} to review' },
    empty: 'No job needs you in the next 24 hours.',
  },
  it: {
    title: 'Da gestire',
    lead: 'Prossime 24 h:',
    requests: { one: '1 richiesta', other: '%{count} richieste' },
    requestsWaiting: 'In attesa di conferma',
    late: { one: '1 non iniziato', other: '%{count} non iniziati' },
    unassigned: { one: '1 da assegnare', other: '%{count} da assegnare' },
    away: { one: '1 da riassegnare', other: '%{count} da riassegnare' },
    unseen: { one: '1 non visto', other: '%{count} non visti' },
    review: { one: '1 da verificare', other: '%{count} da verificare' },
    empty: 'Nessun servizio da gestire nelle prossime 24 ore.',
  },
});
