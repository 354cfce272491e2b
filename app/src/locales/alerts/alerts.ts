import { inBothLanguages } from '@berlina/domain/core/language';

export const alerts = inBothLanguages({
  en: {
    unseen: { one: '1 not seen yet', other: '%{count} not seen yet' },
    allSeen: 'Nothing new',
    new: 'New',
    gotIt: 'Got it',
    markAll: 'Mark all as seen',
    empty: 'When a job is assigned to you, moved or cancelled, you will see it here.',
    offline: 'New alerts arrive when you are back online.',
    several: { title: '%{count} changes to your jobs', body: 'Open Alerts to see them.' },
    off: {
      title: 'Notifications are off.',
      turnOn: 'Turn them on to hear about changes.',
      blocked: 'Allow them in your browser’s settings for this site.',
    },
  },
  it: {
    unseen: { one: '1 da vedere', other: '%{count} da vedere' },
    allSeen: 'Nessuna novità',
    new: 'Nuovo',
    gotIt: 'Ho capito',
    markAll: 'Segna tutti come visti',
    empty: 'Quando un servizio ti viene assegnato, spostato o annullato, lo vedi qui.',
    offline: 'I nuovi avvisi arrivano quando torni online.',
    several: { title: '%{count} novità sui tuoi servizi', body: 'Apri Avvisi per vederle.' },
    off: {
      title: 'Le notifiche sono disattivate.',
      turnOn: 'Attivale per sapere delle modifiche.',
      blocked: 'Consentile nelle impostazioni del browser per questo sito.',
    },
  },
});
