import type { ProblemList } from '../core/problem-list';

export const recordProblems = {
  ends_before_start: {
    status: 422,
    en: 'The job cannot end before it starts.',
    it: 'Il servizio non può finire prima di iniziare.',
  },
  job_not_closable: {
    status: 422,
    en: 'Only an assigned or started job can be closed.',
    it: 'Si può chiudere solo un servizio assegnato o in corso.',
  },
  job_not_closed: { status: 422, en: 'This job is not closed.', it: 'Questo servizio non è chiuso.' },
  invoiced_stays_closed: {
    status: 422,
    en: 'This job is on an invoice, so it cannot be reopened.',
    it: 'Il servizio è in una fattura e non può essere riaperto.',
  },
  expense_needs_driver: {
    status: 422,
    en: 'Only a job with a driver can have expenses.',
    it: 'Solo un servizio con autista può avere spese.',
  },
  figures_changed: {
    status: 409,
    en: 'These figures have just changed. Check them and try again.',
    it: 'Questi dati sono appena cambiati. Ricontrollali e riprova.',
  },
} as const satisfies ProblemList;
