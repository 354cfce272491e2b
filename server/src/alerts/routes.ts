import { listAlerts, markAlertsRead } from '@berlina/domain/alerts/endpoints';

import { announce } from '../core/live';
import { wholeList } from '../core/paging';
import type { Parts, Server } from '../core/parts';
import { findAlerts, markRead } from './sql';

export function alertRoutes(server: Server, { db }: Parts): void {
  server.route({
    ...listAlerts,
    handler: async ({ caller, query }) => wholeList(await findAlerts(db, caller, query.readAfter)),
  });

  server.route({
    ...markAlertsRead,
    handler: async ({ caller, body }) => {
      const { companyId, memberId } = caller;
      // For the badge on their other devices.
      if (await markRead(db, caller, body.ids)) await announce(db, { companyId, memberId, topics: ['alerts'] });
      return {};
    },
  });
}
