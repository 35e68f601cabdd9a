const UNTRANSPILED_PACKAGES = [
  '[^/]*react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@notifee',
  '@dr.pogodin',
  'nanoid',
  'country-to-currency',
];

const createProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFiles: [
    '<rootDir>/test/support/hermesGlobals.ts',
    '<rootDir>/test/support/nativeModules.ts',
  ],
  transform: { '\\.m?[jt]sx?$': ['babel-jest', { configFile: `${__dirname}/babel.config.js` }] },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/test/support/startTestServer.ts',
  globalTeardown: '<rootDir>/test/support/stopTestServer.ts',
  testTimeout: 300_000,
  maxWorkers: 2,
};
