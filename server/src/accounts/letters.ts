import type { Member } from '@berlina/domain/accounts/schemas';
import { inBothLanguages, type Language } from '@berlina/domain/core/language';

import type { Caller } from '../core/access';
import type { Letter } from '../mail/letter';

const words = inBothLanguages({
  en: {
    registration: { subject: 'Confirm your address', lead: 'Enter this code to finish registering your company.' },
    reset: { subject: 'Choose a new password', lead: 'Enter this code in Berlina to choose a new password.' },
    codeTerms: 'It works once, for 10 minutes. If you did not ask for it, you can ignore this email.',
    roles: { owner: 'as an owner', office: 'in the office', driver: 'as a driver' },
    inviteSubject: (company: string) => `Join ${company} on Berlina`,
    greeting: (name: string) => `Hello ${name},`,
    invited: (by: string, company: string, role: string) => `${by} has invited you to join ${company} ${role}.`,
    accept: 'Accept the invitation',
    inviteTerms: 'The link works once, for 7 days. It opens Berlina, where you choose your password.',
  },
  it: {
    registration: {
      subject: 'Conferma il tuo indirizzo',
      lead: 'Inserisci questo codice per completare la registrazione della tua azienda.',
    },
    reset: {
      subject: 'Scegli una nuova password',
      lead: 'Inserisci questo codice in Berlina per scegliere una nuova password.',
    },
    codeTerms: 'Vale una sola volta, per 10 minuti. Se non lo hai chiesto tu, puoi ignorare questa email.',
    roles: { owner: 'come titolare', office: 'in ufficio', driver: 'come autista' },
    inviteSubject: (company) => `Unisciti a ${company} su Berlina`,
    greeting: (name) => `Ciao ${name},`,
    invited: (by, company, role) => `${by} ti invita a lavorare con ${company} ${role}.`,
    accept: 'Accetta l’invito',
    inviteTerms: 'Il link vale una sola volta, per 7 giorni. Apre Berlina, dove sceglierai la tua password.',
  },
});

export function codeLetter(purpose: 'registration' | 'reset', language: Language, code: string): Letter {
  const { subject, lead } = words[language][purpose];
  return { language, sender: 'Berlina', subject, blocks: [lead, { code }, words[language].codeTerms] };
}

export function inviteLetter({ company, member }: Caller, invited: Member, url: string): Letter {
  const say = words[company.language];
  return {
    language: company.language,
    sender: company.name,
    subject: say.inviteSubject(company.name),
    blocks: [
      say.greeting(invited.name),
      say.invited(member.name, company.name, say.roles[invited.role]),
      { button: say.accept, url },
      say.inviteTerms,
    ],
  };
}
