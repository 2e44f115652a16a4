const PUBLISHED_AS_ES_MODULES = [
  '@?react-native',
  '@react-navigation',
  '@notifee',
  '@shopify',
  '@reduxjs',
  '@tanstack',
  'react-redux',
  'react-error-boundary',
  'redux-remember',
  'immer',
  'mqtt/',
  'uuid',
  'd3-',
  'internmap',
  'aedes/',
];

const shared = {
  transformIgnorePatterns: [
    `node_modules/(?!(${PUBLISHED_AS_ES_MODULES.join('|')}))`,
  ],
};

module.exports = {
  // With a cold cache, a suite's first test also waits for Babel.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1.5GB',
  projects: [
    {
      ...shared,
      displayName: 'rules',
      testMatch: ['<rootDir>/__tests__/{utils,config,api,dev}/**/*.test.js'],
      setupFiles: ['./test/setup/properties.js'],
      transform: { '\\.m?js$': 'babel-jest' },
    },
    {
      ...shared,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: [
        '<rootDir>/__tests__/**/*.test.jsx',
        '<rootDir>/__tests__/{services,store}/**/*.test.js',
      ],
      testEnvironment: './test/setup/environment.js',
      resolver: 'react-native-reanimated/jest/resolver.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '@shopify/react-native-skia/jestSetup.js',
        './test/setup/native.js',
        './test/setup/properties.js',
      ],
      transform: {
        '\\.(jsx|mjs)$': 'babel-jest',
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
    },
    {
      ...shared,
      displayName: 'browser',
      testMatch: ['<rootDir>/__tests__/browser/**/*.test.js'],
      globalSetup: './test/browser/startPreview.js',
    },
  ],
};
