import { Problem } from '@berlina/domain/core/problem';

import { accountRoutes } from './accounts/routes';
import { alertRoutes } from './alerts/routes';
import { billingRoutes } from './billing/routes';
import { guardAccess } from './core/access';
import { healthRoutes } from './core/health';
import { announceWrites, liveRoutes } from './core/live-routes';
import type { Parts, Server } from './core/parts';
import { apiHeaders } from './core/security-headers';
import { drivingRoutes } from './driving/routes';
import { jobRoutes } from './jobs/routes';
import { planningRoutes } from './planning/routes';
import { recordRoutes } from './records/routes';
import { keptEntryRoutes } from './registries/kept-entries';
import { registryRoutes } from './registries/routes';
import { requestRoutes } from './requests/routes';

export function addApiRoutes(api: Server, parts: Parts): void {
  api.addHook('onRoute', (route) => {
    route.config = Object.assign({ helmet: apiHeaders }, route.config);
  });
  // The ETag plugin tags every reply, but the reply to a write is never revalidated.
  api.addHook('onSend', async ({ method }, reply) => {
    if (method !== 'GET' && method !== 'HEAD') reply.removeHeader('etag');
  });
  guardAccess(api, parts);
  announceWrites(api, parts);
  api.addContentTypeParser(
    /^(image\/|message\/rfc822|application\/octet-stream)/,
    { parseAs: 'buffer' },
    (_request, bytes, done) => done(null, bytes),
  );
  api.setNotFoundHandler(() => {
    throw new Problem('not_found');
  });

  accountRoutes(api, parts);
  alertRoutes(api, parts);
  billingRoutes(api, parts);
  planningRoutes(api, parts);
  requestRoutes(api, parts);
  drivingRoutes(api, parts);
  healthRoutes(api, parts);
  jobRoutes(api, parts);
  liveRoutes(api, parts);
  keptEntryRoutes(api, parts);
  recordRoutes(api, parts);
  registryRoutes(api, parts);
}
