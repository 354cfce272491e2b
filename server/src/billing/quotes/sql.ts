import { z } from 'zod';

import type { Quote, QuoteSearch, QuoteSummary } from '@berlina/domain/billing/quotes';
import type { Page } from '@berlina/domain/core/endpoint';

import type { Caller } from '../../core/access';
import { type Db, empty, type Sql, sql } from '../../core/database';
import { pageFrom, readCursor } from '../../core/paging';
import { isClientNamed } from '../../registries/named';
import { lastMailing } from '../documents/mail';

export function findQuote(db: Db, caller: Caller, id: string): Promise<Quote> {
  return db.one(sql`
    select q.*, c.name as client_name, c.email as client_email,
      r.parsed ->> 'flight' as request_flight, r.notes as request_notes,
      coalesce(c.payment_method, 'invoice') as client_payment_method, ${lastMailing(sql`q.mail_id`)}
    from quotes q join clients c on c.id = q.client_id left join booking_requests r on r.id = q.request_id
    where q.company_id = ${caller.companyId} and q.id = ${id}`);
}

/** A condition on `q`. */
async function numberedOrNamed(db: Db, { companyId }: Caller, text: string): Promise<Sql> {
  const number = /^\d{1,9}$/.test(text) ? Number(text) : null;
  return sql`(q.number = ${number} or ${await isClientNamed(db, companyId, sql`q.client_id`, text)})`;
}

export async function searchQuotes(db: Db, caller: Caller, search: QuoteSearch): Promise<Page<QuoteSummary>> {
  const { clientId, q, cursor, limit } = search;
  const after = readCursor(cursor, z.int32());
  const rows = await db.all<QuoteSummary>(sql`
    select q.*, c.name as client_name, ${lastMailing(sql`q.mail_id`)}
    from quotes q join clients c on c.id = q.client_id
    where q.company_id = ${caller.companyId}
      ${clientId ? sql`and q.client_id = ${clientId}` : empty}
      ${q ? sql`and ${await numberedOrNamed(db, caller, q)}` : empty}
      ${after ? sql`and q.number < ${after}` : empty}
    order by q.number desc limit ${limit + 1}`);
  return pageFrom(rows, limit, (last) => last.number);
}
