import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as wait } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import getPort from 'get-port';

import { DEV_SECRET } from '@berlina/dev/logins';
import { createScratchDatabase, dropDatabase } from '@berlina/dev/server/databases';
import { startMailCatcher } from '@berlina/dev/server/mail-catcher';
import { openDatabase } from '@berlina/server/core/database';

const main = fileURLToPath(new URL('../../server/dist/main.js', import.meta.url));

/** What `npm start` runs, as a process of its own. Resolves once it answers. */
export async function runBuiltServer(env: Record<string, string>) {
  const server = spawn(process.execPath, [main], { env: { ...process.env, ...env }, stdio: 'inherit' });
  const exited = once(server, 'exit');
  while (!(await fetch(`http://127.0.0.1:${env.PORT}/api/health`).catch(() => null))) {
    if (server.exitCode !== null) throw new Error('The server stopped. Has `npm run build` been run?');
    await wait(100);
  }
  return { pid: server.pid, stop: (signal?: NodeJS.Signals) => server.kill(signal) && exited };
}

/** The production build with its mail caught, on an empty database unless `settings` names one. */
export async function startProductionServer(settings: Record<string, string> = {}) {
  const databaseUrl = settings.DATABASE_URL ?? (await createScratchDatabase());
  const [mail, port] = await Promise.all([startMailCatcher(), getPort()]);
  const url = `http://127.0.0.1:${port}`;
  const env = {
    DATABASE_URL: databaseUrl,
    SMTP_URL: mail.smtpUrl,
    PUBLIC_URL: url,
    APP_SECRET: DEV_SECRET,
    MAIL_FROM: 'berlina@example.test',
    HOST: '127.0.0.1',
    PORT: String(port),
    LOG_LEVEL: 'error',
    ...settings,
  };
  const server = await runBuiltServer(env);
  const db = openDatabase(databaseUrl);

  async function stop() {
    await Promise.all([server.stop(), db.close()]);
    await Promise.all([mail.stop(), settings.DATABASE_URL ?? dropDatabase(databaseUrl)]);
  }
  return { url, db, mail, env, pid: server.pid, stop };
}
