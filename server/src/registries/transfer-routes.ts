import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';

import { languageFrom } from '@berlina/domain/core/language';
import { Problem } from '@berlina/domain/core/problem';
import { registryLabels } from '@berlina/domain/registries/fields';
import { MAX_IMPORT_BYTES, transfersOf } from '@berlina/domain/registries/import';
import { registryName } from '@berlina/domain/registries/schemas';

import { sendDownload } from '../core/downloads';
import type { Parts, Server } from '../core/parts';
import { exportEntries } from './export';
import { layOut } from './import/columns';
import { planImport } from './import/plan';
import { previewOf } from './import/preview';
import { readFile } from './import/read-file';
import { findProgress, runImport } from './import/run-import';

const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
// Each holds a file's rows in memory and up to two database connections.
const IMPORTS_AT_ONCE = 3;

async function uploadIn(request: FastifyRequest): Promise<Buffer> {
  try {
    for await (const part of request.parts()) {
      const bytes = part.type === 'file' ? await part.toBuffer() : Buffer.from(String(part.value));
      if (bytes.length > MAX_IMPORT_BYTES) throw new Problem('import_too_large');
      if (part.fieldname === 'file') return bytes;
    }
  } catch (error) {
    if (error instanceof Problem) throw error;
  }
  throw new Problem('malformed', { field: 'file' });
}

/** Import and export. They get a scope of their own, since only they take multipart bodies. */
export function transferRoutes(server: Server, { db }: Parts): void {
  const inItsTurn = pLimit(IMPORTS_AT_ONCE);
  // Cut off one byte past the limit, which shows a file and pasted text to be too large in the same way.
  const cutOff = MAX_IMPORT_BYTES + 1;
  server.register(multipart, { throwFileSizeLimit: false, limits: { fileSize: cutOff, fieldSize: cutOff, parts: 4 } });

  for (const registry of registryName.options) {
    const calls = transfersOf(registry);

    server.route({
      ...calls.preview,
      handler: async (request) => {
        const { caller, query, headers } = request;
        const { companyId, company } = caller;
        const bytes = await uploadIn(request);
        return inItsTurn(async () => {
          const layout = layOut(await readFile(bytes, registry), registry, query);
          const plan = await planImport(db, { registry, companyId }, layout, company.country);
          return previewOf(layout, plan, query.limit, languageFrom(headers['accept-language']));
        });
      },
    });

    server.route({
      ...calls.confirm,
      handler: async (request) => {
        const { caller, query } = request;
        const { companyId, company } = caller;
        const bytes = await uploadIn(request);
        return inItsTurn(async () =>
          runImport(
            db,
            { registry, companyId },
            layOut(await readFile(bytes, registry), registry, query),
            company.country,
          ),
        );
      },
    });

    server.route({
      ...calls.progress,
      handler: ({ caller: { companyId } }) => findProgress(db, { registry, companyId }),
    });

    server.route({
      ...calls.export,
      handler: ({ caller: { companyId, company }, query }, reply) => {
        const workbook = exportEntries(db, { registry, companyId }, query.show === 'archived', company.language);
        return sendDownload(reply, `${registryLabels[company.language][registry]}.xlsx`, XLSX, workbook);
      },
    });
  }
}
