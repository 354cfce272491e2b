import { z } from 'zod';

import type { Page } from '@berlina/domain/core/endpoint';
import { id } from '@berlina/domain/core/fields';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';

import { type Sql, sql } from '../core/database';
import { pageFrom, readCursor } from '../core/paging';

export interface PageWanted {
  cursor?: string;
  limit: number;
}

export function pageOfJobs(jobs: OfficeJob[], limit: number): Page<OfficeJob> {
  return pageFrom(jobs, limit, (last) => ({ id: last.id }));
}

/** The pickup and reference of the job on which the last page ended, to compare with those of `j`. */
export function lastJobShown(companyId: string, cursor: string | undefined): Sql | undefined {
  const last = readCursor(cursor, z.object({ id }));
  return last && sql`(select pickup_at, reference from jobs where company_id = ${companyId} and id = ${last.id})`;
}
