import { build } from 'esbuild';

import manifest from './package.json' with { type: 'json' };

await build({
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  sourcemap: true,
  // The domain is TypeScript source, so it is inlined. Every other dependency loads from node_modules.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@berlina/domain'),
});
