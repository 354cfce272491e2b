import { inBothLanguages } from '@berlina/domain/core/language';

export const firstSteps = inBothLanguages({
  en: {
    title: 'First steps',
    progress: '%{done} of %{all} done',
    hide: 'Hide',
    vehicle: { title: 'Add a vehicle', detail: 'Its plate and seats are enough' },
    driver: { title: 'Invite a driver', detail: 'They get a link by email' },
    clients: { title: 'Import clients', detail: 'From a spreadsheet or your contacts' },
    job: { title: 'Create a job', detail: 'Assign it, and the driver is told' },
    requests: { title: 'Connect requests', detail: 'Your mailbox or your booking page' },
  },
  it: {
    title: 'Primi passi',
    progress: '%{done} su %{all}',
    hide: 'Nascondi',
    vehicle: { title: 'Aggiungi un veicolo', detail: 'Bastano targa e posti' },
    driver: { title: 'Invita un autista', detail: 'Riceve un link per email' },
    clients: { title: 'Importa i clienti', detail: 'Da un foglio di calcolo o dalla rubrica' },
    job: { title: 'Crea un servizio', detail: 'Assegnalo e l’autista viene avvisato' },
    requests: { title: 'Collega le richieste', detail: 'La casella di posta o la pagina di prenotazione' },
  },
});
