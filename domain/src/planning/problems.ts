import type { ProblemList } from '../core/problem-list';

export const planningProblems = {
  driver_or_vehicle_needed: {
    status: 422,
    en: 'Choose one driver or one vehicle.',
    it: 'Scegli un autista oppure un veicolo.',
  },
  last_day_before_first: {
    status: 422,
    en: 'The last day cannot come before the first.',
    it: 'L’ultimo giorno non può precedere il primo.',
  },
  job_just_changed: {
    status: 409,
    en: 'A colleague has just changed this job. Check it and choose again.',
    it: 'Un collega ha appena modificato questo servizio. Controllalo e scegli di nuovo.',
  },
} as const satisfies ProblemList;
