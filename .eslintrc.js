/** Layers of src/, highest first. A layer imports only from its own row and the rows below it. */
const LAYERS = [
  ['app'],
  ['components', 'hooks'],
  ['services'],
  ['api', 'database', 'platform'],
  ['core', 'types', 'utils', 'theme'],
  ['modem'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map(directory => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(directory => `./src/${directory}`),
  message: 'Imports must follow the direction in docs/architecture.md.',
}));

const entryPointZones = [
  { target: ['./src', './index.ts'], from: ['./dev', './test', './desktop', './scripts'] },
  { target: './desktop', from: ['./dev', './test', './src/platform/native'] },
  {
    target: ['./src/app', './src/components', './src/hooks', './src/services'],
    from: ['./src/platform/native', './src/platform/browser'],
    message: 'Use the platform interface; the entry point supplies its implementation.',
  },
];

const nativeOnlyImports = {
  group: [
    '@nozbe/watermelondb/adapters/sqlite',
    '@react-native-async-storage/async-storage',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    '@sayem314/react-native-keep-awake',
    'react-native-audio-api',
    'react-native-cloud-storage',
    'react-native-fs',
    'react-native-keychain',
    'react-native-maps',
    'react-native-permissions',
    'react-native-sfsymbols',
    'react-native-share',
    'react-native-udp',
    'react-native-webview',
  ],
  message: 'Only src/platform/native may import a native-only library.',
};

const reactImports = {
  group: ['react', 'react-native', 'react-native-*'],
  message: 'Services, core and modem do not depend on React.',
};

/** APIs that Node and browsers have and Hermes lacks. */
const missingHermesMethods = ['toSorted', 'toBase64', 'fromBase64'].map(property => ({ property }));
const missingIntlClasses = ['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter'].map(
  property => ({ object: 'Intl', property }),
);

module.exports = {
  root: true,
  extends: ['@react-native'],
  plugins: ['import'],
  ignorePatterns: ['/android', '/ios', '/server', '/dist', '/coverage', '*.generated.*'],
  settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
  rules: {
    curly: ['error', 'all'],
    'import/no-restricted-paths': ['error', { zones: [...layerZones, ...entryPointZones] }],
    'no-bitwise': 'off',
    'no-nested-ternary': 'error',
    'no-void': 'off',
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['test/**', 'e2e/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': ['error', '__DEV__', 'structuredClone'],
        'no-restricted-properties': ['error', ...missingHermesMethods, ...missingIntlClasses],
      },
    },
    {
      files: ['src/**', 'desktop/**'],
      excludedFiles: ['src/platform/native/**'],
      rules: { 'no-restricted-imports': ['error', { patterns: [nativeOnlyImports] }] },
    },
    {
      files: ['src/services/**', 'src/core/**', 'src/modem/**'],
      rules: {
        'no-restricted-imports': ['error', { patterns: [nativeOnlyImports, reactImports] }],
      },
    },
    { files: ['test/**'], env: { jest: true, node: true } },
  ],
};
