import { expect } from 'vitest';

import { apiCaller } from '@berlina/dev/server/api-caller';
import { issueInvoice } from '@berlina/domain/billing/invoice-endpoints';

import { type Db, sql } from '../src/core/database';
import type { TestCompany } from './test-company';

/**
 * Sends 500 issues for 400 jobs, 50 at a time, to the company's server and another. Every fourth goes to both, and
 * every tenth job fails after it has taken its number. Gives how often each status came back.
 */
export async function raceIssues(db: Db, company: TestCompany, otherUrl: string) {
  const clientId = (await company.usualClient()).id;
  const jobs = await db.all<{ id: string }>(sql`
    insert into jobs (company_id, client_id, reference, status, pickup_at, pickup_address, payment_method, price_cents)
    select ${company.id}, ${clientId}, n, 'closed', now(), 'Linate', 'invoice', case n % 10 when 0 then 13 else 100 end
    from generate_series(1, 400) n returning id`);
  await db.run(sql`alter table invoices add constraint too_small check (number is null or net_cents <> 13)`);

  const [here, there] = [company.owner, apiCaller(otherUrl, company.owner.token)];
  const serversFor = (index: number) => (index % 4 === 0 ? [here, there] : [index % 2 ? here : there]);
  const tries = jobs.flatMap(({ id }, index) => serversFor(index).map((server) => ({ server, id }))).values();
  const statuses: Record<number, number> = {};
  const race = async () => {
    for (const { server, id } of tries) {
      const response = await server.send(issueInvoice, { body: { clientId, jobIds: [id] } });
      await response.text();
      statuses[response.status] = (statuses[response.status] ?? 0) + 1;
    }
  };
  await Promise.all(Array.from({ length: 50 }, race));
  return statuses;
}

export async function expectInvoicesNumberedUpTo(db: Db, companyId: string, last: number) {
  const issued = await db.all<{ number: string }>(
    sql`select number from invoices where company_id = ${companyId} order by position`,
  );
  const sequence = issued.map(({ number }) => Number(number.split('/').at(-1)));
  expect(sequence).toEqual(Array.from({ length: last }, (_, index) => index + 1));
}
