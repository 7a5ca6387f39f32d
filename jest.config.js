module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/unmountAfterEach.ts'],
  // With a cold Babel cache, the first render of the app takes longer than the default 5 s.
  testTimeout: 60_000,
  modulePathIgnorePatterns: ['<rootDir>/backend'],
  transformIgnorePatterns: [
    'node_modules/(?!((jest-)?react-native[^/]*|@react-native[^/]*|@react-navigation)/)',
  ],
};
