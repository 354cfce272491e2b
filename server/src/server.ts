import compress from '@fastify/compress';
import etag from '@fastify/etag';
import formbody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import Fastify from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import { addApiRoutes } from './api';
import { sendProblem } from './core/errors';
import type { Parts, Server } from './core/parts';
import { securityHeaders } from './core/security-headers';
import { appLinkRoutes } from './pages/app-links';
import { pageAssetRoutes } from './pages/assets';
import { bookingPages } from './pages/booking';
import { registrationPages } from './pages/registration';

export function buildServer(parts: Parts): Server {
  const { settings } = parts;
  const server = Fastify({
    trustProxy: settings.trustProxy,
    frameworkErrors: sendProblem,
    logger: {
      level: settings.logLevel,
      // The route's pattern stands in for the address, which may hold an invite token or a searched name.
      serializers: { req: (request) => ({ method: request.method, url: request.routeOptions?.url }) },
    },
  }).withTypeProvider<ZodTypeProvider>();

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(sendProblem);

  server.register(helmet, securityHeaders(settings));
  server.register(etag, { weak: true });
  server.register(compress, { encodings: ['gzip'], globalDecompression: false });
  server.register(formbody);
  server.register(rateLimit, { global: false });
  server.register(websocket, { options: { maxPayload: 1024 } });

  server.register(async (api) => addApiRoutes(api, parts), { prefix: '/api' });
  server.register(async (pages) => {
    pageAssetRoutes(pages);
    appLinkRoutes(pages, parts);
    bookingPages(pages, parts);
    registrationPages(pages, parts);
  });
  return server;
}
