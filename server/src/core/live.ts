import { EventEmitter } from 'node:events';
import pg from 'pg';

import { topic } from '@berlina/domain/core/endpoint';
import type { LiveEvent } from '@berlina/domain/core/live';

import { type Db, sql } from './database';

const RECONNECT_MS = 1000;

export interface Announcement extends LiveEvent {
  companyId: string;
  /** For this member alone. Without it, for the office. */
  memberId?: string;
}

export interface Announcements {
  subscribe: (companyId: string, handler: (announcement: Announcement) => void) => () => void;
  close: () => Promise<void>;
}

/** Tells the company's open apps, on every server process, once the transaction commits. */
export async function announce(db: Db, announcement: Announcement): Promise<void> {
  await db.run(sql`select pg_notify('announcements', ${JSON.stringify(announcement)})`);
}

export async function listenForAnnouncements(connectionString: string): Promise<Announcements> {
  const companies = new EventEmitter().setMaxListeners(0);
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;

  async function connect(): Promise<void> {
    client = new pg.Client({ connectionString, keepAlive: true });
    client.on('error', () => void client.end());
    client.once('end', () => {
      // A failed try ends its client too, which schedules the next.
      retry = setTimeout(() => connect().catch(() => client.end()), RECONNECT_MS);
    });
    client.on('notification', ({ payload = '' }) => {
      const announcement: Announcement = JSON.parse(payload);
      companies.emit(announcement.companyId, announcement);
    });
    await client.connect();
    await client.query('listen announcements');
    // Whatever was announced while the connection was down is gone, so everyone fetches again.
    for (const companyId of companies.eventNames()) companies.emit(companyId, { companyId, topics: topic.options });
  }
  await connect();

  return {
    subscribe: (companyId, handler) => {
      companies.on(companyId, handler);
      return () => companies.off(companyId, handler);
    },
    close: async () => {
      clearTimeout(retry);
      await client.removeAllListeners('end').end();
    },
  };
}
