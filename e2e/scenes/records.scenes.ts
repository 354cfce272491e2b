import { addExpense, closeJob, startJob } from '@berlina/domain/driving/endpoints';
import { closeForDriver } from '@berlina/domain/records/endpoints';
import { createTestCompany, tap } from '@berlina/server/test/test-company';

import { press } from '../support/controls';
import { submitSignIn } from '../support/journey';
import { scene } from '../support/scene';

scene('a held report', null, async ({ page, berlina, say, shoot }) => {
  const { addAssignedJob, driver, owner, today } = await createTestCompany(berlina.db, berlina.url);
  const params = await addAssignedJob({ pickupAt: `${today}T00:05`, paymentMethod: 'cash', priceCents: 13_000 });
  await driver.call(startJob, { params, body: { ...tap(), startKm: 48_210 } });
  await driver.call(addExpense, { params, body: { ...tap(), type: 'toll', amountCents: 740 } });
  await owner.call(closeForDriver, { params, body: { endKm: 48_300 } });
  await driver.call(closeJob, { params, body: { ...tap(), endKm: 48_317, paid: true, paymentMethod: 'cash' } });

  await submitSignIn(page, owner.email);
  await press(page, /00:05/);
  await page.getByText(say('The driver reports', 'Per l’autista'), { exact: true }).waitFor();
  await shoot('job-needs-review');
  await press(page, say('Correct the figures', 'Correggi i dati'));
  await shoot('job-correction');
  await page.keyboard.press('Escape');
  await press(page, say('Add an expense', 'Aggiungi una spesa'));
  await shoot('job-office-expense');
});

scene('the monthly report', 'owner', async ({ page, shoot }) => {
  await page.goto('/report');
  await shoot('monthly-report');
  await press(page, /^(Settle|Salda) /);
  await shoot('settle-expenses');
});
