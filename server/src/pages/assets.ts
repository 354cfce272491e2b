import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import type { Server } from '../core/parts';
import { stylesheet } from './stylesheet';

const { resolve } = createRequire(import.meta.url);
const FONT_FILES = { 400: '400Regular', 500: '500Medium' };

export function pageAssetRoutes(server: Server): void {
  server.get('/pages/style.css', (_request, reply) => reply.type('text/css').send(stylesheet));

  for (const [weight, file] of Object.entries(FONT_FILES)) {
    server.get(`/pages/outfit-${weight}.ttf`, async (_request, reply) => {
      const font = await readFile(resolve(`@expo-google-fonts/outfit/${file}/Outfit_${file}.ttf`));
      return reply.type('font/ttf').header('cache-control', 'public, max-age=2592000').send(font);
    });
  }
}
