import { done } from '@berlina/domain/core/endpoint';

import { sql } from './database';
import type { Parts, Server } from './parts';

export function healthRoutes(server: Server, { db }: Parts): void {
  server.get('/health', { config: { access: 'public' }, schema: { response: { 200: done } }, logLevel: 'warn' }, () =>
    db.one(sql`select`),
  );
}
