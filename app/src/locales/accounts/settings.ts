import { inBothLanguages } from '@berlina/domain/core/language';

export const settings = inBothLanguages({
  en: {
    groups: { company: 'Your company', device: 'This device', account: 'Your account' },
    switchTo: { DriverTabs: 'Switch to My Jobs', OfficeTabs: 'Switch to the office' },
    links: {
      Team: { title: 'Team', detail: 'Drivers, office and invitations' },
      Company: { title: 'Company', detail: 'Details, logo, tracking and your data' },
      BillingSettings: { title: 'Billing settings', detail: 'VAT, numbering and IBAN' },
      RequestSources: { title: 'Mailbox and website', detail: 'Where requests come from' },
      MonthlyReport: { title: 'Monthly report', detail: 'Jobs, kilometres and expenses' },
    },
    editProfile: 'Edit profile',
    notifier: {
      title: 'Notifications',
      purpose: 'Drivers hear when a job is assigned, moved or cancelled. The office hears of new requests.',
    },
    location: {
      title: 'Location',
      purpose:
        'If your company uses tracking, the office sees your position while you have a job started, and at no other time.',
    },
    permission: {
      granted: 'Allowed',
      whileOpen: 'Allowed only while the app is open',
      denied: 'Not allowed',
      undetermined: 'Not asked yet',
      allow: 'Allow',
      openSystem: 'Open system settings',
      inBrowser: 'To change this later, use the site settings beside your browser’s address bar.',
    },
    preferences: { language: 'Language', appearance: 'Appearance', navigationApp: 'Navigation app' },
    appearances: { system: 'Same as the system', light: 'Light', dark: 'Dark' },
    askEachTime: 'Ask each time',
    changePassword: 'Change password',
    currentPassword: 'Current password',
    passwordChanged: 'Password changed. Your other devices are signed out.',
    signOut: {
      action: 'Sign out',
      question: 'Sign out?',
      message: 'The jobs saved on this device are removed. Signing in again needs a connection.',
      unsent: {
        one: '1 change has not reached the office yet. It stays on this device, and is sent only when you sign in here again.',
        other:
          '%{count} changes have not reached the office yet. They stay on this device, and are sent only when you sign in here again.',
      },
    },
    delete: {
      confirm: 'Delete for good',
      unsent: {
        one: '1 change has not reached the office, and will be lost.',
        other: '%{count} changes have not reached the office, and will be lost.',
      },
      account: {
        title: 'Delete my account',
        warning:
          'Your email, phone, password and positions are erased, and your upcoming jobs go back to the office. %{company} keeps its past jobs and invoices, with your name on them. This cannot be undone.',
        done: 'Your account has been deleted.',
      },
      company: {
        title: 'Delete the company',
        warning:
          'Every job, client, invoice and account of %{company} is erased. This cannot be undone, so first export what the law requires you to keep.',
        done: 'The company has been deleted.',
      },
    },
    version: 'Berlina %{version}',
  },
  it: {
    groups: { company: 'La tua azienda', device: 'Questo dispositivo', account: 'Il tuo account' },
    switchTo: { DriverTabs: 'Passa ai miei servizi', OfficeTabs: 'Passa all’ufficio' },
    links: {
      Team: { title: 'Team', detail: 'Autisti, ufficio e inviti' },
      Company: { title: 'Azienda', detail: 'Anagrafica, logo, posizione e dati' },
      BillingSettings: { title: 'Fatturazione', detail: 'IVA, numerazione e IBAN' },
      RequestSources: { title: 'Posta e sito web', detail: 'Da dove arrivano le richieste' },
      MonthlyReport: { title: 'Riepilogo mensile', detail: 'Servizi, chilometri e spese' },
    },
    editProfile: 'Modifica il profilo',
    notifier: {
      title: 'Notifiche',
      purpose:
        'Gli autisti sanno quando un servizio è assegnato, spostato o annullato. L’ufficio sa delle nuove richieste.',
    },
    location: {
      title: 'Posizione',
      purpose:
        'Se l’azienda usa la localizzazione, l’ufficio vede la tua posizione solo mentre hai un servizio in corso.',
    },
    permission: {
      granted: 'Permesso concesso',
      whileOpen: 'Solo con l’app aperta',
      denied: 'Permesso negato',
      undetermined: 'Permesso non chiesto',
      allow: 'Consenti',
      openSystem: 'Apri le impostazioni di sistema',
      inBrowser: 'Per cambiare in seguito, usa le impostazioni del sito accanto alla barra degli indirizzi.',
    },
    preferences: { language: 'Lingua', appearance: 'Aspetto', navigationApp: 'Navigatore' },
    appearances: { system: 'Come il sistema', light: 'Chiaro', dark: 'Scuro' },
    askEachTime: 'Chiedi ogni volta',
    changePassword: 'Cambia password',
    currentPassword: 'Password attuale',
    passwordChanged: 'Password cambiata. Gli altri dispositivi sono stati disconnessi.',
    signOut: {
      action: 'Esci',
      question: 'Vuoi uscire?',
      message: 'I servizi salvati su questo dispositivo vengono rimossi. Per rientrare serve la connessione.',
      unsent: {
        one: '1 modifica non è ancora arrivata in ufficio. Resta su questo dispositivo e partirà solo quando rientri da qui.',
        other:
          '%{count} modifiche non sono ancora arrivate in ufficio. Restano su questo dispositivo e partiranno solo quando rientri da qui.',
      },
    },
    delete: {
      confirm: 'Elimina per sempre',
      unsent: {
        one: '1 modifica non è arrivata in ufficio e andrà persa.',
        other: '%{count} modifiche non sono arrivate in ufficio e andranno perse.',
      },
      account: {
        title: 'Elimina il mio account',
        warning:
          'Email, telefono, password e posizioni vengono cancellati e i tuoi prossimi servizi tornano all’ufficio. %{company} conserva servizi passati e fatture, con il tuo nome. Non si può annullare.',
        done: 'Il tuo account è stato eliminato.',
      },
      company: {
        title: 'Elimina l’azienda',
        warning:
          'Tutti i servizi, i clienti, le fatture e gli account di %{company} vengono cancellati. Non si può annullare: prima esporta ciò che la legge ti chiede di conservare.',
        done: 'L’azienda è stata eliminata.',
      },
    },
    version: 'Berlina %{version}',
  },
});
