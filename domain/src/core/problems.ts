import type { ProblemList } from './problem-list';

export const coreProblems = {
  malformed: { status: 400, en: 'The request could not be read.', it: 'Impossibile leggere la richiesta.' },
  signed_out: {
    status: 401,
    en: 'Your session has ended. Sign in again.',
    it: 'La sessione è scaduta. Accedi di nuovo.',
  },
  access_denied: { status: 403, en: 'Access denied', it: 'Accesso negato' },
  access_removed: { status: 403, en: 'Your access has been removed', it: 'Il tuo accesso è stato revocato' },
  not_found: {
    status: 404,
    en: 'This could not be found. It may have been deleted.',
    it: 'Non trovato. Potrebbe essere stato eliminato.',
  },
  stale_version: {
    status: 409,
    en: 'A colleague changed this while you were editing. What you typed is still here.',
    it: 'Un collega ha fatto una modifica nel frattempo. Ciò che hai scritto è ancora qui.',
  },
  too_large: { status: 413, en: 'That is too large to send.', it: 'È troppo grande per essere inviato.' },
  invalid_fields: { status: 422, en: 'Check the marked fields.', it: 'Controlla i campi evidenziati.' },
  not_a_picture: { status: 422, en: 'Use a JPEG or PNG picture.', it: 'Usa un’immagine JPEG o PNG.' },
  too_many_requests: {
    status: 429,
    en: 'Too many attempts. Try again in a few minutes.',
    it: 'Troppi tentativi. Riprova tra qualche minuto.',
  },
  mail_limit_reached: {
    status: 429,
    en: 'Your company has sent its limit of emails for today. Try again tomorrow.',
    it: 'L’azienda ha raggiunto il limite di email per oggi. Riprova domani.',
  },
  server_error: { status: 500, en: 'Something went wrong. Try again.', it: 'Qualcosa è andato storto. Riprova.' },
  unreachable: {
    status: 503,
    en: 'No connection. Try again when you are back online.',
    it: 'Nessuna connessione. Riprova quando torni online.',
  },

  required: { status: 422, en: 'Fill this in.', it: 'Campo obbligatorio.' },
  invalid: { status: 422, en: 'This is not valid.', it: 'Valore non valido.' },
  too_long: { status: 422, en: 'This is too long.', it: 'Il testo è troppo lungo.' },
  too_big: { status: 422, en: 'This is too high.', it: 'Il valore è troppo alto.' },
  too_small: { status: 422, en: 'This is too low.', it: 'Il valore è troppo basso.' },
  email_invalid: {
    status: 422,
    en: 'Enter an address like name@example.com.',
    it: 'Inserisci un indirizzo come nome@esempio.it.',
  },
  phone_invalid: {
    status: 422,
    en: 'This is not a phone number. Start a foreign one with + and its country code.',
    it: 'Non è un numero di telefono. Per un numero estero inizia con + e il prefisso.',
  },
  whole_number_invalid: {
    status: 422,
    en: 'Enter a whole number, without decimals.',
    it: 'Inserisci un numero intero, senza decimali.',
  },
  amount_invalid: {
    status: 422,
    en: 'Enter an amount such as 40 or 40.50.',
    it: 'Inserisci un importo come 40 o 40,50.',
  },
  amount_ambiguous: {
    status: 422,
    en: 'This could mean thousands or decimals. Leave out the separator, or use two decimals.',
    it: 'Potrebbero essere migliaia o decimali. Togli il separatore o usa due decimali.',
  },
} as const satisfies ProblemList;
