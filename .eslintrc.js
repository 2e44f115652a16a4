// A folder of src/ imports only from the folders after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'api',
  'utils',
  'config',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(above => `./src/${above}`),
}));

const releaseZone = {
  target: ['./src', './App.jsx', './index.js'],
  from: ['./dev', './test', './__tests__', './bench'],
};

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['android/', 'ios/', 'build/', 'coverage/'],
  settings: {
    'import/extensions': ['.js', '.jsx'],
    'import/ignore': ['node_modules'],
    'import/resolver': { node: { extensions: ['.js', '.jsx'] } },
  },
  rules: {
    curly: 'error',
    'import/named': 'error',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-extraneous-dependencies': 'error',
    'import/no-restricted-paths': [
      'error',
      { zones: [...layerZones, releaseZone] },
    ],
  },
  overrides: [
    {
      files: ['src/**', 'App.jsx', 'index.js'],
      rules: { 'no-console': 'error' },
    },
    {
      files: ['dev/**', 'bench/**', 'scripts/**', '*.config.js'],
      env: { node: true, browser: true },
    },
    {
      files: ['test/**', '__tests__/**'],
      env: { jest: true, node: true, browser: true },
      rules: { 'jest/expect-expect': 'error' },
    },
  ],
};
