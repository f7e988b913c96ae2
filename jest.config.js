const { pathAliases } = require('./scripts/pathAliases');

const ES_MODULE_PACKAGES = ['d3-.*', 'internmap', 'kdbush', 'supercluster', 'uuid'];
const REACT_NATIVE_PACKAGES = [
  'react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@shopify/flash-list',
  '@sayem314',
  'standard-navigation',
];

function createIgnorePatterns(transformedPackages) {
  return [`node_modules/(?!(${transformedPackages.join('|')})/)`];
}

const commonOptions = {
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  // Global lookups are slow in Jest's sandbox, and the signal processing makes millions of them.
  sandboxInjectedGlobals: ['Math'],
};

const nodeOptions = {
  ...commonOptions,
  testEnvironment: 'node',
  transform: {
    '\\.m?[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: [
          ['module-resolver', { alias: pathAliases, loglevel: 'silent' }],
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
  transformIgnorePatterns: createIgnorePatterns(ES_MODULE_PACKAGES),
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...nodeOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/interop/'],
    },
    {
      ...nodeOptions,
      displayName: 'interop',
      testMatch: ['<rootDir>/test/interop/**/*.test.ts'],
    },
    {
      ...commonOptions,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      transform: { '\\.mjs$': 'babel-jest' },
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      globalSetup: '<rootDir>/test/support/globalSetup.js',
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupApp.js'],
      transformIgnorePatterns: createIgnorePatterns([
        ...ES_MODULE_PACKAGES,
        ...REACT_NATIVE_PACKAGES,
      ]),
    },
  ],
};
