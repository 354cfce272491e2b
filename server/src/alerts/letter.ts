import type { Company } from '@berlina/domain/accounts/schemas';
import type { Alert } from '@berlina/domain/alerts/schemas';
import { describeAlert, screenOf } from '@berlina/domain/alerts/wording';
import { createFormats } from '@berlina/domain/core/format';
import { inBothLanguages, type Language } from '@berlina/domain/core/language';

import type { Letter, LetterBlock } from '../mail/letter';

const letterWords = inBothLanguages({
  en: {
    several: (count: number) => `${count} changes to your jobs`,
    opening: 'You haven’t seen this in Berlina yet. Open it there, so that the office knows it reached you.',
    open: 'Open Berlina',
  },
  it: {
    several: (count) => `${count} novità sui tuoi servizi`,
    opening: 'Ci sono avvisi che non hai ancora visto. Aprili in Berlina, così l’ufficio sa che li hai ricevuti.',
    open: 'Apri Berlina',
  },
});

export function alertLetter(alerts: Alert[], company: Company, language: Language, publicUrl: string): Letter {
  const words = letterWords[language];
  const formats = createFormats(language, company);
  const described = alerts.map((alert) => ({ alert, ...describeAlert(alert, language, formats) }));
  const only = described.length === 1 ? described[0] : undefined;

  const list: LetterBlock = {
    facts: described.map(({ alert, title, when, route, changes }) => [
      `${title} (${alert.jobReference})`,
      [when, route, ...changes].join('\n'),
    ]),
  };
  return {
    language,
    sender: company.name,
    subject: only ? `${only.title}: ${only.when}` : words.several(alerts.length),
    blocks: [words.opening, list, { button: words.open, url: publicUrl + (only ? screenOf(only.alert) : '/alerts') }],
  };
}
