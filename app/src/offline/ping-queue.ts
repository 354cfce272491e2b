import type { ReplyOf } from '@berlina/domain/core/endpoint';
import { isProblem } from '@berlina/domain/core/problem';
import { MAX_PINGS_PER_CALL, type Ping, PING_INTERVAL_MS, sendLocations } from '@berlina/domain/driving/endpoints';

import type { DriverParts } from './driver-store';
import { createLane, type Lane } from './lane';

const KEY = 'pings';
// About 100 hours of driving. Past that the oldest go, so that positions never crowd out an action.
const MAX_KEPT = 3000;
// Android reports on the interval itself, give or take a moment.
const LEEWAY_MS = 5000;

interface StoredPings {
  last: Ping | null;
  waiting: Ping[];
}

interface PingQueue extends Lane {
  /** Keeps and sends the position, unless the job's last one is under two minutes old. */
  offer: (ping: Ping) => Promise<void>;
}

export function createPingQueue(
  { api, storage, device, memberId }: DriverParts,
  onReply: (reply: ReplyOf<typeof sendLocations>) => Promise<void>,
): PingQueue {
  const read = async (): Promise<StoredPings> =>
    (await storage.unsent.read<StoredPings>(KEY)) ?? { last: null, waiting: [] };
  const exclusively = <Result>(work: () => Promise<Result>): Promise<Result> =>
    device.windows.exclusively(`pings:${memberId}`, work);

  const lane = createLane(async (isStopped) => {
    const pings = (await read()).waiting.slice(0, MAX_PINGS_PER_CALL);
    if (pings.length === 0 || isStopped()) return;
    const body = { pings, sentAt: new Date().toISOString() };
    const reply = await api.call(sendLocations, { body }).catch((error: unknown) => {
      if (!isProblem(error, 'malformed', 'invalid_fields')) throw error;
    });

    const sent = new Set(pings.map(({ at }) => at));
    await exclusively(async () => {
      const { last, waiting } = await read();
      await storage.unsent.write(KEY, { last, waiting: waiting.filter(({ at }) => !sent.has(at)) });
    });
    if (pings.length === MAX_PINGS_PER_CALL) void lane.run();
    if (reply) await onReply(reply);
  });

  return {
    ...lane,
    offer: async (ping) => {
      const isDue = await exclusively(async () => {
        const { last, waiting } = await read();
        if (
          last?.jobId === ping.jobId &&
          Math.abs(Date.parse(ping.at) - Date.parse(last.at)) < PING_INTERVAL_MS - LEEWAY_MS
        )
          return false;
        await storage.unsent.write(KEY, { last: ping, waiting: [...waiting, ping].slice(-MAX_KEPT) });
        return true;
      });
      if (isDue) await lane.run();
    },
  };
}
