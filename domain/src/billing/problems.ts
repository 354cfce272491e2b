import type { ProblemList } from '../core/problem-list';
import { type MissingDetail, nameMissingDetails } from './italian-tax';

export const billingProblems = {
  invoice_frozen: {
    status: 422,
    en: 'An issued invoice cannot be changed. Undo it with a credit note.',
    it: 'Una fattura emessa non si può modificare. Stornala con una nota di credito.',
  },
  draft_outdated: {
    status: 409,
    en: 'A job’s amount has changed since this draft was saved. Edit the draft to check the new total.',
    it: 'L’importo di un servizio è cambiato dopo il salvataggio. Modifica la bozza per controllare il nuovo totale.',
  },
  invoice_not_issued: { status: 422, en: 'Issue this invoice first.', it: 'Prima emetti la fattura.' },
  invoice_credited: {
    status: 422,
    en: 'This cannot be done to a credit note, or to the invoice that it undoes.',
    it: 'Non è possibile su una nota di credito, né sulla fattura stornata.',
  },
  job_on_another_invoice: {
    status: 422,
    en: ({ reference }) => `Job ${reference} is already on an invoice.`,
    it: ({ reference }) => `Il servizio ${reference} è già in una fattura.`,
  },
  job_not_billable: {
    status: 422,
    en: ({ reference }) => `Job ${reference} is not closed, and has no cancellation fee.`,
    it: ({ reference }) => `Il servizio ${reference} non è chiuso e non ha una penale di annullamento.`,
  },
  job_of_another_client: {
    status: 422,
    en: ({ reference }) => `Job ${reference} belongs to another client.`,
    it: ({ reference }) => `Il servizio ${reference} è di un altro cliente.`,
  },
  job_unpriced: {
    status: 422,
    en: ({ reference }) => `Job ${reference} has no price yet.`,
    it: ({ reference }) => `Il servizio ${reference} non ha ancora un prezzo.`,
  },
  no_jobs_ticked: { status: 422, en: 'Tick at least one job.', it: 'Seleziona almeno un servizio.' },
  no_lines: { status: 422, en: 'Add at least one line.', it: 'Aggiungi almeno una riga.' },
  paid_jobs_apart: {
    status: 422,
    en: 'Jobs that are already paid go on an invoice of their own, issued at once and with no other lines.',
    it: 'I servizi già pagati vanno in una fattura a parte, emessa subito e senza altre righe.',
  },
  total_out_of_range: {
    status: 422,
    en: 'The total must be between 0 and 1,000,000.',
    it: 'Il totale deve essere tra 0 e 1.000.000.',
  },
  exemption_code_needed: {
    status: 422,
    en: 'With 0% VAT, choose the reason for the exemption.',
    it: 'Con IVA allo 0% scegli la natura dell’operazione.',
  },
  issue_date_too_early: {
    status: 422,
    en: 'The date cannot be before that of the last invoice.',
    it: 'La data non può precedere quella dell’ultima fattura.',
  },
  date_in_future: { status: 422, en: 'The date cannot be after today.', it: 'La data non può essere futura.' },
  numbering_started: {
    status: 422,
    en: 'The next number cannot be changed once an invoice has been issued.',
    it: 'Il prossimo numero non si può cambiare dopo la prima fattura emessa.',
  },
  invoice_prefix_invalid: {
    status: 422,
    en: 'Use up to 8 letters, digits or hyphens.',
    it: 'Usa fino a 8 lettere, cifre o trattini.',
  },
  iban_invalid: {
    status: 422,
    en: 'This IBAN has a wrong or missing character.',
    it: 'L’IBAN ha un carattere errato o mancante.',
  },
  period_backwards: {
    status: 422,
    en: 'The period ends before it starts.',
    it: 'Il periodo finisce prima di iniziare.',
  },
  recipient_needed: {
    status: 422,
    en: 'Enter the address to send it to.',
    it: 'Inserisci l’indirizzo del destinatario.',
  },
  xml_details_missing: {
    status: 422,
    en: ({ missing = [] }) => `The XML file needs ${nameMissingDetails(missing as MissingDetail[], 'en')}.`,
    it: ({ missing = [] }) => `Per il file XML indica ${nameMissingDetails(missing as MissingDetail[], 'it')}.`,
  },
  xml_italy_only: {
    status: 422,
    en: 'FatturaPA files are for companies in Italy.',
    it: 'I file FatturaPA sono per le aziende italiane.',
  },
  quote_answered: {
    status: 422,
    en: 'The client has answered this quote, so it cannot be changed.',
    it: 'Il cliente ha già risposto: il preventivo non si può modificare.',
  },
  quoted_request_has_job: {
    status: 422,
    en: ({ reference }) =>
      `This quote’s request is already job ${reference}. Set the price there, or cancel that job first.`,
    it: ({ reference }) =>
      `La richiesta di questo preventivo è già il servizio ${reference}. Inserisci lì il prezzo, oppure annullalo prima.`,
  },
  quote_converted: {
    status: 422,
    en: 'This quote has already become a job.',
    it: 'Questo preventivo è già diventato un servizio.',
  },
} as const satisfies ProblemList;
