import type { ProblemList } from '../core/problem-list';

export const drivingProblems = {
  end_km_below_start: {
    status: 422,
    en: 'End kilometres cannot be below the start kilometres.',
    it: 'I chilometri finali non possono essere inferiori a quelli iniziali.',
  },
  job_not_startable: {
    status: 422,
    en: 'This job is not waiting to be started.',
    it: 'Questo servizio non è in attesa di essere iniziato.',
  },
  job_not_started: { status: 422, en: 'This job is not under way.', it: 'Questo servizio non è in corso.' },
  payment_answer_needed: {
    status: 422,
    en: 'Say whether the passenger paid.',
    it: 'Indica se il passeggero ha pagato.',
  },
  expense_amount_invalid: {
    status: 422,
    en: 'An expense must be above 0 and at most 10,000.',
    it: 'Una spesa deve essere maggiore di 0 e non oltre 10.000.',
  },
  expense_settled: {
    status: 422,
    en: 'The office has settled this expense, so it can no longer change.',
    it: 'L’ufficio ha già saldato questa spesa: non si può più modificare.',
  },
  action_id_reused: {
    status: 422,
    en: 'Another action was already sent under this id.',
    it: 'Un’altra operazione è già stata inviata con questo identificativo.',
  },
  device_storage_full: {
    status: 507,
    en: 'This could not be saved on your phone. Free some space and try again.',
    it: 'Impossibile salvare sul telefono. Libera un po’ di spazio e riprova.',
  },
} as const satisfies ProblemList;
