import { inBothLanguages } from '@berlina/domain/core/language';

export const day = inBothLanguages({
  en: { newJob: 'New job', empty: 'No jobs on this day.' },
  it: { newJob: 'Nuovo servizio', empty: 'Nessun servizio in questo giorno.' },
});
