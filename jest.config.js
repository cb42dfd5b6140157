const transformIgnorePatterns = [
  'node_modules/(?!(@?react-native[^/]*|@react-navigation|standard-navigation|@shopify|@reduxjs|react-redux|immer|nanoid)/)',
];

module.exports = {
  testTimeout: 30000,
  // Left alone, jest uses only one of two cores.
  maxWorkers: 2,
  projects: [
    {
      displayName: 'services',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      transformIgnorePatterns,
    },
    {
      displayName: 'Wazuh 5',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/indexer/suite/*.test.ts'],
      globals: { WAZUH_GENERATION: 5 },
      transformIgnorePatterns,
    },
    {
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        './test/support/nativeMocks.js',
      ],
      transformIgnorePatterns,
    },
  ],
};
