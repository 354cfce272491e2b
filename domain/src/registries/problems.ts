import type { ProblemList } from '../core/problem-list';
import { importProblems } from './import-problems';

export const registryProblems = {
  ...importProblems,
  plate_taken: { status: 422, en: 'Another vehicle has this plate.', it: 'Un altro veicolo ha già questa targa.' },
  plate_invalid: {
    status: 422,
    en: 'A plate has 2 to 12 letters and digits.',
    it: 'Una targa ha da 2 a 12 lettere e cifre.',
  },
  seats_invalid: {
    status: 422,
    en: 'A vehicle has 1 to 99 seats for passengers.',
    it: 'Un veicolo ha da 1 a 99 posti per i passeggeri.',
  },
  recipient_code_invalid: {
    status: 422,
    en: 'A recipient code has 7 letters and digits, or 6 for a public body.',
    it: 'Il codice destinatario ha 7 lettere e cifre, o 6 per la pubblica amministrazione.',
  },
  merge_with_itself: { status: 422, en: 'Choose two different entries.', it: 'Scegli due schede diverse.' },
  vat_number_invalid: {
    status: 422,
    en: 'This VAT number has a wrong or missing digit. Start a foreign one with its country code.',
    it: 'La partita IVA ha una cifra errata o mancante. Se è estera, inizia con la sigla del paese.',
  },
  tax_code_invalid: {
    status: 422,
    en: 'This tax code has a wrong or missing character.',
    it: 'Il codice fiscale ha un carattere errato o mancante.',
  },
} as const satisfies ProblemList;
