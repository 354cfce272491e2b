import { inBothLanguages } from '@berlina/domain/core/language';

export const calendar = inBothLanguages({
  en: {
    span: 'Show',
    week: 'Week',
    month: 'Month',
    previousWeek: 'Previous week',
    nextWeek: 'Next week',
    noJobs: 'No jobs',
    more: 'And %{count} more',
    notKept: 'Not loaded',
  },
  it: {
    span: 'Mostra',
    week: 'Settimana',
    month: 'Mese',
    previousWeek: 'Settimana precedente',
    nextWeek: 'Settimana successiva',
    noJobs: 'Nessun servizio',
    more: 'E altri %{count}',
    notKept: 'Non caricato',
  },
});
