// Fails if a bundle holds anything from dev/. Takes the bundles' source maps.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

for (const map of process.argv.slice(2)) {
  // Metro names a source from the repository's root, and esbuild from the bundle's folder.
  const sources = JSON.parse(readFileSync(map, 'utf8')).sources.map((source) => source.replace(/^(\/|(\.\.\/)+)/, ''));
  const within = (folder) => sources.filter((source) => source.startsWith(folder));

  assert.notDeepEqual(within('domain/'), [], `${map} names its sources in a way that this check can't read`);
  assert.deepEqual(within('dev/'), [], `${map} holds ${within('dev/').join(', ')}`);
  console.log(`${map}: ${sources.length} sources, none from dev/`);
}
