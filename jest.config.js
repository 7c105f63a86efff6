// Tests of pure code skip React Native's preset, which costs seconds a file.
const PURE = '{arabic,rules,scripts,simulation}';
const roots = ['<rootDir>/tests', '<rootDir>/src'];

module.exports = {
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'pure',
      roots,
      testMatch: [`<rootDir>/tests/${PURE}/**/*.test.ts`],
      transform: { '\\.[jt]s$': '@swc/jest' },
      transformIgnorePatterns: ['node_modules/(?!(audio-decode|audio-type|@audio)/)'],
    },
    {
      displayName: 'app',
      roots,
      testMatch: ['**/*.test.{ts,tsx}', `!**/tests/${PURE}/**`],
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup', './tests/setup.ts'],
    },
  ],
};
