import { normalisePhone } from '@berlina/domain/core/phone';
import { Problem } from '@berlina/domain/core/problem';
import { parsedRequest } from '@berlina/domain/requests/reading';
import { isAboutJob } from '@berlina/domain/requests/rules';
import type { Corrections } from '@berlina/domain/requests/schemas';

import { empty, sql } from '../core/database';
import type { Work } from '../core/work';
import { businessDomainOf } from './business-domain';
import { offerLikeliestJob } from './likely-jobs';
import { findRequest, type StoredRequest } from './views';

/** Takes a locked request, and gives it as corrected. */
export async function applyCorrections(
  { tx, caller }: Work,
  before: StoredRequest,
  corrections: Corrections,
): Promise<StoredRequest> {
  if (before.status !== 'pending') throw new Problem('request_answered');

  const { id, kind, fromEmail, notes, jobId } = { ...before, ...corrections };
  const { clientId, phone } = corrections;
  const parsed = parsedRequest.parse({ ...before.parsed, ...corrections });
  if (phone) parsed.phone = normalisePhone(phone, caller.company.country);
  const highlights = before.highlights.filter(({ field }) => parsed[field] === before.parsed[field]);

  await tx.run(sql`
    update booking_requests set kind = ${kind}, parsed = ${JSON.stringify(parsed)}, notes = ${notes},
      highlights = ${JSON.stringify(highlights)}, from_email = ${fromEmail},
      business_domain = ${businessDomainOf(fromEmail)}, job_id = ${isAboutJob({ kind }) ? jobId : null},
      ${clientId === undefined ? empty : sql`client_id = ${clientId}, bills_new_client = ${clientId === null},`}
      opened_at = now()
    where company_id = ${caller.companyId} and id = ${id}`);
  if (isAboutJob({ kind }) && !jobId) await offerLikeliestJob(tx, caller.companyId, id);
  return findRequest(tx, caller, id);
}
