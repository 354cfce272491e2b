import { randomUUID } from 'node:crypto';
import pg from 'pg';

import { SettingsError } from '@berlina/server/core/settings';

export const devDatabaseUrl = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/berlina_dev';

function withName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: name }).href;
}

const nameOf = (databaseUrl: string): string => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

async function onServerOf(databaseUrl: string, work: (admin: pg.Client) => Promise<unknown>): Promise<void> {
  const admin = new pg.Client({ connectionString: withName(databaseUrl, 'postgres'), connectionTimeoutMillis: 20_000 });
  await admin.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SettingsError(
      `PostgreSQL at ${new URL(databaseUrl).host} can't be used (${error.message || error.code}). ` +
        'Start a PostgreSQL server there, or set DATABASE_URL to yours, as a user who may create databases: ' +
        'postgres://user:password@host:5432/berlina_dev',
    );
  });
  await work(admin).finally(() => admin.end());
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = nameOf(databaseUrl);
  return onServerOf(databaseUrl, async (admin) => {
    await admin.query('select pg_advisory_lock(hashtext($1))', [name]);
    const { rowCount } = await admin.query('select from pg_database where datname = $1', [name]);
    if (!rowCount) await admin.query(`create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`);
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(nameOf(databaseUrl));
  return onServerOf(databaseUrl, (admin) => admin.query(`drop database if exists ${name} with (force)`));
}

/** A new, empty database on the development server. Gives its address. */
export async function createScratchDatabase(): Promise<string> {
  const databaseUrl = withName(devDatabaseUrl, `berlina_test_${randomUUID().slice(0, 8)}`);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}
