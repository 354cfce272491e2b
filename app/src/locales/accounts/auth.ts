import { inBothLanguages } from '@berlina/domain/core/language';

export const auth = inBothLanguages({
  en: {
    tagline: 'The office and its drivers, on the same page.',
    signIn: 'Sign in',
    email: 'Email',
    password: 'Password',
  },
  it: {
    tagline: 'Ufficio e autisti, sempre allineati.',
    signIn: 'Accedi',
    email: 'Email',
    password: 'Password',
  },
});
