import { z } from 'zod';

import type { Quote, QuoteSearch, QuoteSummary } from '@berlina/domain/billing/quotes';
import type { Page } from '@berlina/domain/core/endpoint';

import type { Caller } from '../../core/access';
import { type Db, empty, sql } from '../../core/database';
import { pageFrom, readCursor } from '../../core/paging';
import { lastMailing } from '../documents/mail';

export function findQuote(db: Db, caller: Caller, id: string): Promise<Quote> {
  return db.one(sql`
    select q.*, c.name as client_name, c.email as client_email,
      coalesce(c.payment_method, 'invoice') as client_payment_method, ${lastMailing(sql`q.mail_id`)}
    from quotes q join clients c on c.id = q.client_id where q.company_id = ${caller.companyId} and q.id = ${id}`);
}

export async function searchQuotes(db: Db, caller: Caller, search: QuoteSearch): Promise<Page<QuoteSummary>> {
  const { clientId, q, cursor, limit } = search;
  const after = readCursor(cursor, z.int32());
  const rows = await db.all<QuoteSummary>(sql`
    select q.*, c.name as client_name, ${lastMailing(sql`q.mail_id`)}
    from quotes q join clients c on c.id = q.client_id
    where q.company_id = ${caller.companyId}
      ${clientId ? sql`and q.client_id = ${clientId}` : empty}
      ${q ? sql`and (q.number::text = ${q} or strpos(fold(c.name), fold(${q})) > 0)` : empty}
      ${after ? sql`and q.number < ${after}` : empty}
    order by q.number desc limit ${limit + 1}`);
  return pageFrom(rows, limit, (last) => last.number);
}
