import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import importSort from 'eslint-plugin-simple-import-sort';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', 'bench/**'];

// Side effects, libraries, our workspaces, the app's alias, then neighbours.
const importGroups = [['^\\u0000'], ['^node:', '^@?\\w'], ['^@berlina/'], ['^@/'], ['^\\.']];

/** Imports point one way: each workspace's source is barred from the ones above it. */
function barImports(workspace, barred) {
  const group = barred.flatMap((name) => [`@berlina/${name}`, `**/../${name}/**`]);
  return {
    files: [`${workspace}/**`],
    ignores: tests,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message: 'See docs/architecture.md.' }] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/test-results', '**/expo-env.d.ts', 'app/ios', 'app/android']),
  {
    files: ['app/**/*.{ts,tsx}', 'web/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'],
    extends: [expo],
    // The type checker already resolves every import, and these rules would parse each library again.
    rules: Object.fromEntries(
      [
        'namespace',
        'default',
        'named',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  typescript.configs.strict,
  {
    plugins: { 'import-sort': importSort },
    rules: {
      eqeqeq: 'error',
      'import-sort/imports': ['error', { groups: importGroups }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: tests,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  { files: [...tests, '**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  barImports('domain', ['server', 'app', 'web', 'dev']),
  barImports('server', ['app', 'web', 'dev']),
  barImports('app', ['server', 'web', 'dev']),
  barImports('web', ['server', 'dev']),
);
