import type { Language } from '@berlina/domain/core/language';
import { describeProblem } from '@berlina/domain/core/problem';
import { fieldLabels } from '@berlina/domain/registries/fields';
import type { ImportPreview, PreviewRow, Remark } from '@berlina/domain/registries/import';

import type { Layout } from './columns';
import type { ImportPlan, Step } from './plan';
import type { Fault } from './records';
import { inTurns } from './table';

const QUOTED_LENGTH = 60;
const MAIN_VALUES = new Set(
  'name kind phone email vatNumber taxCode billingAddress category plate model seats licenceNumber notes'.split(' '),
);

function rowOf({ record, entry, outcome, match }: Step): PreviewRow {
  const row: PreviewRow = {
    line: record.line,
    values: entry.kind ? { kind: entry.kind } : {},
    details: {},
    outcome,
    match,
  };
  for (const [field, value] of Object.entries(record.given)) {
    if (value !== null) row[MAIN_VALUES.has(field) ? 'values' : 'details'][field] = value;
  }
  if (record.given.clientId && record.clientName) row.details.clientName = record.clientName;
  return row;
}

function remarkOn({ line, title, code, field, value, details }: Fault, language: Language): Remark {
  const subject = [field && fieldLabels[language][field], value && `“${value.slice(0, QUOTED_LENGTH)}”`]
    .filter(Boolean)
    .join(' ');
  const why = [subject, describeProblem(code, language, details)].filter(Boolean).join(': ');
  return { line, title: title.slice(0, QUOTED_LENGTH), code, why };
}

export async function previewOf(
  { sheets, sheet, columns }: Layout,
  plan: ImportPlan,
  limit: number,
  language: Language,
): Promise<ImportPreview> {
  const listed = { added: 0, updated: 0, unchanged: 0 };
  const rows: PreviewRow[] = [];
  await inTurns(plan.steps, (step) => listed[step.outcome]++ < limit && rows.push(rowOf(step)));
  const remarks = (faults: Fault[]): Remark[] => faults.slice(0, limit).map((fault) => remarkOn(fault, language));
  return {
    sheets,
    sheet,
    columns,
    counts: plan.counts,
    rows,
    refused: remarks(plan.refused),
    leftOut: remarks(plan.leftOut),
  };
}
