import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import { Problem, type ProblemCode } from '@berlina/domain/core/problem';
import { MAX_IMPORT_BYTES } from '@berlina/domain/registries/import';

import { MAX_COLUMNS, MAX_TABLE_ROWS, type Table } from './table';

const MEMORY_MB = 512;

/** The library reads a workbook in one go, so it gets a thread of its own, where running out of memory harms nothing else. */
export async function readWorkbook(bytes: Buffer): Promise<Table[]> {
  const thread = new Worker(new URL('./workbook-thread.js', import.meta.url), {
    workerData: { bytes, maxBytes: MAX_IMPORT_BYTES, maxRows: MAX_TABLE_ROWS, maxColumns: MAX_COLUMNS },
    resourceLimits: { maxOldGenerationSizeMb: MEMORY_MB },
  });
  const answer: Table[] | ProblemCode = await once(thread, 'message').then(
    ([message]) => message,
    ({ code }) => (code === 'ERR_WORKER_OUT_OF_MEMORY' ? 'import_too_large' : 'import_unreadable'),
  );
  if (typeof answer === 'string') throw new Problem(answer);
  return answer;
}
