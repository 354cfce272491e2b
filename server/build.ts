import { build } from 'esbuild';

import manifest from './package.json' with { type: 'json' };

await build({
  // A thread starts from a file of its own, beside the module that starts it.
  entryPoints: ['src/main.ts', 'src/registries/import/workbook-thread.js'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  sourcemap: true,
  // The domain is TypeScript source, so it is inlined. Every other dependency loads from node_modules.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@berlina/domain'),
});
