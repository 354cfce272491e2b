import { listAlerts, markAlertsRead } from '@berlina/domain/alerts/endpoints';

import { type Area, PRICE_CENTS, PRIVATE, sample } from '../sample';

export const area: Area = {
  publicRoutes: ['GET /.well-known/apple-app-site-association', 'GET /.well-known/assetlinks.json'],
  samples: async ({ addAssignedJob, driver }) => {
    await addAssignedJob({ pickupAddress: PRIVATE, priceCents: PRICE_CENTS });
    const { items } = await driver.call(listAlerts);
    return [sample(listAlerts), sample(markAlertsRead, { body: { ids: items.map(({ id }) => id) } })];
  },
};
