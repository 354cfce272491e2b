import { inBothLanguages } from '@berlina/domain/core/language';

export const tabs = inBothLanguages({
  en: {
    Day: 'Day',
    Calendar: 'Calendar',
    Requests: 'Requests',
    Registries: 'Registries',
    Billing: 'Billing',
    Settings: 'Settings',
    MyJobs: 'My Jobs',
    Expenses: 'Expenses',
    Alerts: 'Alerts',
  },
  it: {
    Day: 'Giorno',
    Calendar: 'Calendario',
    Requests: 'Richieste',
    Registries: 'Anagrafiche',
    Billing: 'Contabilità',
    Settings: 'Impostazioni',
    MyJobs: 'I miei servizi',
    Expenses: 'Spese',
    Alerts: 'Avvisi',
  },
});
