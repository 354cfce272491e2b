import { monthOf } from '@berlina/domain/core/time';
import { listMyExpenses, startJob } from '@berlina/domain/driving/endpoints';
import { getJob } from '@berlina/domain/jobs/endpoints';
import { passengers } from '@berlina/domain/registries/endpoints';
import { sql } from '@berlina/server/core/database';
import { tap } from '@berlina/server/test/test-company';

import { press } from '../support/controls';
import { attachReceipt, cutNetwork, typeInto } from '../support/driving';
import { expect, submitSignIn, test } from '../support/journey';

const expensesOf = async ({ driver, today }) =>
  (await driver.call(listMyExpenses, { query: { month: monthOf(today) } })).items;

async function addFuel(page, amount: string) {
  await press(page, 'Add an expense');
  await typeInto(page, 'Amount', amount);
  await press(page, 'Add expense');
}

test('acceptance check 7: a job closed offline with fuel of 40.00 shows closed, and syncs later', async ({
  company,
  openAs,
}) => {
  const job = await company.addAssignedJob();
  await company.driver.call(startJob, { params: job, body: { ...tap(), startKm: 10_000 } });
  const page = await openAs(company.driver, '/', { serviceWorkers: 'allow' });
  await press(page, 'Close job');
  await cutNetwork(page);

  await typeInto(page, 'End kilometres', '10107');
  await press(page, 'Fuel');
  await typeInto(page, 'Amount', '40.00');
  await attachReceipt(page);

  await page.reload();
  await press(page, 'Add expense');
  await expect(page.getByLabel('End kilometres')).toHaveValue('10,107');
  await press(page, 'Close job');
  await page.getByRole('heading', { name: 'My Jobs' }).waitFor();

  await page.reload();
  await expect(page.getByRole('button', { name: /Malpensa/ })).toContainText('Closed');
  await expect(page.getByText('2 changes saved on this phone')).toBeVisible();
  expect(await company.owner.call(getJob, { params: job })).toMatchObject({ status: 'started' });

  await page.context().setOffline(false);
  await expect
    .poll(() => company.owner.call(getJob, { params: job }))
    .toMatchObject({ status: 'closed', endKm: 10_107 });
  await expect.poll(() => expensesOf(company)).toMatchObject([{ type: 'fuel', amountCents: 4000, hasReceipt: true }]);
});

test('acceptance check 11: a job sheet reopens in full offline', async ({ company, openAs }) => {
  const passenger = await company.owner.call(passengers.create, { body: { name: 'Anna Keller' } });
  const job = await company.addAssignedJob({ passengerIds: [passenger.id], stops: ['Corso Como 8'] });
  const page = await openAs(company.driver, '/', { serviceWorkers: 'allow' });
  await page.getByText(/Available offline/).waitFor();
  await cutNetwork(page);

  await page.goto('/');
  await press(page, /Malpensa/);
  await press(page, 'Job sheet');
  const facts = [
    'Autoservizi Brera',
    '01234567897',
    job.reference,
    job.vehiclePlate,
    'Marco Conti',
    'Studio Ferretti',
    'Anna Keller',
    'Malpensa',
    'Corso Como 8',
    'Via Manzoni',
    ', 10:40',
  ];
  for (const fact of facts) await expect(page.getByText(fact).last()).toBeVisible();
});

test('two tabs neither lose nor double an action, and it outlives the end of the session', async ({
  berlina,
  company,
  openAs,
}) => {
  await company.addAssignedJob();
  const first = await openAs(company.driver);
  const second = await first.context().newPage();
  await second.goto('/');
  for (const page of [first, second]) await page.getByText('Malpensa').waitFor();
  await first.context().setOffline(true);

  for (const [page, amount] of [
    [first, '11'],
    [second, '22'],
  ]) {
    await page.getByRole('tab', { name: 'Expenses' }).click();
    await addFuel(page, amount);
  }
  await expect(first.getByText('€33.00').first()).toBeVisible();

  await berlina.db.run(sql`delete from sessions where member_id = ${company.driver.id}`);
  await first.context().setOffline(false);
  await submitSignIn(first, company.driver.email);
  const amounts = () =>
    berlina.db.all(sql`select amount_cents from expenses where company_id = ${company.id} order by 1`);
  await expect.poll(amounts).toEqual([{ amountCents: 1100 }, { amountCents: 2200 }]);
});

test('a disabled driver’s jobs are erased, while unsent actions can be shared and go when access returns', async ({
  berlina,
  company,
  openAs,
}) => {
  const job = await company.addAssignedJob();
  const page = await openAs(company.driver, '/', { permissions: ['clipboard-read', 'clipboard-write'] });
  const setStatus = (status: string) =>
    berlina.db.run(sql`update members set status = ${status} where id = ${company.driver.id}`);
  const onDevice = async () => JSON.stringify(await page.context().storageState({ indexedDB: true }));
  await expect.poll(onDevice).toContain('Studio Ferretti');

  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Expenses' }).click();
  await addFuel(page, '40');
  await page.getByText('1 change saved on this phone').last().waitFor();
  await setStatus('disabled');
  await page.context().setOffline(false);

  await press(page, 'Share as text');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    new RegExp(`${job.reference}.*Fuel €40.00`),
  );
  await expect.poll(onDevice).not.toMatch(/Studio Ferretti|Malpensa/);

  await setStatus('active');
  await press(page, 'Go to sign-in');
  await submitSignIn(page, company.driver.email);
  await expect.poll(() => expensesOf(company)).toMatchObject([{ amountCents: 4000 }]);
});
