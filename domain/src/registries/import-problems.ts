import type { ProblemList } from '../core/problem-list';

export const importProblems = {
  import_too_large: {
    status: 413,
    en: 'This file is over 20 MB, counted unpacked. Split it, or save it as CSV.',
    it: 'Il file supera i 20 MB, una volta decompresso. Dividilo o salvalo come CSV.',
  },
  import_too_many_rows: {
    status: 413,
    en: 'This file has more than 50,000 rows. Split it, and import each part.',
    it: 'Il file ha più di 50.000 righe. Dividilo e importa ogni parte.',
  },
  import_too_many_columns: {
    status: 413,
    en: 'This file has more than 300 columns. Remove the ones you don’t need.',
    it: 'Il file ha più di 300 colonne. Togli quelle che non servono.',
  },
  import_unreadable: {
    status: 422,
    en: 'This is not a CSV, xlsx or vCard file. Save an old .xls, or a file with a password, as xlsx first.',
    it: 'Non è un file CSV, xlsx o vCard. Se è un vecchio .xls o ha una password, salvalo prima come xlsx.',
  },
  import_empty: { status: 422, en: 'There are no rows to import.', it: 'Non ci sono righe da importare.' },
  import_open_quote: {
    status: 422,
    en: ({ line }) => `A quotation mark on line ${line} is not closed, so the rows after it cannot be told apart.`,
    it: ({ line }) => `Alla riga ${line} ci sono virgolette non chiuse, quindi le righe successive non si distinguono.`,
  },
  import_dates_mixed: {
    status: 422,
    en: ({ dayFirst, monthFirst }) =>
      `Some dates start with the day (${dayFirst}) and others with the month (${monthFirst}). Write them all one way.`,
    it: ({ dayFirst, monthFirst }) =>
      `Alcune date iniziano con il giorno (${dayFirst}) e altre con il mese (${monthFirst}). Scrivile tutte allo stesso modo.`,
  },
  import_running: {
    status: 409,
    en: 'Another import is still being saved. Try again when it is done.',
    it: 'Un’altra importazione è ancora in corso. Riprova quando è finita.',
  },

  column_missing: {
    status: 422,
    en: 'No column was recognised for this. Choose it under Columns.',
    it: 'Nessuna colonna riconosciuta per questo dato. Sceglila in Colonne.',
  },
  cell_missing: { status: 422, en: 'This row has none.', it: 'Manca in questa riga.' },
  cell_repeated: {
    status: 422,
    en: ({ line }) => `Line ${line} already has it.`,
    it: ({ line }) => `Compare già alla riga ${line}.`,
  },
  cell_rounded: {
    status: 422,
    en: 'Excel rounded this number. Format the column as text, or import the xlsx.',
    it: 'Excel ha arrotondato il numero. Formatta la colonna come testo o importa il file xlsx.',
  },
  cell_not_a_day: {
    status: 422,
    en: 'Write a date such as 31/05/2027.',
    it: 'Scrivi una data come 31/05/2027.',
  },
  row_too_wide: {
    status: 422,
    en: 'This row has more cells than there are headings. A separator inside a value needs quotation marks.',
    it: 'La riga ha più celle delle intestazioni. Un separatore dentro un valore va tra virgolette.',
  },
} as const satisfies ProblemList;
