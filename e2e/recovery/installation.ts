import getPort from 'get-port';
import { onTestFinished } from 'vitest';

import { DEV_SECRET } from '@berlina/dev/logins';
import { startMailCatcher } from '@berlina/dev/server/mail-catcher';
import { openDatabase } from '@berlina/server/core/database';

import { runBuiltServer } from '../support/production-server';
import { startCluster } from './cluster';

async function startMailServer() {
  const catchers = [await startMailCatcher()];
  const [{ port, smtpUrl }] = catchers;
  return {
    smtpUrl,
    start: async () => catchers.unshift(await startMailCatcher(port)),
    stop: () => catchers[0].stop(),
    caught: () => catchers.flatMap(({ caught }) => caught),
  };
}

export type Installation = Awaited<ReturnType<typeof install>>;

/** A database, a mail server and the production build, all on 127.0.0.1 and gone when the test ends. */
export async function install() {
  const cluster = await startCluster();
  onTestFinished(cluster.remove);
  const mail = await startMailServer();
  onTestFinished(mail.stop);
  const db = openDatabase(cluster.databaseUrl);
  onTestFinished(db.close);

  async function addServer() {
    const port = await getPort({ host: '127.0.0.1' });
    const url = `http://127.0.0.1:${port}`;
    const env = {
      DATABASE_URL: cluster.databaseUrl,
      SMTP_URL: mail.smtpUrl,
      PUBLIC_URL: url,
      APP_SECRET: DEV_SECRET,
      MAIL_FROM: 'berlina@example.test',
      HOST: '127.0.0.1',
      PORT: String(port),
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    };
    let running = await runBuiltServer(env);
    const kill = async () => void (await running.stop('SIGKILL'));
    onTestFinished(kill);
    return { url, kill, start: async () => (running = await runBuiltServer(env)) };
  }

  return { cluster, mail, db, addServer, server: await addServer() };
}
