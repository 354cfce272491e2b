import {
  deleteCompany,
  exportCompany,
  getCompany,
  getLogo,
  listRegions,
  MAX_LOGO_BYTES,
  removeLogo,
  updateCompany,
  uploadLogo,
} from '@berlina/domain/accounts/company';
import { MINUTE_MS } from '@berlina/domain/core/time';

import { sql } from '../core/database';
import { sendDownload } from '../core/downloads';
import type { Parts, Server } from '../core/parts';
import { doWork } from '../core/work';
import { countAttempt, limits } from './attempts';
import { editCompany, findCompany } from './company';
import { companyArchive } from './export-company';
import { findLogoDataUrl, saveLogo } from './logo';
import { checkOwnPassword } from './passwords';
import { regionsIn } from './regions';

export function companyRoutes(server: Server, parts: Parts): void {
  const { db, settings } = parts;

  server.route({ ...listRegions, handler: ({ query }) => regionsIn(query.language) });

  server.route({ ...getCompany, handler: ({ caller }) => findCompany(db, caller.companyId) });

  server.route({
    ...updateCompany,
    handler: ({ caller, body }) => doWork(parts, caller, (work) => editCompany(work, body)),
  });

  server.route({
    ...getLogo,
    handler: async ({ caller }) => ({ dataUrl: (await findLogoDataUrl(db, caller)) ?? null }),
  });

  server.route({
    ...uploadLogo,
    bodyLimit: MAX_LOGO_BYTES,
    handler: async ({ caller, body }) => {
      await saveLogo(db, caller.companyId, body);
      return {};
    },
  });

  server.route({
    ...removeLogo,
    handler: async ({ caller }) => {
      await db.run(sql`delete from company_logos where company_id = ${caller.companyId}`);
      return {};
    },
  });

  server.route({
    ...exportCompany,
    handler: async ({ caller }, reply) => {
      await countAttempt(parts, limits.exports(caller.companyId));
      // A download that stalls would hold its transaction open for good.
      reply.raw.setTimeout(2 * MINUTE_MS, () => reply.raw.destroy());
      return sendDownload(reply, 'berlina.zip', 'application/zip', companyArchive(settings.databaseUrl, caller));
    },
  });

  server.route({
    ...deleteCompany,
    handler: async (request) => {
      await checkOwnPassword(parts, request);
      await db.run(sql`delete from companies where id = ${request.caller.companyId}`);
      return {};
    },
  });
}
