import fastifyStatic from '@fastify/static';

import { Problem } from '@berlina/domain/core/problem';

import type { Server } from '../core/parts';
import { browserAppFolder } from '../folders';

const FINGERPRINTED = /[.-][0-9a-f]{32}\./;

/** Serves the app as built for the browser. Any other page address is one of its screens. */
export function builtBrowserApp(server: Server): void {
  server.register(async (site) => {
    await site.register(fastifyStatic, {
      root: browserAppFolder,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (response, path) => {
        response.setHeader(
          'cache-control',
          FINGERPRINTED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
    site.setNotFoundHandler((request, reply) => {
      const wantsScreen = request.method === 'GET' && !/^\/(api|_expo|assets)\//.test(request.url);
      if (!wantsScreen) throw new Problem('not_found');
      return reply.sendFile('index.html');
    });
  });
}
