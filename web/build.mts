import { execSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';
import { generateSW } from 'workbox-build';

import { cutIconFont } from './cut-icon-font.mjs';

execSync('expo export --platform web', {
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

await writeFile('dist/icons.woff2', await cutIconFont());

await generateSW({
  globDirectory: 'dist',
  globPatterns: ['**/*.{html,js,ttf,woff2,png,ico}', 'manifest.json'],
  swDest: 'dist/service-worker.js',
  maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
  globIgnores: ['**/MaterialCommunityIcons.*', 'service-worker-routes.js'],
  importScripts: ['/service-worker-routes.js'],
  // Fingerprinted files come from the browser's cache, or a first visit would download them twice.
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/(api|register|book|pages|\.well-known)(\/|\?|$)/],
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
});

const compressible = (await readdir('dist', { recursive: true })).filter((file) => /\.(js|ttf|html)$/.test(file));
await Promise.all(
  compressible.map(async (file) => {
    const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
    await writeFile(`dist/${file}.br`, await promisify(brotliCompress)(await readFile(`dist/${file}`), { params }));
  }),
);
