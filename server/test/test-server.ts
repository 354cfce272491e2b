import { afterAll } from 'vitest';

import { DEV_SECRET } from '@berlina/dev/logins';
import { apiCaller } from '@berlina/dev/server/api-caller';
import { createScratchDatabase, dropDatabase } from '@berlina/dev/server/databases';
import { startMailCatcher } from '@berlina/dev/server/mail-catcher';
import type { Company } from '@berlina/domain/accounts/schemas';

import { readSettings } from '../src/core/settings';
import { startBerlina } from '../src/start';
import { createTestCompany } from './test-company';

/**
 * The real server on a database of its own, until the test file ends. Call it at the top of the file.
 * For a second server on the same database, pass the first one's DATABASE_URL.
 */
export async function startTestServer(env: Record<string, string> = {}) {
  const databaseUrl = env.DATABASE_URL ?? (await createScratchDatabase());
  const mail = await startMailCatcher();
  const settings = readSettings({
    DATABASE_URL: databaseUrl,
    SMTP_URL: mail.smtpUrl,
    PUBLIC_URL: 'https://berlina.example.test',
    APP_SECRET: DEV_SECRET,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'error',
    ...env,
  });

  const routes: string[] = [];
  const { url, parts, stop } = await startBerlina(settings, (server) => {
    server.addHook('onRoute', ({ method, url }) => {
      if (method !== 'HEAD') routes.push(`${method} ${url}`);
    });
  });
  afterAll(async () => {
    await stop();
    await mail.stop();
    if (!env.DATABASE_URL) await dropDatabase(databaseUrl);
  });

  return {
    url,
    parts,
    db: parts.db,
    mail,
    routes,
    visitor: apiCaller(url),
    newCompany: (details?: Partial<Company>) => createTestCompany(parts.db, url, details),
  };
}
