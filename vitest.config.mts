import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('app/src', import.meta.url)) } },
  test: {
    include: ['{domain,server,dev}/**/*.test.ts', 'app/src/offline/**/*.test.ts'],
    // Each file has its own server and database, and loading the modules anew for each would double the run.
    isolate: false,
    // More would pass PostgreSQL's default of 100 connections.
    maxWorkers: 3,
    testTimeout: 120_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
