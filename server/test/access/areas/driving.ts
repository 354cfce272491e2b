import { monthOf } from '@berlina/domain/core/time';
import {
  actionEndpoints,
  addExpense,
  getLastPosition,
  getReceipt,
  getSnapshot,
  listMyExpenses,
  sendLocations,
  startJob,
  uploadReceipt,
} from '@berlina/domain/driving/endpoints';

import { tinyPng } from '../../pictures';
import { tap } from '../../test-company';
import { type Area, PRICE_CENTS, PRIVATE, sample } from '../sample';

export const area: Area = {
  samples: async ({ addAssignedJob, driver, today }) => {
    const params = { id: (await addAssignedJob({ pickupAddress: PRIVATE, priceCents: PRICE_CENTS })).id };
    const fuel = { type: 'fuel', amountCents: 4000 };
    await driver.call(startJob, { params, body: { ...tap(), startKm: 100 } });
    const { actionId: expenseId } = await driver.call(addExpense, { params, body: { ...tap(), ...fuel } });
    const receipt = { params: { id: expenseId }, raw: new Blob([tinyPng, PRIVATE], { type: 'image/png' }) };
    await driver.call(uploadReceipt, receipt);

    const report = { ...fuel, expenseId, startKm: 100, endKm: 200 };
    return [
      sample(getSnapshot),
      sample(listMyExpenses, { query: { month: monthOf(today) } }),
      sample(getReceipt, { params: receipt.params }),
      sample(uploadReceipt, { ...receipt, raw: new Blob([tinyPng], { type: 'image/png' }) }),
      sample(sendLocations, { body: { jobId: params.id, lat: 45.46, lng: 9.19, at: tap().at } }),
      sample(getLastPosition, { params }),
      sample(startJob, { params: await addAssignedJob(), body: { ...tap(), ...report } }),
      ...Object.values(actionEndpoints).map((endpoint) => sample(endpoint, { params, body: { ...tap(), ...report } })),
    ];
  },
};
