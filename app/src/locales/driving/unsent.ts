import { inBothLanguages } from '@berlina/domain/core/language';

export const unsent = inBothLanguages({
  en: {
    title: 'Waiting to be sent',
    saved: { one: '1 change saved on this phone', other: '%{count} changes saved on this phone' },
    refused: {
      one: '1 change was refused. Fix or discard it.',
      other: '%{count} changes were refused. Fix or discard them.',
    },
    keptForLater: {
      one: '1 change never reached the office. It stays on this phone, and is sent if your access returns.',
      other: '%{count} changes never reached the office. They stay on this phone, and are sent if your access returns.',
    },
    sending: 'Sending.',
    keepWorking: 'You can keep working.',
    savedOffline: 'No connection. This is saved on your phone and sent when you are back online.',
    sendNow: 'Send now',
    notAllSent: 'Not everything could be sent. It stays safe on this phone.',
    empty: 'The office has everything you recorded.',
    share: 'Share as text',
    fix: 'Fix',
    discard: 'Discard',
    discardTitle: 'Discard this change?',
    discardMessage: 'It will never reach the office.',
    discardChange: 'Discard change',
    action: {
      start: 'Started at %{km}',
      arrive: 'Arrived at the pickup',
      board: 'Passenger on board',
      close: 'Closed at %{km}',
      addExpense: '%{type} %{amount}, %{payer}',
      changeExpense: 'Expense corrected: %{type} %{amount}, %{payer}',
      removeExpense: 'Expense removed',
    },
  },
  it: {
    title: 'In attesa di invio',
    saved: { one: '1 modifica salvata sul telefono', other: '%{count} modifiche salvate sul telefono' },
    refused: {
      one: '1 modifica è stata rifiutata. Correggila o scartala.',
      other: '%{count} modifiche sono state rifiutate. Correggile o scartale.',
    },
    keptForLater: {
      one: '1 modifica non è arrivata in ufficio. Resta sul telefono e sarà inviata se riavrai l’accesso.',
      other:
        '%{count} modifiche non sono arrivate in ufficio. Restano sul telefono e saranno inviate se riavrai l’accesso.',
    },
    sending: 'Invio in corso.',
    keepWorking: 'Puoi continuare a lavorare.',
    savedOffline: 'Nessuna connessione. Tutto resta salvato sul telefono e parte quando torni online.',
    sendNow: 'Invia ora',
    notAllSent: 'Non è stato possibile inviare tutto. Resta al sicuro sul telefono.',
    empty: 'L’ufficio ha ricevuto tutto ciò che hai registrato.',
    share: 'Condividi come testo',
    fix: 'Correggi',
    discard: 'Scarta',
    discardTitle: 'Scartare questa modifica?',
    discardMessage: 'Non arriverà mai in ufficio.',
    discardChange: 'Scarta la modifica',
    action: {
      start: 'Iniziato a %{km}',
      arrive: 'Arrivo sul posto',
      board: 'Passeggero a bordo',
      close: 'Chiuso a %{km}',
      addExpense: '%{type} %{amount}, %{payer}',
      changeExpense: 'Spesa corretta: %{type} %{amount}, %{payer}',
      removeExpense: 'Spesa rimossa',
    },
  },
});

export const crossing = inBothLanguages({
  en: {
    reassigned: 'The office took this job off your list.',
    cancelled: 'The office cancelled this job.',
    vehicleChanged: 'The office changed this job’s vehicle.',
    closed: 'This job was closed by the office or on another device.',
    startUndone: 'The office set this job back to not started.',
    stillOpen: 'If you drove it, close it as usual and the office will see your figures.',
    held: 'What you recorded goes to the office for review.',
    take: 'Follow the office’s change',
    takeTitle: 'Follow the office’s change?',
    takeMessage: 'The job will show as the office has it, and this run can no longer be closed. Your expenses stay.',
  },
  it: {
    reassigned: 'L’ufficio ti ha tolto questo servizio.',
    cancelled: 'L’ufficio ha annullato questo servizio.',
    vehicleChanged: 'L’ufficio ha cambiato il veicolo.',
    closed: 'Il servizio è stato chiuso dall’ufficio o da un altro dispositivo.',
    startUndone: 'L’ufficio ha riportato il servizio a non iniziato.',
    stillOpen: 'Se lo hai svolto, chiudilo come sempre: l’ufficio vedrà i tuoi dati.',
    held: 'Ciò che hai registrato va in verifica all’ufficio.',
    take: 'Accetta la modifica',
    takeTitle: 'Accettare la modifica dell’ufficio?',
    takeMessage:
      'Vedrai il servizio come lo ha l’ufficio e non potrai più chiudere questa corsa. Le tue spese restano.',
  },
});
