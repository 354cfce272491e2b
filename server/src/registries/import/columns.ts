import { fold } from '@berlina/domain/core/fold';
import { Problem } from '@berlina/domain/core/problem';
import {
  type ColumnField,
  columnFieldsOf,
  MAX_IMPORT_ROWS,
  type ReadingChoices,
} from '@berlina/domain/registries/import';
import type { RegistryName } from '@berlina/domain/registries/schemas';
import { isItalianTaxCode, isItalianVatNumber, tidyTaxCode, tidyVatNumber } from '@berlina/domain/registries/tax-ids';

import { fieldsUnder, findHeadings } from './headings';
import { HEADING_DEPTH, type Table, type TableRow } from './table';

const EXAMPLE_DEPTH = 200;
const TOTAL =
  /^(grand |sub)?(tot|totals?|total[ei]|sum|somma)\b( (generale|complessivo|clienti|passeggeri|fornitori|veicoli|posti|righe|contatti|clients|customers|passengers|suppliers|vehicles|seats|rows|contacts))?[\W\d]*$/i;

const SHEET_NAMES: Record<RegistryName, RegExp> = {
  clients: /client|customer/,
  passengers: /passe[ng]ger|ospit|guest/,
  suppliers: /supplier|vendor|fornitor/,
  vehicles: /vehicle|fleet|veicol|flotta|mezzi/,
};

/** For rows pasted without their headings: what a column's first value looks like. */
const LOOKS: [ColumnField, (value: string) => boolean][] = [
  ['email', (value) => value.includes('@')],
  ['vatNumber', (value) => isItalianVatNumber(tidyVatNumber(value))],
  ['taxCode', (value) => isItalianTaxCode(tidyTaxCode(value))],
  ['phone', (value) => /^\+?[\d ()]{8,}$/.test(value)],
  ['plate', (value) => /^[a-z]{2} ?\d{3} ?[a-z]{2}$/i.test(value)],
  ['seats', (value) => /^\d( ?\+ ?1)?$/.test(value)],
];

interface Column {
  heading: string;
  example: string;
  field: ColumnField | null;
}

interface MappedColumn {
  field: ColumnField;
  index: number;
}

export interface Layout {
  sheets: string[];
  sheet: string;
  columns: Column[];
  /** The columns that have a field, in order of precedence. */
  mappedColumns: MappedColumn[];
  /** The rows that are records: no titles, headings or totals. */
  records: TableRow[];
}

const headingsIn = ({ rows }: Table, registry: RegistryName): ReturnType<typeof findHeadings> =>
  findHeadings(
    rows.slice(0, HEADING_DEPTH).map(({ cells }) => cells),
    registry,
  );

function chooseTable(tables: Table[], registry: RegistryName, sheet?: string): Table | undefined {
  const fitOf = (table: Table): number =>
    (table.name.trim() === sheet ? 1000 : 0) +
    (SHEET_NAMES[registry].test(fold(table.name)) ? 100 : 0) +
    headingsIn(table, registry).known;
  return tables.toSorted((a, b) => fitOf(b) - fitOf(a))[0];
}

/** A firm called Total has a phone or some other words beside it. */
function isTotals({ cells }: TableRow): boolean {
  const [label = '', ...figures] = cells.map((cell) => cell.trim()).filter(Boolean);
  return TOTAL.test(label) && figures.every((figure) => /^(?!0\d)[€\d=-]/.test(figure));
}

function guessedFields(examples: string[], allowed: readonly ColumnField[]): (ColumnField | undefined)[] {
  const looks = examples.map((example) => LOOKS.find(([field, fits]) => allowed.includes(field) && fits(example))?.[0]);
  const wordy = examples.flatMap((example, index) => (!looks[index] && /\p{L}/u.test(example) ? index : []));
  // Of several columns of words, any could be the name, so the office chooses.
  return looks.map((field, index) =>
    wordy.length === 1 && wordy[0] === index ? (allowed.includes('name') ? 'name' : 'model') : field,
  );
}

/** "E-mail 1" precedes "E-mail 2" wherever it is in the file. Otherwise the order is left to right. */
function listMappedColumns(columns: Column[]): MappedColumn[] {
  return columns
    .flatMap(({ field, heading }, index) =>
      field ? { field, index, ordinal: Number(/\d+/.exec(heading)?.[0] ?? 1) } : [],
    )
    .sort((a, b) => a.ordinal - b.ordinal);
}

export function layOut(all: Table[], registry: RegistryName, choices: ReadingChoices): Layout {
  const tables = all.filter(({ rows }) => rows.length > 0);
  const table = chooseTable(tables, registry, choices.sheet);
  if (!table) throw new Problem('import_empty');

  const headingIndex = table.fields ? -1 : headingsIn(table, registry).index;
  const headings = table.rows[headingIndex]?.cells;
  const repeatsHeadings = ({ cells }: TableRow): boolean => cells.every((cell, index) => cell === headings?.[index]);
  const records = table.fields
    ? table.rows
    : table.rows.slice(headingIndex + 1).filter((row) => !repeatsHeadings(row) && !isTotals(row));
  if (records.length === 0) throw new Problem('import_empty');
  if (records.length > MAX_IMPORT_ROWS) throw new Problem('import_too_many_rows');

  const top = records.slice(0, EXAMPLE_DEPTH);
  const length = headings?.length ?? Math.max(...top.map(({ cells }) => cells.length));
  const examples = Array.from(
    { length },
    (_, index) =>
      top
        .map(({ cells }) => cells[index]?.trim())
        .find(Boolean)
        ?.slice(0, 80) ?? '',
  );
  const allowed = columnFieldsOf(registry);
  const fields =
    choices.columns?.split(',') ??
    table.fields ??
    (headings ? fieldsUnder(headings, registry) : guessedFields(examples, allowed));

  const columns = examples.map((example, index) => ({
    heading: headings?.[index]?.trim().slice(0, 80) ?? '',
    example,
    field: allowed.find((field) => field === fields[index]) ?? null,
  }));
  return {
    sheets: tables.map(({ name }) => name),
    sheet: table.name,
    columns,
    mappedColumns: listMappedColumns(columns),
    records,
  };
}
