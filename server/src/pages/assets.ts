import { readFile } from 'node:fs/promises';

import { fonts } from '../core/fonts';
import type { Server } from '../core/parts';
import { stylesheet } from './stylesheet';

const FONT_FILES = { 400: fonts.Outfit.normal, 500: fonts.Outfit.bold };

export function pageAssetRoutes(server: Server): void {
  server.get('/pages/style.css', (_request, reply) => reply.type('text/css').send(stylesheet));

  for (const [weight, file] of Object.entries(FONT_FILES)) {
    server.get(`/pages/outfit-${weight}.ttf`, async (_request, reply) => {
      const font = await readFile(file);
      return reply.type('font/ttf').header('cache-control', 'public, max-age=2592000').send(font);
    });
  }
}
