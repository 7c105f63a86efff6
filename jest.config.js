// Tests of pure code skip React Native's preset, which costs seconds a file.
const PURE = '{arabic,rules,scripts,simulation,state,storage}';

const shared = {
  roots: ['<rootDir>/tests', '<rootDir>/src'],
  // In Jest's sandbox, each use of a global is a slow call.
  sandboxInjectedGlobals: ['Math', 'Object', 'Array', 'Number', 'String'],
};

// The preset's Babel would take minutes over these. It keeps our own code and Expo's.
const BULK = '(node_modules/@?react-(native|navigation)|content/generated).*';
const LIKE_BABEL = { react: { runtime: 'automatic' }, useDefineForClassFields: false };
const swc = (parser) => ['@swc/jest', { jsc: { parser, transform: LIKE_BABEL } }];

module.exports = {
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'pure',
      testMatch: [`<rootDir>/tests/${PURE}/**/*.test.ts`],
      transform: { '\\.[jt]s$': '@swc/jest' },
      transformIgnorePatterns: ['node_modules/(?!(audio-decode|audio-type|@audio)/)'],
    },
    {
      ...shared,
      displayName: 'app',
      testMatch: ['**/*.test.{ts,tsx}', `!**/tests/${PURE}/**`],
      preset: 'jest-expo',
      transform: {
        [`${BULK}\\.js$`]: swc({ syntax: 'flow', jsx: true, all: true, enums: true, components: true }),
        [`${BULK}\\.ts$`]: swc({ syntax: 'typescript' }),
        [`${BULK}\\.tsx$`]: swc({ syntax: 'typescript', tsx: true }),
      },
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup', './tests/setup.ts'],
    },
  ],
};
