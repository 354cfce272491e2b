import Papa from 'papaparse';

import { inBothLanguages, type Language } from '@berlina/domain/core/language';
import { expenseType } from '@berlina/domain/jobs/schemas';
import type { ReportRow, ReportSubject } from '@berlina/domain/records/schemas';

// Excel expects the separators of its own language.
const layouts = inBothLanguages({
  en: {
    delimiter: ',',
    decimalMark: '.',
    driver: 'Driver',
    vehicle: 'Vehicle',
    headings: ['Jobs', 'Hours', 'Kilometres', 'Fuel', 'Tolls', 'Parking', 'Other', 'Expenses', 'Owed to drivers'],
  },
  it: {
    delimiter: ';',
    decimalMark: ',',
    driver: 'Autista',
    vehicle: 'Veicolo',
    headings: ['Servizi', 'Ore', 'Chilometri', 'Carburante', 'Pedaggi', 'Parcheggi', 'Altro', 'Spese', 'Da rimborsare'],
  },
});

export function reportAsCsv(rows: ReportRow[], by: ReportSubject, language: Language): string {
  const layout = layouts[language];
  const decimal = (value: number): string => value.toFixed(2).replace('.', layout.decimalMark);
  const lines = rows.map((row) => {
    const amounts = [...expenseType.options.map((type) => row.expenseCents[type]), row.totalCents, row.owedCents];
    return [row.name, row.jobs, decimal(row.minutes / 60), row.km, ...amounts.map((cents) => decimal(cents / 100))];
  });
  const options = { delimiter: layout.delimiter, escapeFormulae: /^[=+\-@\t\r]/ };
  return Papa.BYTE_ORDER_MARK + Papa.unparse([[layout[by], ...layout.headings], ...lines], options);
}
