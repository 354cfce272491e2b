import { z } from 'zod';

import type { Endpoint } from '../core/endpoint';
import { text } from '../core/fields';
import type { Call } from './endpoints';
import { type FieldName, fieldsOf } from './fields';
import { type RegistryName, registrySearch } from './schemas';

export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 50_000;

/** Columns that files have and forms don't. They end up in the name and the phone. */
export const CONTACT_PARTS = ['firstName', 'middleName', 'lastName', 'company', 'mobile'] as const;
export type ContactPart = (typeof CONTACT_PARTS)[number];
export type ColumnField = FieldName | ContactPart;

export function columnFieldsOf(registry: RegistryName): readonly ColumnField[] {
  return registry === 'vehicles' ? fieldsOf.vehicles : [...fieldsOf[registry], ...CONTACT_PARTS];
}

const readingChoices = z.object({
  /** The workbook's sheet. Without it, the one that suits the registry best. */
  sheet: text(100).optional(),
  /** Each column's field, in place of what its heading says: "lastName,firstName,,phone". */
  columns: text(4000).optional(),
});
export type ReadingChoices = z.infer<typeof readingChoices>;

/** `limit` caps the rows listed for each outcome. The counts are always of the whole file. */
const previewQuery = readingChoices.extend({ limit: z.coerce.number<number>().int().min(0).default(MAX_IMPORT_ROWS) });

const cellValues = z.record(z.string(), z.union([z.string(), z.number()]));

const previewRow = z.object({
  line: z.number(),
  /** What any list of contacts or vehicles holds. */
  values: cellValues,
  /** The rest: the address in parts, billing terms, papers, a passenger's client. */
  details: cellValues,
  outcome: z.enum(['added', 'updated', 'unchanged']),
  /** The stored entry that the row matches, and the fields of it that would change. */
  match: z.object({ title: z.string(), archived: z.boolean(), changes: z.array(z.string()) }).optional(),
});
export type PreviewRow = z.infer<typeof previewRow>;

const remark = z.object({ line: z.number(), title: z.string(), code: z.string(), why: z.string() });
export type Remark = z.infer<typeof remark>;

const importCounts = z.record(z.enum(['added', 'updated', 'unchanged', 'refused', 'leftOut']), z.number());
export type ImportCounts = z.infer<typeof importCounts>;

const importPreview = z.object({
  sheets: z.array(z.string()),
  sheet: z.string(),
  columns: z.array(z.object({ heading: z.string(), example: z.string(), field: z.string().nullable() })),
  counts: importCounts,
  rows: z.array(previewRow),
  refused: z.array(remark),
  /** Cells that can't be read, in rows that are imported without them. */
  leftOut: z.array(remark),
});
export type ImportPreview = z.infer<typeof importPreview>;

const progress = z.object({ done: z.number(), total: z.number() });
const exportQuery = registrySearch.pick({ show: true });

/** `preview` and `confirm` take a multipart `file`, which may also be pasted text. */
interface TransferEndpoints {
  preview: Call<{ querystring: typeof previewQuery }, typeof importPreview>;
  confirm: Call<{ querystring: typeof readingChoices }, typeof importCounts>;
  /** Of the import that is being written. Both figures are 0 while there is none. */
  progress: Call<object, typeof progress>;
  export: Omit<Endpoint, 'schema'> & { schema: { querystring: typeof exportQuery } };
}

export function transfersOf(registry: RegistryName): TransferEndpoints {
  const url = `/${registry}/import`;
  const config = { access: 'office' } as const;
  return {
    preview: {
      method: 'POST',
      url: `${url}/preview`,
      config,
      schema: { querystring: previewQuery, response: { 200: importPreview } },
    },
    confirm: {
      method: 'POST',
      url,
      config: { ...config, topics: ['registries'] },
      schema: { querystring: readingChoices, response: { 200: importCounts } },
    },
    progress: { method: 'GET', url: `${url}/progress`, config, schema: { response: { 200: progress } } },
    export: { method: 'GET', url: `/${registry}/export`, config, schema: { querystring: exportQuery } },
  };
}
