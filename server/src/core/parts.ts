import type { IncomingMessage, Server as HttpServer, ServerResponse } from 'node:http';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import type { Mailer } from '../mail/mailer';
import type { Database } from './database';
import type { Announcements } from './live';
import type { Settings } from './settings';

/** All that the server needs from outside. An entry point hands them in. */
export interface Parts {
  settings: Settings;
  db: Database;
  live: Announcements;
  mailer: Mailer;
}

export type Server = FastifyInstance<HttpServer, IncomingMessage, ServerResponse, FastifyBaseLogger, ZodTypeProvider>;
