import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import getPort from 'get-port';
import which from 'which';

async function runPostgresTool(name: string, ...args: string[]) {
  const tool = await which(name, { path: process.env.POSTGRES_BIN, nothrow: true });
  if (!tool)
    throw new Error(`${name} was not found. Put PostgreSQL's programs on PATH, or their folder in POSTGRES_BIN.`);
  // PostgreSQL refuses to run as root.
  const [command, ...rest] = [...(process.getuid?.() === 0 ? ['runuser', '-u', 'postgres', '--'] : []), tool, ...args];
  await promisify(execFile)(command, rest, { cwd: tmpdir() });
}

/** A PostgreSQL server that nothing else uses, so that it can be stopped. */
export async function startCluster() {
  const folder = join(tmpdir(), `berlina-recovery-${randomUUID()}`);
  const port = await getPort({ host: '127.0.0.1' });
  const options = `-h 127.0.0.1 -p ${port} -c unix_socket_directories=`;
  const start = () => runPostgresTool('pg_ctl', 'start', '-D', folder, '-l', join(folder, 'log'), '-o', options);
  const stop = (mode: 'fast' | 'immediate') => runPostgresTool('pg_ctl', 'stop', '-D', folder, '-m', mode);

  await runPostgresTool('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale', folder);
  await start();
  return {
    databaseUrl: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove: () => stop('immediate').finally(() => rm(folder, { recursive: true })),
  };
}
