import { shiftDay } from '@berlina/domain/core/time';
import {
  amendCancellation,
  cancelJob,
  createJob,
  getJob,
  getLastPrice,
  listAddresses,
  listJobHistory,
  listJobsOfDay,
  repeatJob,
  sendConfirmation,
  updateJob,
} from '@berlina/domain/jobs/endpoints';

import { type Area, PRICE_CENTS, PRIVATE, sample } from '../sample';

export const area: Area = {
  samples: async (company) => {
    const job = await company.addAssignedJob({ pickupAddress: PRIVATE, priceCents: PRICE_CENTS });
    const params = { id: job.id };
    const { clientId, pickupAddress, dropoffAddress } = job;
    const cancelled = await company.owner.call(cancelJob, {
      params: await company.addJob(),
      body: { reason: PRIVATE },
    });
    return [
      sample(listJobsOfDay, { query: { date: job.pickupAt.slice(0, 10) } }),
      sample(getJob, { params }),
      sample(createJob, { body: { ...job, overrideConflicts: true } }),
      sample(updateJob, { params, body: job }),
      sample(cancelJob, { params, body: {} }),
      sample(amendCancellation, { params: cancelled, body: {} }),
      sample(repeatJob, { params, body: { weekdays: [1], until: shiftDay(company.today, 14) } }),
      sample(sendConfirmation, { params, body: { to: 'client@example.test' } }),
      sample(listJobHistory, { params }),
      sample(listAddresses, { query: { clientId } }),
      sample(getLastPrice, { query: { clientId, pickupAddress, dropoffAddress } }),
    ];
  },
};
