import type { QueryClient } from '@tanstack/react-query';

import type { Endpoint, InputOf, Topic } from '@berlina/domain/core/endpoint';
import { pathOf } from '@berlina/domain/core/path';

import { cacheKeyOf, FRESH_FOR_MS } from '@/api/cache';
import type { Api } from '@/api/client';

import { createLane, type Lane } from './lane';
import type { Shelf } from './member-storage';

const PREFIX = 'reply:';
// Android stores 6 MB in all and 2 MB under one key, and an office member's own driving needs room too.
const MAX_CHARACTERS = { inAll: 3_000_000, inOne: 1_500_000 };

export interface KeptCall {
  endpoint: Endpoint;
  input: InputOf<Endpoint>;
  /** Screens read it with `usePagedReply`. */
  isPaged?: boolean;
}

interface StoredReply {
  reply: unknown;
  etag: string;
  askedAt: number;
}

interface Parts {
  api: Api;
  replies: QueryClient;
  shelf: Shelf;
  wanted: () => KeptCall[];
}

/** `run` fetches the wanted replies whose topics were marked as changed. */
interface KeptReplies extends Lane {
  restore: () => Promise<void>;
  markChanged: (topics: readonly Topic[]) => void;
}

const nameOf = ({ endpoint, input }: KeptCall): string => PREFIX + pathOf(endpoint, input);

/** Stores some replies on the device, and puts them where the screens' own hooks find them. */
export function createKeptReplies({ api, replies, shelf, wanted }: Parts): KeptReplies {
  const known = new Map<string, { etag: string; size: number }>();
  const upToDate = new Set<string>();

  function offerToScreens({ endpoint, input, isPaged }: KeptCall, { reply, askedAt }: StoredReply): void {
    const key = [...cacheKeyOf(endpoint, input), ...(isPaged ? ['pages'] : [])];
    replies.setQueryDefaults(key, { gcTime: Infinity });
    const shown = replies.getQueryCache().find({ queryKey: key, exact: true });
    // A screen that is open looks after its own, further pages included.
    if (shown?.state.data && (shown.isActive() || shown.state.dataUpdatedAt > askedAt)) return;
    // Dated as stale, so that a screen shows it at once and still asks for the latest.
    replies.setQueryData(key, isPaged ? { pages: [reply], pageParams: [''] } : reply, {
      updatedAt: askedAt - FRESH_FOR_MS,
    });
  }

  async function fetchAndStore(call: KeptCall, room: number): Promise<void> {
    const [name, askedAt] = [nameOf(call), Date.now()];
    const fetched = await api.callIfChanged(call.endpoint, call.input, known.get(name)?.etag);
    if (!fetched || !wanted().some((other) => nameOf(other) === name)) return;

    const stored = { ...fetched, askedAt };
    offerToScreens(call, stored);
    const size = JSON.stringify(stored).length;
    const fits = size <= Math.min(room, MAX_CHARACTERS.inOne);
    await (fits ? shelf.write(name, stored) : shelf.remove(name));
    known.set(name, { etag: fetched.etag, size: fits ? size : 0 });
  }

  const lane = createLane(async (isStopped) => {
    const calls = wanted();
    const unwanted = [...known.keys()].filter((name) => !calls.some((call) => nameOf(call) === name));
    for (const name of unwanted) await shelf.remove(name).then(() => known.delete(name));

    let room = MAX_CHARACTERS.inAll;
    for (const call of calls) {
      const name = nameOf(call);
      if (!upToDate.has(name) && !isStopped()) {
        upToDate.add(name);
        await fetchAndStore(call, room).catch((error: unknown) => {
          upToDate.delete(name);
          throw error;
        });
      }
      room -= known.get(name)?.size ?? 0;
    }
  });

  return {
    ...lane,
    markChanged: (topics) => {
      for (const call of wanted())
        if (call.endpoint.config.topics?.some((shown) => topics.includes(shown))) upToDate.delete(nameOf(call));
    },
    restore: async () => {
      for (const call of wanted()) {
        const stored = await shelf.read<StoredReply>(nameOf(call));
        // One stored by an older release may lack what the screens now expect. It is then fetched anew.
        if (!stored || !call.endpoint.schema.response?.[200].safeParse(stored.reply).success) continue;
        offerToScreens(call, stored);
        known.set(nameOf(call), { etag: stored.etag, size: JSON.stringify(stored).length });
      }
      for (const name of await shelf.names(PREFIX)) if (!known.has(name)) await shelf.remove(name);
    },
  };
}
