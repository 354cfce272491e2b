import type { ProblemDetails, ProblemList } from '../core/problem-list';
import { conflicts } from './conflicts';

function namesIn(details: ProblemDetails): string {
  const { jobs = [], absences = [] } = conflicts.safeParse(details).data ?? {};
  return [...jobs.map(({ reference }) => reference), ...absences.map(({ name }) => name)].join(', ');
}

export const jobProblems = {
  schedule_conflict: {
    status: 409,
    en: (details) => `The driver or vehicle is busy or away at that time (${namesIn(details)}).`,
    it: (details) => `L’autista o il veicolo non è libero a quell’ora (${namesIn(details)}).`,
  },
  crew_under_way: {
    status: 409,
    en: ({ driverName }) =>
      `${driverName} has started this job. Changing its driver or vehicle moves that start into the history, and the job must be started again.`,
    it: ({ driverName }) =>
      `${driverName} ha già iniziato il servizio. Se cambi autista o veicolo, l’inizio passa nella cronologia e il servizio va iniziato di nuovo.`,
  },
  disabled_on_job: {
    status: 422,
    en: 'This person’s access has been removed. Choose another driver.',
    it: 'L’accesso di questa persona è stato revocato. Scegli un altro autista.',
  },
  archived_on_job: {
    status: 422,
    en: 'An archived entry cannot be put on a job. Restore it in Registries, or choose another.',
    it: 'Una scheda archiviata non può essere usata in un servizio. Ripristinala in Anagrafiche o scegline un’altra.',
  },
  fixed_by_invoice: {
    status: 422,
    en: 'This job is on an invoice, so its client, price and payment cannot change.',
    it: 'Il servizio è in una fattura: cliente, prezzo e pagamento non si possono modificare.',
  },
  too_many_passengers: {
    status: 422,
    en: ({ plate, seats }) => `Too many passengers: ${plate} has only ${seats} ${seats === 1 ? 'seat' : 'seats'}.`,
    it: ({ plate, seats }) => `Troppi passeggeri: ${plate} ha solo ${seats} ${seats === 1 ? 'posto' : 'posti'}.`,
  },
  flight_number_invalid: {
    status: 422,
    en: 'A flight number looks like BA578.',
    it: 'Un numero di volo ha la forma AZ610.',
  },
  time_skipped: {
    status: 422,
    en: 'The clocks go forward that night, so this time does not exist.',
    it: 'Quella notte scatta l’ora legale: questo orario non esiste.',
  },
  time_repeated: {
    status: 422,
    en: 'The clocks go back that night, so this time comes twice. Say which one you mean.',
    it: 'Quella notte torna l’ora solare e questo orario si ripete. Indica quale intendi.',
  },
  supplier_or_driver: {
    status: 422,
    en: 'A job goes to a supplier or to your own driver and vehicle, not both.',
    it: 'Un servizio va a un fornitore oppure a un tuo autista e veicolo, non a entrambi.',
  },
  no_days_to_repeat: {
    status: 422,
    en: 'None of those weekdays comes by this date. Choose a later one.',
    it: 'Nessuno dei giorni scelti cade entro questa data. Scegline una successiva.',
  },
  too_many_repeats: {
    status: 422,
    en: ({ most }) => `A repeat makes at most ${most} jobs. Choose an earlier date.`,
    it: ({ most }) => `Si possono creare al massimo ${most} servizi per volta. Scegli una data più vicina.`,
  },
  job_finished: {
    status: 422,
    en: 'This job is already closed or cancelled.',
    it: 'Questo servizio è già chiuso o annullato.',
  },
} as const satisfies ProblemList;
