import { monthOf, shiftDay } from '@berlina/domain/core/time';
import {
  countJobsOfMonth,
  createAbsence,
  deleteAbsence,
  getAbsence,
  getAttention,
  getFirstSteps,
  hideFirstSteps,
  listAbsences,
  listJobsOfConcern,
  searchJobs,
  suggestCrews,
  updateAbsence,
} from '@berlina/domain/planning/endpoints';

import { type Area, PRICE_CENTS, PRIVATE, sample } from '../sample';

export const area: Area = {
  samples: async ({ owner, driver, today, addAssignedJob }) => {
    const firstDay = shiftDay(today, -1);
    const job = await addAssignedJob({
      pickupAt: `${firstDay}T12:00`,
      pickupAddress: PRIVATE,
      priceCents: PRICE_CENTS,
    });
    const body = { driverId: driver.id, firstDay, lastDay: shiftDay(today, 3), reason: 'sick' } as const;
    const params = { id: (await owner.call(createAbsence, { body })).id };
    return [
      sample(countJobsOfMonth, { query: { month: monthOf(firstDay) } }),
      sample(getAttention),
      sample(listJobsOfConcern),
      sample(searchJobs, { query: { q: PRIVATE } }),
      sample(suggestCrews, { params: { id: job.id } }),
      sample(listAbsences),
      sample(getAbsence, { params }),
      sample(createAbsence, { body }),
      sample(updateAbsence, { params, body: { ...body, reason: 'leave' } }),
      sample(deleteAbsence, { params }),
      sample(getFirstSteps),
      sample(hideFirstSteps),
    ];
  },
};
