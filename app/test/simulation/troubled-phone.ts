import { randomUUID } from 'node:crypto';
import axios, { type AxiosAdapter } from 'axios';

import { memoryStorage } from '@berlina/dev/stand-ins/memory-storage';
import { Problem } from '@berlina/domain/core/problem';
import { tinyPng } from '@berlina/server/test/pictures';
import type { TestMember } from '@berlina/server/test/test-company';

import { createApi } from '@/api/client';
import { singleWindow } from '@/device/single-window';
import { createDriverSync } from '@/offline/driver-sync';
import { memberStorage } from '@/offline/member-storage';

export const NETWORK_FAULTS = [
  'lost',
  'reply lost',
  'repeated',
  'signed_out',
  'too_many_requests',
  'server_error',
  'login page',
] as const;
export const DISK_FAULTS = ['full', 'killed before', 'killed after'] as const;

export interface Faults {
  network?: (url: string) => (typeof NETWORK_FAULTS)[number] | undefined;
  disk?: () => (typeof DISK_FAULTS)[number] | undefined;
}

const overHttp = axios.getAdapter('http');

/** The app's real client and queue against a real server, on a network and a disk that fail as `faults` says. */
export async function startTroubledPhone(serverUrl: string, member: TestMember, faults: Faults) {
  const disk = memoryStorage();
  const photos = new Set<string>();
  const statuses: number[] = [];

  function launch() {
    let isDead = false;
    let isSignedOut = false;

    const adapter: AxiosAdapter = async (config) => {
      const fault = isDead ? 'lost' : faults.network?.(config.url);
      const answer = (status: number, data: unknown) => ({ config, status, data, headers: {}, statusText: '' });
      if (fault === 'lost') throw new Error('Network Error');
      if (fault === 'login page') return answer(200, '<html>Welcome to Airport Wi-Fi</html>');
      if (fault && fault !== 'repeated' && fault !== 'reply lost')
        return answer(new Problem(fault).status, new Problem(fault).toReply('en'));

      const [response] = await Promise.all([overHttp(config), fault === 'repeated' && overHttp(config)]);
      if (fault === 'reply lost') throw new Error('Network Error');
      statuses.push(response.status);
      return response;
    };

    async function write(change: () => Promise<void>) {
      const fault = isDead ? 'killed before' : faults.disk?.();
      if (!fault || fault === 'killed after') await change();
      if (fault?.startsWith('killed')) kill();
      if (fault) throw new Error(`Disk: ${fault}`);
    }
    const faultyDisk = {
      ...disk,
      write: (key, value) => write(() => disk.write(key, value)),
      remove: (keys) => write(() => disk.remove(keys)),
    };

    axios.defaults.adapter = adapter;
    const api = createApi({
      serverUrl,
      token: async () => member.token,
      language: () => 'en',
      onContact: () => undefined,
      onSessionLost: endSession,
    });
    axios.defaults.adapter = overHttp;
    const device = {
      windows: singleWindow(),
      newId: randomUUID,
      photos: {
        bytesOf: async (name) => (photos.has(name) ? tinyPng : null),
        remove: async (name) => isDead || photos.delete(name),
      },
    };
    const sync = createDriverSync({
      memberId: member.id,
      api,
      device,
      storage: memberStorage(faultyDisk, serverUrl, member.caller),
    });

    function kill() {
      isDead = true;
      sync.stop();
    }
    function endSession() {
      isSignedOut = true;
      kill();
    }
    return { sync, kill, endSession, isDead: () => isDead, isSignedOut: () => isSignedOut };
  }

  let life = launch();
  await life.sync.loaded;

  return {
    photos,
    statuses,
    app: () => life.sync,
    state: () => life.sync.store.getState(),
    kill: () => life.kill(),
    endSession: () => life.endSession(),
    readDisk: async () => (await Promise.all((await disk.keys('')).map(disk.read))).join(),
    isSignedOut: () => life.isSignedOut(),
    takePhoto: () => [...photos.add(randomUUID())].at(-1),
    /** Opens the app again if it was killed, signing in again if the session had ended. */
    async revive() {
      if (!life.isDead()) return;
      if (life.isSignedOut()) await memberStorage(disk, serverUrl, member.caller).eraseCache();
      life = launch();
      await life.sync.loaded;
    },
  };
}
