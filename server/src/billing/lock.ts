import { sql } from '../core/database';
import type { Work } from '../core/work';

/**
 * Keeps the company's other billing writes waiting until the transaction ends. Take it before any job's lock.
 * New invoices, which lock their jobs in one order and only then the counter, may be issued side by side.
 */
export async function lockBilling({ tx, caller }: Work, mode: 'alone' | 'sideBySide' = 'alone'): Promise<void> {
  const lock = mode === 'alone' ? sql`pg_advisory_xact_lock` : sql`pg_advisory_xact_lock_shared`;
  const { hasRow } = await tx.one<{ hasRow: boolean }>(sql`
    select ${lock}(hashtextextended(${`billing ${caller.companyId}`}, 0)),
      exists (select from billing_settings where company_id = ${caller.companyId}) as has_row`);
  if (hasRow) return;
  await tx.run(sql`insert into billing_settings (company_id) values (${caller.companyId}) on conflict do nothing`);
}
