import { setTimeout as wait } from 'node:timers/promises';
import { expect, test } from 'vitest';

import { type Db, sql } from '@berlina/server/core/database';
import { expectInvoicesNumberedUpTo } from '@berlina/server/test/invoice-numbers';
import { createTestCompany } from '@berlina/server/test/test-company';

import { install, type Installation } from './installation';
import { prepareLoad, type Trip } from './load';
import { switchOnPhone } from './phone';

const OUTAGE_MS = 2500;
const STRIKES_AT_SHARES = [0.1, 0.35, 0.6];

type Step = (installation: Installation) => Promise<unknown>;

const faults: [name: string, strike: Step, repair: Step][] = [
  ['the server is killed', ({ server }) => server.kill(), ({ server }) => server.start()],
  ['PostgreSQL restarts', ({ cluster }) => cluster.stop('fast'), ({ cluster }) => cluster.start()],
  ['PostgreSQL crashes', ({ cluster }) => cluster.stop('immediate'), ({ cluster }) => cluster.start()],
  ['the mail server stops', ({ mail }) => mail.stop(), ({ mail }) => mail.start()],
];

async function expectEachWriteOnce(db: Db, trips: Trip[]) {
  const jobs = await db.all<{ id: string }>(sql`
    select j.id, j.status, j.pickup_address, j.end_km - j.start_km as km, i.number, i.total_cents,
      array(select kind from job_history where job_id = j.id and (kind, changes) <> ('edited', '[]') order by id) as history,
      array(select amount_cents from expenses where job_id = j.id) as expenses,
      (select count(*) from location_pings where job_id = j.id) as positions,
      (select count(*) from booking_requests where from_email = c.email) as requests,
      (select count(*) from clients where email = c.email) as clients
    from jobs j join clients c on c.id = j.client_id left join invoices i on i.id = j.invoice_id`);

  expect(jobs).toHaveLength(trips.length);
  for (const { jobId, invoiceNumber } of trips) {
    expect(jobs.find(({ id }) => id === jobId)).toMatchObject({
      status: 'closed',
      pickupAddress: 'Linate Airport',
      km: 50,
      number: invoiceNumber,
      totalCents: 11_000,
      history: ['created', 'edited', 'edited', 'started', 'expenseAdded', 'closed'],
      expenses: [740],
      positions: 1,
      requests: 1,
      clients: 1,
    });
  }
}

test.for(faults)('nothing is lost or doubled when %s under load', async ([, strike, repair], { annotate }) => {
  const installation = await install();
  const { db, mail, server } = installation;
  const companies = [await createTestCompany(db, server.url), await createTestCompany(db, server.url)];
  const { drivers, calls, trips, shareDone, run } = await prepareLoad(companies);
  const phones = drivers.map(({ token }) => switchOnPhone(server.url, token));

  async function disturb() {
    for (const share of STRIKES_AT_SHARES) {
      await expect.poll(shareDone, { interval: 10 }).toBeGreaterThan(share);
      await strike(installation);
      await wait(OUTAGE_MS);
      await repair(installation);
    }
  }
  await Promise.all([run(), disturb()]);

  const retriedMails = await db.run(sql`select from outgoing_mail where tries > 0`);
  await annotate(`${calls.acknowledged} calls acknowledged, ${calls.failed} failed, ${retriedMails} mails retried`);
  expect(calls.failed + retriedMails, 'what the fault hit').toBeGreaterThan(0);

  await expectEachWriteOnce(db, trips);
  for (const { id } of companies) await expectInvoicesNumberedUpTo(db, id, trips.length / companies.length);

  const alertsShown = () =>
    phones.flatMap(({ alerts }, index) =>
      [...alerts.values()].map(({ kind, jobId }) => `${drivers[index].id} ${jobId} ${kind}`),
    );
  const alertsDue = trips.flatMap(({ driver, jobId }) =>
    ['assigned', 'moved'].map((kind) => `${driver.id} ${jobId} ${kind}`),
  );
  await expect.poll(() => alertsShown().sort()).toEqual(alertsDue.sort());

  // Nobody opened them. Falling due ahead of their nudges, they are mailed in time only if the schedule still runs.
  await db.run(sql`update notifications set sent_at = sent_at - interval '2 minutes'`);
  const mailsDue = trips.flatMap(({ customer, driver, reference, invoiceNumber }) => [
    { to: customer, saying: `Reference: ${reference}` },
    { to: customer, saying: `${invoiceNumber}\n` },
    { to: driver.email, saying: `Job assigned (${reference})` },
    { to: driver.email, saying: `Job moved (${reference})` },
  ]);
  const isMissing = ({ to, saying }: (typeof mailsDue)[number]) =>
    !mail.caught().some(({ recipient, text }) => recipient === to && text?.includes(saying));
  await expect.poll(() => mailsDue.filter(isMissing)).toEqual([]);
});
