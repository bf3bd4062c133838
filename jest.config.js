const expo = require('jest-expo/jest-preset');

// Published as ES modules only, so Jest has to compile them.
const esModules = ['uuid', 'cookie', 'memoize-one', 'lucide-react-native'];

const shared = {
  roots: ['src', 'adapters', 'server', 'dev', 'test'].map((folder) => `<rootDir>/${folder}`),
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      transform: { '\\.m?[jt]sx?$': ['babel-jest', { caller: { isServer: true, platform: 'web' } }] },
      transformIgnorePatterns: [`/node_modules/(?!.*(${esModules.join('|')})/)`],
    },
    {
      ...shared,
      displayName: 'components',
      preset: 'jest-expo',
      testMatch: ['**/*.test.tsx'],
      transform: { '\\.mjs$': expo.transform['\\.[jt]sx?$'] },
      transformIgnorePatterns: [
        `/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|${esModules.join('|')}))`,
      ],
    },
  ],
};
