import { getReceipt, MAX_RECEIPT_BYTES, uploadReceipt } from '@berlina/domain/driving/endpoints';

import { sql } from '../core/database';
import type { Parts, Server } from '../core/parts';
import { pictureTypeOf } from '../core/pictures';
import { findOwnExpense } from './expenses';

export function receiptRoutes(server: Server, { db }: Parts): void {
  server.route({
    ...uploadReceipt,
    bodyLimit: MAX_RECEIPT_BYTES,
    handler: async ({ caller, params, body }) => {
      const { id } = await findOwnExpense({ tx: db, caller }, params.id);
      await db.run(sql`
        insert into receipts (company_id, expense_id, media_type, bytes)
        values (${caller.companyId}, ${id}, ${pictureTypeOf(body)}, ${body})
        on conflict (company_id, expense_id) do update set media_type = excluded.media_type, bytes = excluded.bytes`);
      return { expenseId: id };
    },
  });

  server.route({
    ...getReceipt,
    handler: async ({ caller, params }, reply) => {
      const { id } = await findOwnExpense({ tx: db, caller }, params.id);
      const { mediaType, bytes } = await db.one<{ mediaType: string; bytes: Buffer }>(sql`
        select media_type, bytes from receipts where company_id = ${caller.companyId} and expense_id = ${id}`);
      return reply.type(mediaType).send(bytes);
    },
  });
}
