import type { ProblemList } from '../core/problem-list';

export const accountProblems = {
  wrong_credentials: { status: 401, en: 'Email or password incorrect', it: 'Email o password non corretti' },
  company_choice_needed: {
    status: 409,
    en: 'Choose the company to sign in to.',
    it: 'Scegli l’azienda a cui accedere.',
  },
  password_too_short: { status: 422, en: 'Use at least 8 characters.', it: 'Usa almeno 8 caratteri.' },
} as const satisfies ProblemList;
