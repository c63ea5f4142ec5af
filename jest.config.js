const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@notifee',
  '@gorhom',
  'standard-navigation',
  'fractional-indexing',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/unit/**/*.test.{ts,tsx}'],
  // Long seeded runs of code with no platform in it would only repeat themselves under a second preset.
  testPathIgnorePatterns: [platform === 'ios' ? '\\.android\\.test\\.' : '\\.(once|ios)\\.test\\.'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Jest does not follow the pattern by which chrono exports its languages.
    '^chrono-node/(.+)$': '<rootDir>/node_modules/chrono-node/dist/cjs/locales/$1/index.js',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/mocks.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/timers.js'],
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
