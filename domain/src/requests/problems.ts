import type { ProblemList } from '../core/problem-list';

export const requestProblems = {
  request_incomplete: {
    status: 422,
    en: 'Add the date, time and pickup first.',
    it: 'Prima aggiungi data, ora e luogo di partenza.',
  },
  return_before_outward: {
    status: 422,
    en: 'The return must come after the outward trip.',
    it: 'Il ritorno deve essere dopo l’andata.',
  },
  pickup_in_past: { status: 422, en: 'This is in the past.', it: 'Questo momento è già passato.' },
  request_job_missing: {
    status: 422,
    en: 'Choose the job that this message is about.',
    it: 'Scegli il servizio a cui si riferisce il messaggio.',
  },
  request_changes_nothing: {
    status: 422,
    en: 'Enter what should change on the job.',
    it: 'Indica che cosa deve cambiare nel servizio.',
  },
  request_answered: {
    status: 409,
    en: 'This request has already been answered.',
    it: 'Questa richiesta ha già avuto risposta.',
  },
  not_an_email: {
    status: 422,
    en: 'This is not an email. Save the message as an .eml file, or paste its text.',
    it: 'Non è un’email. Salva il messaggio come file .eml oppure incollane il testo.',
  },
  mailbox_host_invalid: {
    status: 422,
    en: 'Enter a server name like imap.example.com.',
    it: 'Inserisci un nome di server come imap.esempio.it.',
  },
  mailbox_host_private: {
    status: 422,
    en: 'This server is on a private network, which Berlina may not reach.',
    it: 'Questo server è su una rete privata, a cui Berlina non può accedere.',
  },
  mailbox_unreachable: {
    status: 422,
    en: 'The mail server did not answer. Check its name and port.',
    it: 'Il server di posta non risponde. Controlla nome e porta.',
  },
  mailbox_insecure: {
    status: 422,
    en: 'The mail server offers no secure connection that can be trusted.',
    it: 'Il server di posta non offre una connessione sicura affidabile.',
  },
  mailbox_login_refused: {
    status: 422,
    en: 'The mail server refused this address or password. Many providers need an app password.',
    it: 'Il server di posta ha rifiutato indirizzo o password. Molti gestori richiedono una password per le app.',
  },
} as const satisfies ProblemList;
