import { chores } from './chores';
import { startChores } from './core/chores';
import { openDatabase } from './core/database';
import { listenForAnnouncements } from './core/live';
import { migrate } from './core/migrate';
import type { Parts, Server } from './core/parts';
import type { Settings } from './core/settings';
import { smtpMailer } from './mail/mailer';
import { buildServer } from './server';

interface RunningBerlina {
  url: string;
  parts: Parts;
  stop: () => Promise<void>;
}

/** Builds the real parts and listens. `addFrontEnd` is how an entry point says where the browser app comes from. */
export async function startBerlina(settings: Settings, addFrontEnd: (server: Server) => void): Promise<RunningBerlina> {
  await migrate(settings.databaseUrl);
  const db = openDatabase(settings.databaseUrl);
  const live = await listenForAnnouncements(settings.databaseUrl);
  const parts: Parts = { settings, db, live, mailer: smtpMailer(settings) };

  const server = buildServer(parts);
  addFrontEnd(server);
  const url = await server.listen({ port: settings.port, host: settings.host });
  const stopChores = await startChores(chores, parts, server.log);

  const stop = async (): Promise<void> => {
    await Promise.all([server.close(), stopChores()]);
    await Promise.all([live.close(), db.close()]);
  };
  return { url, parts, stop };
}
