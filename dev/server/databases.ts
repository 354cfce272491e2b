import { randomUUID } from 'node:crypto';
import pg from 'pg';

import { SettingsError } from '@berlina/server/core/settings';

export const devDatabaseUrl = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/berlina_dev';

function withName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: name }).href;
}

const nameOf = (databaseUrl: string): string => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

async function onServerOf<Result>(databaseUrl: string, work: (admin: pg.Client) => Promise<Result>): Promise<Result> {
  const admin = new pg.Client({ connectionString: withName(databaseUrl, 'postgres'), connectionTimeoutMillis: 20_000 });
  await admin.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SettingsError(
      `PostgreSQL at ${new URL(databaseUrl).host} can't be used (${error.message || error.code}). ` +
        'Start a PostgreSQL server there, or set DATABASE_URL to yours, as a user who may create databases: ' +
        'postgres://user:password@host:5432/berlina_dev',
    );
  });
  return work(admin).finally(() => admin.end());
}

async function hasDatabase(admin: pg.Client, name: string): Promise<boolean> {
  return (await admin.query('select from pg_database where datname = $1', [name])).rowCount === 1;
}

export function databaseExists(databaseUrl: string): Promise<boolean> {
  return onServerOf(databaseUrl, (admin) => hasDatabase(admin, nameOf(databaseUrl)));
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = nameOf(databaseUrl);
  return onServerOf(databaseUrl, async (admin) => {
    await admin.query('select pg_advisory_lock(hashtext($1))', [name]);
    if (await hasDatabase(admin, name)) return;
    await admin.query(`create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`);
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(nameOf(databaseUrl));
  await onServerOf(databaseUrl, (admin) => admin.query(`drop database if exists ${name} with (force)`));
}

/** The address of a database on the development server. */
export const databaseNamed = (name: string): string => withName(devDatabaseUrl, name);

const newScratchUrl = (): string => databaseNamed(`berlina_test_${randomUUID().slice(0, 8)}`);

/** A new, empty database on the development server. Gives its address. */
export async function createScratchDatabase(): Promise<string> {
  const databaseUrl = newScratchUrl();
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

/** Copies a database that nobody is connected to. Gives the copy's address. */
export async function copyDatabase(sourceUrl: string, copyUrl = newScratchUrl()): Promise<string> {
  const [source, copy] = [sourceUrl, copyUrl].map((url) => pg.escapeIdentifier(nameOf(url)));
  await onServerOf(sourceUrl, (admin) => admin.query(`create database ${copy} template ${source} strategy file_copy`));
  return copyUrl;
}
