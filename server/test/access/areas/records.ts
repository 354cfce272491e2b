import { monthOf } from '@berlina/domain/core/time';
import { addExpense, startJob } from '@berlina/domain/driving/endpoints';
import { cancelJob } from '@berlina/domain/jobs/endpoints';
import * as records from '@berlina/domain/records/endpoints';
import { getKeptEntries } from '@berlina/domain/registries/kept-entries';

import { tap } from '../../test-company';
import { type Area, PRICE_CENTS, PRIVATE, sample } from '../sample';

export const area: Area = {
  samples: async ({ addAssignedJob, addClosedJob, addClient, driver, owner, today }) => {
    const plan = { clientId: (await addClient({ name: PRIVATE })).id, priceCents: PRICE_CENTS };
    const [closed, assigned, crossed] = [
      await addClosedJob(plan),
      await addAssignedJob(plan),
      await addAssignedJob(plan),
    ];
    const fuel = { type: 'fuel', amountCents: 4000 };
    const expense = { id: (await driver.call(addExpense, { params: closed, body: { ...tap(), ...fuel } })).actionId };
    await owner.call(cancelJob, { params: crossed, body: {} });
    await driver.call(startJob, { params: crossed, body: { ...tap(), startKm: 1 } });

    const query = { month: monthOf(today), by: 'driver', driverId: driver.id };
    return [
      sample(getKeptEntries),
      sample(records.getJobRecord, { params: closed }),
      sample(records.correctJob, { params: closed, body: { startKm: 1 } }),
      sample(records.closeForDriver, { params: assigned, body: {} }),
      sample(records.reopenJob, { params: closed }),
      sample(records.reviewHeldReport, {
        params: crossed,
        body: { driverId: driver.id, accept: true, actionCount: 1 },
      }),
      sample(records.enterExpense, { body: { ...fuel, jobId: closed.id } }),
      sample(records.correctExpense, { params: expense, body: { ...fuel, amountCents: 1 } }),
      sample(records.deleteExpense, { params: expense }),
      sample(records.listExpenses, { query }),
      sample(records.settleExpenses, { body: { ...query, owedCents: 4000 } }),
      sample(records.getMonthlyReport, { query }),
      sample(records.exportMonthlyReport, { query }),
    ];
  },
};
