import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import pg from 'pg';

import { migrationsFolder } from '../folders';
import { SettingsError } from './settings';

export async function migrate(connectionString: string): Promise<void> {
  const dbClient = new pg.Client({ connectionString });
  await dbClient.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SettingsError(`Berlina cannot reach the database in DATABASE_URL: ${error.message || error.code}`);
  });

  const quiet = (): void => undefined;
  try {
    // Held until the connection ends, so that processes which start together take turns.
    await dbClient.query(`select pg_advisory_lock(hashtext('berlina migrations'))`);
    await runMigrations({ connectionString, logger: new Logger(() => quiet) });
    await runner({
      dbClient,
      dir: migrationsFolder,
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      noLock: true,
      log: quiet,
    });
  } finally {
    await dbClient.end();
  }
}
