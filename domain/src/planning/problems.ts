import type { ProblemList } from '../core/problem-list';

export const planningProblems = {
  driver_or_vehicle_needed: {
    status: 422,
    en: 'Choose one driver or one vehicle.',
    it: 'Scegli un autista oppure un veicolo.',
  },
  ends_before_start: {
    status: 422,
    en: 'The last day cannot come before the first.',
    it: 'L’ultimo giorno non può precedere il primo.',
  },
} as const satisfies ProblemList;
