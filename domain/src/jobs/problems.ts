import type { ProblemList } from '../core/problem-list';

export const jobProblems = {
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
  job_finished: {
    status: 422,
    en: 'This job is already closed or cancelled.',
    it: 'Questo servizio è già chiuso o annullato.',
  },
} as const satisfies ProblemList;
