import type { z } from 'zod';

import { isProblemCode, Problem, type ProblemCode } from '@berlina/domain/core/problem';
import type { ProblemDetails } from '@berlina/domain/core/problem-list';
import { ADDRESS_PARTS, splitAddress } from '@berlina/domain/registries/address';
import { type FieldName, fieldsOf, isDayField } from '@berlina/domain/registries/fields';
import type { ColumnField } from '@berlina/domain/registries/import';
import { entryForms, type EntryValues, type RegistryName, titleOf } from '@berlina/domain/registries/schemas';
import { settleEntry } from '@berlina/domain/registries/settle';
import { isItalianTaxCode, tidyTaxCode } from '@berlina/domain/registries/tax-ids';

import { readCells, tidyCell } from './cells';
import type { Layout } from './columns';
import { startWithMonth } from './day-cells';
import { inTurns, type TableRow } from './table';

/** Without these a row can't be told from others or used. Any other cell that can't be read is left out. */
const ESSENTIAL: FieldName[] = ['name', 'plate', 'seats', 'vatNumber', 'taxCode'];
export const UNIQUE_FIELDS = ['plate', 'vatNumber', 'taxCode'] as const;
const ROUNDED_BY_EXCEL = /^\d([.,]\d+)?E\+\d+$/i;

export interface Fault {
  line: number;
  title: string;
  code: ProblemCode;
  field?: FieldName;
  value?: string;
  details?: ProblemDetails;
}

export interface ImportRecord {
  line: number;
  /** Only what the row says, as it would be stored. */
  given: EntryValues;
  /** The row names a company and no person. */
  isCompany: boolean;
  /** The address came in one cell, so it stands for all of its parts. */
  isWholeAddress: boolean;
  clientName?: string;
  leftOut: Fault[];
}

type Cells = Partial<Record<FieldName, string[]>>;

function gather({ cells }: TableRow, { mappedColumns }: Layout): { cells: Cells; isCompany: boolean } {
  const under: Partial<Record<ColumnField, string[]>> = {};
  for (const { field, index } of mappedColumns) (under[field] ??= []).push(tidyCell(cells[index]));
  const filled = (...fields: ColumnField[]): string[] => fields.flatMap((field) => under[field] ?? []).filter(Boolean);
  const gathered: Cells = Object.fromEntries(Object.entries(under).map(([field, all]) => [field, all.filter(Boolean)]));

  // Outlook has a business, a home and another address. All parts come from the first that isn't empty.
  const address = Math.min(
    ...ADDRESS_PARTS.map((part) => under[part]?.findIndex(Boolean) ?? -1).filter((at) => at >= 0),
  );
  if (Number.isFinite(address)) {
    for (const part of [...ADDRESS_PARTS, 'country'] as const)
      gathered[part] = under[part]?.slice(address, address + 1).filter(Boolean);
  }
  // One column often serves for a firm's VAT number and a person's tax code.
  const taxId = tidyTaxCode(gathered.vatNumber?.[0] ?? '');
  if (!under.taxCode && /^[A-Z]/.test(taxId) && isItalianTaxCode(taxId))
    Object.assign(gathered, { vatNumber: [], taxCode: [taxId] });

  const [person] = [...filled('name'), filled('firstName', 'middleName', 'lastName').join(' ')];
  const [company] = filled('company');
  const isCompany = Boolean(company && (!person || gathered.vatNumber?.length));
  const name = isCompany ? company : person;
  gathered.name = name ? [name] : [];
  gathered.phone = filled('mobile', 'phone');
  gathered.clientId = filled('clientId', 'company');
  return { isCompany, cells: gathered };
}

function readRecord(
  row: TableRow,
  layout: Layout,
  registry: RegistryName,
  companyCountry: string,
  monthFirst: boolean,
): ImportRecord | Fault {
  const { cells, isCompany } = gather(row, layout);
  const titleField = registry === 'vehicles' ? 'plate' : 'name';
  const anyCell = (): string | undefined => Object.values(cells).flat().find(Boolean) ?? row.cells.find(Boolean);
  const fault = (code: ProblemCode, field?: FieldName): Fault => ({
    line: row.line,
    title: cells[titleField]?.[0] ?? cells.phone?.[0] ?? anyCell() ?? '',
    code,
    field,
    value: field && cells[field]?.[0],
  });
  if (row.cells.slice(layout.columns.length).some(tidyCell)) return fault('row_too_wide');
  if (!cells[titleField]?.length) {
    const hasColumn = layout.columns.some(({ field }) => /name|company|plate/i.test(field ?? ''));
    return fault(hasColumn ? 'cell_missing' : 'column_missing', titleField);
  }

  const context = { companyCountry, monthFirst, country: companyCountry };
  context.country = String(readCells('country', cells.country ?? [], context) ?? companyCountry);
  const shape: Partial<Record<FieldName, z.ZodType>> = entryForms[registry].shape;
  const read: EntryValues = {};
  const leftOut: Fault[] = [];

  for (const field of fieldsOf[registry]) {
    const own = cells[field];
    if (!own?.[0] || field === 'clientId') continue;
    const checked = shape[field]?.safeParse(readCells(field, own, context));
    if (checked?.success && checked.data !== null && !ROUNDED_BY_EXCEL.test(own[0])) {
      Object.assign(read, { [field]: checked.data });
      continue;
    }
    const failure = fault(causeOf(field, own[0], checked?.error?.issues[0]?.message), field);
    if (ESSENTIAL.includes(field)) return failure;
    leftOut.push(failure);
  }

  const { phone, ...form } = read;
  const isWholeAddress =
    Boolean(form.street) && !layout.columns.some(({ field }) => field === 'town' || field === 'postcode');
  if (form.street && isWholeAddress) Object.assign(form, splitAddress(form.street));
  try {
    const settled = settleEntry(form, companyCountry);
    settled.phone = phone;
    const given = Object.fromEntries(
      Object.entries(settled).filter(([, value]) => value !== null && value !== undefined),
    );
    return { line: row.line, given, isCompany, isWholeAddress, clientName: cells.clientId?.[0], leftOut };
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    return fault(error.code, error.code === 'tax_code_invalid' ? 'taxCode' : 'vatNumber');
  }
}

function causeOf(field: FieldName, cell: string, schemaSays: string | undefined): ProblemCode {
  if (ROUNDED_BY_EXCEL.test(cell)) return 'cell_rounded';
  if (isDayField(field)) return 'cell_not_a_day';
  return [`${field}_invalid`, schemaSays].find(isProblemCode) ?? 'invalid';
}

/** Each row as a record or a refusal. Of two rows with one plate, VAT number or tax code, the second is refused. */
export async function readRecords(
  layout: Layout,
  registry: RegistryName,
  companyCountry: string,
): Promise<{ records: ImportRecord[]; refused: Fault[] }> {
  const dayCells = layout.columns.flatMap(({ field }, index) =>
    field && isDayField(field) ? layout.records.map(({ cells }) => cells[index]?.trim() ?? '') : [],
  );
  const monthFirst = startWithMonth(dayCells);
  const lineOf = new Map<string, number>();
  const records: ImportRecord[] = [];
  const refused: Fault[] = [];

  await inTurns(layout.records, (row) => {
    const record = readRecord(row, layout, registry, companyCountry, monthFirst);
    if ('code' in record) return void refused.push(record);

    const { line, given } = record;
    const field = UNIQUE_FIELDS.find((unique) => lineOf.has(`${unique} ${given[unique]}`));
    if (field) {
      const details = { line: lineOf.get(`${field} ${given[field]}`) };
      return void refused.push({
        line,
        title: titleOf(given),
        code: 'cell_repeated',
        field,
        value: String(given[field]),
        details,
      });
    }
    for (const unique of UNIQUE_FIELDS) if (given[unique]) lineOf.set(`${unique} ${given[unique]}`, line);
    records.push(record);
  });
  return { records, refused };
}
