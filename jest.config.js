// jest-expo 59 warns unless React Native's preset has this pattern, which 0.89.1 has rewritten.
// The value has no effect: createProject sets its own.
require('@react-native/jest-preset').transformIgnorePatterns = [
  'node_modules/(?!((jest-)?react-native|@react-native(-community)?)/)',
];

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  'gifted-charts-core',
  'make-plural',
  'supercluster',
  'kdbush',
  'fast-check',
  'pure-rand',
  'p-limit',
  'yocto-queue',
  'react-error-boundary',
];

/** Every test runs under both presets, apart from those of code that never sees the platform. */
function createProject(platform, roots) {
  const { watchPlugins, passWithNoTests, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const babelTransform = Object.values(preset.transform).find((transform) => Array.isArray(transform));

  return {
    ...preset,
    displayName: platform,
    roots,
    modulePathIgnorePatterns: ['<rootDir>/server/'],
    transform: { ...preset.transform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    // axios's React Native build needs the phone's XMLHttpRequest. Its Node build reaches the test server.
    moduleNameMapper: { ...preset.moduleNameMapper, '^axios$': require.resolve('axios') },
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  };
}

// No organization in the tests uses this zone, so code that reads the phone's zone fails them.
process.env.TZ = 'America/New_York';

module.exports = {
  globalSetup: '<rootDir>/test/support/startServer.mjs',
  globalTeardown: '<rootDir>/test/support/stopServer.mjs',
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: [
    createProject('ios', ['<rootDir>/src', '<rootDir>/test', '<rootDir>/common']),
    {
      ...createProject('android', ['<rootDir>/src', '<rootDir>/test']),
      testPathIgnorePatterns: ['<rootDir>/(src|test)/sync/'],
    },
  ],
};
