import cors from '@fastify/cors';
import getPort from 'get-port';

import type { Server } from '@berlina/server/core/parts';
import { readSettings } from '@berlina/server/core/settings';
import { builtBrowserApp } from '@berlina/server/pages/browser-app';
import { startBerlina } from '@berlina/server/start';

import { DEMO_PASSWORD, demoLogins, DEV_SECRET } from '../logins';
import { seedIfEmpty } from '../seed/seed';
import { createDatabaseIfMissing, devDatabaseUrl } from './databases';
import { exitWithCause } from './exit-with-cause';
import { startExpo } from './expo';
import { inboxPage } from './inbox-page';
import { startMailCatcher } from './mail-catcher';

async function start(): Promise<void> {
  await createDatabaseIfMissing(devDatabaseUrl);
  const serverUrl = `http://localhost:${process.env.PORT ?? 3000}`;
  const appPort = process.argv.includes('--app') ? await getPort({ port: 8081 }) : null;
  const mail = await startMailCatcher();

  const defaults = {
    PUBLIC_URL: serverUrl,
    APP_SECRET: DEV_SECRET,
    MAIL_FROM: 'berlina@example.test',
    LOG_LEVEL: 'warn',
    HOST: 'localhost',
  };
  const settings = readSettings({ ...defaults, ...process.env, DATABASE_URL: devDatabaseUrl, SMTP_URL: mail.smtpUrl });

  const berlina = await startBerlina(settings, (server: Server) => {
    server.register(async (site) => inboxPage(site, mail));
    if (!appPort) return builtBrowserApp(server);
    const origin = `http://localhost:${appPort}`;
    server.register(cors, { origin, methods: '*', exposedHeaders: 'etag', maxAge: 3600 });
    server.setNotFoundHandler((request, reply) => reply.redirect(origin + request.url));
  });
  await seedIfEmpty({ url: berlina.url, db: berlina.parts.db });

  const expo = appPort ? await startExpo(appPort, serverUrl) : null;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      expo?.kill();
      void berlina.stop().then(mail.stop);
    });
  }

  const lines = [
    appPort && `App        http://localhost:${appPort}`,
    `API        ${serverUrl}/api`,
    `Register   ${serverUrl}/register`,
    `Mail       ${serverUrl}/inbox`,
    `Logins     ${Object.values(demoLogins).join(', ')}`,
    `Password   ${DEMO_PASSWORD}`,
  ];
  console.log(['\nBerlina is running.', ...lines.filter(Boolean)].join('\n  '));
}

await start().catch(exitWithCause);
