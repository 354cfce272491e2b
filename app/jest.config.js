const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
  // The offline modules are plain TypeScript, tested in Node against the real server.
  testPathIgnorePatterns: ['<rootDir>/src/offline/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['@testing-library/react-native/dont-cleanup-after-each', '<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|uuid))',
  ],
});

module.exports = { projects: [project('ios'), project('android')], maxWorkers: 2, testTimeout: 120_000 };
