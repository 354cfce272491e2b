import { cancelJob, createJob, getJob, listJobsOfDay, updateJob } from '@berlina/domain/jobs/endpoints';

import { type Area, PRICE_CENTS, PRIVATE, sample } from '../sample';

export const area: Area = {
  samples: async (company) => {
    const job = await company.addAssignedJob({ pickupAddress: PRIVATE, priceCents: PRICE_CENTS });
    const params = { id: job.id };
    return [
      sample(listJobsOfDay, { query: { date: job.pickupAt.slice(0, 10) } }),
      sample(getJob, { params }),
      sample(createJob, { body: job }),
      sample(updateJob, { params, body: job }),
      sample(cancelJob, { params, body: {} }),
    ];
  },
};
