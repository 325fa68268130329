const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// A layer may import itself and any layer after it.
const LAYERS = [
  'screens',
  'components',
  'hooks',
  'context',
  'store',
  'reports',
  'rules',
  'utils',
  'styles',
  'constants',
];
const PURE_LAYERS = ['reports', 'rules', 'utils', 'constants'];
const SERVICE_DEPENDENCIES = ['utils', 'constants'];
const TOOLING_DIRECTORIES = ['dev', 'e2e', 'benchmarks'];
const TEST_FILES = ['**/*.test.js'];

const PLATFORM_PACKAGES = [
  '@react-native-community/datetimepicker',
  'expo-document-picker',
  'expo-file-system',
  'expo-notifications',
  'expo-print',
  'expo-sharing',
  'expo-sqlite',
  'react-native-notify-kit',
].map((name) => ({ name, message: 'Only services/ may import this package.' }));

const ROOT_IMPORTS = ['@expo/vector-icons', '@vvo/tzdb', 'date-fns', 'date-fns-tz', 'zod'].map(
  (name) => ({ name, message: 'Import by subpath: the root import inflates the bundle.' }),
);

const UI_PACKAGES = ['react', 'react-native'].map((name) => ({
  name,
  message: 'This layer is pure.',
}));

const BROWSER_GLOBALS = ['crypto', 'document', 'localStorage', 'location', 'navigator', 'window'];
const NETWORK_GLOBALS = ['fetch', 'WebSocket', 'XMLHttpRequest'];
const HERMES_MESSAGE = 'Hermes does not implement this.';

const toFilePatterns = (directories) => directories.map((directory) => `${directory}/**/*.js`);

const importZones = [
  ...LAYERS.map((layer, index) => ({
    target: layer,
    from: ['App.js', 'services', ...LAYERS.slice(0, index), ...TOOLING_DIRECTORIES],
  })),
  {
    target: 'services',
    from: [
      'App.js',
      ...LAYERS.filter((layer) => !SERVICE_DEPENDENCIES.includes(layer)),
      ...TOOLING_DIRECTORIES,
    ],
  },
  { target: 'App.js', from: ['services', ...TOOLING_DIRECTORIES] },
  { target: 'index.js', from: TOOLING_DIRECTORIES },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'coverage/', 'playwright-report/'] },
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['index.js', 'App.js', ...toFilePatterns([...LAYERS, 'services'])],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-imports': ['error', ...ROOT_IMPORTS, ...PLATFORM_PACKAGES],
      'no-restricted-globals': [
        'error',
        ...[...BROWSER_GLOBALS, 'Iterator'].map((name) => ({ name, message: HERMES_MESSAGE })),
        ...NETWORK_GLOBALS.map((name) => ({ name, message: 'The app makes no network calls.' })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'supportedValuesOf', message: HERMES_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name!="next"] > CallExpression.object[arguments.length=0][callee.property.name=/^(entries|keys|values)$/]',
          message: 'Hermes does not implement iterator helpers. Spread the iterator into an array.',
        },
      ],
    },
  },
  {
    files: toFilePatterns(['services']),
    rules: { 'no-restricted-imports': ['error', ...ROOT_IMPORTS] },
  },
  {
    files: toFilePatterns(PURE_LAYERS),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', ...ROOT_IMPORTS, ...PLATFORM_PACKAGES, ...UI_PACKAGES],
    },
  },
  {
    files: ['*.config.js', ...toFilePatterns([...TOOLING_DIRECTORIES, 'plugins']), ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: [...TEST_FILES, 'dev/testing/**/*.js'], languageOptions: { globals: globals.jest } },
]);
