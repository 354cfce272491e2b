import { expect, test } from 'vitest';

import { cancelJob } from '@berlina/domain/jobs/endpoints';
import { expectInvoicesNumberedUpTo, raceIssues } from '@berlina/server/test/invoice-numbers';
import { createTestCompany } from '@berlina/server/test/test-company';

import { install } from './installation';
import { switchOnPhone } from './phone';

async function companyOnTwoProcesses() {
  const { db, server, addServer } = await install();
  return { db, company: await createTestCompany(db, server.url), other: await addServer() };
}

test('500 issues racing over two processes, some repeated and some failing, leave an unbroken sequence', async () => {
  const { db, company, other } = await companyOnTwoProcesses();
  expect(await raceIssues(db, company, other.url)).toEqual({ 200: 460, 422: 40 });
  await expectInvoicesNumberedUpTo(db, company.id, 360);
});

test('an alert reaches a driver whose socket is on the other process', async () => {
  const { company, other } = await companyOnTwoProcesses();
  const phone = switchOnPhone(other.url, company.driver.token);
  await expect.poll(() => phone.isConnected).toBe(true);

  const job = await company.addAssignedJob();
  await company.editJob(job, { pickupAddress: 'Linate Airport' });
  await company.owner.call(cancelJob, { params: job, body: {} });

  const alerts = ['assigned', 'moved', 'cancelled'].map((kind) => ({ kind, jobId: job.id }));
  await expect.poll(() => phone.pushed).toEqual(alerts);
});
