import { type ChildProcess, spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as wait } from 'node:timers/promises';

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Serves the dev entry with live reload, needing no terminal and no internet. Resolves once it answers. */
export async function startExpo(port: number, serverUrl: string): Promise<ChildProcess> {
  const unattended = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };
  const expo = spawn(process.execPath, [expoCli, 'start', '--web', '--port', String(port)], {
    cwd: new URL('..', import.meta.url),
    env: { ...process.env, ...unattended, EXPO_PUBLIC_SERVER_URL: serverUrl },
    stdio: ['ignore', 'inherit', 'inherit'],
  });

  while (!(await fetch(`http://localhost:${port}`).catch(() => null))) {
    if (expo.exitCode !== null) throw new Error('Expo stopped before it could serve the app.');
    await wait(500);
  }
  return expo;
}
