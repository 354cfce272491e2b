import type { ProblemList } from '../core/problem-list';

export const accountProblems = {
  wrong_credentials: { status: 401, en: 'Email or password incorrect', it: 'Email o password non corretti' },
  company_choice_needed: {
    status: 409,
    en: 'Choose the company to sign in to.',
    it: 'Scegli l’azienda a cui accedere.',
  },
  password_too_short: { status: 422, en: 'Use at least 8 characters.', it: 'Usa almeno 8 caratteri.' },
  password_incorrect: { status: 422, en: 'This is not your password.', it: 'La password non è corretta.' },
  code_incomplete: { status: 422, en: 'Enter the 6 digits from the email.', it: 'Inserisci le 6 cifre dell’email.' },
  code_invalid: {
    status: 422,
    en: 'This code is wrong or no longer works. Check it, or ask for a new one.',
    it: 'Il codice è errato o non è più valido. Controllalo o chiedine uno nuovo.',
  },
  too_many_codes: {
    status: 429,
    en: 'Too many codes have been asked for. Try again in an hour.',
    it: 'Sono stati chiesti troppi codici. Riprova tra un’ora.',
  },
  invite_unknown: {
    status: 404,
    en: 'This invitation was revoked, or its link is incomplete. Ask the office for a new one.',
    it: 'L’invito è stato revocato o il link è incompleto. Chiedine uno nuovo all’ufficio.',
  },
  invite_used: {
    status: 410,
    en: 'This invitation has already been used. Sign in with the password that you chose.',
    it: 'L’invito è già stato usato. Accedi con la password che hai scelto.',
  },
  invite_expired: {
    status: 410,
    en: 'This invitation has expired. Ask the office to send a new one.',
    it: 'L’invito è scaduto. Chiedi all’ufficio di inviarne uno nuovo.',
  },
  member_exists: {
    status: 422,
    en: 'Someone in your team already has this address.',
    it: 'Qualcuno nel team ha già questo indirizzo.',
  },
  member_already_joined: {
    status: 409,
    en: 'This person has already accepted their invitation.',
    it: 'Questa persona ha già accettato l’invito.',
  },
  member_not_joined: {
    status: 409,
    en: 'This person has not accepted their invitation yet. You can revoke it.',
    it: 'Questa persona non ha ancora accettato l’invito. Puoi revocarlo.',
  },
  last_owner: {
    status: 422,
    en: 'A company needs an owner. Make someone else an owner first.',
    it: 'L’azienda deve avere un titolare. Prima nomina un altro titolare.',
  },
  logo_too_large: {
    status: 413,
    en: 'Use a picture of at most 1 MB and 2,000 pixels a side.',
    it: 'Usa un’immagine di massimo 1 MB e 2.000 pixel per lato.',
  },
} as const satisfies ProblemList;
