import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Membership, Session } from '@berlina/domain/accounts/schemas';
import { Problem } from '@berlina/domain/core/problem';

import type { SessionLoss } from '@/api/client';
import type { Device } from '@/device/device';
import { shelfAt } from '@/offline/member-storage';

const TOKEN_KEY = 'berlina.session';

export interface SessionState {
  membership: Membership | null;
  /** How the last session ended, if the server ended it, and whose it was. */
  lost: { reason: SessionLoss; membership: Membership } | null;
}

export interface SessionStore extends StoreApi<SessionState> {
  load: () => Promise<void>;
  token: () => Promise<string | null>;
  begin: (session: Session) => Promise<void>;
  /** Takes in a changed name, role or company setting. */
  update: (membership: Membership) => Promise<void>;
  end: (reason?: SessionLoss) => Promise<void>;
}

export function createSession({ storage, secrets, windows }: Device, serverUrl: string): SessionStore {
  const shelf = shelfAt(storage, serverUrl);
  const store = createStore<SessionState>(() => ({ membership: null, lost: null }));
  let knownToken: string | null = null;

  async function load(): Promise<void> {
    const [stored, token] = await Promise.all([
      shelf.read<SessionState>('session'),
      // A locked phone can refuse the read, which is no sign-out: the next call asks again.
      secrets.read(TOKEN_KEY).catch(() => undefined),
    ]);
    knownToken = token ?? null;
    store.setState({ lost: stored?.lost ?? null, membership: token === null ? null : (stored?.membership ?? null) });
  }

  async function save(state: SessionState): Promise<void> {
    await shelf.write('session', state);
    windows.tellOthers('session');
  }
  windows.onTold('session', () => void load());

  return {
    ...store,
    load,
    token: async () => (knownToken ??= store.getState().membership && (await secrets.read(TOKEN_KEY))),
    begin: async ({ token, ...membership }) => {
      try {
        // In this order, no crash can leave one member's token beside another's name.
        await shelf.remove('session');
        await secrets.write(TOKEN_KEY, token);
        await save({ membership, lost: null });
      } catch {
        throw new Problem('device_storage_full');
      }
      knownToken = token;
      store.setState({ membership, lost: null });
    },
    update: async (membership) => {
      const current = store.getState().membership;
      if (current?.member.id !== membership.member.id || JSON.stringify(current) === JSON.stringify(membership)) return;
      store.setState({ membership });
      await save(store.getState());
    },
    end: async (reason) => {
      const { membership } = store.getState();
      knownToken = null;
      store.setState({ membership: null, lost: reason && membership ? { reason, membership } : null });
      await Promise.allSettled([secrets.remove(TOKEN_KEY), save(store.getState())]);
    },
  };
}
