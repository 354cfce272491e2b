import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['e2e/recovery/*.check.ts'],
    reporters: 'verbose',
    fileParallelism: false,
    testTimeout: 300_000,
    hookTimeout: 60_000,
    // Work that a fault cut short may have to wait for its schedule, which comes round each minute.
    expect: { poll: { timeout: 100_000, interval: 200 } },
  },
});
