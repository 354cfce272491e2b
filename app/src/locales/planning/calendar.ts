import { inBothLanguages } from '@berlina/domain/core/language';

export const calendar = inBothLanguages({
  en: {
    span: 'Show',
    week: 'Week',
    month: 'Month',
    previousWeek: 'Previous week',
    nextWeek: 'Next week',
    more: 'And %{count} more',
  },
  it: {
    span: 'Mostra',
    week: 'Settimana',
    month: 'Mese',
    previousWeek: 'Settimana precedente',
    nextWeek: 'Settimana successiva',
    more: 'E altri %{count}',
  },
});
