import { createStore, type StoreApi } from 'zustand/vanilla';

import { listAlerts, markAlertsRead, MAX_READ_ALERTS, MAX_UNREAD_ALERTS } from '@berlina/domain/alerts/endpoints';
import type { Alert } from '@berlina/domain/alerts/schemas';

import type { Api } from '@/api/client';
import type { Windows } from '@/device/storage';

import type { MemberStorage } from './member-storage';

const LIST = 'alerts';
const READS = 'alerts-read';

export interface AlertInbox extends StoreApi<{ alerts: Alert[] | undefined; error: Error | null }> {
  /** Sends the reads that are waiting, then fetches the list. It never rejects. */
  sync: () => Promise<void>;
  /** Takes effect at once, offline too. */
  markSeen: (isMeant: (alert: Alert) => boolean) => Promise<void>;
  close: () => void;
}

interface Parts {
  api: Api;
  storage: MemberStorage;
  windows: Windows;
  /** Gets each unread alert once on this device, oldest first. */
  onArrival: (alerts: Alert[]) => void;
}

function getLatestReadAt(alerts: Alert[]): string | undefined {
  return alerts
    .flatMap(({ readAt }) => readAt ?? [])
    .sort()
    .at(-1);
}

/** The whole list, from a reply to a `readAfter` query and the read alerts that it omitted. */
function mergeAlerts(received: Alert[], previous: Alert[]): Alert[] {
  const receivedIds = new Set(received.map(({ id }) => id));
  const omitted = previous.filter(({ id, readAt }) => readAt && !receivedIds.has(id));
  const merged = [...received, ...omitted].sort((a, b) => Date.parse(b.sentAt) - Date.parse(a.sentAt));
  const overflow = new Set(merged.filter(({ readAt }) => readAt).slice(MAX_READ_ALERTS));
  return merged.filter((alert) => !overflow.has(alert));
}

export function createAlertInbox({ api, storage: { cache, unsent }, windows, onArrival }: Parts): AlertInbox {
  const store = createStore<ReturnType<AlertInbox['getState']>>(() => ({ alerts: undefined, error: null }));
  const readHere = new Set<string>();
  const sentReads = new Set<string>();
  let fetched: Alert[] = [];
  let etag: string | undefined;
  let nextSync: Promise<void> | undefined;
  let isClosed = false;

  // A full disk must not stop an alert from showing, or a read from being sent.
  const ignore = (): null => null;
  const keptList = (): Promise<Alert[] | null> => cache.read<Alert[]>(LIST).catch(ignore);
  const keptReads = async (): Promise<string[]> => (await unsent.read<string[]>(READS).catch(ignore)) ?? [];

  const changeKeptReads = (change: (ids: string[]) => string[]): Promise<unknown> =>
    windows.exclusively(READS, async () => {
      const ids = change(await keptReads());
      return (ids.length > 0 ? unsent.write(READS, ids) : unsent.remove(READS)).catch(ignore);
    });

  function show(alerts: Alert[]): void {
    const readAt = new Date().toISOString();
    fetched = alerts;
    store.setState({
      alerts: alerts.map((alert) => (!alert.readAt && readHere.has(alert.id) ? { ...alert, readAt } : alert)),
      error: null,
    });
  }

  const restored = Promise.all([keptList(), keptReads()]).then(([alerts, reads]) => {
    for (const id of reads) readHere.add(id);
    if (alerts) show(alerts);
  });

  async function sendReads(): Promise<void> {
    const unconfirmed = fetched
      .filter(({ id, readAt }) => !readAt && readHere.has(id) && !sentReads.has(id))
      .map(({ id }) => id);
    const ids = [...new Set([...(await keptReads()), ...unconfirmed])].slice(0, MAX_UNREAD_ALERTS);
    if (ids.length === 0 || isClosed) return;
    await api.call(markAlertsRead, { body: { ids } });
    for (const id of ids) sentReads.add(id);
    await changeKeptReads((kept) => kept.filter((id) => !ids.includes(id)));
  }

  async function fetchList(): Promise<void> {
    // The first fetch of a launch takes the whole list, which drops the alerts that the server has deleted.
    const readAfter = etag && getLatestReadAt(fetched);
    const changed = isClosed ? null : await api.callIfChanged(listAlerts, { query: { readAfter } }, etag);
    if (!changed || isClosed) return;
    const items = readAfter ? mergeAlerts(changed.reply.items, fetched) : changed.reply.items;
    // The kept list also knows what another tab has already announced.
    const known = new Set([...fetched, ...((await keptList()) ?? [])].map(({ id }) => id));
    etag = changed.etag;
    show(items);
    await cache.write(LIST, items).catch(ignore);

    const arrivals = items.filter(({ id, readAt }) => !readAt && !known.has(id) && !readHere.has(id));
    if (arrivals.length > 0) onArrival(arrivals.reverse());
  }

  // A burst of calls shares the one sync that has yet to start.
  const sync = (): Promise<void> =>
    (nextSync ??= windows
      .exclusively(LIST, async () => {
        await restored;
        nextSync = undefined;
        await sendReads();
        await fetchList();
      })
      .catch((error: Error) => store.setState({ error })));

  return {
    ...store,
    sync,
    markSeen: async (isMeant) => {
      const ids = (store.getState().alerts ?? [])
        .filter((alert) => !alert.readAt && isMeant(alert))
        .map(({ id }) => id);
      if (ids.length === 0) return;
      for (const id of ids) readHere.add(id);
      show(fetched);
      await changeKeptReads((kept) => [...kept, ...ids]);
      // The server announces the read, which causes a fetch. After a failure, the next sync sends it again.
      await windows.exclusively(LIST, sendReads).catch(ignore);
    },
    close: () => {
      isClosed = true;
    },
  };
}
